import { playedChords, putSongInKey } from "@/lib/chart/songInKey";
import {
  answerConflict,
  answersTo,
  findKeyConflict,
  rememberedAfter,
} from "@/lib/editing/keyConflict";
import { fillForm } from "@/lib/editing/songForm";
import { UNTOUCHED } from "@/lib/model/perfState";
import { storedKey } from "@/lib/music/key";

const CHORDS = "[G]la [C]la [D]la [G]la";
const NOTATION = { spelling: "key", names: "written", part: "guitar" } as const;
const songOf = (body, key, saved?) =>
  fillForm(body, { title: "A", ...(key && { key }) }, saved).fields;

/** What is played after each answer to Save's question. */
function answers(edited, saved?, transpose = 0) {
  const conflict = findKeyConflict(edited, saved);
  return answersTo(conflict).map((answer) => {
    const form = answerConflict(edited, conflict, answer);
    expect(findKeyConflict(form.fields, saved)).toBeNull();
    const remembered = rememberedAfter(form, saved, { ...UNTOUCHED, transpose });
    const inKey = putSongInKey(form.fields, remembered, null, NOTATION);
    return `${storedKey(inKey.keyAndCapo.sounding)}: ${[...new Set(playedChords(inKey))].join(" ")}`;
  });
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
  ["Key: [G]\n\n[Em]la [C]la [D]la", null],
  [`{key: Bb}\n${CHORDS}`, null],
])("%j in the key of %s asks nothing", (body, key) => {
  expect(findKeyConflict(songOf(body, key), undefined)).toBeNull();
});

test.each([
  [`{key: G}\n${CHORDS}`, "A", ["A: A D E", "A: G C D", "G: G C D"]],
  [CHORDS, "A", ["A: A D E", "A: G C D", "G: G C D"]],
  ["[G]Hello [D]world", "A", ["A: A E", "A: G D", "G: G D"]],
  [`{key: G}\n{capo: 2}\n${CHORDS}`, "G", ["G: F B♭ C", "G: G C D", "A: G C D"]],
  [`{key: G}\n${CHORDS}`, "Gm", ["Gm: G C D", "G: G C D"]],
  [`{key: G}\n${CHORDS}`, "Em", ["Em: G C D", "G: G C D"]],
])("%j in the key of %s is answered as %j", (body, key, results) => {
  expect(answers(songOf(body, key))).toEqual(results);
});

test("on a transposed song each answer does what it says", () => {
  const saved = songOf(`{key: G}\n${CHORDS}`, null);
  const results = answers(songOf(saved.body, "Bb", saved), saved, 2);
  expect(results).toEqual(["Bb: B♭ E♭ F", "C: A D E", "G: G C D"]);
});

test("an edit of only the text's key, or of only its chords, is asked about", () => {
  const saved = songOf(`{key: G}\n${CHORDS}`, null);
  const afterEdit = (body) => answers(songOf(body, null, saved), saved);
  expect(afterEdit(`{key: A}\n${CHORDS}`)).toEqual(["A: A D E", "A: G C D", "G: G C D"]);
  expect(afterEdit("{key: G}\n[A]la [D]la [E]la [A]la")).toEqual([
    "G: G C D",
    "G: A D E",
    "A: A D E",
  ]);
});

test("a transpose starts from the saved key, where that fits as well as the guess", () => {
  const saved = songOf("[G]la [D]la", "D");
  expect(answers(songOf(saved.body, "F", saved), saved)[0]).toBe("F: B♭ F");
});

test("an answer holds until the key or the text's key changes", () => {
  const saved = { ...songOf(`{key: G}\n${CHORDS}`, "Em"), keyConfirmed: true };
  const asks = (body, key?) => findKeyConflict(songOf(body, key, saved), saved) !== null;
  expect(asks(`${saved.body} more words`)).toBe(false);
  expect(asks(saved.body, "Bm")).toBe(true);
  expect(asks("{key: A}\n[A]la [D]la [E]la")).toBe(true);
});

test("an edit that leaves the key a fifth from the chords asks, and a later edit of the words does not", () => {
  const inG = songOf("[G]a [Em]b [Am]c [D7]d [Bm]e [C]f [G]g", "G");
  const asks = (body, key, saved) => findKeyConflict(songOf(body, key, saved), saved) !== null;
  expect(asks(inG.body, "C", inG)).toBe(true);
  expect(asks("[C]a [Am]b [Dm]c [G7]d [Em]e [F]f [C]g", null, inG)).toBe(true);
  expect(asks(`${inG.body} more words`, null, { ...inG, key: "C" })).toBe(false);
});

test("a confirmed guess moves with a new capo, and is asked about when the chords are rewritten", () => {
  const saved = { ...songOf("[G]Slow [C]down", "G"), keyConfirmed: true };
  const withCapo = songOf(`{capo: 7}\n${saved.body}`, null, saved);
  expect([withCapo.key, findKeyConflict(withCapo, saved)]).toEqual(["D", null]);
  expect(answers(songOf("[D]Slow [G]down", null, saved), saved)).toEqual([
    "G: G C",
    "G: D G",
    "D: D G",
  ]);
});
