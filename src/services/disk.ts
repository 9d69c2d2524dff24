import { Directory, File, Paths } from "expo-file-system";
import type { Disk, Place } from "./disk.types";

function fileAt({ folder, name }: Place): File {
  return new File(Paths.document, folder, name);
}

function writableFileAt(place: Place): File {
  new Directory(Paths.document, place.folder).create({ idempotent: true });
  return fileAt(place);
}

export const disk: Disk = {
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async read(place) {
    const file = fileAt(place);
    return file.exists ? file.text() : null;
  },
  async write(place, text) {
    writableFileAt(place).write(text);
  },
  async move(from, to) {
    await fileAt(from).move(writableFileAt(to), { overwrite: true });
  },
  async remove(place) {
    const file = fileAt(place);
    if (file.exists) file.delete();
  },
  async stamp(folder) {
    const { files, size, modificationTime } = new Directory(Paths.document, folder).info();
    return [files?.length, size, modificationTime].join(":");
  },
};
