import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { NeedsALookButton } from "@/components/NeedsALookButton";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { useSetlistsWhileFocused } from "@/hooks/useSetlistsWhileFocused";
import { songEntries } from "@/lib/model/setlist";
import type { RouteProps } from "@/screens/Root/routes";
import { discardIfUntouched, findSetlist } from "@/stores/setlists";
import { GUTTER } from "@/themes/metrics";
import { ContinueSet } from "./ContinueSet";
import { ItemSheet } from "./ItemSheet";
import { RunningOrder } from "./RunningOrder";
import { SetlistActions } from "./SetlistActions";
import { SetlistHeading } from "./SetlistHeading";
import { SongPicker, type Picking } from "./SongPicker";

/** From this width, the heading and the actions stand beside the running order. */
const TWO_PANES_FROM = 760;

function hasDetails(setlistId: string): boolean {
  const setlist = findSetlist(setlistId);
  return Boolean(setlist?.name || setlist?.venue || setlist?.date);
}

export function SetlistDetailScreen({
  navigation,
  route,
}: RouteProps<"SetlistDetail">): ReactElement | null {
  const { t } = useTranslation();
  const { setlistId } = route.params;
  const twoPanes = useWindowDimensions().width >= TWO_PANES_FROM;
  const items = useSetlistsWhileFocused(
    (setlists) => setlists.find(({ id }) => id === setlistId)?.entries,
  );
  const [folded, setFolded] = useState(() => hasDetails(setlistId) || Boolean(items?.length));
  const [typing, setTyping] = useState(false);
  const [picking, setPicking] = useState<Picking | null>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  useEffect(() => () => discardIfUntouched(setlistId), [setlistId]);
  // An Undo can take away the setlist that is open.
  useEffect(() => {
    if (!items) navigation.goBack();
  }, [items, navigation]);

  const play = useLatestCallback((entryId: string) => {
    // A text box that kept the focus would keep the pedal's keys too.
    Keyboard.dismiss();
    navigation.navigate("Stage", { setlistId, entryId, askedAt: performance.now() });
  });
  if (!items) return null;

  const firstSong = items.find(({ kind }) => kind === "song");
  const songIds = songEntries(items).map(({ songId }) => songId);
  const openItem = items.find(({ id }) => id === openItemId);
  const overview = (
    <View style={styles.overview}>
      <ContinueSet setlistId={setlistId} items={items} onPlay={play} />
      <SetlistHeading
        key={setlistId}
        setlistId={setlistId}
        folded={folded}
        onFold={setFolded}
        onTyping={setTyping}
      />
      <SetlistActions
        setlistId={setlistId}
        hasSongs={firstSong !== undefined}
        onDuplicated={(copyId) => {
          navigation.setParams({ setlistId: copyId });
          setFolded(false);
        }}
      />
      <NeedsALookButton songIds={songIds} />
    </View>
  );

  return (
    <Page
      wide={twoPanes}
      title={t("setlists.one")}
      onBack={navigation.goBack}
      actions={
        <Button
          kind="primary"
          icon="play"
          label={t("setlists.play")}
          disabled={!firstSong}
          onPress={firstSong && (() => play(firstSong.id))}
        />
      }
    >
      <View style={styles.panes}>
        {twoPanes && (
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.side}>
            {overview}
          </ScrollView>
        )}
        <RunningOrder
          setlistId={setlistId}
          items={items}
          header={twoPanes ? null : overview}
          typing={typing && !folded}
          onPlay={play}
          onOpenItem={setOpenItemId}
          onAddSongs={() => {
            setPicking({ purpose: "add", beforeId: null });
            if (hasDetails(setlistId)) setFolded(true);
          }}
        />
      </View>
      {picking && (
        <SongPicker
          setlistId={setlistId}
          items={items}
          picking={picking}
          onClose={() => setPicking(null)}
        />
      )}
      {openItem && (
        <ItemSheet
          setlistId={setlistId}
          items={items}
          item={openItem}
          onPickSongs={(wanted) => {
            setOpenItemId(null);
            setPicking(wanted);
          }}
          onClose={() => setOpenItemId(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  side: { flexGrow: 0, flexShrink: 0, width: "34%", minWidth: 320 },
  overview: { paddingHorizontal: GUTTER, paddingBottom: 14, gap: 12 },
});
