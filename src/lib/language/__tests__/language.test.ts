import { LANGUAGES } from "@/lib/model/settings";
import { chooseLanguage } from "../choose";
import { formatDay, parseDay } from "../days";
import { alphabeticalIn, foldForSearch, searchFor } from "../search";

it.each([
  [["pt-PT"], "pt"],
  [["es-MX"], "es"],
  [["de-CH"], "de"],
  [["in_ID"], "id"],
  [["nl-NL", "fr-BE", "en-GB"], "fr"],
  [["ko-KR"], "en"],
  [[], "en"],
])("a phone set to %j gets %s", (tags, language) => {
  expect(chooseLanguage("system", tags)).toBe(language);
});

it("puts the user's choice before the phone's", () => {
  expect(chooseLanguage("ja", ["de-DE"])).toBe("ja");
});

it.each([
  ["cancion", "Canción", true],
  ["さくら", "サクラ", true],
  ["ｻｸﾗ", "さくら", true],
  ["ＲＡＩＮ", "Rain", true],
  ["strasse", "Straße", true],
  ["coeur", "Mon cœur", true],
  ["dont", "Don’t Go", true],
  ["roof tin", "Tin Roof", true],
  ["かぜ", "かせ", false],
  ["tin wall", "Tin Roof", false],
])("a search for %s in %s finds it: %s", (query, title, found) => {
  expect(searchFor(query)(foldForSearch(title))).toBe(found);
});

it.each([
  ["es", ["nube", "ñandú", "ola"]],
  ["de", ["Abend", "Ärger", "Zug"]],
  ["en", ["apple", "Psalm 9", "Psalm 23"]],
  ["ja", ["あめ", "カサ", "さくら"]],
])("sorts in %s", (language, sorted) => {
  expect([...sorted].reverse().sort(alphabeticalIn(language))).toEqual(sorted);
});

it("writes a day as each language does", () => {
  expect(
    ["en", "de", "ja", "pt"].map((language) => formatDay("2027-03-05", language, "full")),
  ).toEqual([
    "Friday, March 5th, 2027",
    "Freitag, 5. März 2027",
    "2027年3月5日金曜日",
    "sexta-feira, 5 de março de 2027",
  ]);
});

it.each([...LANGUAGES, "en-GB", "en-CA", "fr-CA"])(
  "reads back a day that it wrote in %s",
  (language) => {
    expect(parseDay(formatDay("2027-03-05", language, "typed"), language)).toBe("2027-03-05");
  },
);

it.each([
  ["3/5/27", "en", "2027-03-05"],
  ["5/3/2027", "en-US", "2027-05-03"],
  ["5/3/2027", "en-GB", "2027-03-05"],
  ["5/3/2027", "en-AU", "2027-03-05"],
  ["5.3.2027", "en-DE", "2027-03-05"],
  ["5.3.2027", "de-US", "2027-03-05"],
  ["5/3/2027", "en-CA", null],
  ["3.5.2027", "de", "2027-05-03"],
  ["2027-03-05", "fr", "2027-03-05"],
  ["２０２７年３月５日", "ja", "2027-03-05"],
  ["31/02/2027", "es", null],
  ["3/5/202", "en", null],
  ["soon", "en", null],
])("reads %s in %s as %s", (text, language, day) => {
  expect(parseDay(text, language)).toBe(day);
});
