import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { StoreMessage } from "@/components/StoreMessage";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Page, PageScroll } from "@/components/ui/Page";
import { usePalette } from "@/hooks/usePalette";
import type { ProductId } from "@/lib/model/billing";
import { FREE_SONG_LIMIT } from "@/lib/model/entitlement";
import type { RouteProps } from "@/screens/Root/routes";
import {
  buyPro,
  restorePro,
  useEntitlement,
  useIsPro,
  type StoreOutcome,
} from "@/stores/entitlement";
import { PlanCard } from "./PlanCard";
import { TestStoreSheet } from "./TestStoreSheet";
import { useProducts } from "./useProducts";

const BENEFITS = [
  { icon: "song", words: "pro.benefit.songs" },
  { icon: "document", words: "pro.benefit.pdf" },
] as const;

export function PaywallScreen({ navigation, route }: RouteProps<"Paywall">): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isPro = useIsPro();
  const { entitlement, asking } = useEntitlement();
  const { products, failed, reload } = useProducts();
  const [chosen, setChosen] = useState<ProductId>(isPro ? "lifetime" : "yearly");
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const [testing, setTesting] = useState(false);
  const owned = entitlement.status === "lifetime" || (isPro && entitlement.productId === chosen);

  async function ask(request: () => Promise<StoreOutcome>): Promise<void> {
    setOutcome(null);
    const answer = await request();
    if (answer !== "pro") setOutcome(answer);
    // The user may have left while the store was busy, and may be on stage by now.
    else if (navigation.isFocused()) navigation.goBack();
  }

  function stopTesting(): void {
    setTesting(false);
    setOutcome(null);
    reload();
  }

  return (
    <Page
      title={t("pro.title")}
      onBack={navigation.goBack}
      actions={asking && <ActivityIndicator aria-label={t("pro.waiting")} color={palette.ink} />}
    >
      <PageScroll>
        <View style={styles.stack}>
          <AppText variant="heading">
            {t(`pro.reason.${route.params.reason}`, { limit: FREE_SONG_LIMIT })}
          </AppText>
          {BENEFITS.map(({ icon, words }) => (
            <View key={icon} style={styles.benefit}>
              <Icon name={icon} />
              <AppText style={styles.fill}>{t(words)}</AppText>
            </View>
          ))}
        </View>
        {products && (
          <View role="radiogroup" aria-label={t("pro.plans")} style={styles.stack}>
            {products.map((product) => (
              <PlanCard
                key={product.id}
                product={product}
                selected={product.id === chosen}
                onSelect={() => setChosen(product.id)}
              />
            ))}
          </View>
        )}
        {!products && !failed && (
          <ActivityIndicator aria-label={t("pro.waiting")} color={palette.ink} />
        )}
        <View style={styles.stack}>
          <StoreMessage outcome={outcome ?? (failed ? "unavailable" : null)} />
          {failed ? (
            <Button
              kind="primary"
              label={t("pro.reload")}
              onPress={() => {
                setOutcome(null);
                reload();
              }}
            />
          ) : (
            <Button
              kind="primary"
              label={owned ? t("pro.status.active") : t("pro.buy")}
              disabled={!products || owned || asking !== null}
              onPress={() => ask(() => buyPro(chosen))}
            />
          )}
          <Button
            label={t("pro.restore")}
            disabled={asking !== null}
            onPress={() => ask(restorePro)}
          />
        </View>
        <View style={styles.footnote}>
          <AppText variant="secondary" style={styles.centred}>
            {t("pro.testNote")}
          </AppText>
          <Button icon="settings" label={t("pro.test.title")} onPress={() => setTesting(true)} />
        </View>
      </PageScroll>
      {testing && <TestStoreSheet onClose={stopTesting} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 10 },
  benefit: { flexDirection: "row", alignItems: "center", gap: 10 },
  fill: { flex: 1 },
  footnote: { alignItems: "center", gap: 10 },
  centred: { textAlign: "center" },
});
