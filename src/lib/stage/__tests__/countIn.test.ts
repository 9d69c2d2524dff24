import { readSong } from "@/lib/chordpro/readSong";
import { beatsInBar, countInAt } from "../countIn";

test.each([
  ["{time: 3/4}", 3],
  ["Time: 6/8", 6],
  ["{time: 3:40}", 4],
])("%s has %i beats in a bar", (header, beats) => {
  expect(beatsInBar(readSong(`${header}\n[G]Hello`, null).details)).toBe(beats);
});

test.each([20, 97, 300])("two bars at %i bpm flash each beat once, and end on time", (bpm) => {
  const flashed = [];
  let elapsed = 0;
  for (let count; (count = countInAt({ bpm, beats: 3 }, elapsed)); elapsed = count.changesAt) {
    if (count.onBeat) flashed.push(count.beat);
  }
  expect([flashed.join(""), elapsed]).toEqual(["123123", Math.ceil(360_000 / bpm)]);
});
