import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect, useState, type ReactElement } from "react";
import { Dimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/hooks/usePalette";
import type { RouteProps } from "@/screens/Root/routes";
import { holdInsightWrites, recordTiming } from "@/stores/insights";
import { Performance } from "./Performance";
import { beginVisit, resetStage } from "./stageStore";
import { useProgramme } from "./useProgramme";

interface Size {
  width: number;
  height: number;
}

export function StageScreen({ route, navigation }: RouteProps<"Stage">): ReactElement {
  const { askedAt } = route.params;
  const programme = useProgramme(route.params, navigation.goBack);
  const { songInKey } = programme;
  const { page } = usePalette();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [frame, setFrame] = useState<Size>(() => Dimensions.get("window"));
  const size = { width: frame.width - left - right, height: frame.height - top - bottom };
  const shown = songInKey !== null;

  useLayoutEffect(() => beginVisit(programme.visit), [programme.visit]);
  useLayoutEffect(() => resetStage, []);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    holdInsightWrites(true);
    return () => holdInsightWrites(false);
  }, []);
  useEffect(() => {
    if (!shown || askedAt === undefined) return;
    requestAnimationFrame(() => recordTiming("openChart", performance.now() - askedAt));
  }, [shown, askedAt]);

  return (
    <View
      style={{ flex: 1, overflow: "hidden", backgroundColor: page }}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && (layout.width !== frame.width || layout.height !== frame.height))
          setFrame(layout);
      }}
    >
      <StatusBar hidden />
      <View style={{ position: "absolute", top, left, ...size }}>
        {songInKey && (
          <Performance
            songInKey={songInKey}
            programme={programme}
            {...size}
            onClose={navigation.goBack}
          />
        )}
      </View>
    </View>
  );
}
