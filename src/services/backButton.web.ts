const takers: (() => void)[] = [];

document.addEventListener("keydown", (event) => {
  if (event.key === "Escape" && !event.isComposing) takers.at(-1)?.();
});

/** Escape stands in for the back button. */
export function takeBackButton(onBack: () => void): () => void {
  takers.push(onBack);
  return () => void takers.splice(takers.indexOf(onBack), 1);
}
