// A child process that makes exports. Laying out a long PDF blocks, and the Chinese fonts take much memory.
import workerpool from "workerpool";
import { FORMATS } from "./formats.js";

workerpool.worker({
  /** Resolves to the file in base64, since messages between processes are JSON. */
  async render(document, format, content) {
    const { render } = await FORMATS[document][format]();
    return (await render(content)).toString("base64");
  },

  async glyphOutlines(characters) {
    const { glyphOutlines } = await import("./glyphs.js");
    return glyphOutlines(characters);
  },
});
