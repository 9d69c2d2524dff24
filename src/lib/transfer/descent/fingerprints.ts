import { keyAndCapoOf, songKey } from "@/lib/chart/keyAndCapo";
import { liftOfText, textKey } from "@/lib/chart/reading";
import { descentOf } from "@/lib/model/descent";
import { UNTOUCHED, type PerfState } from "@/lib/model/perfState";
import { songEntries, type Setlist } from "@/lib/model/setlist";
import type { SongFields } from "@/lib/model/song";
import { shiftKey, storedKey } from "@/lib/music/key";
import { inMode, playedAs, type Copies } from "../playedEntry";

/*
 * Fingerprints are stored and sent. If one of these functions gave another result for the same
 * contents, every song or setlist would count as edited, and the next import would ask about it.
 */

/** A short name for any JSON value: two 32-bit multiplicative hashes in the manner of FNV-1a. */
export function fingerprintOf(value: unknown): string {
  const { imul } = Math;
  const text = JSON.stringify(value);
  let first = 0x811c9dc5;
  let second = text.length;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    first = imul(first ^ code, 0x01000193);
    second = imul(second ^ (second >>> 15) ^ code, 0x5bd1e995);
  }
  return (first >>> 0).toString(36) + (second >>> 0).toString(36);
}

/** A text's lines without what editors and systems change unasked: line ends, and spaces at the ends. */
export function plainLines(body: string): string[] {
  const lines = body.trimEnd().split(/\r\r?\n|[\r\n]/);
  return lines.map((line) => line.trimEnd());
}

/** Of a song's text and fields. Confirming a guessed key changes nothing that is played, and so is no edit. */
export function songFingerprint(song: SongFields): string {
  const { title, artist, tempoBpm, durationSec, germanNames, body } = song;
  const key = songKey(song);
  const pitch = [key && storedKey(key), liftOfText(song), germanNames === true];
  return fingerprintOf([title, artist, tempoBpm, durationSec, pitch, plainLines(body)]);
}

/** What has been adjusted on stage, in a fixed order. */
export function adjustments(remembered: Partial<PerfState>): [string, unknown][] {
  return Object.entries(remembered)
    .filter(([name, value]) => value !== UNTOUCHED[name as keyof PerfState])
    .sort(([one], [other]) => (one < other ? -1 : 1));
}

/** Of the player's own marks on a song. */
export function marksFingerprint(song: SongFields, remembered: Partial<PerfState> = {}): string {
  const { defaultCapo, order, note, tags, timing } = song;
  const times = timing && [
    timing.leadIn,
    timing.leadOut,
    timing.sections.map(({ id, lines, rest }) => [id, lines, rest]),
  ];
  return fingerprintOf([defaultCapo, order, note, tags, times, adjustments(remembered)]);
}

/** The band's name for a setlist, without the number that tells it from its namesake here. */
export function sharedName(setlist: Setlist): string {
  const renamed = descentOf(setlist)?.renamed;
  return renamed?.to === setlist.name ? renamed.from : setlist.name;
}

/** Of a setlist as it is played. Naming a key moves no chord, so the text's own key counts, and G as Em. */
export function setlistFingerprint(setlist: Setlist, copies: Copies): string {
  const items = setlist.entries.map((item) => {
    if (item.kind === "break") return [item.name, item.minutes];
    const copy = copies(item.songId);
    const { key: named, capo, order } = playedAs(item, copy);
    const unshifted = copy && textKey(copy.song);
    const key = unshifted
      ? shiftKey(unshifted, keyAndCapoOf(copy.song, copy.remembered, item).shift)
      : named;
    return [item.songId, key && inMode(key, false).pitch, capo, order, item.note, item.segue];
  });
  return fingerprintOf([sharedName(setlist), setlist.venue, setlist.date, items]);
}

/** Of the notes on a sent set's entries, which hold those of its songs too. */
export function notesFingerprint({ entries }: Setlist): string {
  return fingerprintOf(songEntries(entries).map(({ note }) => note));
}
