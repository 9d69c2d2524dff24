import { band, BUS, IN_A, IN_G, Phone, rewriteInA, TRAM } from "./phone";

const TIMING = { leadIn: 4, leadOut: 2, sections: [] };

test("a fix arrives with no question, and my note, order and default capo stay", () => {
  const { leader, me } = band();
  const marks = { note: "I start", order: me.backwards("Tram"), defaultCapo: 3, tags: ["slow"] };
  me.change("Tram", marks);
  leader.retype("Tram", "[C]", "[Am]");
  expect(me.open(leader.send())).toEqual(["Tram updated", "Friday present"]);
  expect(me.song("Tram")).toMatchObject({ ...marks, body: leader.song("Tram").body });
});

test("the leader's note, capo and order arrive on the entry, and my other sets stay", () => {
  const { leader, me } = band();
  me.makeSetlist("Mine", ["Tram"]);
  leader.change("Tram", { note: "Count in", order: leader.backwards("Tram"), defaultCapo: 2 });
  expect(me.open(leader.send())).toEqual(["Tram present", "Friday updated"]);
  expect([me.sounds(), me.sounds("Mine")]).toEqual([["Em D G C D G /2"], [IN_G]]);
  expect([me.setlist().entries[0].note, me.song("Tram").note]).toEqual(["Count in", ""]);
});

test("a set plays as the leader does, although my song is arranged", () => {
  const { leader, me } = band();
  me.change("Tram", { order: me.backwards("Tram"), defaultCapo: 3 });
  expect(me.sounds()).toEqual([IN_G]);
  leader.retype("Tram", /$/, "\n\nBridge:\n[Am]All change");
  me.open(leader.sendSong("Tram"));
  expect(me.sounds()).toEqual(leader.sounds());
});

test("a new song brings its marks, and a known one only a timing where it has none", () => {
  const { leader, me, bassist } = band();
  const marks = { note: "Count in", tags: ["slow"], defaultCapo: 2, timing: TIMING };
  leader.change("Tram", { ...marks, dismissedDoubts: ["key"] });
  bassist.change("Tram", { timing: { ...TIMING, leadIn: 9 } });
  const newcomer = new Phone();
  for (const phone of [me, bassist, newcomer]) phone.open(leader.send());
  expect(newcomer.song("Tram")).toMatchObject({ ...marks, dismissedDoubts: [] });
  expect(newcomer.setlist().entries[0].note).toBe("");
  expect(me.song("Tram")).toMatchObject({ note: "", tags: [], defaultCapo: 0, timing: TIMING });
  expect(bassist.song("Tram").timing.leadIn).toBe(9);
});

test("the leader's note follows the leader, and never grows or comes back from an old file", () => {
  const { leader, me } = band();
  leader.change("Tram", { note: "Count 4" });
  const four = leader.send();
  me.open(four);
  expect(leader.open(me.send())).toEqual(["Tram present", "Friday present"]);
  leader.change("Tram", { note: "Count 8" });
  me.open(leader.send());
  me.open(four);
  expect([me, leader].map((phone) => phone.setlist().entries[0].note)).toEqual(["Count 8", ""]);
});

test("notes that two players made on one version of a set both arrive", () => {
  const { leader, me, bassist } = band();
  leader.change("Tram", { note: "Count in" });
  bassist.change("Tram", { note: "Bass solo" });
  me.open(leader.send());
  expect(me.open(bassist.send())).toEqual(["Tram present", "Friday updated"]);
  expect(me.setlist().entries[0].note).toBe("Count in · Bass solo");
});

test("a song sent alone brings its key and capo, says so, and moves none of my sets", () => {
  const { leader, me } = band();
  me.transpose("Tram", -2);
  me.makeSetlist("Mine", ["Tram"]);
  leader.transpose("Tram", 2);
  leader.intend("Tram", { kind: "pickCapo", fret: 2 });
  expect(me.open(leader.sendSong("Tram"))).toEqual(["Tram updated"]);
  expect([me.sound("Tram"), ...me.sounds("Mine")]).toEqual([
    "A D E A F♯m E /2",
    "F A♯ C F Dm C /0",
  ]);
  expect(me.outcomes[0].changes).toEqual([
    { aspect: "key", mine: "F", theirs: "A" },
    { aspect: "capo", mine: "", theirs: "2" },
  ]);
  me.putBack(me.book.deletedSongs[0]);
  expect(me.sound("Tram")).toBe("F A♯ C F Dm C /0");
});

test.each(["skip", "replace", "keepBoth"])(
  "we play the same chords when the leader names a keyless song Em, and I answer %s",
  (answer) => {
    const { leader, me } = band();
    leader.makeSetlist("Late", ["Bus"]);
    me.open(leader.send("Late"));
    me.nameKey("Bus", "G");
    me.change("Bus", { artist: "Us" });
    leader.nameKey("Bus", "Em");
    leader.change("Bus", { tempoBpm: 80 });
    expect(me.open(leader.send("Late"), answer).filter((line) => line.endsWith("?"))).toEqual([
      "Bus?",
    ]);
    expect(me.sounds("Late")).toEqual(["Em C G D /0"]);
  },
);

test("confirming a guessed key is no edit, and outlasts the leader's fix", () => {
  const { leader, me } = band();
  me.open(leader.sendSong("Bus"));
  const guess = me.key("Bus");
  me.nameKey("Bus", guess);
  leader.retype("Bus", "Late", "Lost");
  expect(me.open(leader.sendSong("Bus"))).toEqual(["Bus updated"]);
  expect(me.song("Bus")).toMatchObject({ key: guess, keyConfirmed: true });
});

