import fc from "fast-check";
import { PEDAL_KEYS } from "@/lib/stage/pedalKeys";
import {
  actionFor,
  assignKey,
  DEFAULT_MAPPING,
  keysFor,
  PEDAL_ACTIONS,
} from "@/lib/stage/pedalMapping";

test("by default the page and arrow keys turn pages, and nothing starts auto-scroll", () => {
  expect(keysFor(DEFAULT_MAPPING, "next")).toEqual(["PageDown", "ArrowDown", "ArrowRight"]);
  expect(keysFor(DEFAULT_MAPPING, "previous")).toEqual(["PageUp", "ArrowUp", "ArrowLeft"]);
  expect(keysFor(DEFAULT_MAPPING, "scroll")).toEqual([]);
  expect(actionFor(DEFAULT_MAPPING, "Space")).toBeUndefined();
});

test("an assigned key replaces its action's defaults and leaves the other's", () => {
  const mapping = assignKey(DEFAULT_MAPPING, "next", "ArrowUp");
  expect(keysFor(mapping, "next")).toEqual(["ArrowUp"]);
  expect(keysFor(mapping, "previous")).toEqual(["PageUp", "ArrowLeft"]);
  expect(actionFor(mapping, "PageDown")).toBeUndefined();
});

test("taking another action's key swaps the two", () => {
  const mapping = { pedalNext: "Space", pedalPrev: "Enter", pedalScroll: "1" };
  expect(assignKey(mapping, "next", "Enter")).toEqual({
    pedalNext: "Enter",
    pedalPrev: "Space",
    pedalScroll: "1",
  });
});

test("after any assignments no key has two jobs, and pages can be turned both ways", () => {
  const step = fc.tuple(
    fc.constantFrom(...PEDAL_ACTIONS),
    fc.constantFrom(...PEDAL_KEYS.slice(0, 8)),
  );
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      let mapping = DEFAULT_MAPPING;
      for (const [action, key] of steps) {
        mapping = assignKey(mapping, action, key);
        expect(actionFor(mapping, key)).toBe(action);
      }
      const keys = PEDAL_ACTIONS.flatMap((action) => keysFor(mapping, action));
      expect(new Set(keys).size).toBe(keys.length);
      expect(keysFor(mapping, "next")).not.toEqual([]);
      expect(keysFor(mapping, "previous")).not.toEqual([]);
    }),
  );
});
