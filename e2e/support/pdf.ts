import { writeFileSync } from "node:fs";
import { getDocumentProxy } from "unpdf";
import { button, wordsIn } from "./app";

/** Runs `act`, and returns the HTML that the app then asks the browser to print. */
async function htmlPrintedBy(page, act) {
  const job = await page.evaluateHandle(() => ({
    html: new Promise((resolve) => {
      const standIn = ({ target }) => {
        if (target.contentWindow) target.contentWindow.print = () => resolve(target.srcdoc);
      };
      document.addEventListener("load", standIn, true);
    }),
  }));
  await act();
  return job.evaluate(({ html }) => html);
}

/** The font draws some kanji and their radicals with one glyph, which PDF.js reads as the radical. */
const asKanji = (text) => text.replace(/[\u2f00-\u2fdf]/g, (radical) => radical.normalize("NFKC"));

/** A page's runs of text, gathered into lines from the top down. */
function linesOf(items) {
  const byBaseline = new Map();
  for (const { str, transform, width } of items.filter((item) => item.str.trim())) {
    const y = Math.round(transform[5]);
    byBaseline.set(y, [
      ...(byBaseline.get(y) ?? []),
      { text: asKanji(str), x: transform[4], width },
    ]);
  }
  const spaced = (run, index, runs) => {
    const before = runs[index - 1];
    return (before && run.x - before.x - before.width > 1.5 ? " " : "") + run.text;
  };
  return [...byBaseline]
    .sort(([above], [below]) => below - above)
    .map(([, runs]) => ({ runs, text: runs.map(spaced).join("") }));
}

/**
 * Prints in Chromium what `act` makes the app print, and reads the PDF back. With PDF_COPY set to a
 * path, the file is also saved there.
 */
export async function pdfPrintedBy(page, act) {
  const html = await htmlPrintedBy(page, act);
  const printer = await page.context().newPage();
  await printer.setContent(html);
  await printer.evaluate(() => document.fonts.ready);
  const sections = await printer.locator("section").count();
  const bytes = await printer.pdf({ preferCSSPageSize: true });
  await printer.close();
  if (process.env.PDF_COPY) writeFileSync(process.env.PDF_COPY, bytes);

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const sheet = await pdf.getPage(number);
    const lines = linesOf((await sheet.getTextContent()).items);
    const size = sheet.view.slice(2).map(Math.round);
    pages.push({ size, lines: lines.map(({ text }) => text), runs: lines.map(({ runs }) => runs) });
  }
  return { html, sections, pages };
}

export const exportedPdf = (page, t = wordsIn("en")) =>
  pdfPrintedBy(page, () => button(page, t("setlists.exportPdf")).click());
