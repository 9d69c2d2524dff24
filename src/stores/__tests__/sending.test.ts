import { randomUUID } from "node:crypto";
import { resolveKeyAndCapo } from "@/lib/chart/keyAndCapo";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { storedKey } from "@/lib/music/key";
import { device } from "@/services/__tests__/fakeFileSystem";
import { idle, install, restart, snapshotDevice } from "./songbookRig";

const SONGS = {
  "Anchor.cho": "{key: G}\n[G]Drop the [C]anchor [D]here",
  "Buoy.cho": "[Em]Round the [Am]buoy [B7]and [Em]home",
};
const BREAK = { kind: "break", id: randomUUID(), name: "Dinner", minutes: 30 };

const idOf = (app, title) =>
  app.useSongs.getState().summaries.find((song) => song.title === title).id;
const named = (app, name) => app.setlists().find((setlist) => setlist.name === name);

async function heard(app, songId, entry = null) {
  const song = await app.openSong(songId);
  const { sounding, capo } = resolveKeyAndCapo(
    parsedOf(song),
    song,
    app.perfStateOf(songId),
    entry,
  );
  return `${song.title} ${storedKey(sounding)}/${capo}`;
}

const played = (app, name) =>
  Promise.all(
    named(app, name).entries.map((item) =>
      item.kind === "song" ? heard(app, item.songId, item) : item.name,
    ),
  );

/** Returns a function that runs `work` on this phone, and keeps the phone as it is left. */
async function newPhone() {
  await install();
  let putBack = snapshotDevice();
  return async (work) => {
    putBack();
    jest.advanceTimersByTime(1000);
    const result = await work(await restart());
    await idle();
    putBack = snapshotDevice();
    return result;
  };
}

const sendWedding = async (app) => ({
  "Wedding.cho": await app.shared(() => app.sendSetlist(named(app, "Wedding").id)),
});
const WEDDING = ["Anchor A/2", "Dinner", "Buoy Gm/0", "Anchor D/2", "Chain C/0"];

/** Both have Anchor and Buoy from the same files, and remember them differently. */
async function band() {
  const [sender, receiver] = [await newPhone(), await newPhone()];
  const file = await sender(async (app) => {
    await app.import(SONGS);
    const [anchor, buoy] = ["Anchor", "Buoy"].map((title) => ({ id: idOf(app, title) }));
    app.rememberForSong(anchor.id, { transpose: 2, capo: 2, fontScale: 3 });
    app.rememberForSong(buoy.id, { transpose: 3 });
    const chain = await app.create("Chain", { key: "C", note: "Count in" });
    const id = await app.createSetlist("Wedding", [anchor, buoy, anchor, chain]);
    const [first, second, third, fourth] = app.findSetlist(id).entries;
    await app.changeSetlist(id, {
      entries: [
        first,
        BREAK,
        second,
        { ...third, keyOverride: "C", note: "Slow", order: ["a"] },
        fourth,
      ],
    });
    expect(await played(app, "Wedding")).toEqual(WEDDING);
    return sendWedding(app);
  });
  await receiver(async (app) => {
    await app.import(SONGS);
    const anchor = { id: idOf(app, "Anchor") };
    app.rememberForSong(anchor.id, { transpose: -2, capo: 5, fontScale: 1.5 });
    const id = await app.createSetlist("Mine", [anchor, anchor]);
    await app.changeEntry(id, app.findSetlist(id).entries[1].id, { keyOverride: "E" });
  });
  return { sender, receiver, file };
}

test("a sent set plays in the sender's keys, and leaves the receiver's own things alone", async () => {
  const { receiver, file } = await band();
  await receiver(async (app) => {
    const [remembered, mine] = [app.usePerfStates.getState(), named(app, "Mine")];
    expect(await app.import(file)).toEqual([
      "Chain added",
      "Anchor present",
      "Buoy present",
      "Wedding added",
    ]);
    expect(await played(app, "Wedding")).toEqual(WEDDING);
    expect(named(app, "Wedding").entries).toMatchObject([
      {},
      BREAK,
      {},
      { note: "Slow", order: ["a"] },
      {},
    ]);
    expect(await app.openSong(idOf(app, "Chain"))).toMatchObject({ note: "Count in" });
    expect([app.usePerfStates.getState(), named(app, "Mine")]).toEqual([remembered, mine]);
    const before = await app.everything();
    await app.import(file);
    expect(await app.everything()).toEqual(before);
  });
});

