import { Chord, Note } from "tonal";
import { ascii, bracket, chords, open, show } from "./show";

describe("every root, suffix, bass and shift", () => {
  const NOTES = [..."CDEFGAB"].flatMap((letter) => [letter, `${letter}#`, `${letter}b`]);
  const SUFFIXES = [
    ["", "m", "7", "m7", "maj7", "M7", "7M", "7+", "sus4", "7sus4", "add9", "6/9", "7/9"],
    ["dim", "º", "ø7", "aug", "+", "-", "m7b5", "m7-5", "7(9,13)", "7#9", "m(maj7)", "△7"],
  ].flat();
  const written = NOTES.flatMap((root) =>
    SUFFIXES.flatMap((suffix) => ["", ...NOTES].map((bass) => ({ root, suffix, bass }))),
  );
  const text = written.map(({ root, suffix, bass }) => `[${root}${suffix}${bass && "/"}${bass}]`);
  const SHOWN = /^([A-G][♯♭]?)(.*?)(?:\/([A-G][♯♭]?))?$/;
  const chroma = Object.fromEntries(NOTES.map((note) => [note, Note.chroma(note)]));
  const shifts = Array.from({ length: 23 }, (_, index) => index - 11);

  it.each(shifts)("moves by %i as tonal hears it, and keeps the suffix", (transpose) => {
    const key = ["C", "F#", "Ebm", "A"][(transpose + 11) % 4];
    const { symbols } = open(`{key: ${key}}\n${text.join("\n")}`, { transpose }).chart;
    const moved = (note) => (note ? (chroma[note] + transpose + 12) % 12 : undefined);
    const wrong = written.filter(({ root, suffix, bass }, index) => {
      const [, newRoot, newSuffix, newBass = ""] = SHOWN.exec(symbols[index].text);
      const odd = transpose !== 0 && /[EB]♯|[CF]♭/.test(newRoot + newBass);
      const pitches =
        chroma[ascii(newRoot)] === moved(root) && chroma[ascii(newBass)] === moved(bass);
      return odd || !pitches || ascii(newSuffix) !== suffix;
    });
    expect(symbols).toHaveLength(written.length);
    expect(wrong).toEqual([]);
  });

  it.each(["written", "letters", "german", "solfege"])("comes back down in %s", (names) => {
    const song = "C Dm7 E7/G# Fadd9 Gsus4 Ab Am Bb B7 F#dim";
    const pitches = (line) =>
      line.split(" ").map((name) => new Set(Chord.get(name).notes.map(Note.chroma)));
    for (const transpose of shifts) {
      const up = bracket(chords(bracket(song), { transpose, names }));
      const own = { germanNames: names === "german" };
      const down = chords(up, { transpose: -transpose, names: "letters", song: own });
      expect(pitches(down)).toEqual(pitches(song));
    }
  });
});

it.each([
  ["E", "E A B7", 6, "Bb Eb F7"],
  ["Bb", "Bb Dm Gm F/A", -1, "A C#m F#m E/G#"],
  ["G", "G Bb Eb G#dim", -5, "D F Bb D#dim"],
  ["Eb", "Eb G# A#", 2, "F Bb C"],
  ["Am", "Am E/G# F", 5, "Dm A/C# Bb"],
  ["F", "F C/E", 1, "F# C#/F"],
  ["Db", "C# F# B", 2, "Eb Ab Db"],
  ["F", "F A# Cb", 0, "F A# Cb"],
])("spells a song in %s by its new key: %s", (key, song, transpose, expected) => {
  expect(chords(`{key: ${key}}\n${bracket(song)}`, { transpose })).toBe(expected);
});

it("follows a fixed spelling, shifted or not", () => {
  expect(chords(bracket("F Bb"), { spelling: "sharp" })).toBe("F A#");
  expect(chords(bracket("C F/A"), { spelling: "flat", transpose: 1 })).toBe("Db Gb/Bb");
});

