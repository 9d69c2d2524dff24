import { memo, type ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "@/hooks/usePalette";
import type { Ink } from "./AppText";

/** Stroked paths on a 24-unit square. */
const STROKES = {
  back: "M15 5l-7 7 7 7",
  forward: "M9 5l7 7-7 7",
  up: "M5 15l7-7 7 7",
  down: "M5 9l7 7 7-7",
  close: "M6 6l12 12M18 6L6 18",
  plus: "M12 5v14M5 12h14",
  minus: "M5 12h14",
  check: "M5 12.5l4.5 4.5L19 7.5",
  more: "M5 11.5v1M12 11.5v1M19 11.5v1",
  grip: "M5 8h14M5 12h14M5 16h14",
  search: "M17 10.5a6.5 6.5 0 11-13 0 6.5 6.5 0 0113 0zM15.3 15.3L20 20",
  edit: "M4 20l1-4.5L16 4.5a2 2 0 013 0l.5.5a2 2 0 010 3L8.5 19zM14.5 6.5l3 3",
  copy: "M9 9h11v11H9zM15 5.5V4H4v11h1.5",
  trash: "M4 7h16M9.5 7V4h5v3M6.5 7l.8 13h9.4l.8-13M10 11v5M14 11v5",
  import: "M12 4v11M7.5 10.5L12 15l4.5-4.5M5 16v4h14v-4",
  share: "M12 15V4M7.5 8.5L12 4l4.5 4.5M5 13v7h14v-7",
  document: "M6 3h8l4.5 4.5V21H6zM13.5 3v5h5M9.5 13h5.5M9.5 16.5h5.5",
  calendar: "M4 6h16v14H4zM4 10.5h16M8.5 3.5V7M15.5 3.5V7",
  reset: "M5 5v5h5M5.5 10a7 7 0 11.3 5",
  song: "M9 18V6l10-2v12M9 18a2.5 2.5 0 11-5 0 2.5 2.5 0 015 0zM19 16a2.5 2.5 0 11-5 0 2.5 2.5 0 015 0z",
  list: "M9 6h11M9 12h11M9 18h11M4 6h.5M4 12h.5M4 18h.5",
  settings:
    "M4 7h9M18 7h2M4 17h2M11 17h9M18 7a2.5 2.5 0 11-5 0 2.5 2.5 0 015 0zM11 17a2.5 2.5 0 11-5 0 2.5 2.5 0 015 0z",
  play: "M8 5l11 7-11 7z",
  pause: "M8.5 5v14M15.5 5v14",
  note: "M5 4h14v10l-6 6H5zM19 14h-6v6M8.5 8.5h7M8.5 12h3",
  undo: "M9 5L4.5 9.5 9 14M4.5 9.5H14a5 5 0 010 10h-3",
  paste: "M9 5H5.5v16h13V5H15M9 3h6v4H9zM9 12h6M9 16h4",
  cup: "M5 9h11v6a4 4 0 01-4 4H9a4 4 0 01-4-4zM16 10.5h1.5a2.5 2.5 0 010 5H16M8.5 3.5v2M12.5 3.5v2",
  arrange: "M8 19V5M4.5 8.5L8 5l3.5 3.5M16 5v14M12.5 15.5L16 19l3.5-3.5",
  info: "M21 12a9 9 0 11-18 0 9 9 0 0118 0zM12 11v5.5M12 7.5v.3",
  send: "M20.5 3.5L3.5 10l7 3.5 3.5 7zM20.5 3.5l-10 10",
  instrument: "M3.5 5h17v14h-17zM9 5v14M15 5v14M8 5v7.5h2V5M14 5v7.5h2V5",
  tag: "M4 4h7.5l8.5 8.5-7.5 7.5L4 11.5zM8.3 8.3h.2",
  clock: "M21 12a9 9 0 11-18 0 9 9 0 0118 0zM12 7v5l3.5 2",
  segue: "M6 4v7a4 4 0 004 4h9M15 10.5l4.5 4.5-4.5 4.5",
  select: "M21 12a9 9 0 11-18 0 9 9 0 0118 0zM8 12.3l2.8 2.8L16 9.5",
  warning: "M12 4l9 16H3zM12 10v4.5M12 17.2v.2",
  swap: "M5 8h14M15.5 4.5L19 8l-3.5 3.5M19 16H5M8.5 12.5L5 16l3.5 3.5",
  eye: "M2.5 12S6 5.5 12 5.5 21.5 12 21.5 12 18 18.5 12 18.5 2.5 12 2.5 12zM15 12a3 3 0 11-6 0 3 3 0 016 0z",
  timer: "M19.5 13.5a7.5 7.5 0 11-15 0 7.5 7.5 0 0115 0zM10.5 10.5l4.5 3-4.5 3zM9.5 2.5h5",
  flat: "M9 3v17c5-2.5 7.5-5 7.5-7.2 0-2.8-4.5-3-7.5.7",
  sharp: "M9.5 4v17M14.5 3v17M5.5 10.5l13-3M5.5 16.5l13-3",
  slower: "M6 10l6 5 6-5",
  faster: "M6 6.5l6 5 6-5M6 13l6 5 6-5",
  fit: "M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5",
  smaller: "M3 17l4-10 4 10M4.5 13.5h5M15 12h6",
  larger: "M1.5 19L7 5l5.5 14M3.5 14.5h7M15.5 11h7M19 7.5v7",
};

export type Glyph = keyof typeof STROKES;

interface GlyphProps {
  name: Glyph;
  size?: number;
  ink?: Ink;
}

export const Icon = memo(function Icon({ name, size = 22, ink = "ink" }: GlyphProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={STROKES[name]}
        fill="none"
        stroke={usePalette()[ink]}
        strokeWidth={name === "more" ? 3.2 : 2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
