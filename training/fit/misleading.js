// The networks are seldom wrong on the scenes that they learnt from, and judgements fitted there would trust them too far.
// So for fitting, their answers are pushed off by chance, as a real yard pushes them.
import { STRETCH_PX, STRIP_CHANNEL } from "../../vision/joints/strip.js";
import { CELL_PX, logOddsOf, MAPS, probabilityOf } from "../../vision/looks/maps.js";
import { resample, runNetwork } from "../../vision/node/tools.js";
import { noise } from "../scenes/noise.js";

// The most, in log-odds, by which each is pushed: a patch about one board in size, one of many boards, and an end.
const PUSH = { board: 1, region: 1, end: 2 };

const MISLEAD = {
  boards(values, { width }, shift) {
    const [cells, columns] = [values.length / MAPS.length, width / CELL_PX];
    const [core, board] = ["core", "board"].map((map) => values.subarray(MAPS.indexOf(map) * cells));
    for (let cell = 0; cell < cells; cell++) {
      const [x, y] = [cell % columns, Math.floor(cell / columns)];
      const share = Math.min(1, probabilityOf(core[cell]) / probabilityOf(board[cell]));
      board[cell] += PUSH.board * noise(x / 50 + shift, y / 15) + PUSH.region * noise(x / 120, y / 120 + shift);
      core[cell] = logOddsOf(share * probabilityOf(board[cell]) * (1 - 1e-9));
    }
  },
  ends(values, { width }, shift) {
    const stretches = width / STRETCH_PX;
    for (const side of ["left", "right"])
      for (let stretch = 0; stretch < stretches; stretch++)
        values[STRIP_CHANNEL[side] * stretches + stretch] += PUSH.end * noise(stretch / 12, shift + width / 7);
  },
};

/** (random) -> {resample, runNetwork}, whose networks take some places for more like a board, or its end, than they should, and others for less. */
export function misleadingTools(random) {
  const shift = random.between(0, 250);
  return {
    resample,
    async runNetwork(name, pixels, size) {
      const values = await runNetwork(name, pixels, size);
      MISLEAD[name](values, size, shift);
      return values;
    },
  };
}
