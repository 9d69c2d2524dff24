import { chartOf, putSongInKey } from "@/lib/chart/songInKey";
import {
  answersTo,
  findEditedKeyConflict,
  findKeyConflict,
  settleKey,
} from "@/lib/editing/keyConflict";
import { fillForm } from "@/lib/editing/songForm";
import { storedKey } from "@/lib/music/key";

const CHORDS = "[G]la [C]la [D]la [G]la";
const NOTATION = { spelling: "key", names: "written", part: "guitar" } as const;
const songOf = (body, key, saved?) =>
  fillForm(body, { title: "A", ...(key && { key }) }, saved).fields;

function played(song, answer) {
  const { fields, transpose } = settleKey(findKeyConflict(song), answer);
  const settled = { ...song, ...fields };
  expect(findKeyConflict(settled)).toBeNull();
  const inKey = putSongInKey(settled, { transpose: transpose ?? 0, capo: null }, null, NOTATION);
  const chords = chartOf(inKey)
    .symbols.filter(({ uses }) => uses > 0)
    .map(({ text }) => text);
  return `${storedKey(inKey.keyAndCapo.sounding)}: ${chords.join(" ")}`;
}

test.each([
  [`{key: G}\n${CHORDS}`, "G"],
  [`{key: G}\n{capo: 2}\n${CHORDS}`, "A"],
  ["{key: F#}\n[F#]la [B]la", "Gb"],
  [CHORDS, "G"],
  [CHORDS, null],
  ["[G]la [Em]la [C]la [D]la", "Em"],
  ["[C]la [D]la", "G"],
  ["no chords", "Bb"],
])("%j in the key of %s asks nothing", (body, key) => {
  expect(findEditedKeyConflict(songOf(body, key), undefined)).toBeNull();
});

test.each([
  [`{key: G}\n${CHORDS}`, "A", ["A: A D E", "A: G C D", "G: G C D"]],
  [CHORDS, "A", ["A: A D E", "A: G C D", "G: G C D"]],
  ["[G]Hello [D]world", "A", ["A: A E", "A: G D", "G: G D"]],
  [`{key: G}\n{capo: 2}\n${CHORDS}`, "G", ["G: F B♭ C", "G: G C D", "A: G C D"]],
  [`{key: G}\n${CHORDS}`, "F#m", ["F#m: A D E", "F#m: G C D", "G: G C D"]],
  [`{key: G}\n${CHORDS}`, "Em", ["Em: G C D", "G: G C D"]],
  [`{key: Bb}\n${CHORDS}`, null, ["Bb: B♭ E♭ F", "Bb: G C D", "G: G C D"]],
])("%j in the key of %s is answered as %j", (body, key, results) => {
  const song = songOf(body, key);
  expect(answersTo(findKeyConflict(song)).map((answer) => played(song, answer))).toEqual(results);
});

test("a transpose starts from the saved key, where that fits as well as the guess", () => {
  const saved = songOf("[G]la [D]la", "D");
  const conflict = findEditedKeyConflict(songOf(saved.body, "F", saved), saved);
  expect(settleKey(conflict, "transpose")).toMatchObject({ fields: { key: "D" }, transpose: 3 });
});

test("an answer holds until the key or the text's key changes", () => {
  const saved = { ...songOf(`{key: G}\n${CHORDS}`, "Em"), keyConfirmed: true };
  const asks = (body, key?) => findKeyConflict(songOf(body, key, saved)) !== null;
  expect(asks(`${saved.body} more words`)).toBe(false);
  expect(asks(saved.body, "Bm")).toBe(true);
  expect(asks("{key: A}\n[A]la [D]la [E]la")).toBe(true);
});

test("an edit that leaves the key a fifth from the chords asks, and a later edit of the words does not", () => {
  const inG = songOf("[G]a [Em]b [Am]c [D7]d [Bm]e [C]f [G]g", "G");
  const asks = (body, key, saved) =>
    findEditedKeyConflict(songOf(body, key, saved), saved) !== null;
  expect(asks(inG.body, "C", inG)).toBe(true);
  expect(asks("[C]a [Am]b [Dm]c [G7]d [Em]e [F]f [C]g", null, inG)).toBe(true);
  expect(asks(`${inG.body} more words`, null, { ...inG, key: "C" })).toBe(false);
});
