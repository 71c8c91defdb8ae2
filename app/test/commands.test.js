import { bounds } from "../../core/geometry.js";
import { liveBoards } from "../../core/tally.js";
import { BROWSING, COMMANDS, pickedCell, stateOf } from "../src/editing/commands";
import { confirmationOf, doubtsOf, fixOf } from "../src/editing/doubts";
import { tallyAfter } from "../src/editing/edits";
import { lengthsOf } from "../src/editing/lengths";
import { drawnOutline } from "../src/editing/newBoard";
import { rectangle, twelveBoards } from "./support/sheets";

const REACH = 20;

/** Plays commands, each [name, ...values], as the screen would. Gives the last state with its notice and the edits. */
function play(measurement, ...steps) {
  const edits = [];
  const stateIn = (mode) => {
    const tally = tallyAfter(measurement, edits);
    return stateOf({ ...tally, live: liveBoards(tally.boards) }, mode, true);
  };
  let state = stateIn(BROWSING);
  for (const [name, ...values] of steps) {
    const { edit, mode = state.mode, notice } = COMMANDS[name](state, ...values);
    if (edit) edits.push(edit);
    state = { ...stateIn(mode), notice };
  }
  return { ...state, edits, chosen: state.selection.map((board) => board.index) };
}

const draft = twelveBoards();
const widthsOf = ({ tally }) => tally.live.map((board) => board.widthMm);

describe("a cell of the grid", () => {
  const pick = ["pickCell", { lengthMm: 3000, column: 140 }];
  const widened = [["pickBoard", "b1"], ["setWidth", 140], ["close"]];

  test("lights up its boards, and a second tap puts them out", () => {
    const { tally, selection, chosen } = play(draft, ...widened, pick);
    expect([chosen, pickedCell(tally, selection).column]).toEqual([[1], 140]);
    expect(play(draft, ...widened, pick, pick).chosen).toEqual([]);
  });

  test("is not shown as picked once another rule has given it more boards than are lit", () => {
    const nominal = ["changeForm", {}, { tallyRule: "nominal", nominalWidthsMm: [140] }];
    const { tally, selection } = play(draft, ...widened, pick, nominal);
    expect(pickedCell(tally, selection)).toBeNull();
    expect(play(draft, ...widened, pick, nominal, pick).chosen).toHaveLength(12);
  });
});

describe("picking a board", () => {
  test("takes the nearest one in reach, and lets go on a tap far from any", () => {
    expect(play(draft, ["tapPhoto", [300, 88], REACH]).chosen).toEqual([2]);
    expect(play(draft, ["pickBoard", "b2"], ["tapPhoto", [300, 20], REACH]).mode).toEqual(BROWSING);
  });

  test("steps round from the first board to the last", () => {
    expect(play(draft, ["pickBoard", "b1"], ["step", -1]).chosen).toEqual([12]);
    expect(play(draft, ["pickBoard", "b12"], ["step", 1]).chosen).toEqual([1]);
  });

  test("and choosing the length that it has records no edit", () => {
    expect(play(draft, ["pickBoard", "b1"], ["setLength", 3000]).edits).toEqual([]);
  });

  test("is all that is left without the right to edit", () => {
    const { tally } = play(draft);
    expect(stateOf(tally, { name: "cluster", ids: ["b1"] }, false).mode).toEqual(BROWSING);
    expect(stateOf(tally, { name: "board", ids: ["b1"] }, false).selection).toHaveLength(1);
  });
});

describe("a cluster", () => {
  const firstColumn = ["circle", rectangle(90, 90, 170, 110)];

  test("grows with each circle, and a tap puts a board in or takes it out", () => {
    const taps = [
      ["tapPhoto", [150, 110], REACH],
      ["tapPhoto", [600, 170], REACH],
    ];
    const state = play(draft, ["start", "cluster"], firstColumn, ["circle", rectangle(90, 128, 320, 30)], ...taps);
    expect(state.chosen).toEqual([5, 6, 9, 12]);
  });

  test("takes one length as one step of undo, and the legend follows", () => {
    const { edits, tally, mode } = play(draft, ["start", "cluster"], firstColumn, ["setLength", 2400]);
    expect(edits).toHaveLength(1);
    expect(mode).toEqual(BROWSING);
    expect(lengthsOf(tally)).toMatchObject([
      { lengthMm: 3000, boardCount: 9 },
      { lengthMm: 2400, boardCount: 3 },
    ]);
  });

  test("is not merged when its boards lie apart", () => {
    const state = play(draft, ["start", "cluster"], ["pickBoard", "b1"], ["pickBoard", "b12"], ["mergeCluster"]);
    expect(state).toMatchObject({ edits: [], notice: { key: "notOneBoard" } });
  });
});

