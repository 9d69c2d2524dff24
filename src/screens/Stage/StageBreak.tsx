import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { PassingNotices } from "@/components/ui/NoticeBar";
import { BreakPage } from "./set/BreakPage";
import type { StageQueue } from "./set/useStageQueue";
import { swipeGesture } from "./useChartGestures";
import { useStagePedal } from "./useStagePedal";

interface StageBreakProps {
  queue: StageQueue;
  onClose: () => void;
}

/** A break is one page, which the pedal or a swipe turns like any other. */
export function StageBreak({ queue, onClose }: StageBreakProps): ReactElement {
  const { step } = queue;
  const swipe = useMemo(() => swipeGesture(step), [step]);
  useStagePedal({ turnPage: () => false, changeSong: step });
  return (
    <>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          <BreakPage queue={queue} onClose={onClose} />
        </View>
      </GestureDetector>
      <PassingNotices />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
