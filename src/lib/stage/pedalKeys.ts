/** The keys whose names are words, and so are translated. */
export const NAMED_KEYS = [
  "PageDown",
  "PageUp",
  "ArrowDown",
  "ArrowUp",
  "ArrowRight",
  "ArrowLeft",
  "Home",
  "End",
  "Space",
  "Enter",
  "Backspace",
] as const;

export type NamedKey = (typeof NAMED_KEYS)[number];

/**
 * Every key that a pedal can be given, by the name that iOS, Android and the web all report.
 * Tab and Escape are left out, so that a keyboard can always move on or close a sheet.
 */
export const PEDAL_KEYS: readonly string[] = [
  ...NAMED_KEYS,
  ..."ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789",
];

export function isNamedKey(key: string): key is NamedKey {
  return NAMED_KEYS.some((named) => named === key);
}

/** Among the keys listened for, this also reports every other key, and leaves it to the system. */
export const ANY_KEY = "*";
