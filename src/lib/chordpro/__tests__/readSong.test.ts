import { open, show } from "@/lib/chart/__tests__/show";
import { BOLD, HIGHLIGHT, ITALIC } from "@/lib/chordpro/lines";
import { readSong } from "../readSong";

const fields = (text) => readSong(text, null).fields;

describe("fields", () => {
  it.each([
    ["{t:Tin Roof}", { title: "Tin Roof" }],
    ["  {Title Tin Roof}", { title: "Tin Roof" }],
    ["{title: One}\n{title: Two}", { title: "One" }],
    ["{title: A {quiet} one}", { title: "A {quiet} one" }],
    ["{title: A \\{quiet\\} \\u00e9}", { title: "A {quiet} é" }],
    ["{title: Unclosed", { title: "Unclosed" }],
    ["{t: One}{artist: Two}", { title: "One", artist: "Two" }],
    [`{title: ${"x".repeat(121)}}`, { title: null }],
    ["{meta: artist The Gutters}", { artist: "The Gutters" }],
    ["{tempo: ♩ = 96 bpm}", { tempoBpm: 96 }],
    ["{tempo: 4/4}\n{duration: soon}", { tempoBpm: null, durationSec: null }],
    ["{tempo: 400}\n{capo: 12}\n{duration: 5}", { tempoBpm: null, capo: null, durationSec: null }],
    ["{DURATION : 268}", { durationSec: 268 }],
    ["{duration: 4m28s}", { durationSec: 268 }],
    ["{duration: 1:10}", { durationSec: 70 }],
    ["{key: a-Moll}", { key: "Am" }],
    ["{key: G (capo 2)}", { key: "G" }],
    ["{key: B}\n[B]a [G/H]b", { key: "Bb" }],
    ["{key: d}\n[d]a [g]b [A7]c [d]d", { key: "Dm" }],
    ["{key: g}\n[G]a [C]b [D]c", { key: "G" }],
    ["{capo: IV}", { capo: 4 }],
    ["{capo-guitar: 2}", { capo: 2 }],
    ["{capo-ukulele: 2}", { capo: null }],
    ["Title: Tin Roof\nArtist: The Gutters\nKey: [D]", { title: "Tin Roof", key: "D" }],
    ["Capo: 2nd fret", { capo: 2 }],
    ["Tom: Bm\nCapotraste na 3ª casa", { key: "Bm", capo: 3 }],
    ["Capo\u00a0: 2ème case", { capo: 2 }],
    ["カポ２", { capo: 2 }],
    ["Capotraste en la casilla 4", { capo: 4 }],
    ["Transporte en el 3er traste", { capo: 3 }],
    ["Capo goes on the third fret", { capo: 3 }],
    ["G  Am  C\nTime signature 3/4\nCapo 2", { capo: 2 }],
    ["Capo → 5", { capo: 5 }],
    ["You can also play it with capo 3", { capo: null }],
    ["Do = Bes", { key: "Bb" }],
    ["Key of A", { key: "A" }],
    ["Key: G    Capo: 2", { key: "G", capo: 2 }],
    ["Key: G (capo 2)", { key: "G", capo: 2 }],
    ["Capo 2 - Key of A", { key: "A", capo: 2 }],
    ["{c: Tom: D, Capotraste: 3}", { key: "D", capo: 3 }],
    ["{c: Capo III}", { capo: 3 }],
    ["Original Key: E\nNotes: capo 4", { key: null, capo: null }],
    ["Key - G | Tempo - 72 | Time - 4/4", { key: "G", tempoBpm: 72 }],
    ["Original Key：A / Capo：2 / Play：G", { key: null, capo: 2 }],
    ["{c: Second guitar capo 5}", { capo: null }],
    ["{c: Do not use capo 2 on this one}", { capo: null }],
    ["With capo 2 it sounds like the record", { capo: null }],
    ["Capo 2 to match the record", { capo: 2 }],
    ["Key: A capo 2, 96 bpm", { key: "A", capo: 2, tempoBpm: 96 }],
    ["The record runs at 96 bpm", { tempoBpm: null }],
    ["{a: The Rails}\n{k: Em}", { artist: "The Rails", key: "Em" }],
    ["{a cappella}", { artist: null }],
    ["{music: The Rails}", { artist: "The Rails" }],
    ["Author: Die Lotsen", { artist: "Die Lotsen" }],
    ["{tag: Slow}\n{meta: tag Folk}\n{keywords: a, b}", { tags: ["Slow", "Folk", "a", "b"] }],
    ["Title: Tram\nTopic: Travel; Night", { tags: ["Travel", "Night"] }],
    ["{metronome: 117}", { tempoBpm: 117 }],
    ["{c:BPM=120　4/4拍子}", { tempoBpm: 120 }],
    ["{st: The Rails}\n{composer: A. Writer}", { artist: "The Rails" }],
    ["{st: Live}\n{artist: The Rails}", { artist: "The Rails" }],
    ["{st: Capo 2}\n{composer: A. Writer}", { artist: "A. Writer", capo: 2 }],
    ["Slow Tram\nThe Rails\nKey: G", { title: "Slow Tram", artist: "The Rails" }],
    ["Slow Tram\nThe Rails\n\nVerse 1:\n[G]Slow", { title: "Slow Tram", artist: "The Rails" }],
    ["Slow the tram\nHome before the rain\n[G]Late", { title: null }],
    ["Film music\nCapo: 1", { title: null, capo: 1 }],
    ["=====\n| CANCION: TREN LENTO |\n=====", { title: "TREN LENTO" }],
  ])("reads %j", (text, expected) => {
    expect(fields(text)).toMatchObject(expected);
  });

  it("hides a header that fills a field, since the stage shows the value in force", () => {
    expect(show("Key: G\n{c: Capo 2}\n[G]Rain")).toEqual(["[G]Rain"]);
  });

  it("shows what is left of a line of several headers", () => {
    const text = "Key: G | Tempo: 96 | Tuning: Drop D\n[G]Rain";
    expect(fields(text)).toMatchObject({ key: "G", tempoBpm: 96 });
    expect(show(text)).toEqual(["comment> Tuning: Drop D", "[G]Rain"]);
  });

  it.each(
    [
      [
        "** CAPO ON 2ND FRET **",
        "Put a capo on the second fret",
        "2nd fret capo",
        "[Capo 2]",
        "Standard tuning, capo II",
      ],
      ["Cejilla en el segundo traste", "Con cejilla en 2do traste", "Capotraste na segunda casa"],
      ["Kapodaster im zweiten Bund", "Capo auf dem 2. Bund", "Capo à la deuxième case"],
      [
        "Capotasto mobile al secondo tasto",
        "Barrè al 2° tasto",
        "2カポ",
        "カポ：2フレット",
        "Pakai capo fret ke-2",
      ],
      ["Intro: G C D\nCapo 2", "Traste 2", "Transporte en segundo traste", "Barrè II"],
    ].flat(),
  )("reads the capo in %j", (text) => {
    expect(fields(`${text}\n\nG    C\nSlow the tram`).capo).toBe(2);
  });

  it.each(["Da capo 2 volte", "Originally capo 4", "Il capo dei due mondi", "Capo 12"])(
    "shows %j, and takes no capo from it",
    (text) => {
      expect(fields(`${text}\n[G]Rain`).capo).toBeNull();
      expect(show(`${text}\n[G]Rain`)).toEqual([expect.stringContaining(text), "[G]Rain"]);
    },
  );

  it("takes a key with no mode as minor where only that fits the chords beside a capo", () => {
    const text =
      "{key: E}\n{capo: 2}\n[D]a [A]b [Em]c [Em]d [D]e [A]f [Em]g [D]h [A]i [C]j [C]k [Em]l";
    expect(fields(text)).toMatchObject({ key: "E", capo: 2 });
    expect(open(text).key).toBe("F#m");
  });

  it("shows a capo that comes after the first sung word, and moves no shape", () => {
    const text = "[G]Slow\n{capo: 2}\n[G]Late";
    expect(show(text)).toEqual(["[G]Slow", "key> [A]", "comment> Capo [2]", "[G]Late"]);
    expect(fields(text).capo).toBeNull();
  });

  it("keeps notes about the song and a SongSelect footer off the chart", () => {
    const text =
      "{st: Live}\nTitle: Tram\nOriginal Key: [E]\nMood: calm\n\n[G]Slow\n\nCCLI Song # 12\nA Writer | B Singer\n© 2004 Rails";
    expect(show(text)).toEqual(["[G]Slow"]);
    expect(readSong(text, null).details).toEqual({
      subtitle: "Live",
      copyright: "© 2004 Rails",
      others: [
        { name: "Original Key", value: "E" },
        { name: "Mood", value: "calm" },
        { name: "", value: "CCLI Song # 12" },
        { name: "", value: "A Writer | B Singer" },
      ],
    });
  });

  it.each([
    "Tom: I was late",
    "Key: [D]under the [G]mat",
    "Time: it waits for no one",
    "Time: 3 in the morning",
    "Note: to self",
    "John: Hold on",
  ])("leaves the lyric %j, which starts like a header", (lyric) => {
    expect(show(`Title: Tram\n${lyric}\n[G]Slow`)).toEqual([lyric, "[G]Slow"]);
  });
});

