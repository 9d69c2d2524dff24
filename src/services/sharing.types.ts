/** How text left the app. A browser with no share sheet copies it, and the user must be told. */
export type TextShared = "sheet" | "clipboard";

/** What is known of a file once it has been offered. A phone's share sheet does not say. */
export type FileShared = "taken" | "cancelled" | "unknown";
