import { tagId } from "@/lib/model/tags";
import type { SongSummary } from "./summary";

type Tagged = Pick<SongSummary, "tags">;

export interface TagUse {
  id: string;
  /** As the first song that has it spells it. */
  name: string;
  count: number;
}

/** The tags that these songs have, the most used first. */
export function tagsInUse(songs: Tagged[]): TagUse[] {
  const uses = new Map<string, TagUse>();
  for (const name of songs.flatMap(({ tags }) => tags)) {
    const id = tagId(name);
    const use = uses.get(id) ?? { id, name, count: 0 };
    use.count++;
    uses.set(id, use);
  }
  return [...uses.values()].sort((a, b) => b.count - a.count || (a.id < b.id ? -1 : 1));
}

/** The songs that have every one of these tags. */
export function songsTagged<Song extends Tagged>(songs: Song[], tagIds: string[]): Song[] {
  if (tagIds.length === 0) return songs;
  return songs.filter(({ tags }) => tagIds.every((id) => tags.some((name) => tagId(name) === id)));
}
