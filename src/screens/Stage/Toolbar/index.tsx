import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";
import type { Tuning } from "../retune";
import {
  CapoPill,
  ClosePill,
  MenuPill,
  ScrollPill,
  SizePill,
  TransposePill,
  type ChartSize,
} from "./pills";

const GAP = 6;

/** Which pills share a row, from the widest screens to the narrowest. */
const ARRANGEMENTS = [
  { from: 720, rows: [["close", "transpose", "capo", "size", "scroll", "menu"]] },
  {
    from: 352,
    rows: [
      ["close", "transpose", "capo"],
      ["menu", "size", "scroll"],
    ],
  },
  {
    from: 0,
    rows: [
      ["transpose", "capo"],
      ["size", "scroll"],
      ["close", "menu"],
    ],
  },
] as const;

function rowsAt(width: number): (typeof ARRANGEMENTS)[number]["rows"] {
  return (ARRANGEMENTS.find(({ from }) => width >= from) ?? ARRANGEMENTS[2]).rows;
}

export function toolbarHeight(width: number): number {
  return rowsAt(width).length * (STAGE_TOUCH_TARGET + GAP) + GAP;
}

interface ToolbarProps extends ChartSize {
  songInKey: Tuning;
  width: number;
  onClose: () => void;
}

export function Toolbar({ songInKey, width, onClose, ...size }: ToolbarProps): ReactElement {
  const songId = songInKey.song.id;
  const pills = {
    close: <ClosePill key="close" onClose={onClose} />,
    transpose: <TransposePill key="transpose" songInKey={songInKey} />,
    capo: <CapoPill key="capo" songInKey={songInKey} />,
    size: <SizePill key="size" songId={songId} {...size} />,
    scroll: <ScrollPill key="scroll" songId={songId} />,
    menu: <MenuPill key="menu" />,
  };
  return (
    <View role="toolbar" style={styles.toolbar}>
      {rowsAt(width).map((names) => (
        <View key={names[0]} style={styles.row}>
          {names.map((name) => pills[name])}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingVertical: GAP, gap: GAP },
  row: { flexDirection: "row", justifyContent: "space-evenly" },
});
