import {
  barkColour,
  blendColour,
  setColour,
  tintColour,
  varied,
  vividColour,
  weatheredColour,
  woodColour,
} from "./colour.js";
import { cloudNoise, noise, saturate } from "./noise.js";
import { edgePlanes } from "./solids.js";

function drawSaw(random) {
  const angle = random.chance(0.4) ? random.normal(0.2) : random.between(0, Math.PI);
  return {
    cos: Math.cos(angle),
    sin: Math.sin(angle),
    bend: random.normal(0.0012),
    pitchMm: random.scale(1.5, 9),
    seed: random.between(0, 250),
  };
}

/** (random, thicknessMm) -> what the boards of one bundle have in common. */
export function drawWoodLook(random, thicknessMm) {
  const sometimes = (share, low, high) => (random.chance(share) ? random.scale(low, high) : 0);
  const painted = random.chance(0.2);
  return {
    // Marks grow with the board, so that thick stock is as busy in the picture as thin stock.
    unitMm: (thicknessMm / 28) ** random.between(0.5, 1),
    colour: woodColour(random),
    colourSpread: random.scale(0.04, 0.32),
    weatheredShare: sometimes(0.22, 0.04, 1),
    rings: random.scale(0.04, 0.55),
    pithShare: random.scale(0.03, 0.6),
    heartShare: sometimes(0.65, 0.1, 0.7),
    sawMarks: sometimes(0.8, 0.04, 0.6),
    sharedSaw: random.chance(0.25) ? drawSaw(random) : null,
    speckle: random.scale(0.05, 0.55),
    mottle: random.scale(0.05, 0.4),
    stainShare: sometimes(0.65, 0.05, 0.8),
    cracksPerBoard: sometimes(0.85, 0.3, 3),
    // Old stock splits wide open.
    splitShare: random.chance(0.25) ? random.between(0.15, 0.5) : 0.05,
    knotShare: sometimes(0.5, 0.04, 0.3),
    rim: random.chance(0.45) ? random.between(0.1, 0.8) : -sometimes(0.75, 0.15, 0.75),
    evenRims: random.chance(0.4),
    paint: painted ? (random.chance(0.3) ? varied(random, [0.75, 0.75, 0.75], 0.1, 0.05) : vividColour(random)) : null,
    paintCover: random.between(0.4, 1.6),
    stamp: random.chance(0.17)
      ? {
          colour: varied(random, vividColour(random), 0.5).map((value) => value * 0.6),
          length: random.between(0.8, 2.6),
          height: random.between(0.25, 0.6),
          share: random.between(0.3, 1.4),
          wander: random.between(0.02, 0.2),
        }
      : null,
    bark: random.chance(0.65) ? barkColour(random) : null,
    barkMm: sometimes(0.65, 0.5, 4),
    fibres: sometimes(0.65, 0.1, 2),
  };
}

function drawPith(random, look, width, height) {
  if (random.chance(look.pithShare)) return [random.normal(width / 5), random.normal(height * 0.6)];
  const angle = random.chance(0.6)
    ? (random.sign() * Math.PI) / 2 + random.normal(0.5)
    : random.between(0, 2 * Math.PI);
  const distance = height / 2 + random.scale(10, 350);
  return [Math.cos(angle) * (distance + width / 3), Math.sin(angle) * distance];
}

// Drying cracks run toward the pith, and taper to both tips. The long ones cross the whole board.
function drawCrack(random, { unitMm, splitShare }, pith, width, height) {
  const x = random.between(-0.47, 0.47) * width;
  const y = random.chance(0.5) ? (random.sign() * height) / 2 : random.normal(height / 4);
  const radial = Math.atan2(y - pith[1], x - pith[0]) + (random.chance(0.08) ? Math.PI / 2 : 0);
  const isAcross = width > 1.5 * height && random.chance(0.45);
  const angle = (isAcross ? Math.PI / 2 : radial) + random.normal(0.17);
  return {
    x,
    y,
    cos: Math.cos(angle),
    sin: Math.sin(angle),
    reach: height * random.scale(0.35, 1.8),
    halfWidth: unitMm * (random.chance(splitShare) ? random.between(0.5, 1.5) : random.scale(0.15, 0.9)),
    wobble: unitMm * random.scale(0.5, 2.8),
  };
}

const drawCracks = (random, look, ...board) =>
  Array.from({ length: Math.floor(look.cracksPerBoard * random.between(0, 2) + random.next()) }, () =>
    drawCrack(random, look, ...board),
  );

