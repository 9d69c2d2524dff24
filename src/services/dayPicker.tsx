import DateTimePicker from "@react-native-community/datetimepicker";
import type { ComponentType } from "react";
import { Platform } from "react-native";
import type { DayPickerProps } from "./dayPicker.types";

/** The system's calendar, open while rendered: in place on iOS, and as a dialog on Android. */
export const DayPicker: ComponentType<DayPickerProps> | null = ({
  opensOn,
  locale,
  scheme,
  onPick,
  onDismiss,
}) => (
  <DateTimePicker
    mode="date"
    display={Platform.OS === "ios" ? "inline" : "default"}
    value={opensOn}
    locale={locale}
    themeVariant={scheme}
    onValueChange={(_event, moment) => onPick(moment)}
    onDismiss={onDismiss}
  />
);
