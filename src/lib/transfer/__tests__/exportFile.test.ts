import { randomUUID } from "node:crypto";
import { ChordProParser } from "chordsheetjs";
import fc from "fast-check";
import { putRemembered, putSetlist, putSong } from "@/lib/model/change";
import { BLANK_DETAILS, MAX_BODY_BYTES } from "@/lib/model/song";
import { writeDirective } from "../exportSyntax";
import { importFile } from "../importFile";
import { Phone } from "../plan/__tests__/phone";
import { exportSong, writeExport } from "../writeExport";
import { anyPerfState, anySetlistOf, anySong } from "./anySongbook";

const STAMPS = { createdAt: "2027-01-06T09:00:00.000Z", updatedAt: "2027-01-06T09:30:00.000Z" };
const FRIDAY = {
  id: randomUUID(),
  name: "Friday {late}",
  venue: "",
  date: null,
  entries: [],
  ...STAMPS,
};

const song = (fields) => ({
  id: randomUUID(),
  ...BLANK_DETAILS,
  title: "New",
  body: "[G]la la",
  ...STAMPS,
  ...fields,
});
const write = (songs, setlists = []) =>
  writeExport(
    "backup",
    songs.map((one) => exportSong(one, "backup")),
    setlists,
  );
const read = (text) =>
  [...importFile("a.cho", Buffer.from(text))].map((item) => item.stored ?? item.song ?? item);

test("an export comes back with every field and every character of the text", () => {
  const anyContents = fc
    .array(anySong, { minLength: 1, maxLength: 3 })
    .chain((songs) =>
      fc.tuple(fc.constant(songs), fc.array(anySetlistOf(songs), { maxLength: 2 })),
    );
  fc.assert(
    fc.property(anyContents, ([songs, setlists]) => {
      expect(read(write(songs, setlists))).toEqual([...songs, ...setlists]);
    }),
    { numRuns: 150, seed: 21 },
  );
});

test("any songbook, twins included, is restored equal, and a second import changes nothing", () => {
  const selector = ({ id }) => id;
  const anySongbook = fc
    .uniqueArray(anySong, { selector, minLength: 1, maxLength: 4 })
    .chain((songs) =>
      fc.tuple(fc.constant(songs), fc.uniqueArray(anySetlistOf(songs), { selector, maxLength: 3 })),
    );
  const withTwin = (all) => [
    ...all,
    ...all.slice(0, 1).map((one) => ({ ...one, id: randomUUID() })),
  ];
  const property = fc.property(anySongbook, anyPerfState, ([songs, setlists], state) => {
    const [old, fresh] = [new Phone(), new Phone()];
    old.apply([
      ...withTwin(songs).map(putSong),
      ...withTwin(setlists).map(putSetlist),
      putRemembered(songs[0].id, state),
    ]);
    const backup = old.backUp();
    fresh.open(backup);
    expect(fresh.book).toEqual(old.book);
    expect(fresh.open(backup).filter((line) => !line.endsWith(" present"))).toEqual([]);
    expect(fresh.book).toEqual(old.book);
  });
  fc.assert(property, { numRuns: 60, seed: 16, endOnFailure: true });
});

test("a song of the largest size comes back, and so does a setlist without any song", () => {
  const long = song({ body: "{ns}\n".repeat(MAX_BODY_BYTES / 5) });
  expect([read(write([long])), read(write([], [FRIDAY]))]).toEqual([[long], [FRIDAY]]);
});

test("a title changed by hand, a song added by hand, and Windows line ends are all read", () => {
  const edited = `${write([song({})], [FRIDAY]).replace("New", "Renamed")}{new_song}\n{title: Added}\n[C]more`;
  expect(read(edited.replaceAll("\n", "\r\n"))).toMatchObject([
    { title: "Renamed" },
    { title: "Added" },
    FRIDAY,
  ]);
});

test("an export that is cut short anywhere says so, and gives no half of a song", () => {
  const contents = [song({ title: "One" }), song({ title: "Two" }), FRIDAY];
  const text = write(contents.slice(0, 2), [FRIDAY]).trimEnd();
  for (let end = text.indexOf("%7B") + 3; end < text.length; end++) {
    const items = read(text.slice(0, end));
    expect(items).toContainEqual(expect.objectContaining({ failure: "incomplete" }));
    for (const item of items.filter(({ failure }) => !failure))
      expect(contents).toContainEqual(item);
  }
});

test("a song pasted in the place of the last line is read, and the missing end is reported", () => {
  const edited = write([song({})]).replace("{x_songbook_end}", "{title: Added}\n[C]more");
  expect(read(edited)).toMatchObject([
    { title: "New" },
    { title: "Added" },
    { failure: "incomplete" },
  ]);
});

test.each([1, 2])(
  "a title inside a song of format %i starts no song, and a pasted one does",
  (format) => {
    const body = "{title: One} {c: slow}\n[G]la la la la words";
    const fields = { id: randomUUID(), ...STAMPS };
    const data = format === 1 ? {} : { format, purpose: "backup", bodyLength: body.length, fields };
    const fileWith = (pasted) =>
      `{title: One}\n${writeDirective("x_songbook", data)}${body}\n${pasted}{x_songbook_end}\n`;
    expect(read(fileWith(""))).toMatchObject([{ body }]);
    expect(read(fileWith("{title: Two}\n[C]more\n"))).toMatchObject([{ body }, { title: "Two" }]);
  },
);

test("a file from a newer version is refused by name", () => {
  expect(read(write([song({})]).replace("format%22%3A", "format%22%3A9"))).toEqual([
    { failure: "newer", title: "New" },
  ]);
});

describe("another ChordPro reader", () => {
  function readElsewhere(text) {
    const parsed = new ChordProParser().parse(text);
    const words = parsed.lines
      .flatMap(({ items }) => items.map(({ lyrics = "" }) => lyrics))
      .join("");
    return {
      title: parsed.title,
      key: parsed.key,
      capo: parsed.capo,
      chords: parsed.getChords().join(" "),
      words,
    };
  }

  test.each([
    [
      { key: "A", defaultCapo: 2, body: "{t: Old}\n{key: G}\n{capo: 2}\n[G]a [C]b" },
      "G",
      "2",
      "G C",
    ],
    [{ key: "A", defaultCapo: 2, body: "[A]a [D]b" }, "A", null, "A D"],
    [
      { key: "Bb", defaultCapo: 3, body: "{key: Bb}\n{capo: 3}\n[G]a [C]b [D]c" },
      "G",
      "3",
      "G C D",
    ],
    [
      { key: "A", defaultCapo: 2, body: "Key: [A]\nCapo: 2\n[D]a", writtenChords: "sounding" },
      "A",
      null,
      "D",
    ],
  ])("gets the title and the pitch of %j", (fields, key, capo, chords) => {
    expect(readElsewhere(write([song(fields)]))).toMatchObject({ title: "New", key, capo, chords });
  });

  test("sees no stray song, and no word of a setlist", () => {
    const text = write([song({ title: "One" }), song({ title: "Two" })], [FRIDAY]);
    expect(text.split("{new_song}\n").map(readElsewhere)).toMatchObject([
      { title: "One", words: "la la" },
      { title: "Two", words: "la la" },
    ]);
  });

  test("takes braces and line breaks in a title as text", () => {
    const text = write([song({ title: "One}\n{capo: 5} \\" })]);
    expect(readElsewhere(text)).toMatchObject({ title: "One} {capo: 5} \\", capo: null });
  });
});
