import { editCarrier } from "../src/editing/carryOver";

const board = (id, left, right, stack) => ({
  id,
  stack,
  polygon: [left, right, right, left].map((x, corner) => [x, corner < 2 ? 0 : 38]),
});

// The server's analysis sees one board where the phone's saw b and c, and numbers its stacks the other way round.
const onPhone = {
  boards: [board("a", 0, 100, 0), board("b", 100, 200, 0), board("c", 200, 300, 0)],
  leftOut: [board("d", 400, 500, 1)],
};
const onServer = { boards: [board("A", 2, 101, 1), board("BC", 101, 300, 1)], leftOut: [board("D", 401, 499, 0)] };
const carry = editCarrier(onPhone, onServer);

test("an edit passes to the same board of another analysis, and never to one that only holds it", () => {
  expect(carry({ type: "delete", ids: ["a", "b", "d"] }).ids).toEqual(["A", "b", "D"]);
});

test("a choice of stack passes only to a stack of the same boards", () => {
  const edit = { type: "chooseStack", stack: 1, isChosen: true };
  expect(carry(edit)).toEqual({ ...edit, stack: 0 });
  const oneStack = { boards: [...onServer.boards, board("D", 401, 499, 1)] };
  expect(editCarrier(onPhone, oneStack)(edit)).toBeNull();
});
