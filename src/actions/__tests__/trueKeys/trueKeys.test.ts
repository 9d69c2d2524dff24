/* oxlint-disable jest/expect-expect -- `Band.play` checks every step. */
import fc from "fast-check";
import { Band } from "./band";
import { exchangeChoices, EXCHANGES } from "./exchanges";
import { survey } from "./player";
import { OWN_STEPS, ownStep } from "./steps";

jest.mock("expo-file-system", () => require("@/services/__tests__/fakeFileSystem"));

const STEPS = { ...OWN_STEPS, ...EXCHANGES };

/** Every kind of step once, and as many again at random, in any order. */
const anySteps = fc
  .tuple(
    ...Object.keys(STEPS).map((name) => exchangeChoices.map((chosen) => ({ ...chosen, name }))),
    ...Object.keys(STEPS).map(() => ownStep),
  )
  .chain((steps) => fc.shuffledSubarray(steps, { minLength: steps.length }));

test("a step changes the pitches that it asks to change, and no others", async () => {
  const property = fc.asyncProperty(anySteps, async (steps) => {
    const band = await new Band(STEPS).install();
    await band.play(steps);
    const heard = await survey(band.app);
    await band.restart();
    expect(await survey(band.app)).toEqual(heard);
  });
  await fc.assert(property, { numRuns: 8, endOnFailure: true });
});

const USUAL = { title: "Tram", place: "Songs", number: 2, agrees: true, answer: "keep" };
const step = (name, more = {}) => ({ ...USUAL, header: { namesKey: true }, name, ...more });
const DETAILS = {
  followSong: { place: "Friday" },
  request: { title: "German" },
  changeInstrument: { part: "bb" },
};
const meanwhile = { theirs: [step("rewrite", { number: 5 })], mine: [step("transpose")] };

test.each([
  // Changing the German song's names would change its pitch here, so that step would save nothing.
  ...Object.keys(STEPS)
    .filter((name) => name !== "changeNames")
    .map((name) => step(name, { ...meanwhile, ...DETAILS[name] })),
  step("pickKey", { place: "Friday" }),
  step("deleteSong", { agrees: false }),
])(
  "$name happens whole or not at all, wherever the app is killed or the disk fills",
  async (last) => {
    const band = await new Band(STEPS).install();
    // Tram is at +2, and has keys of its own in Friday, in a request and in a deleted setlist.
    await band.play([
      step("pickKey", { number: 9 }),
      step("pickKey", { place: "Friday", number: 11 }),
      step("pickKey", { place: "Past", number: 0 }),
      step("request"),
      step("toggleShow"),
    ]);
    if (last.name === "putBackVersion") await band.play([step("receiveSet", meanwhile)]);
    band.suffersMishaps = true;
    await band.play([last]);
  },
);
