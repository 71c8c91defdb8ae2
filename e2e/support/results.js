import { expect } from "@playwright/test";
import { centroid } from "../../core/geometry.js";
import { fingersOn } from "./touch.js";

/** The Results screen of `measurement` on a page: its `fingers`, and where things are on it. */
export async function resultsOn(page, measurement) {
  const visible = (testId) => page.getByTestId(testId).filter({ visible: true });
  const photo = visible("photo");
  await photo.locator("img").waitFor({ state: "attached" });

  /** Where the photo lies, once it has stopped gliding. */
  async function restingBox() {
    let box = null;
    await expect(async () => {
      const earlier = box;
      box = await photo.boundingBox();
      expect(box).toEqual(earlier);
    }).toPass({ intervals: [150] });
    return box;
  }

  /** The screen points of photo pixels. */
  async function onScreen(...pixels) {
    const { x, y, width } = await restingBox();
    const scale = width / measurement.photoWidth;
    return pixels.map((pixel) => [x + pixel[0] * scale, y + pixel[1] * scale]);
  }

  const fingers = await fingersOn(page);
  const middleOf = async (number) => (await onScreen(centroid(measurement.boards[number - 1].polygon)))[0];

  return {
    fingers,
    restingBox,
    onScreen,
    middleOf,
    tapBoard: async (number) => fingers.tap(await middleOf(number)),
    showTiles: () => page.getByRole("tab", { name: /Board widths/ }).tap(),
    /** The unfolded list's tile for a board, whose name states its sizes. */
    tile: (number) => page.getByRole("button", { name: new RegExp(`^Board ${number},`) }),
    boardCount: visible("board-count"),
    volume: visible("volume"),
    totals: visible("totals"),
    legend: visible("legend"),
    labels: page.getByTestId("board-label"),
  };
}

/** The corners of a lasso around screen points, `margin` points clear of them. */
export function lassoAround(points, margin) {
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  const [left, top] = [Math.min(...xs) - margin, Math.min(...ys) - margin];
  const [right, bottom] = [Math.max(...xs) + margin, Math.max(...ys) + margin];
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
    [left, top + margin],
  ];
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Types into the one field of an open sheet for a size. */
export const typeSize = (page, size) => page.getByRole("dialog").getByRole("textbox").fill(size);
