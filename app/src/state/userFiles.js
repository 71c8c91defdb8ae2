import { documents } from "../device/files";

function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** One user's lasting JSON values of one kind, by key. `read` gives null for a missing or damaged value. */
export function userFiles(userId, kind) {
  const folder = `users/${userId}/${kind}`;
  return {
    read: async (key) => parseOrNull(await documents.readText(`${folder}/${key}`)),
    write: (key, value) => documents.write(`${folder}/${key}`, JSON.stringify(value)),
    writeAll: (entries) =>
      documents.writeTexts(entries.map(([key, value]) => [`${folder}/${key}`, JSON.stringify(value)])),
    remove: (key) => documents.remove(`${folder}/${key}`),
    keys: () => documents.list(folder),
  };
}
