import { renderHook } from "@testing-library/react-native";
import { useTapGuard } from "@/stores/tapGuard";
import { showToolbar, useStage } from "../stageStore";
import { useChartGestures } from "../useChartGestures";

jest.useFakeTimers();

function chartGestures() {
  const { result } = renderHook(() =>
    useChartGestures({ attached: true, inColumns: false, onTap: () => false }),
  );
  result.current.initialize();
  result.current.prepare();
  return result.current.toGestureArray();
}

/** How far two fingers move, in touch slops, before Android starts a gesture. Its scroll view takes them after one. */
function slopsToStart({ handlerName, config }) {
  if (handlerName === "PinchGestureHandler") return 3;
  const takesTwo = handlerName === "PanGestureHandler" && (config.maxPointers ?? 10) >= 2;
  return takesTwo ? (config.minDist ?? 8) / 8 : Infinity;
}

it("takes two fingers from Android's scroll view with a gesture that lets the pinch go on", () => {
  const gestures = chartGestures();
  const pinch = gestures.find(({ handlerName }) => handlerName === "PinchGestureHandler");
  const first = gestures.find((gesture) => slopsToStart(gesture) < 1);
  expect(first.config.simultaneousWith).toContain(pinch);
  expect(first.config.minPointers).toBe(2);
});

it("gives the second tap of a double tap to the chart, and not to the toolbar that came up", () => {
  showToolbar(false);
  const tap = chartGestures().find(({ handlerName }) => handlerName === "TapGestureHandler");
  tap.handlers.onEnd({ absoluteX: 200, absoluteY: 760 }, true);
  expect(useStage.getState().toolbarShown).toBe(true);
  expect(useTapGuard.getState().spot).toEqual({ x: 200, y: 760 });
  useTapGuard.getState().onTap();
  expect(useStage.getState().toolbarShown).toBe(false);
});
