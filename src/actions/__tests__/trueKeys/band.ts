import { fillForm } from "@/lib/editing/songForm";
import { wipeDevice } from "@/services/__tests__/fakeFileSystem";
import { idle, snapshotDevice } from "@/stores/__tests__/songbookRig";
import { actThroughMishaps } from "./mishaps";
import { showNamed, SHOWS, start, survey } from "./player";
import { SONGS } from "./texts";

/** One phone with three songs in three setlists. */
export class Band {
  suffersMishaps = false;

  constructor(steps) {
    this.steps = steps;
  }

  async install() {
    await this.restart(wipeDevice);
    const songs = [];
    for (const [title, body] of Object.entries(SONGS))
      songs.push((await this.app.saveEdit({ draftId: "new" }, fillForm(body, { title }))).song);
    for (const [name, date] of Object.entries(SHOWS))
      this.app.changeSetlist(await this.app.createSetlist(name, songs), { date });
    return this;
  }

  async restart(changeDevice = () => undefined) {
    await idle();
    changeDevice();
    this.app = await start();
  }

  /** Does what one or more taps do. */
  async act(...actions) {
    if (this.suffersMishaps) {
      await idle();
      const rewind = snapshotDevice();
      await actThroughMishaps(actions);
      await this.restart(rewind);
    }
    for (const action of actions) await action(this.app);
    jest.advanceTimersByTime(10);
  }

  /** Takes each step, and checks that it has changed what it asked to change and nothing else. */
  async play(steps) {
    let heard = await survey(this.app);
    for (const step of steps) {
      const { name, title } = step;
      const isOpen =
        step.place === "Request" ? heard[title].Request : showNamed(this.app, step.place);
      const place = isOpen ? step.place : "Songs";
      await this.steps[name](this, heard[title], { ...step, place }, heard);
      const asked = heard;
      heard = await survey(this.app);
      const label = JSON.stringify({ ...step, place });
      for (const song of Object.keys(SONGS))
        expectAsAsked(asked[song], heard[song], `${song} after ${label}`);
    }
  }
}

/** A key may be renamed, and an entry may gain a key of its own, unless the step has said otherwise. */
function expectAsAsked(asked, heard, label) {
  const differences = Object.entries(asked).flatMap(([place, { pitch, capo, drift, named }]) =>
    Object.entries({ pitch, capo, drift, key: named })
      .filter(([what, value]) => value !== undefined && value !== heard[place]?.[what])
      .map(([what, value]) => `${place}: ${what} is ${heard[place]?.[what]}, not ${value}`),
  );
  expect({ label, differences }).toEqual({ label, differences: [] });
}
