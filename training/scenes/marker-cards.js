import { markerCells } from "../../vision/markers/pattern.js";
import { setColour } from "./colour.js";
import { saturate } from "./noise.js";
import { boundsOf, createGroup, createPrism, rectangle } from "./solids.js";
import { coated } from "./surfaces.js";

const MARKER_MM = 100;
const SHEET_MM = 150;
const WHITE = [1, 1, 1];

function markerCard(random, id, origin, turn) {
  const cells = markerCells(id);
  const cellMm = MARKER_MM / cells.length;
  const whiteAt = (column, row) => cells[row]?.[column] ?? 1;
  // Averaged over the pixel, since the scale of a whole scene rests on these edges.
  const paintEnd = (u, v, mmPerPx, out) => {
    const [[column, across], [row, down]] = [u, -v].map((mm) => {
      const border = Math.round(mm / cellMm);
      return [border + cells.length / 2, saturate(0.5 + (mm - border * cellMm) / mmPerPx)];
    });
    const inRow = (at) => whiteAt(column - 1, at) * (1 - across) + whiteAt(column, at) * across;
    const white = inRow(row - 1) * (1 - down) + inRow(row) * down;
    setColour(out, WHITE, (0.19 + 0.74 * white) ** 2.2);
  };
  const outline = rectangle(-SHEET_MM / 2, -SHEET_MM / 2, SHEET_MM, SHEET_MM);
  const sheet = createPrism({
    outline,
    front: 0,
    back: 3,
    ...coated((_x, _y, out) => setColour(out, WHITE, 0.8)),
    paintEnd,
    covers: true,
  });
  return createGroup([sheet], {
    origin,
    yaw: random.normal(0.02),
    pitch: random.normal(0.02),
    roll: turn + random.normal(0.03),
  });
}

// How far forward a card must be to lie on whatever stands at its place.
function frontAt(groups, x, y) {
  const fronts = groups.flatMap(({ prisms, origin }) =>
    prisms
      .filter((prism) => {
        const { left, right, bottom, top } = boundsOf(prism.outline);
        const [u, v, reach] = [x - origin[0], y - origin[1], SHEET_MM / 2];
        return u > left - reach && u < right + reach && v > bottom - reach && v < top + reach;
      })
      .map((prism) => prism.front + origin[2] - 6),
  );
  return Math.min(0, ...fronts);
}

/**
 * (random, subject, {markers: how many, markersAt: top | corners | sides | face, markersTurned}, groups that they may
 * lie on) -> a group for each card.
 */
export function markerCards(random, { width, height }, { markers, markersAt, markersTurned }, groups) {
  const half = SHEET_MM / 2;
  const [topLeft, lowRight] = [
    [half, height + half + 4],
    [width + half + 20, half],
  ];
  const usual = random.chance(0.5) ? "top" : "corners";
  const places = {
    top: [topLeft, [width - half, topLeft[1]]],
    corners: [topLeft, lowRight],
    sides: [[-half - 20, height - half], lowRight],
    face: [
      [half + 0.06 * width, 0.94 * height - half],
      [0.94 * width - half, half + 0.06 * height],
    ],
  }[markersAt ?? usual];
  return places.slice(0, markers).map(([x, y], id) => {
    const tilt = markersTurned && markersAt === "face" ? random.normal(0.3) : 0;
    const turn = markersTurned ? tilt + (random.whole(0, 3) * Math.PI) / 2 : 0;
    return markerCard(random, id, [x, y, markersAt ? frontAt(groups, x, y) : 0], turn);
  });
}
