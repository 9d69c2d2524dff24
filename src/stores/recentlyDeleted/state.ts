import type { Setlist, SetlistItem } from "@/lib/model/setlist";
import { changeItems } from "@/lib/model/songbook";
import { useDeleted } from "@/stores/deleted";
import { commitAtOnce } from "@/stores/saving";

/** For the callers that do not write through `commit` yet. */
export async function changeDeletedSetlists(
  itemsOf: (setlist: Setlist) => SetlistItem[],
): Promise<void> {
  commitAtOnce(
    changeItems({ setlists: [], deletedSetlists: useDeleted.getState().setlists }, itemsOf),
  );
}

export function changeDeleted<T>(change: () => Promise<T>): Promise<T> {
  return change();
}