it.each([
  ["F7M Gm7(9) C4 A7(5+) F#º Bm5- C7/4", "G7M Am7(9) D4 B7(5+) G#º C#m5- D7/4"],
  ["FonG C(onG) C/onG Ａｍ （D） /G A> Ｆ＃ｍ７", "GonA D(onA) D/onA Bm (E) /A B> G#m7"],
  ["Do La- SIb DO4 Sol/si SolM LAm mim Fa7+", "Re Si- DO RE4 La/do# LaM SIm fa#m Sol7+"],
  ["Ré Do Sib", "Mi Ré Do"],
  ["Fadd9 Faug C", "Gadd9 Gaug D"],
  ["C G Am Do7", "D A Bm Eo7"],
  ["Do Sol Do7", "Re La Re7"],
  ["Em Am H7", "F#m Hm C#7"],
  ["e a7 e/H H- Cj7 Fis", "fis h7 fis/Cis Cis- Dj7 Gis"],
  ["Es As B Asus4 Esus4", "F B C Hsus4 Fissus4"],
  ["Ab Eb H", "Bb F C#"],
  ["E As4 B7", "F# Bs4 C#7"],
  ["Fis B Bes", "As Des C"],
  [
    "G* (F) C-G C/Am Am(barre) Gx2 D/F#(sus4) Fm# Аm",
    "A* (G) D-A D/Bm Bm(barre) Ax2 E/G#(sus4) G#m Bm",
  ],
])("moves %s in the chart's own system", (song, expected) => {
  expect(chords(bracket(song), { transpose: 2 })).toBe(expected);
});

it.each([
  ["C G", "D A"],
  ["D / F#", "E / G#"],
  ["| Am . G . |", "| Bm . A . |"],
  ["G hold", "A hold"],
  ["La m", "Si m"],
])("moves the chords in [%s]", (inner, expected) => {
  expect(show(`la [${inner}]`, { transpose: 2 })).toEqual([`la [${expected}]`]);
});

it.each(
  [
    ["N.C.", "x2", "D.C.", "Coda", "Bridge", "Bis", "End", "FADE", "Aメロ", "Part B"],
    ["A cappella", "4/6", "bVII", "Solo", "C'est"],
  ].flat(),
)("never changes [%s]", (inner) => {
  expect(show(`[G]la [${inner}]`, { transpose: 2 })).toEqual([`[A]la [${inner}]`]);
});

it.each([
  ["F B G/H", null, "F Bb G/B"],
  ["Es As B", null, "Eb Ab Bb"],
  ["F Bb B H7", null, "F Bb B B7"],
  ["F B C", false, "F B C"],
  ["F B C", null, "F Bb C"],
  ["F B G/H", false, "F B G/B"],
  ["Fm G# D# A#m B", null, "Fm G# D# A#m B"],
  ["C B Em G", null, "C B Em G"],
  ["Am B7 Dm F C", null, "Am B7 Dm F C"],
  ["C B G", true, "C Bb G"],
  ["C a e/H", null, "C Am Em/B"],
  ["g c d em", null, "G C D Em"],
])("decides from the whole chart what %s means", (song, germanNames, expected) => {
  expect(chords(bracket(song), { names: "letters", song: { germanNames } })).toBe(expected);
});

it("does not take B for B flat in a song whose key is H", () => {
  expect(chords("{key: H}\n[B]a [E]b [F#]c", { names: "letters" })).toBe("B E F#");
});

it("leaves an unshifted chart as written, but for the music signs", () => {
  const { symbols } = open(bracket("Dó SIb Fá#m7b5 Bb H")).chart;
  expect(symbols.map(({ text }) => text).join(" ")).toBe("Dó SI♭ Fá♯m7♭5 B♭ H");
});

it("writes German, Do-Re-Mi and Nashville names", () => {
  const song = `{key: F}\n${bracket("F Bb G7/B Eb Ab D/F#")}`;
  expect(chords(song, { names: "german" })).toBe("F B G7/H Es As D/Fis");
  expect(chords(song, { names: "solfege" })).toBe("Fa Sib Sol7/Si Mib Lab Re/Fa#");
  expect(chords(song, { names: "nashville", transpose: 3 })).toBe("1 4 27/#4 b7 b3 6/#1");
});

