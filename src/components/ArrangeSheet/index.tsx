import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { useChartWords } from "@/hooks/useChartWords";
import { themedStyles } from "@/hooks/usePalette";
import { arrangeSong } from "@/lib/chordpro/arrangeSong";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { SetlistEntry } from "@/lib/model/setlist";
import type { Song } from "@/lib/model/song";
import { lightHaptic } from "@/services/haptics";
import { changeEntry } from "@/stores/runningOrder";
import { saveSongChange } from "@/stores/songChanges";
import { guardNextTap } from "@/stores/tapGuard";
import { corners, STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { OrderChips } from "./OrderChips";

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
  // Kept here because an empty order, from which a new one is tapped in, is never stored.
  const [order, setOrder] = useState(inSet ? inSet.entry.order : song.order);
  const parsed = parsedOf(song);
  const inherited = inSet ? song.order : null;
  const arrangement = arrangeSong(parsed, order ?? inherited);
  const played = order?.length === 0 ? [] : arrangement.sections;
  const ids = played.map(({ id }) => id);
  const { missing } = arrangement;

  async function change(next: string[] | null): Promise<void> {
    setOrder(next);
    const stored = { order: next?.length ? next : null };
    if (inSet) await changeEntry(inSet.setlistId, inSet.entry.id, stored);
    else if (!(await saveSongChange(song.id, stored))) setOrder(song.order);
  }

  /** These changes move other controls under the finger. */
  function changeOnce(next: string[] | null): void {
    guardNextTap();
    void change(next);
  }

  function move(from: number, to: number): void {
    const others = ids.filter((_, index) => index !== from);
    if (to !== from)
      void change([...others.slice(0, to), ...ids.slice(from, from + 1), ...others.slice(to)]);
  }

  if (parsed.sections.length === 0) return <AppText>{t("rehearsal.arrange.noSections")}</AppText>;
  if (Math.max(parsed.sections.length, ids.length) > MOST_SECTIONS)
    return <AppText>{t("rehearsal.arrange.tooMany", { max: MOST_SECTIONS })}</AppText>;
  return (
    <>
      <AppText variant="secondary">
        {t(inSet ? "rehearsal.arrange.forEntry" : "rehearsal.arrange.forSong")}
      </AppText>
      {missing.length > 0 && (
        <AppText role="alert" ink="danger">
          {t("rehearsal.arrange.missing", { count: missing.length })}
        </AppText>
      )}
      <Group label={t("rehearsal.arrange.order")}>
        {ids.length === 0 ? (
          <AppText style={styles.empty}>{t("rehearsal.arrange.empty")}</AppText>
        ) : (
          <OrderChips
            names={played.map(sectionName)}
            onMove={move}
            onRemove={(removed) => changeOnce(ids.filter((_, index) => index !== removed))}
          />
        )}
      </Group>
      <Group label={t("rehearsal.arrange.sections")}>
        <View style={styles.row}>
          {parsed.sections.map((section) => (
            <Touchable
              key={section.id}
              aria-label={t("rehearsal.arrange.add", { name: sectionName(section) })}
              disabled={ids.length === MOST_SECTIONS}
              style={styles.section}
              onPress={() => {
                lightHaptic();
                void change([...ids, section.id]);
              }}
            >
              <Icon name="plus" size={16} />
              <View style={styles.words}>
                <AppText variant="control" testID="user-text" numberOfLines={1}>
                  {sectionName(section)}
                </AppText>
                {section.opening ? (
                  <AppText variant="secondary" testID="user-text" numberOfLines={1}>
                    {section.opening}
                  </AppText>
                ) : null}
              </View>
            </Touchable>
          ))}
        </View>
      </Group>
      <View style={styles.row}>
        <Button
          label={t("rehearsal.arrange.clear")}
          disabled={ids.length === 0}
          onPress={() => changeOnce([])}
        />
        <Button
          icon="reset"
          label={t("rehearsal.arrange.asWritten")}
          disabled={order === null && inherited === null}
          onPress={() => changeOnce(inherited && parsed.order)}
        />
        {inherited && (
          <Button
            label={t("rehearsal.arrange.useSongs")}
            disabled={order === null}
            onPress={() => changeOnce(null)}
          />
        )}
      </View>
    </>
  );
}

/** Puts a song's sections in playing order, for the song or for one entry. Each change is saved at once. */
export function ArrangeSheet({ onClose, ...target }: SongSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("rehearsal.arrange.title")} onClose={onClose}>
      <Arranger key={target.inSet?.entry.id ?? target.song.id} {...target} />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  empty: { minHeight: STAGE_TOUCH_TARGET },
  section: {
    ...corners("medium"),
    width: "48%",
    minHeight: STAGE_TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 4,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    backgroundColor: palette.well,
  },
  words: { flex: 1 },
}));
