// Turns the second network's answers for one strip into places in the picture.
import { probabilityOf } from "../looks/maps.js";
import { STRETCH_PX, STRIP_CHANNEL, STRIP_SCALE, STRIP_UNIT_PX } from "./strip.js";

/** Log-odds below which a possible end is not worth a thought. */
export const NO_END = -5;

// The frame itself looks like the end of a board.
const FRAME_CLEARANCE_PX = 20;

const END_CHANNELS = {
  left: [STRIP_CHANNEL.leftTop, STRIP_CHANNEL.leftMiddle, STRIP_CHANNEL.leftBottom],
  right: [STRIP_CHANNEL.rightTop, STRIP_CHANNEL.rightMiddle, STRIP_CHANNEL.rightBottom],
};

/**
 * (a strip from `readStrips`, picture) -> {ends: {left, right: [{odds, points: [top, middle, bottom]}]}, stretches: [{odds of
 * being on a board, top, bottom}]}, each in order along the strip.
 */
export function interpretStrip({ valueAt, length, toPicture }, { width, height }) {
  const isInView = (along) => {
    const [x, y] = toPicture(along, 0);
    return x > 0 && y > 0 && x < width && y < height;
  };
  const isClearOfFrame = (stretch) => [-1, 1].every((way) => isInView(centreOf(stretch) + way * FRAME_CLEARANCE_PX));
  const centreOf = (stretch) => (stretch + 0.5) * STRETCH_PX;
  // The outermost stretches border on another strip.
  const inner = Array.from({ length: length / STRETCH_PX - 2 }, (_, i) => i + 1);

  function endsOn(side) {
    const oddsAt = (stretch) =>
      stretch < 1 || stretch > inner.length ? -Infinity : valueAt(stretch, STRIP_CHANNEL[side]);
    const isPeak = (stretch) =>
      oddsAt(stretch) > Math.max(NO_END, oddsAt(stretch - 1)) && oddsAt(stretch) >= oddsAt(stretch + 1);
    return inner
      .filter(isPeak)
      .filter(isClearOfFrame)
      .map((peak) => {
        const points = END_CHANNELS[side].map((channel, i) => {
          let [sum, total] = [0, 0];
          for (let stretch = peak - 1; stretch <= peak + 1; stretch++) {
            const weight = probabilityOf(oddsAt(stretch)) ** 2;
            sum += weight * (centreOf(stretch) + STRIP_UNIT_PX * valueAt(stretch, channel));
            total += weight;
          }
          return toPicture(sum / total, ((i - 1) * STRIP_SCALE.down) / 2);
        });
        return { odds: oddsAt(peak), points };
      });
  }

  const faceAt = (stretch, face) => toPicture(centreOf(stretch), STRIP_UNIT_PX * valueAt(stretch, STRIP_CHANNEL[face]));
  return {
    ends: { left: endsOn("left"), right: endsOn("right") },
    stretches: inner.map((stretch) => ({
      odds: valueAt(stretch, STRIP_CHANNEL.board),
      top: faceAt(stretch, "top"),
      bottom: faceAt(stretch, "bottom"),
    })),
  };
}
