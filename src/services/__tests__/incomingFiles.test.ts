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
    get exists() {
      return mockPhone.files.has(this.uri);
    }
    get size() {
      const { text, size = text.length } = mockPhone.files.get(this.uri);
      return size;
    }
    async bytes() {
      return Buffer.from(mockPhone.files.get(this.uri).text);
    }
    write(contents) {
      mockPhone.files.set(this.uri, { text: Buffer.from(contents).toString() });
    }
    // Android's copy transfers as many bytes as the channel's size, which is 0 for a pipe.
    async copy(folder) {
      const { text, piped, displayName = this.name } = mockPhone.files.get(this.uri);
      mockPhone.files.set(`${folder.uri}/${displayName}`, { text: piped ? "" : text });
    }
  }
  class Directory extends Entry {
    exists = true;
    create() {}
    paths() {
      return [...mockPhone.files.keys()]
        .filter((uri) => uri.startsWith(`${this.uri}/`))
        .map((uri) => uri.slice(this.uri.length + 1));
    }
    list() {
      return this.paths().map((path) =>
        path.includes("/") ? new Directory(this, path.split("/")[0]) : new File(this, path),
      );
    }
    async move(parent) {
      for (const path of this.paths()) {
        const file = mockPhone.files.get(`${this.uri}/${path}`);
        mockPhone.files.set(`${parent.uri}/${this.name}/${path}`, file);
      }
      this.delete();
    }
  }
  return {
    File,
    Directory,
    Paths: { cache: { uri: "file:///cache" }, document: { uri: "file:///Documents" } },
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
  mockPhone.onUrl({ url: "songbook://expo-sharing" });
  expect(await received()).toEqual(["gone: unreadable", "Slow Tram.txt: Slow Tram\n[C]li"]);
  mockPhone.onUrl({ url: "songbook://expo-sharing" });
  expect(await received()).toEqual([]);
  expect([...mockPhone.files.keys()]).toEqual(Object.keys(files));
});

it("empties the Inbox on iOS, and touches no other document", async () => {
  const song = "file:///Documents/songs/1.json";
  phoneWith("ios", {
    "file:///Documents/Inbox/a.cho": { text: "[G]la" },
    "file:///Documents/Inbox/b.cho": { text: "[C]li" },
    [song]: { text: "{}" },
  });
  expect(await startApp()()).toEqual(["a.cho: [G]la", "b.cho: [C]li"]);
  expect([...mockPhone.files.keys()]).toEqual([song]);
});

it("takes a file that iOS has put outside the Inbox, by its address", async () => {
  const openedUrl = "file:///app/tmp/songbook-Inbox/a.cho";
  phoneWith("ios", { [openedUrl]: { text: "[G]la" } }, { openedUrl });
  const received = startApp();
  expect(await received()).toEqual(["a.cho: [G]la"]);

  const url = "file:///cloud/Band/b.cho";
  mockPhone.files.set(url, { text: "[C]li" });
  mockPhone.onUrl({ url });
  expect(await received()).toEqual(["b.cho: [C]li"]);
  expect([...mockPhone.files.keys()]).toEqual([url]);
});

it("takes a file in the Inbox once, although its address names it too", async () => {
  const openedUrl = "file:///Documents/Inbox/a.cho";
  phoneWith("ios", { [openedUrl]: { text: "[G]la" } }, { openedUrl });
  expect(await startApp()()).toEqual(["a.cho: [G]la"]);
});

it("reads a file that its provider streams, unless it would not fit in memory", async () => {
  const files = {
    "content://mail/1": { text: "[G]la", displayName: "Friday.cho", piped: true },
    "content://mail/film": { text: "x", size: 2 ** 31, piped: true },
  };
  phoneWith("android", files, { shared: Object.keys(files).map((value) => ({ value })) });
  expect(await startApp()()).toEqual(["Friday.cho: [G]la", "film: unreadable"]);
});

it("keeps a waiting file across a kill and an emptied cache, until it has been imported", async () => {
  const files = { "content://chat/41": { text: "[G]la", displayName: "Friday.cho" } };
  phoneWith("android", files, { openedUrl: "content://chat/41", shared: [{ value: "Bus" }] });
  expect(await new Promise(onIncomingFiles)).toHaveLength(2);
  for (const uri of mockPhone.files.keys())
    if (!uri.startsWith("file:///Documents")) mockPhone.files.delete(uri);

  expect((await startApp()()).sort()).toEqual(["Bus.txt: Bus", "Friday.cho: [G]la"]);
  expect(await startApp()()).toEqual([]);
});
