import { Directory, File, Paths } from "expo-file-system";

const UNFINISHED = ".part";

/**
 * Files under one of the phone's folders. Paths are relative, and the folder is looked up on each call, because iOS
 * moves it when the app is updated.
 */
function fileArea(root) {
  const fileAt = (path) => new File(root(), path);

  function prepare(path) {
    const file = fileAt(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  // The content goes to a second file first, so that a crash never leaves half of it under the real name.
  async function write(path, content) {
    const unfinished = prepare(path + UNFINISHED);
    unfinished.create({ overwrite: true });
    unfinished.write(content);
    unfinished.moveSync(fileAt(path), { overwrite: true });
  }

  return {
    write,

    /** Writes many text files, given as [path, text] pairs. */
    async writeTexts(entries) {
      for (const [path, text] of entries) await write(path, text);
    },

    /** The file's text, or null when there is no such file. */
    async readText(path) {
      const file = fileAt(path);
      return file.exists ? file.text() : null;
    },

    /** Takes over a photo ({uri}) from the camera or the picker, which leave it where the system may delete it. */
    async adopt(photo, path) {
      await new File(photo.uri).move(prepare(path), { overwrite: true });
    },

    /** An address that an Image can show, or null. */
    async uri(path) {
      const file = fileAt(path);
      return file.exists ? file.uri : null;
    },

    /** The file as a FormData value, or null. Expo's fetch takes a File, and refuses React Native's {uri} form. */
    async formPart(path) {
      const file = fileAt(path);
      return file.exists ? file : null;
    },

    async remove(path) {
      const file = fileAt(path);
      if (file.exists) file.delete();
    },

    /** The names of the files in a folder. */
    async list(folder) {
      const directory = new Directory(root(), folder);
      const names = directory.exists ? directory.list().map((entry) => entry.name) : [];
      return names.filter((name) => !name.endsWith(UNFINISHED));
    },
  };
}

/** What must last: photos that wait for upload, edits, and the bundles of the last sync. */
export const documents = fileArea(() => Paths.document);

/** What can be fetched again; the system may clear it. */
export const downloads = fileArea(() => Paths.cache);
