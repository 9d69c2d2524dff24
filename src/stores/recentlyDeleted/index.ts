export { isStillDeleted } from "./isStillDeleted";
export { deleteSetlist, removeUnreadableSetlist, restoreSetlist } from "./setlists";
export { deleteSong, finishInterruptedChanges, removeUnreadableSong, restoreSong } from "./songs";
export { emptyDeleted, loadDeleted, useDeleted } from "./state";
