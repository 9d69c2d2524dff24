/** How text left the app. A browser with no share sheet copies it, and the user must be told. */
export type TextShared = "sheet" | "clipboard";
