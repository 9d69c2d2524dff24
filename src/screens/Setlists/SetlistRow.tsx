import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { Touchable } from "@/components/ui/Touchable";
import { joinFacts, setlistName } from "@/hooks/setlistWords";
import { useDateLocale } from "@/hooks/useDateLocale";
import { formatDay } from "@/lib/language/days";
import { songEntries, type Setlist } from "@/lib/model/setlist";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";

interface SetlistRowProps {
  setlist: Setlist;
  onOpen: () => void;
  onDelete: () => void;
}

export function SetlistRow({ setlist, onOpen, onDelete }: SetlistRowProps): ReactElement {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const { date, venue, entries } = setlist;
  const name = setlistName(setlist, t);
  return (
    <View style={styles.row}>
      <SwipeToDelete onDelete={onDelete}>
        <ListRow
          title={name}
          detail={joinFacts(date && formatDay(date, dateLocale, "short"), venue)}
          below={
            <AppText variant="secondary">
              {t("setlists.songCount", { count: songEntries(entries).length })}
            </AppText>
          }
          onPress={onOpen}
          actions={
            <Touchable
              aria-label={t("setlists.delete", { name })}
              style={styles.bin}
              onPress={onDelete}
            >
              <Icon name="trash" size={20} ink="faintInk" />
            </Touchable>
          }
        />
      </SwipeToDelete>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 8 },
  bin: {
    width: STAGE_TOUCH_TARGET,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
});
