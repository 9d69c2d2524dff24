import { randomUUID } from "node:crypto";
import { device } from "@/services/__tests__/fakeFileSystem";
import { restart } from "./songbookRig";

const [OPENER, BALLAD] = [{ id: randomUUID() }, { id: randomUUID() }];

test("changes show at once, and all of a burst of them survive a restart", async () => {
  const app = await restart();
  const id = await app.createSetlist("Friday", [OPENER, BALLAD, OPENER]);
  const [first, second, third] = app.setlists()[0].entries;
  const saves = Promise.all([
    app.changeSetlist(id, { venue: "Corn Exchange" }),
    app.changeEntry(id, third.id, { keyOverride: "Bb" }),
    app.moveEntry(id, third.id, 0),
    app.removeEntry(id, second.id),
  ]);
  const shown = app.setlists();
  expect(shown).toMatchObject([
    { venue: "Corn Exchange", entries: [{ ...third, keyOverride: "Bb" }, first] },
  ]);
  expect(await saves).toEqual([true, true, true, true]);
  expect((await restart()).setlists()).toEqual(shown);
});

test("a new setlist is kept only once something in it has changed", async () => {
  const app = await restart();
  app.discardIfUntouched(app.draftSetlist());
  const id = await app.createSetlist("Friday", [OPENER]);
  app.discardIfUntouched(id);
  expect(app.setlists()).toMatchObject([{ id }]);
  expect((await restart()).setlists()).toMatchObject([{ id }]);
});

test("a failed save is reported once, loses nothing, and can be tried again", async () => {
  const app = await restart();
  const id = await app.createSetlist("Friday", [OPENER]);
  device.full = true;
  expect(await app.changeSetlist(id, { name: "Sat" })).toBe(false);
  expect(await app.changeSetlist(id, { name: "Saturday" })).toBe(false);
  expect(app.notices()).toEqual([expect.stringContaining("could not be saved")]);
  expect(app.useSetlists.getState().unsaved).toEqual([id]);
  device.full = false;
  expect(await app.saveSetlist(id)).toBe(true);
  expect(app.useSetlists.getState().unsaved).toEqual([]);
  expect((await restart()).setlists()).toMatchObject([{ name: "Saturday" }]);
});

test("a change that races a delete does not bring the setlist back", async () => {
  const app = await restart();
  const id = await app.createSetlist("Friday", [OPENER]);
  await Promise.all([app.deleteSetlist(id), app.changeSetlist(id, { name: "Late" })]);
  expect(app.setlists()).toEqual([]);
  expect((await restart()).setlists()).toEqual([]);
});
