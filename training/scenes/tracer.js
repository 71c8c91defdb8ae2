/** The `edge` of a hit on a prism's near or far end; sides count from 0. */
export const NEAR_END = -1;
export const FAR_END = -2;

/** () -> the record that `trace` fills: `x`, `y` and `z` are in the group's frame. */
export const createHit = () => ({ distance: 0.5, group: null, prism: null, edge: 0, x: 0.5, y: 0.5, z: 0.5 });

// The ray in the current group's frame: start, then direction.
const local = new Float64Array(6);

function hitPrism(prism, group, hit) {
  const x = local[0],
    y = local[1],
    z = local[2],
    dx = local[3],
    dy = local[4],
    dz = local[5];
  let enter = ((dz > 0 ? prism.front : prism.back) - z) / dz;
  let leave = Math.min(hit.distance, ((dz > 0 ? prism.back : prism.front) - z) / dz);
  if (leave <= 0 || enter >= leave) return;
  let edge = dz > 0 ? NEAR_END : FAR_END;
  const { planes } = prism;
  for (let i = 0; i < planes.length; i += 3) {
    const approach = planes[i] * dx + planes[i + 1] * dy;
    const distance = (planes[i + 2] - planes[i] * x - planes[i + 1] * y) / approach;
    if (approach >= 0) {
      if (distance < leave) leave = distance;
    } else if (distance > enter) {
      enter = distance;
      edge = (i / 3) | 0;
    }
    if (enter >= leave || leave <= 0) return;
  }
  if (enter <= 0) return;
  hit.distance = enter;
  hit.group = group;
  hit.prism = prism;
  hit.edge = edge;
  hit.x = x + dx * enter;
  hit.y = y + dy * enter;
  hit.z = z + dz * enter;
}

function hitGroup(group, hit, throughCovers) {
  const { box, cellMm, columns, rows, cells } = group;
  let enter = 0;
  let leave = hit.distance;
  for (let axis = 2; axis >= 0; axis--) {
    const inverse = 1 / local[3 + axis];
    const low = (box[2 * axis] - local[axis]) * inverse;
    const high = (box[2 * axis + 1] - local[axis]) * inverse;
    enter = Math.max(enter, low < high ? low : high);
    leave = Math.min(leave, low < high ? high : low);
    if (enter >= leave) return;
  }
  const x = local[0] - box[0],
    y = local[1] - box[2],
    dx = local[3],
    dy = local[4];
  let column = Math.min(columns - 1, ((x + dx * enter) / cellMm) | 0);
  let row = Math.min(rows - 1, ((y + dy * enter) / cellMm) | 0);
  while (column >= 0 && column < columns && row >= 0 && row < rows) {
    const cell = cells[row * columns + column];
    for (let i = 0; i < cell.length; i++) if (!(throughCovers && cell[i].covers)) hitPrism(cell[i], group, hit);
    const nextColumnAt = ((column + (dx > 0 ? 1 : 0)) * cellMm - x) / dx;
    const nextRowAt = ((row + (dy > 0 ? 1 : 0)) * cellMm - y) / dy;
    if (Math.min(nextColumnAt, nextRowAt) >= Math.min(leave, hit.distance)) return;
    if (nextColumnAt < nextRowAt) column += dx > 0 ? 1 : -1;
    else row += dy > 0 ? 1 : -1;
  }
}

/** (groups, ray: [x, y, z, dx, dy, dz], hit, throughCovers) -> whether anything was hit; fills `hit` with the nearest. */
export function trace(groups, ray, hit, throughCovers) {
  hit.distance = 1e6;
  hit.prism = null;
  for (let i = 0; i < groups.length; i++) {
    const { origin, axes } = groups[i];
    const x = ray[0] - origin[0],
      y = ray[1] - origin[1],
      z = ray[2] - origin[2];
    for (let axis = 0; axis < 3; axis++) {
      const a = axes[3 * axis],
        b = axes[3 * axis + 1],
        c = axes[3 * axis + 2];
      local[axis] = a * x + b * y + c * z;
      // Never exactly zero, so that dividing by it is safe.
      local[3 + axis] = a * ray[3] + b * ray[4] + c * ray[5] + 1e-12;
    }
    hitGroup(groups[i], hit, throughCovers);
  }
  return hit.prism !== null;
}
