import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import type { Setlist } from "@/lib/model/setlist";
import { saveSetlist, useSetlists } from "@/stores/setlists";
import { GUTTER } from "@/themes/metrics";
import { ShowFields } from "./ShowFields";
import { useHandouts } from "./useHandouts";

/** All that stands above the running order. */
export function Overview({
  setlist,
  onAddSongs,
}: {
  setlist: Setlist;
  onAddSongs: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { shareOrder, exportPdf, exporting } = useHandouts(setlist);
  const unsaved = useSetlists((state) => state.unsaved.includes(setlist.id));
  const count = setlist.entries.length;
  return (
    <View style={styles.overview}>
      {unsaved && (
        <Button
          kind="danger"
          label={t("setlists.saveAgain")}
          onPress={() => saveSetlist(setlist.id)}
        />
      )}
      <ShowFields setlist={setlist} />
      <View style={styles.line}>
        <Button
          icon="share"
          label={t("setlists.shareText")}
          style={styles.grow}
          onPress={shareOrder}
        />
        <Button
          icon="document"
          label={exporting ? t("setlists.exporting") : t("setlists.exportPdf")}
          disabled={count === 0 || exporting}
          style={styles.grow}
          onPress={exportPdf}
        />
      </View>
      <View style={styles.line}>
        <View style={styles.grow}>
          <AppText variant="label" role="heading">
            {t("setlists.runningOrder")}
          </AppText>
          <AppText variant="strong">{t("setlists.songCount", { count })}</AppText>
        </View>
        <Button
          kind={count === 0 ? "primary" : "plain"}
          icon="plus"
          label={t("setlists.addSongs")}
          onPress={onAddSongs}
        />
      </View>
      {count === 0 && <AppText ink="faintInk">{t("setlists.noEntries")}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: GUTTER, paddingBottom: 4, gap: 18 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  grow: { flexGrow: 1 },
});
