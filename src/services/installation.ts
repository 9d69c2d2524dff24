import type { Installation } from "./installation.types";

/** A phone app is installed already, and the system never clears its documents. */
export function useInstallation(): Installation | null {
  return null;
}

export function install(): void {}

export async function askToKeepSongbook(): Promise<void> {}
