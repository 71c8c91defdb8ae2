// The tally sheet. Its first page holds all that an invoice needs, and the list of boards follows.
import { formatNumber } from "../../../core/numbers.js";
import { isUnsubmitted } from "../../../core/rights.js";
import { mean } from "../../../core/statistics.js";
import { liveBoards } from "../../../core/tally.js";
import { bundleThickness, formatAmount, otherUnits, ruleNotes } from "../../../core/tally-text.js";
import { TEXTS } from "../../../core/texts/index.js";
import { formatThickness, unitSymbol } from "../../../core/units.js";
import { warningText } from "../../../core/warnings.js";
import { formatMoment } from "../wording.js";
import { drawBoardList } from "./board-list.js";
import { drawGrid } from "./grid.js";
import { startWithLetterhead } from "./letterhead.js";
import { STYLES } from "./pages.js";
import { cropToBundle, drawPhoto, MIN_PHOTO_HEIGHT } from "./photo.js";

// Longer notes would crowd the first page, and follow it.
const FIRST_PAGE_NOTE_LINES = 3;

/** Resolves to the PDF. `photoPath` is an upright JPEG of the photo, in any size. */
export async function render({ measurement, account, language, timeZone, photoPath }) {
  const { terms, statuses } = TEXTS[language];
  const { bundleCode, boards, units } = measurement;
  const title = `${terms.tally} ${bundleCode}`;
  const isDraft = isUnsubmitted(measurement);
  const photo = await cropToBundle(photoPath, measurement);
  const pages = startWithLetterhead({ account, title, units, language });
  const notes = measurement.notes && `${terms.notes}: ${measurement.notes}`;
  const hasLongNotes = notes && pages.type.wrap(notes, pages.width, STYLES.body).length > FIRST_PAGE_NOTE_LINES;

  const notices = measurement.warnings.map((code) => warningText(code, language));
  if (isDraft) notices.unshift(terms.draftNotice);
  if (notices.length > 0) pages.notice(notices.join("\n"));
  pages.facts(bundleFacts(measurement, language, timeZone), 4, STYLES.body);
  pages.facts(totalFacts(measurement, language), 4, STYLES.figure);
  drawRule(pages, measurement, language);
  if (notes && !hasLongNotes) pages.paragraph(notes, STYLES.body);

  pages.skip(8);
  drawGrid(pages, measurement, language, MIN_PHOTO_HEIGHT);
  const isNumbered = drawPhoto(pages, photo, boards);

  pages.turn();
  if (hasLongNotes) pages.paragraph(`${notes}\n`, STYLES.body);
  drawBoardList(pages, measurement, language);
  if (!isNumbered) {
    pages.turn();
    drawPhoto(pages, photo, boards, { mustNumber: true });
  }
  return pages.finish(isDraft ? `${title} · ${statuses.draft}` : title);
}

function drawRule(pages, measurement, language) {
  const { terms, tallyRules } = TEXTS[language];
  pages.paragraph(`${terms.tallyRule}: ${tallyRules[measurement.tally.rule]}`, STYLES.strong);
  pages.paragraph(ruleNotes(measurement.tally.grid, measurement, language).join(" "), STYLES.label);
}

function bundleFacts(measurement, language, timeZone) {
  const { terms, lumberTypes, statuses } = TEXTS[language];
  const { measuredThicknessMm, units } = measurement;
  const facts = [
    [terms.species, measurement.species],
    [terms.grade, measurement.grade],
    [terms.lumberType, lumberTypes[measurement.lumberType]],
    [terms.thickness, bundleThickness(measurement, language)],
    [terms.measuredThickness, measuredThicknessMm && formatThickness(measuredThicknessMm, units, language)],
    [terms.status, statuses[measurement.status]],
    [terms.measuredBy, measurement.createdByName],
    [terms.date, formatMoment(measurement.createdAt, { language, timeZone })],
  ];
  return facts.filter(([, value]) => value);
}

function totalFacts({ tally, boards, units }, language) {
  const { terms } = TEXTS[language];
  const amount = (system) => [
    system === "metric" ? terms.volume : terms.boardFeet,
    formatAmount(tally, system, language),
  ];
  const averageMm = mean(liveBoards(boards).map((board) => board.widthMm));
  const average =
    units === "metric" ? formatNumber(averageMm, language, 1) : formatNumber(averageMm / 25.4, language, 2);
  return [
    amount(units),
    [terms.pieces, formatNumber(tally.pieces, language)],
    [terms.averageWidth, `${average} ${unitSymbol("width", units, language)}`],
    amount(otherUnits(units)),
  ];
}
