import { fillForm } from "@/lib/editing/songForm";
import { storedKey, readKey } from "@/lib/music/key";
import { keysInSetlists } from "@/lib/songbook/keysInSetlists";
import { idle, restart } from "@/stores/__tests__/songbookRig";

const TRAM = "{key: G}\n[G]Slow [C]tram [D]going [Em]home";

let app;

/** Saves a song, and returns the function that gives it as the stage now has it. */
async function onStage(body, notation = {}) {
  const { id } = await app.create("Tram", fillForm(body, { title: "Tram" }, undefined).fields);
  await app.openSong(id);
  return (setlistId = null) => {
    const song = app.useSongs.getState().opened.get(id);
    const entry = setlistId && app.findSetlist(setlistId).entries[0];
    const names = { spelling: "key", names: "written", part: "guitar", ...notation };
    return { setlistId, songInKey: app.putSongInKey(song, app.perfStateOf(id), entry, names) };
  };
}

const chordsOf = ({ songInKey }) => app.playedChords(songInKey).join(" ");

async function offer() {
  // The frets are rated in slices, and the rig runs one in each turn of the event loop.
  for (let turn = 0; turn < 20; turn++) await idle();
  return app.useNotices.getState().notices[0]?.action;
}

beforeEach(async () => {
  app = {
    ...(await restart()),
    ...require("../changeKey"),
    ...require("../saveChordChange"),
    ...require("@/hooks/keyWords"),
    ...require("@/lib/chart/songInKey"),
    t: require("@/i18n").i18n.t,
  };
});

test("a step to hard shapes behind a capo offers an easier fret, which moves only when accepted", async () => {
  const target = await onStage(`{capo: 2}\n${TRAM}`);
  const friday = await app.createSetlist("Friday", [target().songInKey.song]);
  app.stepTranspose(target(friday), 1);
  const { label, onPress } = await offer();
  expect([...app.notices(), label(app.t)]).toEqual(["Easier than A♭ shapes:", "Capo 3, G shapes"]);
  expect(chordsOf(target(friday))).toBe("A♭ D♭ E♭ Fm");
  onPress();
  expect(chordsOf(target(friday))).toBe("G C D Em");
  const notes = [target(friday), target()].map(
    ({ songInKey }) => app.keyWords(songInKey, app.t).note,
  );
  expect(notes).toEqual(["Capo 3 – sounds in B♭", "Capo 2 – sounds in A"]);
});

test("no fret is offered for a key that was only passed through, or to a part with no capo", async () => {
  const guitar = await onStage(`{capo: 2}\n${TRAM}`);
  app.stepTranspose(guitar(), 1);
  app.stepTranspose(guitar(), 1);
  expect(await offer()).toBeUndefined();
  app.stepTranspose((await onStage(`{capo: 2}\n${TRAM}`, { part: "sounding" }))(), 1);
  expect(await offer()).toBeUndefined();
});

test("the advice and the header follow a guitar tuned down", async () => {
  const target = await onStage(TRAM, { tunedDown: 1 });
  const note = () => app.keyWords(target().songInKey, app.t).full;
  expect(note()).toBe("Tuned ½ down – sounds in G");
  app.offerCapo(app.pickKey(target(), readKey("A")));
  (await offer()).onPress();
  expect([note(), chordsOf(target())]).toEqual(["Capo 3 – sounds in A · Tuned ½ down", "G C D Em"]);
});

test("the notice of a changed chord goes when the chart is transposed", async () => {
  const target = await onStage(TRAM);
  const edit = { body: TRAM.replace("[D]", "[Em]"), germanNames: false };
  await app.saveChordChange({ before: target().songInKey, edit, from: "D", to: "Em" });
  expect(app.notices()).toEqual(["D is now Em."]);
  app.stepTranspose(target(), 2);
  expect([app.notices(), chordsOf(target())]).toEqual([[], "A D F♯m"]);
});

test("other setlists' keys are listed once each, the last one played first, as they were picked", async () => {
  const target = await onStage(TRAM);
  const { song } = target().songInKey;
  const shows = [
    [null, "C"],
    ["2027-01-08", "Bb"],
    ["2027-06-01", "A"],
    ["2027-03-12", "Bb"],
    ["2027-03-20", null],
  ];
  for (const [date, key] of shows) {
    const id = await app.createSetlist("Show", [song]);
    app.changeSetlist(id, { date });
    if (key) app.pickKey(target(id), readKey(key));
  }
  app.stepTranspose(target(), 1);
  const copy = { song, remembered: app.perfStateOf(song.id) };
  const listed = keysInSetlists(song.id, copy, app.setlists(), "2027-04-01");
  expect(listed.map(({ key, setlist }) => `${storedKey(key)} ${setlist.date}`)).toEqual([
    "Bb 2027-03-12",
    "A 2027-06-01",
    "C null",
  ]);
});
