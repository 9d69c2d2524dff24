/** The state of the one entry that the app adds to the browser's history. */
const IN_APP = "songbook";

const takers: (() => void)[] = [];

document.addEventListener("keydown", (event) => {
  if (event.key === "Escape" && !event.isComposing) takers.at(-1)?.();
});

/** Takes Escape and the browser's back gesture until the returned function is called. */
export function takeBackButton(onBack: () => void): () => void {
  takers.push(onBack);
  return () => void takers.splice(takers.indexOf(onBack), 1);
}

/**
 * Makes the browser's back gesture work as Android's does, where it would otherwise leave the app.
 * `goBack` closes a screen, and returns false if there is none to close.
 */
export function followBackGesture(goBack: () => boolean): () => void {
  // Browsers skip an entry that was added with no tap or key.
  function addEntry(): void {
    if (history.state !== IN_APP) history.pushState(IN_APP, "");
  }
  function onHistoryMove(): void {
    if (history.state === IN_APP) return;
    const taker = takers.at(-1);
    taker?.();
    history.go(taker || goBack() ? 1 : -1);
  }
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  addEventListener("pointerup", addEntry, options);
  addEventListener("keydown", addEntry, options);
  addEventListener("popstate", onHistoryMove, options);
  return () => listening.abort();
}
