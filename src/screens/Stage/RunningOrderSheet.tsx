import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { useEntrySong } from "@/hooks/useSongInKey";
import { songEntries, type SetlistEntry } from "@/lib/model/setlist";
import { describeKeyAndCapo } from "./describeKeyAndCapo";
import { JumpList } from "./JumpList";
import type { Show } from "./useProgramme";

interface OrderRowProps {
  entry: SetlistEntry;
  place: number;
  playing: boolean;
  onPress: () => void;
}

function OrderRow({ entry, place, playing, onPress }: OrderRowProps): ReactElement {
  const { t } = useTranslation();
  const { title, songInKey } = useEntrySong(entry);
  return (
    <ListRow
      title={title ?? t("setlists.entry.missing")}
      aria-selected={playing}
      leading={
        playing ? (
          <Icon name="play" ink="chord" />
        ) : (
          <AppText variant="strong" ink="aside" style={PLACE}>
            {place}
          </AppText>
        )
      }
      detail={describeKeyAndCapo(songInKey, t)}
      onPress={onPress}
    />
  );
}

const PLACE = { minWidth: 22, textAlign: "center" } as const;

interface RunningOrderSheetProps {
  show: Show;
  onPick: (index: number) => void;
  onClose: () => void;
}

export function RunningOrderSheet({ show, onPick, onClose }: RunningOrderSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <JumpList
      title={t("setlists.runningOrder")}
      items={songEntries(show.setlist.entries)}
      onClose={onClose}
      draw={(entry, index) => (
        <OrderRow
          key={entry.id}
          entry={entry}
          place={index + 1}
          playing={index === show.index}
          onPress={() => {
            onPick(index);
            onClose();
          }}
        />
      )}
    />
  );
}
