import { i18n } from "@/i18n";
import { putSongInKey } from "@/lib/chart/songInKey";
import { UNTOUCHED } from "@/lib/model/perfState";
import { plainEntry } from "@/lib/model/setlist";
import { BLANK_DETAILS } from "@/lib/model/song";
import { A4 } from "@/lib/print/paper";
import { floorSets, printedSetlist, runningOrderText } from "../handouts";

const notation = { spelling: "key", names: "written", part: "guitar" };
const SHOW = { name: "Spring fair", date: "2027-03-05", venue: "Corn Exchange" };

function played(fields, remembered = UNTOUCHED, entry = {}, part = "guitar") {
  const song = {
    ...BLANK_DETAILS,
    title: "Tin Roof",
    key: "G",
    body: "[G]Hello [D]world",
    ...fields,
  };
  return putSongInKey(song, remembered, { ...plainEntry("", ""), ...entry }, { ...notation, part });
}

const BARE = { name: "Set", date: null, venue: "" };
const breakOf = (name = "", minutes = null) => ({ kind: "break", name, minutes });

/** Each item is a song in its key, a break, or null for a song that is not there. */
const handout = (items, show = SHOW, language = "en") => ({
  setlist: {
    ...show,
    entries: items.map((item, index) => ({
      kind: "song",
      segue: item?.entry?.segue,
      ...(item?.kind && item),
      id: `${index}`,
    })),
  },
  songsInKey: new Map(items.flatMap((item, index) => (item?.song ? [[`${index}`, item]] : []))),
  titleOf: () => null,
  dateLocale: language,
  t: i18n.getFixedT(language),
});

test("the text names the show, then each song with the key that sounds", () => {
  const songsInKey = [
    played({}, UNTOUCHED, { keyOverride: "Bb" }),
    played({ title: "Lanterns", key: null, body: "[Em]a [Am]b [B7]c [Em]d" }),
    played({ title: "Spoken intro", key: null, body: "Good evening" }),
    null,
  ];
  expect(runningOrderText(handout(songsInKey))).toBe(`Spring fair
Date: Friday, March 5th, 2027
Venue: Corn Exchange

1. Tin Roof (B♭)
2. Lanterns (Em?)
3. Spoken intro
4. Song not available`);
});

test("a show with no date or venue has no line for them", () => {
  const bare = { name: "Ideas", date: null, venue: "" };
  expect(runningOrderText(handout([played({})], bare))).toBe("Ideas\n\n1. Tin Roof (G)");
});

test("a venue that looks like a placeholder stays as typed", () => {
  const venue = "{{venue}} $t(setlists.play) $& <b>";
  expect(runningOrderText(handout([], { ...SHOW, venue }))).toContain(`Venue: ${venue}`);
});

test("text, heading and chords agree for every override and transpose, over all the capos", () => {
  const NAMES = "C D♭ D E♭ E F F♯ G A♭ A B♭ B".split(" ");
  const G = 7;
  for (const override of [null, ...NAMES.keys()]) {
    for (let transpose = -11; transpose <= 11; transpose++) {
      const capo = (5 * (override ?? 0) + transpose + 12) % 12;
      const keyOverride = NAMES[override]?.replace("♭", "b").replace("♯", "#") ?? null;
      const heard = ((override ?? G) + transpose + 12) % 12;
      const key = NAMES[heard];
      const set = handout(
        [played({}, { transpose, capo: 5 }, { keyOverride, capoOverride: capo })],
        BARE,
      );
      const [{ facts, chart }] = printedSetlist(set, A4).songs;
      expect([runningOrderText(set), facts, chart.symbols[0].text]).toEqual([
        `Set\n\n1. Tin Roof (${key})`,
        capo ? `Capo ${capo} – sounds in ${key}` : `Key: ${key}`,
        NAMES[(heard - capo + 12) % 12],
      ]);
    }
  }
});

test("a setlist with no name is untitled in the language in force", () => {
  expect(runningOrderText(handout([], { ...BARE, name: "" }, "de"))).toBe("Unbenannte Setlist");
});

test("a song in B and a German chart in B flat get different names", () => {
  const german = played({ key: "Bb", body: "[B]a [F]b [Es]c [H7]d" });
  const inB = played({ key: "B", body: "[B]a [F#]b [E]c" });
  expect(runningOrderText(handout([inB, german], BARE))).toMatch(/\(B\)\n.*\(B♭\)$/);
  expect(runningOrderText(handout([german], BARE))).toMatch(/\(B\)$/);
  const { songs } = printedSetlist(handout([inB, german]), A4);
  expect(songs.map(({ facts }) => facts)).toEqual(["Key: B", "Key: B♭"]);
  expect(floorSets(handout([inB, german]))[0].lines.map(({ key }) => key)).toEqual(["B", "B♭"]);
});

test("a segue is marked in the text and both PDFs, unless a break or the end follows", () => {
  const runsOn = played({}, UNTOUCHED, { segue: true });
  const set = handout([runsOn, runsOn, breakOf(), runsOn], BARE);
  expect(runningOrderText(set).match(/.*→.*/g)).toEqual(["1. Tin Roof (G) → Segue"]);
  expect(printedSetlist(set, A4).songs.map(({ breakAfter }) => breakAfter)).toEqual([
    "→ Segue",
    "Break",
    null,
  ]);
  expect(floorSets(set)[0].lines.map(({ title }) => title)).toEqual([
    "Tin Roof →",
    "Tin Roof",
    "— Break —",
  ]);
});

describe("a night with breaks", () => {
  const night = handout(
    [
      breakOf("Doors"),
      played({ durationSec: 200 }),
      played({ title: "Lanterns", defaultCapo: 2 }),
      breakOf("Dinner", 30),
      played({ title: "Encore", durationSec: 240 }),
    ],
    BARE,
  );

  test("is shared in sets, with the songs numbered through", () => {
    expect(runningOrderText(night)).toBe(`Set

— Doors —

Set 1 · 3 min · 1 untimed
1. Tin Roof (G)
2. Lanterns (G)

— Dinner · 30 min —

Set 2 · 4 min
3. Encore (G)`);
  });

  test("names its sets and breaks on the charts' pages", () => {
    expect(printedSetlist(night, A4).songs).toMatchObject([
      { title: "1. Tin Roof", set: "Doors · Set 1", breakAfter: null },
      { title: "2. Lanterns", set: "Set 1", breakAfter: "Dinner · 30 min" },
      { title: "3. Encore", set: "Set 2", breakAfter: null },
    ]);
  });

  test("has a floor page for each set, with keys and capos", () => {
    const written = ({ lines }) => lines.map((line) => Object.values(line).join(" ").trim());
    expect(floorSets(night).map(written)).toEqual([
      ["— Doors —", "1 Tin Roof G", "2 Lanterns G Capo 2", "— Dinner · 30 min —"],
      ["3 Encore G"],
    ]);
  });
});

test("a page has both notes and the copyright, and no capo for a part without one", () => {
  const song = { defaultCapo: 4, note: "Count in", body: "{copyright: 2027 Pier Music}\n[G]Hello" };
  const forKeys = played(song, UNTOUCHED, { note: "Segue" }, "sounding");
  expect(printedSetlist(handout([forKeys]), A4).songs[0]).toMatchObject({
    facts: "Key: G",
    notes: ["Count in", "Segue"],
    copyright: expect.stringContaining("2027 Pier Music"),
  });
});