function crackShade(cracks, u, v, mmPerPx, unitMm) {
  let shade = 1;
  for (let i = 0; i < cracks.length; i++) {
    const { x, y, cos, sin, reach, halfWidth, wobble } = cracks[i];
    const along = (u - x) * cos + (v - y) * sin;
    const aside = (v - y) * cos - (u - x) * sin;
    if (Math.abs(along) > reach || Math.abs(aside) > wobble + halfWidth + mmPerPx) continue;
    const open = halfWidth * (1 - Math.abs(along) / reach) * (1.2 + 0.6 * noise(along / (3 * unitMm), y));
    const off = Math.abs(aside + wobble * cloudNoise(along / (9 * unitMm), x));
    shade *= 1 - 0.92 * saturate((open - off) / mmPerPx + 0.5) * saturate((2.5 * open) / mmPerPx);
  }
  return shade;
}

function paintStamp(stamp, u, v, out) {
  const along = (u - stamp.x) / stamp.height;
  const up = (v - stamp.y + stamp.slope * u) / stamp.height;
  if (Math.abs(up) > 0.5 || Math.abs(along) > stamp.length / stamp.height / 2) return;
  blendColour(out, stamp.colour, stamp.ink * saturate(1.6 - 5 * Math.abs(noise(along * 2.6 + 9, up * 2.2 + 40))));
}

/**
 * (random, look, {shape, angle, x, y, width, height, barkEdges, pith, cracks}) -> {colour, paintEnd, barkMm}. `shape` is the outline
 * about the board's centre, before it is turned by `angle` and moved to `x`, `y`.
 */
