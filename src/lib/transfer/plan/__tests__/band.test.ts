import fc from "fast-check";
import { songKey } from "@/lib/chart/keyAndCapo";
import { putDeleted, removeSetlist } from "@/lib/model/change";
import { shiftKey, storedKey } from "@/lib/music/key";
import { inMode } from "../../playedEntry";
import { band, Phone } from "./phone";

/*
 * Three installs with wrong clocks work at random. Each piece of work leaves a word of its own, such as
 * "w12x", in a text, a venue or a note. So the words on a phone say whose work it holds.
 */
const WORD = /w\d+x/g;
const CLOCKS = ["2020-01-01T00:00:00.000Z", "2027-03-01T12:00:00.000Z", "2031-12-31T23:59:59.000Z"];
const NOTES = ["C", "C#", "D", "D#", "E", "F", "F#", "G", "G#", "A", "A#", "B"];

const pick = (items, number) => [...items][number % [...items].length];
const wordsIn = (...texts) => texts.join(" ").match(WORD) ?? [];
const setWords = ({ venue, entries }) => wordsIn(venue, ...entries.map(({ note }) => note));
const marksOf = ({ note, order, tags, defaultCapo }) => ({ note, order, tags, defaultCapo });

/** Each is given a song, a set and a place in it, if the phone has any. */
const WORK = {
  typeWords: ({ phone, song, word }) => song && phone.retype(song.id, /$/, ` ${word}`),
  noteSong: ({ phone, song, word }) =>
    song && phone.change(song.id, { note: `${song.note} ${word}` }),
  arrange: ({ phone, song }) =>
    song && phone.change(song.id, { order: song.order ? null : phone.backwards(song.id) }),
  setCapo: ({ phone, song, number }) => song && phone.change(song.id, { defaultCapo: number % 5 }),
  transpose: ({ phone, song, number }) => song && phone.transpose(song.id, (number % 7) - 3),
  nameKey({ phone, song }) {
    if (song) phone.nameKey(song.id, storedKey(inMode(songKey(song), !songKey(song).minor)));
  },
  rewrite({ phone, song }) {
    const up = (name) => NOTES[(NOTES.indexOf(name) + 2) % 12];
    if (song)
      phone.retype(song.id, /(?<=\[|key: )[A-G]#?/g, up, {
        key: storedKey(shiftKey(songKey(song), 2)),
      });
  },
  nameVenue: ({ phone, set, word }) =>
    set && phone.changeSetlist(set.id, { venue: `${set.venue} ${word}` }),
  noteEntry: ({ phone, set, at, entry, word }) =>
    entry && phone.changeEntry(set.id, at, { note: `${entry.note} ${word}` }),
  pickKey({ phone, set, at, entry, number }) {
    const song = entry && phone.song(entry.songId);
    if (song) phone.pickKey(set.id, at, storedKey(shiftKey(songKey(song), number)));
  },
  addEntry: ({ phone, set, song }) => set && song && phone.addEntry(set.id, song.id),
  reorder: ({ phone, set }) =>
    set && phone.changeSetlist(set.id, { entries: [...set.entries].reverse() }),
  deleteSong({ phone, song, world }) {
    const entries = phone.book.setlists.flatMap((set) => set.entries);
    for (const { songId, note } of entries) if (songId === song?.id) world.withdraw(wordsIn(note));
    if (song) phone.deleteSong(song.id);
  },
  deleteSet({ phone, set }) {
    if (set)
      phone.apply([
        removeSetlist(set.id),
        putDeleted({ ...phone.deletion(), replaced: false, setlist: set }),
      ]);
  },
  putBack({ phone, number }) {
    const item = pick([...phone.book.deletedSongs, ...phone.book.deletedSetlists], number);
    if (item) phone.putBack(item);
  },
};

const WRITE = {
  sendSet: ({ phone, set }) => set && { text: phone.send(set.id), sounds: phone.sounds(set.id) },
  sendSong: ({ phone, song }) =>
    song && { text: phone.sendSong(song.id), sound: phone.sound(song.id) },
  backUp: ({ phone }) => phone.book.songs.size > 0 && { text: phone.backUp(), isBackup: true },
};

function soundsOfSets(phone) {
  return new Map(phone.book.setlists.map(({ id }) => [id, phone.sounds(id)]));
}

