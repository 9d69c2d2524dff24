import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { nameKey } from "@/actions/changeKey";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { useNotation } from "@/hooks/useNotation";
import { keyGuesses } from "@/lib/chart/keyGuesses";
import type { Song } from "@/lib/model/song";
import type { Key } from "@/lib/music/key";
import type { Words } from "@/stores/notices";
import { guardNextTap } from "@/stores/tapGuard";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { KeyGrid } from "./KeyGrid";

interface KeyQuestionProps {
  song: Song;
  /** Announces the answer, with Undo. */
  offersUndo?: boolean;
  onSettled?: (saved: Song) => void;
}

/** Asks which key a song is in, beside the chords that open and close it, and saves the answer. */
export function KeyQuestion({
  song,
  offersUndo,
  onSettled,
}: KeyQuestionProps): ReactElement | null {
  const { t } = useTranslation();
  const notation = useNotation();
  const [allKeys, setAllKeys] = useState(false);
  const guesses = useMemo(() => keyGuesses(song, notation), [song, notation]);
  if (!guesses) return null;
  const { keys, doubted, nameOf } = guesses;

  async function answer(key: Key): Promise<void> {
    guardNextTap();
    const undo: Words = (words) =>
      words("keys.guess.saved", { title: song.title, key: nameOf(key) });
    const saved = await nameKey(song.id, key, offersUndo ? { undo } : {});
    if (saved) onSettled?.(saved);
  }

  return (
    <>
      <AppText variant="secondary">
        {doubted ? t("keys.guess.misfit", { key: nameOf(doubted) }) : t("keys.guess.why")}
      </AppText>
      <View style={styles.quotes}>
        {(["opening", "closing"] as const).map((end) => (
          <Group key={end} label={t(`keys.guess.${end}`)}>
            <AppText variant="strong" ink="chord">
              {guesses[end].join("  ")}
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
              onPick={answer}
            />
          </Group>
        ))
      ) : (
        <>
          {keys.map((key, index) => (
            <Button
              key={nameOf(key)}
              kind={index === 0 ? "primary" : "plain"}
              label={t("keys.guess.answer", { key: nameOf(key) })}
              style={styles.answer}
              onPress={() => answer(key)}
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
    </>
  );
}

const styles = StyleSheet.create({
  quotes: { flexDirection: "row", flexWrap: "wrap", columnGap: 32, rowGap: 8 },
  answer: { minHeight: STAGE_TOUCH_TARGET },
});
