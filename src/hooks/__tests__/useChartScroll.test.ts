import { act, renderHook } from "@testing-library/react-native";
import { layoutFrom, verses } from "@/lib/layout/__tests__/charts";
import { END, START } from "@/lib/stage/bookmark";
import { useChartScroll } from "../useChartScroll";

const HEIGHT = 600;

it("reaches the end of the song before on Android, which scrolls before new content mounts", () => {
  jest.useFakeTimers();
  const [short, long] = [layoutFrom(verses(5)), layoutFrom(verses(20))];
  const { result, rerender } = renderHook(
    ({ layout, opening }) => useChartScroll(layout, HEIGHT, opening),
    { initialProps: { layout: short, opening: { visit: "2", opensAt: START } } },
  );
  const android = { contentHeight: short.height, y: 0 };
  result.current.scroller.view.current = {
    scrollTo: ({ y }) => (android.y = Math.min(y, android.contentHeight - HEIGHT)),
  };

  rerender({ layout: long, opening: { visit: "1", opensAt: END } });
  act(() => jest.advanceTimersByTime(200));
  expect(android.y).toBe(short.height - HEIGHT);

  // The size is reported at the commit, and that frame's commands run before its content is mounted.
  act(() => result.current.handlers.onContentSizeChange());
  android.contentHeight = long.height;
  act(() => jest.advanceTimersByTime(200));
  expect(android.y).toBe(long.height - HEIGHT);
});

function turnedTo(y, layout) {
  jest.useFakeTimers();
  const hook = renderHook((height) => useChartScroll(layout, height), { initialProps: HEIGHT });
  act(() => hook.result.current.jumpTo(y));
  act(() => jest.advanceTimersByTime(200));
  return hook;
}

it("turns from the position that it draws, however the device has rounded it", () => {
  const { scroller, top } = turnedTo(494, layoutFrom(verses(20))).result.current;
  scroller.offset.set(494.33);
  expect([top, scroller.position()]).toEqual([494, 494]);
});

it("returns to the top when the toolbar's going leaves room for the whole chart", () => {
  const layout = layoutFrom(verses(3));
  const { result, rerender } = turnedTo(layout.height - HEIGHT, layout);
  expect(result.current.top).toBeGreaterThan(1);
  rerender(layout.height);
  expect([result.current.top, result.current.scroller.position()]).toEqual([0, 0]);
});
