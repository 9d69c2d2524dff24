import type { Song } from "@/lib/model/song";
import { readAndImport } from "@/lib/transfer/importFile";
import { createPacer } from "@/services/pacing";
import type { PickedFile } from "@/services/picker.types";
import { usePerfStates } from "@/stores/perfStates";
import { finishInterruptedChanges } from "@/stores/recentlyDeleted";
import { putSongs, type PutSong } from "@/stores/songs";
import { openKnownSongs } from "./knownSongs";
import { createMatcher, type Match, type Matcher } from "./matchSongs";
import { createAsker, useImport, type Answer, type Outcome } from "./state";
import { takeInSetlists, uneditedSentSets, type FoundSetlist } from "./takeInSetlists";
import {
  failureToSave,
  openSongIntake,
  outcomeOf,
  type FoundSong,
  type TakenSong,
} from "./takeInSongs";
import { saveWaitingSongs, waitingSongs } from "./waiting";

/** The songbook's id for each `ref` of one file. */
type SongIds = FoundSetlist["songIds"];

/** A picked file, or one file inside an archive. */
interface Source {
  file: string;
  matcher: Matcher;
  songIds: SongIds;
  undecided: FoundSong[];
}

interface SongConflict {
  found: FoundSong;
  local: Song;
  songIds: SongIds;
  answer?: Answer;
}

function isStopped(): boolean {
  return useImport.getState().stopped;
}

/**
 * Takes in the songs that need no question, then asks about the others, and then takes in the
 * setlists. No question is asked while songs are being saved, since other saves wait for those.
 */
export async function runImport(files: PickedFile[], outcomes: Outcome[]): Promise<void> {
  // A delete that a full disk left unfinished would remove its song again at the next start.
  await finishInterruptedChanges();
  const waitingBefore = await waitingSongs();
  // Noted first, because a song that arrives in a new key changes the setlists that play it.
  const unedited = uneditedSentSets();
  const known = openKnownSongs();
  const intake = openSongIntake(known, waitingBefore);
  const conflicts: SongConflict[] = [];
  const setlists: FoundSetlist[] = [];
  let songsRead = 0;
  const pace = createPacer(() => useImport.setState({ songsRead }));

  function record({ ref }: FoundSong, { id, outcome }: TakenSong, songIds: SongIds): void {
    outcomes.push(outcome);
    if (ref !== undefined && id !== undefined) songIds.set(ref, id);
  }

  async function takeIn(
    put: PutSong,
    source: Source,
    found: FoundSong,
    match: Match,
  ): Promise<void> {
    const { songIds } = source;
    if (match.is === "conflict") return void conflicts.push({ found, local: match.local, songIds });
    const taken = await (match.is === "new"
      ? intake.add(put, found)
      : (match.is === "same" ? intake.confirm : intake.replace)(put, found, match.local));
    if (taken.id) source.matcher.claim(taken.id);
    record(found, taken, songIds);
  }

  async function takeInUndecided(put: PutSong, source: Source): Promise<void> {
    for (const [found, match] of await source.matcher.matchRest(source.undecided)) {
      if (isStopped()) return;
      await takeIn(put, source, found, match);
      await pace();
    }
  }

  function openSource(file: string): Source {
    return { file, matcher: createMatcher(known), songIds: new Map(), undecided: [] };
  }

  async function takeInFile(put: PutSong, picked: PickedFile): Promise<void> {
    let source = openSource(picked.name);
    for (const item of await readAndImport(picked)) {
      if (isStopped()) return;
      const file = item.path === undefined ? picked.name : `${picked.name}/${item.path}`;
      if (file !== source.file) {
        await takeInUndecided(put, source);
        source = openSource(file);
      }
      if ("failure" in item)
        outcomes.push({ result: "failed", file, title: item.title, reason: item.failure });
      else if ("setlist" in item) setlists.push({ ...item, file, songIds: source.songIds });
      else {
        const found = { ...item, file };
        const match = await source.matcher.match(found);
        if (match) await takeIn(put, source, found, match);
        else source.undecided.push(found);
        songsRead++;
      }
      await pace();
    }
    await takeInUndecided(put, source);
  }

  async function settle(
    put: PutSong,
    { found, local, songIds, answer }: SongConflict,
  ): Promise<void> {
    if (answer === "replace") record(found, await intake.replace(put, found, local), songIds);
    else if (answer === "keepBoth") record(found, await intake.add(put, found), songIds);
    else record(found, { id: local.id, outcome: outcomeOf("kept", found) }, songIds);
    await pace();
  }

  await putSongs(async (put) => {
    for (const picked of files) {
      if (isStopped()) break;
      await takeInFile(put, picked).catch(() =>
        outcomes.push({ result: "failed", file: picked.name, reason: "readFailed" }),
      );
    }
    intake.applyRemembered();
  });

  const ask = createAsker();
  if (!isStopped() && conflicts.length > 0) {
    for (const conflict of conflicts)
      conflict.answer = await ask({
        kind: "song",
        title: conflict.local.title,
        file: conflict.found.file,
      });
    await putSongs(async (put) => {
      for (const conflict of conflicts) if (!isStopped()) await settle(put, conflict);
      intake.applyRemembered();
    });
  }
  await usePerfStates.save();
  await saveWaitingSongs(intake.stillWaiting());
  if (!isStopped())
    for (const outcome of await takeInSetlists(setlists, unedited, ask)) outcomes.push(outcome);
}

/** Adds the songs that the free limit kept out of earlier imports. */
export async function runWaitingImport(outcomes: Outcome[]): Promise<void> {
  const waiting = await waitingSongs();
  const left = new Set(waiting);
  const pace = createPacer(() => useImport.setState({ songsRead: outcomes.length }));
  await putSongs(async (put) => {
    for (const one of waiting) {
      if (isStopped()) return;
      const saving = await put(one.song);
      if ("song" in saving) left.delete(one);
      outcomes.push("song" in saving ? outcomeOf("added", one) : failureToSave(one));
      await pace();
    }
  });
  await saveWaitingSongs([...left]);
}
