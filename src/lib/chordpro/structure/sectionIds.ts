import { truncate } from "@/lib/music/characters";
import type { ParsedSong, Section } from "../parsedSong";
import { openingOf } from "./stanzas";

/*
 * An id holds three clues, as in "chorus:2:row it home": the section's name, its place among the
 * sections of that name, and its first words. An edit seldom changes more than one of them.
 */

interface Clues {
  name: string;
  place: string;
  words: string;
  /** The words of the line above those, which an earlier text or reading may have opened with. */
  above?: string;
}

const PUNCTUATION = /[!-/:-@[-`{-~’“”¡¿、。]/g;
const MAX_WORDS_LENGTH = 32;
/** The share of letter pairs that two openings must have in common to count as the same words. */
const SIMILAR = 0.6;

export function wordsOf(text: string): string {
  return text && truncate(text.toLowerCase().replace(PUNCTUATION, "").trim(), MAX_WORDS_LENGTH);
}

/** `counts` holds how many sections of each name have had an id so far. */
export function sectionId(label: string, opening: string, counts: Map<string, number>): string {
  const name = wordsOf(label);
  const place = (counts.get(name) ?? 0) + 1;
  counts.set(name, place);
  return `${name}:${place}:${wordsOf(opening)}`;
}

/** Whether two sections open with nearly the same words. */
export function startAlike(one: string, other: string): boolean {
  return areSimilar(wordsOf(one), wordsOf(other));
}

function cluesIn(id: string): Clues {
  const [name = "", place = "", words = ""] = id.split(":");
  return { name, place, words };
}

function areSimilar(one: string, other: string): boolean {
  let shared = 0;
  for (let at = 0; at < one.length - 1; at++) if (other.includes(one.slice(at, at + 2))) shared++;
  return shared > SIMILAR * (one.length - 1);
}

/**
 * From the surest match to the least sure: what an old id and a section must share, and whether their
 * words must be alike too. `alone` says that no other section has that name.
 */
const MATCHES: [shared: (clues: Clues, alone: boolean) => string, similar: boolean][] = [
  [({ name, words }) => `${name}:${words}`, false],
  [({ words }) => words, false],
  [({ words, above }) => above ?? words, false],
  [({ name, place }) => `${name}:${place}`, true],
  [({ name, place }, alone) => (alone && place === "1" ? name : ""), false],
  [({ name }) => `${name}:`, true],
];
/** An edited section is looked for among this many of the same name. */
const MAX_COMPARED = 16;

/** The index of the section that each stored id now means. An id whose section has gone is left out. */
export function matchIds(ids: string[], sections: Section[]): Map<string, number> {
  const unclaimed = new Map<string, number>();
  sections.forEach(({ id }, index) => unclaimed.set(id, index));
  const found = new Map<string, number>();
  const claim = (id: string, index: number | undefined): void => {
    if (index === undefined) return;
    found.set(id, index);
    unclaimed.delete((sections[index] as Section).id);
  };
  ids.forEach((id) => claim(id, unclaimed.get(id)));
  const edited = [...new Set(ids.filter((id) => !found.has(id)))];
  if (edited.length === 0) return found;

  edited.sort((one, other) => Number(cluesIn(one).place) - Number(cluesIn(other).place));
  const clues = sections.map(({ id, lines }) => ({
    ...cluesIn(id),
    above: wordsOf(openingOf(lines[0])),
  }));
  const several = new Set(clues.filter(({ place }) => place !== "1").map(({ name }) => name));
  for (const [shared, similar] of MATCHES) {
    const keyOf = (each: Clues): string => shared(each, !several.has(each.name));
    const candidates = new Map<string, number[]>();
    for (const index of [...unclaimed.values()].reverse()) {
      const key = keyOf(clues[index] as Clues);
      if (!candidates.get(key)?.push(index)) candidates.set(key, [index]);
    }
    candidates.delete("");
    for (const id of edited.filter((each) => !found.has(each))) {
      const old = cluesIn(id);
      const lastFirst = candidates.get(keyOf(old)) ?? [];
      const fits = (index: number): boolean =>
        !similar || areSimilar(old.words, (clues[index] as Clues).words);
      const index = lastFirst.slice(-MAX_COMPARED).findLast(fits);
      if (index !== undefined) lastFirst.splice(lastFirst.lastIndexOf(index), 1);
      claim(id, index);
    }
  }
  return found;
}

/** Those of the ids without a section whose lines have left the text, and have not just joined their neighbours. */
export function findMissing(ids: string[], song: ParsedSong): string[] {
  if (ids.length === 0) return ids;
  const stanzas = song.sections.flatMap(({ lines }) =>
    lines.filter((_, at) => lines[at - 1]?.kind === "gap"),
  );
  const present = new Set(
    [...song.preamble, ...stanzas].map((line) => wordsOf(openingOf(line)) || null),
  );
  const detached = new Set(song.detachedIds);
  return [...new Set(ids)].filter((id) => !detached.has(id) && !present.has(cluesIn(id).words));
}
