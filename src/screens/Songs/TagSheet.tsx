import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { tagSongs } from "@/actions/markSongs";
import { TagsField } from "@/components/TagsField";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Sheet } from "@/components/ui/Sheet";
import { joinFacts } from "@/hooks/setlistWords";
import { tagsInUse } from "@/lib/songbook/tagsInUse";
import type { SongSummary } from "@/stores/songs";

interface TagSheetProps {
  songs: SongSummary[];
  onClose: () => void;
  onTagged: () => void;
}

/** The tags that these songs have, each to be switched off, and a field for those that they should all get. */
function TagForm({ songs, onClose, onTagged }: TagSheetProps): ReactElement {
  const { t } = useTranslation();
  const [present] = useState(() => tagsInUse(songs));
  const [added, setAdded] = useState<string[]>([]);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const [saving, setSaving] = useState(false);

  async function save(): Promise<void> {
    setSaving(true);
    const saved = await tagSongs(songs, { added, removedIds });
    setSaving(false);
    if (!saved) return;
    onClose();
    onTagged();
  }

  return (
    <>
      {present.length > 0 && (
        <View style={styles.chips}>
          {present.map(({ id, name, count }) => {
            const kept = !removedIds.includes(id);
            return (
              <Chip
                key={id}
                label={joinFacts(name, count < songs.length && `${count}/${songs.length}`)}
                icon={kept ? "close" : "undo"}
                selected={kept}
                onPress={() =>
                  setRemovedIds(
                    kept ? [...removedIds, id] : removedIds.filter((other) => other !== id),
                  )
                }
              />
            );
          })}
        </View>
      )}
      <TagsField
        offersAtOnce
        label={t("songs.tags.add")}
        tags={added}
        unwantedIds={present.filter(({ count }) => count === songs.length).map(({ id }) => id)}
        onChange={setAdded}
        onEnter={save}
      />
      <Button kind="primary" label={t("common.done")} disabled={saving} onPress={save} />
    </>
  );
}

export function TagSheet(props: TagSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("songs.tags.title")} onClose={props.onClose}>
      <TagForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 } });
