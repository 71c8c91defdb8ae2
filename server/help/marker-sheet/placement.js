// The drawing of where markers go, in millimetres.
export const PLACEMENT_SIZE = { width: 56, height: 29 };

const CARD = 9;
const LAYER_HEIGHT = 4;
const LAYERS = [
  [10, 15, 8, 13],
  [14, 9, 12, 11],
  [8, 13, 15, 10],
  [13, 11, 9, 13],
  [15, 8, 13, 10],
];
const BUNDLE = { width: 46, height: LAYERS.length * LAYER_HEIGHT };
const LINE = "#666666";

// The top left of each card, from that of the bundle.
const CARDS = {
  corners: [
    [0, -CARD],
    [BUNDLE.width + 1, BUNDLE.height - CARD],
  ],
  onTop: [
    [0, -CARD],
    [BUNDLE.width - CARD, -CARD],
  ],
};

/** Draws a bundle's end with its two markers at opposite "corners" or "onTop", within PLACEMENT_SIZE. */
export function drawPlacement(pdf, type, placement, left, top) {
  pdf.save().translate(left + (placement === "onTop" ? (CARD + 1) / 2 : 0), top + CARD);
  LAYERS.forEach((widths, layer) => {
    let x = 0;
    for (const width of widths) {
      pdf.rect(x, layer * LAYER_HEIGHT, width, LAYER_HEIGHT);
      x += width;
    }
  });
  pdf.lineWidth(0.25).fillAndStroke("#e8d8bd", LINE);

  // The pictured markers are blank: a real pattern here would be found in the photo, and at the wrong size.
  CARDS[placement].forEach(([x, y], i) => {
    pdf.rect(x, y, CARD, CARD).fillAndStroke("white", LINE);
    pdf.rect(x + 1.25, y + 1.25, CARD - 2.5, CARD - 2.5).fill("black");
    type.draw(String(i + 1), x + CARD / 2, y + 6.1, { size: 4.5, colour: "white", align: "centre" });
  });
  pdf.restore();
}