export function createEndGrain(
  random,
  look,
  {
    shape,
    angle,
    x,
    y,
    width,
    height,
    barkEdges = [],
    pith = drawPith(random, look, width, height),
    cracks = drawCracks(random, look, pith, width, height),
  },
) {
  const { unitMm } = look;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const planes = edgePlanes(shape);
  const seed = random.between(0, 250);
  const [pithU, pithV] = pith;
  const weathered = random.chance(look.weatheredShare);
  const colour = weathered
    ? weatheredColour(random)
    : varied(random, look.colour, look.colourSpread * (random.chance(0.06) ? 2.5 : 1));
  const ringMm = unitMm * random.scale(1.5, 9);
  const rings = look.rings * random.between(0.3, 1.4);
  const bands = random.scale(0.03, 0.28);
  const ringWarp = unitMm * random.scale(0.5, 7);
  const rays = random.chance(0.3) ? random.between(0.05, 0.25) : 0;
  const heartMm = random.chance(look.heartShare)
    ? Math.hypot(random.normal(width / 4) - pithU, random.normal(height / 3) - pithV)
    : -1e3;
  const heartTint = varied(random, [0.75, 0.64, 0.55], 0.22, 0.08);
  const heartFadeMm = unitMm * random.scale(0.7, 10);
  const saw = look.sharedSaw ?? drawSaw(random);
  const sawMarks = look.sawMarks * random.between(0.2, 1.5);
  const sawStep = random.chance(0.16) ? random.normal(0.16) : 0;
  const sawStepAt = random.normal(width / 4);
  const speckle = look.speckle * random.between(0.6, 1.3) * (weathered ? random.between(1.3, 3) : 1);
  const speckleMm = unitMm * random.between(1, 2.2);
  const speckleStretch = random.between(1, 2.5);
  const fade = random.normal(0.16) / width;
  const stainTint = random.chance(look.stainShare)
    ? random.chance(0.2)
      ? [1.5, 1.65, 1.9]
      : varied(random, [0.48, 0.48, 0.48], 0.45, 0.2)
    : null;
  const [stainMm, stainLevel, stainEdge, stainFollowsRays] = [
    unitMm * random.scale(6, 50),
    random.between(0.05, 0.5),
    random.scale(2, 12),
    random.chance(0.35),
  ];
  const knot = random.chance(look.knotShare)
    ? {
        u: random.normal(width / 4),
        v: random.normal(height / 4),
        radius: unitMm * random.scale(1.2, 8),
        stretch: random.scale(1, 4),
        skew: random.normal(0.5),
      }
    : null;
  const knotTint = [0.4, 0.26, 0.17];
  const rims = shape.map(() => look.rim * (look.evenRims ? 1 : random.between(-0.2, 1.3)));
  const rimMm = unitMm * random.between(1, 2.8);
  const barkMm = look.bark ? unitMm * look.barkMm * random.between(0.5, 1.2) : 0;
  const barkOn = shape.map((_, edge) => (barkEdges.includes(edge) ? barkMm : 0));
  const paint = look.paint && random.chance(0.96) ? varied(random, look.paint, look.colourSpread / 2) : null;
  const stamp =
    look.stamp && random.chance(look.stamp.share)
      ? {
          colour: look.stamp.colour,
          length: look.stamp.length * height,
          height: look.stamp.height * height,
          x: random.normal(look.stamp.wander) * width,
          y: random.normal(height / 10),
          slope: random.normal(0.05),
          ink: random.between(0.5, 1),
        }
      : null;

  function paintEnd(groupX, groupY, mmPerPx, out) {
    const u = (groupX - x) * cos + (groupY - y) * sin;
    const v = (groupY - y) * cos - (groupX - x) * sin;
    const blotch = cloudNoise(u / (22 * unitMm) + seed, v / (16 * unitMm));
    const reach = Math.sqrt((u - pithU) ** 2 + (v - pithV) ** 2) + 0.01;
    const radius = reach + ringWarp * noise(u / (40 * unitMm), v / (40 * unitMm) + seed) + 0.6 * unitMm * blotch;
    const bearing = ((u - pithU + 0.7 * (v - pithV)) / reach) * (Math.abs(pithU) + Math.abs(pithV) + 30);

    const ring = radius / ringMm + 1.3 * noise(radius / (4 * ringMm), seed);
    const lateWood = (ring - Math.floor(ring)) ** 2 - 0.33;
    let grain =
      -1.6 * rings * lateWood * saturate(ringMm / mmPerPx / 1.5 - 0.6) + bands * noise(radius / (9 * unitMm), seed + 9);
    if (rays) grain += rays * noise(bearing / (1.6 * unitMm), radius / 40 + seed);

    const sawX = look.sharedSaw ? groupX : u;
    const sawY = look.sharedSaw ? groupY : v;
    const alongCut = sawY * saw.cos - sawX * saw.sin;
    const acrossCut = sawX * saw.cos + sawY * saw.sin + saw.bend * alongCut * alongCut;
    const tooth = acrossCut / (saw.pitchMm * unitMm);
    let relief =
      sawMarks * (noise(tooth + saw.seed, alongCut / (60 * unitMm)) + 0.5 * noise(tooth / 5, saw.seed)) * (1 + blotch);
    relief +=
      speckle *
      noise(acrossCut / speckleMm + seed, alongCut / (speckleMm * speckleStretch)) *
      (1 + 1.2 * lateWood - 0.6 * blotch);
    relief += sawStep * saturate((acrossCut - sawStepAt) / mmPerPx) + look.mottle * blotch + fade * u;

    let barkShare = 0;
    for (let edge = 0; edge < rims.length; edge++) {
      const inset = planes[3 * edge + 2] - planes[3 * edge] * u - planes[3 * edge + 1] * v;
      if (inset < rimMm)
        relief +=
          rims[edge] *
          (1 - inset / rimMm) *
          (1 + (look.evenRims ? 0.3 : 1.3) * noise(u / (2.5 * unitMm) + seed, v / (2.5 * unitMm)));
      if (inset < 2 * barkOn[edge])
        barkShare = Math.max(barkShare, saturate(0.5 + (barkMm * (1 + blotch / 4) - inset) / mmPerPx));
    }

    setColour(out, colour);
    out[0] *= Math.max(0.2, 1 + 0.85 * grain);
    out[1] *= Math.max(0.2, 1 + grain);
    out[2] *= Math.max(0.2, 1 + 1.2 * grain);
    tintColour(out, heartTint, saturate((heartMm - radius) / heartFadeMm));
    if (reach < 2 * unitMm) tintColour(out, knotTint, 1);
    if (knot) {
      const [du, dv] = [(u - knot.u) / knot.stretch, v - knot.v + knot.skew * (u - knot.u)];
      tintColour(out, knotTint, saturate(3 - (3 * Math.sqrt(du * du + dv * dv)) / knot.radius));
    }
    if (stainTint) {
      const stain = stainFollowsRays
        ? cloudNoise(bearing / (stainMm / 2), radius / (3 * stainMm) + seed)
        : cloudNoise(u / stainMm + 70, v / stainMm + seed);
      tintColour(out, stainTint, saturate((stain - stainLevel) * stainEdge));
    }
    if (barkShare) blendColour(out, look.bark, barkShare);
    if (paint)
      blendColour(out, paint, 0.95 * saturate(look.paintCover + 0.7 * cloudNoise(groupX / 170, groupY / 120) + grain));
    if (stamp) paintStamp(stamp, u, v, out);
    setColour(out, out, Math.max(0.15, 1 + (paint ? 0.6 : 1) * relief) * crackShade(cracks, u, v, mmPerPx, unitMm));
  }
  return { colour, paintEnd, barkMm };
}
