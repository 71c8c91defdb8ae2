import { downloads } from "./files";

const FOLDER = "shared";
// Another app may read its file some time after the share sheet has closed, so old files go only now and then.
const MAX_FILES = 30;

/** Writes a file {name, content (text or bytes)} where other apps can be given it, and resolves to its address. */
export async function cacheFile({ name, content }) {
  const earlier = await downloads.list(FOLDER);
  if (earlier.length >= MAX_FILES) await Promise.all(earlier.map((old) => downloads.remove(`${FOLDER}/${old}`)));
  await downloads.write(`${FOLDER}/${name}`, content);
  return downloads.uri(`${FOLDER}/${name}`);
}
