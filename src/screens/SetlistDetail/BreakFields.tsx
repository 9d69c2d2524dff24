import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/ui/Field";
import { BREAK_MINUTES, BREAK_NAME_LENGTH, type SetBreak } from "@/lib/model/setlist";
import { changeBreak } from "@/stores/setlists/runningOrder";

/** "15" and "１５" are 15, an empty field is null, and anything else is undefined. */
function readMinutes(text: string): number | null | undefined {
  const figures = text.normalize("NFKC").trim();
  if (figures === "") return null;
  const minutes = /^\d+$/.test(figures) ? Number(figures) : Number.NaN;
  return minutes >= BREAK_MINUTES.min && minutes <= BREAK_MINUTES.max ? minutes : undefined;
}

function fitsAsName(text: string): boolean {
  return text.trim().length <= BREAK_NAME_LENGTH.max;
}

interface BreakFieldsProps {
  setlistId: string;
  setBreak: SetBreak;
}

/** A break's name and length, saved as they are typed. A field that can't be saved leaves what it opened with. */
export function BreakFields({ setlistId, setBreak }: BreakFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(setBreak.name);
  const [minutesAtOpening] = useState(setBreak.minutes);
  const [length, setLength] = useState(String(setBreak.minutes ?? ""));
  return (
    <>
      <Field
        label={t("setlists.break.name")}
        placeholder={t("set.break")}
        value={name}
        returnKeyType="done"
        error={fitsAsName(name) ? null : t("setlists.tooLong", { max: BREAK_NAME_LENGTH.max })}
        onChangeText={(text) => {
          setName(text);
          if (fitsAsName(text)) changeBreak(setlistId, setBreak.id, { name: text.trim() });
        }}
      />
      <Field
        label={t("setlists.break.length")}
        value={length}
        inputMode="numeric"
        returnKeyType="done"
        error={
          readMinutes(length) === undefined
            ? t("setlists.break.badLength", { ...BREAK_MINUTES })
            : null
        }
        onChangeText={(text) => {
          const read = readMinutes(text);
          setLength(text);
          changeBreak(setlistId, setBreak.id, {
            minutes: read === undefined ? minutesAtOpening : read,
          });
        }}
      />
    </>
  );
}
