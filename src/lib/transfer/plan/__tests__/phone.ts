import { randomUUID } from "node:crypto";
import * as v from "valibot";
import { applyKeyIntent } from "@/lib/chart/keyIntent";
import { withText } from "@/lib/chart/reading";
import { chartOf, putSongInKey } from "@/lib/chart/songInKey";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { KINDS, putRemembered, putSetlist, putSong } from "@/lib/model/change";
import { aliasesOf } from "@/lib/model/descent";
import { UNTOUCHED } from "@/lib/model/perfState";
import { plainEntry, setlistSchema, songEntries } from "@/lib/model/setlist";
import { songSchema } from "@/lib/model/song";
import { changeEntries, entriesOf } from "@/lib/model/songbook";
import { readKey, storedKey } from "@/lib/music/key";
import { deletingSongs } from "@/lib/songbook/deleted";
import { puttingBackSetlist, puttingBackSong } from "@/lib/songbook/puttingBack";
import { chartText } from "../../../../../scripts/chartText";
import { importFile } from "../../importFile";
import { planBackup, planSentSetlist, planSentSongs } from "../../planExport";
import { exportSong, writeExport } from "../../writeExport";
import { createPacker } from "../parcels";
import { planImport, songsToRead } from "../planImport";

export const TRAM =
  "{title: Tram}\n{key: G}\nVerse:\n[G]Slow [C]down the [D]hill we [G]go\n\nChorus:\n[Em]Ring the [D]bell";
export const BUS = "{title: Bus}\n[Em]Late [C]again and [G]far from [D]home";

const SCHEMAS = { [KINDS.song]: songSchema, [KINDS.setlist]: setlistSchema };
const notationFor = (part) => ({ spelling: "sharp", names: "letters", part, tunedDown: 0 });

/** One install in memory, which changes only by the app's own pure plans. */
export class Phone {
  records = Object.fromEntries(Object.values(KINDS).map((kind) => [kind, new Map()]));
  /** What the last import asked, and its summary. */
  asked = [];
  outcomes = [];

  constructor(now = "2027-03-01T12:00:00.000Z") {
    this.now = now;
  }

  get book() {
    const all = (kind) => [...this.records[kind].values()];
    return {
      songs: new Map(this.records[KINDS.song]),
      remembered: Object.fromEntries(this.records[KINDS.remembered]),
      setlists: all(KINDS.setlist),
      deletedSongs: all(KINDS.deletedSong),
      deletedSetlists: all(KINDS.deletedSetlist),
      requests: [],
    };
  }

  apply(change) {
    for (const { kind, id, value } of change) {
      if (value === undefined) this.records[kind].delete(id);
      else {
        if (SCHEMAS[kind]) v.parse(SCHEMAS[kind], value);
        this.records[kind].set(id, JSON.parse(JSON.stringify(value)));
      }
    }
  }

  song(idOrTitle) {
    return [...this.book.songs.values()].find(({ id, title }) => [id, title].includes(idOrTitle));
  }

  setlist(idOrName = "Friday") {
    return this.book.setlists.find(({ id, name }) => [id, name].includes(idOrName));
  }

  titles() {
    return [...this.book.songs.values()].map(({ title }) => title);
  }

  /** Imports `{ name: contents }`, or one file. It returns each question, and then the summary. */
  open(files, ...answers) {
    const named = typeof files === "string" ? { "file.cho": files } : files;
    const packer = createPacker();
    Object.assign(this, { asked: [], outcomes: [] });
    for (const [name, contents] of Object.entries(named)) {
      for (const item of importFile(name, Buffer.from(contents))) {
        const file = item.path ? `${name}/${item.path}` : name;
        if (item.failure) this.outcomes.push({ title: item.title ?? file, result: item.failure });
        else if (!item.settings) this.takeIn(packer.add({ ...item, file }), answers);
      }
      packer.endFile();
    }
    for (const parcel of packer.rest()) this.takeIn(parcel, answers);
    return [
      ...this.asked.map(({ title }) => `${title}?`),
      ...this.outcomes.map(({ title, result }) => `${title} ${result}`),
    ];
  }

  takeIn(parcel, answers, given = new Map()) {
    if (!parcel) return;
    const { book } = this;
    const listed = [...book.songs.values()].map((song) => ({ ...song, aliases: aliasesOf(song) }));
    const read = songsToRead(listed, book.setlists, parcel).map((id) => [id, book.songs.get(id)]);
    const plan = planImport(
      { ...book, songs: new Map(read), waiting: [], room: Infinity, unreadable: [] },
      parcel,
      { now: this.now, newId: randomUUID, answerTo: (about) => given.get(about) },
    );
    this.asked.push(...plan.conflicts);
    for (const { about } of plan.conflicts) given.set(about, answers.shift() ?? "skip");
    if (plan.conflicts.length > 0) return this.takeIn(parcel, answers, given);
    this.apply(plan.change);
    this.outcomes.push(...plan.outcomes);
  }

