import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import fc from "fast-check";
import * as v from "valibot";
import { anyText } from "@/lib/chordpro/__tests__/anyText";
import { BLANK_DETAILS, MAX_BODY_BYTES, songFieldsSchema } from "@/lib/model/song";
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_FILES, MAX_FILE_BYTES } from "../importFailure";
import { importFile, readAndImport } from "../importFile";
import { exportSong, writeExport } from "../writeExport";
import { openLyricsOf, openSongOf, songbookProOf, zipOf } from "./madeFiles";

const itemsIn = (content, name = "a.cho") => [...importFile(name, Buffer.from(content))];
const bring = (content, name) => itemsIn(content, name).map((one) => one.song ?? one.failure);
const latin1 = (text) => Buffer.from(text, "latin1");
const DIRECTORY_RECORD = latin1("PK\x01\x02");

describe("a text file", () => {
  it("fills the fields, and keeps the text as it is", () => {
    const body = "{t: Tin Roof}\r\n{key: G}\r\n{capo: 2}\r\n{tempo: 999}\r\n[G]Rain\r\n";
    const reading = { capo: 2, transpose: 0, tunedDown: 0, key: "G", keyGuessed: false };
    const song = {
      ...BLANK_DETAILS,
      title: "Tin Roof",
      key: "A",
      defaultCapo: 2,
      body,
      reading,
      germanNames: false,
    };
    expect(itemsIn(`\ufeff${body}`)).toEqual([{ song, namesCapo: true }]);
  });

  it.each([
    ["Tin Roof v1.2.TXT", "Tin Roof v1.2"],
    ["Psalm 23.1", "Psalm 23.1"],
  ])("with no title, named %s, is called %s and stores no guessed key", (name, title) => {
    expect(bring("[G]Rain", name)).toMatchObject([{ title, key: null }]);
  });

  it("from OnSong has sounding chords", () => {
    expect(bring("Key: A\nCapo: 2\n[A]Rain", "a.OnSong")).toMatchObject([
      { key: "A", writtenChords: "sounding" },
    ]);
  });

  it("splits at {new_song} and at a second title, and names the one song that fails", () => {
    const large = `{t: Long}\n${"é".repeat(MAX_BODY_BYTES / 2)}`;
    const file = `# my book\n{ns}\n{t: One}\n[G]Rain\n{t: Two}\n[C]Sun\n{NEW_SONG}\r\n${large}\n {new_song}\n{t: Three}\n{ns}\n`;
    expect(itemsIn(file)).toMatchObject([
      { song: { title: "One" } },
      { song: { title: "Two" } },
      { failure: "songTooLarge", title: "Long" },
      { song: { title: "Three" } },
    ]);
  });

  it("is read as UTF-16 in either byte order when its mark says so", () => {
    const body = "{title: Fähre 🎸}\n[G]終電";
    const littleEndian = Buffer.from(`\ufeff${body}`, "utf16le");
    expect(bring(littleEndian)).toMatchObject([{ body }]);
    expect(bring(littleEndian.swap16())).toMatchObject([{ body }]);
  });

  it.each([
    "[G]Rain on tin\n\0",
    "<b>Loud</b>\n[G]Rain",
    "<Intro>\n[G]Rain",
    "[G]Caf\ufffd",
    "PK [G]sings",
  ])("is a song although it is %j", (body) =>
    expect(bring(body, "a.backup")).toMatchObject([{ body }]),
  );

  it("gives only songs that can be stored", () => {
    fc.assert(
      fc.property(anyText, fc.string({ maxLength: 200, size: "max" }), (text, name) => {
        const songs = itemsIn(text, name).flatMap(({ song }) => song ?? []);
        expect(songs.filter((song) => !v.is(songFieldsSchema, song))).toEqual([]);
      }),
      { numRuns: 150, seed: 31 },
    );
  });

  it.each(readdirSync("examples"))("opens the example %s with a title and a key", (name) => {
    const [song] = bring(readFileSync(`examples/${name}`), "untitled.cho");
    expect(song.title).not.toBe("untitled");
    expect(song.key).toMatch(/^[A-G]/);
  });
});

