// oxlint-disable-next-line no-restricted-imports
import { deleteSongs } from "@/actions/deleting";

export { flushSaves as finishInterruptedChanges } from "@/stores/saving";

/** For the callers that do not use `deleteSongs` yet. */
export function deleteSong(id: string): Promise<boolean> {
  return deleteSongs([id]);
}
