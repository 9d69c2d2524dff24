import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { readingOf } from "@/lib/chart/reading";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { SongDraft } from "./useSongDraft";

/** The two things that a chart's text can leave open. Each switch shows the reading in force. */
export function ReadingSwitches({ draft }: { draft: SongDraft }): ReactElement {
  const { t } = useTranslation();
  const parsed = parsedOf(draft.fields);
  const namesCapo = readingOf(draft.fields).capo > 0;
  return (
    <>
      {namesCapo && (
        <SwitchRow
          label={t("editor.shapes.label")}
          hint={t("editor.shapes.hint")}
          value={draft.fields.writtenChords === "shapes"}
          onChange={(shapes) => draft.edit({ writtenChords: shapes ? "shapes" : "sounding" })}
        />
      )}
      <SwitchRow
        label={t("editor.german.label")}
        hint={t("editor.german.hint")}
        value={parsed.dialect.bareBIsFlat}
        onChange={(germanNames) => draft.edit({ germanNames })}
      />
    </>
  );
}
