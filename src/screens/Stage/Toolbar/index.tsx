import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { KeyTarget } from "@/actions/changeKey";
import { usesCapo } from "@/lib/chart/parts";
import type { SongInKey } from "@/lib/chart/songInKey";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";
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
  /** The song that the toolbar shows, which may be a paint behind the one that `target` gives. */
  songInKey: SongInKey;
  target: () => KeyTarget;
  width: number;
  onClose: () => void;
}

export const Toolbar = memo(function Toolbar(props: ToolbarProps): ReactElement {
  const { songInKey, target, width, onClose, ...size } = props;
  const { song, notation, keyAndCapo } = songInKey;
  const rows = rowsAt(width);
  // Where two rows line up, the missing capo's place stays empty, so that no other button moves.
  const noCapo = rows.length === 2 && <View key="capo" style={styles.emptyPlace} />;
  const pills = {
    close: <ClosePill key="close" onClose={onClose} />,
    transpose: <TransposePill key="transpose" value={keyAndCapo.shift} target={target} />,
    capo: usesCapo(notation.part) ? (
      <CapoPill key="capo" value={keyAndCapo.capo} target={target} />
    ) : (
      noCapo
    ),
    size: <SizePill key="size" songId={song.id} {...size} />,
    scroll: <ScrollPill key="scroll" songId={song.id} timed={song.timing !== null} />,
    menu: <MenuPill key="menu" />,
  };
  return (
    <View role="toolbar" style={styles.toolbar}>
      {rows.map((names) => (
        <View key={names[0]} style={styles.row}>
          {names.map((name) => pills[name])}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { paddingVertical: GAP, gap: GAP },
  row: { flexDirection: "row", justifyContent: "space-evenly" },
  emptyPlace: { width: 3 * STAGE_TOUCH_TARGET },
});
