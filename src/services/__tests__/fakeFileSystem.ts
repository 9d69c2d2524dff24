/**
 * Stands in for expo-file-system, with its habits: a write can stop halfway, and a move throws on
 * an existing file or, with `overwrite`, deletes it first.
 *
 *   jest.mock("expo-file-system", () => require("@/services/__tests__/fakeFileSystem"));
 */
function blankDevice() {
  return {
    files: new Map<string, string>(),
    preferences: new Map<string, string>(),
    folders: new Set(["documents", "cache"]),
    /** Changes to the disk that still succeed. Every one after them throws, as if the app had died. */
    stepsLeft: Infinity,
    afterStep: undefined as (() => void) | undefined,
    full: false,
    /** Writes that still fit. The disk is full from the next one on. */
    writesLeft: Infinity,
    /** Paths whose reading throws. */
    locked: new Set<string>(),
    reads: [] as string[],
  };
}

// On the global object, so that the disk outlives `jest.resetModules()` as it outlives a restart.
export const device: ReturnType<typeof blankDevice> = (globalThis.fakeDevice ??= blankDevice());

export function wipeDevice() {
  Object.assign(device, blankDevice());
}

export function putFile(path: string, text: string) {
  device.folders.add(parentOf(path));
  device.files.set(path, text);
}

function step(change: () => void) {
  if (device.stepsLeft-- <= 0) throw new Error("Stopped");
  change();
  device.afterStep?.();
}

function takeRoom() {
  if (device.writesLeft-- <= 0 || device.full) throw new Error("No space left on device");
}

const parentOf = (path: string) => path.slice(0, path.lastIndexOf("/"));

function requireParent(path: string) {
  if (!device.folders.has(parentOf(path))) throw new Error(`No folder for ${path}`);
}

/** Stands in for AsyncStorage, on the same disk. */
export const preferences = {
  getItem: async (key: string) => device.preferences.get(key) ?? null,
  async setItem(key: string, text: string) {
    takeRoom();
    step(() => device.preferences.set(key, text));
  },
};

export const Paths = { document: "documents", cache: "cache" };

export class File {
  uri: string;
  constructor(...parts: string[]) {
    this.uri = parts.join("/");
  }
  get name() {
    return this.uri.split("/").pop();
  }
  get exists() {
    return device.files.has(this.uri);
  }
  get size() {
    return Buffer.byteLength(device.files.get(this.uri) ?? "");
  }
  async text() {
    return this.textSync();
  }
  textSync() {
    device.reads.push(this.uri);
    if (!this.exists || device.locked.has(this.uri)) throw new Error(`Can't read ${this.uri}`);
    return device.files.get(this.uri);
  }
  async bytes() {
    return new Uint8Array(Buffer.from(await this.text()));
  }
  write(text: string) {
    requireParent(this.uri);
    step(() => device.files.set(this.uri, ""));
    step(() => device.files.set(this.uri, text.slice(0, text.length / 2)));
    takeRoom();
    step(() => device.files.set(this.uri, text));
  }
  delete() {
    if (!this.exists) throw new Error(`No file ${this.uri}`);
    step(() => device.files.delete(this.uri));
  }
  async move(target: File, options = {}) {
    this.moveSync(target, options);
  }
  moveSync(target: File, { overwrite = false } = {}) {
    requireParent(target.uri);
    if (target.exists && !overwrite) throw new Error(`${target.uri} exists`);
    if (target.exists) target.delete();
    if (!this.exists) throw new Error(`No file ${this.uri}`);
    step(() => {
      device.files.set(target.uri, device.files.get(this.uri));
      device.files.delete(this.uri);
    });
    this.uri = target.uri;
  }
}

export class Directory {
  uri: string;
  constructor(...parts: string[]) {
    this.uri = parts.join("/");
  }
  get exists() {
    return device.folders.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
    if (!this.exists) step(() => device.folders.add(this.uri));
  }
  list() {
    if (!this.exists || device.locked.has(this.uri)) throw new Error(`Can't list ${this.uri}`);
    return [...device.files.keys()]
      .filter((path) => parentOf(path) === this.uri)
      .map((path) => new File(path));
  }
}

jest.mock("expo-file-system/legacy", () => ({
  async getInfoAsync(uri: string) {
    const folder = new (require("./fakeFileSystem").Directory)(uri);
    if (!folder.exists) return { exists: false };
    return { exists: true, size: folder.list().reduce((sum, file) => sum + file.size, 0) };
  },
}));
