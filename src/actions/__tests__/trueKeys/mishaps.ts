import { device } from "@/services/__tests__/fakeFileSystem";
import { idle, snapshotDevice } from "@/stores/__tests__/songbookRig";
import { start } from "./player";

const VARYING = new Set(["id", "songId", "createdAt", "updatedAt", "deletedAt", "descent"]);

/** Every record, without the ids and times that differ from one try to the next. */
async function contents(app) {
  const { songs, setlists, remembered } = await app.everything();
  return [
    ...songs,
    ...setlists,
    ...Object.values(remembered),
    ...(await app.deleted()),
    app.useSongs.getState().summaries.map(({ title, key }) => [title, key]),
    app.useSetInPlay.getState().requests,
    app.useSettings.getState(),
  ]
    .map((record) =>
      JSON.stringify(record, (name, value) => (VARYING.has(name) ? undefined : value)),
    )
    .sort();
}

/**
 * Does the actions, but first with the app killed after each operation on the disk in turn, and with
 * the disk full from each write on. After a restart, each action has happened whole or not at all.
 */
export async function actThroughMishaps(actions) {
  const rewind = snapshotDevice();
  const [killed, finished] = [[], [rewind]];
  let app = await start();
  // A write empties its file and then half fills it. The second of those stands for both.
  device.afterStep = () => [...device.files.values()].includes("") || killed.push(snapshotDevice());
  for (const action of actions) {
    await action(app);
    await app.flushSaves();
    finished.push(snapshotDevice());
  }
  device.afterStep = undefined;
  async function contentsAt(putBack) {
    await idle();
    putBack();
    return contents(await start());
  }
  const whole = [];
  for (const moment of finished) whole.push(await contentsAt(moment));
  for (const moment of killed) expect(whole).toContainEqual(await contentsAt(moment));

  for (let writes = 0, fitted = false; !fitted; writes++) {
    await idle();
    rewind();
    app = await start();
    device.writesLeft = writes;
    let told = false;
    for (const action of actions) {
      if (told) break;
      const summary = await action(app);
      await app.flushSaves();
      told =
        String(summary).includes("saveFailed") ||
        app.useNotices.getState().notices.some(({ tone }) => tone === "error");
    }
    fitted = device.writesLeft >= 0;
    expect(told ? whole : whole.slice(-1)).toContainEqual(await contents(await start()));
  }
}
