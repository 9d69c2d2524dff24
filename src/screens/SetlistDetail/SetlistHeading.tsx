import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { AppText } from "@/components/ui/AppText";
import { Field } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { RoundButton } from "@/components/ui/RoundButton";
import { Touchable } from "@/components/ui/Touchable";
import { joinFacts, setlistName } from "@/hooks/setlistWords";
import { useDateLocale } from "@/hooks/useDateLocale";
import { formatDay, parseDay } from "@/lib/language/days";
import { SETLIST_NAME_LENGTH, VENUE_LENGTH } from "@/lib/model/setlist";
import { changeSetlist, useSetlists } from "@/stores/setlists";
import { guardNextTap } from "@/stores/tapGuard";
import { TOUCH_TARGET } from "@/themes/metrics";
import { DateField } from "./DateField";

const MAX_LENGTH = { name: SETLIST_NAME_LENGTH.max, venue: VENUE_LENGTH.max };

interface SetlistHeadingProps {
  setlistId: string;
  folded: boolean;
  onFold: (folded: boolean) => void;
  /** Reports when a field gains or loses the focus. */
  onTyping: (typing: boolean) => void;
}

/**
 * The name, venue and date: a heading, or fields that are saved as they are typed. The fields stay
 * open while one of them holds text that could not be saved.
 */
export function SetlistHeading({
  setlistId,
  folded,
  onFold,
  onTyping,
}: SetlistHeadingProps): ReactElement {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const { name, venue, date } = useSetlists(
    useShallow(({ setlists }) => {
      const setlist = setlists.find(({ id }) => id === setlistId);
      return {
        name: setlist?.name ?? "",
        venue: setlist?.venue ?? "",
        date: setlist?.date ?? null,
      };
    }),
  );
  const [typed, setTyped] = useState<{ name?: string; venue?: string; date?: string }>({});
  const dateText = typed.date ?? (date ? formatDay(date, dateLocale, "typed") : "");
  const tooLong = (field: "name" | "venue", text = typed[field] ?? ""): boolean =>
    text.trim().length > MAX_LENGTH[field];
  const badDate = dateText.trim() !== "" && !parseDay(dateText, dateLocale);
  const allSaved = !tooLong("name") && !tooLong("venue") && !badDate;

  function fold(wanted: boolean): void {
    Keyboard.dismiss();
    guardNextTap();
    if (allSaved) setTyped({});
    onFold(wanted);
  }

  if (folded && allSaved) {
    const whenAndWhere = joinFacts(date && formatDay(date, dateLocale, "short"), venue);
    return (
      <Touchable
        testID="setlist-heading"
        accessibilityHint={t("setlists.editDetails")}
        style={styles.heading}
        onPress={() => fold(false)}
      >
        <View testID="user-text" style={styles.fill}>
          <AppText variant="heading">{setlistName({ name }, t)}</AppText>
          {whenAndWhere !== "" && <AppText variant="secondary">{whenAndWhere}</AppText>}
        </View>
        <View style={styles.pencil}>
          <Icon name="edit" size={20} ink="faintInk" />
        </View>
      </Touchable>
    );
  }

  const textField = (field: "name" | "venue", saved: string, placeholder: string): ReactElement => (
    <Field
      label={t(`setlists.${field}`)}
      value={typed[field] ?? saved}
      placeholder={placeholder}
      autoCapitalize="words"
      returnKeyType="done"
      boxStyle={styles.fill}
      error={tooLong(field) ? t("setlists.tooLong", { max: MAX_LENGTH[field] }) : null}
      onChangeText={(text) => {
        setTyped({ ...typed, [field]: text });
        onFold(false);
        if (!tooLong(field, text)) changeSetlist(setlistId, { [field]: text.trim() });
      }}
    />
  );
  return (
    <View style={styles.fields} onFocus={() => onTyping(true)} onBlur={() => onTyping(false)}>
      <View style={styles.line}>
        {textField("name", name, t("setlists.untitled"))}
        <RoundButton
          icon="up"
          label={t("setlists.foldDetails")}
          disabled={!allSaved}
          onPress={() => fold(true)}
        />
      </View>
      <View style={styles.line}>{textField("venue", venue, "")}</View>
      <DateField
        day={date}
        text={dateText}
        unreadable={badDate}
        onChange={(text, day) => {
          setTyped({ ...typed, date: text });
          onFold(false);
          if (day !== date) changeSetlist(setlistId, { date: day });
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: 8 },
  pencil: { width: TOUCH_TARGET, alignItems: "center" },
  fields: { gap: 10 },
  line: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
  fill: { flex: 1 },
});
