import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { FAILURE_LIMITS } from "@/lib/transfer/importFailure";
import type { Outcome } from "@/lib/transfer/plan/plan";
import { useSetlists } from "@/stores/setlists";
import { useSummary } from "@/stores/songs";
import { TOUCH_TARGET } from "@/themes/metrics";
import { joinSentences, useDifferenceWords } from "./importWords";

function noteOn({ result, isSetlist, reason, capoReading }: Outcome, t: TFunction): string | null {
  if (reason) return t(`importing.failure.${reason}`, FAILURE_LIMITS);
  if (capoReading)
    return t(`importing.reading.${capoReading.writtenChords}`, { capo: capoReading.defaultCapo });
  return isSetlist && result !== "failed" && result !== "skipped"
    ? t(`backup.setlist.${result}`)
    : null;
}

interface ImportOutcomeProps {
  outcome: Outcome;
  namesFile: boolean;
}

/** One line of the summary. It opens its song or setlist, if the songbook has that. */
export function ImportOutcome({ outcome, namesFile }: ImportOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id = "", isSetlist, file, changes = [], gaps = [] } = outcome;
  const words = useDifferenceWords(id);
  const hasSong = useSummary(id) !== undefined;
  const hasSetlist = useSetlists(
    ({ setlists }) => isSetlist && setlists.some((one) => one.id === id),
  );
  const title = outcome.title || (isSetlist ? t("setlists.untitled") : "");
  const note = joinSentences([noteOn(outcome, t), words.changes(changes, title)]);
  const text = (
    <View style={styles.words}>
      <View testID="user-text">
        <AppText variant="strong">{title || file}</AppText>
        {title && namesFile ? <AppText variant="secondary">{file}</AppText> : null}
      </View>
      {note !== "" && (
        <AppText variant="secondary" ink={outcome.result === "failed" ? "danger" : "ink"}>
          {note}
        </AppText>
      )}
      {gaps.length > 0 && (
        <AppText variant="secondary" ink="danger">
          {t("backup.gaps", { titles: gaps.join(" · ") })}
        </AppText>
      )}
    </View>
  );
  if (!hasSong && !hasSetlist) return <View style={styles.row}>{text}</View>;
  return (
    <Touchable
      style={styles.row}
      onPress={() =>
        hasSong
          ? navigation.navigate("Stage", { songId: id })
          : navigation.navigate("SetlistDetail", { setlistId: id })
      }
    >
      {text}
      <Icon name="forward" size={16} ink="faintInk" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  words: { flex: 1 },
});
