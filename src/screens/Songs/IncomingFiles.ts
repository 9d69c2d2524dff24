import { StackActions, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useRef, useSyncExternalStore } from "react";
import { importFiles } from "@/actions/importing";
import { onIncomingFiles } from "@/services/incomingFiles";
import type { PickedFile } from "@/services/picker.types";
import { useImport } from "@/stores/importStatus";
import { announce, withdrawNotice } from "@/stores/notices";
import { useAnySheetOpen } from "@/stores/sheets";

/** A file never interrupts a song, an edit or a purchase. */
const UNDISTURBED_SCREENS = ["Stage", "Editor", "Paywall"];
const WAITING_NOTICE = "incomingFile";

function useUndisturbedScreenOpen(): boolean {
  const stack = useNavigation().getParent();
  return useSyncExternalStore(
    useCallback((changed) => stack?.addListener("state", changed) ?? (() => undefined), [stack]),
    () => stack?.getState().routes.some(({ name }) => UNDISTURBED_SCREENS.includes(name)) ?? false,
  );
}

/**
 * Imports the files that other apps hand over, on the Songs tab, as soon as nothing is in the way.
 * It is a component of its own, so that the tab is not rendered again whenever a song opens.
 */
export function IncomingFiles(): null {
  const navigation = useNavigation();
  const importing = useImport(({ songsRead, summary }) => songsRead !== null || summary !== null);
  // An import's own sheets are not in the way, since a later file joins its summary.
  const otherSheetOpen = useAnySheetOpen() && !importing;
  const busy = useUndisturbedScreenOpen() || otherSheetOpen;
  const waiting = useRef<PickedFile[]>([]);

  const importWaiting = useEffectEvent(() => {
    if (waiting.current.length === 0) return;
    withdrawNotice(WAITING_NOTICE);
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Songs" }));
    void importFiles(waiting.current.splice(0));
  });
  const receive = useEffectEvent((files: PickedFile[]) => {
    waiting.current.push(...files);
    if (!busy) importWaiting();
    else if (files.length > 0)
      announce((t) => t("importing.waiting"), "info", { topic: WAITING_NOTICE });
  });

  useEffect(() => onIncomingFiles((files) => receive(files)), []);
  useEffect(() => {
    if (!busy) importWaiting();
  }, [busy]);
  return null;
}
