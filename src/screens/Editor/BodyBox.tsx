import { memo, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, type TextInputProps } from "react-native";
import { Field } from "@/components/ui/Field";
import { MAX_BODY_BYTES } from "@/lib/model/song";
import { fontStack } from "@/services/fontStack";
import { FONT_FAMILY } from "@/themes/fonts";

interface BodyBoxProps extends TextInputProps {
  fits: boolean;
  ref: Ref<TextInput>;
}

/** The song's text. iOS's smart punctuation has no prop, and is turned off by modules/plain-typing. */
export const BodyBox = memo(function BodyBox({ fits, ...input }: BodyBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      {...input}
      label={t("editor.field.body")}
      placeholder={t("editor.bodyExample")}
      error={fits ? null : t("editor.error.body", { max: MAX_BODY_BYTES / 1024 })}
      multiline
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      boxStyle={styles.fill}
      style={[styles.fill, styles.body]}
    />
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Fixed width, so that tabs and chords typed over lyrics line up. Safari zooms into text under 16.
  body: {
    fontFamily: fontStack(FONT_FAMILY.mono),
    fontSize: 16,
    lineHeight: 22,
    verticalAlign: "top",
  },
});
