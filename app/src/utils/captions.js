const CUE = /^([\d:.]+) --> ([\d:.]+).*\n((?:.+\n?)+)/gm;

const secondsOf = (time) => time.split(":").reduce((total, part) => total * 60 + Number(part), 0);

/** The cues of a plain WebVTT file, as [{start, end, text}]. The phones' players take captions only inside the video. */
export function parseCaptions(vtt) {
  return [...vtt.replaceAll("\r", "").matchAll(CUE)].map(([, start, end, text]) => ({
    start: secondsOf(start),
    end: secondsOf(end),
    text: text.trim(),
  }));
}
