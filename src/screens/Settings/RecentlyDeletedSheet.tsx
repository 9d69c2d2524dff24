import type { TFunction } from "i18next";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { emptyDeleted } from "@/actions/deleting";
import { putBack } from "@/actions/puttingBack";
import { ActionRow } from "@/components/ActionRow";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { Sheet } from "@/components/ui/Sheet";
import { joinFacts, setlistName } from "@/hooks/setlistWords";
import { useDateLocale } from "@/hooks/useDateLocale";
import { formatDay } from "@/lib/language/days";
import { daysLeft, KEPT_DAYS, newestFirst, type Deleted } from "@/lib/model/deleted";
import { loadDeletedSongs, useDeleted } from "@/stores/deleted";
import { guardNextTap } from "@/stores/tapGuard";
import { GUTTER } from "@/themes/metrics";

function titleOf(item: Deleted, t: TFunction): string {
  return "song" in item ? item.song.title : setlistName(item.setlist, t);
}

interface RecentlyDeletedSheetProps {
  /** The free limit has blocked putting a song back. */
  onOverLimit: (item: Deleted) => void;
  onClose: () => void;
}

export function RecentlyDeletedSheet({
  onOverLimit,
  onClose,
}: RecentlyDeletedSheetProps): ReactElement {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const { songs, setlists } = useDeleted();
  const [now] = useState(() => new Date());
  const [emptying, setEmptying] = useState(false);
  useEffect(() => void loadDeletedSongs(), []);
  const items = newestFirst([...songs, ...setlists]).filter((item) => daysLeft(item, now) > 0);

  function detailOf(item: Deleted): string {
    const parts =
      "song" in item
        ? [t("storage.kind.song"), item.song.artist]
        : [
            t("storage.kind.setlist"),
            item.setlist.date && formatDay(item.setlist.date, dateLocale, "short"),
          ];
    const status = joinFacts(
      item.replaced && t("storage.deleted.replaced"),
      t("storage.deleted.daysLeft", { count: daysLeft(item, now) }),
    );
    return `${joinFacts(...parts)}\n${status}`;
  }

  async function restore(item: Deleted): Promise<void> {
    guardNextTap();
    if ((await putBack(item)) === "overLimit") onOverLimit(item);
  }

  if (emptying) {
    return (
      <ConfirmSheet
        title={t("storage.deleted.emptyTitle")}
        message={t("storage.deleted.emptyMessage")}
        action={t("storage.deleted.empty")}
        onCancel={() => setEmptying(false)}
        onConfirm={() => {
          setEmptying(false);
          void emptyDeleted();
        }}
      />
    );
  }
  return (
    <Sheet tall title={t("storage.deleted.title")} onClose={onClose}>
      {items.length === 0 ? (
        <EmptyState
          icon="trash"
          title={t("storage.deleted.nothing")}
          hint={t("storage.deleted.hint", { days: KEPT_DAYS })}
        />
      ) : (
        <FlatList
          data={items}
          contentContainerStyle={styles.rows}
          renderItem={({ item }) => (
            <ActionRow title={titleOf(item, t)} detail={detailOf(item)}>
              <Button label={t("storage.deleted.restore")} onPress={() => void restore(item)} />
            </ActionRow>
          )}
          ListFooterComponent={
            <Button
              kind="danger"
              label={t("storage.deleted.empty")}
              style={styles.empty}
              onPress={() => setEmptying(true)}
            />
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { padding: GUTTER, gap: 8 },
  empty: { marginTop: GUTTER, alignSelf: "center" },
});
