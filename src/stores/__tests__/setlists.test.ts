import { randomUUID } from "node:crypto";
import { idle, restart } from "./songbookRig";

const [OPENER, BALLAD] = [{ id: randomUUID() }, { id: randomUUID() }];

test("changes show at once, and all of a burst of them survive a restart", async () => {
  const app = await restart();
  const id = await app.createSetlist("Friday", [OPENER, BALLAD, OPENER]);
  const [first, second, third] = app.setlists()[0].entries;
  app.changeSetlist(id, { venue: "Corn Exchange" });
  app.changeEntry(id, third.id, { keyOverride: "Bb" });
  app.moveEntry(id, third.id, 0);
  app.removeEntry(id, second.id);
  const shown = app.setlists();
  expect(shown).toMatchObject([
    { venue: "Corn Exchange", entries: [{ ...third, keyOverride: "Bb" }, first] },
  ]);
  await idle();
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

test("Undo brings a removed entry back with its key, until the setlist changes again", async () => {
  const app = await restart();
  const id = await app.createSetlist("Friday", [await app.create("Tram"), BALLAD]);
  const [tram] = app.setlists()[0].entries;
  app.changeEntry(id, tram.id, { keyOverride: "A", order: ["chorus"] });
  const before = app.setlists();
  app.removeEntry(id, tram.id);
  expect(app.notices()).toEqual(["“Tram” was removed from the setlist."]);
  await app.pressNotice();
  expect(app.setlists()).toEqual(before);

  app.removeEntry(id, tram.id);
  app.changeSetlist(id, { venue: "Pier" });
  expect(app.notices()).toEqual([]);
});

test("a change that races a delete does not bring the setlist back", async () => {
  const app = await restart();
  const id = await app.createSetlist("Friday", [OPENER]);
  await Promise.all([app.deleteSetlist(id), app.changeSetlist(id, { name: "Late" })]);
  expect(app.setlists()).toEqual([]);
  expect((await restart()).setlists()).toEqual([]);
});
