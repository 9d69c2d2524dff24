import { foldForSearch } from "@/lib/language/search";
import { lyricsOf, searchSongs } from "../searchSongs";

/** Searches songs given as `{ title: text }`, and lists each match as its title and its line. */
function find(query, bodies) {
  const songs = Object.keys(bodies).map((title) => ({ title, searchText: foldForSearch(title) }));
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
  ["st johns", "St. John’s Road"],
])("%s finds the title %s", (query, title) => {
  expect(find(query, { [title]: "", Other: "" })).toEqual([title]);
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
  const songs = [{ searchText: "x" }];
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
  const songs = Object.keys(bodies).map((title) => ({ title, searchText: "" }));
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
