export interface Palette {
  scheme: "light" | "dark";
  page: string;
  card: string;
  sheet: string;
  /** Behind idle chips, fields and round buttons. */
  well: string;
  outline: string;
  ink: string;
  faintInk: string;
  /** On a fill of `ink`, as in a selected chip, or of `danger`. */
  reversedInk: string;
  danger: string;
  scrim: string;
  /** The stage's colours. Each keeps a contrast of 7:1 or better against `page`. */
  lyric: string;
  chord: string;
  aside: string;
  alarm: string;
}

export const LIGHT: Palette = {
  scheme: "light",
  page: "#ffffff",
  card: "#ffffff",
  sheet: "#ffffff",
  well: "#f2f1f0",
  outline: "#dcd9d6",
  ink: "#1c1917",
  faintInk: "#6f6863",
  reversedInk: "#ffffff",
  danger: "#c81e1e",
  scrim: "#000000",
  lyric: "#000000",
  chord: "#0b44c2",
  aside: "#4a4541",
  alarm: "#a31515",
};

export const DARK: Palette = {
  scheme: "dark",
  page: "#000000",
  card: "#1c1c1e",
  sheet: "#141416",
  well: "#2a2a2d",
  outline: "#38383c",
  ink: "#f9fafb",
  faintInk: "#9ca3af",
  reversedInk: "#000000",
  danger: "#f87171",
  scrim: "#000000",
  lyric: "#ffffff",
  chord: "#ffc83d",
  aside: "#c3c8d0",
  alarm: "#ff8a8a",
};
