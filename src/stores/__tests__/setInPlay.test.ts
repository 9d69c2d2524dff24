import { plainEntry } from "@/lib/model/setlist";
import { queueOf } from "@/lib/stage/setQueue";
import { addRequest, leaveSet, moveRequestBefore, removeRequest, useSetInPlay } from "../setInPlay";

jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
afterEach(leaveSet);

/** Each entry's id is its song's. Capitals are songs that the setlist lacks. */
const SET = [..."abcd"].map((id) => ({ ...plainEntry(id, id), keyOverride: "A", note: id }));
const tonight = () => queueOf(SET, useSetInPlay.getState());
const order = () =>
  tonight()
    .map(({ songId }) => songId)
    .join("");
const call = (songId, onStage = "a", when = "next") => addRequest(SET, onStage, songId, when);

test("requests play in the order asked, and one to play now goes before them", () => {
  const first = call("X");
  call("Y");
  call("Z", first.id);
  expect(order()).toBe("aXYZbcd");
  call("W", "a", "now");
  expect(order()).toBe("aWXYZbcd");
});

test.each([
  ["d", "a", "adbc"],
  ["b", "a", "abcd"],
  ["a", "c", "bcad"],
  ["a", "d", "bcda"],
])("%s, called during %s, is the setlist's own entry: %s", (songId, onStage, expected) => {
  expect(call(songId, onStage)).toBe(SET.find(({ id }) => id === songId));
  expect(order()).toBe(expected);
  expect(useSetInPlay.getState().requests).toEqual([]);
});

test("a song that was next anyway still plays before a later request", () => {
  call("b");
  call("X");
  expect(order()).toBe("abXcd");
});

test("the song on stage is played again as its entry has it", () => {
  expect(call("a", "a", "now")).toBe(SET[0]);
  expect(call("a")).toMatchObject({ keyOverride: "A", note: "a" });
  expect(order()).toBe("aabcd");
});

test("a request that is taken back leaves the others in order, and an entry in its own place", () => {
  const [first] = ["X", "d", "Y"].map((songId) => call(songId));
  removeRequest("d");
  expect(order()).toBe("aXYbcd");
  removeRequest(first.id);
  expect(order()).toBe("aYbcd");
});

test.each([
  ["a", "Xabcd"],
  ["c", "abXcd"],
])("the set can come back to %s after a request", (interrupted, expected) => {
  moveRequestBefore(SET, call("X", interrupted, "now").id, interrupted);
  expect(order()).toBe(expected);
});
