import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useDoubts } from "@/hooks/useDoubts";
import { themedStyles } from "@/hooks/usePalette";
import { corners, TOUCH_TARGET } from "@/themes/metrics";

interface NeedsALookButtonProps {
  /** The songs to count among, such as a setlist's or those just imported. */
  songIds: string[];
  style?: StyleProp<ViewStyle>;
}

/** A quiet line that says how many of some songs need a look, and leads to them. It is not there if none does. */
export function NeedsALookButton({ songIds, style }: NeedsALookButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useDoubts(songIds).songCount;
  if (count === 0) return null;
  return (
    <Touchable
      style={[styles.line, style]}
      onPress={() => navigation.navigate("NeedsALook", { songIds })}
    >
      <Icon name="eye" size={20} />
      <AppText variant="control" style={styles.words}>
        {t("songs.look.count", { count })}
      </AppText>
      <Icon name="forward" size={16} ink="faintInk" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    ...corners("medium"),
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    backgroundColor: palette.well,
  },
  words: { flex: 1 },
}));
