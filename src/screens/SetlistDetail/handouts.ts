import type { TFunction } from "i18next";
import { keyWords, type KeyWords } from "@/hooks/keyWords";
import { describeBreak, describeSet, joinFacts, notesOf, setlistName } from "@/hooks/setlistWords";
import { chartWords } from "@/hooks/useChartWords";
import { sharedAlphabet } from "@/lib/chart/sharedAlphabet";
import { chartOf, type SongInKey } from "@/lib/chart/songInKey";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { formatDay, type DateLocale } from "@/lib/language/days";
import type { SetBreak, Setlist } from "@/lib/model/setlist";
import { divideIntoSets, seguesOn, songNumbers } from "@/lib/model/sets";
import type { FloorLine, FloorSet } from "@/lib/print/floorOrder";
import type { Paper } from "@/lib/print/paper";
import type { PrintedSetlist, PrintedSong } from "@/lib/print/sections";

const SEGUE_SIGN = "→";

/** What the shared text and the PDFs are made from. */
export interface Handout {
  setlist: Pick<Setlist, "name" | "date" | "venue" | "entries">;
  /** By entry id. An entry whose song is not there, or can't be read, has none. */
  songsInKey: Map<string, SongInKey>;
  /** The title of such a song, where it is known. */
  titleOf: (songId: string) => string | null;
  dateLocale: DateLocale;
  t: TFunction;
}

interface WordedSong {
  number: number;
  title: string;
  songInKey: SongInKey | null;
  /** In the naming system of the whole list. */
  listedKey: KeyWords | null;
  /** "→ Segue", for a song that runs straight on. */
  segue: string | null;
}

interface WordedSet {
  /** "Set 2", and the same with its total. Both are null when there is only one set. */
  name: string | null;
  heading: string | null;
  songs: WordedSong[];
  breaksBefore: string[];
  breaksAfter: string[];
}

function wordedSets({ setlist: { entries }, songsInKey, titleOf, t }: Handout): WordedSet[] {
  const numbers = songNumbers(entries);
  const sets = divideIntoSets(entries);
  const systems = [...songsInKey.values()].map(({ song }) => parsedOf(song).dialect.main);
  const alphabet = sharedAlphabet(systems);
  const worded = (breaks: SetBreak[]): string[] => breaks.map((each) => describeBreak(each, t));
  return sets.map(({ number, entries: own, breaksBefore, breaksAfter }) => {
    const songs = own.map(({ id, songId, missingTitle }, index) => {
      const songInKey = songsInKey.get(id) ?? null;
      return {
        number: numbers.get(id) ?? 0,
        title:
          songInKey?.song.title ?? titleOf(songId) ?? missingTitle ?? t("setlists.entry.missing"),
        songInKey,
        listedKey: songInKey && keyWords(songInKey, t, alphabet),
        segue: seguesOn(own, index) ? `${SEGUE_SIGN} ${t("set.segue.mark")}` : null,
      };
    });
    const durations = songs.map(({ songInKey }) => songInKey?.song.durationSec ?? null);
    return {
      name: sets.length > 1 ? t("set.numbered", { number }) : null,
      heading: sets.length > 1 ? describeSet(number, durations, t) : null,
      songs,
      breaksBefore: worded(breaksBefore),
      breaksAfter: worded(breaksAfter),
    };
  });
}

function headerLines({ setlist, dateLocale, t }: Handout): string[] {
  const { date, venue } = setlist;
  return [
    setlistName(setlist, t),
    ...(date ? [t("setlists.text.date", { date: formatDay(date, dateLocale, "full") })] : []),
    ...(venue ? [t("setlists.text.venue", { venue })] : []),
  ];
}

function betweenDashes(breakWords: string): string {
  return `— ${breakWords} —`;
}

export function runningOrderText(handout: Handout): string {
  const songLine = ({ number, title, listedKey, segue }: WordedSong): string =>
    [`${number}.`, title, listedKey?.key && `(${listedKey.key})`, segue].filter(Boolean).join(" ");
  const paragraphs = wordedSets(handout).flatMap((set) => [
    ...set.breaksBefore.map(betweenDashes),
    [...(set.heading ? [set.heading] : []), ...set.songs.map(songLine)].join("\n"),
    ...set.breaksAfter.map(betweenDashes),
  ]);
  return [headerLines(handout).join("\n"), ...paragraphs].join("\n\n");
}

function printedSong(
  { number, title, songInKey, listedKey }: WordedSong,
  t: TFunction,
): PrintedSong {
  const numbered = `${number}. ${title}`;
  if (!songInKey) return { title: numbered, facts: t("setlists.entry.missingHint"), chart: null };
  return {
    title: numbered,
    facts: joinFacts(listedKey?.full, songInKey.song.artist),
    notes: notesOf(songInKey.song, songInKey.entry),
    copyright: parsedOf(songInKey.song).details.copyright,
    // Paper cannot be unfolded.
    chart: chartOf({ ...songInKey, choices: { ...songInKey.choices, tabsFolded: false } }),
  };
}

export function printedSetlist(handout: Handout, paper: Paper): PrintedSetlist {
  const songs = wordedSets(handout).flatMap((set) =>
    set.songs.map((song, index) => ({
      ...printedSong(song, handout.t),
      set: joinFacts(...(index === 0 ? set.breaksBefore : []), set.name) || null,
      breakAfter: (index === set.songs.length - 1 && joinFacts(...set.breaksAfter)) || song.segue,
    })),
  );
  return { header: joinFacts(...headerLines(handout)), songs, words: chartWords(handout.t), paper };
}

export function floorSets(handout: Handout): FloorSet[] {
  const { setlist, dateLocale, t } = handout;
  const day = setlist.date && formatDay(setlist.date, dateLocale, "short");
  const breakLine = (words: string): FloorLine => ({
    number: "",
    title: betweenDashes(words),
    key: "",
    detail: "",
  });
  const songLine = ({ number, title, listedKey, segue }: WordedSong): FloorLine => ({
    number: String(number),
    title: segue ? `${title} ${SEGUE_SIGN}` : title,
    key: listedKey?.key ?? "",
    detail: listedKey?.detail ?? "",
  });
  return wordedSets(handout).map((set) => ({
    header: joinFacts(set.heading, setlistName(setlist, t), day, setlist.venue),
    lines: [
      ...set.breaksBefore.map(breakLine),
      ...set.songs.map(songLine),
      ...set.breaksAfter.map(breakLine),
    ],
  }));
}
