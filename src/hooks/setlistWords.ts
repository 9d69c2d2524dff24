import type { TFunction } from "i18next";
import type { SetBreak, Setlist, SetlistEntry } from "@/lib/model/setlist";
import { playingTime } from "@/lib/model/sets";

/** The name that the user gave, or "Untitled setlist" in the language in force. */
export function setlistName({ name }: Pick<Setlist, "name">, t: TFunction): string {
  return name || t("setlists.untitled");
}

/** "Dinner · 30 min", or just "Break" for one with no name and no length. */
export function describeBreak({ name, minutes }: SetBreak, t: TFunction): string {
  return joinFacts(name || t("set.break"), minutes !== null && t("set.minutes", { minutes }));
}

/** "47 min · 3 untimed", for songs of these durations in seconds. */
function describePlayingTime(durations: (number | null)[], t: TFunction): string {
  const { minutes, untimed } = playingTime(durations);
  return joinFacts(
    minutes > 0 && t("set.minutes", { minutes }),
    untimed > 0 && t("set.untimed", { number: untimed }),
  );
}

/** "12 songs · 47 min · 3 untimed". With no duration at all, only the count. */
export function describeTotals(durations: (number | null)[], t: TFunction): string {
  return joinFacts(
    t("setlists.songCount", { count: durations.length }),
    durations.some(Boolean) && describePlayingTime(durations, t),
  );
}

/** "Set 2 · 47 min · 3 untimed". */
export function describeSet(number: number, durations: (number | null)[], t: TFunction): string {
  return joinFacts(t("set.numbered", { number }), describePlayingTime(durations, t));
}

/** The song's note and then the entry's, where there are any. */
export function notesOf(song: { note: string } | undefined, entry: SetlistEntry | null): string[] {
  return [song?.note ?? "", entry?.note ?? ""].filter((note) => note !== "");
}

/** One line of short facts, without those that are absent: "Capo 2 · 3:40". */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}
