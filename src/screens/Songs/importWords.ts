import type { ParseKeys, TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { useDateLocale } from "@/hooks/useDateLocale";
import { useNotation } from "@/hooks/useNotation";
import { formatDay } from "@/lib/language/days";
import { keyName, readKey } from "@/lib/music/key";
import type { Aspect, Difference } from "@/lib/transfer/plan/differences";

const LABELS = {
  title: "editor.field.title",
  artist: "editor.field.artist",
  originalKey: "backup.aspect.originalKey",
  tempo: "rehearsal.details.tempo",
  duration: "rehearsal.details.duration",
  text: "backup.aspect.text",
  reading: "backup.aspect.reading",
  key: "stage.key.title",
  capo: "stage.capo.title",
  order: "backup.aspect.order",
  note: "rehearsal.note.title",
  tags: "songs.tags.title",
  timing: "backup.aspect.timing",
  display: "backup.aspect.display",
  name: "setlists.name",
  venue: "setlists.venue",
  date: "setlists.date",
  item: "storage.kind.song",
  runningOrder: "setlists.runningOrder",
  song: "backup.aspect.version",
  segue: "backup.aspect.segue",
  break: "set.break",
} as const satisfies Record<Aspect, ParseKeys>;

export interface DifferenceWords {
  /** Such as "Key (Tram)". */
  label(difference: Difference): string;
  /** One side of a difference, as the user reads it. */
  value(aspect: Aspect, value: string): string;
  /** Such as "Tram is now in A. Bus was added." `title` names the song that the changes are of. */
  changes(differences: Difference[], title: string): string;
}

function labelOf({ aspect, song }: Difference, t: TFunction): string {
  const label = t(LABELS[aspect]);
  return song === undefined ? label : t("backup.aspect.ofSong", { label, title: song });
}

export function useDifferenceWords(): DifferenceWords {
  const { t } = useTranslation();
  const notation = useNotation();
  const dateLocale = useDateLocale();

  function value(aspect: Aspect, text: string): string {
    const key = (aspect === "key" || aspect === "originalKey") && readKey(text);
    if (key) return keyName(key, notation);
    if (text === "") return aspect === "order" ? t("backup.aspect.asWritten") : "—";
    return aspect === "date" ? formatDay(text, dateLocale, "short") : text;
  }

  function sentenceOn({ aspect, song, mine, theirs }: Difference, own: string): string | null {
    const title = song ?? own;
    if (aspect === "key" && theirs)
      return t("backup.change.key", { title, key: value(aspect, theirs) });
    if (aspect === "capo")
      return theirs
        ? t("backup.change.capo", { title, fret: theirs })
        : t("backup.change.noCapo", { title });
    if (aspect !== "item") return null;
    return theirs
      ? t("backup.change.added", { title: theirs })
      : t("backup.change.removed", { title: mine });
  }

  return {
    label: (difference) => labelOf(difference, t),
    value,
    changes(differences, title) {
      const sentences = differences.map((difference) => sentenceOn(difference, title));
      const others = differences.filter((_, at) => sentences[at] === null);
      const labels = [...new Set(others.map((difference) => labelOf(difference, t)))];
      if (labels.length > 0)
        sentences.push(t("backup.change.others", { labels: labels.join(" · ") }));
      return [...new Set(sentences)].filter(Boolean).join(" ");
    },
  };
}