describe("what cannot be read", () => {
  it.each([
    ["empty", "nothing", ""],
    ["empty", "only hidden lines", "# note\n{x_mood: blue}\n \n"],
    ["empty", "a ZIP of system files", zipOf({ ".DS_Store": "x" })],
    ["encoding", "Latin-1", latin1("[C]Über")],
    ["encoding", "OpenSong in Latin-1", latin1(openSongOf(" Über"))],
    ["encoding", "UTF-16 without its mark", Buffer.from("[C]Rain", "utf16le")],
    ["encoding", "zeros", new Uint8Array(500)],
    ["pdf", "a PDF", "%PDF-1.7\n1 0 obj"],
    ["picture", "a PNG", latin1("\x89PNG\r\n")],
    ["picture", "an iPhone's photo", latin1("\0\0\0\x18ftypheic")],
    ["wordProcessor", "rich text", "{\\rtf1\\ansi [G]Rain}"],
    ["wordProcessor", "an old Word file", latin1("\xd0\xcf\x11\xe0\xa1")],
    [
      "wordProcessor",
      "a new Word file",
      zipOf({ "[Content_Types].xml": "<a/>", "word/document.xml": "<a/>" }),
    ],
    ["webPage", "a saved page", "<!-- saved -->\n<!DOCTYPE html><html><body><pre>G D</pre>"],
    ["webPage", "a link", "https://chords.example/tin-roof\n"],
    [
      "onSongBackup",
      "OnSong's backup",
      zipOf({ "OnSong.sqlite3": "SQLite format 3", "a.txt": "[G]la" }),
    ],
    ["unknownFormat", "other XML", '<?xml version="1.0"?><set name="Sunday"/>'],
    [
      "damaged",
      "XML that reaches outside its file",
      `<!DOCTYPE song [<!ENTITY a SYSTEM "other.txt">]><song><lyrics> &a;</lyrics></song>`,
    ],
  ])("says %s of %s", (failure, _, content) => {
    expect(bring(content)).toEqual([failure]);
  });

  it("names an XML song that is too long without parsing its lyrics", () => {
    // The parser would call these lyrics damaged.
    const lyrics = "<verse>Slow the tram".repeat(MAX_BODY_BYTES);
    for (const file of [openSongOf(lyrics), openLyricsOf(lyrics)])
      expect(itemsIn(file)).toEqual([{ failure: "songTooLarge", title: "Slow Tram" }]);
  });

  it("does not count an OpenSong picture towards the song's length", () => {
    const picture = `<style><image>${"A".repeat(11 * MAX_BODY_BYTES)}</image></style>`;
    expect(bring(openSongOf(" Slow the tram", picture))).toMatchObject([{ title: "Slow Tram" }]);
  });

  it("expands no XML entity into a large text", () => {
    const layers = Array.from(
      { length: 9 },
      (_, at) => `<!ENTITY a${at + 1} "${`&a${at};`.repeat(10)}">`,
    );
    const [item] = itemsIn(
      `<!DOCTYPE song [<!ENTITY a0 "la ">${layers.join("")}]><song><lyrics> &a9;</lyrics></song>`,
    );
    expect(JSON.stringify(item).length).toBeLessThan(1000);
  });

  it.each([
    ["fileTooLarge", "[G]la", MAX_FILE_BYTES + 1],
    ["pdf", "%PDF-1.7", MAX_FILE_BYTES + 1],
    ["archiveTooLarge", zipOf({ a: "[G]la" }), MAX_ARCHIVE_BYTES + 1],
  ])("says %s from a large file's start alone", async (failure, start, size) => {
    const read = jest.fn(async () => Buffer.from(start));
    expect(await readAndImport({ name: "large", size, read })).toEqual([{ failure }]);
    expect(read.mock.calls).toEqual([[expect.any(Number)]]);
  });
});

