export const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const START_OF_SCAN = 0xda;

/** (a JPEG's Buffer) -> whether an end marker follows its pixels. That of a thumbnail in the header does not count. */
export function hasEndMarker(bytes) {
  let at = 2;
  while (at + 4 <= bytes.length && !(bytes[at] === 0xff && bytes[at + 1] === START_OF_SCAN)) {
    // Padding may lie between segments.
    const startsSegment = bytes[at] === 0xff && bytes[at + 1] !== 0xff && bytes[at + 1] !== 0;
    at += startsSegment ? 2 + bytes.readUInt16BE(at + 2) : 1;
  }
  return bytes.includes(END_OF_IMAGE, at);
}
