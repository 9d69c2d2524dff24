import { button, expect, test, wordsIn } from "./support/app";
import { exportedPdf } from "./support/pdf";
import { makeSetlist, overrideEntry, sharedOrder } from "./support/setlists";
import { importSongs, restartWithPro } from "./support/songs";
import { chooseFromMenu, closeStage, openOnStage } from "./support/stage";

const song = (title, body) => ({ name: "song.cho", text: `{title: ${title}}\n{key: G}\n${body}` });
const verses = (count) =>
  Array.from({ length: count }, (_, index) => `[G]Line ${index + 1} of the [D]long road home`).join(
    "\n",
  );

test.beforeEach(({ page }) => restartWithPro(page));

test.describe("in Germany", () => {
  test.use({ locale: "de-DE" });
  test("the PDF reads back on A4, a song a page, with German and Japanese intact", async ({
    page,
  }) => {
    const t = wordsIn("de");
    const songs = [
      song("Grüße", "{soc}\n[G]Über die [D/F#]Straße\n{eoc}"),
      song("雨の歌", "[G]あめが[Em]降る夜"),
    ];
    await importSongs(page, songs, t);
    await makeSetlist(
      page,
      { name: "Frühling", venue: "Mühle", date: "5.3.27", songs: ["雨の歌", "Grüße"] },
      t,
    );
    await overrideEntry(page, 1, { key: "B", capoUp: 2 }, t);

    const { pages } = await exportedPdf(page, t);
    const header = "Frühling · Datum: Freitag, 5. März 2027 · Ort: Mühle";
    expect(pages.map(({ lines }) => lines)).toEqual([
      [header, "1. 雨の歌", "Tonart: G", "G Em", "あめが降る夜"],
      [header, "2. Grüße", "Capo 2 – klingt in B", "Refrain", "A E/G♯", "Über die Straße"],
    ]);
    expect(pages[0].size).toEqual([595, 842]);
  });
});

test("a long song goes on over numbered pages in two columns, and no page parts chords from words", async ({
  page,
}) => {
  await importSongs(page, [song("Long Road", verses(130)), song("Short Cut", "[G]Home")]);
  await makeSetlist(page, { songs: ["Long Road", "Short Cut"] });
  const { pages, sections, html } = await exportedPdf(page);
  expect(sections).toBe(2);
  expect(pages[0].size).toEqual([612, 792]);
  expect(pages.at(-1).lines).toEqual(["Friday", "2. Short Cut", "Key: G", "G", "Home"]);
  expect(html).not.toContain("songbook-japanese");

  const long = pages.slice(0, -1);
  expect(long.map(({ lines }) => lines.slice(0, 3))).toEqual(
    long.map((_, index) => ["Friday", `1. Long Road (${index + 1}/${long.length})`, "Key: G"]),
  );
  const column = (runs, right) =>
    runs
      .slice(3)
      .map((line) => line.filter(({ x }) => x > 300 === right).map(({ text }) => text))
      .map((texts) => texts.join("").replaceAll(" ", ""))
      .filter(Boolean);
  const sung = verses(130)
    .replace(/\[.\]| /g, "")
    .split("\n");
  expect(long.flatMap(({ runs }) => [...column(runs, false), ...column(runs, true)])).toEqual(
    sung.flatMap((line) => ["GD", line]),
  );
});

test("after a failure and a retry, chords stand over their syllables, borrowed ones too", async ({
  page,
}) => {
  await importSongs(page, [
    song(
      "Tin Roof",
      "{copyright: 2027 The Lanterns}\n[Gmaj7sus4]I [Dadd9/F#]go [Em]on\n[C]Row it [G]home\n\nWe sail out\nTake it slow",
    ),
  ]);
  await openOnStage(page, "Tin Roof");
  await chooseFromMenu(page, "Chords on every verse");
  await closeStage(page);
  await makeSetlist(page, { songs: ["Tin Roof"] });
  await page.route("**/*.otf", (route) => route.abort());
  await button(page, "Export PDF").click();
  await expect(page.getByRole("alert")).toHaveText("The PDF could not be made. Try again.");
  await page.unrouteAll();

  const [{ runs, lines }] = (await exportedPdf(page)).pages;
  expect(lines.slice(-3)).toEqual([
    "C G",
    "Take it slow",
    expect.stringContaining("2027 The Lanterns"),
  ]);
  const [chords, words] = runs.slice(3);
  const startOf = (runs, text) => runs.find((run) => run.text.startsWith(text)).x;
  for (const [chord, word] of [
    ["G", "I"],
    ["D", "go"],
    ["E", "on"],
  ]) {
    expect(startOf(chords, chord)).toBeCloseTo(startOf(words, word), 0);
  }
});

test("markup in a name, venue, title or lyric comes out as text", async ({ page }) => {
  const markup = `<script>x("1")</script> &amp; 'a'`;
  await importSongs(page, [song(markup, `[G]${markup} </div>`)]);
  await makeSetlist(page, { name: "</title><img>", venue: markup, songs: [markup] });
  expect(await sharedOrder(page)).toBe(`</title><img>\nVenue: ${markup}\n\n1. ${markup} (G)`);
  const { pages, html } = await exportedPdf(page);
  expect(pages[0].lines).toEqual([
    `</title><img> · Venue: ${markup}`,
    `1. ${markup}`,
    "Key: G",
    "G",
    `${markup} </div>`,
  ]);
  expect(html).not.toMatch(/<script|<img/);
});
