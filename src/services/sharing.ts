import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { FileShared, TextShared } from "./sharing.types";

/** Hands text to the share sheet as a file. `name` must be a plain file name. */
export async function shareFile(name: string, text: string, mimeType: string): Promise<FileShared> {
  // The file stays in the cache: on Android the receiving app reads it after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.write(text);
  // On both systems this resolves in the same way whether or not the user cancels.
  await shareAsync(file.uri, { mimeType });
  return "unknown";
}

/** Offers a file that the user means to keep. A phone saves files through its share sheet. */
export const saveFile = shareFile;

export async function shareText(text: string): Promise<TextShared> {
  await Share.share({ message: text });
  return "sheet";
}