test("a set in A is two semitones up on my copy, which is named Em", () => {
  const { leader } = band();
  const me = new Phone();
  me.open(TRAM.replace("we", "they"));
  me.nameKey("Tram", "Em");
  leader.pickKey("Friday", 0, "A");
  expect(me.open(leader.send(), "skip")).toEqual(["Tram?", "Tram kept", "Friday added"]);
  expect(me.sounds()).toEqual([IN_A]);
});

test.each([
  ["a set", (leader) => leader.send()],
  ["a song alone", (leader) => leader.sendSong("Tram")],
])("my copy at +2 plays in A once the leader rewrites it in A, and sends %s", (_, send) => {
  const { leader, me } = band();
  me.makeSetlist("Mine", ["Tram", "Tram"]);
  me.transpose("Tram", 2);
  me.pickKey("Mine", 1, "G");
  rewriteInA(leader);
  expect(me.open(send(leader))).toContain("Tram updated");
  expect([me.sound("Tram"), ...me.sounds("Mine")]).toEqual([IN_A, IN_A, IN_G]);
});

test("another song with the same title is another song", () => {
  const { first } = band();
  const me = new Phone();
  me.open("{title: Tram}\n[F]Sparks along the [Bb]wire tonight");
  expect(me.open(first)).toEqual(["Tram added", "Friday added"]);
  expect([me.titles(), me.sounds()]).toEqual([["Tram", "Tram"], [IN_G]]);
});

test("a song that we both took from one file follows the leader from its first sending", () => {
  const { leader } = band();
  const me = new Phone();
  me.open(TRAM);
  leader.retype("Tram", "[C]", "[Am]", { title: "Slow Tram" });
  expect(me.open(leader.send())).toEqual(["Slow Tram updated", "Friday added"]);
});

describe("a song's own file, imported again", () => {
  test("is the song that an earlier release named after the file", () => {
    const me = new Phone();
    const body =
      "Night Bus\nThe Rails\n\nEm      C\nLate again and far from home\nG        D\nNobody is on the road\n";
    me.open(BUS);
    me.change("Bus", { title: "bus v2", body, descent: undefined });
    expect(me.open({ "bus v2.txt": body })).toEqual(["bus v2 present"]);
  });

  test.each([
    ["present", (me) => me.change("Bus", { durationSec: 200 })],
    ["present", (me) => me.change("Bus", { title: "Night Bus" })],
    ["older", (me) => me.retype("Bus", "[C]", "[Am]")],
  ])("is %s after an edit, and no twin", (result, edit) => {
    const me = new Phone();
    me.open(BUS);
    edit(me);
    const { book } = me;
    me.open(BUS);
    expect([me.outcomes[0].result, me.book]).toEqual([result, book]);
  });
});

describe("a backup", () => {
  test("brings Friday back in A, although Tram has been transposed since", () => {
    const { leader } = band();
    leader.pickKey("Friday", 0, "A");
    const backup = leader.backUp();
    leader.records.setlists.clear();
    leader.transpose("Tram", 2);
    expect(leader.open(backup)).toEqual(["Tram older", "Bus present", "Friday added"]);
    expect([leader.sound("Tram"), ...leader.sounds()]).toEqual([IN_A, IN_A]);
  });

  test("brings my newer marks to my other device, and asks where both have changed", () => {
    const { leader: phone } = band();
    const tablet = new Phone();
    tablet.open(phone.backUp());
    phone.transpose("Tram", 2);
    phone.change("Bus", { note: "Slow" });
    tablet.change("Bus", { note: "Fast" });
    expect(tablet.open(phone.backUp(), "replace")).toEqual([
      "Bus?",
      "Tram updated",
      "Bus replaced",
      "Friday updated",
    ]);
    expect(tablet.asked[0].differences).toEqual([{ aspect: "note", mine: "Fast", theirs: "Slow" }]);
    expect([tablet.sound("Tram"), tablet.song("Bus").note]).toEqual([IN_A, "Slow"]);
  });

  test("leaves a newer Tram in Recently deleted, from where it can be put back", () => {
    const { leader } = band();
    const backup = leader.backUp();
    leader.retype("Tram", /$/, "\n\n[G]One more verse");
    leader.deleteSong("Tram");
    expect(leader.open(backup)).toContain("Tram added");
    leader.putBack(leader.book.deletedSongs[0]);
    expect(leader.song("Tram").body).toContain("One more verse");
    expect(leader.titles()).toEqual(["Bus", "Tram"]);
  });
});

test("keeping a timing, which fills the duration, is no edit of the band's song", () => {
  const { leader, me } = band();
  me.change("Tram", { timing: TIMING, durationSec: 180 });
  for (const [old, fixed] of [
    ["[C]", "[Am]"],
    ["[Am]", "[C]"],
  ]) {
    leader.retype("Tram", old, fixed);
    expect(me.open(leader.send())).toEqual(["Tram updated", "Friday present"]);
  }
  expect(me.song("Tram")).toMatchObject({ timing: TIMING, durationSec: 180 });
  leader.transpose("Tram", 2);
  me.open(leader.sendSong("Tram"));
  expect(me.sound("Tram")).toBe(IN_A);
  leader.open(me.sendSong("Tram"));
  expect(leader.song("Tram")).toMatchObject({ timing: TIMING, durationSec: 180 });
});

test("someone else's backup asks before its transpose moves a set of mine", () => {
  const { leader, me } = band();
  me.makeSetlist("Mine", ["Tram"]);
  leader.transpose("Tram", 2);
  expect(me.open(leader.backUp())).toContain("Tram?");
  expect(me.sounds("Mine")).toEqual([IN_G]);
});
