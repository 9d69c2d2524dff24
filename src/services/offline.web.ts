import { SERVICE_WORKER_FILE } from "./offline.names";

/** If the new version has not taken over by then, this start goes on with the one that is loaded. */
const SWITCH_MS = 3000;

/** Has the browser keep the app's files, and fetch a newer version to wait beside them. */
export function keepAppOffline(): void {
  // With no network this fails, and the version that is kept already stays in use.
  function refresh(): void {
    navigator.serviceWorker
      ?.register(SERVICE_WORKER_FILE)
      .then((registration) => registration.update())
      .catch(() => {});
  }
  refresh();
  addEventListener("online", refresh);
}

/** If a newer version has been fetched, returns a function that restarts the page in it. */
export async function findWaitingUpdate(): Promise<(() => Promise<void>) | null> {
  const { serviceWorker } = navigator;
  const waiting = serviceWorker?.controller && (await serviceWorker.getRegistration())?.waiting;
  if (!waiting) return null;
  return () =>
    new Promise((giveUp) => {
      const timer = setTimeout(() => {
        serviceWorker.oncontrollerchange = null;
        giveUp();
      }, SWITCH_MS);
      serviceWorker.oncontrollerchange = () => {
        clearTimeout(timer);
        location.reload();
      };
      waiting.postMessage({ type: "SKIP_WAITING" });
    });
}
