import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { keepTimings } from "@/actions/keepTimings";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { RoundButton } from "@/components/ui/RoundButton";
import { joinFacts } from "@/hooks/setlistWords";
import { themedStyles } from "@/hooks/usePalette";
import { announce, type Words } from "@/stores/notices";
import { guardNextTap } from "@/stores/tapGuard";
import {
  reviewTimings,
  takeTimingOffers,
  useTimingOffers,
  type TimingOffer,
} from "@/stores/timingOffers";
import { GUTTER, MOST_GROWTH, STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { finishRun } from "./rehearsal";

/** One run is named, since in a set it may be of any song. */
function wordsFor(offers: TimingOffer[]): { question: Words; answer: Words; title?: string } {
  const number = offers.length;
  return {
    question: (t) => (number > 1 ? t("timing.offerSeveral", { number }) : t("timing.offer")),
    title: number > 1 ? undefined : offers[0]?.title,
    answer: (t) => t(number > 1 ? "timing.review" : "timing.keep"),
  };
}

/** Answering the offer is what ends a song that has had no other sign of its end. */
function takeOffers(): TimingOffer[] {
  finishRun();
  return takeTimingOffers();
}

function accept(offers: TimingOffer[]): void {
  if (offers.length > 1) reviewTimings(offers);
  else void keepTimings(offers);
}

/** Moves an offer that is unanswered when the stage closes to the next screen. */
export function offerTimingsOffStage(): void {
  const offers = takeOffers();
  if (offers.length === 0) return;
  const { question, answer, title } = wordsFor(offers);
  announce((t) => joinFacts(title, question(t)), "info", {
    action: { label: answer, onPress: () => accept(offers) },
  });
}

/** It lies over the header, whose song has ended, so that no line is covered or moved. */
export function TimingOfferBar({ height }: { height: number }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const offers = useTimingOffers((state) => state.offers);
  if (offers.length === 0) return null;
  const { question, answer, title } = wordsFor(offers);
  return (
    <View testID="timing-offer" style={[styles.bar, { minHeight: height }]}>
      <View style={styles.question}>
        <AppText role="alert" variant="control" ink="lyric" maxFontSizeMultiplier={MOST_GROWTH}>
          {question(t)}
        </AppText>
        {title && (
          <AppText
            testID="user-text"
            variant="caption"
            ink="aside"
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_GROWTH}
          >
            {title}
          </AppText>
        )}
      </View>
      <Button
        label={answer(t)}
        style={styles.answer}
        onPress={() => {
          guardNextTap();
          accept(takeOffers());
        }}
      />
      <RoundButton
        icon="close"
        label={t("common.dismiss")}
        size={STAGE_TOUCH_TARGET}
        onPress={() => {
          guardNextTap();
          takeOffers();
        }}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingLeft: GUTTER,
    paddingRight: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    backgroundColor: palette.page,
  },
  question: { flex: 1 },
  answer: { minHeight: STAGE_TOUCH_TARGET, paddingVertical: 0 },
}));
