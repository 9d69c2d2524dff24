import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { RoundButton } from "@/components/ui/RoundButton";
import { useDoubts } from "@/hooks/useDoubts";
import { FREE_SONG_LIMIT } from "@/lib/model/entitlement";
import { useSongs, type SongSummary } from "@/stores/songs";
import { selectSongs } from "./selection";
import type { BulkAction } from "./SelectionBar";

interface SongMenuProps {
  song: SongSummary;
  onEdit: () => void;
  onAction: (action: BulkAction, songs: SongSummary[]) => void;
  onClose: () => void;
}

export function SongMenu({ song, onEdit, onAction, onClose }: SongMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsALook = useDoubts([song.id]).songCount > 0;
  const does = (action: BulkAction) => () => onAction(action, [song]);
  return (
    <MenuSheet
      title={song.title}
      items={[
        needsALook && {
          icon: "eye",
          label: t("songs.look.title"),
          onPress: () => navigation.navigate("NeedsALook", { songIds: [song.id] }),
        },
        { icon: "edit", label: t("songs.edit"), onPress: onEdit },
        { icon: "list", label: t("songs.addToSetlist.title"), onPress: does("setlist") },
        { icon: "tag", label: t("songs.tags.title"), onPress: does("tag") },
        { icon: "send", label: t("songs.send"), onPress: does("send") },
        { icon: "select", label: t("songs.select.start"), onPress: () => selectSongs([song]) },
        { icon: "trash", label: t("common.delete"), danger: true, onPress: does("delete") },
      ]}
      onClose={onClose}
    />
  );
}

function SongbookMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useDoubts().songCount;
  return (
    <MenuSheet
      title={t("setlists.songCount", { count: useSongs((state) => state.summaries.length) })}
      items={[
        { icon: "select", label: t("songs.select.start"), onPress: () => selectSongs([]) },
        count > 0 && {
          icon: "eye",
          label: t("songs.look.count", { count }),
          onPress: () => navigation.navigate("NeedsALook", {}),
        },
      ]}
      onClose={onClose}
    />
  );
}

/** A small songbook does without it, since each song's own menu leads to the same places. */
export function SongbookMenuButton(): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const isSmall = useSongs((state) => state.summaries.length <= FREE_SONG_LIMIT);
  if (isSmall) return null;
  return (
    <>
      <RoundButton icon="more" label={t("songs.menu")} onPress={() => setOpen(true)} />
      {open && <SongbookMenu onClose={() => setOpen(false)} />}
    </>
  );
}
