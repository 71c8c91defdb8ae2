/** The `edge` of a hit on a prism's near or far end; sides count from 0. */
export const NEAR_END = -1;
export const FAR_END = -2;

/** What a ray is for: to see the nearest thing, the same but for straps and tags, or to learn whether anything is there. */
export const [SIGHT, THROUGH_COVERS, SHADOW] = [0, 1, 2];

/** () -> the record that `trace` fills: `x`, `y` and `z` are in the group's frame. */
export const createHit = () => ({ distance: 0.5, group: null, prism: null, edge: 0, x: 0.5, y: 0.5, z: 0.5 });

// The ray in the current group's frame (start, direction, the direction's inverse), and the stretch of it in the group's box.
const local = new Float64Array(11);
const [ENTER, LEAVE] = [9, 10];

// Walks the cells that the ray crosses. Most of a scene's time is spent here, so it reads typed arrays alone.
function hitGroup(group, hit, purpose) {
  const { box, cellMm, columns, rows, cellStarts, cellPrisms, cellFronts, depths, planeStarts, planes } = group;
  const x = local[0],
    y = local[1],
    z = local[2],
    dx = local[3],
    dy = local[4],
    dz = local[5];
  const perX = local[6],
    perY = local[7],
    perZ = local[8];
  let column = Math.min(columns - 1, ((x - box[0] + dx * local[ENTER]) / cellMm) | 0);
  let row = Math.min(rows - 1, ((y - box[2] + dy * local[ENTER]) / cellMm) | 0);
  const columnStep = dx > 0 ? 1 : -1,
    rowStep = dy > 0 ? 1 : -1,
    nearer = dz > 0 ? 0 : 1;
  let nextColumnAt = ((column + (dx > 0 ? 1 : 0)) * cellMm + box[0] - x) * perX;
  let nextRowAt = ((row + (dy > 0 ? 1 : 0)) * cellMm + box[2] - y) * perY;
  let nearest = hit.distance,
    found = -1,
    foundEdge = 0,
    tested = -1;
  let cellEnter = local[ENTER];
  for (;;) {
    const cell = row * columns + column;
    const cellLeave = nextColumnAt < nextRowAt ? nextColumnAt : nextRowAt;
    const reachesPrisms = z + dz * (dz > 0 ? cellLeave : cellEnter) >= cellFronts[cell];
    for (let i = cellStarts[cell], last = reachesPrisms ? cellStarts[cell + 1] : 0; i < last; i++) {
      const index = cellPrisms[i];
      if (index === tested) continue;
      let enter = (depths[2 * index + nearer] - z) * perZ;
      let leave = (depths[2 * index + 1 - nearer] - z) * perZ;
      if (nearest < leave) leave = nearest;
      if (leave <= 0 || enter >= leave || enter > cellLeave) continue;
      tested = index;
      let edge = dz > 0 ? NEAR_END : FAR_END;
      const first = planeStarts[index];
      for (let at = first, end = planeStarts[index + 1]; at < end && enter < leave && leave > 0; at += 3) {
        const approach = planes[at] * dx + planes[at + 1] * dy;
        const distance = (planes[at + 2] - planes[at] * x - planes[at + 1] * y) / approach;
        if (approach >= 0) {
          if (distance < leave) leave = distance;
        } else if (distance > enter) {
          enter = distance;
          edge = ((at - first) / 3) | 0;
        }
      }
      if (enter >= leave || enter <= 0 || (purpose === THROUGH_COVERS && group.prisms[index].covers)) continue;
      if (purpose === SHADOW) return true;
      nearest = enter;
      found = index;
      foundEdge = edge;
    }
    if (cellLeave >= nearest || cellLeave >= local[LEAVE]) break;
    cellEnter = cellLeave;
    if (nextColumnAt < nextRowAt) {
      column += columnStep;
      nextColumnAt += columnStep * cellMm * perX;
    } else {
      row += rowStep;
      nextRowAt += rowStep * cellMm * perY;
    }
    if (column < 0 || column >= columns || row < 0 || row >= rows) break;
  }
  if (found < 0) return false;
  hit.distance = nearest;
  hit.group = group;
  hit.prism = group.prisms[found];
  hit.edge = foundEdge;
  hit.x = x + dx * nearest;
  hit.y = y + dy * nearest;
  hit.z = z + dz * nearest;
  return true;
}

// Puts the ray into the group's frame, and says whether it crosses the group's box.
function entersGroup({ origin, axes, box }, ray, hit) {
  const x = ray[0] - origin[0],
    y = ray[1] - origin[1],
    z = ray[2] - origin[2];
  let enter = 0;
  let leave = hit.distance;
  for (let axis = 2; axis >= 0; axis--) {
    const a = axes[3 * axis],
      b = axes[3 * axis + 1],
      c = axes[3 * axis + 2];
    const start = a * x + b * y + c * z;
    // Never exactly zero, so that dividing by it is safe.
    const heading = a * ray[3] + b * ray[4] + c * ray[5] + 1e-12;
    const inverse = 1 / heading;
    const near = (box[2 * axis + (heading > 0 ? 0 : 1)] - start) * inverse;
    const far = (box[2 * axis + (heading > 0 ? 1 : 0)] - start) * inverse;
    if (near > enter) enter = near;
    if (far < leave) leave = far;
    if (enter >= leave) return false;
    local[axis] = start;
    local[3 + axis] = heading;
    local[6 + axis] = inverse;
  }
  local[ENTER] = enter;
  local[LEAVE] = leave;
  return true;
}

/** (groups, ray: [x, y, z, dx, dy, dz], hit, purpose) -> whether anything was hit; but for a shadow, fills `hit` with the nearest. */
export function trace(groups, ray, hit, purpose) {
  hit.distance = 1e6;
  hit.prism = null;
  for (let i = 0; i < groups.length; i++)
    if (entersGroup(groups[i], ray, hit) && hitGroup(groups[i], hit, purpose) && purpose === SHADOW) return true;
  return hit.prism !== null;
}
