import { Asset } from "expo-asset";
import { FONT_ASSET } from "@/themes/fonts";
import type { PrintJob } from "./print.types";

const FRAME_ID = "print-frame";

async function fetchAsBase64(module: number): Promise<string> {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
  const reader = new FileReader();
  reader.readAsDataURL(await response.blob());
  await new Promise((resolve, reject) =>
    Object.assign(reader, { onload: resolve, onerror: reject }),
  );
  return String(reader.result).replace(/^.*?,/, "");
}

/** The first Japanese song may arrive with no network. It then prints in the system's font. */
export function assetAsBase64(module: number): Promise<string> {
  const fetching = fetchAsBase64(module);
  return module === FONT_ASSET.japanese ? fetching.catch(() => "") : fetching;
}

/** Opens the browser's print dialog on the HTML. The frame stays, since printing may outlast the call. */
export async function sharePdf({ name, html }: PrintJob): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: FRAME_ID,
    title: name,
    srcdoc: html,
    inert: true,
  });
  frame.style.cssText = "position:fixed;width:0;height:0;border:0";
  await new Promise((onload) => document.body.append(Object.assign(frame, { onload })));
  const printed = frame.contentWindow as Window;
  await Promise.allSettled([...printed.document.fonts].map((font) => font.load()));
  printed.print();
}
