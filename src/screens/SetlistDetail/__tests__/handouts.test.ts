import { i18n } from "@/i18n";
import { putSongInKey } from "@/lib/chart/songInKey";
import { UNTOUCHED } from "@/lib/model/perfState";
import { A4 } from "@/lib/print/paper";
import { printedSetlist, runningOrderText } from "../handouts";

const notation = { spelling: "key", names: "written", part: "guitar" };
const SHOW = { name: "Spring fair", date: "2027-03-05", venue: "Corn Exchange" };

function played(fields, remembered = UNTOUCHED, entry = {}) {
  const song = {
    title: "Tin Roof",
    artist: "",
    key: "G",
    defaultCapo: 0,
    body: "[G]Hello [D]world",
    writtenChords: "shapes",
    germanNames: false,
    ...fields,
  };
  return putSongInKey(
    song,
    remembered,
    { keyOverride: null, capoOverride: null, ...entry },
    notation,
  );
}

const handout = (songsInKey, setlist = SHOW, language = "en") => ({
  setlist,
  songsInKey,
  notation,
  language,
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

test("text, heading and chords agree for every override, transpose and capo", () => {
  const NAMES = "C D♭ D E♭ E F F♯ G A♭ A B♭ B".split(" ");
  const G = 7;
  for (const override of [null, ...NAMES.keys()]) {
    for (let transpose = -11; transpose <= 11; transpose++) {
      for (let capo = 0; capo <= 11; capo++) {
        const keyOverride = NAMES[override]?.replace("♭", "b").replace("♯", "#") ?? null;
        const heard = ((override ?? G) + transpose + 12) % 12;
        const key = NAMES[heard];
        const set = handout(
          [played({}, { transpose, capo: 5 }, { keyOverride, capoOverride: capo })],
          { name: "Set", date: null, venue: "" },
        );
        const [{ facts, chart }] = printedSetlist(set, A4).songs;
        expect([runningOrderText(set), facts, chart.symbols[0].text]).toEqual([
          `Set\n\n1. Tin Roof (${key})`,
          capo ? `Capo ${capo} – sounds in ${key}` : `Key: ${key}`,
          NAMES[(heard - capo + 12) % 12],
        ]);
      }
    }
  }
});
