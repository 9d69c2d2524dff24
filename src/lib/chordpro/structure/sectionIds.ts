import { truncate } from "@/lib/music/characters";
import type { Section } from "../parsedSong";

/*
 * An id holds three clues, as in "chorus:2:row it home": the section's name, its place among the
 * sections of that name, and its first words. An edit seldom changes more than one of them.
 */

interface Clues {
  name: string;
  place: string;
  words: string;
}

const PUNCTUATION = /[!-/:-@[-`{-~’“”¡¿、。]/g;
const MAX_WORDS_LENGTH = 32;
/** The share of letter pairs that two openings must have in common to count as the same words. */
const SIMILAR = 0.6;

function wordsOf(text: string): string {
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

/** From the surest match to the least sure. `alone` says that no other section has that name. */
const MATCHES: ((old: Clues, now: Clues, alone: boolean) => boolean)[] = [
  (old, now) => old.name === now.name && old.words === now.words,
  (old, now) => old.words !== "" && old.words === now.words,
  (old, now) =>
    old.name === now.name && old.place === now.place && areSimilar(old.words, now.words),
  (old, now, alone) => old.name !== "" && old.name === now.name && alone && old.place === "1",
  (old, now) => old.name === now.name && areSimilar(old.words, now.words),
];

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

  const clues = sections.map(({ id }) => cluesIn(id));
  const shared = new Set(clues.filter(({ place }) => place !== "1").map(({ name }) => name));
  for (const matches of MATCHES) {
    for (const id of edited.filter((each) => !found.has(each))) {
      const old = cluesIn(id);
      const index = [...unclaimed.values()].find((candidate) => {
        const now = clues[candidate] as Clues;
        return matches(old, now, !shared.has(now.name));
      });
      claim(id, index);
    }
  }
  return found;
}
