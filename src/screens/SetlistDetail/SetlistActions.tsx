import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sendSetlist } from "@/actions/exporting";
import { PartChoices } from "@/components/PartSheet/PartChoices";
import { Button } from "@/components/ui/Button";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { RoundButton } from "@/components/ui/RoundButton";
import { Sheet } from "@/components/ui/Sheet";
import { setlistName } from "@/hooks/setlistWords";
import { copyTitle } from "@/lib/editing/songForm";
import { SETLIST_NAME_LENGTH, type Setlist } from "@/lib/model/setlist";
import type { Part } from "@/lib/music/notation";
import { announce } from "@/stores/notices";
import { findSetlist } from "@/stores/setlists";
import { duplicateSetlist } from "@/stores/setlists/runningOrder";
import { useSettings } from "@/stores/settings";
import { guardNextTap } from "@/stores/tapGuard";
import { useHandouts, type PdfKind } from "./useHandouts";

function PartPdfChoices({
  onExport,
}: {
  onExport: (kind: PdfKind, part: Part) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [part, setPart] = useState(() => useSettings.getState().part);
  return (
    <>
      <PartChoices value={part} onChange={setPart} />
      <Button
        kind="primary"
        icon="document"
        label={t("setlists.pdf.charts")}
        onPress={() => onExport("charts", part)}
      />
      <Button icon="list" label={t("setlists.pdf.floor")} onPress={() => onExport("floor", part)} />
    </>
  );
}

interface SetlistActionsProps {
  setlistId: string;
  hasSongs: boolean;
  onDuplicated: (copyId: string) => void;
}

/** Share as text and Export PDF, with the rarer actions behind ⋯. */
export function SetlistActions({
  setlistId,
  hasSongs,
  onDuplicated,
}: SetlistActionsProps): ReactElement {
  const { t } = useTranslation();
  const { shareOrder, exportPdf, exporting } = useHandouts();
  const [sheet, setSheet] = useState<"menu" | "partPdf" | null>(null);
  const canPrint = hasSongs && !exporting;

  /** Reads the setlist at the tap, so that typing its name does not redraw these buttons. */
  function withSetlist(act: (setlist: Setlist) => unknown): void {
    const setlist = findSetlist(setlistId);
    guardNextTap();
    if (setlist) act(setlist);
  }

  function duplicate(setlist: Setlist): void {
    const mark = (title: string): string => t("editor.copyTitle", { title });
    const name = setlist.name && copyTitle(setlist.name, mark, SETLIST_NAME_LENGTH.max);
    onDuplicated(duplicateSetlist(setlist, name));
    announce((words) => words("setlists.duplicated"));
  }

  return (
    <View style={styles.line}>
      <View style={styles.buttons}>
        <Button
          label={t("setlists.shareText")}
          style={styles.button}
          onPress={() => withSetlist(shareOrder)}
        />
        <Button
          label={exporting ? t("setlists.exporting") : t("setlists.exportPdf")}
          disabled={!canPrint}
          style={styles.button}
          onPress={() => withSetlist((setlist) => exportPdf(setlist, "charts"))}
        />
      </View>
      <RoundButton icon="more" label={t("common.more")} onPress={() => setSheet("menu")} />
      {sheet === "menu" && (
        <MenuSheet
          title={setlistName(findSetlist(setlistId) ?? { name: "" }, t)}
          items={[
            {
              icon: "send",
              label: t("setlists.send"),
              disabled: !hasSongs,
              onPress: () => void sendSetlist(setlistId),
            },
            {
              icon: "list",
              label: t("setlists.pdf.floor"),
              disabled: !canPrint,
              onPress: () => withSetlist((setlist) => exportPdf(setlist, "floor")),
            },
            {
              icon: "instrument",
              label: t("setlists.pdf.forPart"),
              disabled: !canPrint,
              onPress: () => setSheet("partPdf"),
            },
            { icon: "copy", label: t("editor.duplicate"), onPress: () => withSetlist(duplicate) },
          ]}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === "partPdf" && (
        <Sheet title={t("setlists.pdf.forPart")} onClose={() => setSheet(null)}>
          <PartPdfChoices
            onExport={(kind, part) => {
              setSheet(null);
              withSetlist((setlist) => exportPdf(setlist, kind, part));
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  buttons: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 12 },
});
