import { PortalProvider } from "@gorhom/portal";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { saveEdit } from "@/actions/saveSong";
import { NoteSheet } from "@/components/NoteSheet";
import { useSong } from "@/hooks/useSong";
import "@/i18n";
import { fillForm } from "@/lib/editing/songForm";
import { plainEntry } from "@/lib/model/setlist";
import { device } from "@/services/__tests__/fakeFileSystem";
import { addSetlist, useSetlist } from "@/stores/setlists";
import { openSong } from "@/stores/songs";
import { ArrangeSheet } from "..";

jest.mock("expo-file-system", () => require("@/services/__tests__/fakeFileSystem"));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.useFakeTimers();
jest.setTimeout(120_000);

const TRAM = "{title: Tram}\nVerse:\n[G]Slow down\n\nChorus:\n[C]Last stop";
const settle = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));
const stored = (folder, id) => JSON.parse(device.files.get(`documents/${folder}/${id}.json`)).data;

async function tap(words) {
  fireEvent.press(screen.queryByLabelText(words) ?? screen.getByText(words), { nativeEvent: {} });
  await settle();
}

/** Opens a sheet on Tram, in Friday or on its own. */
async function openSheet(SongSheet, isInSet) {
  const { song } = await saveEdit({ draftId: "new" }, fillForm(TRAM, {}));
  await openSong(song.id);
  const entries = [plainEntry(crypto.randomUUID(), song.id)];
  const setlistId = addSetlist({ name: "Friday", venue: "", date: null, entries });
  function Stage() {
    const inSet = { setlistId, entry: useSetlist(setlistId).entries[0] };
    return <SongSheet song={useSong(song.id)} inSet={isInSet ? inSet : null} onClose={() => {}} />;
  }
  render(<Stage />, { wrapper: PortalProvider });
  await settle();
  return () => ({
    song: stored("songs", song.id),
    entry: stored("setlists", setlistId).entries[0],
  });
}

test.each([
  ["song", "entry"],
  ["entry", "song"],
])(
  "Clear and Reset of the %s's order can be undone, and leave the %s alone",
  async (own, other) => {
    const saved = await openSheet(ArrangeSheet, own === "entry");
    for (const words of ["Clear", "Add Chorus", "Add Chorus"]) await tap(words);
    const { order } = saved()[own];
    expect(order).toEqual([expect.stringContaining("chorus"), order[0]]);
    for (const words of ["Clear", "Reset to as written"]) {
      await tap(words);
      expect(saved()[own].order).toBeNull();
      await tap("Undo");
      expect([saved()[own].order, saved()[other].order]).toEqual([order, null]);
      expect(screen.getAllByLabelText("Remove Chorus")).toHaveLength(2);
    }
  },
);

test("both notes are kept however the sheet is closed, even through a full disk", async () => {
  const saved = await openSheet(NoteSheet, true);
  fireEvent.changeText(screen.getByLabelText("Note for this song"), "Drums\ncount in ");
  fireEvent.changeText(screen.getByLabelText("Note for this setlist only"), "For the <bride>");
  device.full = true;
  screen.unmount();
  await settle();
  device.full = false;
  await settle(5000);
  expect(saved()).toMatchObject({
    song: { note: "Drums count in" },
    entry: { note: "For the <bride>" },
  });
});
