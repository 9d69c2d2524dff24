import { chords, open, show } from "@/lib/chart/__tests__/show";
import { arrangeSong } from "../arrangeSong";
import { readSong } from "../readSong";
import { splitSongs } from "../splitSongs";

const played = (text) =>
  open(text)
    .chart.sections.map(({ kind, number }) => kind + (number ?? ""))
    .join(" ");

describe("labels", () => {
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
    ["Ritornello finale", "Ritornello finale"],
    ["Ripetere il ritornello", "Ripetere il ritornello"],
    ["// CORO", "CORO"],
    ["//Coro//", "Coro"],
    ["Coro…", "Coro"],
    ["[Aメロ]", "Aメロ"],
    ["【サビ】", "サビ"],
    ["Reff :", "Reff"],
    ["{refrain}", "refrain"],
    ["**)", "**)"],
    ["{sop: Verse 1}", "Verse 1"],
    ["[Refrão — todos, 2ª voz]", "Refrão — todos, 2ª voz"],
    ["{c: Intro - full band}", "Intro - full band"],
  ])("takes %j as a label", (text, label) => {
    expect(show(text, { transpose: 2 })).toEqual([`label> ${label}`]);
  });

  it.each(["And sang this song:", "Bridge over the brook", "The end of it"])(
    "takes %j as a lyric",
    (text) => {
      expect(show(text)).toEqual([text]);
    },
  );

  it.each([
    ["Ritornello", "va piano. RIT.", "chorus verse1 chorus verse2"],
    ["Chorus", "to town (Chorus)", "chorus verse1 chorus verse2"],
    ["{c: Chorus}", "to town (Chorus)", "chorus verse1 chorus verse2"],
    ["Chorus", "to town Rit.", "chorus verse1 verse2"],
    ["Chorus", "to town (slowly)", "chorus verse1 verse2"],
  ])("after %j, reads the end of the stanza %j", (label, words, sections) => {
    expect(played(`${label}\nC  G\nRide on\n\nF  C\n${words}\n\nG  C\nHome late`)).toBe(sections);
  });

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

  it("leaves a label's chords out of its section's name", () => {
    expect(readSong("Solo (A pentatonic)\n[G]la", null).sections[0].label).toBe("Solo");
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

describe("the text's own order", () => {
  it.each([
    [
      "Estribillo:\n[C]tren\n\nEstrofa 2:\n[Am]orilla\n\nEstribillo",
      "chorus verse2 chorus",
      "C Am C",
    ],
    ["Chorus:\n[C]bay\n\nVerse:\n[Am]bus\n\n{chorus}", "chorus verse chorus", "C Am C"],
    [
      "refrain:\n[G]bac\n\n[C]pluie\n\n{refrain}\n\n[D]quai",
      "chorus verse1 chorus verse2",
      "G C G D",
    ],
    ["*)\n[C]perahu\n\nReff :\n[F]angin\n\n*)", "other chorus other", "C F C"],
    [
      "*)\n[C]perahu\n\nReff :\n[F]angin\n\nKembali ke : (*), Reff",
      "other chorus other chorus",
      "C F C F",
    ],
    [
      "{c: Verse 1}\n\n{sov}\n[G]one\n{eov}\n\n{c: Verse 2}\n\n{sov}\n[C]two\n{eov}",
      "verse1 verse2",
      "G C",
    ],
    [
      "{soc}\n[G]bac\n{eoc}\n\nVerse 1:\n[C]pluie\n\n{refrain}\n\n[D]quai",
      "chorus verse1 chorus verse2",
      "G C G D",
    ],
    ["[G]ooh\n\nVerse 1:\n[C]one\n\nVerse 2:\n[D]two", "verse verse1 verse2", "G C D"],
    ["Intro\n\nVerse 1:\n[C]tram", "intro verse1", "C"],
    [
      "[G]one\n\n(Chorus) [C]row it\n\n[D]two\n(Chorus)\n[E]three",
      "verse1 chorus verse2 chorus verse3",
      "G C D C E",
    ],
    [
      "[Verse 1]\n\n[G]one\n\n[A]more\n\n[Chorus]\n\n[C]row\n\n[D]it\n\n[Verse 2]\ntwo\n[Chorus] x2",
      "verse1 chorus verse2 chorus",
      "G A C D C D",
    ],
    ["Slow Tram by The Rails\n\nIntro: G D\n[C]one\ntwo", "intro verse", "G D C"],
    ["{sov: Quiet}\n[G]one\nCoda:\n[C]two\n{eov}", "verse", "G C"],
  ])("plays %j as %s", (text, sections, expected) => {
    expect(played(text)).toBe(sections);
    expect(chords(text)).toBe(expected);
  });

  const song = "\n\n[D] [A]\n\n[G]one\n\nPre-Chorus:\n[F]up\n\nCoro:\n[C]row\n\n[Em]two";
  it.each([
    ["Flow: V1 PC C V2 Cx2", "D A G F C Em C C"],
    ["{flow: Verse 1,Chorus,Verse 2,Coro (x2)}", "D A G C Em C C"],
    ["Ablauf: V C V C", "D A G C Em C"],
    ["{flow: Verse 2 Pre-Chorus Verse 1}", "D A Em F G"],
  ])("follows %j", (flow, expected) => {
    expect(chords(flow + song)).toBe(expected);
  });

  it("shows a flow that names a missing section, and plays as written", () => {
    expect(show(`Flow: V1 C V3${song}`)[0]).toBe("comment> Flow: V1 C V3");
    expect(chords(`Flow: V1 C V3${song}`)).toBe("D A G F C Em");
  });

  it("marks a chorus that only a label marks", () => {
    const sung = open("[G]one\n\nRefrain\n[C]row\n\ntwo").chart.lines.filter(
      ({ kind }) => kind === "sung",
    );
    expect(sung.map(({ inChorus }) => inChorus)).toEqual([false, true, false]);
  });
});

describe("a stored order", () => {
  const [one, chorus, two] = [
    "[G]Slow the tram to town",
    "Chorus:\n[C]Row it home",
    "[Em]Late the bus again",
  ];
  const parse = (...stanzas) => readSong(stanzas.join("\n\n"), null);
  const [first, refrain, second] = parse(one, chorus, two).order;
  const order = [second, refrain, first, refrain];

  it.each([
    ["a new stanza", ["[D]Night falls early", one, chorus, two], "Late Row Slow Row"],
    ["a mended word", [one.replace("Slow", "Slows"), chorus, two], "Late Row Slows Row"],
    [
      "a new label",
      [`Verse 1:\n${one}`, chorus.replace("Chorus", "Refrain"), two],
      "Late Row Slow Row",
    ],
    ["a rewritten chorus", [one, "Chorus:\n[C]Bring me back", two], "Late Bring Slow Bring"],
    ["a new first line", [`{c: Softly}\n${one}`, chorus, two], "Late Row Slow Row"],
    ["swapped verses", [two, chorus, one], "Late Row Slow Row"],
  ])("survives %s", (_, stanzas, expected) => {
    const { sections, missing } = arrangeSong(parse(...stanzas), order);
    expect(sections.map(({ opening }) => opening.split(" ")[0]).join(" ")).toBe(expected);
    expect(missing).toEqual([]);
  });

  it.each([
    [
      "{c: Chorus}\n\n{soc}\n[G]row\n{eoc}\n\n{c: Verse 1}\n\n{sov}\n[C]one\n{eov}\n\n{c: Chorus}\n\n{soc}\n[A]row\n{eoc}",
      ["chorus:3:row", "verse 1:1:", ":1:one", "chorus:1:", "chorus:2:row"],
      "A C G",
    ],
    [
      "[G]eins\n\n      C    F\nRef.: Hol mich über\n\n[D]zwei\n\nA7 E7",
      ["instrumental:2:", "instrumental:1:", "ref:1:hol mich über", ":1:eins"],
      "A7 E7 C F G",
    ],
    ["*)\n[C]perahu\n\n[F]angin", [":2:angin", ":1:perahu"], "F C"],
    ["Originally capo 4\n[C]one\n\n[F]two", [":2:two", ":1:originally capo 4"], "F C"],
  ])("of format 2 plays the same music in %j", (text, stored, expected) => {
    expect(chords(text, { song: { order: stored } })).toBe(expected);
    expect(arrangeSong(readSong(text, null), stored).missing).toEqual([]);
  });

  it("finds 3,000 sections that were all renamed", () => {
    const song = (label) =>
      parse(...Array.from({ length: 3000 }, (_, at) => `{sov: ${label}}\nword ${at}`));
    const { sections, missing } = arrangeSong(song("New"), song("Old").order.toReversed());
    expect([sections[0].opening, sections.length, missing]).toEqual(["word 2999", 3000, []]);
  });

  it("names a section that has gone, and plays no other in its place", () => {
    const { sections, missing, leftOut } = arrangeSong(
      parse("[D]Night falls early", chorus, two),
      order,
    );
    expect(missing).toEqual([first]);
    expect(sections.map(({ kind }) => kind)).toEqual(["verse", "chorus", "chorus"]);
    expect(leftOut.map(({ opening }) => opening)).toEqual(["Night falls early"]);
  });

  it("repeats a section in the key in force, and a bridge in its own once the song is home", () => {
    const text =
      "{key: G}\n{soc}\n[G]row\n{eoc}\n{key: Bb}\n{sob}\n[Bb]over\n{eob}\n{key: G}\n{sov}\n[Em]home\n{eov}";
    const [row, over, home] = readSong(text, null).order;
    expect(chords(text, { song: { order: [row, over, row, home, over] } })).toBe("G Bb Bb Em Bb");
  });
});

it.each([
  ["{t: One}\n[C]Slow tram\n{ns}\n[G]Late bus", 2],
  ["{t: One}\n[C]Slow tram\n{title: Two}\n[G]Late bus", 2],
  ["{t: One}\n{t: Uno}\n[C]Slow tram", 1],
  ["{t: One}\n[C]Slow tram\n{t: One}\n[G]Late bus", 1],
])("finds the songs in %j", (text, count) => {
  expect([...splitSongs(text)]).toHaveLength(count);
});

it("gives the directives above a second title to its song", () => {
  const [first, second] = [
    "{t: One}\n[C]Slow tram\n{tempo: 90}\n\n",
    "{artist: Depots}\n{t: Two}\n[G]Late bus",
  ];
  expect([...splitSongs(first + second)]).toEqual([first, second]);
});
