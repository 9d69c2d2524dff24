export interface DayPickerProps {
  /** A moment in the day that the calendar opens on. */
  opensOn: Date;
  language: string;
  scheme: "light" | "dark";
  onPick: (moment: Date) => void;
  onDismiss: () => void;
}
