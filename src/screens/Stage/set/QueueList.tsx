import { useMemo, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { RoundButton } from "@/components/ui/RoundButton";
import { Touchable } from "@/components/ui/Touchable";
import { keyWords } from "@/hooks/keyWords";
import { joinFacts } from "@/hooks/setlistWords";
import { useListedItem } from "@/hooks/useListedSongs";
import { themedStyles } from "@/hooks/usePalette";
import type { SetlistItem } from "@/lib/model/setlist";
import { songNumbers } from "@/lib/model/sets";
import type { Alphabet } from "@/lib/music/writeNote";
import { removeRequest, useSetInPlay } from "@/stores/setInPlay";
import { GUTTER, MOST_GROWTH, STAGE_TOUCH_TARGET } from "@/themes/metrics";
import type { SetPosition } from "./useStageQueue";

/** Every row has this height, with its gap, so the list can open at any row without measuring. */
const ROW_HEIGHT = 72;
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MOST_GROWTH };

interface QueueRowProps {
  item: SetlistItem;
  /** Undefined for a break, and for a request that the setlist lacks. */
  number: number | undefined;
  alphabet: Alphabet;
  requested: boolean;
  onStage: boolean;
  onPress: () => void;
}

function QueueRow(props: QueueRowProps): ReactElement {
  const { item, number, alphabet, requested, onStage, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, missing, songInKey } = useListedItem(item);
  const facts = joinFacts(
    requested && t("set.request"),
    missing && t("setlists.entry.skipped"),
    songInKey && keyWords(songInKey, t, alphabet).brief,
  );
  return (
    <Card style={[styles.card, item.kind === "break" && styles.quiet, onStage && styles.onStage]}>
      <Touchable aria-selected={onStage} style={styles.main} onPress={onPress}>
        <View style={styles.number}>
          {onStage ? (
            <Icon name="play" />
          ) : (
            <AppText variant="strong" ink="aside" {...ONE_LINE}>
              {number}
            </AppText>
          )}
        </View>
        <View testID="user-text" style={styles.fill}>
          <AppText variant="strong" ink={item.kind === "break" ? "aside" : "ink"} {...ONE_LINE}>
            {name}
          </AppText>
          {facts !== "" && (
            <AppText variant="secondary" {...ONE_LINE}>
              {facts}
            </AppText>
          )}
        </View>
      </Touchable>
      {requested && !onStage && (
        <RoundButton
          icon="minus"
          label={t("setlists.picker.takeBack", { title: name })}
          size={STAGE_TOUCH_TARGET}
          style={styles.remove}
          onPress={() => removeRequest(item.id)}
        />
      )}
    </Card>
  );
}

interface QueueListProps {
  position: SetPosition;
  onPick: (itemId: string) => void;
}

/** The running order on stage. It opens with the item on stage near the top. */
export function QueueList({ position, onPick }: QueueListProps): ReactElement {
  const styles = useStyles();
  const { setlist, items, item: current, alphabet } = position;
  const numbers = useMemo(() => songNumbers(setlist.entries), [setlist.entries]);
  const calls = useSetInPlay((state) => state.calls);
  const list = useRef<FlatList<SetlistItem>>(null);

  function showCurrent(): void {
    const offset = Math.max(0, items.indexOf(current) - 1) * ROW_HEIGHT;
    list.current?.scrollToOffset({ offset, animated: false });
  }

  return (
    <FlatList
      ref={list}
      data={items}
      getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}
      // Either of these may come last, and only then can the list scroll the whole way.
      onLayout={showCurrent}
      onContentSizeChange={showCurrent}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <QueueRow
            item={item}
            number={numbers.get(item.id)}
            alphabet={alphabet}
            requested={calls.some(({ id }) => id === item.id)}
            onStage={item === current}
            onPress={() => onPick(item.id)}
          />
        </View>
      )}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  rows: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  row: { height: ROW_HEIGHT, paddingBottom: 8 },
  card: { flex: 1, flexDirection: "row", alignItems: "center" },
  quiet: { borderStyle: "dashed", backgroundColor: palette.sheet },
  onStage: { borderColor: palette.ink },
  main: {
    flex: 1,
    alignSelf: "stretch",
    paddingHorizontal: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  number: { minWidth: 26, alignItems: "center" },
  fill: { flex: 1 },
  remove: { marginRight: 6 },
}));
