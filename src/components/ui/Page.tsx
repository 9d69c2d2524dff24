import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/hooks/usePalette";
import { GUTTER, READING_COLUMN } from "@/themes/metrics";
import { AppText } from "./AppText";
import { ScreenNotices } from "./NoticeBar";
import { RoundButton } from "./RoundButton";

interface PageProps {
  title: string;
  /** Given on a pushed page, which has a back button and a smaller title. A tab has neither. */
  onBack?: () => void;
  /** Controls at the end of the title's line. */
  actions?: ReactNode;
  /** Use a tablet's whole width. */
  wide?: boolean;
  children?: ReactNode;
}

/** A screen's frame: clear of the system's bars and of the keyboard. */
export function Page({ title, onBack, actions, wide, children }: PageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safe = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: onBack ? insets.bottom : 0,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.fill, safe, !wide && READING_COLUMN]}>
        <View style={styles.header}>
          {onBack && <RoundButton icon="back" label={t("common.back")} onPress={onBack} />}
          <AppText
            variant={onBack ? "heading" : "title"}
            role="heading"
            maxFontSizeMultiplier={onBack ? undefined : 1.15}
            style={styles.fill}
          >
            {title}
          </AppText>
          {actions}
        </View>
        <View style={styles.fill}>{children}</View>
        <ScreenNotices />
      </View>
    </KeyboardAvoidingView>
  );
}

/** A page's scrolling body, for forms and settings. */
export function PageScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useStyles().body}>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  header: {
    minHeight: 64,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  body: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 32, gap: 24 },
}));
