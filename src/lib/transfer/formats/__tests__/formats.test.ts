import { chartOf, putSongInKey } from "@/lib/chart/songInKey";
import { readChord } from "@/lib/music/chordGrammar";
import { chartText } from "../../../../../scripts/chartText";
import { openLyricsOf, openSongOf, songbookProOf } from "../../__tests__/madeFiles";
import { importFile } from "../../importFile";
import { chordName } from "../openLyricsChords";

const NOTATION = { spelling: "key", names: "written", part: "guitar" };
const itemsIn = (file) => [...importFile("file", Buffer.from(file))];
const songIn = (file) => itemsIn(file)[0].song;

/** The lines that the stage shows, without the gaps. */
function shown(file, transpose = 0) {
  const chart = chartOf(putSongInKey(songIn(file), { transpose, capo: null }, null, NOTATION));
  return chartText(chart).lines.filter(Boolean);
}

describe("OpenSong", () => {
  it("fills the fields, and shows the shapes for its capo", () => {
    const fields =
      '<author>Rails &amp; S&#246;hne {live}</author><key>Bb</key><capo print="true">3</capo><tempo>96</tempo>';
    const file = openSongOf(".Bb   F\n Slow tram", fields);
    expect(songIn(file)).toMatchObject({
      title: "Slow Tram",
      artist: "Rails & Söhne {live}",
      key: "Bb",
      defaultCapo: 3,
      tempoBpm: 96,
    });
    expect(shown(file)).toEqual(["[G]Slow [D]tram"]);
  });

  it("keeps its notes, its duration and its themes", () => {
    const fields =
      "<notes>Drums\nin</notes><duration>217</duration><theme>Travel; Night</theme><alttheme>travel</alttheme>";
    expect(songIn(openSongOf(" Slow tram", fields))).toMatchObject({
      note: "Drums in",
      durationSec: 217,
      tags: ["Travel", "Night"],
    });
  });

  it("has shapes where its key fits the chords raised by the capo", () => {
    const file = openSongOf(
      ".G    C    D    G\n Slow tram goes home",
      "<key>A</key><capo>2</capo>",
    );
    expect(songIn(file)).toMatchObject({ key: "A", defaultCapo: 2, writtenChords: "shapes" });
    expect(shown(file)).toEqual(["[G]Slow [C]tram [D]goes [G]home"]);
  });

  it("plays its sections in the order of the presentation", () => {
    const lyrics = "[V1]\n.G\n One\n[c]\n.C\n Home\n[Interlude]\n.D\n";
    expect(shown(openSongOf(lyrics, "<presentation>C v1 Interlude C </presentation>"), 2)).toEqual([
      "Chorus",
      "[D]Home",
      "Verse 1",
      "[A]One",
      "Interlude",
      "[E]",
      "Chorus",
      "[D]Home",
    ]);
  });

  it("gives each numbered verse the chords that they share", () => {
    expect(
      shown(openSongOf("[V]\n.G     D\n1Slow__ly on\n2Fast  we go\n.C\n1Home\n2Away\n1Bare")),
    ).toEqual([
      "Verse 1",
      "[G]Slow[D]ly on",
      "[C]Home",
      "Bare",
      "Verse 2",
      "[G]Fast [D]we go",
      "[C]Away",
    ]);
  });

  it("drops slide and page breaks, and keeps every word", () => {
    expect(shown(openSongOf(";Softly\n Slow|tram||\n---\n #1 {twice}\n |: again :|"))).toEqual([
      "Softly",
      "Slow tram",
      "＃1 (twice)",
      "|: again :|",
    ]);
  });

  it("keeps the words between Polish repeat signs as words", () => {
    expect(shown(openSongOf(".   G\n [: Płyną łodzie :] [Cicho]"))).toEqual([
      "|: [G]Płyną łodzie :| (Cicho)",
    ]);
  });

  it("transposes a Polish song's H and lowercase minors", () => {
    expect(shown(openSongOf(".e     a      H7\n Płyną łodzie w dal"), 3)).toEqual([
      "[g]Płyną [c]łodzie [D7]w dal",
    ]);
  });
});

