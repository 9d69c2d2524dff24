import { dayOf } from "@/lib/language/days";
import { exportSongs } from "@/lib/transfer/exportSongs";
import { shareFile } from "@/services/sharing";
import { announce } from "@/stores/notices";
import { songOrder } from "./listing";
import { songDocuments } from "./state";

/** Shares every song as one ChordPro file, read from the documents and never from the index. */
export async function exportSongbook(): Promise<void> {
  try {
    const { documents, unreadable } = await songDocuments.readAll();
    const count = unreadable.length;
    if (count > 0) announce((t) => t("songs.export.incomplete", { count }), "error");
    else if (documents.length === 0) announce((t) => t("songs.export.nothing"));
    if (documents.length === 0) return;
    const text = exportSongs(documents.sort(songOrder()));
    await shareFile(`songbook-${dayOf(new Date())}.cho`, text, "text/plain");
  } catch {
    announce((t) => t("songs.export.failed"), "error");
  }
}
