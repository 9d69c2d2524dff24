import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { FREE_SONG_LIMIT } from "@/lib/model/entitlement";
import { useIsPro } from "@/stores/entitlement";
import { useSongs } from "@/stores/songs";

export function FreeCounter(): ReactElement | null {
  const { t } = useTranslation();
  const used = useSongs((state) => state.summaries.length);
  if (useIsPro()) return null;
  const figures = { used, limit: FREE_SONG_LIMIT };
  return (
    <AppText variant="secondary" aria-label={t("songs.counterLabel", figures)}>
      {t("songs.counter", figures)}
    </AppText>
  );
}
