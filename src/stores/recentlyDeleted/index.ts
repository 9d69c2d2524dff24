export { deleteSetlist, removeUnreadableSetlist, restoreSetlist } from "./setlists";
export { deleteSong, finishInterruptedChanges, removeUnreadableSong, restoreSong } from "./songs";
export { emptyDeleted, isStillDeleted, loadDeleted, useDeleted } from "./state";
