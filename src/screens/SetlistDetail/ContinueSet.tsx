import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useListedItem } from "@/hooks/useListedSongs";
import type { SetlistItem } from "@/lib/model/setlist";
import { queueOf } from "@/lib/stage/setQueue";
import { useSetInPlay } from "@/stores/setInPlay";

interface ContinueSetProps {
  setlistId: string;
  items: SetlistItem[];
  onPlay: (entryId: string) => void;
}

/** Leads back to the place where this setlist was interrupted, if it was. */
export function ContinueSet({ setlistId, items, onPlay }: ContinueSetProps): ReactElement | null {
  const { t } = useTranslation();
  const item = useSetInPlay(({ place, postponed, ...calls }) =>
    postponed && place?.setlistId === setlistId
      ? queueOf(items, calls).find(({ id }) => id === place.entryId)
      : undefined,
  );
  const { name: title } = useListedItem(item ?? null);
  if (!item) return null;
  return (
    <Button
      icon="play"
      label={t("set.resume.atTitle", { title })}
      onPress={() => onPlay(item.id)}
    />
  );
}
