import { useState } from "react";
import { exportSongbook } from "@/stores/songs";

/** "Export all songs", on every tier. It reports its own outcome. */
export function useExportSongs(): { exportAll: () => void; exporting: boolean } {
  const [exporting, setExporting] = useState(false);
  function exportAll(): void {
    if (exporting) return;
    setExporting(true);
    void exportSongbook().finally(() => setExporting(false));
  }
  return { exportAll, exporting };
}
