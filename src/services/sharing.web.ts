import type { TextShared } from "./sharing.types";

/** Long enough for the browser to have started the download. */
const DOWNLOAD_START_MS = 60_000;

export async function shareFile(name: string, text: string, mimeType: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export async function shareText(text: string): Promise<TextShared> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return "clipboard";
  }
  await navigator.share({ text }).catch((error: Error) => {
    // Closing the sheet is no failure.
    if (error.name !== "AbortError") throw error;
  });
  return "sheet";
}
