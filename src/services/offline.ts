/** A phone app holds all of its own files, and its store updates it. */
export function keepAppOffline(): void {}

export async function findWaitingUpdate(): Promise<(() => Promise<void>) | null> {
  return null;
}
