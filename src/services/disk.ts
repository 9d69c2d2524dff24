import { Directory, File, Paths } from "expo-file-system";
import { getInfoAsync } from "expo-file-system/legacy";
import type { Disk, FilePath } from "./disk.types";

function fileAt({ folder, name }: FilePath): File {
  return new File(Paths.document, folder, name);
}

function writableFileAt(path: FilePath): File {
  new Directory(Paths.document, path.folder).create({ idempotent: true });
  return fileAt(path);
}

export const disk: Disk = {
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.text() : null;
  },
  async write(path, text) {
    writableFileAt(path).write(text);
  },
  async move(from, to) {
    const source = fileAt(from);
    if (source.exists) await source.move(writableFileAt(to), { overwrite: true });
  },
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
  async stamp(folder) {
    // Both APIs visit every file. `Directory.info()` does so on the JavaScript thread, and this does not.
    const info = await getInfoAsync(new Directory(Paths.document, folder).uri);
    return info.exists ? `${info.size}:${info.modificationTime}` : "";
  },
};
