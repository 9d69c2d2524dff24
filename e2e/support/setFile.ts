import { randomUUID } from "node:crypto";
import { plainEntry } from "../../src/lib/model/setlist";
import { songFromText } from "../../src/lib/transfer/songFromText";
import { exportSong, writeExport } from "../../src/lib/transfer/writeExport";

const stamps = () => ({
  id: randomUUID(),
  createdAt: "2027-01-01T00:00:00.000Z",
  updatedAt: "2027-01-01T00:00:00.000Z",
});

/** A backup of these texts and the setlist "Friday". `order` holds their indexes, and null for a break. */
export function setFile(texts, order, { song, entry } = {}) {
  const songs = texts.map((text) => ({ ...songFromText("", text).song, ...song, ...stamps() }));
  const entries = order.map((index) =>
    index === null
      ? { kind: "break", id: randomUUID(), name: "", minutes: null }
      : { ...plainEntry(randomUUID(), songs[index].id), ...entry },
  );
  const setlist = { ...stamps(), name: "Friday", venue: "", date: null, entries };
  const exported = songs.map((song) => exportSong(song, "backup"));
  return { name: "Friday.cho", text: writeExport("backup", exported, [setlist]) };
}
