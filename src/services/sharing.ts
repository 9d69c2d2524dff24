import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { TextShared } from "./sharing.types";

/** Hands text to the share sheet as a file. `name` must be a plain file name. */
export async function shareFile(name: string, text: string, mimeType: string): Promise<void> {
  // The file stays in the cache: on Android the receiving app reads it after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function shareText(text: string): Promise<TextShared> {
  await Share.share({ message: text });
  return "sheet";
}
