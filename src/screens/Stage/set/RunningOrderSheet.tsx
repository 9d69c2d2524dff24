import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { SongList } from "@/components/SongList";
import { MatchedLine } from "@/components/SongList/MatchedLine";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/Sheet";
import type { SongMatch } from "@/lib/songbook/searchSongs";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { QueueList } from "./QueueList";
import type { StageQueue } from "./useStageQueue";

interface RequestRowProps {
  song: SongMatch;
  onRequest: StageQueue["request"];
}

function RequestRow({ song, onRequest }: RequestRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="request-row" style={styles.request}>
      <View>
        <AppText variant="strong">{song.title}</AppText>
        {song.artist !== "" && <AppText variant="secondary">{song.artist}</AppText>}
        <MatchedLine song={song} />
      </View>
      <View style={styles.buttons}>
        <Button
          kind="primary"
          icon="play"
          label={t("set.playNow")}
          accessibilityHint={song.title}
          style={styles.button}
          onPress={() => onRequest(song.id, "now")}
        />
        <Button
          label={t("set.playNext")}
          accessibilityHint={song.title}
          style={styles.button}
          onPress={() => onRequest(song.id, "next")}
        />
      </View>
    </Card>
  );
}

interface RunningOrderSheetProps {
  queue: StageQueue;
  onClose: () => void;
}

/** The set to jump in, under a search of the whole songbook for requests. */
export function RunningOrderSheet({ queue, onClose }: RunningOrderSheetProps): ReactElement | null {
  const { t } = useTranslation();
  if (!queue.position) return null;

  function jumpTo(itemId: string): void {
    queue.jumpTo(itemId);
    onClose();
  }

  const request: StageQueue["request"] = (songId, when) => {
    // A search box that kept the focus would keep the pedal's keys too.
    Keyboard.dismiss();
    queue.request(songId, when);
    onClose();
  };

  return (
    <Sheet tall title={t("setlists.runningOrder")} onClose={onClose}>
      <View style={styles.list}>
        <SongList
          whenBlank={<QueueList position={queue.position} onPick={jumpTo} />}
          onEnter={({ id }) => request(id, "now")}
          renderItem={({ item }) => <RequestRow song={item} onRequest={request} />}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingTop: 10 },
  request: { padding: 12, gap: 10 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1, minHeight: STAGE_TOUCH_TARGET },
});
