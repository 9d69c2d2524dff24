import { inLine, timelineFrom, versesText } from "@/lib/stage/timing/__tests__/band";
import { takeTimingOffers } from "@/stores/timingOffers";
import {
  abandonRun,
  beginRun,
  finishRun,
  noteEnd,
  noteMove,
  noteOvershoot,
  noteStart,
  noteTop,
} from "../rehearsal";

const timeline = timelineFrom(versesText(6));
const wait = (seconds) => jest.advanceTimersByTime(1000 * seconds);
const open = (id = "a", atTop = true) =>
  beginRun({ song: { id, timing: null }, timeline: () => timeline }, atTop);
const offered = () =>
  takeTimingOffers().map(({ songId, seconds }) => `${songId} ${Math.round(seconds)}`);

/** Turns to the last page of a song of 126 s, of which `played` have passed. That leaves 44 s. */
function playToLastPage(played = 0) {
  wait(50 - played);
  noteMove(inLine(8), false);
  wait(32);
  noteMove(inLine(16), false);
  noteEnd();
}

beforeEach(() => {
  jest.useFakeTimers();
  open();
  noteStart();
});

test("the offer comes by itself when the song is likely to be over, and no sooner", () => {
  playToLastPage();
  wait(43);
  expect(offered()).toEqual([]);
  wait(2);
  expect(offered()).toEqual(["a 126"]);
});

test("each song of a set is offered once, by its latest run", () => {
  for (const [id, lastPage] of [
    ["a", 40],
    ["b", 50],
    ["a", 60],
  ]) {
    open(id);
    noteStart();
    playToLastPage();
    wait(lastPage);
    finishRun();
  }
  expect(offered()).toEqual(["b 132", "a 142"]);
});

test("a slip that is taken back to the top keeps the clock running", () => {
  wait(5);
  noteMove(inLine(8), false);
  wait(1);
  noteTop();
  playToLastPage(6);
  wait(45);
  expect(offered()).toEqual(["a 126"]);
});

test("starting again from the top is a new run, whose start is estimated", () => {
  wait(50);
  noteMove(inLine(8), false);
  wait(20);
  noteTop();
  playToLastPage();
  wait(45);
  expect(offered()).toEqual(["a 114"]);
});

test.each([
  ["leaving the app", () => [playToLastPage(), abandonRun()]],
  ["opening the song part of the way through", () => [open("a", false), playToLastPage()]],
  ["a flick past unread lines", () => [playToLastPage(), noteOvershoot(true)]],
  ["stopping before the last page", () => [wait(50), noteMove(inLine(8), false)]],
])("%s offers nothing", (_, play) => {
  play();
  wait(60);
  finishRun();
  expect(offered()).toEqual([]);
});
