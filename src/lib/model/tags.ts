import { TAG_LENGTH } from "./song";

const SEPARATOR = /[,;、，；]/;

/** "Wedding" and "wedding" are one tag, and have one id. */
export function tagId(name: string): string {
  return name.toLowerCase();
}

function uncutTags(names: readonly string[]): string[] {
  return names
    .flatMap((name) => name.split(SEPARATOR))
    .map((name) => name.normalize("NFC").replace(/\s+/g, " ").trim())
    .filter(Boolean);
}

/** Each tag once, as it is first spelt: " Slow  dance", "" and "slow dance, folk" give "Slow dance" and "folk". */
export function tidyTags(names: readonly string[]): string[] {
  const byId = new Map<string, string>();
  for (const name of uncutTags(names)) {
    const cut = name.slice(0, TAG_LENGTH.max).trim();
    if (!byId.has(tagId(cut))) byId.set(tagId(cut), cut);
  }
  return [...byId.values()];
}

/** Whether `tidyTags` would cut one of the tags in this typed list short. */
export function hasOverlongTag(text: string): boolean {
  return uncutTags([text]).some(({ length }) => length > TAG_LENGTH.max);
}

export interface Retagging {
  added: string[];
  removedIds: string[];
}

/** A song's tags after a change to several songs. A tag that it has keeps its place and spelling. */
export function retagged(tags: string[], { added, removedIds }: Retagging): string[] {
  return tidyTags([...tags.filter((name) => !removedIds.includes(tagId(name))), ...added]);
}
