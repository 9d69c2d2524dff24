import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { keyWords } from "@/hooks/keyWords";
import { putSongInKey } from "@/lib/chart/songInKey";
import { rememberedAfter } from "@/lib/editing/keyConflict";
import type { Song, SongFields } from "@/lib/model/song";
import { usePerfStates } from "@/stores/perfStates";
import { useEditorNotation } from "./useEditorNotation";

/** "Plays in A", for a song that is transposed and still will be once the edit is saved. */
export function PlaysIn({
  saved,
  edited,
}: {
  saved: Song;
  edited: SongFields;
}): ReactElement | null {
  const { t } = useTranslation();
  const notation = useEditorNotation();
  const now = usePerfStates((states) => states[saved.id]);
  const remembered = useMemo(
    () => (now?.transpose ? rememberedAfter({ fields: edited }, saved, now) : now),
    [edited, saved, now],
  );
  if (!remembered?.transpose) return null;
  const { key } = keyWords(putSongInKey(edited, remembered, null, notation), t);
  if (key === null) return null;
  return (
    <AppText variant="secondary" ink="chord">
      {t("editor.playsIn", { key })}
    </AppText>
  );
}
