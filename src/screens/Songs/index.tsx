import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { RoundButton } from "@/components/ui/RoundButton";
import { usePaywall } from "@/hooks/usePaywall";
import { songRoom } from "@/stores/entitlement";
import { pickAndImport } from "@/stores/importing";
import { useSongs } from "@/stores/songs";
import { FreeCounter } from "./FreeCounter";
import { ImportStatus } from "./ImportStatus";
import { ReadProblems } from "./ReadProblems";
import { SongRows } from "./SongRows";

export function SongsTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offerPro = usePaywall();
  const empty = useSongs((state) => state.summaries.length === 0);

  async function newSong(): Promise<void> {
    const hasRoom = songRoom(useSongs.getState().summaries.length) > 0;
    if (hasRoom || (await offerPro("songs"))) navigation.navigate("Editor", {});
  }

  const importing = { icon: "import", label: t("songs.import"), onPress: pickAndImport } as const;
  const creating = { icon: "plus", label: t("songs.new"), onPress: newSong } as const;
  const buttons = (
    <>
      <RoundButton {...importing} />
      <RoundButton {...creating} />
    </>
  );
  return (
    <Page title={t("common.tabs.songs")} actions={empty ? <FreeCounter /> : buttons}>
      <ReadProblems />
      <ImportStatus />
      {empty ? (
        <EmptyState icon="song" title={t("songs.empty")} hint={t("songs.emptyHint")}>
          <Button kind="primary" {...creating} />
          <Button {...importing} />
        </EmptyState>
      ) : (
        <SongRows />
      )}
    </Page>
  );
}
