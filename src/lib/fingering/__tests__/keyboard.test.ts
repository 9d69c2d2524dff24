import { readChord } from "@/lib/music/chordGrammar";
import { LETTERS, writeNote } from "@/lib/music/writeNote";
import { voiceChord } from "../keyboard";

function voice(name) {
  const { root, bass, suffix } = readChord(name);
  return voiceChord({ rootNote: root.note, bassNote: bass?.note ?? null }, suffix);
}

test.each([
  ["C", "C E G", 0, [0, 4, 7]],
  ["D/F#", "D F♯ A", 6, [14, 18, 21]],
  ["Ebm7", "E♭ G♭ B♭ D♭", 3, [3, 6, 10, 13]],
  ["Cadd9", "C E G D", 0, [0, 4, 7, 14]],
  ["Dsus2", "D E A", 2, [2, 4, 9]],
  ["Bm7b5", "B D F A", 11, [11, 14, 17, 21]],
  ["C7#9", "C E G B♭ D♯", 0, [0, 4, 7, 10, 15]],
])("%s is %s, above its bass", (name, notes, bassKey, keys) => {
  const voicing = voice(name);
  expect(voicing.notes.map((note) => writeNote(note, LETTERS)).join(" ")).toBe(notes);
  expect(voicing).toMatchObject({ bassKey, keys });
});

test("a suffix that is not understood has no notes", () => {
  expect(voice("C8")).toBeNull();
});
