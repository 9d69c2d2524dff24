import { distance, songKey } from "@/lib/chart/keyAndCapo";
import { carryEntry, pinEntry } from "@/lib/chart/keyIntent";
import { liftOfText } from "@/lib/chart/reading";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { descentOf, fileAlias, type Descent } from "@/lib/model/descent";
import { UNTOUCHED } from "@/lib/model/perfState";
import { songEntries, type Setlist, type SetlistEntry } from "@/lib/model/setlist";
import { TITLE_LENGTH, type SongFields } from "@/lib/model/song";
import { readKey, shiftKey, storedKey } from "@/lib/music/key";
import { setlistDescent } from "../descent/descentNow";
import { copiesIn, inMode, type Copies, type Copy } from "../playedEntry";
import { shorten } from "../songFromText";
import { gapsIn } from "./addSong";
import { arrivalOf, titleAlias } from "./matchSongs";
import type { FoundSetlist, Given } from "./plan";
import type { SongsPlan } from "./songsPlan";

/** A setlist of the file, with entries that play the songbook's songs as the file's played its own. */
export interface CarriedSetlist {
  found: FoundSetlist;
  setlist: Setlist;
  /** With a version for any edit of the file. Other apps and earlier releases write none. */
  descent: Descent | undefined;
  /** The titles of the songs that neither the file nor the songbook has. */
  gaps: string[];
  /** One of its songs has been changed here since the file was written. */
  hasOlderSong: boolean;
}

/** An override is counted from the song's tonic. So G on a song that was renamed Em must become Em. */
export function inSongsMode(entry: SetlistEntry, song: SongFields): SetlistEntry {
  const minor = songKey(song)?.minor;
  const convert = (name: string | null): string | null => {
    const key = readKey(name ?? "");
    return key && minor !== undefined && key.minor !== minor ? storedKey(inMode(key, minor)) : name;
  };
  const keyOverride = convert(entry.keyOverride);
  return keyOverride === entry.keyOverride
    ? entry
    : { ...entry, keyOverride, pickedKey: convert(entry.pickedKey) };
}

/** OpenSong transposes from the key that a song's file states, even a wrong one, and else not at all. */
function fromStatedKey(entry: SetlistEntry, song: SongFields): SetlistEntry {
  const wanted = readKey(entry.keyOverride ?? "");
  const stated = wanted && readKey(parsedOf(song).fields.key ?? song.key ?? "");
  const own = songKey(song);
  const key =
    wanted && stated && own
      ? storedKey(shiftKey(own, distance(stated, inMode(wanted, stated.minor))))
      : null;
  return { ...entry, keyOverride: key, pickedKey: key };
}

/** Whether two copies have one text, read and played in one way, as after a restore. */
function opensAlike(one: Copy, other: Copy): boolean {
  const settingOf = ({ song, remembered: { transpose, capo } }: Copy): string =>
    JSON.stringify([
      songKey(song),
      liftOfText(song),
      song.defaultCapo,
      song.order,
      transpose,
      capo,
    ]);
  const [first, second] = [one.song, other.song];
  return (
    first.body === second.body &&
    first.germanNames === second.germanNames &&
    settingOf(one) === settingOf(other)
  );
}

function carry(
  entry: SetlistEntry,
  found: FoundSetlist,
  from: Copy | undefined,
  to: Copy,
): SetlistEntry {
  const { purpose, namesFiles } = found;
  if (purpose === "backup" && (!from || opensAlike(from, to))) return entry;
  // For a song that the file lacks, the songbook's own stands in, with nothing remembered.
  const source = from ?? { song: { ...to.song, order: null }, remembered: UNTOUCHED };
  if (namesFiles) {
    const stated = fromStatedKey(entry, to.song);
    return stated.keyOverride ? { ...carryEntry(stated, source, to), capoOverride: null } : stated;
  }
  const carried = carryEntry(purpose === "sent" ? pinEntry(entry, source) : entry, source, to);
  const followsMyOrder =
    purpose === undefined ||
    (purpose === "backup" && String(source.song.order) === String(to.song.order));
  return followsMyOrder ? carried : { ...carried, order: entry.order ?? source.song.order ?? [] };
}

/** Returns what carries the setlists of one parcel over, once its songs are planned. */
export function createCarrier(
  plan: SongsPlan,
  setlists: Setlist[],
  { now, newId }: Given,
): (found: FoundSetlist) => CarriedSetlist {
  const mine = copiesIn(plan);
  const byRef = new Map([...plan.outcomes.keys()].reverse().map((found) => [found.ref, found]));
  // Sets that lack one song share its id, so that one import fills all its places.
  const gapIds = new Map(gapsIn(setlists).map(({ id, title }) => [title, id]));

  function songIdFor(
    ref: string,
    { namesFiles, stored, titles }: FoundSetlist,
  ): string | undefined {
    if (namesFiles) {
      const songs = plan.finder.find([fileAlias(ref), titleAlias(titles[ref] ?? "")]);
      const inFolder = songs.find((song) => `/${descentOf(song)?.file}`.endsWith(`/${ref}`));
      return (inFolder ?? songs[0])?.id;
    }
    const found = byRef.get(ref);
    return found ? plan.outcomes.get(found)?.id : stored && plan.finder.find([ref])[0]?.id;
  }

  function gapIdFor(title: string): string {
    const id = gapIds.get(title) ?? newId();
    gapIds.set(title, id);
    return id;
  }

  return (found) => {
    const { stored, purpose, titles } = found;
    const theirs: Copies = (ref) => {
      const song = byRef.get(ref);
      const remembered = { ...UNTOUCHED, ...(purpose === "backup" && song?.remembered) };
      return song && { song: arrivalOf(song).song, remembered };
    };
    const isWhole = songEntries(found.setlist.entries).every(({ songId }) => byRef.has(songId));
    const written = stored && descentOf(stored);
    const descent = written && isWhole ? setlistDescent(stored, theirs) : written;
    const hasOlderSong = songEntries(found.setlist.entries).some(({ songId }) => {
      const song = byRef.get(songId);
      return song && plan.outcomes.get(song)?.result === "older";
    });
    const gaps = new Set<string>();

    function carryOver(entry: SetlistEntry): SetlistEntry {
      const ref = entry.songId;
      const title = shorten(titles[ref] ?? "", TITLE_LENGTH);
      const songId = songIdFor(ref, found) ?? (stored ? ref : gapIdFor(title));
      const [from, to] = [theirs(ref), mine(songId)];
      if (to) {
        const stated = from && byRef.get(ref)?.keyEdited ? inSongsMode(entry, from.song) : entry;
        return { ...carry(stated, found, from, to), songId, missingTitle: undefined };
      }
      const missingTitle = title || entry.missingTitle;
      gaps.add(missingTitle ?? "?");
      return { ...entry, songId, missingTitle };
    }

    const entries = found.setlist.entries.map((item) => ({
      ...(item.kind === "song" ? carryOver(item) : item),
      id: stored ? item.id : newId(),
    }));
    const identity = stored ?? { id: newId(), createdAt: now, updatedAt: now };
    return {
      found,
      setlist: { ...identity, ...found.setlist, entries },
      descent,
      gaps: [...gaps],
      hasOlderSong,
    };
  };
}
