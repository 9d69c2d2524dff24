/* oxlint-disable */
// Its callers are moving to these modules.
import { sendSongs } from "@/actions/exporting";

export * from "@/actions/exporting";
export * from "@/stores/exportStatus";
export const sendSong = (id: string): Promise<void> => sendSongs([id]);
