import * as v from "valibot";
import { FORMAT } from "@/lib/model/migrations";
import { openDocumentFolder, readEach } from "../documents";
import { putFile, wipeDevice } from "./fakeFileSystem";

jest.mock("expo-file-system", () => require("./fakeFileSystem"));

const schema = v.object({ id: v.string(), text: v.string() });
const OTHER = { id: "b", text: "another" };
const stored = (data) => JSON.stringify({ format: FORMAT, data });

test.each([
  ["cut short", '{"format":1,"data":{"id":"a","te', "damaged"],
  ["empty", "", "damaged"],
  ["of the wrong shape", stored({ id: "a", text: 7 }), "damaged"],
  ["under another's name", stored(OTHER), "damaged"],
  ["from a newer version", '{"format":9,"pages":[]}', "newer"],
])("a document %s costs only itself", async (_, text, problem) => {
  wipeDevice();
  putFile("documents/notes/a.json", text);
  putFile("documents/notes/b.json", stored(OTHER));
  const notes = openDocumentFolder("notes", schema);
  expect(await readEach(await notes.ids(), notes.read)).toEqual({
    documents: [OTHER],
    fallbacks: [],
    unreadable: [{ id: "a", problem, title: null }],
  });
});
