import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { themedStyles } from "@/hooks/usePalette";
import { signed } from "@/lib/music/note";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { Pill, Slot, ToolbarRow } from "./ToolbarParts";

const GAP = 6;

/** Which groups share a row, from the widest screens to the narrowest. */
const ARRANGEMENTS = [
  { from: 720, rows: [["close", "transpose", "capo", "size", "scroll", "sections"]] },
  {
    from: 352,
    rows: [
      ["close", "transpose", "capo"],
      ["sections", "size", "scroll"],
    ],
  },
  {
    from: 0,
    rows: [
      ["transpose", "capo"],
      ["size", "scroll"],
      ["close", "sections"],
    ],
  },
] as const;

function rowsAt(width: number): (typeof ARRANGEMENTS)[number]["rows"] {
  return (ARRANGEMENTS.find(({ from }) => width >= from) ?? ARRANGEMENTS[2]).rows;
}

export function toolbarHeight(width: number): number {
  return rowsAt(width).length * (STAGE_TOUCH_TARGET + GAP) + GAP;
}

/** Each function stays the same between renders, so that a tap redraws only what it changed. */
export interface ToolbarActions {
  close: () => void;
  transposeDown: () => void;
  transposeUp: () => void;
  openKeys: () => void;
  capoDown: () => void;
  capoUp: () => void;
  openCapo: () => void;
  smaller: () => void;
  larger: () => void;
  toggleFit: () => void;
  slower: () => void;
  faster: () => void;
  toggleScroll: () => void;
  openSections: () => void;
}

interface ToolbarProps {
  width: number;
  shift: number;
  capo: number;
  fitted: boolean;
  scrolling: boolean;
  speed: number;
  actions: ToolbarActions;
}

type Part<Props extends keyof ToolbarProps> = Pick<ToolbarProps, Props | "actions">;

const TransposePill = memo(function TransposePill({ shift, actions }: Part<"shift">): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill>
      <Slot
        testID="transpose-down"
        icon="minus"
        label={t("stage.key.down")}
        onPress={actions.transposeDown}
      />
      <Slot
        value={signed(shift)}
        caption={t("stage.key.short")}
        label={t("stage.key.choose")}
        onPress={actions.openKeys}
      />
      <Slot
        testID="transpose-up"
        icon="plus"
        label={t("stage.key.up")}
        onPress={actions.transposeUp}
      />
    </Pill>
  );
});

const CapoPill = memo(function CapoPill({ capo, actions }: Part<"capo">): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill>
      <Slot
        testID="capo-down"
        icon="minus"
        label={t("stage.capo.down")}
        onPress={actions.capoDown}
      />
      <Slot
        value={String(capo)}
        caption={t("stage.capo.short")}
        label={t("stage.capo.choose")}
        onPress={actions.openCapo}
      />
      <Slot testID="capo-up" icon="plus" label={t("stage.capo.up")} onPress={actions.capoUp} />
    </Pill>
  );
});

const SizePill = memo(function SizePill({ fitted, actions }: Part<"fitted">): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill>
      <Slot icon="smaller" label={t("stage.size.smaller")} onPress={actions.smaller} />
      <Slot
        icon="fit"
        role="switch"
        aria-checked={fitted}
        inverted={fitted}
        label={t("stage.size.fit")}
        onPress={actions.toggleFit}
      />
      <Slot icon="larger" label={t("stage.size.larger")} onPress={actions.larger} />
    </Pill>
  );
});

const ScrollPill = memo(function ScrollPill({
  scrolling,
  speed,
  actions,
}: Part<"scrolling" | "speed">): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill>
      <Slot icon="minus" label={t("stage.scroll.slower")} onPress={actions.slower} />
      <Slot
        testID="auto-scroll"
        icon={scrolling ? "pause" : "play"}
        inverted={scrolling}
        caption={t("stage.scroll.speed", { speed })}
        label={t(scrolling ? "stage.scroll.pause" : "stage.scroll.play")}
        onPress={actions.toggleScroll}
      />
      <Slot icon="plus" label={t("stage.scroll.faster")} onPress={actions.faster} />
    </Pill>
  );
});

export const Toolbar = memo(function Toolbar(props: ToolbarProps): ReactElement {
  const { width, shift, capo, fitted, scrolling, speed, actions } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const single = useMemo(
    () => ({
      close: (
        <Pill key="close">
          <Slot icon="close" label={t("stage.close")} onPress={actions.close} />
        </Pill>
      ),
      sections: (
        <Pill key="sections">
          <Slot icon="list" label={t("stage.sections")} onPress={actions.openSections} />
        </Pill>
      ),
    }),
    [t, actions],
  );
  const groups = {
    ...single,
    transpose: <TransposePill key="transpose" shift={shift} actions={actions} />,
    capo: <CapoPill key="capo" capo={capo} actions={actions} />,
    size: <SizePill key="size" fitted={fitted} actions={actions} />,
    scroll: <ScrollPill key="scroll" scrolling={scrolling} speed={speed} actions={actions} />,
  };
  return (
    <View role="toolbar" style={styles.toolbar}>
      {rowsAt(width).map((names) => (
        <ToolbarRow key={names[0]}>{names.map((name) => groups[name])}</ToolbarRow>
      ))}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  toolbar: { paddingVertical: GAP, gap: GAP, backgroundColor: palette.page },
}));
