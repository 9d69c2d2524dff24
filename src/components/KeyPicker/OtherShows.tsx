import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { KeyTarget } from "@/actions/changeKey";
import { Button } from "@/components/ui/Button";
import { setlistName } from "@/hooks/setlistWords";
import { useDateLocale } from "@/hooks/useDateLocale";
import { dayOf, formatDay } from "@/lib/language/days";
import type { Key } from "@/lib/music/key";
import { keysInSetlists } from "@/lib/songbook/keysInSetlists";
import { perfStateOf } from "@/stores/perfStates";
import { setlistsUsing } from "@/stores/setlists";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";

const KEYS_SHOWN = 4;

interface OtherShowsProps extends KeyTarget {
  onPick: (key: Key) => void;
}

/** The keys that other setlists gave the song, as in "B♭ on 12 Mar 2027". A tap picks one. */
export function OtherShows({ songInKey, setlistId, onPick }: OtherShowsProps): ReactElement | null {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const [today] = useState(() => dayOf(new Date()));
  const { song, nameOf } = songInKey;
  const others = setlistsUsing(song.id).filter(({ id }) => id !== setlistId);
  const copy = { song, remembered: perfStateOf(song.id) };
  const shows = keysInSetlists(song.id, copy, others, today).slice(0, KEYS_SHOWN);
  if (shows.length === 0) return null;
  return (
    <View style={styles.shows}>
      {shows.map(({ key, setlist }) => (
        <Button
          key={key.pitch}
          icon="clock"
          label={
            setlist.date === null
              ? t("keys.otherShow.named", { key: nameOf(key), name: setlistName(setlist, t) })
              : t("keys.otherShow.dated", {
                  key: nameOf(key),
                  date: formatDay(setlist.date, dateLocale, "short"),
                })
          }
          style={styles.show}
          onPress={() => onPick(key)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shows: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  show: { flexGrow: 1, minHeight: STAGE_TOUCH_TARGET },
});
