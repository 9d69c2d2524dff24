import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { addSongsToSetlist, songsNotIn } from "@/actions/buildSetlist";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { joinFacts, setlistName } from "@/hooks/setlistWords";
import { useDateLocale } from "@/hooks/useDateLocale";
import { dayOf, formatDay } from "@/lib/language/days";
import { songEntries } from "@/lib/model/setlist";
import { groupByPeriod } from "@/lib/model/setlistPeriods";
import { draftSetlist, keptSetlists } from "@/stores/setlists";

interface AddToSetlistSheetProps {
  songIds: string[];
  onClose: () => void;
  onAdded: () => void;
}

/** Offers a new setlist, and then the others with the next shows first. */
export function AddToSetlistSheet({
  songIds,
  onClose,
  onAdded,
}: AddToSetlistSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateLocale = useDateLocale();
  const [setlists] = useState(() =>
    groupByPeriod(keptSetlists(), dayOf(new Date())).flatMap((group) => group.setlists),
  );

  function addTo(setlistId: string): void {
    onClose();
    onAdded();
    addSongsToSetlist(setlistId, songIds);
  }

  function addToNew(): void {
    const setlistId = draftSetlist();
    addTo(setlistId);
    navigation.navigate("SetlistDetail", { setlistId });
  }

  return (
    <Sheet title={t("songs.addToSetlist.title")} onClose={onClose}>
      <Button icon="plus" label={t("setlists.new")} onPress={addToNew} />
      <View style={styles.rows}>
        {setlists.map((setlist) => {
          const { id, date, venue, entries } = setlist;
          const hasAll = songsNotIn(setlist, songIds).length === 0;
          return (
            <ListRow
              key={id}
              title={setlistName(setlist, t)}
              detail={joinFacts(
                date && formatDay(date, dateLocale, "short"),
                venue,
                t("setlists.songCount", { count: songEntries(entries).length }),
              )}
              below={
                hasAll && (
                  <AppText variant="secondary" ink="ink">
                    {t("songs.addToSetlist.already")}
                  </AppText>
                )
              }
              disabled={hasAll}
              onPress={() => addTo(id)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { gap: 8 } });
