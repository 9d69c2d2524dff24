import { chartFrom, WORDS } from "@/lib/layout/__tests__/charts";
import { sectionsOf } from "../sections";

it("lists labels however they are written, and stanzas that have none", () => {
  const text =
    "[G]First words\n\n{soc}\n[C]Row it home\n{eoc}\n\n[Bridge]\n\n[D]Over\n\nVerse 2:\n[G]Again\n\n{c: Slowly}\n[G]Last";
  expect(sectionsOf(chartFrom(text), WORDS).map(({ label, opening }) => [label, opening])).toEqual([
    ["", "First words"],
    ["chorus", "Row it home"],
    ["Bridge", "Over"],
    ["Verse 2", "Again"],
    ["Slowly", "Last"],
  ]);
});
