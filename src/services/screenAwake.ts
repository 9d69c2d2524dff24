import { useKeepAwake } from "expo-keep-awake";

/** Keeps the screen on for as long as the calling component is mounted. */
export function useScreenAwake(): void {
  // Android rejects the release when its activity has already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
