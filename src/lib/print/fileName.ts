/** At four bytes each, still within the 255 that a file system allows. */
const MOST_CHARACTERS = 60;

/** Letters, figures and hyphens only, so that no name can be read as a path. */
export function plainFileName(name: string, fallback: string): string {
  const words = name.replace(/[^\p{L}\p{M}\p{N}-]+/gu, " ").trim();
  return [...words].slice(0, MOST_CHARACTERS).join("").trim() || fallback;
}
