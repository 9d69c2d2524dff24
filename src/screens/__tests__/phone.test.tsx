/** The whole app on the phone's own code path, which the browser tests do not take. */
import { pedalKeys } from "@modules/pedal-keys";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { putFile } from "@/services/__tests__/fakeFileSystem";
import { fixtureOf } from "@/stores/__tests__/fixtures";
import { App } from "../../../App";

jest.mock("expo-file-system", () => require("@/services/__tests__/fakeFileSystem"));
jest.mock("expo-localization", () => {
  const locales = [{ languageTag: "nl-NL" }, { languageTag: "de-CH" }];
  return { getLocales: () => locales, useLocales: () => locales };
});
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@modules/pedal-keys", () => {
  const { EventEmitter } = require("expo");
  return { pedalKeys: Object.assign(new EventEmitter(), { take: jest.fn() }) };
});

const tap = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));
const chords = () =>
  screen.getAllByTestId("chart-chord").map((chord) => chord.props.children.trim());

jest.useFakeTimers();
jest.setTimeout(120_000);

it("opens a stored songbook in the phone's language, shares a set and plays it by pedal", async () => {
  for (const [path, text] of Object.entries(fixtureOf(1).files)) putFile(`documents/${path}`, text);
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  render(<App />);
  expect(await screen.findByText("朝の坂道", {}, { timeout: 60_000 })).toBeOnTheScreen();

  await tap("Setlists", "tab");
  fireEvent.press(await screen.findByText("Harbour night"), { nativeEvent: {} });
  await tap("Als Text teilen");
  await act(async () => {});
  expect(share.mock.lastCall[0].message).toContain("1. Über den Steg (F)\n2. Paper Lantern (B)");

  await tap("Spielen");
  await screen.findByText("danach: Paper Lantern");
  expect(chords()).toEqual(["F", "B", "C"]);
  await tap("Halbton höher");
  await tap("Halbton höher");
  expect(chords()).toEqual(["G", "C", "D"]);
  await act(async () => pedalKeys.emit("onKey", { key: "PageDown" }));
  expect(screen.getByText("Capo 4 – klingt in B")).toBeOnTheScreen();
  expect(chords()).toEqual(["G", "D", "C"]);

  screen.unmount();
  expect(pedalKeys.take).toHaveBeenLastCalledWith([]);
});
