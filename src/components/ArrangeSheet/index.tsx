import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { Sheet } from "@/components/ui/Sheet";
import { useChartWords } from "@/hooks/useChartWords";
import { themedStyles } from "@/hooks/usePalette";
import { arrangeSong } from "@/lib/chordpro/arrangeSong";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { SetlistEntry } from "@/lib/model/setlist";
import type { Song } from "@/lib/model/song";
import type { CommitOptions } from "@/stores/saving";
import { changeEntry } from "@/stores/setlists/runningOrder";
import { changeSong } from "@/stores/songs";
import { guardNextTap } from "@/stores/tapGuard";
import { GUTTER } from "@/themes/metrics";
import { OrderChips } from "./OrderChips";
import { SectionChips } from "./SectionChips";

/** More chips than this would stall the sheet, and no song is played with so many sections. */
const MOST_SECTIONS = 120;

export interface SongSheetProps {
  song: Song;
  /** The song's place in a setlist, or null for the song on its own. */
  inSet: { setlistId: string; entry: SetlistEntry } | null;
  onClose: () => void;
}

function Arranger({ song, inSet }: Omit<SongSheetProps, "onClose">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sectionName } = useChartWords();
  const order = inSet ? inSet.entry.order : song.order;
  // An empty order, from which a new one is tapped in, is never stored.
  const [cleared, setCleared] = useState<{ order: string[] | null } | null>(null);
  const isCleared = cleared !== null && order === null;
  const orderPane = useRef<ScrollView>(null);
  const justAdded = useRef(false);
  const parsed = parsedOf(song);
  const inherited = inSet ? song.order : null;
  const arrangement = arrangeSong(parsed, order ?? inherited);
  const played = isCleared ? [] : arrangement.sections;
  const ids = played.map(({ id }) => id);
  const { missing } = arrangement;

  function change(next: string[] | null, options?: CommitOptions): void {
    justAdded.current = next?.length === ids.length + 1;
    setCleared(next?.length === 0 ? { order } : null);
    const stored = { order: next?.length ? next : null };
    if (inSet) changeEntry(inSet.setlistId, inSet.entry.id, stored, options);
    else void changeSong(song.id, stored, options);
  }

  /** An order that took many taps goes with one, so it can be got back. */
  function resetTo(next: string[] | null): void {
    change(next, order ? { undo: (words) => words("rehearsal.arrange.wasReset") } : {});
  }

  /** Undo takes the place of Clear, because a notice would move the sections that are tapped next. */
  function clearOrUndo(): void {
    guardNextTap();
    change(isCleared ? cleared.order : []);
  }

  function remove(removed: number): void {
    // The next chip slides under the finger.
    guardNextTap();
    change(ids.filter((_, index) => index !== removed));
  }

  function move(from: number, to: number): void {
    const others = ids.filter((_, index) => index !== from);
    if (to !== from)
      change([...others.slice(0, to), ...ids.slice(from, from + 1), ...others.slice(to)]);
  }

  const tooMany = Math.max(parsed.sections.length, ids.length) > MOST_SECTIONS;
  if (tooMany || parsed.sections.length === 0) {
    const reason = tooMany ? "tooMany" : "noSections";
    return (
      <AppText style={styles.pane}>
        {t(`rehearsal.arrange.${reason}`, { max: MOST_SECTIONS })}
      </AppText>
    );
  }
  // The sections have a pane of their own, so that they stay under the finger while the order grows.
  return (
    <>
      <ScrollView
        ref={orderPane}
        style={styles.fill}
        contentContainerStyle={styles.pane}
        onContentSizeChange={() => justAdded.current && orderPane.current?.scrollToEnd()}
      >
        <View style={styles.wrapping}>
          <AppText variant="secondary" style={styles.scope}>
            {t(inSet ? "rehearsal.arrange.forEntry" : "rehearsal.arrange.forSong")}
          </AppText>
          <View style={styles.wrapping}>
            <Button
              label={t(isCleared ? "common.undo" : "rehearsal.arrange.clear")}
              onPress={clearOrUndo}
            />
            <Button
              icon="reset"
              label={t("rehearsal.arrange.asWritten")}
              disabled={order === null && inherited === null && !isCleared}
              onPress={() => resetTo(inherited && parsed.order)}
            />
            {inherited && (
              <Button
                label={t("rehearsal.arrange.useSongs")}
                disabled={order === null && !isCleared}
                onPress={() => resetTo(null)}
              />
            )}
          </View>
        </View>
        {missing.length > 0 && (
          <AppText role="alert" ink="danger">
            {t("rehearsal.arrange.missing", { count: missing.length })}
          </AppText>
        )}
        <Group label={t("rehearsal.arrange.order")}>
          {ids.length === 0 ? (
            <AppText>{t("rehearsal.arrange.empty")}</AppText>
          ) : (
            <OrderChips names={played.map(sectionName)} onMove={move} onRemove={remove} />
          )}
        </Group>
      </ScrollView>
      <ScrollView style={styles.sections} contentContainerStyle={styles.pane}>
        <Group label={t("rehearsal.arrange.sections")}>
          <SectionChips
            sections={parsed.sections}
            disabled={ids.length === MOST_SECTIONS}
            onAdd={({ id }) => change([...ids, id])}
          />
        </Group>
      </ScrollView>
    </>
  );
}

/** Puts a song's sections in playing order, for the song or for one entry. Each change is saved at once. */
export function ArrangeSheet({ onClose, ...target }: SongSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet tall title={t("rehearsal.arrange.title")} onClose={onClose}>
      <Arranger key={target.inSet?.entry.id ?? target.song.id} {...target} />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  pane: { padding: GUTTER, gap: 14 },
  wrapping: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
  },
  // On a phone held sideways, the buttons fit beside this text and leave the chips in view.
  scope: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  sections: { flexGrow: 0, maxHeight: "42%", borderTopWidth: 1, borderTopColor: palette.outline },
}));
