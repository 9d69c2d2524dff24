import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import {
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/hooks/usePalette";
import { takeBackButton } from "@/services/backButton";
import { lastNoticeId } from "@/stores/notices";
import { registerSheet, useOpenSheets } from "@/stores/sheets";
import { guardNextTap } from "@/stores/tapGuard";
import { corners, GUTTER, STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { AppText } from "./AppText";
import { NoticeBar } from "./NoticeBar";
import { RoundButton } from "./RoundButton";

const WIDEST = 560;
const TALL = ["100%"];
const MOTION = { duration: 220 };

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Full height, for a list that scrolls itself. Otherwise the sheet fits its content, and scrolls it. */
  tall?: boolean;
  /** Keep a text box's state inside the children: they are drawn a render behind their owner. */
  children: ReactNode;
}

function Scrim(backdrop: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...backdrop}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      style={[backdrop.style, useStyles().scrim]}
    />
  );
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/**
 * A bottom sheet, open for as long as it is rendered. It is drawn in the app's own window and not
 * in a native modal, so the pedal's keys still arrive.
 */
export function Sheet({ title, onClose, tall = false, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const id = useId();
  const topmost = useOpenSheets(({ ids }) => ids.at(-1) === id);
  const [earlierNotices] = useState(lastNoticeId);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    return takeBackButton(() => close());
  }, []);
  useLayoutEffect(() => {
    const unregister = registerSheet(id);
    guardNextTap();
    return () => {
      unregister();
      guardNextTap();
    };
  }, [id]);

  const notices = topmost && <NoticeBar after={earlierNotices} />;
  const header = (
    <View style={[styles.header, tall && styles.inset]}>
      <AppText variant="heading" role="heading" style={styles.fill}>
        {title}
      </AppText>
      <RoundButton
        icon="close"
        label={t("common.dismiss")}
        size={STAGE_TOUCH_TARGET}
        onPress={onClose}
      />
    </View>
  );
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          importantForAccessibility={topmost ? "auto" : "no-hide-descendants"}
          style={styles.fill}
        >
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            overDragResistanceFactor={0}
            enableDynamicSizing={!tall}
            enableContentPanningGesture={!tall}
            snapPoints={tall ? TALL : undefined}
            topInset={insets.top + GUTTER}
            animationConfigs={MOTION}
            backdropComponent={Scrim}
            backgroundComponent={null}
            handleComponent={Handle}
            style={[styles.sheet, { marginHorizontal: Math.max(0, (width - WIDEST) / 2) }]}
            onClose={onClose}
          >
            {tall ? (
              <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
                {header}
                {children}
                {notices}
              </View>
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                {notices}
                <View
                  style={[styles.body, styles.inset, { paddingBottom: insets.bottom + GUTTER }]}
                >
                  {header}
                  {children}
                </View>
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  sheet: {
    ...corners("sheet"),
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: palette.sheet,
  },
  handle: {
    ...corners("round"),
    alignSelf: "center",
    width: 40,
    height: 5,
    marginVertical: 8,
    backgroundColor: palette.outline,
  },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  inset: { paddingHorizontal: GUTTER },
  body: { gap: 14 },
  fill: { flex: 1 },
}));
