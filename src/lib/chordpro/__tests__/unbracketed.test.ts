import { chords, show } from "@/lib/chart/__tests__/show";

const upTwo = (text) => show(text, { transpose: 2 });

describe("chords with no brackets", () => {
  it.each([
    ["C     F     G\nPaper boats drift", ["[D]Paper [G]boats [A]drift"]],
    ["   C       G  (x2)\n   Paper boats", ["[D]Paper bo[A]ats[(x2)]"]],
    ["C\tG\nPaper a\tboats", ["[D]Paper a [A]boats"]],
    ["A\nPaper boats\nE\ndrift", ["[B]Paper boats", "[F#]drift"]],
    ["C   G   Am\n春の風が吹く", ["[D]春の[A]風が[Bm]吹く"]],
    ["Ａｍ　Ｆ\n春の風が吹く", ["[Bm]春の風[G]が吹く"]],
    ["Do\nMi barco\nLam   Fa\nLa la la", ["[Re]Mi barco", "[Sim]La la [Sol]la"]],
    ["e     H7\nNebel zieht", ["[f#]Nebel [C#7]zieht"]],
    ["G C D\nChorus\nRain", ["[A] [D] [E]", "label> Chorus", "Rain"]],
    ["| Bm . . . | E . . . | x2", ["bars> | [C#m] . . . | [F#] . . . | x2"]],
    ["| [G] . C . |", ["bars> | [A] . [D] . |"]],
    ["Intro : C -G Am..", ["label> Intro", "[D] [-A] [Bm..]"]],
    ["[Intro] G  D", ["label> Intro", "[A] [E]"]],
    ["GC9Am7  D", ["[AD9Bm7] [E]"]],
    ["A9   (last time C)", ["bars> [B9]   (last time [D)]"]],
    ["Até o fim  2ª vez: Eb F", ["Até o fim  2ª vez: [F] [G]"]],
    ["(G)Paper (D)boats\nso far (Em)", ["[A]Paper [E]boats", "so far [F#m]"]],
    ["{c: Intro [G] [Em]}", ["label> Intro", "comment> [A] [F#m]"]],
    ["{c: Intro: G D Em (2x)}", ["label> Intro", "comment> [A] [E] [F#m] (2x)"]],
    ["{start_of_bridge: Solo (G C D)}", ["label> Solo [(A] [D] [E)]"]],
    [
      "D (hold)\nAll the way\nN.C.   Am\nDown to the bay",
      ["[E]Al[(hold)]l the way", "[N.C.]Down to [Bm]the bay"],
    ],
    ["G        D     let ring\nSlow the tram", ["[A]Slow the [E]tram[let ring]"]],
    ["E       B\nMorning on it [x2]", ["[F#]Morning [C#]on it [x2]"]],
    ["[G]      [D]\nSlow the tram", ["[A]Slow the [E]tram"]],
    ["G    C   [D]\nSlow the tram", ["[A]Slow [D]the [E]tram"]],
    [
      "G   D\n\none two\n\nC\n\nthree\n\nF\n\nfour",
      ["[A]one [E]two", "gap>", "[D]three", "gap>", "[G]four"],
    ],
    ["LA  MI7\nVa piano\nLA LA\nil tram", ["[SI]Va p[FA#7]iano", "[SI]il [SI]tram"]],
    ["Int. C...", ["label> Int.", "[D...]"]],
    ["Intro: G..Em..[2x]", ["label> Intro", "[A..F#m..] [2x]"]],
    ["C et D", ["bars> [D] et [E]"]],
    ["G5   D  Riff A   C", ["bars> [A5]   [E]  Riff A   [D]"]],
    ["DO FA\nVa piano", ["[RE]Va [SOL]piano"]],
    ["(G) Slow be-(C)-fore\nA (Em)tram", ["[A]Slow be-[D]-fore", "A [F#m]tram"]],
    ["Lento va      G  D\nel tren    Em", ["Lento va [A] [E]", "el tren [F#m]"]],
    [
      "Lento va    Do  Sol\nel tren    Lam\na mi     Fa",
      ["Lento va [Re] [La]", "el tren [Sim]", "a mi [Sol]"],
    ],
    ["夜の電車　　C G", ["夜の電車 [D] [A]"]],
    [
      "G Slow the D7 tram\nand Em home to G town",
      ["[A]Slow the [E7]tram", "and [F#m]home to [A]town"],
    ],
    ["（Ｆ）街の（Ｇ）灯り", ["[G]街の[A]灯り"]],
    ["Acordes: Do, Sol, Lam", ["Acordes: [Re,] [La,] [Sim]"]],
    [
      "| G  | D |\nSlow the tram\n| C . |\nhome",
      ["bars> | [A]  | [E] |", "Slow the tram", "bars> | [D] . |", "home"],
    ],
    ["La m    Mi 7\nLento va el tren", ["[Si m]Lento va [Fa# 7]el tren"]],
    ["Il tram\n\nSOL DO RE\n\nva piano", ["Il tram", "gap>", "[LA] [RE] [MI]", "gap>", "va piano"]],
    ["DO    FA   [SOL DO]\nVa piano il tram", ["[RE]Va pia[SOL]no il [LA RE]tram"]],
    [
      "Lento va    C  (G)\nel tren    Am  F  (G)\nde noche    G  C\nsin luz    F  C",
      ["Lento va [D] [(A)]", "el tren [Bm] [G] [(A)]", "de noche [A] [D]", "sin luz [G] [D]"],
    ],
    ["Finale in MI", ["comment> Finale in [FA#]"]],
    ["Last chorus in A", ["comment> Last chorus in [B]"]],
    ["Int. C G Am", ["label> Int.", "[D] [A] [Bm]"]],
    ["[tab][ch]G[/ch]    [ch]D[/ch]\nSlow the tram[/tab]", ["[A]Slow [E]the tram"]],
    ["[Em]Rain\nEm\n[Em]falls", ["[F#m]Rain", "[F#m]", "[F#m]falls"]],
    ["my[Am] heart\n[G] waits[C], and [D]more", ["my [Bm]heart", "[A] waits[D], and [E]more"]],
    ["[G] Slow the [D] tram", ["[A]Slow the [E]tram"]],
    ["[ G ] Slow the [[D]] tram", ["[A]Slow the [E]tram"]],
    ["<b>[G] Slow the [D] tram</b>", ["[A]Slow the [E]tram"]],
    ["{c: Key change to A}", ["comment> Key change to [B]"]],
    ["{sog}\nA | C~D . | % |\n|s d+ dn |", ["bars> A | [D~E] . | % |", "bars> |s d+ dn |"]],
  ])("move in %j", (text, expected) => {
    expect(upTwo(text)).toEqual(expected);
  });

  it.each(
    [
      ["A day in May", "La la la", "La La La", "Do Re Mi", "Mi Sol", "Si", "A", "Em", "A a a"],
      ["E a vida", "Em Deus", "Am Brunnen", "Es ist spät", "Desmond waits", "Dessus la mer"],
      [
        "B12 shots",
        "Into the drop zone, C-47 comes",
        "BAD",
        "Solo una vez",
        "A: hello",
        "(A) Hello",
      ],
      ["||: A day in May :||", "E, A!"],
    ].flat(),
  )("are not found in the lyric %j", (lyric) => {
    expect(upTwo(`[C]Rain\n${lyric}\nand more`)).toEqual(["[D]Rain", lyric, "and more"]);
  });

  it.each([
    "AM, FM",
    "A B C, the school is out",
    "I got an A+ in rain",
    "A hmm, hmm.",
    "La la la",
    "Halt es fest.",
  ])("are not found in the words %j under a row of chords", (lyric) => {
    expect(chords(`E    B\n${lyric}`, { transpose: 2 })).toBe("F# C#");
  });

  it.each([
    "h = hammer on",
    "e|--0h2--|\n    H   H",
    "  H  P   ~~~~\n|-5-7-5--7---|",
    "E|-5-8-",
    "e||o--0--o||\nB||o--1--o||",
    "E A D G B e",
    "Half step down: Eb Ab Db Gb Bb Eb",
    "Tuning:\nD A D G A D",
    "Stimmung: E A D G H E",
    "Accordatura: MI LA RE SOL SI MI",
    "Strum: D D D D",
    "D D U U D U",
    "Batida: B B C C B C",
    "G 320003",
    "Em: 0-2-2-0-0-0",
    "G       C\n320003  x32010",
    "|---3-5B--3h5--------|",
    "Play it twice    B|--3--5--|",
    "G|--4S6--L--9---|\nD|------L------|",
    "  H.    E  E   Q\nG|--4-----4--4---6--|",
    "A. Writer | B. Singer",
    "Halt es, ewig fest.",
  ])("are not found in the note %j", (note) => {
    expect(chords(`${note}\n\nE    B\nSlow the tram`, { transpose: 2 })).toBe("F# C#");
  });

  it.each(["il tram del   re.", "va pia  - no  - re", "piano,   La la   la", "dove va il   Re?"])(
    "are not found in the spaced words %j of a Do-Re-Mi chart",
    (lyric) => {
      expect(chords(`DO    SOL7\n${lyric}`, { transpose: 2 })).toBe("RE LA7");
    },
  );

  it("never takes the first letter of a sung word for a chord", () => {
    expect(chords("||: H[B]allowed [E]A-men :||", { names: "letters" })).toBe("B E");
  });
});

