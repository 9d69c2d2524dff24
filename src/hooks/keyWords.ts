import type { TFunction } from "i18next";
import { isTransposingPart, usesCapo } from "@/lib/chart/parts";
import type { SongInKey } from "@/lib/chart/songInKey";
import type { SongFields } from "@/lib/model/song";
import { keyName, type Key } from "@/lib/music/key";
import type { Alphabet } from "@/lib/music/writeNote";
import { joinFacts } from "./setlistWords";

/** A song's key and capo in words, for one part. Each is null where there is nothing to say. */
export interface KeyWords {
  /** The key that the audience hears, such as "A". One that rests on a guess reads "A?". */
  key: string | null;
  /** What the part must know beside the key: "Capo 2", a retuning, or "Written in B" for a horn. */
  detail: string | null;
  /** Both of those, for a row or a bar: "A · Capo 2". Empty for a song with neither. */
  brief: string;
  /** For the stage's header, which marks a guess itself: "Capo 2 – sounds in A", or a horn's two keys. */
  note: string | null;
  /** For a page that has no other place for the key: the note, or else "Key: A". */
  full: string | null;
}

/** "Tuned ½ down". Null in standard tuning. */
export function tuningWords(tunedDown: number, t: TFunction): string | null {
  if (tunedDown === 0) return null;
  return t(tunedDown === 1 ? "keys.tuning.tunedHalf" : "keys.tuning.tunedWhole");
}

function partWords(
  {
    keyAndCapo: { capo: fret, tunedDown },
    notation: { part, tunedDown: ownTuning },
    partKey,
  }: SongInKey<SongFields>,
  key: string | null,
  nameOf: (key: Key) => string,
  t: TFunction,
): Pick<KeyWords, "detail" | "note"> {
  if (usesCapo(part)) {
    const capo = fret > 0 && t("stage.capo.at", { fret });
    const tuning = tuningWords(tunedDown, t);
    const detail = joinFacts(capo, tunedDown !== ownTuning && tuning) || null;
    if (!key) return { detail, note: joinFacts(capo, tuning) || null };
    if (capo) return { detail, note: joinFacts(t("stage.capo.note", { fret, key }), tuning) };
    return { detail, note: tuning && t("keys.tuning.note", { tuning, key }) };
  }
  if (!isTransposingPart(part) || !partKey) return { detail: null, note: null };
  const written = nameOf(partKey);
  return {
    detail: t("keys.writtenIn", { written }),
    note: t(`keys.partNote.${part}`, { written, key }),
  };
}

/**
 * The one wording of key and capo, for the stage, a setlist's rows, the shared text and the PDF.
 * A list of several songs passes their `sharedAlphabet`.
 */
export function keyWords(
  songInKey: SongInKey<SongFields>,
  t: TFunction,
  listAlphabet?: Alphabet,
): KeyWords {
  const { keyAndCapo, notation, partKey } = songInKey;
  const nameOf = (key: Key): string =>
    listAlphabet ? keyName(key, notation, listAlphabet) : songInKey.nameOf(key);
  // Where the chords shown are those that sound, the key is spelt as they are: G♭ over G♭, not F♯.
  const sounding = notation.part === "sounding" ? partKey : keyAndCapo.sounding;
  const name = sounding && nameOf(sounding);
  const key = name && keyAndCapo.guessed ? `${name}?` : name;
  const { detail, note } = partWords(songInKey, key, nameOf, t);
  return {
    key,
    detail,
    brief: joinFacts(key, detail),
    note: key === name ? note : partWords(songInKey, name, nameOf, t).note,
    full: note ?? (key && t("setlists.text.key", { key })),
  };
}
