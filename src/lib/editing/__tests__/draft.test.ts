import { BLANK_DETAILS } from "@/lib/model/song";
import { resumedDraft } from "../draft";

const basedOn = { ...BLANK_DETAILS, title: "Gulls", body: "[C]One\r\n[G]two" };
const draft = { songId: "a", title: "Gulls", body: "[C]One\n[G]three", edits: {}, basedOn };
const resume = (kept, song) => resumedDraft(kept, song, (title) => `${title} (copy)`);

test("a draft carries on in its song while that song's text is unchanged", () => {
  expect(resume(draft, { ...basedOn, note: "Count in" })).toEqual(draft);
});

test("a draft that left the text alone takes the song's newer text", () => {
  const details = { ...draft, body: "[C]One\n[G]two", edits: { artist: "Terns" } };
  expect(resume(details, { ...basedOn, body: "[Em]One\r\n[G]two" })).toMatchObject({
    songId: "a",
    body: "[Em]One\n[G]two",
    edits: { artist: "Terns" },
  });
});

test("a draft becomes a copy when both it and its song have changed the text", () => {
  expect(resume(draft, { ...basedOn, body: "[Em]One\n[G]two" })).toEqual({
    ...draft,
    songId: null,
    edits: { title: "Gulls (copy)" },
  });
});

test("the draft of a deleted song becomes a new song with that song's details", () => {
  expect(resume(draft, null)).toEqual({ ...draft, songId: null });
});
