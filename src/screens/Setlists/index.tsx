import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";
import { deleteSetlist } from "@/actions/deleting";
import { RowBoundary } from "@/components/Boundary";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { RoundButton } from "@/components/ui/RoundButton";
import { setlistName } from "@/hooks/setlistWords";
import { useSetlistsWhileFocused } from "@/hooks/useSetlistsWhileFocused";
import type { Setlist } from "@/lib/model/setlist";
import { groupByPeriod } from "@/lib/model/setlistPeriods";
import { draftSetlist } from "@/stores/setlists";
import { GUTTER } from "@/themes/metrics";
import { SetlistRow } from "./SetlistRow";
import { useToday } from "./useToday";

export function SetlistsTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const setlists = useSetlistsWhileFocused((all) => all);
  const [deleting, setDeleting] = useState<Setlist | null>(null);
  const sections = groupByPeriod(setlists, today).map(({ period, setlists: data }) => ({
    key: period,
    data,
  }));

  function open(setlistId: string): void {
    navigation.navigate("SetlistDetail", { setlistId });
  }

  function create(): void {
    if (navigation.isFocused()) open(draftSetlist());
  }

  if (setlists.length === 0) {
    return (
      <Page title={t("common.tabs.setlists")}>
        <EmptyState icon="list" title={t("setlists.empty")} hint={t("setlists.emptyHint")}>
          <Button kind="primary" icon="plus" label={t("setlists.new")} onPress={create} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page
      title={t("common.tabs.setlists")}
      actions={<RoundButton icon="plus" label={t("setlists.new")} onPress={create} />}
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        renderSectionHeader={({ section }) => (
          <AppText variant="label" role="heading" style={styles.period}>
            {t(`setlists.period.${section.key}`)}
          </AppText>
        )}
        renderItem={({ item }) => (
          <RowBoundary record={item} title={setlistName(item, t)} onPress={() => setDeleting(item)}>
            <SetlistRow
              setlist={item}
              onOpen={() => open(item.id)}
              onDelete={() => setDeleting(item)}
            />
          </RowBoundary>
        )}
      />
      {deleting && (
        <ConfirmSheet
          title={t("setlists.deleteTitle", { name: setlistName(deleting, t) })}
          message={t("setlists.deleteBody")}
          action={t("common.delete")}
          onConfirm={() => {
            setDeleting(null);
            void deleteSetlist(deleting.id);
          }}
          onCancel={() => setDeleting(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  period: { paddingTop: 12 },
});
