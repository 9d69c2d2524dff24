import { hasOverlongTag, retagged, tidyTags } from "@/lib/model/tags";
import { songsTagged, suggestTags, tagsInUse } from "../tagsInUse";

const SONGS = [
  { tags: ["Wedding", "slow"] },
  { tags: ["wedding"] },
  { tags: ["folk"] },
  { tags: [] },
];

it("reads a typed list, with each tag once", () => {
  expect(tidyTags([" Slow  dance,, slow dance; folk", "祭り、バラード"])).toEqual([
    "Slow dance",
    "folk",
    "祭り",
    "バラード",
  ]);
});

it("cuts a tag to the length that is stored, and can say so", () => {
  expect(tidyTags(["x".repeat(41)])).toEqual(["x".repeat(40)]);
  expect(["x".repeat(41), `${"x".repeat(40)}, y`].map(hasOverlongTag)).toEqual([true, false]);
});

it("counts a tag in any case, and lists the most used first", () => {
  expect(tagsInUse(SONGS).map(({ name, count }) => `${name} ${count}`)).toEqual([
    "Wedding 2",
    "folk 1",
    "slow 1",
  ]);
});

it("narrows the list with each chosen tag", () => {
  expect(songsTagged(SONGS, ["wedding"])).toEqual(SONGS.slice(0, 2));
  expect(songsTagged(SONGS, ["wedding", "slow"])).toEqual(SONGS.slice(0, 1));
});

it("adds and removes tags, and leaves the others as they are spelt", () => {
  expect(
    retagged(["Wedding", "Slow"], { added: ["wedding", "folk"], removedIds: ["slow"] }),
  ).toEqual(["Wedding", "folk"]);
});

it("offers the songbook's other tags, or completes the one being typed", () => {
  const offered = (tags) =>
    suggestTags(tagsInUse(SONGS), tags).map(({ tagsWithIt }) => tagsWithIt.join());
  expect(offered(["slow"])).toEqual(["slow,Wedding", "slow,folk"]);
  expect(offered(["slow", "wed"])).toEqual(["slow,Wedding"]);
});
