import { chords, open, show } from "@/lib/chart/__tests__/show";
import { readSong } from "../readSong";

const upTwo = { transpose: 2 };

describe("German", () => {
  it.each([
    ["G    e\nÜber den\na    D    G\nFluss und heim", "A f# h E A"],
    [
      "d    g   A   d\nLeise geht der Wind\nC    F   B   F\nund die Lampe brennt",
      "e a H e D G C G",
    ],
    ["Tonart: F-Dur\n\nF    B     G7  C7\nÜber den Fluss hinaus", "G C A7 D7"],
    ["E    H    A\nÜber den Fluss\n\n       cis\nUnd es trägt", "Fis Cis H dis"],
    ["[D]one [a]slip [G]is [A]no sign", "E b A B"],
  ])("moves %j to %s", (text, expected) => {
    expect(chords(text, upTwo)).toBe(expected);
  });

  it("puts a row's chords on the words that follow a label", () => {
    expect(show("      C        G\nRef.: Hol mich über")).toEqual([
      "label> Ref.",
      "[C]Hol mich [G]über",
    ]);
  });
});

it.each([
  ["Intro: Do Sol lam Fa", "Re La sim Sol"],
  ["Fa Sol lam\nCanto para ti", "Sol La sim"],
  ["La La\nde noche va", "Si Si"],
  ["La La", ""],
  ["Rit. Do Sol (2 volte)", "Re La"],
  ["Do   Sol/Si   La m\nDe noche y de día", "Re La/Do# Si m"],
  ["Do   Sol   Lam  2 veces", "Re La Sim"],
])("settles the doubtful row %j by the chart's sure chords", (row, expected) => {
  expect(chords(`Do    Mi7\nPasa el tren\n\n${row}`, upTwo)).toBe(`Re Fa#7 ${expected}`.trim());
});

describe("a chart in numbers", () => {
  const song = "Intro: 1 5/7\n[1]Slow the [57]tram [6m7]to\n[b7]town";
  it.each([
    [{}, "1 5/7 1 57 6m7 b7"],
    [{ transpose: 2, capo: 3 }, "1 5/7 1 57 6m7 b7"],
    [{ names: "letters" }, "G D/F# G D7 Em7 F"],
    [{ names: "letters", transpose: 3 }, "Bb F/A Bb F7 Gm7 Ab"],
    [{ names: "solfege", capo: 5 }, "Re La/Do# Re La7 Sim7 Do"],
  ])("with %j shows %s", (options, expected) => {
    expect(chords(`{key: G}\n${song}`, options)).toBe(expected);
  });

  it("stays in numbers until it is given a key", () => {
    expect(chords(song, { names: "letters" })).toBe("1 5/7 1 57 6m7 b7");
    expect(chords(song, { names: "letters", song: { key: "D" } })).toBe("D A/C# D A7 Bm7 C");
  });

  it.each(["[6m]a [4]b [1]c [5]d", "[1m]a [b6]b [b3]c [b7]d", "[1m]a [6]b [3]c [7]d"])(
    "counts %j rightly in a minor key",
    (text) => {
      expect(chords(`{key: Em}\n${text}`, { names: "letters" })).toBe("Em C G D");
    },
  );

  it("is not made of verse numbers or a melody", () => {
    const text = "{key: G}\n[1] Slow the tram\n\n5 6 5 3\n[2] Late the bus";
    expect(chords(text, { names: "letters" })).toBe("");
  });
});

