import { FIRST_RUN_SETTINGS, settingsSchema, type Settings } from "@/lib/settings/settings";
import { persistedStore } from "./persisted";

export const useSettings = persistedStore("settings", settingsSchema, FIRST_RUN_SETTINGS);

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
}
