/**
 * Writes assets/fonts and the widths that the chart's layout reads. Each Latin font is Atkinson
 * Hyperlegible with the music signs added, a plain zero, and no kerning or ligatures, so that a text is
 * exactly as wide as the sum of its characters on every platform.
 */
import { readFileSync, writeFileSync } from "node:fs";
import { Font, Glyph, parse, Path } from "opentype.js";
import { OWN_NAMES } from "@/lib/language/choose";
import { musicSigns, plainZero } from "./music-signs";

const NEXT = "atkinson-hyperlegible-next/$/AtkinsonHyperlegibleNext_$.ttf";
const MONO = "atkinson-hyperlegible-mono/$/AtkinsonHyperlegibleMono_$.ttf";
const JAPANESE = "noto-sans-jp/$/NotoSansJP_$.ttf";
const FIRST_WIDE_CHARACTER = 0x2e80;

const BUILT = [
  { face: "regular", name: "Regular", source: NEXT, weight: "500Medium", stem: 66 },
  { face: "bold", name: "Bold", source: NEXT, weight: "700Bold", stem: 82 },
  { face: "italic", name: "Italic", source: NEXT, weight: "500Medium_Italic", stem: 66 },
  { face: "boldItalic", name: "BoldItalic", source: NEXT, weight: "700Bold_Italic", stem: 82 },
  { face: "mono", name: "Mono", source: MONO, weight: "500Medium", stem: 66 },
];

function load(source: string, weight: string): Font {
  const file = readFileSync(`node_modules/@expo-google-fonts/${source.replaceAll("$", weight)}`);
  return parse(new Uint8Array(file).buffer);
}

function charactersOf(font: Font): Glyph[] {
  return Array.from({ length: font.glyphs.length }, (_, index) => font.glyphs.get(index))
    .flatMap(({ unicodes, advanceWidth, path }) =>
      unicodes.map(
        (unicode) => new Glyph({ name: `u${unicode.toString(16)}`, unicode, advanceWidth, path }),
      ),
    )
    .filter(({ unicode = 0 }) => unicode >= 0x20 && unicode <= 0xffff);
}

/** Thousandths of an em, to the characters of that width. */
function widthsOf(glyphs: Glyph[]): Record<number, string> {
  const widths: Record<number, string> = {};
  for (const { unicode = 0, advanceWidth = 0 } of glyphs) {
    widths[advanceWidth] = (widths[advanceWidth] ?? "") + String.fromCharCode(unicode);
  }
  return widths;
}

function writeFont(name: string, original: Font, glyphs: Glyph[]): void {
  const font = new Font({
    familyName: `Songbook ${name}`,
    styleName: "Regular",
    postScriptName: `Songbook-${name}`,
    copyright: original.getEnglishName("copyright"),
    license: "SIL Open Font License, Version 1.1",
    unitsPerEm: original.unitsPerEm,
    ascender: 950,
    descender: -270,
    glyphs: [new Glyph({ name: ".notdef", advanceWidth: 500, path: new Path() }), ...glyphs],
  });
  writeFileSync(`assets/fonts/Songbook-${name}.otf`, new Uint8Array(font.toArrayBuffer()));
}

const widths: Record<string, Record<number, string>> = {};

for (const { face, name, source, weight, stem } of BUILT) {
  const original = load(source, weight);
  const fixedWidth = source === MONO ? (original.charToGlyph("0").advanceWidth ?? null) : null;
  const zero = original.charToGlyph("0");
  zero.path = plainZero(zero.path, original.tables.post?.italicAngle ?? 0);
  const glyphs = [...charactersOf(original), ...musicSigns(stem, fixedWidth)];
  writeFont(name, original, glyphs);
  widths[face] = widthsOf(glyphs);
}

for (const [face, weight] of Object.entries({ japanese: "500Medium", japaneseBold: "700Bold" })) {
  const narrow = charactersOf(load(JAPANESE, weight)).filter(
    ({ unicode = 0, advanceWidth }) => unicode < FIRST_WIDE_CHARACTER || advanceWidth === 500,
  );
  widths[face] = widthsOf(narrow);
}

const japaneseBold = load(JAPANESE, "700Bold");
const languageName = charactersOf(japaneseBold).filter(({ unicode = 0 }) =>
  OWN_NAMES.ja.includes(String.fromCharCode(unicode)),
);
writeFont("LanguageName", japaneseBold, languageName);

writeFileSync("src/lib/layout/widths.generated.json", `${JSON.stringify(widths)}\n`);
