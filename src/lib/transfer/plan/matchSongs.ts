import { withReading } from "@/lib/chart/reading";
import { aliasesOf, descentOf, type Descent, type Lineage } from "@/lib/model/descent";
import { BLANK_DETAILS, type Song } from "@/lib/model/song";
import { entriesOf, type Songbook } from "@/lib/model/songbook";
import { idsOf, songDescent } from "../descent/descentNow";
import { marksFingerprint, plainLines } from "../descent/fingerprints";
import { kinshipOf, KINSHIPS, versionsInCommon, type Kinship } from "../descent/lineage";
import { groupBy, itemsUnder } from "../groupBy";
import type { FoundSong } from "./plan";
import { haveSameWords } from "./sameWords";

/** A song of the file as it would be stored. A loose song has no id or stamps until it is added. */
export interface Arrival {
  found: FoundSong;
  song: Song;
  /** With a version for any edit of the file. */
  descent: Descent;
}

/** The songbook's song that an arrival is a version of. */
export interface Match {
  mine: Song;
  descent: Descent;
  shared: Kinship;
  /** Only a backup's marks are compared with the player's. Any other file's count as older. */
  own: Kinship;
}

const arrivals = new WeakMap<FoundSong, Arrival>();

/** It is worked out once, however often a parcel is planned. */
export function arrivalOf(found: FoundSong): Arrival {
  const known = arrivals.get(found);
  if (known) return known;
  const song = withReading(found.stored ?? { ...found.song, id: "", createdAt: "", updatedAt: "" });
  const ids = found.stored ? idsOf(song) : [];
  const arrival = { found, song, descent: { ...songDescent(song, found.remembered), ids } };
  arrivals.set(found, arrival);
  return arrival;
}

export function titleAlias(title: string): string {
  return `title:${title.normalize("NFC").toLowerCase()}`;
}

export function firstVersionOf({ descent }: Arrival): string[] {
  return descent.shared.versions.slice(0, 1);
}

/** What the songbook may know an arrival by. */
export function aliasesOfArrival(arrival: Arrival): string[] {
  const { descent, song, found } = arrival;
  const titles = [song, found.asTyped ?? song].map(({ title }) => titleAlias(title));
  return [...descent.ids, ...firstVersionOf(arrival), ...titles];
}

function compare(theirs: Lineage, mine: Lineage, hasDescent: boolean): Kinship {
  if (theirs.fingerprint === mine.fingerprint) return "same";
  const kinship = hasDescent ? kinshipOf(theirs, mine) : "apart";
  return kinship === "same" ? "apart" : kinship;
}

/** Only a backup holds the player's own marks, and the first release's held none. */
export function holdsOwnMarks({ purpose, stored }: FoundSong): boolean {
  return purpose === "backup" && stored !== undefined;
}

function matchOf(arrival: Arrival, mine: Song, book: Songbook): Match {
  const remembered = book.remembered[mine.id];
  const { found, song, descent: theirs } = arrival;
  const descent = songDescent(mine, remembered);
  const hasDescent = descentOf(song) !== undefined;
  const shared = compare(theirs.shared, descent.shared, hasDescent);
  if (!holdsOwnMarks(found)) return { mine, descent, shared, own: "older" };
  const own = compare(theirs.own, descent.own, hasDescent);
  const blank = { ...BLANK_DETAILS, body: "", defaultCapo: mine.reading?.capo ?? 0 };
  const isUnmarked = !remembered && descent.own.fingerprint === marksFingerprint(blank);
  const movesASet = (): boolean =>
    Boolean(found.remembered?.transpose) &&
    entriesOf(book, mine.id).some(({ keyOverride }) => keyOverride === null);
  const losesNothing = own === "apart" && hasDescent && isUnmarked && !movesASet();
  return { mine, descent, shared, own: losesNothing ? "newer" : own };
}

type TitledText = Pick<Song, "title" | "body">;

/** The songs that an import knows of, by all that a file may call them. */
export interface SongFinder {
  add(song: Song): void;
  find(aliases: string[]): Song[];
  /** The song with this title and text, whatever its other fields. */
  withTextOf(song: TitledText): Song | undefined;
}

export function createSongFinder(songs: Song[]): SongFinder {
  const textAlias = ({ title, body }: TitledText): string =>
    [title, ...plainLines(body)].join("\n");
  const aliases = (song: Song): string[] => [
    song.id,
    titleAlias(song.title),
    textAlias(song),
    ...aliasesOf(song),
  ];
  const groups = groupBy(songs, aliases);
  return {
    add: (song) => void groupBy([song], aliases, groups),
    find: (wanted) => itemsUnder(groups, wanted),
    withTextOf: (song) => groups.get(textAlias(song))?.[0],
  };
}

/**
 * A song from another app is one that has its title and text, or that began as this very file. Any
 * other version is added beside it, so such a file never asks and never replaces.
 */
export function matchLooseSong(arrival: Arrival, finder: SongFinder): Song | undefined {
  return (
    finder.withTextOf(arrival.song) ??
    (arrival.found.asTyped && finder.withTextOf(arrival.found.asTyped)) ??
    finder.find(firstVersionOf(arrival)).find((mine) => haveSameWords(mine, arrival.song))
  );
}

/**
 * Pairs the songs of one of the app's own files with the songbook's: by a shared id, or else by title
 * and words. Each pairs once, so identical twins both come back, and the closest kin pair first.
 */
export function matchExportedSongs(
  exported: Arrival[],
  finder: SongFinder,
  book: Songbook,
): Map<Arrival, Match> {
  const ownIds = new Set(exported.map(({ song }) => song.id));
  const linked = new Set(exported.flatMap(({ descent }) => finder.find(descent.ids)));

  function candidatesFor(arrival: Arrival): Song[] {
    const { song, descent } = arrival;
    const kin = finder.find(descent.ids).filter(({ id }) => id === song.id || !ownIds.has(id));
    if (kin.length > 0) return kin;
    return finder
      .find(aliasesOfArrival(arrival))
      .filter((mine) => !linked.has(mine) && haveSameWords(mine, song));
  }

  const pairs = exported.flatMap((arrival) =>
    candidatesFor(arrival).map((mine) => {
      const match = matchOf(arrival, mine, book);
      const inCommon = versionsInCommon(arrival.descent.shared, match.descent.shared);
      return { arrival, match, closeness: inCommon + (mine.id === arrival.song.id ? 0.5 : 0) };
    }),
  );
  pairs.sort(
    (one, other) =>
      KINSHIPS.indexOf(one.match.shared) - KINSHIPS.indexOf(other.match.shared) ||
      KINSHIPS.indexOf(one.match.own) - KINSHIPS.indexOf(other.match.own) ||
      other.closeness - one.closeness,
  );
  const matches = new Map<Arrival, Match>();
  const claimed = new Set<Song>();
  for (const { arrival, match } of pairs) {
    if (matches.has(arrival) || claimed.has(match.mine)) continue;
    matches.set(arrival, match);
    claimed.add(match.mine);
  }
  return matches;
}
