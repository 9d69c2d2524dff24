import { tagId } from "@/lib/model/tags";
import type { SongSummary } from "./summary";

const MOST_SUGGESTIONS = 12;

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

interface TagSuggestion {
  name: string;
  /** The whole list once it is taken. */
  tagsWithIt: string[];
}

/** Known tags that a list lacks. If its last tag is only the start of some, as "wed" is of "wedding", they complete it. */
export function suggestTags(known: TagUse[], tags: string[]): TagSuggestion[] {
  const ids = tags.map(tagId);
  const last = ids.at(-1);
  const lacking = known.filter(({ id }) => !ids.includes(id));
  const isUnfinished = last !== undefined && !known.some(({ id }) => id === last);
  const completions = isUnfinished ? lacking.filter(({ id }) => id.startsWith(last)) : [];
  const [offered, kept] =
    completions.length > 0 ? [completions, tags.slice(0, -1)] : [lacking, tags];
  return offered
    .slice(0, MOST_SUGGESTIONS)
    .map(({ name }) => ({ name, tagsWithIt: [...kept, name] }));
}
