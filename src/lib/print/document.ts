import escapeHtml from "escape-html";
import type { Face } from "@/lib/layout/faces";
import { LABEL_PADDING, LEAST_SYMBOL_GAP } from "@/lib/layout/proportions";
import { printableArea, type Paper } from "./paper";

interface EmbeddedFont {
  face: Face;
  base64: string;
}

interface DocumentParts {
  title: string;
  language: string;
  paper: Paper;
  sections: string;
  fonts: EmbeddedFont[];
}

/** Nothing in the document may run, or reach the network. */
const POLICY = "default-src 'none'; font-src data:; style-src 'unsafe-inline'";

/** Dark inks, and outlines for boxes, since printouts are often monochrome or photocopied. */
const LOOK = `
html{-webkit-text-size-adjust:none;text-size-adjust:none}
body{margin:0;color:#000;background:#fff;font-kerning:none;font-variant-ligatures:none;text-rendering:geometricPrecision}
.page+.page,section+section{page-break-before:always}
header,h1,p,aside,footer,h2{margin:0;font-weight:400;overflow-wrap:anywhere}
header{padding-bottom:4px;margin-bottom:6px;border-bottom:1px solid #000}
h2{margin-top:6px;text-align:center;outline:1px solid #000;outline-offset:-1px}
footer{margin-top:2px;color:#333}
hr{margin:0;position:relative;top:.15em;border:0;border-top:1px solid #555}
mark{background:none;color:inherit;text-decoration:underline;text-decoration-thickness:2px}
.columns{display:grid;margin-top:8px}
.columns>div{grid-area:1/1;min-width:0}
.row{position:relative;white-space:pre;page-break-inside:avoid}
.chorus::before{content:"";position:absolute;left:0;top:0;bottom:0;border-left:4px solid #000}
.cells{display:grid;width:max-content}
.cells>div,bdi{display:flex}
.over{box-sizing:border-box;padding-inline-end:${LEAST_SYMBOL_GAP}em}
.over:empty{padding:0}
.boxed{padding:0 ${LABEL_PADDING}em;border-radius:5px;outline:1px solid #000;outline-offset:-1px}
.hyphen{flex:1;width:0;text-align:center}
.chord,.raised{color:#0a2f8c}
.raised{margin-top:-.25em}
.comment,.mark,.sounding{color:#333}
.untransposed{text-decoration:underline}`;

/** expo-print does not wait for fonts, so text must not be invisible while one loads. */
function fontRules({ face, base64 }: EmbeddedFont): string {
  return `@font-face{font-family:songbook-${face};font-display:swap;src:url(data:font/otf;base64,${base64})}
.${face}{font-family:songbook-${face},sans-serif}`;
}

export function printDocument({ title, language, paper, sections, fonts }: DocumentParts): string {
  // The body's fixed width lets a print engine with another scale shrink the page, and not cut it.
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>${escapeHtml(title)}</title>
<style>
${fonts.map(fontRules).join("\n")}
@page{size:${paper.width}pt ${paper.height}pt;margin:${paper.margin}pt}
body{width:${printableArea(paper).width}px}${LOOK}
</style>
${sections}
</html>`;
}