describe("the app's own export", () => {
  function backupOf(bodies) {
    const time = "2027-01-01T00:00:00.000Z";
    const songs = bodies.map((body, at) => ({
      ...BLANK_DETAILS,
      id: randomUUID(),
      title: `Song ${at}`,
      body,
      createdAt: time,
      updatedAt: time,
    }));
    return Buffer.from(
      writeExport(
        "backup",
        songs.map((song) => exportSong(song, "backup")),
        [],
      ),
    );
  }

  it("is read at any size", async () => {
    const file = Buffer.concat([backupOf(["[G]la"]), Buffer.alloc(MAX_FILE_BYTES, " ")]);
    const read = async (length) => file.subarray(0, length);
    const items = await readAndImport({ name: "all.cho", size: file.length, read });
    expect([...items]).toMatchObject([{ song: { body: "[G]la" } }]);
  });

  it("gives the songs before a cut that falls inside a character", () => {
    const file = backupOf(["[G]one", "[C]終電のあとで"]);
    expect(bring(file.subarray(0, file.indexOf("電") + 1))).toMatchObject([
      { body: "[G]one" },
      "incomplete",
    ]);
  });
});

describe("a ZIP", () => {
  it("gives every format in its folders, names what fails, and skips system files", () => {
    const zip = zipOf({
      "Lieder/": "",
      "Lieder/Fähre.txt": "[G]la",
      "Lieder\\Slow Tram": openSongOf(" la"),
      "__MACOSX/Lieder/._Fähre.txt": "\0\x05\x16\x07",
      "Lieder/.DS_Store": "\0\0\0\x01",
      "Thumbs.db": "x",
      "scan.PDF": "%PDF-",
      "gig.sbp": songbookProOf([{ name: "Inner" }]),
    });
    expect(itemsIn(zip, "all.zip")).toMatchObject([
      { path: "Lieder/Fähre.txt", song: { title: "Fähre" } },
      { path: "Lieder/Slow Tram", song: { title: "Slow Tram" } },
      { path: "scan.PDF", failure: "pdf" },
      { path: "gig.sbp", song: { title: "Inner" } },
    ]);
  });

  it("loses only the file that is damaged", () => {
    const zip = zipOf({ "a.cho": "[G]one", "b.cho": "[C]two", "c.cho": "[D]three" }, { level: 0 });
    zip.write("E", zip.indexOf("[C]two") + 1);
    expect(bring(zip)).toMatchObject([{ body: "[G]one" }, "damaged", { body: "[D]three" }]);
  });

  it("loses only the four of twenty files that cannot be unpacked", () => {
    const names = Array.from({ length: 20 }, (_, at) => `song-${at}.cho`);
    const zip = zipOf(Object.fromEntries(names.map((name) => [name, "[G]la ".repeat(50)])));
    const broken = [1, 2, 3, 11];
    for (const at of broken) zip[zip.indexOf(names[at]) + names[at].length] = 0xff;
    expect(itemsIn(zip).map(({ failure }) => failure)).toEqual(
      names.map((_, at) => (broken.includes(at) ? "damaged" : undefined)),
    );
  });

  it("gives each of the files that share one name", () => {
    const zip = zipOf({ "a.cho": "[G]one", "b.cho": "[C]two" }, { level: 0 });
    for (const at of [zip.indexOf("b.cho"), zip.lastIndexOf("b.cho")]) zip.write("a", at);
    expect(bring(zip)).toMatchObject([
      { title: "a", body: "[G]one" },
      { title: "a", body: "[C]two" },
    ]);
  });

  it("gives the files beside SongbookPro's data too", () => {
    const data = `1.0\n${JSON.stringify({ songs: [{ Id: 1, name: "Inner", content: "[G]la" }] })}`;
    const zip = zipOf({ "dataFile.txt": data, "settings.hive": "\0\0", "Beside.cho": "[C]li" });
    expect(bring(zip)).toMatchObject([{ title: "Inner" }, { title: "Beside" }]);
  });

  it("says that it has a password", () => {
    const zip = zipOf({ "a.cho": "[G]one" });
    zip[zip.indexOf(DIRECTORY_RECORD) + 8] |= 1;
    expect(bring(zip)).toEqual(["password"]);
  });

  it("is refused before its first song when it would unpack to too much", () => {
    const zip = zipOf({ "a.cho": "[G]one", "b.cho": "[C]two" }, { level: 0 });
    zip.writeUInt32LE(MAX_ARCHIVE_BYTES, zip.lastIndexOf(DIRECTORY_RECORD) + 24);
    expect(bring(zip)).toEqual(["archiveTooLarge"]);
  });

  it("is refused before its first song when it holds too many files", () => {
    const files = Array.from({ length: MAX_ARCHIVE_FILES + 1 }, (_, at) => [`${at}.cho`, ""]);
    expect(bring(zipOf(Object.fromEntries(files), { level: 0 }))).toEqual(["archiveTooLarge"]);
  });
});

