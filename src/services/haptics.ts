import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function lightHaptic(): void {
  // A device with no vibration motor rejects, and there is nothing to tell the user.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
