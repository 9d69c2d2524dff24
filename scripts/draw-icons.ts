/** npm run icons: draws the app's icons and splash into assets/icons and public/icons. */
import { chromium } from "@playwright/test";
import { DARK, LIGHT, type Palette } from "../src/themes/palette";
import { findBrowser } from "./find-browser";

interface Picture {
  path: string;
  pixels: number;
  /** The share of the picture's side that the mark takes. */
  scale: number;
  inks: Pick<Palette, "chord" | "lyric">;
  ground?: string;
}

/** Android's launcher may crop an adaptive icon to a circle of 61% of its side. */
const ADAPTIVE_SCALE = 0.44;

const PICTURES: Picture[] = [
  { path: "assets/icons/app", pixels: 1024, scale: 0.64, inks: DARK, ground: DARK.page },
  { path: "assets/icons/adaptive", pixels: 1024, scale: ADAPTIVE_SCALE, inks: DARK },
  {
    path: "assets/icons/monochrome",
    pixels: 1024,
    scale: ADAPTIVE_SCALE,
    inks: { ...DARK, chord: DARK.lyric },
  },
  { path: "assets/icons/splash-light", pixels: 768, scale: 0.64, inks: LIGHT },
  { path: "assets/icons/splash-dark", pixels: 768, scale: 0.64, inks: DARK },
  { path: "public/icons/192", pixels: 192, scale: 0.64, inks: DARK, ground: DARK.page },
  { path: "public/icons/512", pixels: 512, scale: 0.64, inks: DARK, ground: DARK.page },
  { path: "public/icons/maskable", pixels: 512, scale: 0.54, inks: DARK, ground: DARK.page },
];

/** The chord G7 over two lines of words, on a square of 100. */
function svgOf({ pixels, scale, inks, ground = "none" }: Picture): string {
  const side = 100 / scale;
  const corner = (100 - side) / 2;
  return `<svg width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${side} ${side}">
    <rect x="${corner}" y="${corner}" width="${side}" height="${side}" fill="${ground}" />
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M45.5 13.5A23 23 0 1 0 52.4 33H33" stroke="${inks.chord}" stroke-width="12" />
      <path d="M69 6h25L79 38" stroke="${inks.chord}" stroke-width="10" />
      <path d="M6 75h50m18 0h20M6 94h22m18 0h28" stroke="${inks.lyric}" stroke-width="10" />
    </g>
  </svg>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findBrowser() });
  const page = await browser.newPage();
  for (const picture of PICTURES) {
    await page.setContent(svgOf(picture));
    await page.locator("svg").screenshot({
      path: `${picture.path}.png`,
      omitBackground: picture.ground === undefined,
    });
  }
  await browser.close();
}

void main();