describe("a file that was cut or corrupted", () => {
  const openSong = Buffer.from(
    openSongOf("[V1]\n.G    D\n Slow tram\n[C]\n.C\n Home &amp; dry").trim(),
  );
  const openLyrics = Buffer.from(
    openLyricsOf('<verse name="v1"><lines><chord root="G"/>Slow<br/>tram</lines></verse>'),
  );
  const archives = [
    ["a.sbp", songbookProOf([{}, {}], [{ contents: [{ SongId: 2 }] }])],
    [
      "a.zip",
      zipOf({ "a.cho": "{t: One}\n[G]la la la la la la", "b/c": openSong, "d.xml": openLyrics }),
    ],
    [
      "stored.zip",
      zipOf({ "a.cho": "{t: One}\n[G]la la", "b.cho": "{t: Two}\n[C]li li" }, { level: 0 }),
    ],
  ];
  const xmlFiles = [
    ["Slow Tram", openSong],
    ["a.xml", openLyrics],
  ];
  const MEMORY_CAP = 20 * 1024 ** 2;
  const damages = (file) =>
    fc.array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), { minLength: 1, maxLength: 3 });

  function importDamaged(name, file, changes) {
    const bytes = Buffer.from(file);
    for (const [at, byte] of changes) bytes[at] = byte;
    const before = process.memoryUsage().arrayBuffers;
    const items = itemsIn(bytes, name);
    expect(process.memoryUsage().arrayBuffers - before).toBeLessThan(MEMORY_CAP);
    expect(items).not.toEqual([]);
    return items;
  }

  it.each([...archives, ...xmlFiles])("%s is refused wherever it ends", (name, file) => {
    // A ZIP's last 22 bytes repeat what its directory says, and may be enough without their end.
    const end = name.match(/zip|sbp/) ? file.length - 22 : file.length;
    for (let length = 1; length < end; length++) {
      expect([length, bring(file.subarray(0, length), name)]).toEqual([length, ["damaged"]]);
    }
  });

  it.each(archives)("%s gives each song unchanged or not at all, and says so", (name, file) => {
    const bodiesOf = (items) => items.flatMap(({ song }) => song?.body ?? []);
    const whole = bodiesOf(itemsIn(file, name));
    fc.assert(
      fc.property(damages(file), (changes) => {
        const items = importDamaged(name, file, changes);
        expect(whole).toEqual(expect.arrayContaining(bodiesOf(items)));
        expect(
          bodiesOf(items).length === whole.length || items.some(({ failure }) => failure),
        ).toBe(true);
      }),
      { numRuns: 200, seed: 31 },
    );
  });

  it.each(xmlFiles)("%s is refused, or is a song that shows no tag", (name, file) => {
    fc.assert(
      fc.property(damages(file), (changes) => {
        const [{ song, failure }] = importDamaged(name, file, changes);
        expect(failure !== undefined || v.is(songFieldsSchema, song)).toBe(true);
        expect(song?.body ?? "").not.toMatch(/<\/\w+>/);
      }),
      { numRuns: 200, seed: 31 },
    );
  });
});