describe("a capo that moves", () => {
  const song = (change) =>
    `{key: G}\n{capo: 2}\n{soc}\n[G]Slow [C]tram\n{eoc}\n${change}\n{chorus}`;
  it.each(["{capo: 4}", "{c: Capo IV}", "(move capo to 4th fret)", "Capo 4 from here"])(
    "at %j is a key change for the parts that have none",
    (change) => {
      expect(chords(song(change))).toBe("G C G C");
      expect(chords(song(change), { part: "sounding" })).toBe("A D B E");
      expect(chords(song(change), { part: "bb" })).toBe("B E Db Gb");
      expect(show(song(change))).toContain("key> [B]");
    },
  );

  it("moves as far from the capo in force", () => {
    expect(show(song("{capo: 4}"), { capo: 0 })).toContain("comment> Capo [2]");
    expect(chords(song("{capo: 4}"), { capo: 0 })).toBe("A D A D");
  });

  it.each([
    "{c: Second guitar capo 4}",
    "Barre 4",
    "{c: Do not modulate to A}",
    "Key of A minor miracle",
  ])("is not what %j says, nor is any other change", (line) => {
    expect(chords(song(line), { part: "sounding" })).toBe("A D A D");
  });
});

describe("ChordPro and OnSong", () => {
  it.each([
    ["%{album}", "Rails; Depots"],
    ["%{album.1} %{album.-1}", "Rails Depots"],
    ["%{title|From %{}|Untitled}", "From Tram"],
    ["%{year|In %{}|%{title}, undated}", "Tram, undated"],
    ["%{mood=calm|Softly|Loudly}", "Softly"],
  ])("fills in %s", (typed, expected) => {
    const text = `{t: Tram}\n{album: Rails}\n{album: Depots}\n{meta: mood calm}\n{c: ${typed}}`;
    expect(show(text)).toEqual([`comment> ${expected}`]);
  });

  it.each([
    [["keyboard", "guitar"], "D"],
    [["piano", "ukulele"], "C"],
    [["guitar!", "guitar"], "D"],
    [["soprano", "tenor"], "C D"],
    [["piano"], "C"],
  ])("plays a verse given for %j as %s", (selectors, expected) => {
    const verses = selectors.map((name, at) => `{sov-${name}}\n[${"CD"[at]}]Slow\n{eov}`);
    expect(chords(verses.join("\n"))).toBe(expected);
  });

  it("transposes to a named key, and back", () => {
    const text =
      "{k: C}\n[C]one\n{transpose: D}\n[C]two\n{transpose: Bb}\n[C]three\n{transpose}\n[C]four";
    expect(chords(text)).toBe("C D Bb D");
    expect(open("{transpose: A}\n[G]one [C]two [D]three [G]four").key).toBe("A");
  });
});

it.each(
  [
    [
      "Tuning: Eb Ab Db Gb Bb Eb",
      "Eb standard",
      "{tuning: Eb}",
      "Tune down 1/2 step",
      "Drop C#",
      "半音下げ",
    ],
    [
      "Afinación: medio tono abajo",
      "Meio tom abaixo",
      "Einen Halbton tiefer",
      "Un demi-ton plus bas",
    ],
    ["Accordatura: mezzo tono sotto", "Turun setengah nada", "Stimmung: Es As Des Ges B Es"],
  ].flat(),
)("lowers the chords by %j only where the key needs it", (tuning) => {
  const inKey = (key) => readSong(`${tuning}\nKey: ${key}\n[G]a [C]b [D]c [G]d`, null);
  expect(inKey("F#")).toMatchObject({ tunedDown: 1, key: { pitch: 7 } });
  expect(inKey("G").tunedDown).toBe(0);
});

it("spells a bass from its respelt root", () => {
  expect(chords("{key: D}\n[D]a [C/E]b [Bb/D]c [C/G]d", { transpose: -1 })).toBe(
    "Db B/D# A/C# B/F#",
  );
});

it("spells a bass from its root, even where the key has it otherwise", () => {
  expect(chords("{key: Eb}\n[Eb]a [A/C#]b", upTwo)).toBe("F B/D#");
});

it("spells two chords in a key that the song has already been in", () => {
  const [home, away] = ["[D]a [G]b [A]c [D]d", "[E]a [G#m]b [C#m]c [B]d [E]e"];
  const text = `{key: D}\n${[home, away, home, "[B]a [E/G#]b"].join("\n\n")}`;
  expect(show(text, { transpose: 4 }).at(-1)).toBe("[Eb]a [Ab/C]b");
});
