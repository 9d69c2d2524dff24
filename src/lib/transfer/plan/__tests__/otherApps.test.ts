import { openSongOf, songbookProOf, zipOf } from "../../__tests__/madeFiles";
import { Phone } from "./phone";

const TRAM = openSongOf(".G    C    D\n Slow tram home", "<key>G</key>");
const OTHER_TRAM = openSongOf(".F      Bb\n Sparks along", "<key>F</key>");
const SET = `<?xml version="1.0" encoding="UTF-8"?>
<set name="Church__2027-03-14 Morning">
  <slide_groups>
    <slide_group name="tram v2" type="song" path="Band/" prefKey="A"/>
    <slide_group name="# Note # - Welcome" type="custom"><title>Welcome</title><slides/></slide_group>
    <slide_group name="Ferry" type="song" path="/" prefKey="D"/>
    <slide_group name="tram v2" type="song" path="Band/"/>
  </slide_groups>
</set>`;
const SONGS = { "Songs/Old/tram v2": OTHER_TRAM, "Songs/Band/tram v2": TRAM };
const NAME = "Church: 2027-03-14 Morning";

describe("an OpenSong set", () => {
  test.each([
    ["in one ZIP with its songs", [{ "all.zip": zipOf({ "Sets/Morning": SET, ...SONGS }) }]],
    ["picked with its song", [{ "Morning.osts": SET, "tram v2.ost": TRAM }]],
    ["imported after its songs", [{ "songs.osb": zipOf(SONGS) }, { "Morning.osts": SET }]],
  ])("%s becomes a setlist, once", (_, imports) => {
    const me = new Phone();
    for (const files of imports) me.open(files);
    expect(me.outcomes.at(-1)).toMatchObject({ result: "added", gaps: ["Ferry"] });
    expect(me.sounds(NAME)).toEqual(["A D E /0", "no Ferry", "G C D /0"]);
    expect(me.setlist(NAME)).toMatchObject({
      date: "2027-03-14",
      entries: [{}, { kind: "break", name: "Welcome" }, {}, {}],
    });
    const { book } = me;
    for (const files of imports) me.open(files);
    expect([me.asked, me.book]).toEqual([[], book]);
  });

  test("plays a missing song in its key once that is imported", () => {
    const me = new Phone();
    me.open({ Morning: SET, "tram v2": TRAM });
    me.open("{title: Ferry}\n{key: C}\n[C]Over the [F]water");
    expect(me.sounds(NAME)[1]).toBe("D G /0");
    expect(me.open({ Morning: SET })).toEqual([`${NAME} present`]);
  });
});

test("SongbookPro's songs and sets come in once, each set with its own file's songs", () => {
  const fileOf = (name) =>
    songbookProOf(
      [
        { name, KeyShift: 2 },
        { name: `${name} scan`, type: 2 },
      ],
      [
        {
          name: `${name} night`,
          contents: [
            { SongId: 1, keyOfset: 4 },
            { SongId: 2, Order: 1 },
          ],
        },
      ],
    );
  const files = { "all.zip": zipOf({ "a.sbp": fileOf("Tram"), "b.sbp": fileOf("Bus") }) };
  const me = new Phone();
  me.open(files);
  expect(me.book.setlists.map(({ entries }) => me.song(entries[0].songId).title)).toEqual([
    "Tram",
    "Bus",
  ]);
  expect([me.sound("Bus"), ...me.sounds("Bus night")]).toEqual([
    "A E /0",
    "B F♯ /0",
    "no Bus scan",
  ]);
  const { book } = me;
  me.open(files);
  expect([me.asked, me.book]).toEqual([[], book]);
});
