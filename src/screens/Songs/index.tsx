import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { pickAndImport } from "@/actions/importing";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { RoundButton } from "@/components/ui/RoundButton";
import { useLanguage } from "@/hooks/useLanguage";
import { usePaywall } from "@/hooks/usePaywall";
import { SAMPLE_SONG_ID } from "@/lib/model/song";
import { songFromText } from "@/lib/transfer/songFromText";
import { songRoom } from "@/stores/entitlement";
import { openSample, useSongs } from "@/stores/songs";
import { FreeCounter } from "./FreeCounter";
import { ImportStatus } from "./ImportStatus";
import { IncomingFiles } from "./IncomingFiles";
import { ReadProblems } from "./ReadProblems";
import { SAMPLE_SONGS } from "./sampleSongs";
import { stopSelecting, useIsSelecting } from "./selection";
import { SongRows } from "./SongRows";

export function SongsTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const offerPro = usePaywall();
  const empty = useSongs((state) => state.summaries.length === 0);
  const selecting = useIsSelecting();

  async function openEditor(params: { paste?: boolean }): Promise<void> {
    const hasRoom = songRoom(useSongs.getState().summaries.length) > 0;
    if (hasRoom || (await offerPro("songs"))) navigation.navigate("Editor", params);
  }

  function playSample(): void {
    const sample = songFromText("", SAMPLE_SONGS[language]);
    if ("song" in sample) openSample(sample.song);
    navigation.navigate("Stage", { songId: SAMPLE_SONG_ID });
  }

  const importing = { icon: "import", label: t("songs.import"), onPress: pickAndImport } as const;
  const creating = { icon: "plus", label: t("songs.new"), onPress: () => openEditor({}) } as const;
  const buttons = selecting ? (
    <Button label={t("common.done")} onPress={stopSelecting} />
  ) : (
    <>
      <RoundButton {...importing} />
      <RoundButton {...creating} />
    </>
  );
  return (
    <Page title={t("common.tabs.songs")} actions={empty ? <FreeCounter /> : buttons}>
      <IncomingFiles />
      <ReadProblems />
      <ImportStatus />
      {empty ? (
        <EmptyState icon="song" title={t("songs.empty")} hint={t("songs.emptyHint")}>
          <View style={styles.waysIn}>
            <Button kind="primary" {...creating} />
            <Button {...importing} />
            <Button
              icon="paste"
              label={t("editor.paste.action")}
              onPress={() => openEditor({ paste: true })}
            />
            <Button icon="play" label={t("songs.sample")} onPress={playSample} />
          </View>
        </EmptyState>
      ) : (
        <SongRows />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  waysIn: { minWidth: 240, maxWidth: "100%", gap: 10 },
});
