import { createStore, del, get, promisifyRequest, set, setMany } from "idb-keyval";

/**
 * The browser's twin of files.js: each file is text or bytes in IndexedDB, under its path. Safari's private tabs refuse
 * to store a Blob. Earlier releases stored them, and they read the same way as bytes.
 */
function fileArea(name) {
  const store = createStore(name, "files");
  const objectUrls = new Map();

  function forgetUrl(path) {
    if (objectUrls.has(path)) URL.revokeObjectURL(objectUrls.get(path));
    objectUrls.delete(path);
  }

  async function readBlob(path) {
    const content = await get(path, store);
    return content === undefined ? null : new Blob([content]);
  }

  async function write(path, content) {
    await set(path, content, store);
    forgetUrl(path);
  }

  return {
    write,

    // One transaction, since a sync writes thousands and each transaction waits for the disk.
    writeTexts: (entries) => setMany(entries, store),

    readText: async (path) => (await get(path, store)) ?? null,

    async adopt(photo, path) {
      // Asks the browser not to clear the site's storage when the disk runs low. Plain HTTP has no such call.
      navigator.storage?.persist();
      // A picked File only points at the user's disk, so its bytes are copied.
      await write(path, await photo.file.arrayBuffer());
    },

    async uri(path) {
      const blob = objectUrls.has(path) ? null : await readBlob(path);
      if (blob && !objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(blob));
      return objectUrls.get(path) ?? null;
    },

    formPart: readBlob,

    async remove(path) {
      await del(path, store);
      forgetUrl(path);
    },

    async list(folder) {
      const prefix = `${folder}/`;
      const inFolder = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const paths = await store("readonly", (files) => promisifyRequest(files.getAllKeys(inFolder)));
      return paths.map((path) => path.slice(prefix.length));
    },
  };
}

export const documents = fileArea("lumber-documents");

export const downloads = fileArea("lumber-downloads");
