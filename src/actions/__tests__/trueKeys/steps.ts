import fc from "fast-check";
import { chartOf } from "@/lib/chart/songInKey";
import { changeChord, chordToChange } from "@/lib/editing/changeChord";
import { answerConflict, answersTo, findKeyConflict } from "@/lib/editing/keyConflict";
import { fillForm } from "@/lib/editing/songForm";
import { newestFirst } from "@/lib/model/deleted";
import { usualKey } from "@/lib/music/key";
import { idOf, open, PLACES, showNamed, SHOWS } from "./player";
import { noteName, pitchNamed, pitchOfText, SONGS, songText, wrap, writtenChords } from "./texts";

/*
 * Each step does what a screen does, through `band.act`, and says what it has asked for by changing
 * `heard`: its song's pitch, capo and drift in each place. Whatever it leaves must not change. A value
 * that it deletes is the app's to choose.
 */

const everywhere = (heard) => Object.values(heard);
const songOf = (app, title) => app.openSong(idOf(app, title));

/** A transpose from Songs moves every place, and offers to keep the keys of the coming shows. */
async function moveKey(band, heard, { place, title, agrees }, by, change) {
  const moved = place === "Songs" ? everywhere(heard) : [heard[place]];
  for (const one of moved) {
    one.pitch = wrap(one.pitch + by);
    one.drift = place === "Songs" && one.ownKey ? wrap(one.drift - by) : 0;
  }
  const drifted = ["Friday", "Undated"].filter(
    (show) => place === "Songs" && showNamed(band.app, show) && heard[show].drift !== 0,
  );
  const keeps = agrees && drifted.length > 0;
  await band.act(
    async (app) => change(app, await open(app, place, title)),
    ...(keeps ? [(app) => app.pressNotice(/picked for/)] : []),
  );
  for (const show of keeps ? drifted : [])
    Object.assign(heard[show], { pitch: wrap(heard[show].pitch + heard[show].drift), drift: 0 });
}

/** Saves as the editor does. A place with a key of its own keeps it, and the others follow Songs. */
async function edit(band, heard, { title, answer }, body, edits) {
  const saved = await songOf(band.app, title);
  const { fields } = fillForm(body ?? saved.body, edits, saved);
  const conflict = findKeyConflict(fields, saved);
  const given = conflict && (answersTo(conflict).includes(answer) ? answer : "rename");
  const form = conflict ? answerConflict(fields, conflict, given) : { fields };
  await band.act((app) => app.saveEdit({ saved, draftId: "draft" }, form));
  const asWritten = pitchOfText(fields);
  const asked = {
    transpose: conflict && wrap(asWritten + conflict.fieldKey.pitch - conflict.chordsKey.pitch),
    keep: asWritten,
  }[given];
  const pitch = asked ?? (asWritten === pitchOfText(saved) ? heard.Songs.pitch : asWritten);
  for (const one of everywhere(heard)) {
    if (!one.ownKey) one.pitch = pitch;
    if (!one.ownCapo && fields.defaultCapo !== saved.defaultCapo) one.capo = fields.defaultCapo;
  }
}

