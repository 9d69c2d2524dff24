import { sharedAlphabet } from "@/lib/chart/sharedAlphabet";
import { initialsOf } from "@/lib/language/initials";
import { listedKey } from "../listedKey";
import { songOrderIn } from "../summary";
import { summaryFrom } from "./summaries";

const sortedIn = (language, titles) =>
  titles
    .map((title) => ({ title, artist: "" }))
    .sort(songOrderIn(language))
    .map(({ title }) => title);

it("sorts by title without regard to case, accents or opening signs, and numbers by value", () => {
  const titles = ["Apple 9", "apple 10", "¿Dónde?", "Évening", "(Old) Tram", "Zinc"];
  expect(sortedIn("en", [...titles].reverse())).toEqual(titles);
});

it.each([
  [
    "en",
    ["Ñandú", "Nube", "99 Trams", "Oak", "'Tis Late", "Ölberg"],
    "#:99 Trams|N:Ñandú|O:Oak|T:'Tis Late",
  ],
  ["es", ["Ñandú", "Nube", "Ola", "¿Él?"], "E:¿Él?|N:Nube|Ñ:Ñandú|O:Ola"],
  ["de", ["Zug", "Über", "Ufer", "Ärger"], "A:Ärger|U:Über|Z:Zug"],
  [
    "ja",
    ["終電", "ゴール", "きみ", "ﾊﾞｽ", "Ｔｒａｍ", "ゆき", "ヴェール", "夜"],
    "T:Ｔｒａｍ|あ:ヴェール|か:きみ|は:ﾊﾞｽ|や:ゆき|漢:終電",
  ],
  ["en", ["아침", "Река", "Zinc", "바다"], "Z:Zinc|Р:Река|…:바다"],
])("the rail follows the order of %s", (language, titles, rail) => {
  const sorted = sortedIn(language, titles);
  const initials = initialsOf(sorted, language);
  expect(initials.map(({ letter, index }) => `${letter}:${sorted[index]}`).join("|")).toBe(rail);
});

function keysListed(texts, transpose = 0) {
  const songs = texts.map((text) => summaryFrom("Tram", text));
  const alphabet = sharedAlphabet(songs.map((song) => song.alphabet));
  return songs.map((song) =>
    listedKey(song, transpose, { spelling: "key", names: "written" }, alphabet),
  );
}

it.each([
  ["{key: F#m}\n[F#m]la", 0, "F♯m"],
  ["{key: G}\n[G]la", 2, "G → A"],
  ["{key: G}\n[G]la", -9, "G → B♭"],
  ["[C]la", 0, "C?"],
  ["[C]la", 2, "C → D?"],
  ["Only words", 2, null],
])("%j at %i is listed as %s", (text, transpose, key) => {
  expect(keysListed([text], transpose)).toEqual([key]);
});

it("names keys in the system that the songs share, else in letters", () => {
  const italian = "{key: Sol}\n[Sol]Va [Re]piano";
  expect(keysListed([italian])).toEqual(["Sol"]);
  expect(keysListed([italian, "{key: Hm}\n[Hm]Fährt [Fis]leise"])).toEqual(["G", "Bm"]);
});
