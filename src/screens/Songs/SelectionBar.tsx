import { useFocusEffect } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { RoundButton } from "@/components/ui/RoundButton";
import { themedStyles } from "@/hooks/usePalette";
import { takeBackButton } from "@/services/backButton";
import type { SongSummary } from "@/stores/songs";
import { GUTTER } from "@/themes/metrics";
import { selectedSongs, stopSelecting, useSelection } from "./selection";

export type BulkAction = "setlist" | "tag" | "send" | "delete";

function stopOnBackButton(): () => void {
  return takeBackButton(stopSelecting);
}

interface SelectionBarProps {
  onAction: (action: BulkAction, songs: SongSummary[]) => void;
}

/** How many songs are selected, and what can be done with them. */
export function SelectionBar({ onAction }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useSelection(({ ids }) => ids?.size ?? 0);
  useFocusEffect(stopOnBackButton);
  const does = (action: BulkAction): { disabled: boolean; onPress: () => void } => ({
    disabled: count === 0,
    onPress: () => onAction(action, selectedSongs()),
  });
  return (
    <View role="toolbar" style={styles.bar}>
      <View style={styles.line}>
        <AppText variant="control" aria-live="polite" style={styles.count}>
          {t("songs.select.count", { total: count })}
        </AppText>
        <RoundButton icon="tag" label={t("songs.tags.title")} {...does("tag")} />
        <RoundButton icon="send" label={t("songs.send")} {...does("send")} />
        <RoundButton icon="trash" label={t("common.delete")} {...does("delete")} />
      </View>
      <Button
        kind="primary"
        icon="list"
        label={t("songs.addToSetlist.title")}
        {...does("setlist")}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    gap: 8,
    borderTopWidth: 1,
    borderColor: palette.outline,
  },
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  count: { flex: 1 },
}));
