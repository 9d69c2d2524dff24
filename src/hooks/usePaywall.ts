import { useNavigation } from "@react-navigation/native";
import { isProNow } from "@/stores/entitlement";

export type PaywallReason = "songs" | "pdf" | "upgrade";

/** Opens the Paywall over this screen. Resolves once it has closed: true if Pro is then active. */
export function usePaywall(): (reason: PaywallReason) => Promise<boolean> {
  const navigation = useNavigation();
  return (reason) =>
    new Promise((resolve) => {
      // A second tap, or a screen that another has covered: the Paywall never opens over the stage.
      if (!navigation.isFocused()) return resolve(false);
      const stopListening = navigation.addListener("focus", () => {
        stopListening();
        resolve(isProNow());
      });
      navigation.navigate("Paywall", { reason });
    });
}
