import * as v from "valibot";
import { create } from "zustand";
import { timestampSchema } from "@/lib/model/song";
import { persistedStore } from "./persisted";

export const useLastBackup = persistedStore(
  "lastBackup",
  v.object({ madeAt: v.nullable(timestampSchema) }),
  { madeAt: null },
);

interface ExportStatus {
  /** It counts songs, and is null while nothing is being exported. */
  progress: { done: number; total: number } | null;
  /** A phone's share sheet does not tell a cancel from a save, so the user is being asked. */
  isBackupInDoubt: boolean;
}

export const useExport = create<ExportStatus>(() => ({ progress: null, isBackupInDoubt: false }));

export function settleBackup(wasSaved: boolean): void {
  useExport.setState({ isBackupInDoubt: false });
  if (wasSaved) useLastBackup.setState({ madeAt: new Date().toISOString() });
}
