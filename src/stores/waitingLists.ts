import * as v from "valibot";
import { songSchema } from "@/lib/model/song";
import { withUpgradedSong } from "@/lib/transfer/upgrade/upgradeSongbook";
import { documentKind } from "./saving/documentKind";
import { useSongs } from "./songs/state";

const waitingSchema = v.object({ file: v.string(), namesCapo: v.boolean(), song: songSchema });
const oldListSchema = v.looseObject({ songs: v.array(v.unknown()) });

/** The one document that holds the imported songs that the free limit has kept out. */
export const waitingLists = documentKind({
  folder: "waiting",
  schema: v.object({ id: v.literal("songs"), songs: v.array(waitingSchema) }),
  upgrade(data, format) {
    const list = v.parse(oldListSchema, data);
    return { ...list, songs: list.songs.map((waiting) => withUpgradedSong(waiting, format)) };
  },
  show(records) {
    const songs = records.get("songs")?.songs ?? [];
    useSongs.setState({ waitingTitles: new Map(songs.map(({ song }) => [song.id, song.title])) });
  },
});