describe("what cannot be moved", () => {
  it.each([
    ["[Cmjaj7]a [Xm7]b [GD]c", "[!Cmjaj7]a [!Xm7]b [!GD]c"],
    ["[C]Paper [G boats", "[D]Paper [![G] boats"],
    ["[B}Glory [Em]be", "[![B}]Glory [F#m]be"],
    ["[C]home (then D/F# twice)", "[D]home (then [!D/F#] twice)"],
    ["[C]home again – Bb/D", "[D]home again – [!Bb/D]"],
    ["(Repeat with Em instead of G)", "comment> (Repeat with [!Em] instead of [!G)]"],
    ["Skip the C the 3rd time", "comment> Skip the [!C] the 3rd time"],
    ["End on Em", "comment> End on [!Em]"],
    ["{c: Solo over D}", "comment> Solo over [!D]"],
  ])("is flagged in %j", (text, expected) => {
    expect(upTwo(text)).toEqual([expected]);
  });

  it.each([
    ["Do   Sol7\nVa piano\nLam\nSi", ["[Re]Va pi[La7]ano", "[Sim][!Si]"]],
    ["G    D7  B\nSlow the tram\nHm", ["[A]Slow [E7]the [C#]tram", "[!Hm]"]],
    ["       D7\nG Slow the tram\nC home to town", ["[!G] Slow [E7]the tram", "[!C] home to town"]],
  ])("is flagged where %j may be sung or played", (text, expected) => {
    expect(upTwo(text)).toEqual(expected);
  });

  it.each([
    ["RE   SOL7\nVa piano\n\nalla fine RE", "comment> alla fine [!RE]"],
    [
      "RE   SOL7\nVa piano\n\nUltima strofa in MI con il sax",
      "comment> Ultima strofa in [!MI] con il sax",
    ],
    [
      "One tram      G\nTwo trams     C\nNo tram      F short break",
      "No tram      [!F] short break",
    ],
  ])("is flagged in the remark of %j", (text, expected) => {
    expect(upTwo(text).at(-1)).toBe(expected);
  });

  it("leaves a sung LA, and the h of a hammer-on, as they are", () => {
    expect(upTwo("LA   SOL7\nLA stella va").at(-1)).toBe("[SI]LA st[LA7]ella va");
    expect(upTwo("G(h)A  B  Em")).toEqual(["[A(h)B] [C#] [F#m]"]);
  });

  it("is not flagged while the chart stands as written", () => {
    expect(show("[Cmjaj7]a [G]b")).toEqual(["[Cmjaj7]a [G]b"]);
  });
});
