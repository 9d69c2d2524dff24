import { arrangeSong } from "@/lib/chordpro/arrangeSong";
import { readSong } from "@/lib/chordpro/readSong";
import { LANGUAGES } from "@/lib/model/settings";
import { SAMPLE_SONGS } from "../sampleSongs";

it.each(LANGUAGES)(
  "the sample in %s has a title and a key, and ends on its chorus again",
  (language) => {
    const parsed = readSong(SAMPLE_SONGS[language], null);
    const { sections, lines } = arrangeSong(parsed, null);
    expect(parsed.fields).toMatchObject({ title: expect.any(String), key: expect.any(String) });
    expect(sections).toHaveLength(4);
    expect(sections[3]).toMatchObject({ kind: "chorus", id: sections[1].id });
    expect(lines.filter(({ kind }) => kind === "sung")).toHaveLength(16);
  },
);
