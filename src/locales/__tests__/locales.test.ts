import { readdirSync, readFileSync } from "node:fs";
import { parse } from "opentype.js";
import { hasJapanese } from "@/lib/layout/faces";
import { LANGUAGES } from "@/lib/model/settings";
import { TRANSLATIONS } from "..";
import SAME_AS_ENGLISH from "./sameAsEnglish.json";

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, path = "") =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === "string" ? [[path + name, value]] : flatten(value, `${path}${name}.`),
  );
const stringsIn = (language) => Object.fromEntries(flatten(TRANSLATIONS[language]));
const placeholders = (text) => [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();

const ENGLISH = stringsIn("en");
const englishFor = (key) => ENGLISH[key] ?? ENGLISH[key.replace(PLURAL, "_other")];

describe.each(LANGUAGES)("%s", (language) => {
  const strings = stringsIn(language);
  const keysWhere = (test) => Object.keys(strings).filter((key) => test(strings[key], key));

  it("has every key, with every plural form of the language, and no other", () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = Object.keys(ENGLISH).flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : [key],
    );
    expect(Object.keys(strings).sort()).toEqual([...new Set(wanted)].sort());
  });

  it("has the same placeholders as English", () => {
    expect(
      keysWhere(
        (text, key) => String(placeholders(text)) !== String(placeholders(englishFor(key))),
      ),
    ).toEqual([]);
  });

  it("leaves no English, but for the words that its musicians use too", () => {
    const shared = new Set(SAME_AS_ENGLISH[language]);
    const ownWords = (text) => text.replace(/\{\{.*?\}\}/g, "").match(/[a-z]{2,}/gi) ?? [];
    const untranslated = (text, key) =>
      text === englishFor(key) && ownWords(text).some((word) => !shared.has(word));
    expect(language === "en" ? [] : keysWhere(untranslated)).toEqual([]);
  });

  it("uses typographic quotes, and the spaces that the language calls for", () => {
    const wrong = { fr: /[^\u00a0][?!;»]|[^\u00a0]: |«[^\u00a0]/, ja: /[ぁ-龯][,?!]/ }[language];
    const sentence = (text) => text.replace(/\{+.*?\}+/g, "x");
    expect(keysWhere((text) => /['"]|\.\.\.|  /.test(text) || wrong?.test(sentence(text)))).toEqual(
      [],
    );
  });
});

it("draws every character from a bundled font", () => {
  const load = (file) => parse(new Uint8Array(readFileSync(file)).buffer, { lowMemory: true });
  const latin = load("assets/fonts/Songbook-Regular.otf");
  const japanese = load(
    "node_modules/@expo-google-fonts/noto-sans-jp/500Medium/NotoSansJP_500Medium.ttf",
  );
  const missing = LANGUAGES.flatMap((language) => Object.values(stringsIn(language))).flatMap(
    (text) => {
      const font = hasJapanese(text) ? japanese : latin;
      return Array.from(text).filter((sign) => sign !== "\n" && !font.charToGlyphIndex(sign));
    },
  );
  expect([...new Set(missing)]).toEqual([]);
});

it("has no key that the source does not use", () => {
  const source = ["src", "scripts"]
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => /\.tsx?$/.test(file) && !file.includes("__tests__"))
    .map((file) => readFileSync(file, "utf8"))
    .join("\n");
  // A key that is put together, such as `stage.section.${kind}`, uses every key of that form.
  const patterns = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^}]+\}(?:[\w.]|\$\{[^}]+\})*)`/g)].map(
    ([, key]) => new RegExp(`^${key.replace(/\$\{[^}]+\}/g, "\\w+")}$`),
  );
  const isUsed = (key) =>
    source.includes(`"${key}"`) || patterns.some((pattern) => pattern.test(key));
  expect(Object.keys(ENGLISH).filter((key) => !isUsed(key.replace(PLURAL, "")))).toEqual([]);
});
