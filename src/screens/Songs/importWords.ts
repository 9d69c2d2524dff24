import type { ParseKeys, TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { useDateLocale } from "@/hooks/useDateLocale";
import { useNotation } from "@/hooks/useNotation";
import { sharedAlphabet } from "@/lib/chart/sharedAlphabet";
import { formatDay } from "@/lib/language/days";
import { songEntries } from "@/lib/model/setlist";
import { keyName, readKey } from "@/lib/music/key";
import type { Alphabet } from "@/lib/music/writeNote";
import type { Aspect, Difference } from "@/lib/transfer/plan/differences";
import { findSetlist } from "@/stores/setlists";
import { summaryOf } from "@/stores/songs";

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
  timing: "timing.title",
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

/** How the song with this id names its keys, or the setlist with it. */
function alphabetOf(id: string): Alphabet {
  const entries = findSetlist(id)?.entries;
  const ids = entries ? songEntries(entries).map(({ songId }) => songId) : [id];
  return sharedAlphabet(ids.map((songId) => summaryOf(songId)?.alphabet ?? null));
}

/** Japanese puts no space after its full stop. */
export function joinSentences(sentences: (string | null)[]): string {
  return sentences.filter(Boolean).join(" ").replaceAll("。 ", "。");
}

/** The words for what differs in the song or setlist with this id. */
export function useDifferenceWords(id: string): DifferenceWords {
  const { t } = useTranslation();
  const notation = useNotation();
  const dateLocale = useDateLocale();

  function value(aspect: Aspect, text: string): string {
    const key = (aspect === "key" || aspect === "originalKey") && readKey(text);
    if (key) return keyName(key, notation, alphabetOf(id));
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
      return joinSentences([...new Set(sentences)]);
    },
  };
}