it("raises a number's suffix, and counts a minor key from its own tonic", () => {
  const { symbols } = open("{key: Am}\n[Am7]a [Cmaj7/G]b", { names: "nashville" }).chart;
  expect(symbols.map(({ pieces }) => pieces.map(({ role, text }) => `${role} ${text}`))).toEqual([
    ["chord 1m", "raised 7"],
    ["chord ♭3", "raised maj7", "chord /♭7"],
  ]);
});

describe("key changes", () => {
  const chorus = "{key: G}\n{soc}\n[G]a [D]b\n{eoc}\n";

  it("shows the new key, and spells each part in its own", () => {
    expect(show("{key: E}\n[E]a [C#m]b\n{key: F#}\n[F#]c [B]d", { transpose: -1 })).toEqual([
      "[Eb]a [Cm]b",
      "key> [F]",
      "[F]c [Bb]d",
    ]);
  });

  it.each([
    ["{key: A}\n{chorus}", "G D A E"],
    ["{transpose: 2}\n{chorus}", "G D A E"],
    ["{transpose: 2}\n{key: A}\n{chorus}", "G D A E"],
    ["{transpose: 1}\n{chorus}\n{transpose: 1}\n{chorus}\n{transpose}\n[G]", "G D Ab Eb A E Ab"],
    ["{key: Em}\n[Em]c\n{chorus}", "G D Em G D"],
  ])("recalls the chorus in the key in force after %j", (rest, expected) => {
    expect(chords(chorus + rest)).toBe(expected);
  });

  it("numbers each part from its own key", () => {
    expect(chords(`${chorus}{key: A}\n[A]c\n{chorus}`, { names: "nashville" })).toBe("1 5 1 1 5");
  });

  it.each([
    "Key of D",
    "Key change to D",
    "(Modulation nach D)",
    "Cambio de tono: Re",
    "Sobe o tom para D",
    "(Changement de tonalité : D )",
    "Cambio di tonalità in Re",
    "転調 Key=D",
    "Modulasi ke D",
    "REDEFINE KEY +2",
  ])("names and numbers the new key after %j", (change) => {
    const text = `Key: C\n[C]one [F]two [G]three\n${change}\n[D]four [G]five [A]six`;
    expect(show(text, { transpose: 2 })[1]).toBe("key> [E]");
    expect(chords(text, { names: "nashville" })).toBe("1 4 5 1 4 5");
  });

  it("moves a repeated chorus as far as a key change in words says", () => {
    expect(chords(`${chorus}{c: Key change, up a half step}\nChorus`)).toBe("G D Ab Eb");
    expect(chords(`${chorus}{c: Key change +2 half steps}\nChorus`)).toBe("G D A E");
  });

  it("spells a stanza that has moved unannounced in its own key, and numbers it in the song's", () => {
    const text = `{key: Eb}\n${bracket("Eb Fm Ab Bb")}\n\n${bracket("E F#m E/G# C#m B")}`;
    expect(chords(text, { transpose: 2 })).toBe("F Gm Bb C F# G#m F#/A# D#m C#");
    expect(chords(text, { names: "nashville" })).toMatch(/^1 2m 4 5 #1/);
  });

  it("takes a key stated late, or again, as no change", () => {
    expect(show("[G]a [D]b\n{key: G}\n[C]c\n{key: G}\n[G]d")).toEqual([
      "[G]a [D]b",
      "[C]c",
      "[G]d",
    ]);
    expect(open("[C]a [G]b\n{key: G}").keyAndCapo.guessed).toBe(false);
  });
});

it("spells new chords as the chart's chords are, not as its Indonesian key is", () => {
  expect(chords(`Do = Bes\n${bracket("Bb F Gm")}`, { transpose: 1 })).toBe("B F# G#m");
});

it("takes lowercase for major in a chart that writes its minors with an m", () => {
  expect(chords(bracket("do sol lam fa MI7"), { names: "letters" })).toBe("C G Am F E7");
});
