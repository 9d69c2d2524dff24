import { fireEvent, render, screen } from "@testing-library/react-native";
import "@/i18n";
import { chartOf, putSongInKey } from "@/lib/chart/songInKey";
import { UNTOUCHED } from "@/lib/model/perfState";
import { BLANK_DETAILS } from "@/lib/model/song";
import { HowToPlay } from "../HowToPlay";

jest.mock("expo-file-system", () => require("@/services/__tests__/fakeFileSystem"));

function holdFirstChord(body, tunedDown = 0) {
  const notation = { spelling: "key", names: "written", part: "guitar", tunedDown };
  const songInKey = putSongInKey({ ...BLANK_DETAILS, body }, UNTOUCHED, null, notation);
  const [shape] = chartOf(songInKey).symbols.flatMap(({ chordShapes }) => chordShapes);
  render(<HowToPlay songInKey={songInKey} chordShape={shape} capo={0} />);
}

/** The first diagram's frets, such as "x32010", read from what a screen reader would say. */
function firstFrets() {
  const { props } = screen.getAllByLabelText(/^Fingering/)[0];
  const strings = [
    ...(props["aria-label"] ?? props.accessibilityLabel).matchAll(/String \d: (?:fret )?(\w+)/g),
  ];
  return strings.map(([, held]) => ({ muted: "x", open: "0" })[held] ?? held).join("");
}

test.each(["C7M", "CΔ7", "Domaj7"])("%s finds the diagram of Cmaj7", (name) => {
  holdFirstChord(`[${name}]Low tide`);
  expect(firstFrets()).toBe("x32000");
});

test("a name with two meanings offers both", () => {
  holdFirstChord("[C9]Lanterns");
  expect(firstFrets()).toBe("x32333");
  fireEvent.press(screen.getByText("add9"));
  expect(firstFrets()).toBe("x32030");
});

test("the song's own fingering comes first", () => {
  holdFirstChord("{define: G base-fret 1 frets 3 2 0 0 3 3}\n[G]Lanterns");
  expect(firstFrets()).toBe("320033");
  expect(screen.getByText("From this song")).toBeOnTheScreen();
});

test("a chord that is not understood says so, and shows no other", () => {
  holdFirstChord("[C8]Lanterns");
  expect(screen.getByText("There is no guitar diagram for C8.")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Fingering/)).toBeNull();
});

test("a guitar tuned down gets the raised shape, and is told what it sounds as", () => {
  holdFirstChord("[D]Lanterns", 2);
  expect(firstFrets()).toBe("022100");
  expect(screen.getByText("Tuned 1 down: sounds as D")).toBeOnTheScreen();
});
