import { getStringAsync } from "expo-clipboard";

/** The clipboard's text. It is empty when there is none, or when the user does not allow reading it. */
export function readClipboard(): Promise<string> {
  return getStringAsync().catch(() => "");
}
