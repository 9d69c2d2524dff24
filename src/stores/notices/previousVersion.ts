import { commitAtOnce } from "@/stores/saving";
import type { DocumentKind } from "@/stores/saving/documentKind";
import { announce } from "./index";

/**
 * Says that a song or setlist was damaged, and that the version before its last save is shown. The
 * damaged file stays until the user saves it again, or keeps that version through the notice.
 */
export function reportPreviousVersion<T>(kind: DocumentKind<T>, id: string, title: string): void {
  async function keep(): Promise<void> {
    const { fallbacks } = await kind.readAll([id]);
    commitAtOnce(fallbacks.map((document) => kind.put(document)));
  }
  announce(
    (t) => t("storage.previousVersion", { title: title || t("setlists.untitled") }),
    "error",
    {
      topic: `previousVersion:${id}`,
      action: { label: (t) => t("storage.keepVersion"), onPress: () => void keep() },
    },
  );
}