export const OWN_STEPS = {
  transpose(band, heard, step) {
    const by = step.agrees ? 1 : -1;
    const { transpose } = band.app.perfStateOf(idOf(band.app, step.title));
    const atLimit = step.place === "Songs" && transpose === 11 * by;
    return moveKey(band, heard, step, atLimit ? 0 : by, (app, on) => app.stepTranspose(on, by));
  },
  pickKey(band, heard, step) {
    const { key } = heard[step.place];
    return moveKey(band, heard, step, step.number - pitchNamed(key), (app, on) =>
      app.pickKey(on, usualKey(step.number, key.includes("m"))),
    );
  },
  pickCapo(band, heard, { place, title, number }) {
    const moved = place === "Songs" ? everywhere(heard).filter((one) => !one.ownCapo) : [];
    for (const one of [heard[place], ...moved]) one.capo = number;
    return band.act(async (app) => app.pickCapo(await open(app, place, title), number));
  },
  async followSong(band, heard, { place, title }) {
    heard[place] = { ...heard.Songs };
    if (place !== "Songs")
      await band.act(async (app) => app.followSong(await open(app, place, title)));
  },
  nameKey: (band, _, { title, number, agrees }) =>
    band.act((app) => app.nameKey(idOf(app, title), usualKey(number, agrees))),
  async confirmGuess(band, _, { title }) {
    const { original } = (await open(band.app, "Songs", title)).songInKey.keyAndCapo;
    await band.act((app) => app.nameKey(idOf(app, title), original));
  },
  typeKey: (band, heard, step) =>
    edit(band, heard, step, null, { key: noteName(step.number) + (step.agrees ? "" : "m") }),
  async rewrite(band, heard, step) {
    const german = step.title === "German";
    const chords = writtenChords(await songOf(band.app, step.title));
    const body = songText(chords, { ...step.header, by: step.number, german });
    await edit(band, heard, step, body, { germanNames: german });
  },
  async changeReading(band, heard, step) {
    const isShapes = (await songOf(band.app, step.title)).writtenChords === "shapes";
    await edit(band, heard, step, null, { writtenChords: isShapes ? "sounding" : "shapes" });
  },
  /** Reads the German song's bare B the other way, which moves that chord alone. */
  async changeNames(band) {
    const saved = await songOf(band.app, "German");
    const form = fillForm(saved.body, { germanNames: !saved.germanNames }, saved);
    if (pitchOfText(form.fields) === pitchOfText(saved))
      await band.act((app) => app.saveEdit({ saved, draftId: "draft" }, form));
  },
  async editTempo(band, heard, step) {
    await edit(band, heard, { ...step, answer: "rename" }, null, {
      tempoBpm: `${90 + step.number}`,
    });
    for (const one of everywhere(heard)) one.named = one.key;
  },
  /** Makes the third chord the same as the second. */
  async changeChord(band, heard, { place, title }) {
    const before = (await open(band.app, place, title)).songInKey;
    const chart = chartOf(before);
    const chordAt = (segment) => chordToChange(before, chart, { line: 0, segment, chord: 0 });
    const change = { before, edit: changeChord(before.song, chordAt(2), chordAt(1).name, false) };
    await band.act((app) => app.saveChordChange(change));
    const chords = writtenChords(before.song);
    expect(writtenChords(await songOf(band.app, title))).toEqual(chords.with(2, chords[1]));
    for (const one of everywhere(heard)) one.named = one.key;
  },
  changeInstrument: (band, _, { part, number }) =>
    band.act((app) => app.changeSettings({ part, tunedDown: number % 3 })),
  /** Called in a set that has it, the song is that entry. In any other it starts as in Songs. */
  async request(band, heard, { title }) {
    const { entries } = showNamed(band.app, "Friday") ?? {};
    if (!entries || heard.Request) return;
    const id = idOf(band.app, title);
    const others = entries.filter(({ songId }) => songId !== id);
    expect(entries).toContain(band.app.addRequest(entries, others[0].id, id, "next"));
    heard.Request = { ...heard.Songs };
    await band.act((app) => app.addRequest(others, others[0].id, id, "next"));
  },
  deleteSong: (band, _, { title, agrees }) =>
    band.act(
      (app) => app.deleteSongs([idOf(app, title)]),
      async (app) =>
        agrees
          ? app.pressNotice(/was deleted/)
          : app.putBack((await app.deleted()).find((item) => !item.replaced && item.song)),
    ),
  /** Deletes a setlist, or puts it back. */
  toggleShow(band, _, { number }) {
    const name = Object.keys(SHOWS)[number % 3];
    return band.act(async (app) => {
      const gone = newestFirst(await app.deleted()).find(
        (one) => !one.replaced && one.setlist?.name === name,
      );
      const show = showNamed(app, name);
      await (show ? app.deleteSetlist(show.id) : gone && app.putBack(gone));
    });
  },
};

/** What the steps choose from. */
export const choices = {
  title: fc.constantFrom(...Object.keys(SONGS)),
  place: fc.constantFrom("Songs", "Friday", ...PLACES),
  number: fc.nat(11),
  agrees: fc.boolean(),
  answer: fc.constantFrom("transpose", "rename", "keep"),
  part: fc.constantFrom("guitar", "both", "sounding", "bb", "eb"),
  header: fc.record({
    namesKey: fc.boolean(),
    capo: fc.constantFrom(0, 2),
    transpose: fc.constantFrom(0, 0, 3),
  }),
};

export const ownStep = fc.record({ name: fc.constantFrom(...Object.keys(OWN_STEPS)), ...choices });
