import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { Sheet } from "@/components/ui/Sheet";
import { keyGuesses } from "@/lib/chart/keyGuesses";
import type { SongInKey } from "@/lib/chart/songInKey";
import type { Key } from "@/lib/music/key";
import { guardNextTap } from "@/stores/tapGuard";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { KeyGrid } from "./KeyGrid";

interface GuessSheetProps {
  songInKey: SongInKey;
  guess: Key;
  onAnswer: (original: Key) => void;
  onClose: () => void;
}

/** Asks which key a song with none is in, beside the chords that open and close it. */
export function GuessSheet({ songInKey, guess, onAnswer, onClose }: GuessSheetProps): ReactElement {
  const { t } = useTranslation();
  const [allKeys, setAllKeys] = useState(false);
  const { keys, opening, closing } = useMemo(
    () => keyGuesses(songInKey, guess),
    [songInKey, guess],
  );
  const { nameOf } = songInKey;
  return (
    <Sheet title={t("keys.guess.title")} onClose={onClose}>
      <AppText variant="secondary">{t("keys.guess.why")}</AppText>
      <View style={styles.quotes}>
        {Object.entries({ opening, closing }).map(([end, chords]) => (
          <Group
            key={end}
            label={t(end === "opening" ? "keys.guess.opening" : "keys.guess.closing")}
          >
            <AppText variant="strong" ink="chord">
              {chords.join("  ")}
            </AppText>
          </Group>
        ))}
      </View>
      {allKeys ? (
        (["major", "minor"] as const).map((mode) => (
          <Group key={mode} label={t(`keys.guess.${mode}`)}>
            <KeyGrid
              label={t(`keys.guess.${mode}`)}
              minor={mode === "minor"}
              selected={null}
              nameOf={nameOf}
              onPick={onAnswer}
            />
          </Group>
        ))
      ) : (
        <>
          {keys.map((key) => (
            <Button
              key={nameOf(key)}
              kind={key === guess ? "primary" : "plain"}
              label={t("keys.guess.answer", { key: nameOf(key) })}
              style={styles.answer}
              onPress={() => onAnswer(key)}
            />
          ))}
          <Button
            label={t("keys.guess.another")}
            style={styles.answer}
            onPress={() => {
              guardNextTap();
              setAllKeys(true);
            }}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  quotes: { flexDirection: "row", flexWrap: "wrap", columnGap: 32, rowGap: 8 },
  answer: { minHeight: STAGE_TOUCH_TARGET },
});
