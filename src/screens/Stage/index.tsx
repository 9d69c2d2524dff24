import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect, useState, type ReactElement } from "react";
import { AppState, Dimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useLatestCallback from "use-latest-callback";
import { usePalette } from "@/hooks/usePalette";
import type { RouteProps } from "@/screens/Root/routes";
import { takeBackButton } from "@/services/backButton";
import { useScreenAwake } from "@/services/screenAwake";
import { holdInsightWrites, recordTiming } from "@/stores/insights";
import { announce } from "@/stores/notices";
import { OnePage } from "./OnePage";
import { Performance } from "./Performance";
import { OrPlainStage } from "./PlainStage";
import { BreakPage } from "./set/BreakPage";
import { RunningOrderSheet } from "./set/RunningOrderSheet";
import { SetBar, setBarHeight } from "./set/SetBar";
import { useStageQueue, type StageQueue } from "./set/useStageQueue";
import { useTextGrowth, type Size } from "./sizeAndSpeed";
import { headerHeight } from "./StageHeader";
import {
  beginVisit,
  closeSheet,
  openSheet,
  pauseAutoScroll,
  resetStage,
  showToolbar,
  useVisit,
} from "./stageStore";
import { abandonRun, finishRun } from "./timing/rehearsal";
import { offerTimingsOffStage, TimingOfferBar } from "./timing/TimingOfferBar";
import { dropWaitingPress } from "./useStagePedal";

const openRunningOrder = (): void => openSheet({ name: "runningOrder" });

function RunningOrder({ queue }: { queue: StageQueue }): ReactElement | null {
  const open = useVisit(queue.visit, ({ sheet }) => sheet?.name === "runningOrder");
  return open ? <RunningOrderSheet queue={queue} onClose={closeSheet} /> : null;
}

function leavePlaying(): void {
  pauseAutoScroll();
  abandonRun();
}

/** What lasts only while no other screen covers the stage. */
function InFront(): ReactElement {
  // Android's back gesture starts at the screen's edge, where a swipe for a page may start too.
  useEffect(
    () =>
      takeBackButton(() => {
        showToolbar(true);
        announce((t) => t("stage.useClose"));
      }),
    [],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") leavePlaying();
    });
    return () => {
      subscription.remove();
      leavePlaying();
    };
  }, []);
  useEffect(() => dropWaitingPress, []);
  return <StatusBar hidden />;
}

/** The song or the break that is on stage, and the set's bar. */
function StageContent({
  route,
  navigation,
  width,
  height,
}: RouteProps<"Stage"> & Size): ReactElement {
  const { askedAt } = route.params;
  const queue = useStageQueue(route.params, navigation.goBack);
  const { songInKey, position, visit, opensScrolling } = queue;
  const songEnded = useVisit(visit, (state) => state.songEnded);
  const atBreak = position?.item.kind === "break";
  const growth = useTextGrowth(songInKey?.song.id, { width, height });
  const [firstVisit] = useState(visit);
  const firstSongShown = songInKey !== null && visit === firstVisit;

  const close = useLatestCallback(() => {
    finishRun();
    navigation.goBack();
  });

  useLayoutEffect(() => beginVisit(visit, opensScrolling), [visit, opensScrolling]);
  useEffect(() => {
    if (!firstSongShown || askedAt === undefined) return;
    requestAnimationFrame(() => recordTiming("openChart", performance.now() - askedAt));
  }, [firstSongShown, askedAt]);

  return (
    <>
      {songInKey && (
        <OrPlainStage song={songInKey.song} queue={queue} onClose={close}>
          <Performance
            songInKey={songInKey}
            queue={queue}
            width={width}
            height={height - (position ? setBarHeight(position, growth, width) : 0)}
            growth={growth}
            onClose={close}
          />
        </OrPlainStage>
      )}
      {atBreak && (
        <OnePage onStep={queue.step} onClose={close}>
          <BreakPage queue={queue} />
        </OnePage>
      )}
      {(position ? position.over || atBreak : songEnded) && (
        <TimingOfferBar height={headerHeight(growth)} />
      )}
      {position && (
        <SetBar position={position} growth={growth} width={width} onPress={openRunningOrder} />
      )}
      {position && <RunningOrder queue={queue} />}
    </>
  );
}

export function StageScreen(props: RouteProps<"Stage">): ReactElement {
  const focused = useIsFocused();
  const { page } = usePalette();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [frame, setFrame] = useState<Size>(() => Dimensions.get("window"));
  const size = { width: frame.width - left - right, height: frame.height - top - bottom };

  useLayoutEffect(() => resetStage, []);
  useEffect(() => offerTimingsOffStage, []);
  useScreenAwake();
  useEffect(() => {
    holdInsightWrites(true);
    return () => holdInsightWrites(false);
  }, []);

  return (
    <View
      style={{ flex: 1, overflow: "hidden", backgroundColor: page }}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && (layout.width !== frame.width || layout.height !== frame.height))
          setFrame(layout);
      }}
    >
      {focused && <InFront />}
      <View style={{ position: "absolute", top, left, justifyContent: "flex-end", ...size }}>
        <StageContent {...props} {...size} />
      </View>
    </View>
  );
}
