import { songbookProOf } from "@/lib/transfer/__tests__/madeFiles";
import { band, Phone } from "@/lib/transfer/plan/__tests__/phone";
import { device } from "@/services/__tests__/fakeFileSystem";
import { idle, LIFETIME, restart } from "@/stores/__tests__/songbookRig";

const mockPick = jest.fn();
jest.mock("@/services/picker", () => ({ pickFiles: mockPick }));

async function withSongs(count: number) {
  const app = await restart();
  for (let number = 1; number <= count; number++) await app.create(`Song ${number}`);
  return app;
}

test("files are taken in the order picked, and a failed or known one uses no place", async () => {
  const app = await withSongs(18);
  const summary = await app.import({
    "z.cho": "[G]one",
    "empty.cho": "",
    "Song 1.cho": "[G]la",
    "three.cho": `{title: B}\n[G]two\n{new_song}\n{title: Long}\n${"la ".repeat(40_000)}\n{new_song}\n{title: A}\n[G]three`,
    "Song 2.cho": "[G]la\r\n",
  });
  expect(summary).toEqual([
    "empty.cho empty",
    "Long songTooLarge",
    "z added",
    "Song 1 present",
    "B added",
    "A skipped",
    "Song 2 present",
  ]);
  expect((await restart()).titles()).toEqual(app.titles());
  expect(app.titles().filter((title) => !title.startsWith("Song"))).toEqual(["B", "z"]);
});

test("another version of a song is added beside it, and one with other fields is the same song", async () => {
  const app = await restart();
  await app.create("Song");
  await app.create("Other", { durationSec: 200 });
  expect(await app.import({ "Song.cho": "[A]la", "Other.cho": "[G]la" })).toEqual([
    "Song added",
    "Other present",
  ]);
});

test("a song is known again in a later batch of one import", async () => {
  const app = await restart({ pro: true });
  const songs = Array.from({ length: 210 }, (_, at) => `{title: Song ${at % 205}}\n[G]la la\n`);
  const summary = await app.import({ "all.cho": songs.join("{new_song}\n") });
  expect([app.titles().length, summary.at(-1)]).toEqual([205, "Song 4 present"]);
});

test("Replace for all, said of a song, still asks about my set", async () => {
  const { leader } = band();
  leader.addEntry("Friday", "Bus");
  const app = await restart();
  await app.import({ "Friday.cho": leader.send() });
  for (const { id } of leader.book.songs.values()) {
    await app.changeSong(id, { artist: "Me" });
    leader.change(id, { artist: "Leader" });
  }
  app.changeSetlist(app.setlists()[0].id, { venue: "Barn" });
  leader.changeSetlist("Friday", { venue: "Pier" });
  expect(await app.import({ "Friday.cho": leader.send() }, ["replace", true], ["skip"])).toEqual([
    "Tram?",
    "Friday?",
    "Tram replaced",
    "Bus replaced",
    "Friday kept",
  ]);
  expect(app.setlists()[0].venue).toBe("Barn");
});

test("what the app sends is on record after a restart, so the leader's answer updates it", async () => {
  const { leader, first } = band();
  let app = await restart();
  await app.import({ "Friday.cho": first });
  const [{ id }] = app.setlists();
  app.changeSetlist(id, { venue: "Barn" });
  expect(leader.open(await app.shared(() => app.sendSetlist(id)))).toContain("Friday updated");
  leader.pickKey("Friday", 0, "A");
  app = await restart();
  expect(await app.import({ "Friday.cho": leader.send() })).toEqual([
    "Tram present",
    "Friday updated",
  ]);
});

test("several songs are sent as one file, each in its key, and with no settings", async () => {
  const app = await restart();
  const songs = [await app.create("One"), await app.create("Two")];
  app.rememberForSong(songs[1].id, { transpose: 2, fontScale: 3 });
  const file = await app.shared(() => app.sendSongs(songs.map(({ id }) => id)));
  const { me } = band();
  expect(me.open(file)).toEqual(["One added", "Two added"]);
  expect(me.book.remembered[songs[1].id]).toMatchObject({ transpose: 2, fontScale: null });
  expect(file).not.toContain("settings");
});

test("importing a deleted song's file offers to put it back in its setlist", async () => {
  const app = await restart();
  const file = { "Tram.cho": "{key: G}\n[G]Slow [C]down" };
  await app.import(file);
  const [{ id }] = app.useSongs.getState().summaries;
  await app.createSetlist("Friday", [{ id }]);
  await app.deleteSongs([id]);
  await app.import(file);
  await idle();
  expect(app.notices().at(-1)).toMatch(/Tram.*Friday/);
  app.useNotices.getState().notices.at(-1).action.onPress();
  await idle();
  expect(app.setlists()[0].entries.map(({ songId }) => app.songTitle(songId))).toEqual(["Tram"]);
  expect(app.titles()).toEqual(["Tram"]);
});

test("a song that the limit kept out twice comes in once, where its set expects it", async () => {
  const app = await withSongs(20);
  const file = {
    "a.sbp": songbookProOf([{ name: "Tram" }], [{ name: "Tram night", contents: [{ SongId: 1 }] }]),
  };
  expect([...(await app.import(file)), ...(await app.import(file))]).toEqual([
    "Tram skipped",
    "Tram night added",
    "Tram skipped",
    "Tram night present",
  ]);
  app.useEntitlement.setState({ entitlement: LIFETIME });
  await idle();
  expect(app.takeSummary()).toEqual(["Tram added"]);
  expect(app.summaryOf(app.setlists()[0].entries[0].songId)).toMatchObject({ title: "Tram" });
});

test("files that arrive during an import follow it, in one summary, and all are released", async () => {
  const app = await restart();
  const release = jest.fn();
  const file = (name, read) => ({ name, size: 5, read, release });
  await Promise.all([
    app.importFiles([file("cloud.cho", () => Promise.reject(new Error("Offline")))]),
    app.importFiles([file("b.cho", async () => Buffer.from("[G]la"))]),
  ]);
  expect(app.takeSummary()).toEqual(["cloud.cho readFailed", "b added"]);
  expect(release).toHaveBeenCalledTimes(2);
});

test("on a full disk a song is listed as failed", async () => {
  const app = await restart();
  device.full = true;
  expect(await app.import({ "a.cho": "[G]la" })).toEqual(["a saveFailed"]);
  expect(app.titles()).toEqual([]);
});

test("a cancelled picker says nothing, and a broken one says so", async () => {
  const app = await restart();
  mockPick.mockResolvedValue([]);
  await app.pickAndImport();
  expect(app.notices()).toEqual([]);
  mockPick.mockRejectedValue(new Error("No picker"));
  await app.pickAndImport();
  expect(app.notices()).toEqual(["The files could not be opened. Try again."]);
  expect(app.useImport.getState().summary).toBeNull();
});

test("a song that waits for Pro is not replaced unasked, and travels with its set", async () => {
  const { leader, bassist } = band();
  leader.retype("Tram", "[C]", "[Am]");
  bassist.retype("Tram", "Slow", "Roll");
  const app = await withSongs(20);
  await app.import({ "bassist.cho": bassist.send() });
  expect(await app.import({ "leader.cho": leader.send() })).toContain("Tram?");
  const standIn = new Phone();
  standIn.open(await app.shared(() => app.sendSetlist(app.setlists()[0].id)));
  expect(standIn.song("Tram").body).toBe(bassist.song("Tram").body);
});
