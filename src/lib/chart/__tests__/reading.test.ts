import { fieldsFromText } from "@/lib/chart/fieldsFromText";
import { keyDoubt } from "@/lib/chart/keyDoubt";
import { keyGuesses } from "@/lib/chart/keyGuesses";
import { withReading, withText } from "@/lib/chart/reading";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { BLANK_DETAILS } from "@/lib/model/song";
import { storedKey } from "@/lib/music/key";
import { bracket, chords, open } from "./show";

const PLAIN = { capo: 0, transpose: 0, tunedDown: 0, key: "G", keyGuessed: true };
const IN_G = bracket("G C D G");

function imported(body) {
  const text = { ...BLANK_DETAILS, body };
  return withReading({ ...text, ...fieldsFromText(parsedOf(text), "shapes") });
}

describe("a song that an earlier reader read differently", () => {
  test.each([
    [`{capo: 2}\n${IN_G}`, {}, "G", "G C D G"],
    [`{transpose: 3}\n${IN_G}`, {}, "G", "G C D G"],
    [IN_G, { capo: 5 }, "C", "C F G C"],
    [IN_G, { key: "Em" }, "Em", "G C D G"],
  ])("keeps its key and chords: %j read as %j", (body, found, key, sounding) => {
    const options = { song: { reading: { ...PLAIN, ...found } }, part: "sounding" };
    expect([open(body, options).key, chords(body, options)]).toEqual([key, sounding]);
  });

  test("takes from an edit only what the edit changed", () => {
    const reading = { ...PLAIN, key: "Em" };
    const song = { ...imported(`{capo: 2}\n${IN_G}`), germanNames: true, reading };
    const edited = (body) => withText(song, { body });
    expect(edited(`${song.body} more`)).toMatchObject({ germanNames: true, reading });
    expect(edited(`{capo: 3}\n${IN_G}`).reading).toEqual({ ...reading, capo: 3 });
    expect(edited(`{key: G}\n${song.body}`).reading).toEqual({ ...PLAIN, keyGuessed: false });
  });
});

test("whether a bare B is flat is settled when a song is read, and follows an edit that shows it", () => {
  const song = imported(bracket("E B7"));
  expect(song.germanNames).toBe(false);
  expect(withText(song, { body: bracket("E H7 B") }).germanNames).toBe(true);
});

describe("a guitar tuned down", () => {
  const TUNED = `Tuning: Eb Ab Db Gb Bb Eb\nKey: F#\n\n${IN_G}`;

  test.each([
    [TUNED, {}, "F#", "G C D G"],
    [TUNED, { tunedDown: 1 }, "F#", "G C D G"],
    [TUNED, { part: "sounding" }, "F#", "F# B C# F#"],
    [TUNED, { part: "bb" }, "F#", "Ab Db Eb Ab"],
    [`{key: G}\n${IN_G}`, { tunedDown: 2 }, "G", "A D E A"],
    [`{key: G}\n${IN_G}`, { tunedDown: 1, capo: 1 }, "G", "G C D G"],
    [`{key: G}\n${IN_G}`, { tunedDown: 2, part: "sounding" }, "G", "G C D G"],
  ])("%j with %j sounds in %s and shows %s", (body, options, key, shown) => {
    expect([open(body, options).key, chords(body, options)]).toEqual([key, shown]);
  });
});

describe("a key in doubt", () => {
  const CLASH = `{key: A}\n${bracket("C G7 D7 C")}`;

  test("is shown as the chords' key, as a guess", () => {
    expect(open(CLASH)).toMatchObject({ key: "C", keyAndCapo: { guessed: true } });
  });

  test.each([null, "A"])("is asked about beside the likeliest keys, when stored as %s", (key) => {
    const { keys, doubted } = keyGuesses(
      { ...imported(CLASH), key },
      { spelling: "key", names: "letters" },
    );
    expect([keys[0], doubted].map(storedKey)).toEqual(["C", "A"]);
    expect(open(CLASH, { song: { key } }).keyAndCapo.guessed).toBe(true);
  });

  test.each([
    [CLASH, {}, "misfit"],
    [CLASH, { key: "A", keyConfirmed: true }, null],
    [`{key: G}\n${bracket("G D")}`, { key: "A" }, "misfit"],
    [`{key: G}\n${bracket("Em C D")}`, {}, null],
    [bracket("Em C G D Em"), {}, "unsure"],
    [IN_G, {}, null],
    ["no chords", { key: "A" }, null],
  ])("%j with %j is %s", (body, fields, doubt) => {
    expect(keyDoubt({ ...imported(body), ...fields })).toBe(doubt);
  });
});