function checkNothingIsLost(world, phone, before, file) {
  const after = phone.book;
  const resultFor = (id) => phone.outcomes.find((outcome) => outcome.id === id)?.result;
  const kept = [...after.deletedSongs, ...after.deletedSetlists];
  const earlier = new Set([...before.deletedSongs, ...before.deletedSetlists].map(({ id }) => id));
  expect(kept.filter(({ id }) => earlier.has(id))).toHaveLength(earlier.size);

  function check(id, old, wordsOf, now) {
    const copy = kept.find(
      (item) => !earlier.has(item.id) && (item.song ?? item.setlist).id === id,
    );
    const gone = wordsOf(old).filter((word) => !wordsOf(now).includes(word));
    if (gone.length === 0) return;
    expect(wordsOf(copy.song ?? copy.setlist)).toEqual(wordsOf(old));
    if (resultFor(id) !== "replaced")
      expect(gone.filter((word) => !world.withdrawn.has(word))).toEqual([]);
  }

  for (const [id, song] of before.songs) {
    check(id, song, ({ body, note }) => wordsIn(body, note), after.songs.get(id));
    if (!file.isBackup) expect(marksOf(after.songs.get(id))).toEqual(marksOf(song));
  }
  // A note on a song is its player's, and is only lent to the entries of a set that they send.
  const ownWords = (set) => setWords(set).filter((word) => !world.songNotes.has(word));
  for (const set of before.setlists) check(set.id, set, ownWords, phone.setlist(set.id));
}

function checkSounds(phone, soundsBefore, file) {
  const { result, id } = phone.outcomes.at(-1);
  const tookIt = !["older", "kept"].includes(result);
  if (file.sounds && tookIt) expect(phone.sounds(id)).toEqual(file.sounds);
  if (file.sound && tookIt) expect(phone.sound(id)).toBe(file.sound);
  if (file.isBackup) return;
  for (const [other, sounds] of soundsBefore)
    if (other !== id || !tookIt) expect(phone.sounds(other)).toEqual(sounds);
}

function open(world, phone, file, answers) {
  const [before, soundsBefore] = [phone.book, soundsOfSets(phone)];
  phone.open(file.text, ...answers);
  for (const { result } of phone.outcomes) world.results.add(result);
  checkNothingIsLost(world, phone, before, file);
  checkSounds(phone, soundsBefore, file);

  const [once, skipped] = [phone.book, phone.outcomes.filter(({ result }) => result === "kept")];
  phone.open(file.text);
  expect(phone.book).toEqual(once);
  expect(phone.asked).toHaveLength(skipped.length);
}

function restored(phone) {
  const fresh = new Phone();
  fresh.open(phone.backUp());
  expect([fresh.book.songs, soundsOfSets(fresh)]).toEqual([phone.book.songs, soundsOfSets(phone)]);
  return fresh;
}

function takeStep(world, { kind, who, other, number, answers }, index) {
  const phone = world.phones[who];
  phone.now = pick(CLOCKS, number);
  const set = pick(phone.book.setlists, number);
  const at = number % (set?.entries.length || 1);
  const song = pick(phone.book.songs.values(), number);
  const scene = {
    world,
    phone,
    song,
    set,
    at,
    entry: set?.entries[at],
    number,
    word: `w${index}x`,
  };
  if (kind === "noteSong") world.songNotes.add(scene.word);
  if (kind in WORK) WORK[kind](scene);
  else if (kind === "forward") open(world, phone, pick(world.files, number), answers);
  else if (kind === "newPhone") world.phones[who] = restored(phone);
  else {
    const file = WRITE[kind](scene);
    if (!file) return;
    world.files.push(file);
    open(world, world.phones[other], file, answers);
  }
}

test("a band that edits, sends, forwards, deletes and restores loses nothing, and plays together", () => {
  const exchanges = [
    "sendSet",
    "sendSet",
    "sendSet",
    "forward",
    "forward",
    "sendSong",
    "backUp",
    "newPhone",
  ];
  const anyStep = fc.record({
    kind: fc.oneof(fc.constantFrom(...Object.keys(WORK)), fc.constantFrom(...exchanges)),
    who: fc.nat(2),
    other: fc.nat(2),
    number: fc.nat(60),
    answers: fc.array(fc.constantFrom("skip", "replace", "keepBoth"), { maxLength: 4 }),
  });
  const results = new Set();
  const property = fc.property(fc.array(anyStep, { maxLength: 50, size: "max" }), (steps) => {
    const { leader, me, bassist, first } = band();
    const withdrawn = new Set();
    const world = {
      phones: [leader, me, bassist],
      files: [{ text: first, sounds: leader.sounds() }],
      songNotes: new Set(),
      withdrawn,
      withdraw: (words) => words.forEach((word) => withdrawn.add(word)),
      results,
    };
    steps.forEach((step, index) => takeStep(world, step, index));
  });
  fc.assert(property, {
    numRuns: 100,
    seed: 31,
  });
  expect([...results].sort()).toEqual(["added", "kept", "older", "present", "replaced", "updated"]);
});