describe("lines", () => {
  it.each([
    ["\ufeff[C]One\r\n[G]Two\r[F]Three\u2028Four", ["[C]One", "[G]Two", "[F]Three", "Four"]],
    ["\n\n[C]One\u00a0two\n\n\n\nThree\n\n", ["[C]One two", "gap>", "Three"]],
    ["{x_mood: blue}\n{status: draft}\n# note\n[C]Rain", ["[C]Rain"]],
    ["{start_of_abc}\nK:G\n{end_of_abc}\n[C]Rain", ["[C]Rain"]],
    ["{start_of_abc}\n[C]Rain", ["[C]Rain"]],
    ["[C]Paper \\\n   [G]boats", ["[C]Paper [G]boats"]],
    ["[[C]]Paper ［G］boats []too", ["[C]Paper [G]boats too"]],
    ["[C]drift } past {it} ] now [", ["[C]drift } past {it} ] now ["]],
    ["[C]Rain {c: softly} falls", ["[C]Rain", "comment> softly", "falls"]],
    ["{eoc} [C]Rain }", ["[C]Rain }"]],
    ["{ci-alto: Hum}", ["comment> Hum"]],
    ["[C]Rain on <b>tin</b> & 1 < 2", ["[C]Rain on tin & 1 < 2"]],
    ["| [G] . . . | [C] . . . | x2", ["bars> | [G] . . . | [C] . . . | x2"]],
    ["{sot}\ne|--0--|\n\nB|--3--|\n\n{eot}", ["tab> e|--0--|\n\nB|--3--|"]],
    ["e|--0--2--|\nB|--3-----| x2", ["tab> e|--0--2--|\nB|--3-----| x2"]],
    ["{sot}\ne|--0--|\n[G]Rain again", ["tab> e|--0--|", "[G]Rain again"]],
    ["|---- ----|[G]---- ----|", ["bars> |---- ----|[G]---- ----|"]],
  ])("shows %j", (text, expected) => {
    expect(show(text)).toEqual(expected);
  });

  it("carries bold and italic across chords", () => {
    const [line] = open("<i>a [C]b <b>c</b></i> d").chart.lines;
    expect(line.segments.map(({ text, style }) => [text, style])).toEqual([
      ["a ", ITALIC],
      ["b ", ITALIC],
      ["c", ITALIC | BOLD],
      [" d", 0],
    ]);
  });

  it("highlights from {soh} to {eoh}, across lines", () => {
    const { lines } = open("one {soh}two\nthree{eoh} four").chart;
    expect(
      lines.flatMap(({ segments }) => segments.map(({ text, style }) => [text, style])),
    ).toEqual([
      ["one ", 0],
      ["two", HIGHLIGHT],
      ["three", HIGHLIGHT],
      [" four", 0],
    ]);
  });

  it("draws a line of dashes or asterisks as one rule, which is no section", () => {
    const text = "=====\n[G]One\n\n-----\n{c: *****}\n\n[C]Two\n* * *";
    expect(show(text)).toEqual(["[G]One", "rule>", "[C]Two"]);
    expect(open(text).chart.sections).toHaveLength(2);
  });

  it("knows where each chord is typed, through markup, tabs and accents", () => {
    const text =
      "\ufeffCafe\u0301 <b>[ G ]</b>\t[[Am7]]\r\n\r\n[ch]D/F#[/ch]\tBm\nSlow the tram\n{c: Riff \\{1\\} [E]}\none \\\n  [Re\u0301]two";
    const places = open(text).chart.lines.flatMap(({ segments, sourceLine }) =>
      segments.flatMap(({ source }) =>
        source ? [[text.slice(source.start, source.end), sourceLine, source.aboveWords]] : [],
      ),
    );
    expect(places).toEqual([
      ["G", 0, false],
      ["Am7", 0, false],
      ["D/F#", 2, true],
      ["Bm", 2, true],
      ["E", 4, false],
      ["Re\u0301", 5, false],
    ]);
  });

  it("takes a list of fingerings as the song's own", () => {
    expect(readSong("Cadd9 x32030\nEb: x-6-8-8-8-6", null).fingerings).toMatchObject([
      { root: 0, suffix: "add9", baseFret: 1, frets: [-1, 3, 2, 0, 3, 0] },
      { root: 3, baseFret: 6, frets: [-1, 1, 3, 3, 3, 1] },
    ]);
  });

  it("reads a fingering", () => {
    const text = "{define: Hm7/F# base-fret 2 frets 1 x 3 1 2 1 fingers 1 - 3 1 2 1}";
    expect(readSong(text, null).fingerings).toEqual([
      {
        root: 11,
        bass: 6,
        suffix: "m7",
        baseFret: 2,
        frets: [1, -1, 3, 1, 2, 1],
        fingers: [1, 0, 3, 1, 2, 1],
      },
    ]);
  });
});
