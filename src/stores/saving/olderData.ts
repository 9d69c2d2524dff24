import { create } from "zustand";

/** True from the time that a read meets an earlier format until the upgrade has run. */
export const useOlderData = create<boolean>(() => false);

/** The keys of AsyncStorage that the upgrade has yet to store again, each with its format. */
export const olderKeys = new Map<string, number>();
