import { memo, type ReactElement } from "react";
import useLatestCallback from "use-latest-callback";
import { stepCapo, stepTranspose, type KeyTarget } from "@/actions/changeKey";
import { translatedWords } from "@/hooks/translatedWords";
import { signed } from "@/lib/music/note";
import { nudgeSpeed, resize, STEP, useSpeedFactor } from "../sizeAndSpeed";
import { openKeySheet, openSheet, toggleAutoScroll, useStage } from "../stageStore";
import { Pill, ToolButton } from "./Pill";

const useWords = translatedWords((t) => {
  const speeds: Record<number, string> = {};
  return {
    close: t("stage.close"),
    more: t("common.more"),
    transposeDown: t("stage.key.down"),
    transpose: t("stage.key.transpose"),
    chooseKey: t("stage.key.choose"),
    transposeUp: t("stage.key.up"),
    capoDown: t("stage.capo.down"),
    capo: t("stage.capo.short"),
    chooseCapo: t("stage.capo.choose"),
    capoUp: t("stage.capo.up"),
    smaller: t("stage.size.smaller"),
    fit: t("stage.size.fit"),
    larger: t("stage.size.larger"),
    slower: t("stage.scroll.slower"),
    faster: t("stage.scroll.faster"),
    pause: t("stage.scroll.pause"),
    play: t("stage.scroll.play"),
    playTimed: t("timing.play"),
    speed: (speed: number) => (speeds[speed] ??= t("stage.scroll.speed", { speed })),
  };
});

const openCapoSheet = (): void => openSheet({ name: "capo" });
const openMenu = (): void => openSheet({ name: "menu" });

export const ClosePill = memo(function ClosePill(props: { onClose: () => void }): ReactElement {
  const words = useWords();
  return (
    <Pill>
      <ToolButton icon="close" label={words.close} onPress={props.onClose} />
    </Pill>
  );
});

export const MenuPill = memo(function MenuPill(): ReactElement {
  const words = useWords();
  return (
    <Pill>
      <ToolButton icon="more" label={words.more} onPress={openMenu} />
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
  const words = useWords();
  const down = useLatestCallback(() => stepTranspose(target(), -1));
  const up = useLatestCallback(() => stepTranspose(target(), 1));
  return (
    <Pill>
      <ToolButton
        testID="transpose-down"
        icon="flat"
        sign="minus"
        ink="chord"
        label={words.transposeDown}
        onPress={down}
      />
      <ToolButton
        value={signed(value)}
        caption={words.transpose}
        ink="chord"
        label={words.chooseKey}
        onPress={openKeySheet}
      />
      <ToolButton
        testID="transpose-up"
        icon="sharp"
        sign="plus"
        ink="chord"
        label={words.transposeUp}
        onPress={up}
      />
    </Pill>
  );
});

export const CapoPill = memo(function CapoPill({ value, target }: KeyPillProps): ReactElement {
  const words = useWords();
  const down = useLatestCallback(() => stepCapo(target(), -1));
  const up = useLatestCallback(() => stepCapo(target(), 1));
  return (
    <Pill>
      <ToolButton testID="capo-down" icon="minus" label={words.capoDown} onPress={down} />
      <ToolButton
        value={String(value)}
        caption={words.capo}
        label={words.chooseCapo}
        onPress={openCapoSheet}
      />
      <ToolButton testID="capo-up" icon="plus" label={words.capoUp} onPress={up} />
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
  const words = useWords();
  const smaller = useLatestCallback(() => resize(songId, fontScale, fontScale - STEP));
  const larger = useLatestCallback(() => resize(songId, fontScale, fontScale + STEP));
  return (
    <Pill>
      <ToolButton icon="smaller" label={words.smaller} onPress={smaller} />
      <ToolButton
        icon="fit"
        role="switch"
        aria-checked={fitted}
        inverted={fitted}
        label={words.fit}
        onPress={toggleFit}
      />
      <ToolButton icon="larger" label={words.larger} onPress={larger} />
    </Pill>
  );
});

export const ScrollPill = memo(function ScrollPill(props: {
  songId: string;
  timed: boolean;
}): ReactElement {
  const { songId, timed } = props;
  const words = useWords();
  const playing = useStage(({ autoScroll }) => autoScroll === "playing");
  const speed = useSpeedFactor(songId);
  const slower = useLatestCallback(() => nudgeSpeed(songId, -STEP));
  const faster = useLatestCallback(() => nudgeSpeed(songId, STEP));
  return (
    <Pill>
      <ToolButton icon="slower" label={words.slower} onPress={slower} />
      <ToolButton
        testID="auto-scroll"
        icon={playing ? "pause" : timed ? "timer" : "play"}
        inverted={playing}
        caption={words.speed(speed)}
        label={playing ? words.pause : timed ? words.playTimed : words.play}
        onPress={toggleAutoScroll}
      />
      <ToolButton icon="faster" label={words.faster} onPress={faster} />
    </Pill>
  );
});
