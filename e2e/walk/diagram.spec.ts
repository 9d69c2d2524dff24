import { button } from "../support/app";
import { holdChord, stageOf } from "../support/diagrams";
import { walk } from "../support/walk";

const SONG =
  "{capo: 2}\n{define: D9 base-fret 1 frets 1 0 0 2 1 0}\n[D9]Lanterns [C8]glow\n[G/B]Low";

walk("the diagram sheet", async ({ page, t, look }) => {
  await stageOf(page, SONG, t);
  for (const [index, chord] of ["D9", "C8", "G/B"].entries()) {
    const sheet = await holdChord(page, chord);
    if (chord === "G/B") await sheet.getByText(t("diagram.ukulele"), { exact: true }).click();
    await look(`diagram-${index}`);
    await button(sheet, t("common.dismiss")).click();
  }
});
