/** xvfb-run -a npx tsx scripts/check-webkit.ts: plays a song from dist/ in WebKitGTK. */
import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";
import { eventually, withWebKit, type WebKitPage } from "./webkit-driver";

const SONG = `{title: Lanterns}\n{key: G}\n${"[G]Lanterns on the [D]water\n".repeat(80)}`;
const PAGE_DOWN = "\ue00f";
const SONG_ROW = '//*[@data-testid="song-row"][contains(., "Lanterns")]';

const DROP_FILE = `
  const dataTransfer = new DataTransfer();
  dataTransfer.items.add(new File([arguments[0]], "lanterns.cho"));
  return !dispatchEvent(new DragEvent("drop", { dataTransfer, cancelable: true }));`;
const CHART = `document.querySelector('[data-testid="chart"]')`;
const FIRST_CHORD = `${CHART}.querySelector('[data-testid="chart-chord"]').textContent`;

async function playSong(page: WebKitPage, url: string, stopServer: () => void): Promise<void> {
  const becomes = (expression: string, wanted: unknown): Promise<void> =>
    eventually(async () => assert.equal(await page.run(`return ${expression}`), wanted));

  await page.send("window/rect", { width: 420, height: 900 });
  await page.send("url", { url });
  await eventually(async () => assert.ok(await page.run(DROP_FILE, SONG)));
  await page.click('//*[@role="dialog"]//button[. = "Done"]');
  await page.click(SONG_ROW);
  await becomes(FIRST_CHORD, "G");
  await page.click('//*[@data-testid="transpose-up"]');
  await becomes(FIRST_CHORD, "A♭");

  const actions = ["keyDown", "keyUp"].map((type) => ({ type, value: PAGE_DOWN }));
  await page.send("actions", { actions: [{ type: "key", id: "pedal", actions }] });
  await becomes(`${CHART}.scrollTop > ${CHART}.clientHeight / 2`, true);

  await becomes("navigator.serviceWorker.controller?.state", "activated");
  stopServer();
  await page.send("refresh");
  await page.click(SONG_ROW);
  await becomes(FIRST_CHORD, "A♭");
}

async function main(): Promise<void> {
  const server = createServer(sirv("dist"));
  const stopServer = (): void => server.close().closeAllConnections();
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  await withWebKit((page) => playSong(page, url, stopServer)).finally(stopServer);
  console.log("WebKitGTK: a song imports, opens, transposes, pages, and is still there offline.");
}

void main();
