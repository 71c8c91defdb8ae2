// The printable markers: one to a page, with a ruler to check the print against and a picture of where they go.
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { MARKER_SIDE_MM, PAPER_SIZES } from "../../core/limits.js";
import { CELLS_PER_SIDE, MARKER_IDS, markerCells } from "../markers/pattern.js";

const PAPER_NAMES = { a4: "A4", letter: "Letter" };

const POINTS_PER_MM = 72 / 25.4;
// All drawing is in millimetres, inside a box that fits the printable area of both papers.
const BOX = { width: 170, height: 250 };
const WHITE_MARGIN_MM = 20;
const GREY = "#666666";

const STEPS = [
  "Print at 100% (actual size), never “fit to page”. Check the ruler with a tape.",
  "Use matt paper. Cut along the dashes, and glue each marker flat on stiff card.",
  "Set both flush with the board ends and far apart, on the bundle or beside it.",
];

/** Resolves to a PDF with both markers on one of PAPER_SIZES or, when none is named, on each. */
export function markerSheets(onlyPaper) {
  const papers = onlyPaper ? [onlyPaper] : PAPER_SIZES;
  const pdf = new PDFDocument({ autoFirstPage: false, pdfVersion: "1.7", info: { Title: "Reference markers" } });
  // Viewers that honour this open their print dialog at actual size.
  pdf._root.data.ViewerPreferences = pdf.ref({ PrintScaling: "None", PickTrayByPDFSize: true });
  for (const paper of papers) for (const id of MARKER_IDS) drawPage(pdf, PAPER_NAMES[paper], id);
  pdf.end();
  return buffer(pdf);
}

function drawPage(pdf, paperName, id) {
  pdf.addPage({ size: paperName.toUpperCase(), margin: 0 });
  const [width, height] = [pdf.page.width, pdf.page.height].map((points) => points / POINTS_PER_MM);
  pdf.scale(POINTS_PER_MM).translate((width - BOX.width) / 2, (height - BOX.height) / 2);

  const centred = { width: BOX.width, align: "center" };
  pdf
    .font("Helvetica-Bold")
    .fontSize(6.5)
    .text(`Reference marker ${id + 1} of ${MARKER_IDS.length}`, 0, 0, centred);
  pdf.font("Helvetica").fontSize(3.4).fillColor(GREY);
  pdf.text(`Lumber Measurement · ${paperName} · AprilTag 36h11, id ${id}`, 0, 9, centred);

  const left = (BOX.width - MARKER_SIDE_MM) / 2;
  drawCutLine(pdf, left, 38);
  drawMarker(pdf, id, left, 38);
  drawRuler(pdf, left, 166);
  drawPlacement(pdf, 0, 196);
  pdf.fontSize(3.8).fillColor("black");
  STEPS.forEach((step, i) => {
    pdf.text(`${i + 1}.`, 88, 200 + i * 14);
    pdf.text(step, 94, 200 + i * 14, { width: BOX.width - 94, lineGap: 0.6 });
  });
}

function drawMarker(pdf, id, left, top) {
  const cell = MARKER_SIDE_MM / CELLS_PER_SIDE;
  pdf.rect(left, top, MARKER_SIDE_MM, MARKER_SIDE_MM).fill("black");
  // One path for all white cells, so that no hairline shows between them.
  markerCells(id).forEach((row, y) => {
    row.forEach((white, x) => white && pdf.rect(left + x * cell, top + y * cell, cell, cell));
  });
  pdf.fill("white");
}

function drawCutLine(pdf, markerLeft, markerTop) {
  const side = MARKER_SIDE_MM + 2 * WHITE_MARGIN_MM;
  pdf.rect(markerLeft - WHITE_MARGIN_MM, markerTop - WHITE_MARGIN_MM, side, side);
  pdf.lineWidth(0.15).dash(1.5).stroke(GREY).undash();
}

function drawRuler(pdf, left, top) {
  pdf.moveTo(left, top).lineTo(left + MARKER_SIDE_MM, top);
  for (let mm = 0; mm <= MARKER_SIDE_MM; mm++) {
    const tick = 2 + (mm % 5 === 0 ? 1.5 : 0) + (mm % 10 === 0 ? 1.5 : 0);
    pdf.moveTo(left + mm, top).lineTo(left + mm, top + tick);
  }
  pdf.lineWidth(0.15).stroke("black").fillColor("black").fontSize(3);
  for (let mm = 0; mm <= MARKER_SIDE_MM; mm += 10) {
    pdf.text(String(mm), left + mm - 5, top + 6, { width: 10, align: "center" });
  }
  const check = `This ruler and the black square must measure ${MARKER_SIDE_MM} mm (3 15/16 in).`;
  pdf.fontSize(3.8).text(check, 0, top + 12, { width: BOX.width, align: "center" });
}

const PICTURED_LAYERS = [
  [14, 20, 11, 17],
  [19, 12, 16, 15],
  [11, 17, 21, 13],
  [17, 15, 12, 18],
  [21, 11, 17, 13],
  [13, 19, 14, 16],
];

/** A bundle's end with one marker standing on it and one beside it. */
function drawPlacement(pdf, left, top) {
  const [plate, layerHeight] = [14, 5];
  PICTURED_LAYERS.forEach((widths, layer) => {
    let x = left;
    for (const width of widths) {
      pdf.rect(x, top + plate + layer * layerHeight, width, layerHeight);
      x += width;
    }
  });
  pdf.lineWidth(0.25).fillAndStroke("#e8d8bd", GREY);

  const plates = [
    [left, top],
    [left + 64, top + PICTURED_LAYERS.length * layerHeight],
  ];
  // The pictured markers are blank: a real pattern here would be found in the photo, and at the wrong size.
  plates.forEach(([x, y], i) => {
    pdf.rect(x, y, plate, plate).fillAndStroke("white", GREY);
    pdf.rect(x + 2, y + 2, plate - 4, plate - 4).fill("black");
    pdf
      .fillColor("white")
      .fontSize(6)
      .text(String(i + 1), x, y + 4.8, { width: plate, align: "center" });
  });
}
