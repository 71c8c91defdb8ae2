// What the saw, the weather and a coat of paint or wax do to a board, on top of its grain.
import { blendColour, setColour, tintColour, varied } from "./colour.js";
import { cloudNoise, noise, saturate } from "./noise.js";

const brightnessOf = (colour) => colour[0] + colour[1] + colour[2];

// A coat keeps some of the relief beneath it, and all of its cracks.
function coatEnd(random, { colour, relief, cover, spread }, wood, unitMm) {
  const [own, woodBrightness] = [varied(random, colour, spread, spread / 6), brightnessOf(wood)];
  const shaded = new Float64Array(3);
  return (x, y, out) => {
    const under = brightnessOf(out) / woodBrightness;
    setColour(shaded, own, (1 + relief * (under - 1)) * saturate(0.15 + 2.6 * under));
    const bare =
      cover > 2 ? 0 : noise(x / (150 * unitMm), y / (90 * unitMm)) + noise(x / unitMm / 4, y / unitMm / 3) / 5;
    blendColour(out, shaded, saturate(cover + bare));
  };
}

/**
 * (random, wear: {scores, flecks, glow, sapStainShare, grime, pits, cup, seams, burrs, oddShare, coat}, place, wood's colour) -> paint(x, y, mmPerPx, out), which
 * works on the end grain already in `out`.
 */
export function wornEnd(random, wear, { x, y, angle, width, height }, wood) {
  const thickness = Math.min(width, height);
  const unitMm = thickness / 28;
  const seed = random.between(0, 250);
  const cut = random.chance(wear.sawScatter) ? random.between(0, Math.PI) : wear.sawAngle + random.normal(0.12);
  const [cos, sin, bend] = [Math.cos(cut), Math.sin(cut), random.normal(0.003) / unitMm];
  const [scores, scoreMm] = [wear.scores * random.between(0, 1.6), unitMm * random.scale(1.2, 4)];
  const [grime, grimeMm, grimeStretch] = [
    wear.grime * random.between(0.3, 1.5),
    unitMm * random.scale(5, 25),
    random.scale(1, 4),
  ];
  const [grimeTint, grimeLevel] = [varied(random, [0.22, 0.22, 0.23], 0.4, 0.12), random.normal(0.3)];
  const pits = random.chance(wear.pits) ? { at: random.normal(0.2), reach: random.between(0.1, 0.3) } : null;
  const sag = width > 2.5 * height ? wear.cup * height * random.between(-1, 1) : 0;
  const odd = random.chance(wear.oddShare)
    ? varied(
        random,
        random.pick([
          [0.3, 0.22, 0.22],
          [0.2, 0.22, 0.27],
          [1.3, 1.45, 1.8],
        ]),
        0.2,
        0.1,
      )
    : null;
  const coat = wear.coat && random.chance(wear.coat.share) ? coatEnd(random, wear.coat, wood, unitMm) : null;
  const seamMm = wear.seams * unitMm * random.between(0.4, 1.4);
  const rosiness = 1 - Math.abs(random.normal(0.06));
  const flecks = wear.flecks * random.between(0.1, 1.5);
  const glow = wear.glow * random.between(0.3, 1.3);
  // Blue stain darkens the sapwood at one side of a board, and stops at a line that is no joint.
  const sap = random.chance(wear.sapStainShare)
    ? {
        side: random.sign(),
        from: width * random.between(-0.1, 0.35),
        lean: random.normal(0.6),
        tint: varied(random, [0.25, 0.3, 0.4], 0.4, 0.15),
      }
    : null;
  const burr = wear.burrs * random.between(0, 1.5);
  const burrColour = wood.map((value) => Math.min(0.9, 0.1 + 1.3 * value));
  const [burrSide, slope] = [random.sign(), random.normal(wear.shading) / height];

  return (atX, atY, mmPerPx, out) => {
    const u = atX - x + angle * (atY - y);
    const v = atY - y - angle * (atX - x);
    const along = v * cos - u * sin;
    const across = u * cos + v * sin + bend * along * along;
    out[1] *= rosiness;
    if (odd) tintColour(out, odd, 1);
    if (sap)
      tintColour(
        out,
        sap.tint,
        saturate((sap.side * u + sap.lean * v - sap.from) / (4 * unitMm) + noise(u / (6 * unitMm), v / (3 * unitMm))),
      );
    if (coat) coat(atX, atY, out);
    let gain = 1 + slope * v;
    if (glow) gain += glow * noise(u / (45 * unitMm) + seed, v / (30 * unitMm) + 40);
    if (flecks) {
      // Torn grain catches the light in short dashes.
      const torn =
        noise(along / (3 * unitMm) + seed, across / (1.2 * unitMm)) +
        0.35 * noise(u / (25 * unitMm), v / (12 * unitMm) + seed);
      gain += flecks * (saturate(2.5 * torn - 0.7) - 0.5 * saturate(-2.5 * torn - 1));
    }
    if (scores) {
      const tooth = noise(across / scoreMm + seed, along / (45 * unitMm));
      const depth = scores * saturate(0.6 + noise(u / (40 * unitMm) + seed, v / (18 * unitMm)));
      gain += depth * tooth * saturate((1.6 * scoreMm) / mmPerPx - 0.4);
      if (coat && tooth > 0.6) blendColour(out, burrColour, saturate(depth * (tooth - 0.6) * 3));
    }
    if (grime) {
      const grit = noise(across / (1.4 * unitMm), along / (2.2 * unitMm) + seed);
      const patchy = cloudNoise(across / grimeMm + seed, along / (grimeMm * grimeStretch)) + 0.35 * grit;
      tintColour(out, grimeTint, saturate(grime * saturate(2 * (patchy + grimeLevel))));
      gain += 0.35 * grime * grit;
    }
    if (pits) {
      const off = Math.abs((width > height ? v : u) / thickness - pits.at) / pits.reach;
      if (off < 1) {
        const torn = noise(u / (1.6 * unitMm) + seed, v / (1.6 * unitMm)) + noise(u / thickness, v / thickness + seed);
        gain *= 1 - 0.85 * saturate(4 * (torn - off - 0.2));
      }
    }
    // A cupped board stands clear of its neighbours: in the middle of one face, and at the corners of the other.
    const hollow = sag ? Math.abs(sag) * (sag * v > 0 ? 1 - ((2 * u) / width) ** 2 : ((2 * u) / width) ** 2) : 0;
    const inset = height / 2 - Math.abs(v) - hollow;
    if (burr && burrSide * v > 0 && inset < 4 * unitMm) {
      const reach = unitMm * (1 + 3 * noise(u / (14 * unitMm) + seed, 7) + 1.5 * noise(u / (1.5 * unitMm), seed));
      blendColour(out, burrColour, saturate(burr * saturate((reach - inset) / mmPerPx)));
    }
    // Worn corners leave a dark seam even where two boards touch, which opens and closes along its length.
    const edgeInset = Math.min(inset, width / 2 - Math.abs(u));
    if (seamMm && edgeInset < 2 * seamMm + mmPerPx) {
      const open =
        seamMm *
        (0.8 +
          noise(u / (30 * unitMm) + seed, v / (12 * unitMm)) +
          0.4 * noise(u / (3 * unitMm), v / (3 * unitMm) + seed));
      gain *= 1 - wear.seamDepth * saturate((open - edgeInset) / mmPerPx + 0.5) * saturate((2 * open) / mmPerPx);
    }
    if (sag) gain *= 1 - 0.88 * saturate(-inset / mmPerPx + 0.3) * saturate(hollow / mmPerPx);
    setColour(out, out, Math.max(0.08, gain));
  };
}

