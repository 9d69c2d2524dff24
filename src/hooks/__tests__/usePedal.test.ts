import { pedalKeys } from "@modules/pedal-keys";
import { act, renderHook } from "@testing-library/react-native";
import { DEFAULT_MAPPING } from "@/lib/stage/pedalMapping";
import { changeSettings } from "@/stores/settings";
import { usePedal } from "../usePedal";

jest.mock("@modules/pedal-keys", () => {
  const { EventEmitter } = require("expo");
  return { pedalKeys: Object.assign(new EventEmitter(), { take: jest.fn() }) };
});

const press = (key: string) => act(() => pedalKeys.emit("onKey", { key }));
const taken = () => pedalKeys.take.mock.lastCall[0];
const mount = (initialProps) =>
  renderHook(({ onAction, enabled = true }) => usePedal(onAction, enabled), { initialProps });

beforeEach(() => changeSettings(DEFAULT_MAPPING));

test("the phone's keys become actions", () => {
  const onAction = jest.fn();
  mount({ onAction });
  for (const key of ["PageDown", "ArrowRight", "Space", "ArrowUp"]) press(key);
  expect(onAction.mock.calls.flat()).toEqual(["next", "next", "previous"]);
});

test("only mapped keys are taken from the system, and only while they are wanted", () => {
  const onAction = jest.fn();
  const { rerender, unmount } = mount({ onAction });
  act(() => changeSettings({ pedalNext: "Enter", pedalPrev: "1", pedalScroll: "Space" }));
  expect(taken()).toEqual(["Enter", "1", "Space"]);
  rerender({ onAction, enabled: false });
  expect(taken()).toEqual([]);
  press("Enter");
  rerender({ onAction, enabled: true });
  press("Space");
  unmount();
  expect(taken()).toEqual([]);
  expect(onAction.mock.calls.flat()).toEqual(["scroll"]);
});

test("a screen that leaves does not take the keys from one that has arrived", () => {
  const leaving = mount({ onAction: jest.fn() });
  mount({ onAction: jest.fn() });
  leaving.unmount();
  expect(taken()).toContain("PageDown");
});

test("a new handler is used without setting the listener up again", () => {
  const onAction = jest.fn();
  const { rerender } = mount({ onAction: jest.fn() });
  pedalKeys.take.mockClear();
  rerender({ onAction });
  press("PageUp");
  expect(onAction).toHaveBeenCalledWith("previous");
  expect(pedalKeys.take).not.toHaveBeenCalled();
});
