import { downloads } from "./files";

/** Writes a file {name, content (text or bytes)} where other apps can be given it, and resolves to its address. */
export async function cacheFile({ name, content }) {
  const path = `shared/${name}`;
  await downloads.write(path, content);
  return downloads.uri(path);
}
