// The printable markers: one to a leaf, with a ruler to check the print against and a picture of where they go.
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { MARKER_SIDE_MM, PAPER_SIZES } from "../../../core/limits.js";
import { fillIn } from "../../../core/texts/index.js";
import { CELLS_PER_SIDE, MARKER_IDS, markerCells } from "../../../vision/markers/pattern.js";
import { Typesetter } from "../../exports/pdf/typesetter.js";
import { drawPlacement, PLACEMENT_SIZE } from "./placement.js";
import { SHEET_TEXTS } from "./texts.js";

const PAPER_NAMES = { a4: "A4", letter: "Letter" };

const POINTS_PER_MM = 72 / 25.4;
// All drawing is in millimetres, inside a box that fits the printable area of both papers.
const BOX = { width: 170, height: 250 };
const MIDDLE = BOX.width / 2;
const WHITE_MARGIN_MM = 20;
const GREY = "#666666";
const BODY = { size: 3.4 };
const CENTRED = { ...BODY, align: "centre" };
const LINE_HEIGHT = 5;

/** ({paper, language}) -> Promise<PDF bytes>: both markers on one of PAPER_SIZES or, when none is named, on each. */
export function markerSheets({ paper: onlyPaper, language = "en" } = {}) {
  const texts = SHEET_TEXTS[language];
  const pdf = new PDFDocument({
    autoFirstPage: false,
    pdfVersion: "1.7",
    lang: language,
    info: { Title: texts.documentTitle },
  });
  // Viewers that honour this open their print dialog at actual size, and one-sided.
  pdf._root.data.ViewerPreferences = pdf.ref({ PrintScaling: "None", PickTrayByPDFSize: true, Duplex: "Simplex" });
  const type = new Typesetter(pdf);
  const leaves = (onlyPaper ? [onlyPaper] : PAPER_SIZES).flatMap((paper) => MARKER_IDS.map((id) => ({ paper, id })));
  for (const leaf of leaves) {
    addPage(pdf, leaf.paper);
    drawFront(pdf, type, texts, leaf);
    if (leaf === leaves.at(-1)) break;
    // The leaf's back, for printers that start two-sided. Some skip an empty page, so it has a line, clear of the marker.
    addPage(pdf, leaf.paper);
    type.draw(texts.blank, MIDDLE, BOX.height, { ...CENTRED, colour: GREY });
  }
  pdf.end();
  return buffer(pdf);
}

function addPage(pdf, paper) {
  pdf.addPage({ size: paper.toUpperCase(), margin: 0 });
  const [width, height] = [pdf.page.width, pdf.page.height].map((points) => points / POINTS_PER_MM);
  pdf.scale(POINTS_PER_MM).translate((width - BOX.width) / 2, (height - BOX.height) / 2);
}

function drawFront(pdf, type, texts, { paper, id }) {
  type.draw(fillIn(texts.title, { number: id + 1 }), MIDDLE, 5, { ...CENTRED, size: 6.5, bold: true });
  type.draw(`Lumber Measurement · ${PAPER_NAMES[paper]} · AprilTag 36h11, id ${id}`, MIDDLE, 12, {
    ...CENTRED,
    colour: GREY,
  });

  const left = (BOX.width - MARKER_SIDE_MM) / 2;
  drawCutLine(pdf, left, 38);
  drawMarker(pdf, id, left, 38);
  drawRuler(pdf, type, left, 164);
  type.draw(texts.ruler, MIDDLE, 179, { ...CENTRED, bold: true });

  for (const [placement, x] of Object.entries({ corners: MIDDLE - 38, onTop: MIDDLE + 38 })) {
    drawPlacement(pdf, type, placement, x - PLACEMENT_SIZE.width / 2, 187);
    type.draw(texts[placement], x, 187 + PLACEMENT_SIZE.height + LINE_HEIGHT, CENTRED);
  }
  drawSteps(type, texts.steps, 231);
}

function drawSteps(type, steps, firstBaseline) {
  const indent = 5;
  let baseline = firstBaseline;
  steps.forEach((step, i) => {
    type.draw(`${i + 1}.`, 0, baseline, BODY);
    for (const line of type.wrap(step, BOX.width - indent, BODY)) {
      type.draw(line, indent, baseline, BODY);
      baseline += LINE_HEIGHT;
    }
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

function drawRuler(pdf, type, left, top) {
  pdf.moveTo(left, top).lineTo(left + MARKER_SIDE_MM, top);
  for (let mm = 0; mm <= MARKER_SIDE_MM; mm++) {
    const tick = 2 + (mm % 5 === 0 ? 1.5 : 0) + (mm % 10 === 0 ? 1.5 : 0);
    pdf.moveTo(left + mm, top).lineTo(left + mm, top + tick);
  }
  pdf.lineWidth(0.15).stroke("black");
  for (let mm = 0; mm <= MARKER_SIDE_MM; mm += 10) type.draw(String(mm), left + mm, top + 8.5, { ...CENTRED, size: 3 });
}
