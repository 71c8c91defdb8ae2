// What the network says of each cell of 2×2 pixels. The trainer and the board finder both read it from here.

export const CELL_PX = 2;

/** The sides of the network's input are multiples of this. */
export const SIDE_MULTIPLE_PX = 32;

/**
 * The first three are log-odds: well inside one board, on any board's end, and on an end that lies behind the face.
 * The rest are the encoded distances from the cell's centre to the four edges of its board, along the picture's axes.
 */
export const CHANNEL = { core: 0, board: 1, recessed: 2, left: 3, right: 4, top: 5, bottom: 6 };
export const OUTPUT_CHANNELS = 7;

/** Distances are learnt up to this far; a longer one reads as this. */
export const MAX_REACH_PX = 128;

// On a log scale, so that the network is most exact where it is close to an edge.
export const encodeReach = (px) => Math.log((Math.min(MAX_REACH_PX, Math.max(-2, px)) + 4) / 16);
export const decodeReach = (value) => 16 * Math.exp(value) - 4;

export const probabilityOf = (logOdds) => 1 / (1 + Math.exp(-logOdds));
export const logOddsOf = (probability) => Math.log(probability / (1 - probability));
