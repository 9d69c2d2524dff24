import type { TFunction } from "i18next";
import type { SetBreak, Setlist } from "@/lib/model/setlist";

/** The name that the user gave, or "Untitled setlist" in the language in force. */
export function setlistName({ name }: Pick<Setlist, "name">, t: TFunction): string {
  return name || t("setlists.untitled");
}

/** "Dinner · 30 min", or just "Break" for one with no name and no length. */
export function describeBreak({ name, minutes }: SetBreak, t: TFunction): string {
  return joinFacts(name || t("set.break"), minutes !== null && t("set.minutes", { minutes }));
}

/** One line of short facts, without those that are absent: "Capo 2 · 3:40". */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}
