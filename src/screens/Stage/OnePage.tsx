import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import useLatestCallback from "use-latest-callback";
import { PassingNotices } from "@/components/ui/NoticeBar";
import { RoundButton } from "@/components/ui/RoundButton";
import { useSettings } from "@/stores/settings";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { PageButton } from "./PageButton";
import { swipeGesture } from "./useChartGestures";
import { useStagePedal } from "./useStagePedal";

interface OnePageProps {
  /** For content that scrolls. False when it has no page left in that direction. */
  turnPage?: (direction: 1 | -1) => boolean;
  onStep: (direction: 1 | -1) => void;
  onClose: () => void;
  children: ReactNode;
}

/** A break, or a song that cannot be drawn. The pedal or a swipe turns it like any other page. */
export function OnePage({
  turnPage = () => false,
  onStep,
  onClose,
  children,
}: OnePageProps): ReactElement {
  const { t } = useTranslation();
  const onSwipe = useLatestCallback(
    (direction: 1 | -1) => turnPage(direction) || onStep(direction),
  );
  const swipe = useMemo(() => swipeGesture(onSwipe), [onSwipe]);
  const pressPedal = useStagePedal({ turnPage, changeSong: onStep });
  const hasPageButton = useSettings((settings) => settings.pageButton);
  return (
    <>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          {children}
        </View>
      </GestureDetector>
      <RoundButton
        icon="close"
        label={t("stage.close")}
        size={STAGE_TOUCH_TARGET}
        style={styles.close}
        onPress={onClose}
      />
      <PassingNotices />
      {hasPageButton && <PageButton onPress={pressPedal} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  close: { alignSelf: "flex-start", margin: 8 },
});
