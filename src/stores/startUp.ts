import { loadBundledFonts } from "@/services/fonts";
import { loadEntitlement } from "./entitlement";
import { loadInsights } from "./insights";
import { usePerfStates } from "./perfStates";
import { useSetInPlay } from "./setInPlay";
import { loadSetlists } from "./setlists";
import { applyLanguage, useSettings } from "./settings";
import { loadSongs } from "./songs";

/** Everything that the first frame needs. A part that fails reports itself and stops no other. */
export async function startUp(): Promise<void> {
  await Promise.allSettled([
    loadBundledFonts(),
    useSettings.load().then(applyLanguage).then(loadSongs),
    usePerfStates.load(),
    useSetInPlay.load(),
    loadEntitlement(),
    loadInsights(),
    loadSetlists(),
  ]);
}
