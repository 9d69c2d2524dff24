import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { themedStyles } from "@/hooks/usePalette";
import type { Product } from "@/lib/model/billing";
import { corners, GUTTER } from "@/themes/metrics";

interface PlanCardProps {
  product: Product;
  selected: boolean;
  onSelect: () => void;
}

export function PlanCard({
  product: { id, price, trialDays },
  selected,
  onSelect,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[styles.card, selected && styles.selected]}
      onPress={onSelect}
    >
      <View style={styles.text}>
        <AppText variant="heading">{t(`pro.${id}`)}</AppText>
        <AppText ink="faintInk">
          {trialDays > 0
            ? t("pro.terms.trial", { days: trialDays, price })
            : t(`pro.terms.${id}`, { price })}
        </AppText>
      </View>
      <View style={[styles.mark, selected && styles.marked]}>
        {selected && <Icon name="check" size={16} ink="reversedInk" />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...corners("large"),
    padding: GUTTER,
    borderWidth: 2,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  selected: { borderColor: palette.ink },
  text: { flex: 1, gap: 2 },
  mark: {
    ...corners("round"),
    width: 26,
    height: 26,
    borderWidth: 2,
    borderColor: palette.faintInk,
    alignItems: "center",
    justifyContent: "center",
  },
  marked: { borderColor: palette.ink, backgroundColor: palette.ink },
}));
