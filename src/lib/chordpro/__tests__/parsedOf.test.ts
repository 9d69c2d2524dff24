import { parsedOf } from "../parsedOf";
import { readSong } from "../readSong";

const songOf = (body) => ({ body, germanNames: null });

test("a song is read once, even with another read in between", () => {
  const song = songOf("[G]Slow the [D]tram");
  const parsed = parsedOf(song);
  parsedOf(songOf("[C]Tin [F]roof"));
  expect(parsedOf(song)).toBe(parsed);
});

test("a new version of a song with the same text is not read again", () => {
  const parsed = parsedOf(songOf("[A]Row it [E]home"));
  expect(parsedOf(songOf("[A]Row it [E]home"))).toBe(parsed);
});

test("a reading serves the song once its names are stored", () => {
  const body = "[F]Kleiner [B]Kahn [G/H]fährt";
  const parsed = parsedOf(songOf(body));
  expect(parsedOf({ body, germanNames: true })).toBe(parsed);
  expect(readSong(body, true)).toEqual(parsed);
  expect(parsedOf({ body, germanNames: false }).dialect.bareBIsFlat).toBe(false);
});

test("songs that an import holds on to do not all keep their readings", () => {
  const held = Array.from({ length: 30 }, (_, index) =>
    songOf(`[G]Verse ${index}\n# ${"long ".repeat(10_000)}`),
  );
  const [first] = held.map(parsedOf);
  expect(parsedOf(held[0])).not.toBe(first);
  expect(parsedOf(held[0])).toEqual(first);
});
