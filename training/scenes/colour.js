// Colours are [r, g, b] in linear light, 0..1. Surfaces paint into an `out` colour, to spare the garbage collector.

const linear = (...bytes) => bytes.map((byte) => (byte / 255) ** 2.2);

const WOODS = [
  linear(222, 190, 135),
  linear(205, 168, 108),
  linear(232, 212, 170),
  linear(228, 180, 140),
  linear(190, 155, 112),
  linear(215, 145, 85),
  linear(175, 110, 70),
  linear(125, 80, 58),
  linear(88, 62, 52),
  linear(225, 220, 195),
  linear(210, 175, 115),
];
const WEATHERED = [linear(125, 122, 110), linear(85, 84, 76), linear(160, 158, 152), linear(110, 98, 80)];

/** (random, colour, brightness, hue) -> a like colour; the two spreads are deviations on a log scale. */
export function varied(random, colour, brightness, hue = brightness / 4) {
  const gain = Math.exp(random.normal(brightness));
  const warmth = random.normal(hue);
  return colour.map((value, channel) =>
    Math.min(0.95, value * gain * Math.exp(warmth * (1 - channel) + random.normal(hue / 5))),
  );
}

export const weatheredColour = (random) => varied(random, random.pick(WEATHERED), 0.2, 0.08);
export const woodColour = (random) =>
  random.chance(0.14) ? weatheredColour(random) : varied(random, random.pick(WOODS), 0.12, 0.1);
/** (random, colour) -> the colour as a phone shows fresh wood, which is warmer than life. */
export function warmed(random, [red, green, blue]) {
  const warmth = random.between(0, 0.45) * Math.min(1, (1.3 * blue) / red);
  return [red, green * (1 - 0.42 * warmth), blue * (1 - warmth)];
}
export const softwoodColour = (random) =>
  varied(random, WOODS[random.pick([0, 0, 1, 1, 2, 3, 3, 4, 5, 9, 10])], 0.12, 0.1);
export const barkColour = (random) => varied(random, linear(85, 66, 50), 0.5, 0.15);
export const greyColour = (random) => varied(random, Array(3).fill(random.scale(0.02, 0.8)), 0, 0.15);
export const vividColour = (random) => [0, 1, 2].map(() => 0.02 + 0.8 * random.next() ** 2.5);
/** A strong colour of any hue, and often the blue, red or green that yards favour. */
export function paintColour(random) {
  const hue = random.chance(0.5)
    ? random.between(0, 6)
    : random.pick([3.7, 3.7, 3.7, 0, 0.2, 2.2]) + random.normal(0.12) + 6;
  const [value, grey] = [random.scale(0.15, 0.8), random.scale(0.004, 0.2)];
  return [5, 3, 1].map((offset) => {
    const turn = (offset + hue) % 6;
    return value * (grey + (1 - grey) * (1 - Math.max(0, Math.min(turn, 4 - turn, 1))) ** 1.5);
  });
}
export const anyColour = (random) => random.pick([woodColour, greyColour, greyColour, vividColour])(random);

export function setColour(out, colour, gain = 1) {
  out[0] = colour[0] * gain;
  out[1] = colour[1] * gain;
  out[2] = colour[2] * gain;
}

export function blendColour(out, colour, share) {
  out[0] += (colour[0] - out[0]) * share;
  out[1] += (colour[1] - out[1]) * share;
  out[2] += (colour[2] - out[2]) * share;
}

export function tintColour(out, tint, share) {
  out[0] *= 1 + (tint[0] - 1) * share;
  out[1] *= 1 + (tint[1] - 1) * share;
  out[2] *= 1 + (tint[2] - 1) * share;
}
