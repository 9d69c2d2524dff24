import fc from "fast-check";
import { open, show } from "@/lib/chart/__tests__/show";
import { findChords } from "../chords/findChords";
import { flagDoubts } from "../chords/flagDoubts";
import { classifyLines } from "../classify/classifyLines";
import { flaggedLines } from "../flaggedLines";
import { readSong } from "../readSong";
import { splitLines } from "../text/splitLines";

const SONG = "[G]Slow the [C]tram [D]to [Em]town [A]and [Am]home [E]now";
const lastLine = (line) => show(`${SONG}\n\n${line}`, { transpose: 2 }).at(-1);

/** In each language: what a remark opens with, what leads to a chord, and what may follow it. */
const REMARKS = [
  [
    "Harp solo|Keys|Strings enter|Drop out|Capo players|Picking pattern|Tuning break|Tuba",
    "on|over|with a|near",
    "until cue|twice|gently",
  ],
  [
    "Armónica|El tono cae|Rasgueo suave|Cuerdas entran|Termina",
    "en|sobre|tras",
    "hasta el final|dos veces|despacio",
  ],
  [
    "Gaita|Batida leve|Cordas entram|O tom cai|Termina",
    "em|no|após",
    "até o fim|duas vezes|devagar",
  ],
  ["Streicher|Anschlag leise|Die Tonart bleibt|Schluss", "auf|über|hinter", "halten|zweimal|leise"],
  ["Harmonica|Les cordes entrent|Rythme lent|Finir", "sur|en|après", "deux fois|doucement"],
  ["Armonica|Gli archi entrano|Pennata lenta|Chiudere", "in|sul|dopo", "due volte|piano"],
  ["Suling|Genjreng pelan|Senar masuk|Berhenti", "di|ke|setelah", "dua kali|pelan"],
  ["最後|ストローク|キーボード|カポの人", "は|も", "で終わる|を伸ばす|だけ"],
].map((parts) => parts.map((words) => fc.constantFrom(...words.split("|"))));
const CHORD_SETS = [
  ["G", "C", "D", "A", "E", "Am", "Em", "Bb", "F#m", "D7", "Cadd9", "G/B"],
  ["Do", "Re", "Mi", "Fa", "Sol", "La", "Si", "Lam", "Sol7"],
  ["DO", "RE", "MI", "SOL", "LA", "LA-"],
  ["H", "Es", "As", "Fis", "cis", "H7"],
];
const FRAMES = ["{c: @}", "@", "(@)", "[*@]", "Chorus (@)", "Intro: @", "{sob: @}"];

const remark = fc.oneof(
  ...REMARKS.map(([opening, lead, closing], language) =>
    fc.tuple(opening, lead, fc.option(closing, { nil: "" })).map(
      ([first, second, last]) =>
        (chord) =>
          [first, second, chord, last].join(language === 7 ? "" : " ").trim(),
    ),
  ),
);

it("moves or flags a chord in any remark, in any language", () => {
  const inputs = [remark, fc.constantFrom(...CHORD_SETS), fc.nat(), fc.constantFrom(...FRAMES)];
  const property = fc.property(...inputs, (worded, chords, choice, frame) => {
    const chord = chords[choice % chords.length];
    const line = frame.replace("@", worded(chord));
    const { chart } = open(`${chords.map((name) => `[${name}]ooh`).join(" ")}\n\n${line}`, {
      transpose: 2,
    });
    const roles = chart.lines
      .slice(2)
      .flatMap(({ segments }) =>
        segments.flatMap(({ symbol }) => chart.symbols[symbol]?.pieces ?? []),
      )
      .map(({ role }) => role);
    expect(`${line}: ${roles}`).toMatch(/: .*(?:chord|untransposed)/);
  });
  fc.assert(property, { seed: 28, numRuns: 1500 });
});

it.each([
  ["{c: Harp solo over G C D}", "Harp solo over [!G] [!C] [!D]"],
  ["{c: Drop out on Em}", "Drop out on [!Em]"],
  ["{c: Vamp on A until cue}", "Vamp on [!A] until cue"],
  ["{c: Drop D, then start on G}", "Drop [!D,] then start on [!G]"],
  ["{c: Tuning: standard, then hold Em}", "Tuning: standard, then hold [!Em]"],
  ["{c: Written by Joe, ends on D}", "Written by Joe, ends on [!D]"],
  ["{c: Performance key: Eb}", "Performance key: [!Eb]"],
  ["{c: Ende in G-Dur}", "Ende in [!G]-Dur"],
  ["Picking pattern over G and C", "Picking pattern over [!G] and [!C]"],
  ["END ON A", "END ON [!A]"],
  ["Here comes an F > C", "Here comes an [!F] > [!C]"],
  ["Auf D bleiben", "Auf [!D] bleiben"],
  ["Termina en La", "Termina en [!La]"],
  ["最後はAmで終わる", "最後は[!Am]で終わる"],
])("flags the remark %j", (line, expected) => {
  expect(lastLine(line)).toBe(`comment> ${expected}`);
});

it.each([
  ["Gmaj7 | Am(V1) |", "bars> [Amaj7] | [!Am](V1) |"],
  ["Em        D.S for lines 2,3", "[!Em]        D.S for lines 2,3"],
  ["[G]home (hold A)", "[A]home (hold [!A)]"],
  ["[*hold G]home [A cappella]now", "[!hold G]home [A cappella]now"],
  ["G (320003)  C\nSlow the tram on", "[A]Sl[!(320003)]ow the tra[D]m on"],
])("flags what stands beside the chords or words of %j", (line, expected) => {
  expect(lastLine(line)).toBe(expected);
});

it.each(
  [
    [
      "A day in May",
      "Oh, A day",
      "LIKE A BIRD",
      "The great I Am",
      "Am I blue",
      "A-men",
      "Daddy caught it",
      "Behold the Lamb of God",
      "[G]Ho-[C]ly Emb[D]race",
      "[G] A [C]força",
    ],
    ["La la la", "La luna", "Es ist spät", "E a vida", "Em Deus", "Em'nez le monde", "C' t'à toi"],
    ["[G]I am A boy", "G    C\nA B C, the school is out", "G    C\nY M C A"],
    [
      "{c: A cappella}",
      "{c: A little slower}",
      "{c: Part B}",
      "{c: Aメロと同じ}",
      "{c: Form: A A B A}",
    ],
    [
      "Drop D tuning",
      "Tune the low E down to D",
      "Strum: D D U",
      "H = hammer on",
      "Tabbed by D",
      "G 320003",
    ],
  ].flat(),
)("flags nothing in %j", (line) => {
  expect(flaggedLines(readSong(`${SONG}\n\n${line}`, null))).toEqual([]);
});

it("flags no sung syllable in a Do-Re-Mi chart that plays it", () => {
  const text = "La   Mi7  Si\nLa luna y Mi sol\n\nLa La La\nLa vida es\nSi tú vas";
  expect(flaggedLines(readSong(text, null))).toEqual([]);
});

it("flags a kind of line that it does not know", () => {
  const { lines, styles } = classifyLines(splitLines("Wait for G"));
  const text = findChords({ styles, lines: [{ kind: "cue", source: lines[0].source }] });
  expect(flagDoubts(text).drawn).toMatchObject([[{ kind: "untransposed", text: "G" }]]);
});

it("lists the flagged lines by their place in the text, without tabs", () => {
  const song = readSong(`e|--3--|\n${SONG}\n\n{c: End on G}`, null);
  expect(flaggedLines(song)).toEqual([{ line: 3, text: "End on G" }]);
});
