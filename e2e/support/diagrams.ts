import { openSheet, wordsIn } from "./app";
import { importSongs, songRow } from "./songs";

export async function stageOf(page, body, t = wordsIn("en")) {
  await importSongs(page, [{ name: "Shapes.cho", text: body }], t);
  await songRow(page, "Shapes").click();
}

/** Holds the first chord of the chart that has this text, and returns its diagram's sheet. */
export async function holdChord(page, name) {
  await page.getByTestId("chart-chord").getByText(name, { exact: true }).first().hover();
  await page.mouse.down();
  await page.getByRole("dialog").waitFor();
  await page.mouse.up();
  return openSheet(page);
}
