export interface DayPickerProps {
  /** A moment in the day that the calendar opens on. */
  opensOn: Date;
  /** A language tag, such as "en-GB". */
  locale: string;
  scheme: "light" | "dark";
  onPick: (moment: Date) => void;
  onDismiss: () => void;
}
