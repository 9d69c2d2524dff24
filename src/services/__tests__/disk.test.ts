import { device, putFile, wipeDevice } from "./fakeFileSystem";

jest.mock("expo-file-system", () => require("./fakeFileSystem"));
jest.mock("valibot", () => (globalThis.valibot ??= jest.requireActual("valibot")));

const CHANGE = [
  { path: "notes/a", text: "new ♯", keepAs: "kept/a" },
  { path: "notes/b", text: null },
  { path: "notes/c", text: "added", keepAs: "kept/c" },
];
const BEFORE = { "notes/a": "old", "notes/b": "other" };
const AFTER = { "notes/a": "new ♯", "notes/c": "added" };

function restart() {
  jest.resetModules();
  Object.assign(device, { stepsLeft: Infinity, writesLeft: Infinity });
  return require("../disk").disk;
}

function install() {
  wipeDevice();
  for (const [path, text] of Object.entries(BEFORE)) putFile(`documents/${path}`, text);
  return restart();
}

async function contents(disk) {
  const found = {};
  for (const name of await disk.list("notes"))
    found[`notes/${name}`] = await disk.read(`notes/${name}`);
  return found;
}

const outcome = (changing) =>
  changing.then(
    () => AFTER,
    () => BEFORE,
  );

test("a change that is stopped at any step, and then the next one too, is whole or absent", async () => {
  const seen = new Set();
  for (let steps = 0; steps < 18; steps++) {
    for (let nextSteps = 0; nextSteps < 12; nextSteps++) {
      const disk = install();
      device.stepsLeft = steps;
      const expected = await outcome(disk.change(CHANGE));
      const next = restart();
      device.stepsLeft = nextSteps;
      await outcome(next.change([{ path: "other/z", text: "unrelated" }]));
      expect(await contents(restart())).toEqual(expected);
      seen.add(expected);
    }
    await restart().change([]);
    expect([...device.files.keys()].filter((path) => path.includes("saving/"))).toEqual([]);
  }
  expect([...seen, device.files.get("documents/kept/a")]).toEqual([BEFORE, AFTER, "old"]);
});

test.each([0, 1, 2])(
  "a disk that fills after %i writes keeps nothing of the change",
  async (writes) => {
    const disk = install();
    device.writesLeft = writes;
    await expect(disk.change(CHANGE)).rejects.toThrow("No space");
    expect([await contents(disk), device.files.size]).toEqual([BEFORE, 2]);
  },
);

test("a full disk still removes files", async () => {
  const disk = install();
  device.full = true;
  await disk.change(Object.keys(BEFORE).map((path) => ({ path, text: null })));
  expect(device.files.size).toBe(0);
});
