import { FORMAT } from "@/lib/model/migrations";
import { device, putFile } from "@/services/__tests__/fakeFileSystem";
import { idle, pathOf, putFixture, restart } from "@/stores/__tests__/songbookRig";

const LANTERN = "0b6f1c52-3d0e-4a57-9c41-7a1f0e5d2b01";
const HARBOUR = "documents/setlists/9a3b5d71-0c84-4f29-a6e5-1b7c8d2f4e04.json";

function changeStored(path, fields) {
  const { format, data } = JSON.parse(device.files.get(path));
  putFile(path, JSON.stringify({ format, data: { ...data, ...fields } }));
}

/** The first release missed this capo, so the upgrade must change the song's entry too. */
function putMissedCapo() {
  putFixture(1);
  const body = "Capo on the second fret\n\n[G]Hang it [C]high [D]now";
  changeStored(pathOf(LANTERN), { body, key: "G", defaultCapo: 0 });
}

async function opened() {
  const app = await restart();
  await app.useSettings.load();
  await idle();
  return app.everything();
}

const formats = () =>
  [...device.files, ...device.preferences]
    .filter(([path]) => !path.includes("-previous/"))
    .flatMap(([, text]) => JSON.parse(text).format ?? []);

test.each([1, 2])(
  "format %i is upgraded once, and a later start writes nothing",
  async (format) => {
    putFixture(format);
    const upgraded = await opened();
    expect(new Set(formats())).toEqual(new Set([FORMAT]));
    device.afterStep = jest.fn();
    expect(await opened()).toEqual(upgraded);
    expect(device.afterStep).not.toHaveBeenCalled();
  },
);

test.each([
  ["song", [pathOf(LANTERN)]],
  ["setlist", [HARBOUR]],
  ["song, and then a setlist,", [pathOf(LANTERN), HARBOUR]],
  ["setlist, and then a song,", [HARBOUR, pathOf(LANTERN)]],
])("a %s that can be read only at a later start is upgraded as the rest was", async (_, paths) => {
  putMissedCapo();
  const { entries } = JSON.parse(device.files.get(HARBOUR)).data;
  const upgraded = await opened();
  expect(upgraded.setlists[0].entries).not.toMatchObject(entries);

  putMissedCapo();
  device.locked = new Set(paths);
  for (const path of paths) {
    await opened();
    device.locked.delete(path);
  }
  expect(await opened()).toEqual(upgraded);
  expect(await opened()).toEqual(upgraded);
  expect([...device.files.keys()].filter((path) => path.includes("upgrade"))).toEqual([]);
});

test("a song that an earlier release was killed while saving is not lost", async () => {
  putFixture(1);
  const upgraded = await opened();
  putFixture(1);
  const staged = `documents/songs-saving/${LANTERN}.whole`;
  putFile(staged, device.files.get(pathOf(LANTERN)));
  device.files.delete(pathOf(LANTERN));
  expect([await opened(), device.files.has(staged)]).toEqual([upgraded, false]);
});

test("a setlist that was stored for 30 February opens with no date", async () => {
  putFixture(1);
  changeStored(HARBOUR, { date: "2027-02-30" });
  expect((await opened()).setlists).toMatchObject([{ name: "Harbour night", date: null }]);
});