test("sending again updates the set, and asks only about a song that the receiver has edited", async () => {
  const { sender, receiver, file } = await band();
  await receiver(async (app) => {
    await app.import(file);
    jest.advanceTimersByTime(1000);
    await app.changeSong(idOf(app, "Buoy"), { note: "My part" });
  });
  const again = await sender(async (app) => {
    await app.changeSong(idOf(app, "Anchor"), { title: "Anchor Song" });
    await app.changeSong(idOf(app, "Buoy"), { tempoBpm: 80 });
    app.rememberForSong(idOf(app, "Buoy"), { transpose: 5 });
    await app.removeEntry(named(app, "Wedding").id, BREAK.id);
    return sendWedding(app);
  });
  await receiver(async (app) => {
    expect(await app.import(again, ["skip"])).toEqual([
      "Buoy?",
      "Chain present",
      "Anchor Song replaced",
      "Buoy kept",
      "Wedding replaced",
    ]);
    expect(await played(app, "Wedding")).toEqual([
      "Anchor Song A/2",
      "Buoy Am/0",
      "Anchor Song D/2",
      "Chain C/0",
    ]);
    expect(await app.openSong(idOf(app, "Buoy"))).toMatchObject({ note: "My part" });
    // The first file is older, so it replaces nothing without a question.
    expect(await app.import(file)).toEqual(expect.arrayContaining(["Anchor Song?", "Wedding?"]));
  });
});

test("sending again asks before it replaces a set that the receiver has written in", async () => {
  const { sender, receiver, file } = await band();
  await receiver(async (app) => {
    await app.import(file);
    const { id, entries } = named(app, "Wedding");
    await app.changeEntry(id, entries[0].id, { note: "I start" });
  });
  const again = await sender(sendWedding);
  await receiver(async (app) => {
    expect(await app.import(again, ["skip"])).toContain("Wedding?");
    expect(named(app, "Wedding").entries[0].note).toBe("I start");
  });
});

test("a set that comes back changed never replaces its author's without a question", async () => {
  const { sender, receiver, file } = await band();
  const back = await receiver(async (app) => {
    await app.import(file);
    await app.changeSong(idOf(app, "Chain"), { body: "[C]other words" });
    await app.changeSetlist(named(app, "Wedding").id, { venue: "Barn" });
    return sendWedding(app);
  });
  expect(await sender((app) => app.import(back))).toEqual(
    expect.arrayContaining(["Chain?", "Wedding?"]),
  );
});

test("a song sent alone opens in the sender's key, and moves none of the receiver's setlists", async () => {
  const { sender, receiver } = await band();
  const file = {
    "Anchor.cho": await sender((app) => app.shared(() => app.sendSong(idOf(app, "Anchor")))),
  };
  await receiver(async (app) => {
    expect(await app.import(file)).toEqual(["Anchor present"]);
    expect(await heard(app, idOf(app, "Anchor"))).toBe("Anchor A/5");
    expect(await played(app, "Mine")).toEqual(["Anchor F/5", "Anchor D/5"]);
    expect(app.perfStateOf(idOf(app, "Anchor")).fontScale).toBe(1.5);
  });
  const app = await install();
  await app.import(file);
  expect(app.perfStateOf(idOf(app, "Anchor"))).toMatchObject({
    transpose: 2,
    capo: 2,
    fontScale: null,
  });
});

test.each([
  ["a set", sendWedding],
  [
    "a song alone",
    async (app) => ({ "a.cho": await app.shared(() => app.sendSong(idOf(app, "Anchor"))) }),
  ],
])("a song rewritten in another key and sent in %s moves no other setlist", async (_, send) => {
  const { sender, receiver, file } = await band();
  await receiver((app) => app.import(file));
  const again = await sender(async (app) => {
    const body = "{key: A}\n[A]Drop the [D]anchor [E]here";
    await app.changeSong(idOf(app, "Anchor"), { key: "A", body });
    return send(app);
  });
  await receiver(async (app) => {
    expect(await app.import(again)).toContain("Anchor replaced");
    expect(await played(app, "Mine")).toEqual(["Anchor F/5", "Anchor D/5"]);
  });
});

test("a sender's answer about a guessed key moves no chord in the receiver's setlists", async () => {
  const { sender, receiver, file } = await band();
  await receiver(async (app) => {
    await app.import(file);
    const id = await app.createSetlist("Up a tone", [{ id: idOf(app, "Buoy") }]);
    await app.changeEntry(id, app.findSetlist(id).entries[0].id, { keyOverride: "F#m" });
  });
  const again = await sender(async (app) => {
    await app.changeSong(idOf(app, "Buoy"), { key: "G", keyConfirmed: true });
    return sendWedding(app);
  });
  await receiver(async (app) => {
    await app.import(again);
    expect(await played(app, "Up a tone")).toEqual(["Buoy A/0"]);
  });
});

test("a sent set keeps its song when a full disk refuses the newer version", async () => {
  const { sender, receiver, file } = await band();
  await receiver((app) => app.import(file));
  const again = await sender(async (app) => {
    await app.changeSong(idOf(app, "Anchor"), { tempoBpm: 80 });
    return sendWedding(app);
  });
  await receiver(async (app) => {
    device.full = true;
    expect(await app.import(again)).toContain("Anchor saveFailed");
    expect(await played(app, "Wedding")).toEqual(WEDDING);
  });
});
