import { ANY_KEY } from "@/lib/stage/pedalKeys";

function keyName({ key }: KeyboardEvent): string {
  if (key === " ") return "Space";
  return key.length === 1 ? key.toUpperCase() : key;
}

function isTyping({ target }: KeyboardEvent): boolean {
  return (
    target instanceof HTMLTextAreaElement ||
    (target instanceof HTMLInputElement && target.type !== "checkbox")
  );
}

/** The browser's twin of the native listener: it reads the keyboard. */
export function listenForKeys(keys: readonly string[], onKey: (key: string) => void): () => void {
  function take(event: KeyboardEvent): void {
    if (isTyping(event) || event.ctrlKey || event.altKey || event.metaKey) return;
    const key = keyName(event);
    const taken = key !== ANY_KEY && keys.includes(key);
    if (taken) {
      // The release is taken too, or Space would also press whichever button has the focus.
      event.preventDefault();
      event.stopPropagation();
    }
    const pressed = event.type === "keydown" && !event.repeat;
    if (pressed && (taken || keys.includes(ANY_KEY))) onKey(key);
  }

  window.addEventListener("keydown", take, true);
  window.addEventListener("keyup", take, true);
  return () => {
    window.removeEventListener("keydown", take, true);
    window.removeEventListener("keyup", take, true);
  };
}
