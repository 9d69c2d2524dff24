import type { PickedFile } from "./picker.types";
import { fromBrowserFile } from "./picker.web";

/** In a browser, files come in by being dropped on the page. */
export function onIncomingFiles(receive: (files: PickedFile[]) => void): () => void {
  function accept(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes("Files")) return;
    event.preventDefault();
    if (event.type === "drop") receive([...event.dataTransfer.files].map(fromBrowserFile));
  }
  const listening = new AbortController();
  addEventListener("dragover", accept, { signal: listening.signal });
  addEventListener("drop", accept, { signal: listening.signal });
  return () => listening.abort();
}
