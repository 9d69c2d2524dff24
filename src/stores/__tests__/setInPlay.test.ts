import { withRequests } from "@/lib/model/sets";
import { addRequest, leaveSet, removeRequest, useSetInPlay } from "../setInPlay";

jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
afterEach(leaveSet);

const queue = () =>
  withRequests(
    [
      { id: "a", songId: "a" },
      { id: "b", songId: "b" },
    ],
    useSetInPlay.getState().requests,
  )
    .map(({ songId }) => songId)
    .join("");

test("a request that is taken back leaves the others in their order", () => {
  const first = addRequest("X", "a");
  addRequest("Y", "a");
  addRequest("Z", addRequest("W", first.id).id);
  expect(queue()).toBe("aYXWZb");
  removeRequest(first.id);
  expect(queue()).toBe("aYWZb");
});
