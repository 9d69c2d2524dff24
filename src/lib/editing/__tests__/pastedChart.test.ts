import fc from "fast-check";
import { readPastedChart } from "@/lib/editing/pastedChart";
import { fillForm } from "@/lib/editing/songForm";
import { brazilianPage, englishPage, japanesePage, TIN_ROOF } from "./copiedPages";

test.each([
  [englishPage, { title: "Tin Roof", artist: "The Gulls", key: "A", defaultCapo: 2 }],
  [brazilianPage, { title: "Barco de Papel", artist: "Os Remadores", key: "A", defaultCapo: 2 }],
  [japanesePage, { title: "終電", artist: "かもめ団", key: null, defaultCapo: 2 }],
])("page %# gives the same fields whole and trimmed, and keeps the whole song", (wrap, fields) => {
  const page = wrap(TIN_ROOF);
  const { text, proposed, clutter } = readPastedChart(page);
  expect(text.endsWith(page)).toBe(true);
  expect(fillForm(text, proposed, undefined).fields).toMatchObject(fields);
  expect(fillForm(clutter.trimmed, proposed, undefined).fields).toMatchObject(fields);
  expect(clutter.trimmed.endsWith(TIN_ROOF)).toBe(true);
  expect(clutter.trimmed.slice(0, -TIN_ROOF.length)).toMatch(/^(?:(?:Key|Tom|Capo).*\n+)+$/);
  expect(readPastedChart(text).clutter.trimmed).toBe(clutter.trimmed);
});

test.each([
  ["Tin Roof by The Gulls", "Tin Roof", "The Gulls"],
  ["Stand by the Door by The Gulls.", "Stand by the Door", "The Gulls"],
  ["Tin Roof - The Gulls", "Tin Roof", "The Gulls"],
  ["The Gulls - Tin Roof", "Tin Roof", "The Gulls"],
  ["Tin Roof, The Gulls", "Tin Roof", "The Gulls"],
  ["Tin Roof chords\nThe Gulls (1998)", "Tin Roof", "The Gulls"],
  ["Kunci Gitar Camar - Atap Seng", "Atap Seng", "Camar"],
  ["Sun on the tin roof, at noon", "Sun on the tin roof, at noon", ""],
  ["Capo 3", "Rain on the tin roof tonight", ""],
])("the heading %j proposes %j by %j", (heading, title, artist) => {
  const { text, proposed } = readPastedChart(`${heading}\n\n${TIN_ROOF}`);
  expect(fillForm(text, proposed, undefined).fields).toMatchObject({ title, artist });
});

test.each([
  TIN_ROOF,
  `Capo 2\n\n${TIN_ROOF}\n\n© 1998 Gull Music`,
  "{title: Tin Roof}\n{comment: see www.example.com}\n[G]Rain on the [C]roof",
  "Rain on the tin roof tonight\nDrums me all the way home\nWind in the old pines outside",
])("a chart with nothing around it has nothing to trim (%#)", (chart) => {
  expect(readPastedChart(chart)).toMatchObject({ text: chart, clutter: null });
});

test("the author's own lines above the song are not the site's", () => {
  const song = `[Chords]\nEm 022000\n\n[Intro] G C D\n\nPart one\n\n${TIN_ROOF}`;
  for (const wrap of [englishPage, japanesePage])
    expect(readPastedChart(wrap(song)).clutter.trimmed.endsWith(song)).toBe(true);
});

test("an advertisement in mid-song cuts off neither half", () => {
  const song = `${TIN_ROOF}\nAdvertisement\nUpgrade to Pro\nwww.example.com\n${TIN_ROOF}`;
  expect(readPastedChart(englishPage(song)).clutter.trimmed.endsWith(song)).toBe(true);
});

test("every line of any page is either kept or shown as clutter", () => {
  const lines = [englishPage, brazilianPage, japanesePage].flatMap((wrap) =>
    wrap(TIN_ROOF).split("\n"),
  );
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...lines), { maxLength: 40 }), (page) => {
      const { text, clutter } = readPastedChart(page.join("\n"));
      const shown = clutter
        ? [...clutter.before, clutter.trimmed, ...clutter.after].join("\n")
        : text;
      expect(page.filter((line) => !shown.includes(line.trim()))).toEqual([]);
    }),
    { seed: 21, numRuns: 100 },
  );
});
