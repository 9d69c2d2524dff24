import { readdirSync, readFileSync } from "node:fs";
import { ChordProParser } from "chordsheetjs";
import fc from "fast-check";
import * as v from "valibot";
import { anyText } from "@/lib/chordpro/__tests__/anyText";
import { BLANK_DETAILS, MAX_BODY_BYTES, songFieldsSchema } from "@/lib/model/song";
import { exportSongs } from "../exportSongs";
import { importFile, MAX_FILE_BYTES } from "../importFile";

function bring(content, name = "a.cho") {
  return [...importFile(name, Buffer.from(content))].map((one) => one.song ?? one.failure);
}

describe("import", () => {
  it("fills the fields, and keeps the text as it is", () => {
    const body = "{t: Tin Roof}\r\n{key: G}\r\n{capo: 2}\r\n{tempo: 999}\r\n[G]Rain\r\n";
    const song = { ...BLANK_DETAILS, title: "Tin Roof", key: "A", defaultCapo: 2, body };
    expect([...importFile("a.cho", Buffer.from(`\ufeff${body}`))]).toEqual([
      { song, namesCapo: true },
    ]);
  });

  it("names an untitled song after its file, and stores no guessed key", () => {
    expect(bring("[G]Rain", "Tin Roof v1.2.TXT")).toMatchObject([
      { title: "Tin Roof v1.2", key: null },
    ]);
  });

  it("reads the chords of an OnSong file as sounding", () => {
    expect(bring("Key: A\nCapo: 2\n[A]Rain", "a.OnSong")).toMatchObject([
      { key: "A", writtenChords: "sounding" },
    ]);
  });

  it("splits at {new_song}, and lets one over-size song fail alone", () => {
    const large = "é".repeat(MAX_BODY_BYTES / 2 + 1);
    const file = `# my book\n{ns}\n{t: One}\n{NEW_SONG}\r\n${large}\n {new_song}\n{t: Two}\n{ns}\n`;
    expect(bring(file)).toMatchObject([{ title: "One" }, "songTooLarge", { title: "Two" }]);
  });

  it.each([
    ["empty", "nothing", ""],
    ["empty", "white space", "\n \n"],
    ["empty", "only hidden lines", "# note\n{x_mood: blue}"],
    ["binary", "a picture", [0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13]],
    ["binary", "zeros", new Uint8Array(500)],
    ["binary", "rich text", "{\\rtf1\\ansi [G]Rain}"],
    ["encoding", "Latin-1", Buffer.from("[C]Über", "latin1")],
    ["encoding", "UTF-16", Buffer.from("\ufeff[C]Rain", "utf16le")],
    ["fileTooLarge", "over 20 MB", new Uint8Array(MAX_FILE_BYTES + 1)],
  ])("says %s of %s", (failure, _, content) => {
    expect(bring(content)).toEqual([failure]);
  });

  it("is not put off by one stray control character", () => {
    expect(bring(`${"[G]Rain on tin\n".repeat(10)}\0`)).toMatchObject([{ title: "a" }]);
  });

  it("gives only songs that can be stored", () => {
    fc.assert(
      fc.property(anyText, fc.string({ maxLength: 200, size: "max" }), (text, name) => {
        const songs = bring(text, name).filter((song) => typeof song !== "string");
        expect(songs.filter((song) => !v.is(songFieldsSchema, song))).toEqual([]);
      }),
      { numRuns: 300 },
    );
  });

  it.each(readdirSync("examples"))("opens the example %s with a title and a key", (name) => {
    const [song] = bring(readFileSync(`examples/${name}`), "untitled.cho");
    expect(song.title).not.toBe("untitled");
    expect(song.key).toMatch(/^[A-G]/);
  });
});

describe("export", () => {
  const shortText = anyText.map((text) => [...text].slice(0, 50).join(""));
  const anySong = fc.record(
    {
      title: shortText.filter((text) => text !== ""),
      artist: shortText,
      key: fc.option(fc.stringMatching(/^[A-G][#b]?m?$/)),
      tempoBpm: fc.option(fc.integer({ min: 20, max: 300 })),
      durationSec: fc.option(fc.integer({ min: 10, max: 3600 })),
      defaultCapo: fc.integer({ min: 0, max: 11 }),
      body: anyText,
      writtenChords: fc.constantFrom("shapes", "sounding"),
      germanNames: fc.option(fc.boolean()),
      keyConfirmed: fc.boolean(),
      order: fc.option(fc.array(shortText, { maxLength: 3 })),
      note: shortText,
    },
    { noNullPrototype: true },
  );

  it("comes back with every field and every character of the text", () => {
    fc.assert(
      fc.property(fc.array(anySong, { minLength: 1, maxLength: 3 }), (songs) => {
        expect(bring(exportSongs(songs))).toEqual(songs);
      }),
      { numRuns: 400 },
    );
  });

  it("brings back a song of the largest size", () => {
    const song = { ...BLANK_DETAILS, title: "Long", body: "{ns}\n".repeat(MAX_BODY_BYTES / 5) };
    expect(bring(exportSongs([song]))).toEqual([song]);
  });

  function readElsewhere(fields) {
    const song = new ChordProParser().parse(
      exportSongs([{ ...BLANK_DETAILS, title: "New", ...fields }]),
    );
    return {
      title: song.title,
      key: song.key,
      capo: song.capo,
      chords: song.getChords().join(" "),
    };
  }

  it.each([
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
  ])("gives another reader the title and the pitch of %j", (fields, key, capo, chords) => {
    expect(readElsewhere(fields)).toEqual({ title: "New", key, capo, chords });
  });

  it("keeps braces and line breaks in a title from becoming directives", () => {
    const read = readElsewhere({ title: "One}\n{capo: 5} \\", body: "[G]a" });
    expect(read).toMatchObject({ title: "One} {capo: 5} \\", capo: null });
  });

  it("takes a title that was changed in the exported file", () => {
    const file = exportSongs([{ ...BLANK_DETAILS, title: "Old", body: "[G]a" }]);
    expect(bring(file.replace("Old", "New"))).toMatchObject([{ title: "New", body: "[G]a" }]);
  });
});
