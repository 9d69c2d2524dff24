import { LETTERS, type Alphabet } from "@/lib/music/writeNote";

/** Ré and Re are the same system. */
function systemOf({ naturals }: Alphabet): string {
  return naturals.join().replace("é", "e");
}

/**
 * How a list writes the keys of several songs: as they do if they share a system, else in letters.
 * So a song in B and a German chart in B flat are listed as B and B♭. Null stands for letters.
 */
export function sharedAlphabet(ofEachSong: readonly (Alphabet | null)[]): Alphabet {
  const [first = LETTERS, ...others] = ofEachSong.map((alphabet) => alphabet ?? LETTERS);
  if (others.some((other) => systemOf(other) !== systemOf(first))) return LETTERS;
  const signsAgree = others.every(
    ({ spelt, bFlat }) => spelt === first.spelt && bFlat === first.bFlat,
  );
  return signsAgree ? first : { ...LETTERS, naturals: first.naturals };
}
