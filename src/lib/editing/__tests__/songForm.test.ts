import fc from "fast-check";
import { applyKeyIntent } from "@/lib/chart/keyIntent";
import { withReading } from "@/lib/chart/reading";
import { BOXES, copyTitle, fillForm, fitsBody } from "@/lib/editing/songForm";
import { BLANK_DETAILS } from "@/lib/model/song";

function formOf(body: string, edits = {}, saved = undefined) {
  return fillForm(body, edits, saved && { ...BLANK_DETAILS, title: "Saved", ...saved });
}

test.each([
  ["title", "  Tin Roof ", "Tin Roof"],
  ["title", "x".repeat(120), "x".repeat(120)],
  ["key", "b♭ minor", "Bbm"],
  ["key", "Sol", "G"],
  ["key", " ", null],
  ["tempoBpm", "２０", 20],
  ["tempoBpm", "300", 300],
  ["durationSec", "0:10", 10],
  ["durationSec", "０３：０５", 185],
  ["durationSec", "60:00", 3600],
  ["defaultCapo", "11", 11],
  ["defaultCapo", "", 0],
])("%s reads %j as %j", (box, text, value) => {
  const { boxes, fields } = formOf("", { [box]: text });
  expect([boxes[box].valid, fields[box]]).toEqual([true, value]);
});

test.each([
  ["title", ["", "  ", "x".repeat(121)]],
  ["artist", ["x".repeat(121)]],
  ["key", ["X", "G7sus"]],
  ["tempoBpm", ["19", "301", "96.5", "1e2", "fast"]],
  ["durationSec", ["0:09", "60:01", "3:75", "3:5", "45", "3.50"]],
  ["defaultCapo", ["12", "-1", "two"]],
])("%s refuses %j", (box, texts) => {
  expect(texts.filter((text) => formOf("", { [box]: text }).boxes[box].valid)).toEqual([]);
});

test("the text fills only what is empty, also a box that was cleared", () => {
  const body = "{title: Text}\n{artist: The Gulls}\n{tempo: 90}";
  const { fields, boxes } = formOf(body, { title: "Typed", tempoBpm: "" });
  expect(fields).toMatchObject({ title: "Typed", artist: "The Gulls", tempoBpm: 90 });
  expect(boxes.tempoBpm).toEqual({ text: "", fallback: "90", valid: true });
  expect(formOf(body, {}, { body: "", tempoBpm: 70 }).fields).toMatchObject({
    title: "Saved",
    artist: "The Gulls",
    tempoBpm: 70,
  });
});

describe("a field that came from the text follows it", () => {
  const body =
    "{title: Tin}\n{artist: Gulls}\n{tempo: 90}\n{duration: 70}\n{key: G}\n[G]la [C]la [D]la";
  const saved = formOf(body).fields;
  const rewritten =
    "{title: Slate}\n{artist: Terns}\n{tempo: 95}\n{duration: 80}\n{key: A}\n[A]la [D]la";

  test("when it is rewritten", () => {
    const followed = { title: "Slate", artist: "Terns", tempoBpm: 95, durationSec: 80, key: "A" };
    expect(formOf(rewritten, {}, saved).fields).toMatchObject(followed);
  });

  test("but a typed one stays, and so does one whose directive is deleted", () => {
    const typed = { title: "Mine", artist: "Us", tempoBpm: 60, durationSec: 99, key: "Em" };
    expect(formOf(rewritten, {}, { ...saved, ...typed }).fields).toMatchObject(typed);
    const reading = { ...saved.reading, keyGuessed: true };
    expect(formOf("[G]la", {}, saved).fields).toEqual({ ...saved, reading, body: "[G]la" });
  });

  test("when it gains a transpose", () => {
    expect(formOf(`{transpose: 2}\n${body}`, {}, saved).fields.key).toBe("A");
  });

  test("when German names are turned on or off", () => {
    const inB = formOf("{key: B}\n[B]la").fields;
    const german = formOf(inB.body, { germanNames: true }, inB).fields;
    const english = formOf(inB.body, { germanNames: false }, german).fields;
    expect([inB.key, german.key, english.key]).toEqual(["B", "Bb", "B"]);
  });
});

describe("a song whose text names a capo", () => {
  const text = (capo: number) => `{key: G}\n{capo: ${capo}}\n[G]la [C]la [D]la [G]la`;
  const imported = { body: text(2), key: "A", defaultCapo: 2 };

  test("moves its key and capo with the text's capo", () => {
    expect(formOf(text(3), {}, imported).fields).toMatchObject({ key: "Bb", defaultCapo: 3 });
    expect(formOf("{key: G}\n[G]la", {}, imported).fields).toMatchObject({
      key: "G",
      defaultCapo: 0,
    });
  });

  test("moves its key with the reading", () => {
    const { fields } = formOf(text(2), { writtenChords: "sounding" }, imported);
    expect(fields).toMatchObject({ key: "G", defaultCapo: 2 });
  });

  test("keeps a key and capo that the user chose", () => {
    const chosen = { key: "F#m", defaultCapo: 0 };
    expect(formOf(text(3), {}, { ...imported, ...chosen }).fields).toMatchObject(chosen);
  });
});

