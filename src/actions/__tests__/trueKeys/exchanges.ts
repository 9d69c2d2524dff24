import fc from "fast-check";
import { wipeDevice } from "@/services/__tests__/fakeFileSystem";
import { idle, snapshotDevice } from "@/stores/__tests__/songbookRig";
import { Band } from "./band";
import { idOf, showNamed, SHOWS, survey } from "./player";
import { choices, OWN_STEPS, ownStep } from "./steps";
import { pitchOfText, SONGS } from "./texts";

/* Steps that take in a file, after other steps have made the songbook differ from it. */

const TITLES = Object.keys(SONGS);

async function asWritten(app) {
  const songs = await Promise.all(TITLES.map((title) => app.openSong(idOf(app, title))));
  return Object.fromEntries(
    songs.map((song) => [song.title, { pitch: pitchOfText(song), capo: song.defaultCapo }]),
  );
}

/** Imports a file with one answer to every question. Songs plays a new pitch or capo as written. */
async function takeIn(band, all, file, answer) {
  Object.assign(all, await survey(band.app));
  const before = await asWritten(band.app);
  let summary;
  await band.act(
    async (app) => (summary = await app.import({ "file.cho": file }, ...Array(9).fill([answer]))),
  );
  const after = await asWritten(band.app);
  for (const title of TITLES)
    for (const what of ["pitch", "capo"])
      if (after[title][what] !== before[title][what]) all[title].Songs[what] = after[title][what];
  return summary;
}

/** A bandmate gets Friday, takes some steps, and sends something back. */
async function fromBandmate(band, steps, send) {
  const friday = await band.app.shared(() =>
    band.app.sendSetlist(showNamed(band.app, "Friday").id),
  );
  await idle();
  const ownPhone = snapshotDevice();
  const mate = new Band(OWN_STEPS);
  await mate.restart(wipeDevice);
  await mate.app.import({ "friday.cho": friday });
  await mate.play(steps);
  const sent = { heard: await survey(mate.app), file: await mate.app.shared(() => send(mate.app)) };
  await band.restart(ownPhone);
  return sent;
}

const asHeardIn = ({ pitch, capo, key }) => ({ pitch, capo, key });

export const EXCHANGES = {
  /** Friday then sounds as the bandmate plays it, whichever version of a song is kept. */
  async receiveSet(band, _, { theirs, mine, agrees, number }, all) {
    if (!showNamed(band.app, "Friday")) return;
    const sent = await fromBandmate(band, theirs, (app) =>
      app.sendSetlist(showNamed(app, "Friday").id),
    );
    await band.play(mine);
    if (number < 6) await band.app.deleteSetlistForGood(showNamed(band.app, "Friday").id);
    const summary = await takeIn(band, all, sent.file, agrees ? "replace" : "skip");
    if (summary.includes("Friday kept") || summary.includes("Friday older")) return;
    for (const title of TITLES) all[title].Friday = asHeardIn(sent.heard[title].Friday);
  },
  /** A song sent alone opens in the sender's key and capo, and no setlist moves. */
  async receiveSong(band, _, { title, theirs, mine }, all) {
    if (!showNamed(band.app, "Friday")) return;
    const sent = await fromBandmate(band, theirs, (app) => app.sendSongs([idOf(app, title)]));
    await band.play(mine.filter(({ name }) => /^(transpose|pick)/.test(name)));
    await takeIn(band, all, sent.file, "replace");
    all[title].Songs = asHeardIn(sent.heard[title].Songs);
  },
  /** A deleted Friday comes back from a backup as it sounded then, although the songs are skipped. */
  async restoreBackup(band, _, { mine }, all) {
    if (!showNamed(band.app, "Friday")) return;
    const backedUp = await survey(band.app);
    const file = await band.app.shared(band.app.exportSongbook);
    await band.play(mine);
    await band.app.deleteSetlist(showNamed(band.app, "Friday").id);
    const gone = Object.keys(SHOWS).filter((show) => !showNamed(band.app, show));
    await takeIn(band, all, file, "skip");
    for (const title of TITLES)
      for (const show of gone)
        if (showNamed(band.app, show)) all[title][show] = backedUp[title][show];
  },
  /** A version that an import has replaced is put back, as an edit would bring it. */
  async putBackVersion(band, _, __, all) {
    const version = (await band.app.deleted()).find(({ replaced, song }) => replaced && song);
    if (!version) return;
    await band.act((app) => app.putBack(version));
    for (const one of Object.values(all[version.song.title])) {
      if (!one.ownKey) delete one.pitch;
      if (!one.ownCapo) delete one.capo;
    }
  },
};

const sideSteps = fc.array(
  ownStep.filter(({ name }) => name !== "toggleShow"),
  { minLength: 2, maxLength: 5 },
);

export const exchangeChoices = fc.record({ ...choices, theirs: sideSteps, mine: sideSteps });
