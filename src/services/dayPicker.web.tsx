import type { ComponentType } from "react";
import type { DayPickerProps } from "./dayPicker.types";

/** In a browser the date is typed. */
export const DayPicker: ComponentType<DayPickerProps> | null = null;
