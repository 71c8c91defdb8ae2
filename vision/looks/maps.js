// What the network says of each cell of 2×2 pixels. The trainer and the board finder both read it from here.

export const CELL_PX = 2;

/** The sides of the network's input are multiples of this. */
export const SIDE_MULTIPLE_PX = 32;

export const SIDES = ["left", "right", "top", "bottom"];

/**
 * The network's maps, in order. `left` to `bottom` are the encoded distances from the cell's centre to the four edges of
 * its board, along the picture's axes. The rest are log-odds: well inside one board, on any board's end, on an end that
 * lies behind the face, and on wood. Stacked blocks may pass for boards on all but the last, so that a very even pack is
 * not lost for looking like them.
 */
export const MAPS = [...SIDES, "core", "board", "recessed", "lumber"];

/** (a map's name) -> that of the map which says the same of the mirror image. */
export const mirrorOf = (name) => ({ left: "right", right: "left" })[name] ?? name;

/** In log-odds: a cell below this is on no board, whatever lies around it. */
export const LEAST_BOARD = -2.5;

/** Distances are learnt up to this far; a longer one reads as this. */
export const MAX_REACH_PX = 128;

/** A distance is encoded as log((px + offset) / unit), so that the network is most exact where it is close to an edge. */
export const REACH_PX = { offset: 4, unit: 16 };
export const decodeReach = (value) => REACH_PX.unit * Math.exp(value) - REACH_PX.offset;

export const probabilityOf = (logOdds) => 1 / (1 + Math.exp(-logOdds));
export const logOddsOf = (probability) => Math.log(probability / (1 - probability));
