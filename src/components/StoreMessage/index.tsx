import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { AppText } from "@/components/ui/AppText";
import type { StoreOutcome } from "@/stores/entitlement";

/** What the store answered, shown by the button that asked. A cancel needs no words. */
export function StoreMessage({ outcome }: { outcome: StoreOutcome | null }): ReactElement | null {
  const { t } = useTranslation();
  const silent = outcome === null || outcome === "cancelled" || outcome === "busy";
  const message = silent ? null : t(`pro.outcome.${outcome}`);
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <AppText variant="control" role="alert" ink={outcome === "unavailable" ? "danger" : "ink"}>
      {message}
    </AppText>
  );
}