test("in German names a typed B is flat, and B natural is shown as H", () => {
  const saved = { body: "[H]la", key: "B", germanNames: true };
  expect(formOf(saved.body, {}, saved).boxes.key.text).toBe("H");
  expect(formOf(saved.body, { key: "B" }, saved).fields.key).toBe("Bb");
});

test.each([
  ["[a]eins [d]zwei [E]drei [H7]vier", "a", "Am", "Am"],
  ["[a]eins [d]zwei [E]drei [H7]vier", "Hm", "Bm", "Hm"],
  ["[F]eins [B]zwei [H7]drei", "B", "Bb", "B"],
  ["[Lam]uno [Rem]dos [Mi]tres", "LAM", "Am", "Lam"],
  ["[Am]one [Dm]two [E]three", "a", "Am", "Am"],
  ["[G]one [C]two [D]three", "a", "A", "A"],
  ["[Am]la", "イ短調", "Am", "Am"],
  ["[C]la", "ハ長調", "C", "C"],
])("on %j the key %s is saved as %s, and reopens as %s", (body, typed, key, shown) => {
  const { fields } = formOf(body, { key: typed });
  expect([fields.key, formOf(body, {}, fields).boxes.key.text]).toEqual([key, shown]);
});

test("a cleared artist is filled again only by its own directive", () => {
  const saved = formOf("{subtitle: slow version}\n[G]la").fields;
  const cleared = formOf(saved.body, { artist: "" }, saved).fields;
  const artists = [
    `${saved.body} more`,
    "{subtitle: fast}\n[G]la",
    `{artist: Us}\n${saved.body}`,
  ].map((body) => formOf(body, {}, cleared).fields.artist);
  expect([saved.artist, cleared.artist, ...artists]).toEqual(["slow version", "", "", "", "Us"]);
});

test("a guess outlasts a chord changed on stage, and a later edit of the artist", () => {
  const song = formOf("[G]one [C]two [D]three [Em]four").fields;
  const change = { kind: "changeChords", body: song.body.replace("G", "Em"), germanNames: false };
  const changed = applyKeyIntent({ song, entries: [] }, change).song;
  expect(formOf(changed.body).guessedKey).toBe("Em");
  expect(formOf(changed.body, { artist: "Us" }, changed).guessedKey).toBe("G");
});

test("tags follow the text's, beside those that the player gave or took away", () => {
  const saved = { body: "{tag: slow}\n{tag: folk}\n[G]la", tags: ["slow", "wedding"] };
  const { tags } = formOf("{tag: fast}\n{tag: folk}\n[G]la", {}, saved).fields;
  expect(tags).toEqual(["wedding", "fast"]);
});

test("a song that is opened and saved untouched does not change", () => {
  const key = fc.tuple(
    fc.constantFrom(..."C C# Db D Eb E F F# Gb G G# Ab A A# Bb B".split(" ")),
    fc.constantFrom("", "m"),
  );
  const details = fc.record({
    title: fc.constant("Saved"),
    artist: fc.constantFrom("", "The Gulls"),
    key: fc.option(key.map((parts) => parts.join(""))),
    tempoBpm: fc.option(fc.integer({ min: 20, max: 300 })),
    durationSec: fc.option(fc.integer({ min: 10, max: 3600 })),
    defaultCapo: fc.integer({ min: 0, max: 11 }),
    keyConfirmed: fc.boolean(),
    order: fc.constantFrom(null, ["verse:1:la"]),
    note: fc.constantFrom("", "Count in"),
    writtenChords: fc.constantFrom("shapes", "sounding"),
  });
  const bodies = fc.constantFrom("[G]la", "{title: Text}\n{capo: 2}\n[H]la [B]la");
  fc.assert(
    fc.property(details, bodies, fc.boolean(), (saved, body, germanNames) => {
      const form = formOf(body, {}, { ...saved, body, germanNames });
      expect(form.fields).toEqual(withReading({ ...BLANK_DETAILS, ...saved, body, germanNames }));
      expect(BOXES.filter((box) => !form.boxes[box].valid)).toEqual([]);
    }),
    { seed: 20 },
  );
});

test("the body's limit is in bytes", () => {
  expect(["é".repeat(51_200), "é".repeat(51_201)].map(fitsBody)).toEqual([true, false]);
});

test("a copy's title keeps its mark within the limit, and splits no character", () => {
  const mark = (title: string) => `${title} (copy)`;
  expect(copyTitle("Tin Roof", mark)).toBe("Tin Roof (copy)");
  expect(copyTitle("🎸".repeat(60), mark)).toBe(`${"🎸".repeat(56)} (copy)`);
});
