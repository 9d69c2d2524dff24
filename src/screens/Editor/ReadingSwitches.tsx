import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { SongDraft } from "./useSongDraft";

/** The two things that a chart's text can leave open. */
export function ReadingSwitches({ draft }: { draft: SongDraft }): ReactElement {
  const { t } = useTranslation();
  const namesCapo = Boolean(draft.parsed.fields.capo);
  return (
    <>
      {namesCapo && (
        <SwitchRow
          label={t("editor.shapes.label")}
          hint={t("editor.shapes.hint")}
          value={draft.details.writtenChords === "shapes"}
          onChange={(shapes) => draft.edit({ writtenChords: shapes ? "shapes" : "sounding" })}
        />
      )}
      <SwitchRow
        label={t("editor.german.label")}
        hint={t("editor.german.hint")}
        value={draft.germanNames === true}
        onChange={draft.setGermanNames}
      />
    </>
  );
}
