import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

export function BrokenScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="warning" title={t("storage.broken.title")} hint={t("storage.broken.hint")}>
      {navigation.canGoBack() && (
        <Button kind="primary" label={t("common.back")} onPress={() => navigation.goBack()} />
      )}
      <Button label={t("storage.broken.retry")} onPress={() => resetErrorBoundary()} />
    </EmptyState>
  );
}
