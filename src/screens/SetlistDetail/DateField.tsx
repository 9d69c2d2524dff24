import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Field } from "@/components/ui/Field";
import { RoundButton } from "@/components/ui/RoundButton";
import { useLanguage } from "@/hooks/useLanguage";
import { usePalette } from "@/hooks/usePalette";
import { dayOf, formatDay, parseDay } from "@/lib/language/days";
import { DayPicker } from "@/services/dayPicker";

/** Its day can't be taken for a month. */
const EXAMPLE_DAY = "2030-12-31";

interface DateFieldProps {
  day: string | null;
  onChange: (day: string | null) => void;
}

/** Typed in the language's order, or picked. The day is read back in words, so 3/5 is never in doubt. */
export function DateField({ day, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { scheme } = usePalette();
  const [text, setText] = useState(day ? formatDay(day, language, "typed") : "");
  const [typing, setTyping] = useState(false);
  // "3/5/20" is a date on the way to "3/5/2027". Text that stops being one goes back to this.
  const [settled, setSettled] = useState(day);
  const [calendarDay, setCalendarDay] = useState<Date | null>(null);
  const unreadable = text.trim() !== "" && !parseDay(text, language);

  function type(typed: string): void {
    setText(typed);
    const next = typed.trim() === "" ? null : (parseDay(typed, language) ?? settled);
    if (next !== day) onChange(next);
  }

  function openCalendar(): void {
    Keyboard.dismiss();
    setCalendarDay(parseISO(day ?? dayOf(new Date())));
  }

  function pick(moment: Date, close: boolean): void {
    setCalendarDay(close ? null : moment);
    type(formatDay(dayOf(moment), language, "typed"));
  }

  return (
    <View style={styles.stack}>
      <View style={styles.line}>
        <Field
          label={t("setlists.date")}
          placeholder={t("setlists.dateFormat")}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          value={text}
          boxStyle={styles.fill}
          onChangeText={type}
          onFocus={() => {
            setTyping(true);
            setSettled(day);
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
            example: formatDay(EXAMPLE_DAY, language, "typed"),
          })}
        </AppText>
      ) : (
        day && <AppText variant="secondary">{formatDay(day, language, "full")}</AppText>
      )}
      {DayPicker && calendarDay && (
        <DayPicker
          opensOn={calendarDay}
          language={language}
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