  write(plan, purpose) {
    this.apply(plan.change);
    const songs = plan.songs.map(({ song, remembered }) => exportSong(song, purpose, remembered));
    return writeExport(purpose, songs, plan.setlists);
  }

  send(name) {
    return this.write(planSentSetlist(this.book, this.setlist(name)), "sent");
  }

  sendSong(title) {
    return this.write(planSentSongs(this.book, [this.song(title).id]), "sent");
  }

  backUp() {
    return this.write(planBackup(this.book, [...this.book.songs.keys()]), "backup");
  }

  makeSetlist(name, titles) {
    const entries = titles.map((title) => plainEntry(randomUUID(), this.song(title).id));
    const stamps = { createdAt: this.now, updatedAt: this.now };
    this.apply([putSetlist({ id: randomUUID(), name, venue: "", date: null, entries, ...stamps })]);
  }

  changeSetlist(name, fields) {
    this.apply([putSetlist({ ...this.setlist(name), ...fields, updatedAt: this.now })]);
  }

  changeEntry(name, at, fields) {
    const entries = this.setlist(name).entries.with(at, {
      ...this.setlist(name).entries[at],
      ...fields,
    });
    this.changeSetlist(name, { entries });
  }

  addEntry(name, title) {
    const entries = [...this.setlist(name).entries, plainEntry(randomUUID(), this.song(title).id)];
    this.changeSetlist(name, { entries });
  }

  /** `intent.entry` is the entry itself. */
  intend(title, intent) {
    const [{ book }, song] = [this, this.song(title)];
    const entries = entriesOf(book, song.id);
    const before = { song, remembered: book.remembered[song.id] ?? UNTOUCHED, entries };
    const entry = intent.entry ? entries.indexOf(intent.entry) : null;
    const after = applyKeyIntent(before, { ...intent, entry });
    this.apply([
      putSong({ ...after.song, updatedAt: this.now }),
      ...(after.remembered === before.remembered ? [] : [putRemembered(song.id, after.remembered)]),
      ...changeEntries(book, (one) => after.entries[entries.indexOf(one)] ?? one),
    ]);
  }

  change(title, fields) {
    this.intend(title, { kind: "revise", fields });
  }

  retype(title, old, typed, fields = {}) {
    const song = this.song(title);
    this.change(title, { ...withText(song, { body: song.body.replace(old, typed) }), ...fields });
  }

  transpose(title, transpose) {
    this.intend(title, { kind: "transpose", transpose });
  }

  nameKey(title, key) {
    this.intend(title, { kind: "nameKey", key: readKey(key) });
  }

  pickKey(name, at, key) {
    const entry = this.setlist(name).entries[at];
    this.intend(entry.songId, { kind: "pickKey", key: readKey(key), entry });
  }

  /** The song's sections, last first. */
  backwards(title) {
    return [...parsedOf(this.song(title)).order].reverse();
  }

  deletion() {
    return { id: randomUUID(), deletedAt: this.now };
  }

  deleteSong(title) {
    const songs = new Map([[this.song(title).id, this.song(title)]]);
    this.apply(deletingSongs({ ...this.book, songs }, () => this.deletion()));
  }

  putBack(item) {
    this.apply(
      (item.song ? puttingBackSong : puttingBackSetlist)(this.book, item, this.deletion()),
    );
  }

  inKey(title, entry, part) {
    const song = this.song(title);
    return putSongInKey(song, this.book.remembered[song.id] ?? UNTOUCHED, entry, notationFor(part));
  }

  /** The chords that sound, in playing order, and the capo: "A D E A F♯m E /2". */
  sound(title, entry = null) {
    const songInKey = this.inKey(title, entry, "sounding");
    const chords =
      chartText(chartOf(songInKey))
        .lines.join()
        .match(/(?<=\[)[^\]]+/g) ?? [];
    return `${chords.join(" ")} /${songInKey.keyAndCapo.capo}`;
  }

  /** The key that the header names. */
  key(title, entry = null) {
    return storedKey(this.inKey(title, entry, "guitar").keyAndCapo.sounding);
  }

  sounds(name) {
    return songEntries(this.setlist(name).entries).map((entry) =>
      this.song(entry.songId) ? this.sound(entry.songId, entry) : `no ${entry.missingTitle}`,
    );
  }
}

/** A leader who has sent Friday, which holds Tram, and two players who took it. */
export function band() {
  const [leader, me, bassist] = [new Phone("2027-03-02T12:00:00.000Z"), new Phone(), new Phone()];
  leader.open({ "Tram.cho": TRAM, "Bus.cho": BUS });
  leader.makeSetlist("Friday", ["Tram"]);
  const first = leader.send();
  me.open(first);
  bassist.open(first);
  return { leader, me, bassist, first };
}

export const IN_G = "G C D G Em D /0";
export const IN_A = "A D E A F♯m E /0";

export function rewriteInA(phone) {
  const names = { G: "A", C: "D", D: "E", E: "F#" };
  phone.retype("Tram", /(?<=\[|key: )[GCDE]/g, (name) => names[name], { key: "A" });
}
