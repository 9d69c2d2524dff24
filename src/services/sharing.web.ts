import type { FileShared, TextShared } from "./sharing.types";

/** Long enough for the browser to have started the download. */
const DOWNLOAD_START_MS = 60_000;

function isCancel(error: unknown): boolean {
  return (error as Error).name === "AbortError";
}

function download(file: File): FileShared {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return "taken";
}

/** Uses the system's share sheet where it takes the file, and a download elsewhere. */
export async function shareFile(name: string, text: string, type: string): Promise<FileShared> {
  const file = new File([text], name, { type });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  try {
    await navigator.share({ files: [file] });
    return "taken";
  } catch (error) {
    // Chrome says that it can share any file, and then refuses an ending that is not on its list.
    return isCancel(error) ? "cancelled" : download(file);
  }
}

/** A computer's share sheet cannot save a file, so there a file to keep is downloaded. */
export async function saveFile(name: string, text: string, type: string): Promise<FileShared> {
  const onComputer = !matchMedia("(pointer: coarse)").matches;
  return onComputer ? download(new File([text], name, { type })) : shareFile(name, text, type);
}

export async function shareText(text: string): Promise<TextShared> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return "clipboard";
  }
  await navigator.share({ text }).catch((error) => {
    if (!isCancel(error)) throw error;
  });
  return "sheet";
}
