import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Field } from "@/components/ui/Field";
import { RoundButton } from "@/components/ui/RoundButton";
import { useDateLocale } from "@/hooks/useDateLocale";
import { usePalette } from "@/hooks/usePalette";
import { dayOf, formatDay, parseDay, typedDayPattern } from "@/lib/language/days";
import { DayPicker } from "@/services/dayPicker";

/** The 31st can't be mistaken for a month, so the example shows the order. */
const EXAMPLE_DAY = "2030-12-31";

interface DateFieldProps {
  day: string | null;
  text: string;
  /** The text is not empty and is not a date. */
  unreadable: boolean;
  /** Reports the new text, and the day to save for it. */
  onChange: (text: string, day: string | null) => void;
}

/** Typed in the region's order, or picked. The day is read back in words, so 3/5 is never in doubt. */
export function DateField({ day, text, unreadable, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const { scheme } = usePalette();
  const [typing, setTyping] = useState(false);
  // "3/5/20" is a date on the way to "3/5/2027", but "3/5/202" is none, and saves this day again.
  const [dayAtFocus, setDayAtFocus] = useState(day);
  const [calendarDay, setCalendarDay] = useState<Date | null>(null);
  const placeholder = typedDayPattern(dateLocale)
    .split(/\b/)
    .map((piece) =>
      piece === "dd" || piece === "MM" || piece === "yyyy"
        ? t(`setlists.datePattern.${piece}`)
        : piece,
    )
    .join("");

  function type(typed: string): void {
    onChange(typed, typed.trim() === "" ? null : (parseDay(typed, dateLocale) ?? dayAtFocus));
  }

  function openCalendar(): void {
    Keyboard.dismiss();
    setCalendarDay(parseISO(day ?? dayOf(new Date())));
  }

  function pick(moment: Date, close: boolean): void {
    setCalendarDay(close ? null : moment);
    type(formatDay(dayOf(moment), dateLocale, "typed"));
  }

  return (
    <View style={styles.stack}>
      <View style={styles.line}>
        <Field
          label={t("setlists.date")}
          placeholder={placeholder}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          value={text}
          boxStyle={styles.fill}
          onChangeText={type}
          onFocus={() => {
            setTyping(true);
            setDayAtFocus(day);
            setCalendarDay(null);
          }}
          onBlur={() => setTyping(false)}
        />
        {DayPicker && (
          <RoundButton
            icon={calendarDay ? "check" : "calendar"}
            label={t(calendarDay ? "common.done" : "setlists.pickDate")}
            onPress={calendarDay ? () => pick(calendarDay, true) : openCalendar}
          />
        )}
      </View>
      {unreadable ? (
        <AppText
          variant="secondary"
          ink={typing ? "faintInk" : "danger"}
          role={typing ? undefined : "alert"}
        >
          {t("setlists.badDate", {
            example: formatDay(EXAMPLE_DAY, dateLocale, "typed"),
          })}
        </AppText>
      ) : (
        day && <AppText variant="secondary">{formatDay(day, dateLocale, "full")}</AppText>
      )}
      {DayPicker && calendarDay && (
        <DayPicker
          opensOn={calendarDay}
          locale={dateLocale}
          scheme={scheme}
          // Turning iOS's month and year wheels also reports a day, so there it stays open.
          onPick={(moment) => pick(moment, Platform.OS !== "ios")}
          onDismiss={() => setCalendarDay(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 4 },
  line: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
  fill: { flex: 1 },
});