/** (random, wear, straps: [{at, widthMm, colour}], front) -> paint(across, z, out), which works on a board's long grain. */
export function wornSide(random, wear, straps, front) {
  const seed = random.between(0, 250);
  const [ringMm, figure] = [random.scale(2.5, 9), wear.figure * random.between(0.2, 1.4)];
  const [pithDepth, taper, gain] = [random.scale(8, 120), random.normal(0.015), Math.exp(random.normal(0.1))];
  const spanMm = random.scale(120, 400);
  const { coat, sideGrime } = wear;
  const overspray = coat ? coat.oversprayMm * random.between(0.5, 1.4) : 0;
  return (across, z, out) => {
    const depth = z - front;
    if (figure) {
      // The saw cuts the cones of the rings at a slant, which leaves arches.
      const aside = (Math.abs(across / spanMm + seed) % 1) * spanMm - spanMm / 2;
      const below = pithDepth + taper * depth + 6 * noise(across / 60 + seed, z / 350);
      const lateWood = figure * (((Math.sqrt(aside * aside + below * below) / ringMm) % 1) ** 3 - 0.25);
      out[0] *= 1 - 0.8 * lateWood;
      out[1] *= 1 - lateWood;
      out[2] *= 1 - 1.15 * lateWood;
    }
    setColour(
      out,
      out,
      sideGrime ? gain * (1 - sideGrime * saturate(0.3 + cloudNoise(across / 25 + seed, z / 160))) : gain,
    );
    if (depth < 2 * overspray)
      blendColour(
        out,
        coat.colour,
        saturate(coat.cover) * saturate(2 - (2 * depth) / overspray + noise(across / 20, seed)),
      );
    for (let i = 0; i < straps.length; i++)
      if (z > straps[i].at && z < straps[i].at + straps[i].widthMm) setColour(out, straps[i].colour);
  };
}
