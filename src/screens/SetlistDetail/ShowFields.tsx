import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Field } from "@/components/ui/Field";
import { SETLIST_NAME_LENGTH, VENUE_LENGTH, type Setlist } from "@/lib/model/setlist";
import { changeSetlist } from "@/stores/setlists";
import { DateField } from "./DateField";

interface SavingFieldProps {
  label: string;
  saved: string;
  /** What is saved, and shown faintly, while the field is empty. */
  whenEmpty: string;
  maxLength: number;
  onSave: (text: string) => void;
}

function SavingField({
  label,
  saved,
  whenEmpty,
  maxLength,
  onSave,
}: SavingFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(saved === whenEmpty ? "" : saved);
  const fits = (typed: string): boolean => typed.trim().length <= maxLength;
  return (
    <Field
      label={label}
      value={text}
      placeholder={whenEmpty}
      autoCapitalize="words"
      returnKeyType="done"
      error={fits(text) ? null : t("setlists.tooLong", { max: maxLength })}
      onChangeText={(typed) => {
        setText(typed);
        if (fits(typed)) onSave(typed.trim() || whenEmpty);
      }}
    />
  );
}

/** The show's name, venue and date. There is no Save: each is saved as it is typed. */
export function ShowFields({
  setlist: { id, name, venue, date },
}: {
  setlist: Setlist;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      <SavingField
        label={t("setlists.name")}
        saved={name}
        whenEmpty={t("setlists.untitled")}
        maxLength={SETLIST_NAME_LENGTH.max}
        onSave={(text) => changeSetlist(id, { name: text })}
      />
      <SavingField
        label={t("setlists.venue")}
        saved={venue}
        whenEmpty=""
        maxLength={VENUE_LENGTH.max}
        onSave={(text) => changeSetlist(id, { venue: text })}
      />
      <DateField day={date} onChange={(day) => changeSetlist(id, { date: day })} />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: 10 } });
