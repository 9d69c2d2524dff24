import { chords, open, show } from "@/lib/chart/__tests__/show";
import { BOLD, ITALIC } from "@/lib/chordpro/lines";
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
    ["Do = Bes", { key: "Bb" }],
    ["Key of A", { key: "A" }],
    ["Key: G    Capo: 2", { key: "G", capo: 2 }],
    ["Key: G (capo 2)", { key: "G", capo: 2 }],
    ["Capo 2 - Key of A", { key: "A", capo: 2 }],
    ["{c: Tom: D, Capotraste: 3}", { key: "D", capo: 3 }],
    ["{c: Capo III}", { capo: 3 }],
    ["Original Key: E\nNotes: capo 4", { key: null, capo: null }],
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

  it("leaves a lyric that starts like a header", () => {
    expect(show("Tom: I was late\nKey: [D]under the [G]mat")).toEqual([
      "Tom: I was late",
      "Key: [D]under the [G]mat",
    ]);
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

describe("sections", () => {
  it.each([
    ["[Chorus]", "Chorus"],
    ["Verse 1:", "Verse 1"],
    ["(Pre-Chorus)", "Pre-Chorus"],
    ["Bridge: 2x", "Bridge: 2x"],
    ["{c: Guitar solo}", "Guitar solo"],
    ['{start_of_verse label="Second thoughts"}', "Second thoughts"],
    ["{start_of_intro}", "Intro"],
    ["{start_of_grid: 1+4x2+4 Solo}", "Solo"],
    ["ESTRIBILLO", "ESTRIBILLO"],
    ["[Primeira Parte]", "Primeira Parte"],
    ["2. Strophe", "2. Strophe"],
    ["Couplet 2\u00a0:", "Couplet 2"],
    ["Rit.", "Rit."],
    ["[Aメロ]", "Aメロ"],
    ["【サビ】", "サビ"],
    ["Reff :", "Reff"],
  ])("takes %j as a label", (text, label) => {
    expect(show(text, { transpose: 2 })).toEqual([`label> ${label}`]);
  });

  it.each(["And sang this song:", "Bridge over the brook", "The end of it"])(
    "takes %j as a lyric",
    (text) => {
      expect(show(text)).toEqual([text]);
    },
  );

  it("names a section itself only where the author does not", () => {
    expect(
      show("{sov: 2}\na one\n{eov}\n{soc}\n{c: Coro}\ntwo\n{eoc}\nPuente:\n{sob}\nthree"),
    ).toEqual([
      "verse> 2",
      "a one",
      "gap>",
      "label> Coro",
      "two",
      "gap>",
      "label> Puente",
      "three",
    ]);
  });

  it("writes out the last chorus, indented, under its new label", () => {
    const text = "{soc}\n[C]One\n{eoc}\n{soc}\n[G]Two\n{eoc}\n[F]Mile\n{chorus: Final}";
    expect(show(text).slice(-2)).toEqual(["label> Final", "[G]Two"]);
    const sung = open(text).chart.lines.filter(({ kind }) => kind === "sung");
    expect(sung.map(({ inChorus }) => inChorus)).toEqual([true, true, false, true]);
  });

  it("ends a chorus that was never closed at its first blank line", () => {
    expect(chords("{soc}\n[C]One\n\n[G]Two\n{chorus}")).toBe("C G C");
  });
});

it("recalls the chorus that a label names, and the last one for any other label", () => {
  const choruses = "{soc: Chorus 1}\n[C]One\n{eoc}\n{soc: Chorus 2}\n[G]Two\n{eoc}\n";
  expect(show(`${choruses}{chorus: chorus 1}`).at(-1)).toBe("[C]One");
  expect(show(`${choruses}{chorus: Final}`).at(-1)).toBe("[G]Two");
});