describe("mending outlines", () => {
  test("a split at a tapped joint and a merge give the board back", () => {
    const splitting = [["pickBoard", "b1"], ["startSplit"], ["tapPhoto", [160, 110], REACH], ["split"]];
    expect(widthsOf(play(draft, ...splitting)).slice(0, 3)).toEqual([60, 90, 150]);
    expect(widthsOf(play(draft, ...splitting, ["startMerge"], ["tapPhoto", [200, 110], REACH]))).toEqual(
      widthsOf(play(draft)),
    );
  });

  test("a cut outside the board is ignored", () => {
    expect(play(draft, ["pickBoard", "b1"], ["startSplit"], ["moveCut", [600, 110]]).mode.cut).toEqual([175, 112.5]);
  });

  test("two layers taken for one board are split along it", () => {
    const boards = draft.boards.filter(({ id }) => id !== "b5");
    const stacked = { ...draft, boards: [{ ...boards[0], polygon: rectangle(100, 100, 150, 55) }, ...boards.slice(1)] };
    const splitting = [["pickBoard", "b1"], ["startSplit"]];
    expect(play(stacked, ...splitting).mode.direction).toBe("along");
    expect(widthsOf(play(stacked, ...splitting, ["split"]))).toEqual(widthsOf(play(draft)));
  });

  test.each([
    ["of two layers", ["b1", "b5"]],
    ["with a third between them", ["b1", "b2", "b4"]],
  ])("boards %s are not merged", (_, ids) => {
    const state = play(draft, ["start", "cluster"], ...ids.map((id) => ["pickBoard", id]), ["mergeCluster"]);
    expect(state).toMatchObject({ edits: [], notice: { key: "notOneBoard" } });
  });

  test("the parts of a typed width add up to it, and merge back into it", () => {
    const splitting = [["pickBoard", "b1"], ["setWidth", 141], ["startSplit"], ["moveCut", [160, 110]], ["split"]];
    expect(widthsOf(play(draft, ...splitting)).slice(0, 2)).toEqual([56, 85]);
    expect(widthsOf(play(draft, ...splitting, ["startMerge"], ["tapPhoto", [200, 110], REACH]))[0]).toBe(141);
  });

  test("a board is not added on top of another", () => {
    expect(play(draft, ["add", rectangle(110, 100, 100)])).toMatchObject({ edits: [], notice: { key: "placeTaken" } });
    expect(play(draft, ["add", rectangle(700, 100, 80)]).chosen).toEqual([5]);
  });

  test("a drawn board keeps to its layer wherever the finger slides, unless it is drawn across the layers", () => {
    const { calibration } = play(draft).tally;
    const drawn = (finger) =>
      bounds(drawnOutline({ start: [100, 300], finger, crosshair: [finger[0], finger[1] - 40] }, calibration));
    expect(drawn([220, 300])).toEqual({ left: 100, right: 220, top: 288, bottom: 313 });
    expect(drawn([220, 360])).toEqual(drawn([220, 300]));
    expect(drawn([104, 490])).toMatchObject({ top: 300, bottom: 450 });
  });
});

describe("doubts", () => {
  const DOUBTS = { b2: ["width", 0.7], b6: ["maybe_part", 0.2], b7: ["maybe_part", 0.2], b9: ["maybe_two", 0.4] };
  const doubting = (board, [doubt, confidence]) => ({ ...board, doubtful: true, doubt, confidence });
  const doubted = {
    ...draft,
    survey: { ...draft.survey, gaps: [{ polygon: rectangle(700, 100, 80), stack: null }] },
    boards: draft.boards.map((board) => (DOUBTS[board.id] ? doubting(board, DOUBTS[board.id]) : board)),
  };
  const { tally } = play(doubted);
  const doubts = doubtsOf(tally);

  test("come worst first, with two parts as one", () => {
    expect(doubts.map(({ reason, boards }) => [reason, ...boards.map(({ id }) => id)])).toEqual([
      ["gap"],
      ["maybe_part", "b6", "b7"],
      ["maybe_two", "b9"],
      ["width", "b2"],
    ]);
  });

  test("are each settled by their fix, or all at once as they are", () => {
    const fixed = play(doubted, ...doubts.map((doubt) => ["apply", fixOf(tally, doubt)]));
    expect(widthsOf(fixed).slice(4, 10)).toEqual([80, 150, 300, 150, 75, 75]);
    const confirmed = play(doubted, ["apply", confirmationOf(doubts)]);
    expect([fixed.tally.doubtCount, confirmed.tally.doubtCount]).toEqual([0, 0]);
    expect(confirmed.tally).toMatchObject({ volumeM3: tally.volumeM3, handEditCount: 0 });
  });

  test("of a joint outlast one width for all", () => {
    const { tally: after } = play(doubted, ["pickBoard", "b1"], ["setWidthOfAll", 148]);
    expect(doubtsOf(after).map(({ reason }) => reason)).toEqual(["gap", "maybe_part", "maybe_two"]);
  });
});

test("the scale follows a taped board whose outline is then mended", () => {
  const taping = [
    ["pickBoard", "b1"],
    ["tape", 120],
    ["pickBoard", "b1"],
  ];
  expect(widthsOf(play(draft, ...taping)).slice(0, 2)).toEqual([120, 120]);
  expect(widthsOf(play(draft, ...taping, ["reshape", rectangle(100, 100, 100)])).slice(0, 2)).toEqual([120, 180]);
});
