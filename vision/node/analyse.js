import { analysePicture } from "../index.js";
import { decodePicture } from "./decode.js";
import * as tools from "./tools.js";

export { PhotoError } from "./photo.js";

/** (bytes) -> Promise of an analysis, as core/analysis.js defines it. Throws a PhotoError for a file that cannot be read. */
export const analysePhoto = async (bytes) => analysePicture(await decodePicture(bytes), tools);
