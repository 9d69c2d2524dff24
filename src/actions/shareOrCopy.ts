import { shareText } from "@/services/sharing";
import { announce } from "@/stores/notices";

/** Shares text, and says so when it was copied instead or could not leave at all. */
export async function shareOrCopy(text: string): Promise<void> {
  try {
    if ((await shareText(text)) === "clipboard") announce((t) => t("setlists.copied"));
  } catch {
    announce((t) => t("setlists.shareFailed"), "error");
  }
}
