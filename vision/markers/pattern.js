/** The two markers are ids 0 and 1 of the AprilTag 36h11 family, drawn the way up that the family defines. */
const PATTERNS = [
  [
    "########", //
    "#..#.#.#",
    "##...#.#",
    "##..####",
    "#.#.####",
    "##.#..##",
    "####.###",
    "########",
  ],
  [
    "########", //
    "#..#..##",
    "##.#...#",
    "#....###",
    "##..####",
    "#.#..#.#",
    "###.##.#",
    "########",
  ],
];

export const MARKER_IDS = [0, 1];

/** Cells along one side of the black square, its border included. */
export const CELLS_PER_SIDE = 8;

/** A marker's cells as 8 rows of 8, top row first: 1 is white and 0 is black. */
export function markerCells(id) {
  return PATTERNS[id].map((row) => [...row].map((cell) => (cell === "." ? 1 : 0)));
}
