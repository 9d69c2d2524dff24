import { loadBundledFonts } from "@/services/fonts";
import { applyLanguage } from "./language";
import { usePerfStates } from "./perfStates";
import { useSettings } from "./settings";

/** Everything that the first frame needs. A part that fails reports itself and stops no other. */
export async function startUp(): Promise<void> {
  await Promise.allSettled([
    loadBundledFonts(),
    useSettings.load().then(applyLanguage),
    usePerfStates.load(),
  ]);
}
