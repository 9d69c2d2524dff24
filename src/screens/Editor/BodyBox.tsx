import { memo, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";
import { Field } from "@/components/ui/Field";
import { MAX_BODY_BYTES } from "@/lib/model/song";
import { fontStack } from "@/services/fontStack";
import { FONT_FAMILY } from "@/themes/fonts";

interface BodyBoxProps {
  startingText: string;
  fits: boolean;
  height: number;
  onChange: (body: string) => void;
  ref: Ref<TextInput>;
}

/**
 * The box keeps its own text, so that a keystroke never sends 100 KB back to it. iOS's smart
 * punctuation has no prop, and is turned off by modules/plain-typing.
 */
export const BodyBox = memo(function BodyBox({
  startingText,
  fits,
  height,
  onChange,
  ref,
}: BodyBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      ref={ref}
      label={t("editor.field.body")}
      placeholder={t("editor.bodyExample")}
      defaultValue={startingText}
      error={fits ? null : t("editor.error.body", { max: MAX_BODY_BYTES / 1024 })}
      multiline
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      style={[styles.body, { height }]}
      onChangeText={onChange}
    />
  );
});

const styles = StyleSheet.create({
  // Fixed width, so that tabs and chords typed over lyrics line up.
  body: {
    fontFamily: fontStack(FONT_FAMILY.mono),
    fontSize: 15,
    lineHeight: 21,
    verticalAlign: "top",
  },
});
