import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { TAG_LENGTH } from "@/lib/model/song";
import { hasOverlongTag, tidyTags } from "@/lib/model/tags";
import { suggestTags, tagsInUse } from "@/lib/songbook/tagsInUse";
import { useSongs } from "@/stores/songs";
import { guardNextTap } from "@/stores/tapGuard";

interface TagsFieldProps {
  tags: string[];
  onChange: (tags: string[]) => void;
  /** "Tags" by default. */
  label?: string;
  /** Tags not to offer. */
  unwantedIds?: string[];
  /** Otherwise the tags to tap take no room until the field has had the focus. */
  offersAtOnce?: boolean;
  onEnter?: () => void;
}

/** Tags typed with commas between them, over the songbook's own tags to add with a tap. */
export function TagsField({
  tags,
  onChange,
  label,
  unwantedIds,
  offersAtOnce = false,
  onEnter,
}: TagsFieldProps): ReactElement {
  const { t } = useTranslation();
  const summaries = useSongs((state) => state.summaries);
  const known = useMemo(() => tagsInUse(summaries), [summaries]);
  const [offering, setOffering] = useState(offersAtOnce);
  const [typed, setTyped] = useState("");
  // The tags can also change from outside, when the song's text names one.
  const text = tidyTags([typed]).join() === tags.join() ? typed : tags.join(", ");
  const suggestions = suggestTags(
    known.filter(({ id }) => !unwantedIds?.includes(id)),
    tags,
  );

  function change(newText: string): void {
    setTyped(newText);
    onChange(tidyTags([newText]));
  }

  return (
    <View style={styles.box}>
      <Field
        label={label ?? t("songs.tags.title")}
        placeholder={t("songs.tags.hint")}
        value={text}
        autoCapitalize="none"
        error={hasOverlongTag(text) ? t("songs.tags.tooLong", { max: TAG_LENGTH.max }) : null}
        onFocus={() => setOffering(true)}
        onChangeText={change}
        onSubmitEditing={onEnter}
      />
      {offering && suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.box}
        >
          {suggestions.map(({ name, tagsWithIt }) => (
            <Chip
              key={name}
              label={name}
              icon="plus"
              selected={false}
              style={styles.chip}
              onPress={() => {
                guardNextTap();
                change(`${tagsWithIt.join(", ")}, `);
              }}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { gap: 8 }, chip: { maxWidth: 280 } });
