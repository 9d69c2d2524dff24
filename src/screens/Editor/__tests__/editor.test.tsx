import { PortalProvider } from "@gorhom/portal";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions, Text } from "react-native";
import { saveEdit } from "@/actions/saveSong";
import { PaletteContext } from "@/hooks/usePalette";
import "@/i18n";
import { fillForm } from "@/lib/editing/songForm";
import { useEditorDrafts } from "@/stores/editorDrafts";
import { useEntitlement } from "@/stores/entitlement";
import { perfStateOf, rememberForSong } from "@/stores/perfStates";
import { changeSong, openSong, useSongs } from "@/stores/songs";
import { DARK, LIGHT } from "@/themes/palette";
import { SongEditor } from "../SongEditor";
import { nativeBox, NativeTextInput } from "./nativeTextInput";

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
jest.spyOn(require("react-native"), "TextInput", "get").mockReturnValue(NativeTextInput);
jest.useFakeTimers();
jest.setTimeout(120_000);

const Stack = createNativeStackNavigator();
const BODY = "ChordPro body";
const TRAM = "{title: Tram}\n{key: G}\n[G]Slow [C]tram [D]going [Em]home";
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const type = (label, text) => act(() => nativeBox(label).type(text));
const drafts = () => Object.values(useEditorDrafts.getState());
const onDuplicated = jest.fn();

async function tap(words) {
  fireEvent.press(screen.queryByText(words) ?? screen.getByLabelText(words), { nativeEvent: {} });
  await settle();
}

async function saved(body) {
  const saving = saveEdit({ draftId: "none" }, fillForm(body, {}, undefined));
  await settle();
  return openSong((await saving).song.id);
}

function editorOf(song, { palette = LIGHT, draftId = undefined } = {}) {
  return (
    <PaletteContext value={palette}>
      <PortalProvider>
        <NavigationContainer initialState={{ routes: [{ name: "Songs" }, { name: "Editor" }] }}>
          <Stack.Navigator>
            <Stack.Screen name="Songs">{() => <Text>Songs</Text>}</Stack.Screen>
            <Stack.Screen name="Editor">
              {() => <SongEditor {...{ song, draftId, onDuplicated }} paste={false} />}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </PortalProvider>
    </PaletteContext>
  );
}

beforeEach(() => {
  useEditorDrafts.setState({}, true);
  useEntitlement.setState({ entitlement: { status: "lifetime", isPro: true } });
});

test("typing outlasts a change of the phone's theme or text size", async () => {
  const song = await saved(TRAM);
  render(editorOf(song));
  type(BODY, `${TRAM} at dusk`);
  screen.rerender(editorOf(song, { palette: DARK }));
  expect(nativeBox(BODY).text).toBe(`${TRAM} at dusk`);

  type(BODY, `${TRAM} at night`);
  act(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1.3 } }));
  expect(nativeBox(BODY).text).toBe(`${TRAM} at night`);
});

test("a draft outlasts a restart of the activity, which unmounts every screen", async () => {
  render(editorOf(undefined));
  type(BODY, TRAM);
  screen.unmount();
  expect(drafts()).toMatchObject([{ body: TRAM }]);
});

test.each([[["Save"]], [["Back", "Discard"]]])("a draft goes with %j", async (taps) => {
  render(editorOf(undefined));
  type(BODY, TRAM);
  type(BODY, `${TRAM}\n${"la la la\n".repeat(700)}`);
  for (const words of taps) await tap(words);
  expect([drafts(), screen.queryByText("Save")]).toEqual([[], null]);
});

test("the draft of a deleted song keeps that song's details", async () => {
  const basedOn = fillForm("[G]one", { title: "Gone", artist: "The Terns" }, undefined).fields;
  useEditorDrafts.setState({
    old: { songId: null, title: "Gone", body: "[G]one more", edits: {}, basedOn },
  });
  render(editorOf(undefined, { draftId: "old" }));
  await tap("Save");
  const { id } = useSongs.getState().summaries.find(({ title }) => title === "Gone");
  expect(await openSong(id)).toMatchObject({ artist: "The Terns", body: "[G]one more" });
});

test("a bad value gets a message beside its field, and nothing typed is lost", async () => {
  const typed = {
    Key: "X",
    "Tempo (BPM)": "301",
    "Duration (mm:ss)": "3:75",
    "Default capo": "12",
    [BODY]: "é".repeat(52_000),
  };
  render(editorOf(undefined));
  for (const [label, text] of Object.entries(typed)) type(label, text);
  await tap("Save");
  const errors = [
    /Enter a title/,
    /such as G/,
    /20 to 300/,
    /0:10 to 60:00/,
    /0 to 11/,
    /over 100 KB/,
  ];
  expect(errors.filter((error) => !screen.queryByText(error))).toEqual([]);
  expect(Object.keys(typed).map((label) => nativeBox(label).text)).toEqual(Object.values(typed));
  expect(nativeBox("Title").focused).toBe(true);
});

test("Save takes the last keystroke of a long song, and keeps what changed elsewhere meanwhile", async () => {
  const song = await saved(TRAM);
  const body = `${"la la la\n".repeat(700)}{title: Last Line}`;
  render(editorOf(song));
  void changeSong(song.id, { note: "Count in" });
  await settle();
  type(BODY, body);
  await tap("Save");
  expect(await openSong(song.id)).toMatchObject({ title: "Last Line", body, note: "Count in" });
});

test("a typed key is not previewed over other chords, and Save's question quotes the opening ones", async () => {
  render(editorOf(await saved(`${TRAM}\n{key: Bb}\n[Bb]Up [Eb]we [F]go [Gm]now`)));
  type("Key", "A");
  expect(screen.getByTestId("preview-key")).toHaveTextContent("Key: G");
  await tap("Save");
  expect(screen.getByText("The chords move: A D E F♯m")).toBeOnTheScreen();
  expect(screen.getAllByText("No chord moves: G C D Em")).toHaveLength(2);
});

test("a minor key typed on a major song is not offered as a transpose", async () => {
  render(editorOf(await saved(TRAM)));
  type("Key", "Gm");
  await tap("Save");
  expect(screen.getByText("A transpose cannot make a major song minor.")).toBeOnTheScreen();
  expect(screen.queryByText("Play it in Gm")).toBeNull();
});

test.each([
  ["Into both", 80, 80],
  ["Into the copy only", null, 80],
  ["Into this song only", 80, null],
])(
  "a copy plays as its original does, and unsaved edits go %s",
  async (choice, original, copied) => {
    const song = await saved(TRAM);
    rememberForSong(song.id, { transpose: 2, capo: 1 });
    render(editorOf(song));
    expect(screen.getByText("Plays in A")).toBeOnTheScreen();
    type("Tempo (BPM)", "80");
    await tap("Duplicate");
    await tap(choice);
    const [copy] = onDuplicated.mock.lastCall;
    expect(await openSong(song.id)).toMatchObject({ title: "Tram", tempoBpm: original });
    expect(copy).toMatchObject({ title: "Tram (copy)", tempoBpm: copied, body: TRAM });
    expect(perfStateOf(copy.id)).toMatchObject({ transpose: 2, capo: 1 });
  },
);
