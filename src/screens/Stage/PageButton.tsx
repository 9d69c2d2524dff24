import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { themedStyles } from "@/hooks/usePalette";
import type { PedalAction } from "@/lib/stage/pedalMapping";
import { corners } from "@/themes/metrics";

export const PAGE_BUTTON_HEIGHT = 68;

interface PageButtonProps {
  onPress: (action: PedalAction) => void;
}

/** The pedal's two keys for a thumb. Forward takes nearly all the width, so that it needs no aim. */
export const PageButton = memo(function PageButton({ onPress }: PageButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t("pedal.action.previous")}
        style={styles.key}
        onPress={() => onPress("previous")}
      >
        <Icon name="back" ink="aside" />
      </Touchable>
      <Touchable
        aria-label={t("pedal.action.next")}
        style={[styles.key, styles.next]}
        onPress={() => onPress("next")}
      >
        <Icon name="forward" size={30} ink="lyric" />
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  bar: {
    height: PAGE_BUTTON_HEIGHT,
    paddingHorizontal: 8,
    paddingVertical: 4,
    flexDirection: "row",
    gap: 8,
  },
  key: {
    ...corners("large"),
    minWidth: 64,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.well,
  },
  next: { flex: 1 },
}));
