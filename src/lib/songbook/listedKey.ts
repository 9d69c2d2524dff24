import { keyName, readKey, shiftKey } from "@/lib/music/key";
import type { Notation } from "@/lib/music/notation";
import type { Alphabet } from "@/lib/music/writeNote";
import type { SongSummary } from "./summary";

/** The original key, and the one that the song plays in where that differs: "G", "G → A", or "G → A?" for a guess. */
export function listedKey(
  song: Pick<SongSummary, "key" | "guessedKey">,
  transpose: number,
  notation: Pick<Notation, "spelling" | "names">,
  alphabet: Alphabet,
): string | null {
  const original = readKey(song.key ?? song.guessedKey ?? "");
  if (!original) return null;
  const keys = transpose === 0 ? [original] : [original, shiftKey(original, transpose)];
  return keys.map((key) => keyName(key, notation, alphabet)).join(" → ") + (song.key ? "" : "?");
}
