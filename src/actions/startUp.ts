import { loadBundledFonts } from "@/services/fonts";
import { findWaitingUpdate } from "@/services/offline";
import { claimSongbook } from "@/services/songbookLock";
import { useEditorDrafts } from "@/stores/editorDrafts";
import { loadEntitlement } from "@/stores/entitlement";
import { loadInsights } from "@/stores/insights";
import { abandonSaving, stopSaving } from "@/stores/saving";
import { useSetInPlay } from "@/stores/setInPlay";
import { applyLanguage, useSettings } from "@/stores/settings";
import { loadSongbook } from "./loadSongbook";

/** A set or an edit that a reload cut short goes on in the version that it began in. */
function wasInterrupted(): boolean {
  const drafts = Object.keys(useEditorDrafts.getState());
  return useSetInPlay.getState().place !== null || drafts.length > 0;
}

/**
 * Loads everything that the first frame needs. A part that fails reports itself and stops no other.
 * Resolves to false if another tab has the songbook. `onLost` is called if one takes it later.
 */
export async function startUp(onLost: () => void): Promise<boolean> {
  const fonts = loadBundledFonts().catch(() => {});
  const update = findWaitingUpdate().catch(() => null);
  const ours = await claimSongbook({ stopSaving, abandonSaving, onLost });
  const language = useSettings.load().then(applyLanguage);
  const look = Promise.allSettled([fonts, language]);
  if (!ours) return look.then(() => false);
  await Promise.allSettled([
    look,
    language.then(loadSongbook),
    useSetInPlay.load(),
    useEditorDrafts.load(),
    loadEntitlement(),
    loadInsights(),
  ]);
  const restartInUpdate = await update;
  if (restartInUpdate && !wasInterrupted()) await restartInUpdate();
  return true;
}
