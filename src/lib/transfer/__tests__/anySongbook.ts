import fc from "fast-check";
import { withReading } from "@/lib/chart/reading";
import { anyText } from "@/lib/chordpro/__tests__/anyText";
import { perfStateSchema } from "@/lib/model/perfState";
import { setlistSchema } from "@/lib/model/setlist";
import { songSchema } from "@/lib/model/song";

const shortText = anyText.map((text) => [...text].slice(0, 40).join(""));
const EXPORT_LINES = [
  "{x_songbook_end}",
  "{x_songbook: %7B%7D}",
  "{x_songbook_setlist: %7B}",
  "#songbook x",
  "{ns}",
];
const anyBody = fc
  .array(fc.oneof(anyText, fc.constantFrom(...EXPORT_LINES)), { maxLength: 3 })
  .map((parts) => parts.join("\n"));

const TEXT_FORMATS = {
  uuid: fc.uuid(),
  iso_timestamp: fc
    .date({ min: new Date(0), max: new Date(4e12), noInvalidDate: true })
    .map((date) => date.toISOString()),
  iso_date: fc.constantFrom("2027-03-13", "2026-12-31"),
  max_bytes: anyBody,
};

/** Any value that a stored schema accepts. A field that is added to the schema is tested from then on. */
function anyOf(schema) {
  const rules = Object.fromEntries(
    (schema.pipe ?? []).map(({ type, requirement }) => [type, requirement ?? true]),
  );
  const range = { min: rules.min_value, max: rules.max_value };
  switch (schema.type) {
    case "object": {
      const fields = Object.entries(schema.entries).map(([name, field]) => [name, anyOf(field)]);
      return fc.record(Object.fromEntries(fields), { noNullPrototype: true });
    }
    case "variant":
      return fc.oneof(...schema.options.map(anyOf));
    case "array":
      return fc.array(anyOf(schema.item), { maxLength: 4 });
    case "nullable":
      return fc.option(anyOf(schema.wrapped));
    case "optional":
      return fc.option(anyOf(schema.wrapped), { nil: schema.default });
    case "picklist":
      return fc.constantFrom(...schema.options);
    case "literal":
      return fc.constant(schema.literal);
    case "boolean":
      return fc.boolean();
    case "number":
      return rules.integer ? fc.integer(range) : fc.double({ ...range, noNaN: true });
    default:
      if (rules.regex) return fc.stringMatching(rules.regex);
      return (
        TEXT_FORMATS[Object.keys(rules).find((rule) => rule in TEXT_FORMATS)] ??
        shortText.filter(
          ({ length }) =>
            length >= (rules.min_length ?? 0) && length <= (rules.max_length ?? length),
        )
      );
  }
}

export const anySong = anyOf(songSchema).map(withReading);
export const anyPerfState = anyOf(perfStateSchema);

export const anySetlistOf = (songs) =>
  anyOf(setlistSchema).map((setlist) => ({
    ...setlist,
    entries: setlist.entries.map((item, index) =>
      item.kind === "song"
        ? { ...item, songId: songs[index % songs.length].id, missingTitle: undefined }
        : item,
    ),
  }));
