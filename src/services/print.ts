import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { PrintJob } from "./print.types";

export async function assetAsBase64(module: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).base64();
}

/** Android takes its margins from the `@page` rule. iOS has an option for them, and must not get both. */
function withOneMargin(html: string): string {
  return Platform.OS === "ios" ? html.replace(/^@page\{.*?\}/m, "") : html;
}

/** Renders the HTML to a PDF file and hands that to the share sheet. */
export async function sharePdf({
  name,
  html,
  paper: { width, height, margin },
}: PrintJob): Promise<void> {
  const { uri } = await printToFileAsync({
    html: withOneMargin(html),
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise apply the system's text size, and push words from under their chords.
    textZoom: 100,
  });
  const named = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
