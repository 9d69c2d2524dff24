import { band, IN_A, IN_G, Phone } from "./phone";

const PASTED = ["One", "Two", "Three"].map((title) => `{title: ${title}}\n[C]Words of ${title}\n`);
const ALL = ["Tram added", "Bus added", "Friday added"];

describe.each([
  ["a backup", (phone) => phone.backUp()],
  ["a sent set", (phone) => phone.send()],
])("%s that is edited by hand", (_, write) => {
  const { leader } = band();
  leader.addEntry("Friday", "Bus");
  leader.addEntry("Friday", "Tram");
  leader.pickKey("Friday", 2, "A");
  leader.change("Bus", { note: "Slow" });
  const file = write(leader);
  const [, BUS_SOUND] = leader.sounds();

  test.each([
    ["first", /^.*?\{new_song\}\n/s, ["no Tram", BUS_SOUND, "no Tram"]],
    ["last", /\{new_song\}.*/s, [IN_G, "no Bus", IN_A]],
  ])("gives its set without its %s song, names the gap, and fills it later", (__, song, sounds) => {
    const me = new Phone();
    expect(me.open(file.replace(song, ""))).toContain("Friday added");
    expect(me.sounds()).toEqual(sounds);
    expect(sounds).toContain(`no ${me.outcomes.at(-1).gaps}`);
    me.open(file);
    expect([me.asked, me.sounds()]).toEqual([[], leader.sounds()]);
  });

  test("keeps a gap's pitch when its song arrives named Em", () => {
    const [me, bassist] = [new Phone(), new Phone()];
    me.open(file.replace(/^.*?\{new_song\}\n/s, ""));
    bassist.open(file);
    bassist.nameKey("Tram", "Em");
    me.open(bassist.sendSong("Tram"));
    expect(me.sounds()).toEqual(leader.sounds());
  });

  test("plays my own copy of a song that was deleted from it", () => {
    const me = new Phone();
    me.open(leader.sendSong("Tram"));
    me.open(file.replace(/^.*?\{new_song\}\n/s, ""));
    expect([me.outcomes.at(-1).gaps, me.sounds()]).toEqual([[], leader.sounds()]);
  });

  test.each([
    ["at the top", `${PASTED.join("{new_song}\n").padEnd(9000, "\n")}{new_song}\n${file}`],
    ["at the top with no {new_song}", PASTED.join("") + file],
    ["after a song with no {new_song}", file.replace("{new_song}", `${PASTED.join("")}{new_song}`)],
    [
      "before a song with no {new_song}",
      file.replace("{new_song}\n", `{new_song}\n${PASTED.join("")}`),
    ],
    ["in the place of {new_song}", file.replace("{new_song}\n", PASTED.join(""))],
    ["at the end with no {new_song}", file + PASTED.join("")],
  ])("gives all that it held, and three songs pasted %s", (__, edited) => {
    const me = new Phone();
    expect(me.open(edited).sort()).toEqual(
      [...ALL, "One added", "Two added", "Three added"].sort(),
    );
    expect([me.sounds(), me.song("Bus").note]).toEqual([leader.sounds(), "Slow"]);
    expect(me.song("Tram").body).toBe(leader.song("Tram").body);
  });

  test.each([
    ["a capo under the key", /^\{key: G\}/m, "{key: G}\n{capo: 2}"],
    ["a capo in its text", /^Verse:/m, "{capo: 2}\nVerse:"],
    ["a capo in words", /^\{key: G\}/m, "{key: G}\nCapo 3"],
    ["the key named Em", /^\{key: G\}/m, "{key: Em}"],
    ["a key that does not fit", /^\{key: G\}/m, "{key: Ab}"],
    ["no key", /^\{key: G\}\n/m, ""],
    [
      "other chords and their key",
      /(?<=\[|key: )[GCDE]/g,
      (name) => ({ G: "A", C: "D", D: "E", E: "F#" })[name],
    ],
  ])(
    "reads %s as any ChordPro file would, and keeps that against the original",
    (__, old, typed) => {
      const edited = file.replace(old, typed);
      const [plain, fresh, me] = [new Phone(), new Phone(), new Phone()];
      plain.open(edited.replace(/^\{x_songbook.*\n/gm, ""));
      fresh.open(edited);
      for (const each of [file, edited, file]) me.open(each);
      for (const phone of [fresh, me]) {
        const [entry] = phone.setlist().entries;
        expect([phone.key("Tram"), phone.sound("Tram")]).toEqual([
          plain.key("Tram"),
          plain.sound("Tram"),
        ]);
        expect([phone.key("Tram", entry), phone.sounds()[0]]).toEqual([
          plain.key("Tram"),
          plain.sound("Tram"),
        ]);
        expect(phone.sounds()[2]).toMatch(/^A D E A/);
      }
    },
  );

  test.each(["{comment: Softly}", "{time: 6/8}", "Intro: [G] [D]", "# from Ann"])(
    "gives the same song with %s under its key",
    (line) => {
      const me = new Phone();
      me.open(file);
      const edited = file.replace(/^\{key: G\}/m, `{key: G}\n${line}`);
      expect(me.open(edited)).toEqual(["Tram updated", "Bus present", "Friday present"]);
      expect(me.song("Tram").body).toContain(line);
      expect(me.key("Tram")).toBe("G");
    },
  );

  test.each([
    ["a space after each line", (text) => text.replaceAll("\n", " \n")],
    ["Windows line ends", (text) => text.replaceAll("\n", "\r\n")],
    ["old Mac line ends", (text) => text.replaceAll("\n", "\r")],
    ["all of it pasted twice", (text) => text + text],
    ["all of it pasted twice, with a gap", (text) => `${text}\n{new_song}\n\n${text}`],
    ["no last line end", (text) => text.trimEnd()],
  ])("is the same with %s", (__, edit) => {
    const me = new Phone();
    expect(me.open(edit(file))).toEqual(ALL);
    expect(me.open(file)).toEqual(["Tram present", "Bus present", "Friday present"]);
    expect(me.sounds()).toEqual(leader.sounds());
  });

  test("keeps a fixed chord when the original is opened afterwards", () => {
    const me = new Phone();
    me.open(file.replace("[C]down", "[Am]down"));
    expect(me.open(file)).toEqual(["Tram older", "Bus present", "Friday present"]);
    expect(me.sound("Tram")).toBe("G Am D G Em D /0");
  });

  test("says that 2027-02-30 is no day, and gives the set without a date", () => {
    const me = new Phone();
    const edited = file.replace("date%22%3Anull", "date%22%3A%222027-02-30%22");
    expect(me.open(edited)).toEqual(["Friday impossibleDate", ...ALL]);
    expect(me.book.setlists).toMatchObject([{ date: null }]);
  });
});

test("a gap keeps its pitch when its song is sent alone with a transpose", () => {
  const [{ leader }, me] = [band(), new Phone()];
  leader.addEntry("Friday", "Bus");
  leader.transpose("Tram", 2);
  me.open(leader.send().replace(/^.*?\{new_song\}\n/s, ""));
  me.open(leader.sendSong("Tram"));
  expect([me.sound("Tram"), me.sounds()]).toEqual([IN_A, leader.sounds()]);
});
