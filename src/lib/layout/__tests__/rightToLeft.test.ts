import { columnsHtml, typesetter } from "@/lib/print/rowHtml";
import { drawn, layoutFrom } from "./charts";

const HEBREW = "[Am]הבאנו [Dm]שלום [E7]עליכם";

it("runs each line in the direction of most of its letters, through all of its rows", () => {
  const { rows } = layoutFrom(`${HEBREW} ${HEBREW} (x2)\n[G]Sing שלום again`);
  expect(rows.map(({ rightToLeft }) => rightToLeft)).toEqual([true, true, false]);
});

it("keeps an Arabic word joined where a chord parts it, but not after a letter that never joins", () => {
  expect(drawn(layoutFrom("[Am]قم[G]ر [C]نو[G]ر"))).toEqual(["[Am]قم\u200d~[G]\u200dر [C]نو[G]ر"]);
});

it("prints such a line from the right, with each chord's own name from the left", () => {
  const html = columnsHtml(layoutFrom(HEBREW), [{ first: 0, end: 1 }], typesetter(new Set()));
  expect(html).toMatch(/dir="rtl".*dir="ltr".*Am.*Dm.*E7.*הבאנו.*שלום.*עליכם/);
});
