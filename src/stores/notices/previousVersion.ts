import { announce } from "./index";

/**
 * Says that a song or setlist was damaged, and that the version before its last save is shown. The
 * damaged file stays until the user saves it again, or keeps that version through the notice.
 */
export function reportPreviousVersion(
  id: string,
  title: string,
  keep: () => Promise<unknown>,
): void {
  announce(
    (t) => t("storage.previousVersion", { title: title || t("setlists.untitled") }),
    "error",
    {
      topic: `previousVersion:${id}`,
      // If the save fails, the file is still damaged and the notice comes back when it is next read.
      action: {
        label: (t) => t("storage.keepVersion"),
        onPress: () => void keep().catch(() => undefined),
      },
    },
  );
}
