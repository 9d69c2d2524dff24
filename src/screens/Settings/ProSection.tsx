import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StoreMessage } from "@/components/StoreMessage";
import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { useDateLocale } from "@/hooks/useDateLocale";
import { usePaywall } from "@/hooks/usePaywall";
import { dayOf, formatDay } from "@/lib/language/days";
import { FREE_SONG_LIMIT } from "@/lib/model/entitlement";
import { restorePro, useEntitlement, type StoreOutcome } from "@/stores/entitlement";
import { Setting } from "./Setting";

const HEADLINES = {
  none: "pro.status.none",
  trial: "pro.status.active",
  active: "pro.status.active",
  lifetime: "pro.status.active",
  expired: "pro.status.expired",
} as const;

export function ProSection(): ReactElement {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const openPaywall = usePaywall();
  const { entitlement, asking } = useEntitlement();
  const { status, isPro, expiresAt } = entitlement;
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const date = expiresAt && formatDay(dayOf(new Date(expiresAt)), dateLocale, "short");

  async function restore(): Promise<void> {
    setOutcome(null);
    setOutcome(await restorePro());
  }

  function seePlans(): void {
    setOutcome(null);
    void openPaywall("upgrade");
  }

  return (
    <Group label={t("settings.section.pro")}>
      <Setting
        label={t(HEADLINES[status])}
        hint={t(`pro.detail.${status}`, { date, limit: FREE_SONG_LIMIT })}
      >
        <Button
          kind={isPro ? "plain" : "primary"}
          label={isPro ? t("pro.seePlans") : t("pro.upgrade")}
          onPress={seePlans}
        />
        <Button
          label={asking ? t("pro.waiting") : t("pro.restorePurchases")}
          disabled={asking !== null}
          onPress={restore}
        />
        <StoreMessage outcome={outcome} />
      </Setting>
    </Group>
  );
}
