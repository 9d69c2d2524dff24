import type { TFunction } from "i18next";
import type { MenuItem } from "@/components/ui/MenuSheet";
import { canBorrowChords } from "@/lib/chart/borrow/borrowChords";
import { hasTabs } from "@/lib/chart/foldTabs";
import { chartOf, type SongInKey } from "@/lib/chart/songInKey";
import { rememberForSong } from "@/stores/perfStates";

/** The ⋯ menu's choices about what the chart shows. Each is there only where it would change something. */
export function chartMenuItems(songInKey: SongInKey, t: TFunction): (MenuItem | false)[] {
  const { tabsFolded, borrowsChords } = songInKey.choices;
  const { id } = songInKey.song;
  const asWritten = chartOf({ ...songInKey, choices: { tabsFolded: false, borrowsChords: false } });
  return [
    canBorrowChords(asWritten) && {
      icon: "copy",
      label: t(borrowsChords ? "chart.borrow.off" : "chart.borrow.on"),
      onPress: () => rememberForSong(id, { borrowsChords: !borrowsChords }),
    },
    hasTabs(asWritten) && {
      icon: tabsFolded ? "down" : "up",
      label: t(tabsFolded ? "chart.tabs.show" : "chart.tabs.fold"),
      onPress: () => rememberForSong(id, { tabsFolded: !tabsFolded }),
    },
  ];
}
