import { TAG_LENGTH } from "./song";

/** "Wedding" and "wedding" are one tag, and have one id. */
export function tagId(name: string): string {
  return name.toLowerCase();
}

/** Each tag once, as it is first spelt: " Slow  dance", "" and "slow dance" give "Slow dance". */
export function tidyTags(names: readonly string[]): string[] {
  const byId = new Map<string, string>();
  for (const name of names) {
    const tidy = name.normalize("NFC").replace(/\s+/g, " ").trim().slice(0, TAG_LENGTH.max).trim();
    if (tidy !== "" && !byId.has(tagId(tidy))) byId.set(tagId(tidy), tidy);
  }
  return [...byId.values()];
}

/** The tags in a typed list: "wedding, slow" gives two. */
export function splitTags(text: string): string[] {
  return tidyTags(text.split(/[,;、，；]/));
}
