import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { tagsInUse } from "@/lib/songbook/tagsInUse";
import type { SongSummary } from "@/stores/songs";
import { guardNextTap } from "@/stores/tapGuard";
import { GUTTER } from "@/themes/metrics";

interface TagChipsProps {
  /** Those that have every chosen tag. Only their tags are offered, so no chip leads to an empty list. */
  songs: SongSummary[];
  chosenIds: string[];
  onChange: (chosenIds: string[]) => void;
}

/** One row of tags to filter by, the chosen ones first. With no tags there is no row. */
export const TagChips = memo(function TagChips({
  songs,
  chosenIds,
  onChange,
}: TagChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const tags = useMemo(() => {
    const isChosen = ({ id }: { id: string }): number => Number(chosenIds.includes(id));
    return tagsInUse(songs).sort((a, b) => isChosen(b) - isChosen(a));
  }, [songs, chosenIds]);
  if (tags.length === 0) return null;

  function toggle(id: string): void {
    guardNextTap();
    onChange(
      chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id],
    );
  }

  return (
    <View role="group" aria-label={t("songs.tags.title")} style={styles.row}>
      <FlatList
        // A new row starts at its head, where the chosen chips are.
        key={chosenIds.join()}
        horizontal
        data={tags}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
        contentContainerStyle={styles.chips}
        renderItem={({ item: { id, name } }) => (
          <Chip
            label={name}
            selected={chosenIds.includes(id)}
            style={styles.chip}
            onPress={() => toggle(id)}
          />
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: 12 },
  chips: { paddingLeft: GUTTER, paddingRight: GUTTER - 8 },
  chip: { marginRight: 8, maxWidth: 280 },
});