describe("OpenLyrics", () => {
  const verse = (name, lines) => `<verse name="${name}"><lines>${lines}</lines></verse>`;

  it("fills the fields, and applies its transposition", () => {
    const properties =
      '<authors><author>Ann</author><author>Bo</author></authors><key>G</key><tempo type="bpm">90</tempo><transposition>2</transposition><themes><theme>Travel</theme><theme>Night</theme></themes>';
    const file = openLyricsOf(verse("v1", '<chord root="G"/>Slow'), properties);
    expect(songIn(file)).toMatchObject({
      title: "Slow Tram",
      artist: "Ann, Bo",
      key: "A",
      tempoBpm: 90,
      tags: ["Travel", "Night"],
    });
    expect(shown(file)).toEqual(["Verse 1", "[A]Slow"]);
  });

  it("reads each version's lines and chords, in the verse order", () => {
    const verses = [
      verse(
        "v1a",
        '\n  <chord root="E" structure="min7">Slow\n  the</chord> <chord root="D" bass="F#"/>tram<br/>\n  <tag name="it">on</tag>',
      ),
      verse("v1b", "<comment>Softly</comment>Rails"),
      verse("c", '<line><chord name="Cadd9"/>Home</line><line>again</line>'),
    ];
    expect(shown(openLyricsOf(verses.join(""), "<verseOrder>c v1</verseOrder>"))).toEqual([
      "Chorus",
      "[Cadd9]Home",
      "again",
      "Verse 1a",
      "[Em7]Slow the [D/F♯]tram",
      "on",
      "Verse 1b",
      "Softly",
      "Rails",
    ]);
  });

  it("transposes chords that were typed in brackets, also several in one", () => {
    const file = openLyricsOf(verse("v1", "[G]Slow the [C D]tram [loud]"));
    expect(shown(file, 2).at(-1)).toMatch(/^\[A\]Slow the \[D\W+E\]tram \(loud\)$/);
  });

  it("keeps a verse's translation when there is an order", () => {
    const verses = verse("v1", "Slow tram") + verse("v1", "Langsame Bahn");
    expect(shown(openLyricsOf(verses, "<verseOrder>v1</verseOrder>"))).toEqual([
      "Verse 1",
      "Slow tram",
      "Langsame Bahn",
    ]);
  });

  it.each([
    ["dom7", "C7"],
    ["halfdim7", "Cm7b5"],
    ["sus4", "Csus4"],
    ["3-5", "C"],
    ["m3-5-m7-9", "Cm9"],
    ["m3-5-7", "CmMaj7"],
    ["m3-d5-d7", "Cdim7"],
    ["3-5-m7-9-11-13", "C13"],
    ["3-5-m7-13", "C7(add13)"],
    ["4-5-m7-m9", "C7sus4(b9)"],
  ])("writes the structure %s as %s, which transposes", (structure, name) => {
    expect(chordName({ root: "C", structure })).toBe(name);
    expect(readChord(name)).not.toBeNull();
  });
});

describe("SongbookPro", () => {
  it("gives a song its fields, note and transpose, and leaves out deleted ones", () => {
    const song = {
      name: "Slow Tram",
      author: "The Rails",
      KeyShift: 10,
      TempoInt: 96,
      Duration: 217,
      NotesText: "Drums in",
      _tags: '["Wedding","slow"]',
    };
    expect(
      itemsIn(songbookProOf([song, { Deleted: true }, { key: 22, content: "[Em]Late" }])),
    ).toMatchObject([
      {
        song: {
          title: "Slow Tram",
          artist: "The Rails",
          key: "G",
          tempoBpm: 96,
          durationSec: 217,
          note: "Drums in",
          tags: ["Wedding", "slow"],
        },
        remembered: { transpose: -2 },
      },
      { song: { key: "Em" } },
    ]);
  });

  it("lowers the chords by its own capo, but not by one that the text names", () => {
    expect(shown(songbookProOf([{ Capo: 2 }]))).toEqual(["[F]Slow the [C]tram"]);
    expect(shown(songbookProOf([{ content: "{capo: 2}\n[G]Slow the [D]tram" }]))).toEqual([
      "[G]Slow the [D]tram",
    ]);
  });

  it("keeps all of a note that is too long for its field", () => {
    const NotesText = `${"Watch the drummer. ".repeat(12)}Then stop.`;
    expect(shown(songbookProOf([{ NotesText }])).at(-1)).toBe(NotesText);
  });

  it("gives a set its date, its order and each entry's key, and names a song that is a PDF", () => {
    const contents = [
      { SongId: 1, Order: 2, keyOfset: 9, Capo: 4, NotesText: "Encore" },
      { SongId: 1, Order: 1, Deleted: 1 },
      { SongId: 2, Order: 3 },
      { SongId: 1, Order: 0 },
    ];
    const file = songbookProOf(
      [{ KeyShift: 2 }, { name: "Scan", type: 2 }],
      [{ contents }, { contents, Deleted: 1 }],
    );
    const entries = [
      { songId: "1", pickedKey: "G", capoOverride: null },
      { songId: "1", pickedKey: "E", capoOverride: 4, note: "Encore" },
      { songId: "2", pickedKey: null },
    ];
    expect(itemsIn(file)).toMatchObject([
      { ref: "1" },
      { failure: "pdf", title: "Scan" },
      { setlist: { name: "Friday", date: "2027-03-13", entries }, titles: { 2: "Scan" } },
    ]);
  });
});
