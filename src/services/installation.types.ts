/** How safe the app and its songs are in a browser. */
export interface Installation {
  /** How this browser installs the app. Null once it is installed. */
  way: "button" | "shareMenu" | "browserMenu" | null;
  /** The app's files are kept, so it starts with no network. */
  worksOffline: boolean;
  /** The browser was asked to keep the songbook, and made no promise. */
  mayBeCleared: boolean;
}
