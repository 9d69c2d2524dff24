import * as v from "valibot";

/** What some contents grew from. `lib/transfer/descent` extends and compares these. */
const lineageSchema = v.object({
  /** The versions that have been exported or imported on the way here, oldest first. */
  versions: v.array(v.string()),
  /** Of the contents at the last version. The contents give another once they have been edited. */
  fingerprint: v.string(),
});

/** Only an export or an import writes this, so an ordinary save need not know of it. */
export const descentSchema = v.object({
  /** The ids that the song or setlist has had on any device, its own included. */
  ids: v.array(v.string()),
  /** Of what the band shares: a song's text and fields, or a setlist as it is played. */
  shared: lineageSchema,
  /** Of what is the player's own: a song's marks, or the notes of a setlist's songs. */
  own: lineageSchema,
  /** For a song from OpenSong: the path of its file, by which that app's sets name it. */
  file: v.optional(v.string()),
  /** For a setlist that was kept beside its namesake: the band's name for it, and its name here. */
  renamed: v.optional(v.object({ from: v.string(), to: v.string() })),
});

export type Lineage = v.InferOutput<typeof lineageSchema>;
export type Descent = v.InferOutput<typeof descentSchema>;

interface Descendant {
  id: string;
  descent?: Descent;
}

/** A duplicate has a new id, and so does not inherit the descent that was copied with its fields. */
export function descentOf({ id, descent }: Descendant): Descent | undefined {
  return descent?.ids.includes(id) ? descent : undefined;
}

/** A file's name as OpenSong's sets spell it: without the extension that an export or a computer adds. */
export function fileAlias(path: string): string {
  const name = path.slice(path.lastIndexOf("/") + 1).replace(/\.(?:ost|xml|txt)$/i, "");
  return `file:${name.normalize("NFC")}`;
}

/** What a file may know a song by, other than its id and title: other ids, its first version, its file. */
export function aliasesOf(record: Descendant): string[] {
  const descent = descentOf(record);
  if (!descent) return [];
  return [
    ...descent.ids.filter((id) => id !== record.id),
    ...descent.shared.versions.slice(0, 1),
    ...(descent.file === undefined ? [] : [fileAlias(descent.file)]),
  ];
}
