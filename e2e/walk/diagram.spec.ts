import { button, openSheet } from "../support/app";
import { holdChord, stageOf } from "../support/diagrams";
import { closeSheet } from "../support/setlists";
import { chooseFromMenu, header } from "../support/stage";
import { walk } from "../support/walk";

const SONG =
  "{capo: 2}\n{define: D9 base-fret 1 frets 1 0 0 2 1 0}\n[D9]Lanterns [C8]glow\n[G/B]Low [D9]tide";

walk("the sheets for a chord, a part and a guessed key", async ({ page, t, look }) => {
  await stageOf(page, SONG, t);
  for (const [index, chord] of ["D9", "C8", "G/B"].entries()) {
    const sheet = await holdChord(page, chord);
    if (chord === "G/B") await sheet.getByText(t("diagram.ukulele"), { exact: true }).click();
    await look(`diagram-${index}`);
    await closeSheet(sheet, t);
  }

  await chooseFromMenu(page, t("stage.part", { part: t("keys.part.guitar") }), t);
  const parts = await openSheet(page);
  await look("part");
  await parts.getByRole("radio", { name: t("keys.part.bb") }).click();
  await closeSheet(parts, t);
  await look("horn-header");

  const chord = await holdChord(page, "F♯9");
  await look("keyboard");
  await button(chord, t("keys.change.action")).click();
  await chord.getByRole("textbox").fill("?");
  await button(chord, t("keys.change.here")).click();
  await look("change-chord");
  await closeSheet(chord, t);

  await header(page).getByRole("button").click();
  await (await openSheet(page)).getByRole("radio").first().click();
  const question = await openSheet(page);
  await look("guess");
  await button(question, t("keys.guess.another")).click();
  await look("guess-any");
});
