import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { setlistName } from "@/hooks/setlistWords";
import { useListedItem } from "@/hooks/useListedSongs";
import { usePedal } from "@/hooks/usePedal";
import { songEntries, type Setlist, type SetlistItem } from "@/lib/model/setlist";
import { songNumbers } from "@/lib/model/sets";
import { queueOf } from "@/lib/stage/setQueue";
import { leaveSet, postponeSet, useSetInPlay } from "@/stores/setInPlay";
import { findSetlist } from "@/stores/setlists";

interface InterruptedSet {
  setlist: Setlist;
  item: SetlistItem;
}

function findInterruptedSet(): InterruptedSet | null {
  const { place, ...calls } = useSetInPlay.getState();
  const setlist = place && findSetlist(place.setlistId);
  if (!setlist) return null;
  const item = queueOf(setlist.entries, calls).find(({ id }) => id === place.entryId);
  return item ? { setlist, item } : null;
}

function OfferSheet({
  setlist,
  item,
  onDone,
}: InterruptedSet & { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name: title } = useListedItem(item);
  const where = {
    name: setlistName(setlist, t),
    title,
    place: songNumbers(setlist.entries).get(item.id),
    total: songEntries(setlist.entries).length,
  };

  /** Builds the screens that lead to the stage, so that Close and Back go where they would have gone. */
  function accept(): void {
    const setlistId = setlist.id;
    const routes = [
      { name: "Tabs", params: { screen: "Setlists" } },
      { name: "SetlistDetail", params: { setlistId } },
      { name: "Stage", params: { setlistId, entryId: item.id } },
    ];
    navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
    onDone();
  }

  function decline(): void {
    postponeSet();
    onDone();
  }

  // Either pedal accepts, since a stray press must not throw the place away.
  usePedal(accept, true);

  return (
    <Sheet title={t("set.resume.title")} onClose={decline}>
      <AppText>{t(where.place ? "set.resume.atSong" : "set.resume.at", where)}</AppText>
      <Button kind="primary" icon="play" label={t("set.resume.accept")} onPress={accept} />
      <Button label={t("set.resume.decline")} onPress={decline} />
    </Sheet>
  );
}

/** After the app was killed mid-set, offers to go back to the line that was being read. */
export function ResumeOffer(): ReactElement | null {
  const [interrupted, setInterrupted] = useState(findInterruptedSet);
  const [offered] = useState(interrupted !== null);
  useEffect(() => {
    // The stored place may be in a setlist that has gone since.
    if (!offered) leaveSet();
  }, [offered]);
  return interrupted && <OfferSheet {...interrupted} onDone={() => setInterrupted(null)} />;
}
