import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { onIncomingFiles } from "../incomingFiles";
import { pickFiles } from "../picker";

/** The phone: its files by address, and what other apps have handed over. */
const mockPhone = { files: new Map(), openedUrl: null, shared: [], onUrl: null, ids: 0 };

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: () => String(mockPhone.ids++) }));
jest.mock("expo-linking", () => ({
  getLinkingURL: () => mockPhone.openedUrl,
  clearInitialURL: () => (mockPhone.openedUrl = null),
  addEventListener(_, listener) {
    mockPhone.onUrl = listener;
    return { remove() {} };
  },
}));
jest.mock("expo-sharing", () => ({
  getSharedPayloads() {
    if (require("react-native").Platform.OS === "ios") throw new Error("No app group");
    return mockPhone.shared;
  },
  clearSharedPayloads: () => (mockPhone.shared = []),
}));
jest.mock("expo-file-system", () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
      this.name = this.uri.split("/").pop();
    }
    delete() {
      for (const uri of mockPhone.files.keys())
        if (uri.startsWith(this.uri)) mockPhone.files.delete(uri);
    }
  }
  class File extends Entry {
    size = 1;
    async bytes() {
      return Buffer.from(mockPhone.files.get(this.uri).text);
    }
    async copy(folder) {
      const { text, displayName = this.name } = mockPhone.files.get(this.uri);
      mockPhone.files.set(`${folder.uri}/${displayName}`, { text });
    }
  }
  class Directory extends Entry {
    exists = true;
    create() {}
    list() {
      return [...mockPhone.files.keys()]
        .filter((uri) => uri.startsWith(`${this.uri}/`))
        .map((uri) => new File(uri));
    }
  }
  return {
    File,
    Directory,
    Paths: { cache: { uri: "file:///cache" }, document: { uri: "file:///documents" } },
  };
});

function phoneWith(system, files, handed = {}) {
  jest.replaceProperty(Platform, "OS", system);
  Object.assign(mockPhone, {
    files: new Map(Object.entries(files)),
    openedUrl: null,
    shared: [],
    ...handed,
  });
}

/** Starts the app. Each call of the result waits for the next delivery, reads it and releases it. */
function startApp() {
  let deliver;
  let delivery = new Promise((resolve) => (deliver = resolve));
  onIncomingFiles((files) => deliver(files));
  return async () => {
    const files = await delivery;
    delivery = new Promise((resolve) => (deliver = resolve));
    const texts = await Promise.all(
      files.map((file) =>
        file.read().then(
          (bytes) => Buffer.from(bytes).toString(),
          () => "unreadable",
        ),
      ),
    );
    await Promise.all(files.map((file) => file.release()));
    return files.map(({ name }, index) => `${name}: ${texts[index]}`);
  };
}

it("reads a file picked on Android where it is, and never deletes it", async () => {
  const uri = "content://downloads/document/7";
  phoneWith("android", { [uri]: { text: "[G]la" } });
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "a.cho", size: 5 }] });
  const [file] = await pickFiles();
  expect(String(await file.read())).toBe("[G]la");
  await file.release();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    multiple: true,
    copyToCacheDirectory: false,
  });
  expect([...mockPhone.files.keys()]).toEqual([uri]);
});

it.each([null, 0])("measures a copy of a picked file whose size is given as %p", async (size) => {
  const uri = "content://cloud/document/7";
  phoneWith("android", { [uri]: { text: "x" } });
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "film.mp4", size }] });
  const [file] = await pickFiles();
  expect(file).toMatchObject({ name: "film.mp4", size: 1 });
  await file.release();
  expect([...mockPhone.files.keys()]).toEqual([uri]);
});

it("deletes the copy that the picker makes on iOS", async () => {
  const uri = "file:///cache/DocumentPicker/1.cho";
  phoneWith("ios", { [uri]: { text: "[G]la" } });
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "a.cho", size: 5 }] });
  await (await pickFiles())[0].release();
  expect(mockPhone.files.size).toBe(0);
});

it("takes the file that started the app on Android once, by its own name, and then what is shared", async () => {
  const files = { "content://chat/41": { text: "[G]la", displayName: "Tin Roof.cho" } };
  phoneWith("android", files, { openedUrl: "content://chat/41" });
  const received = startApp();
  expect(await received()).toEqual(["Tin Roof.cho: [G]la"]);

  mockPhone.shared = [{ value: "content://mail/gone" }, { value: "Slow Tram\n[C]li" }];
  mockPhone.onUrl();
  expect(await received()).toEqual(["gone: unreadable", "Slow Tram.txt: Slow Tram\n[C]li"]);
  mockPhone.onUrl();
  expect(await received()).toEqual([]);
  expect([...mockPhone.files.keys()]).toEqual(Object.keys(files));
});

it("empties the Inbox on iOS, and touches no other document", async () => {
  const song = "file:///documents/songs/1.json";
  phoneWith("ios", {
    "file:///documents/Inbox/a.cho": { text: "[G]la" },
    "file:///documents/Inbox/b.cho": { text: "[C]li" },
    [song]: { text: "{}" },
  });
  expect(await startApp()()).toEqual(["a.cho: [G]la", "b.cho: [C]li"]);
  expect([...mockPhone.files.keys()]).toEqual([song]);
});
