import { create } from "zustand";
import type { Installation } from "./installation.types";

/** Chrome's offer to install the app. It can be taken up once. */
let offer: { prompt: () => Promise<unknown> } | undefined;

function wayWithNoOffer(): Installation["way"] {
  if (matchMedia("(display-mode: standalone), (display-mode: fullscreen)").matches) return null;
  const onIPhoneOrIPad = "standalone" in navigator && navigator.maxTouchPoints > 0;
  return onIPhoneOrIPad ? "shareMenu" : "browserMenu";
}

export const useInstallation = create<Installation>(() => ({
  way: wayWithNoOffer(),
  worksOffline: false,
  mayBeCleared: false,
}));

export function install(): void {
  useInstallation.setState({ way: wayWithNoOffer() });
  void offer?.prompt();
}

/** Firefox puts this question to the user, so it is for when there is something to lose. */
export async function askToKeepSongbook(): Promise<void> {
  const promised = await navigator.storage?.persist?.().catch(() => false);
  useInstallation.setState({ mayBeCleared: !promised });
}

addEventListener("beforeinstallprompt", (event) => {
  // Otherwise Chrome shows a bar of its own, which could cover a chart.
  event.preventDefault();
  offer = event as Event & typeof offer;
  useInstallation.setState({ way: "button" });
});

addEventListener("appinstalled", () => {
  useInstallation.setState({ way: null });
  if (useInstallation.getState().mayBeCleared) void askToKeepSongbook();
});

void navigator.serviceWorker?.ready.then(() => useInstallation.setState({ worksOffline: true }));
