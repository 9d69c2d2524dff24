import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View, type TextInput } from "react-native";
import { Input } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { usePalette } from "@/hooks/usePalette";
import { TITLE_LENGTH } from "@/lib/model/song";
import { TOUCH_TARGET } from "@/themes/metrics";

interface SearchBoxProps {
  query: string;
  onChange: (query: string) => void;
  onFocus: () => void;
  /** More songs may still be found. */
  busy: boolean;
  /** Without it, Enter puts the keyboard away. */
  onEnter?: () => void;
  ref: Ref<TextInput>;
}

export function SearchBox({
  query,
  onChange,
  onFocus,
  busy,
  onEnter,
  ref,
}: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.box}>
      <Input
        ref={ref}
        label={t("songs.search")}
        placeholder={t("songs.searchHint")}
        value={query}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={TITLE_LENGTH.max}
        enterKeyHint={onEnter ? "enter" : "search"}
        // React Native for Web does not know `submitBehavior`, which replaces this on phones.
        blurOnSubmit={!onEnter}
        onSubmitEditing={onEnter}
        style={[styles.input, query !== "" && styles.beforeClear]}
      />
      <View style={styles.lens}>
        {busy ? (
          <ActivityIndicator
            size={18}
            color={palette.faintInk}
            aria-label={t("songs.searchingWords")}
          />
        ) : (
          <Icon name="search" size={18} ink="faintInk" />
        )}
      </View>
      {query !== "" && (
        <Touchable
          aria-label={t("songs.clearSearch")}
          style={styles.clear}
          onPress={() => onChange("")}
        >
          <Icon name="close" size={18} ink="faintInk" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: "center" },
  input: { paddingLeft: 38 },
  beforeClear: { paddingRight: TOUCH_TARGET },
  lens: { position: "absolute", left: 12, pointerEvents: "none" },
  clear: {
    position: "absolute",
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
