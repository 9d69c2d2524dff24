import * as v from "valibot";
import { openCollection } from "../documents";
import { device, putFile, wipeDevice } from "./fakeFileSystem";

jest.mock("expo-file-system", () => require("./fakeFileSystem"));

const schema = v.object({ id: v.string(), text: v.pipe(v.string(), v.maxLength(40)) });
const PATH = "documents/notes/a.json";
const OLD = { id: "a", text: "the old words" };
const NEW = { id: "a", text: "the new words ♯" };
const OTHER = { id: "b", text: "another" };

function restart() {
  device.stepsLeft = Infinity;
  return openCollection("notes", schema);
}

/** Runs `work` on a disk that stops after this many changes. True if it got through. */
async function survives(steps: number, work: () => Promise<unknown>) {
  device.stepsLeft = steps;
  await work().catch(() => undefined);
  const finished = device.stepsLeft >= 0;
  device.stepsLeft = Infinity;
  return finished;
}

beforeEach(wipeDevice);

describe("a save stopped after each file operation in turn", () => {
  const STEPS = [0, 1, 2, 3, 4, 5, 6, 7];

  async function stopSaveAfter(steps: number) {
    wipeDevice();
    const notes = restart();
    await notes.save(OLD);
    return { notes, finished: await survives(steps, () => notes.save(NEW)) };
  }

  test("leaves the old document until the new one is whole, and no half-written file", async () => {
    const seen = [];
    for (const steps of STEPS) {
      const { finished } = await stopSaveAfter(steps);
      seen.push([finished, await restart().readAll()]);
      expect([...device.files.keys()].filter((path) => path.includes("-saving"))).toEqual([]);
    }
    const only = (document) => ({ documents: [document], fallbacks: [], unreadable: [] });
    expect(seen).toEqual([
      ...Array(4).fill([false, only(OLD)]),
      ...Array(3).fill([false, only(NEW)]),
      [true, only(NEW)],
    ]);
  });

  test.each(STEPS)("survives a recovery that is stopped too (%i)", async (steps) => {
    for (const recoverySteps of [0, 1, 2]) {
      await stopSaveAfter(steps);
      const notes = restart();
      device.stepsLeft = recoverySteps;
      expect([[OLD], [NEW]]).toContainEqual((await notes.readAll()).documents);
      expect([[OLD], [NEW]]).toContainEqual((await restart().readAll()).documents);
    }
  });

  test.each(STEPS)("survives a second try that is stopped too (%i)", async (steps) => {
    for (const retrySteps of [...STEPS, 8, 9, 10]) {
      const { notes } = await stopSaveAfter(steps);
      await survives(retrySteps, () => notes.save(NEW));
      expect([[OLD], [NEW]]).toContainEqual((await restart().readAll()).documents);
    }
  });

  test.each(STEPS)("leaves a first save whole or absent (%i)", async (steps) => {
    const notes = restart();
    await survives(steps, () => notes.save(NEW));
    const { documents, unreadable } = await restart().readAll();
    expect([[], [NEW]]).toContainEqual(documents);
    expect(unreadable).toEqual([]);
  });

  test.each(STEPS)("does not bring back a document deleted afterwards (%i)", async (steps) => {
    const { notes } = await stopSaveAfter(steps);
    await notes.remove("a");
    expect((await restart().readAll()).documents).toEqual([]);
  });
});

test("a full disk fails the save, keeps the old document and frees the half-written one", async () => {
  const notes = restart();
  await notes.save(OLD);
  device.full = true;
  await expect(notes.save(NEW)).rejects.toThrow("No space");
  expect(await notes.read("a")).toEqual({ document: OLD });
  expect([...device.files.keys()]).toEqual([PATH]);

  device.full = false;
  await notes.save(NEW);
  expect(await restart().read("a")).toEqual({ document: NEW });
});

test("of two saves at once the later stays, and a read between them sees the earlier", async () => {
  const notes = restart();
  const [, between] = await Promise.all([notes.save(OLD), notes.read("a"), notes.save(NEW)]);
  expect(between).toEqual({ document: OLD });
  expect(await restart().read("a")).toEqual({ document: NEW });
});

test("a document that breaks its schema is never written", async () => {
  await expect(restart().save({ id: "a", text: "x".repeat(41) })).rejects.toThrow("length");
  expect(device.files.size).toBe(0);
});

test.each([
  ["cut short", '{"format":1,"data":{"id":"a","te', "damaged"],
  ["empty", "", "damaged"],
  ["of the wrong shape", '{"format":1,"data":{"id":"a","text":7}}', "damaged"],
  ["under another's name", JSON.stringify({ format: 1, data: OTHER }), "damaged"],
  ["from a newer version", '{"format":3,"pages":[]}', "newer"],
])("a document %s costs only itself and is never replaced", async (_, text, problem) => {
  await restart().save(OTHER);
  putFile(PATH, text);
  const notes = restart();
  expect(await notes.readAll()).toEqual({
    documents: [OTHER],
    fallbacks: [],
    unreadable: [{ id: "a", problem, title: null }],
  });
  await expect(notes.save(NEW)).rejects.toThrow("not replaced");
  expect(device.files.get(PATH)).toBe(text);
});

test("a document that failed to read once can be saved after it has been read", async () => {
  const notes = restart();
  await notes.save(OLD);
  device.locked.add(PATH);
  expect(await notes.read("a")).toMatchObject({ problem: "damaged" });
  device.locked.clear();
  expect(await notes.read("a")).toEqual({ document: OLD });
  await notes.save(NEW);
  expect(await notes.read("a")).toEqual({ document: NEW });
});
