import { TITLE_LENGTH } from "@/lib/model/song";

/** A title marked as a copy's. The title is shortened if the mark would not fit. */
export function copyTitle(title: string, mark: (title: string) => string): string {
  const room = TITLE_LENGTH.max - mark("").length;
  return mark(title.slice(0, room).replace(/[\ud800-\udbff]$/, ""));
}
