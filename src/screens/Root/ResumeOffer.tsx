import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useSong } from "@/hooks/useSong";
import { songEntries } from "@/lib/model/setlist";
import { markSetPlace, useSetInPlay } from "@/stores/setInPlay";
import { findSetlist } from "@/stores/setlists";

/** After the app was killed mid-set, offers to go back to the song that was on stage. */
export function ResumeOffer(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [place, setPlace] = useState(() => useSetInPlay.getState().place);
  const setlist = place && findSetlist(place.setlistId);
  const index =
    songEntries(setlist?.entries ?? []).findIndex(({ id }) => id === place?.entryId) ?? -1;
  const song = useSong(songEntries(setlist?.entries ?? [])[index]?.songId);
  if (!place || !setlist || !song) return null;

  function decline(): void {
    setPlace(null);
    markSetPlace(null);
  }

  const where = {
    name: setlist.name,
    title: song.title,
    place: index + 1,
    total: setlist.entries.length,
  };
  return (
    <Sheet title={t("stage.resume.title")} onClose={decline}>
      <AppText>{t("stage.resume.where", where)}</AppText>
      <Button
        kind="primary"
        icon="play"
        label={t("stage.resume.accept")}
        onPress={() => {
          setPlace(null);
          navigation.navigate("Stage", place);
        }}
      />
      <Button label={t("stage.resume.decline")} onPress={decline} />
    </Sheet>
  );
}
