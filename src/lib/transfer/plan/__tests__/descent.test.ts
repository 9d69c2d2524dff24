import { readFileSync } from "node:fs";
import { band, IN_A, IN_G, Phone } from "./phone";

test("last week's set changes nothing, whoever forwards it and whatever the clocks say", () => {
  const { leader, me, bassist, first } = band();
  leader.now = "2020-01-01T00:00:00.000Z";
  leader.pickKey("Friday", 0, "A");
  expect(me.open(leader.send())).toEqual(["Tram present", "Friday updated"]);
  bassist.change("Tram", { note: "Low E", defaultCapo: 5 });
  for (const phone of [me, leader]) {
    const { book } = phone;
    for (const file of [first, bassist.send()])
      expect(phone.open(file)).toEqual(["Tram present", "Friday older"]);
    expect([phone.book, phone.sounds()]).toEqual([book, [IN_A]]);
  }
});

test("my own sending is older than a transpose that has moved the set since", () => {
  const { leader, first } = band();
  leader.transpose("Tram", 2);
  expect(leader.open(first)).toEqual(["Tram present", "Friday older"]);
  expect(leader.sounds()).toEqual([IN_A]);
});

test.each([
  [{ G: "G#", C: "C#", D: "D#", E: "F" }, "G♯ C♯ D♯ G♯ Fm D♯ /0"],
  [{ G: "D", C: "G", D: "A", E: "B" }, "D G A D Bm A /0"],
])("my own sending is older than chords rewritten as %j and still called G", (names, sound) => {
  const { leader, me, first } = band();
  leader.retype("Tram", /(?<=\[)[GCDE]/g, (name) => names[name], { keyConfirmed: true });
  expect(leader.open(first)).toEqual(["Tram older", "Friday older"]);
  me.open(leader.send());
  expect([leader.sounds(), me.sounds()]).toEqual([[sound], [sound]]);
});

test("naming a song's key is no edit of the sets that play it", () => {
  const { leader, me } = band();
  me.nameKey("Tram", "C");
  leader.pickKey("Friday", 0, "A");
  expect([me.open(leader.send()), me.sounds()]).toEqual([["Tram older", "Friday updated"], [IN_A]]);
});

test("a set that my transpose has moved from the band's key is asked about when it comes again", () => {
  const { leader, me } = band();
  me.transpose("Tram", -2);
  expect(me.setlist().entries[0].pickedKey).toBe("G");
  expect(me.open(leader.send(), "replace")).toEqual(["Friday?", "Tram present", "Friday replaced"]);
  expect([me.sounds(), me.key("Tram")]).toEqual([[IN_G], "F"]);
});

test("a key that goes back to what it was is still newer", () => {
  const { leader, me } = band();
  leader.pickKey("Friday", 0, "A");
  const inA = leader.send();
  me.open(inA);
  leader.pickKey("Friday", 0, "G");
  expect(
    [...me.open(leader.send()), ...me.open(inA)].filter((line) => line.includes("Friday")),
  ).toEqual(["Friday updated", "Friday older"]);
  expect(me.sounds()).toEqual([IN_G]);
});

function twoFixes() {
  const { leader, me, bassist, first } = band();
  leader.retype("Tram", "[C]", "[Am]");
  bassist.retype("Tram", "bell", "bells");
  me.open(leader.send());
  return { leader, me, bassist, first };
}

test("two separate fixes raise a question, which shows the lines", () => {
  const { me, bassist } = twoFixes();
  expect(me.open(bassist.send())).toEqual(["Tram?", "Tram kept", "Friday present"]);
  expect(me.asked[0].differences).toEqual([
    {
      aspect: "text",
      mine: "[G]Slow [Am]down the [D]hill we [G]go",
      theirs: "[G]Slow [C]down the [D]hill we [G]go",
    },
    { aspect: "text", mine: "[Em]Ring the [D]bell", theirs: "[Em]Ring the [D]bells" },
  ]);
});

test("what I replace can be put back, and neither version then overwrites the other unasked", () => {
  const { leader, me, bassist } = twoFixes();
  me.open(bassist.send(), "replace");
  expect(me.song("Tram").body).toBe(bassist.song("Tram").body);
  expect(leader.open(me.send())).toContain("Tram?");
  me.putBack(me.book.deletedSongs.at(-1));
  expect([me.titles(), me.song("Tram").body]).toEqual([["Tram"], leader.song("Tram").body]);
  expect(bassist.open(me.send())).toContain("Tram?");
});

test("a set that I chose over the leader's does not overwrite the leader's unasked", () => {
  const { leader, me, bassist } = band();
  leader.pickKey("Friday", 0, "A");
  bassist.changeSetlist("Friday", { venue: "Barn" });
  me.open(leader.send());
  me.open(bassist.send(), "replace");
  expect(leader.open(me.send())).toContain("Friday?");
});

test("the bassist's improvement updates the leader, and a stale copy then does not", () => {
  const { leader, me, bassist } = band();
  bassist.retype("Tram", "bell", "bells");
  bassist.changeSetlist("Friday", { venue: "Barn" });
  expect(leader.open(bassist.send())).toEqual(["Tram updated", "Friday updated"]);
  expect(leader.open(me.send())).toEqual(["Tram older", "Friday older"]);
  expect(leader.setlist()).toMatchObject({
    venue: "Barn",
    entries: [{ keyOverride: null, capoOverride: null, order: null }],
  });
});

test("an update that the leader takes back is asked about from then on", () => {
  const { leader, bassist } = band();
  bassist.retype("Tram", "bell", "bells");
  leader.open(bassist.send());
  leader.putBack(leader.book.deletedSongs[0]);
  expect([leader.open(bassist.send())[0], bassist.open(leader.send())[0]]).toEqual([
    "Tram?",
    "Tram?",
  ]);
  expect(leader.song("Tram").body).not.toContain("bells");
});

test("a set's question and its summary name the keys and entries that differ", () => {
  const { leader, me, bassist } = band();
  leader.pickKey("Friday", 0, "A");
  leader.addEntry("Friday", "Bus");
  bassist.changeSetlist("Friday", { venue: "Barn" });
  const changes = [
    { aspect: "key", song: "Tram", mine: "G", theirs: "A" },
    { aspect: "item", mine: "", theirs: "Bus" },
  ];
  me.open(leader.send());
  expect(me.outcomes.at(-1).changes).toEqual(changes);
  bassist.open(leader.send(), "replace");
  expect(bassist.asked[0].differences).toEqual([
    { aspect: "venue", mine: "Barn", theirs: "" },
    ...changes,
  ]);
  bassist.putBack(bassist.book.deletedSetlists[0]);
  expect([bassist.setlist().venue, bassist.sounds()]).toEqual(["Barn", [IN_G]]);
});

test("Keep both leaves mine, and one song and one set that follow the leader", () => {
  const { leader, me } = band();
  me.changeSetlist("Friday", { venue: "Barn" });
  me.retype("Tram", "bell", "bells");
  const questions = ["B", "C", "A"].map((key, round) => {
    leader.pickKey("Friday", 0, key);
    leader.change("Tram", { tempoBpm: 80 + round });
    me.open(leader.send(), "keepBoth", "keepBoth");
    return me.asked.length;
  });
  expect(questions).toEqual([2, 0, 0]);
  expect(me.book.setlists.map(({ name }) => name)).toEqual(["Friday", "Friday (2)"]);
  expect([me.titles(), me.sounds(), me.sounds("Friday (2)")]).toEqual([
    ["Tram", "Tram"],
    [IN_G],
    [IN_A],
  ]);
  expect(leader.open(me.send("Friday (2)"))).toEqual(["Tram present", "Friday present"]);
});

test("two versions in one pick leave the newer, in either order", () => {
  const { leader, first } = band();
  leader.pickKey("Friday", 0, "A");
  const second = leader.send();
  for (const [one, other] of [
    [first, second],
    [second, first],
  ]) {
    const me = new Phone();
    me.open({ "a.cho": one, "b.cho": other });
    expect([me.book.setlists.length, me.titles(), me.sounds()]).toEqual([1, ["Tram"], [IN_A]]);
  }
});

test.each([1, 2])("a file of format %i asks wherever it differs", (format) => {
  const file = readFileSync(`src/stores/__tests__/format-${format}-export.cho`, "utf8");
  const me = new Phone();
  me.open(file);
  const { book } = me;
  expect(me.open(file).filter((line) => !line.endsWith(" present"))).toEqual([]);
  expect(me.book).toEqual(book);
  me.retype("Paper Lantern", "Hang", "Lift");
  for (const { id } of book.setlists) me.changeSetlist(id, { venue: "Barn" });
  me.open(file);
  expect(me.asked.map(({ title }) => title)).toEqual([
    "Paper Lantern",
    ...book.setlists.map(({ name }) => name),
  ]);
});
