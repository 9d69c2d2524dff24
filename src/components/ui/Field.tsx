import type { ReactElement, Ref } from "react";
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";
import { themedStyles, usePalette } from "@/hooks/usePalette";
import { fontStack } from "@/services/fontStack";
import { corners, TOUCH_TARGET } from "@/themes/metrics";
import { AppText, familyFor } from "./AppText";

interface InputProps extends TextInputProps {
  /** What a screen reader calls it. */
  label: string;
  ref?: Ref<TextInput>;
}

/** A bare text box in the app's look. */
export function Input({ label, style, ...input }: InputProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  // Chosen by the label's script and never by what is typed: a change of font mid-word would end
  // an input method's composition.
  const fontFamily = fontStack(familyFor(label, false));
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.faintInk}
      keyboardAppearance={palette.scheme}
      {...input}
      style={[styles.input, { fontFamily }, style]}
    />
  );
}

interface FieldProps extends InputProps {
  error?: string | null;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A text box with its label above and its error below. */
export function Field({ error, boxStyle, style, ...input }: FieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, boxStyle]}>
      <AppText variant="secondary" aria-hidden>
        {input.label}
      </AppText>
      <Input {...input} style={[error ? styles.invalid : null, style]} />
      {error ? (
        <AppText variant="secondary" ink="danger" role="alert">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { gap: 4 },
  input: {
    ...corners("small"),
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: palette.well,
    backgroundColor: palette.well,
    color: palette.ink,
    fontSize: 17,
  },
  invalid: { borderColor: palette.danger },
}));
