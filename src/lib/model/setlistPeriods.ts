import type { Setlist } from "./setlist";

type Period = "upcoming" | "undated" | "past";

interface SetlistGroup {
  period: Period;
  setlists: Setlist[];
}

function periodOf({ date }: Setlist, today: string): Period {
  if (date === null) return "undated";
  return date < today ? "past" : "upcoming";
}

/**
 * Upcoming shows nearest first, then undated setlists newest first, then past shows latest first.
 * Days are compared as ISO text, so no time zone can move one. Tonight's show is still upcoming.
 */
export function groupByPeriod(setlists: Setlist[], today: string): SetlistGroup[] {
  const inOrder = (period: Period, direction: 1 | -1): SetlistGroup => ({
    period,
    setlists: setlists
      .filter((setlist) => periodOf(setlist, today) === period)
      .sort((a, b) => direction * (placeInTime(a) < placeInTime(b) ? -1 : 1)),
  });
  return [inOrder("upcoming", 1), inOrder("undated", -1), inOrder("past", -1)].filter(
    (group) => group.setlists.length > 0,
  );
}

function placeInTime({ date, createdAt, id }: Setlist): string {
  return `${date ?? ""} ${createdAt} ${id}`;
}
