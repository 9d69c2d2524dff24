import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { dayOf } from "@/lib/language/days";

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Today's calendar day, read again whenever the app comes back to the front. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, () => dayOf(new Date()));
}
