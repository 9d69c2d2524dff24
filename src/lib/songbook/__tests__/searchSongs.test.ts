import { lyricsOf } from "../searchLyrics";
import { searchSongs } from "../searchSongs";

const named = (title, others) => ({ id: title, title, artist: "", tags: [], ...others });
const titlesFound = (query, songs) =>
  searchSongs(songs, query, () => undefined).map(({ title }) => title);

/** Searches songs given as `{ title: text }`, and lists each match as its title and its line. */
function find(query, bodies) {
  const songs = Object.keys(bodies).map((title) => named(title));
  const knownLyrics = ({ title }) => lyricsOf({ body: bodies[title], germanNames: null });
  return searchSongs(songs, query, knownLyrics).map(({ title, matchedLine }) =>
    matchedLine ? `${title}: ${matchedLine}` : title,
  );
}

it.each([
  ["10000", "10,000 Reasons"],
  ["10,000", "10000 Reasons"],
  ["10.000", "10 000 Gründe"],
  ["rock-n-roll", "Rock 'n' Roll"],
  ["acdc", "AC/DC"],
  ["salt and stone", "Salt & Stone"],
  ["salt & stone", "Salt and Stone"],
  ["???", "???"],
  ["fuer dich", "Für dich"],
  ["fur dich", "Für dich"],
  ["slowtram", "Slow Tram"],
  ["c++ (", "C++ (Blues)"],
  ["st johns", "St. John’s Road"],
])("%s finds the title %s", (query, title) => {
  expect(find(query, { [title]: "", Other: "" })).toEqual([title]);
});

it("ranks the whole title, its start, its words, the artist, tags, and then parts of words", () => {
  const best = [
    named("Sing!"),
    named("Singing Home"),
    named("We All Sing"),
    named("Tram", { artist: "The Singers" }),
    named("Bus", { tags: ["slow", "Singalong"] }),
    named("Losing Time"),
  ];
  expect(titlesFound("sing", [...best].reverse())).toEqual(best.map(({ title }) => title));
});

it.each([
  ["Sing, sing, sing", ["Losing Time", "Sing", "Sing Sing Sing Again"]],
  ["Salt-Water & Me", ["And Me, Salt Water"]],
  ["夜", ["終電の夜", "夜の終電"]],
  ["Song 1", ["Song 10", "Song 21"]],
])("puts %s first for its own title", (title, others) => {
  const songs = [...others, title].map((one) => named(one));
  expect(titlesFound(title, songs)[0]).toBe(title);
});

it("takes a Japanese word inside a title as one of its words", () => {
  const songs = [named("朝", { artist: "終電バンド" }), named("夜の終電")];
  expect(titlesFound("終電", songs)).toEqual(["夜の終電", "朝"]);
});

describe("a typo", () => {
  it.each([
    "amazng grace",
    "amazinng grace",
    "amzaing grace",
    "grace amasing",
    "smazing gr",
    "ありがとお",
  ])("is forgiven in %s", (query) => {
    const songs = [named("Amazing Grace ありがとう"), named("Graceful Maze")];
    expect(titlesFound(query, songs)).toEqual([songs[0].title]);
  });

  it.each([
    ["there are two in a word", "amzng grace", ["Amazing Grace"], []],
    ["it is in a number", "psalm 24", ["Psalm 23"], []],
    ["a whole title matches", "river", ["River", "Rover"], ["River"]],
    [
      "enough else matches",
      "river",
      ["River 1", "River 2", "River 3", "Rover"],
      ["River 1", "River 2", "River 3"],
    ],
  ])("is not forgiven when %s", (_, query, titles, found) => {
    expect(
      titlesFound(
        query,
        titles.map((title) => named(title)),
      ),
    ).toEqual(found);
  });

  it.each(["harbour", "window"])("is forgiven at every place in %s", (word) => {
    const typos = [...word].flatMap((letter, at) => {
      const [before, after] = [word.slice(0, at), word.slice(at + 1)];
      return [
        before + after,
        `${before}x${after}`,
        `${before}x${letter}${after}`,
        before + after.slice(0, 1) + letter + after.slice(1),
      ];
    });
    expect(typos.filter((typo) => titlesFound(typo, [named(word)]).length === 0)).toEqual([]);
  });

  it("ranks a title over words that are scattered in a line, and lists its song once", () => {
    const bodies = { A: "the rover is slow", "Slow River": "my rover, so slow" };
    expect(find("slow rover", bodies)).toEqual(["Slow River", "A: the rover is slow"]);
  });
});

it("lists titles, then the phrase, then the same words in any order or inside others", () => {
  const bodies = {
    A: "[G]The last train, slow",
    B: "[G]Wait\nfor the [D]slow rain",
    "Slow Rain": "",
    D: "slow\n\nand\nrain",
  };
  expect(find("slow rain", bodies)).toEqual([
    "Slow Rain",
    "B: for the slow rain",
    "A: The last train, slow",
  ]);
});

it.each([
  ["harbour lights", "Under the har[Em]bour,  lights", "Under the harbour, lights"],
  ["lights we wait", "First\nUnder the lights\nwe wait", "Under the lights"],
  ["glory", "[G]Glo - [D]ry be", "Glo - ry be"],
  ["fahre", "G      D\nDie letzte Fähre", "Die letzte Fähre"],
  ["ホーム", "[C]終電の[G]ほーむに", "終電のほーむに"],
  ["月", "[C]細い月", "細い月"],
])("%s is found in %j", (query, body, line) => {
  expect(find(query, { X: body })).toEqual([`X: ${line}`]);
});

it.each(["am7", "chorus", "softly", "la"])(
  "%s is no match in chords, labels, comments, or when so short",
  (query) => {
    expect(find(query, { X: "{c: Softly}\n[Chorus]\nAm7    G\nLantern [Am7]light" })).toEqual([]);
  },
);

it("keeps a match from keystroke to keystroke, until another line is the one found", () => {
  const songs = [named("x")];
  const lyrics = lyricsOf({ body: "[G]Slow rain\n[D]Slow river", germanNames: null });
  const matchFor = (query) => searchSongs(songs, query, () => lyrics)[0];
  expect(matchFor("slow r")).toBe(matchFor("slow ra"));
  expect(matchFor("slow ri").matchedLine).toBe("Slow river");
});

it("finds the first line that has all the words, past lines that have only some", () => {
  const body =
    "[G]Rain on tin\nslow tram, tin\nrain so slow\ntin under slow old rain\nrain tin, slow";
  expect(find("slow tin rain", { X: body })).toEqual(["X: tin under slow old rain"]);
  expect(find("tram rain on", { X: body })).toEqual([]);
});

it("finds the same while a query is typed, corrected and erased as when it is given whole", () => {
  const bodies = { A: "The last train, slow", B: "for the slow rain", C: "slow river" };
  const songs = Object.keys(bodies).map((title) => named(title));
  const lyrics = new Map(
    songs.map((song) => [song, lyricsOf({ body: bodies[song.title], germanNames: null })]),
  );
  const typed = [
    "slow",
    "slow r",
    "slow ri",
    "slow rix",
    "slow ri",
    "slow ra",
    "slow rain",
    "slow",
  ];
  const found = typed.map((query) =>
    searchSongs(songs, query, (song) => lyrics.get(song))
      .map(({ title }) => title)
      .join(""),
  );
  expect(found).toEqual(["ABC", "BCA", "C", "", "C", "BA", "BA", "ABC"]);
});
