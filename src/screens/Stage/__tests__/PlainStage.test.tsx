import { pedalKeys } from "@modules/pedal-keys";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { OrPlainStage } from "../PlainStage";

jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));
jest.mock("expo-file-system", () => require("@/services/__tests__/fakeFileSystem"));
jest.mock("@modules/pedal-keys", () => {
  const { EventEmitter } = require("expo");
  return { pedalKeys: Object.assign(new EventEmitter(), { take: jest.fn() }) };
});
jest.useFakeTimers();

function Chart({ body }) {
  if (body === "[G]Broken") throw new Error("This chart cannot be drawn.");
  return <Text>drawn</Text>;
}

it("shows the text of a chart that cannot be drawn, pages it by pedal, and goes on with the set", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const step = jest.fn();
  const stage = (body) => (
    <OrPlainStage song={{ title: "Tram", body }} queue={{ visit: body, step }}>
      <Chart body={body} />
    </OrPlainStage>
  );
  render(stage("[G]Broken"));
  expect(screen.getByText("[G]Broken")).toBeOnTheScreen();
  const text = screen.getByTestId("plain-chart");
  fireEvent(text, "layout", { nativeEvent: { layout: { height: 600 } } });
  fireEvent(text, "contentSizeChange", 390, 1500);

  const songChanges = [1, 2, 3].map(() => {
    act(() => pedalKeys.emit("onKey", { key: "PageDown" }));
    act(() => jest.advanceTimersByTime(2000));
    return step.mock.calls.length;
  });
  expect(songChanges).toEqual([0, 0, 1]);
  screen.rerender(stage("[G]Whole"));
  expect(screen.getByText("drawn")).toBeOnTheScreen();
});
