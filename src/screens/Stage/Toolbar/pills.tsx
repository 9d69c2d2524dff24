import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import useLatestCallback from "use-latest-callback";
import { signed } from "@/lib/music/note";
import { stepCapo, stepTranspose, type KeyTarget } from "@/stores/keyActions";
import { nudgeSpeed, resize, STEP, useSpeedFactor } from "../sizeAndSpeed";
import { openKeySheet, openSheet, toggleAutoScroll, useStage } from "../stageStore";
import { Pill, ToolButton } from "./Pill";

const openCapoSheet = (): void => openSheet({ name: "capo" });
const openMenu = (): void => openSheet({ name: "menu" });

export const ClosePill = memo(function ClosePill(props: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill>
      <ToolButton icon="close" label={t("stage.close")} onPress={props.onClose} />
    </Pill>
  );
});

export const MenuPill = memo(function MenuPill(): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill>
      <ToolButton icon="more" label={t("common.more")} onPress={openMenu} />
    </Pill>
  );
});

interface KeyPillProps {
  value: number;
  /** The song as it is at the moment of a tap. */
  target: () => KeyTarget;
}

/** It has the colour of the chords and the key, which are what it changes. */
export const TransposePill = memo(function TransposePill({
  value,
  target,
}: KeyPillProps): ReactElement {
  const { t } = useTranslation();
  const down = useLatestCallback(() => stepTranspose(target(), -1));
  const up = useLatestCallback(() => stepTranspose(target(), 1));
  return (
    <Pill>
      <ToolButton
        testID="transpose-down"
        icon="flat"
        sign="minus"
        ink="chord"
        label={t("stage.key.down")}
        onPress={down}
      />
      <ToolButton
        value={signed(value)}
        caption={t("stage.key.transpose")}
        ink="chord"
        label={t("stage.key.choose")}
        onPress={openKeySheet}
      />
      <ToolButton
        testID="transpose-up"
        icon="sharp"
        sign="plus"
        ink="chord"
        label={t("stage.key.up")}
        onPress={up}
      />
    </Pill>
  );
});

export const CapoPill = memo(function CapoPill({ value, target }: KeyPillProps): ReactElement {
  const { t } = useTranslation();
  const down = useLatestCallback(() => stepCapo(target(), -1));
  const up = useLatestCallback(() => stepCapo(target(), 1));
  return (
    <Pill>
      <ToolButton testID="capo-down" icon="minus" label={t("stage.capo.down")} onPress={down} />
      <ToolButton
        value={String(value)}
        caption={t("stage.capo.short")}
        label={t("stage.capo.choose")}
        onPress={openCapoSheet}
      />
      <ToolButton testID="capo-up" icon="plus" label={t("stage.capo.up")} onPress={up} />
    </Pill>
  );
});

export interface ChartSize {
  /** The size on screen, fitted or not. */
  fontScale: number;
  fitted: boolean;
  toggleFit: () => void;
}

export const SizePill = memo(function SizePill(
  props: ChartSize & { songId: string },
): ReactElement {
  const { songId, fontScale, fitted, toggleFit } = props;
  const { t } = useTranslation();
  const smaller = useLatestCallback(() => resize(songId, fontScale, fontScale - STEP));
  const larger = useLatestCallback(() => resize(songId, fontScale, fontScale + STEP));
  return (
    <Pill>
      <ToolButton icon="smaller" label={t("stage.size.smaller")} onPress={smaller} />
      <ToolButton
        icon="fit"
        role="switch"
        aria-checked={fitted}
        inverted={fitted}
        label={t("stage.size.fit")}
        onPress={toggleFit}
      />
      <ToolButton icon="larger" label={t("stage.size.larger")} onPress={larger} />
    </Pill>
  );
});

export const ScrollPill = memo(function ScrollPill({ songId }: { songId: string }): ReactElement {
  const { t } = useTranslation();
  const playing = useStage(({ autoScroll }) => autoScroll === "playing");
  const speed = useSpeedFactor(songId);
  const slower = useLatestCallback(() => nudgeSpeed(songId, -STEP));
  const faster = useLatestCallback(() => nudgeSpeed(songId, STEP));
  return (
    <Pill>
      <ToolButton icon="slower" label={t("stage.scroll.slower")} onPress={slower} />
      <ToolButton
        testID="auto-scroll"
        icon={playing ? "pause" : "play"}
        inverted={playing}
        caption={t("stage.scroll.speed", { speed })}
        label={t(playing ? "stage.scroll.pause" : "stage.scroll.play")}
        onPress={toggleAutoScroll}
      />
      <ToolButton icon="faster" label={t("stage.scroll.faster")} onPress={faster} />
    </Pill>
  );
});
