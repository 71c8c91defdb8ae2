// Draws the app's icons: a bundle's end with its boards outlined. Run it after changing the drawing.
const path = require("node:path");
const sharp = require("sharp");

const LAYERS = [
  [220, 400],
  [380, 240],
  [280, 340],
];
const OUTLINES = ["#3B82F6", "#3B82F6", "#3B82F6", "#EC4899", "#3B82F6", "#3B82F6"];
const FACES = ["#E3BC83", "#D6A86A", "#EBCB9A"];
const [SIDE, BUNDLE_WIDTH, HEIGHT, GAP] = [1024, 680, 150, 60];

function board(x, y, width, index) {
  const middle = x + width / 2;
  const ring = (radius) => `M${middle - radius} ${y + HEIGHT}a${radius} ${radius * 0.8} 0 0 1 ${2 * radius} 0`;
  const rings = [0.16, 0.32].map((share) => ring(share * width)).join("");
  const shape = `x="${x}" y="${y}" width="${width}" height="${HEIGHT}" rx="20"`;
  return `<rect ${shape} fill="${FACES[index % FACES.length]}"/>
    <path d="${rings}" fill="none" stroke="#8A5A24" stroke-opacity="0.5" stroke-width="9"/>
    <rect ${shape} fill="none" stroke="${OUTLINES[index]}" stroke-width="24"/>`;
}

function drawing({ scale, background }) {
  const [left, top] = [-BUNDLE_WIDTH / 2, -(3 * HEIGHT + 2 * GAP) / 2];
  const boards = LAYERS.flatMap(([first, second], layer) => {
    const y = top + layer * (HEIGHT + GAP);
    return [board(left, y, first, 2 * layer), board(left + first + GAP, y, second, 2 * layer + 1)];
  });
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
    <rect width="100%" height="100%" fill="${background}"/>
    <g transform="translate(${SIDE / 2} ${SIDE / 2}) scale(${scale})">${boards.join("")}</g></svg>`);
}

const save = (svg, file, size) =>
  sharp(svg)
    .resize(size)
    .png({ palette: true })
    .toFile(path.join(path.dirname(require.resolve("../package.json")), file));

const icon = drawing({ scale: 1, background: "#000000" });
save(icon, "assets/icon.png", SIDE);
save(icon, "public/icon.png", 512);
// Android may cut its icon to a circle of 61% of the side.
save(drawing({ scale: 0.66, background: "none" }), "assets/adaptive-icon.png", SIDE);
