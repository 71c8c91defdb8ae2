import { overlayColors } from "../theme";

/** A bundle's lengths, the default first, as [{lengthMm, color, boardCount, isDefault}]. Unused ones count 0 boards. */
export function lengthsOf({ form, live }) {
  const counts = new Map([form.defaultLengthMm, ...form.extraLengthsMm].map((lengthMm) => [lengthMm, 0]));
  for (const { lengthMm } of live) counts.set(lengthMm, (counts.get(lengthMm) ?? 0) + 1);

  const [defaultColor, ...oddColors] = overlayColors;
  return [...counts].map(([lengthMm, boardCount], position) => ({
    lengthMm,
    boardCount,
    isDefault: position === 0,
    color: position === 0 ? defaultColor : oddColors[(position - 1) % oddColors.length],
  }));
}

/** The entry of `lengthsOf` that a board belongs to. */
export const lengthOf = (lengths, board) => lengths.find(({ lengthMm }) => lengthMm === board.lengthMm);
