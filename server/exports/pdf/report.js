// The tally report: header, totals, warnings, numbered photo, tally by width and the list of boards.
import { statusUnderArchive } from "../../../core/rights.js";
import { formatNumber } from "../../../core/numbers.js";
import { liveBoards, tallyByWidth } from "../../../core/tally.js";
import { TEXTS } from "../../../core/texts/index.js";
import { formatBoardFeet, formatLength, formatThickness, formatVolume, formatWidth } from "../../../core/units.js";
import { warningText } from "../../../core/warnings.js";
import { boardRows, VOLUME_DECIMALS } from "../rows.js";
import { Pages, STYLES } from "./pages.js";
import { cropToBundle, drawPhoto } from "./photo.js";

const UNSUBMITTED = ["draft", "redo_requested"];

/** Resolves to the PDF. `photoPath` is an upright JPEG of the photo, in any size. */
export async function render({ measurement, accountName, language, photoPath }) {
  const { terms, widthRules } = TEXTS[language];
  const { bundleCode, boards, units, lumberType, notes } = measurement;
  const title = `${terms.tally} ${bundleCode}`;
  const isDraft = UNSUBMITTED.includes(statusUnderArchive(measurement));
  const photo = await cropToBundle(photoPath, measurement);
  const pages = new Pages({
    size: units === "imperial" ? "LETTER" : "A4",
    lang: language,
    info: { Title: title, Creator: "Lumber Measurement" },
  });

  pages.paragraph(accountName, STYLES.body);
  pages.paragraph(title, STYLES.title);
  pages.skip(6);
  if (isDraft) pages.notice(terms.draftNotice);
  for (const code of measurement.warnings) pages.notice(warningText(code, language));
  pages.facts(bundleFacts(measurement, language), 3, STYLES.body);
  pages.facts(totalFacts(measurement, language), 3, STYLES.figure);
  pages.paragraph(widthRules[lumberType], STYLES.label);
  if (notes) pages.paragraph(`${terms.notes}: ${notes}`, STYLES.body);
  pages.skip(8);
  drawPhoto(pages, photo, boards);

  pages.table(widthTable(measurement, language));
  pages.table(boardTable(measurement, language));
  if (liveBoards(boards).some((board) => board.widthTyped)) pages.paragraph(terms.typedWidthNotice, STYLES.label);
  return pages.finish(isDraft ? `${title} · ${TEXTS[language].statuses.draft}` : title);
}

function bundleFacts(measurement, language) {
  const { terms, lumberTypes, statuses } = TEXTS[language];
  const thickness = (mm) => mm && formatThickness(mm, measurement.units, language);
  // The server's time zone may not be the reader's, so it is named.
  const date = new Intl.DateTimeFormat(language, {
    year: "numeric",
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
    timeZoneName: "short",
  });
  const facts = [
    [terms.species, measurement.species],
    [terms.grade, measurement.grade],
    [terms.lumberType, lumberTypes[measurement.lumberType]],
    [terms.thickness, thickness(measurement.thicknessMm)],
    [terms.measuredThickness, thickness(measurement.measuredThicknessMm)],
    [terms.status, statuses[measurement.status]],
    [terms.measuredBy, measurement.createdByName],
    [terms.date, date.format(new Date(measurement.createdAt))],
  ];
  return facts.filter(([, value]) => value);
}

function totalFacts({ boardCount, volumeM3, boardFeet }, language) {
  const { terms } = TEXTS[language];
  return [
    [terms.pieces, formatNumber(boardCount, language)],
    [terms.volume, formatVolume(volumeM3, language)],
    [terms.boardFeet, formatBoardFeet(boardFeet, language)],
  ];
}

const volumeTitle = (language) => `${TEXTS[language].terms.volume} (${TEXTS[language].units.m3})`;

/** A width that comes in several lengths gets a row for each, so that every row can be checked by multiplying. */
function widthTable(measurement, language) {
  const { terms } = TEXTS[language];
  const { boards, thicknessMm, units } = measurement;
  const amounts = ({ boardCount, volumeM3, boardFeet }) => [
    formatNumber(boardCount, language),
    formatNumber(volumeM3, language, 3),
    formatNumber(boardFeet, language, 2),
  ];
  const rows = tallyByWidth(boards, thicknessMm).flatMap(({ widthMm, lengths }) =>
    lengths.map((row) => [
      formatWidth(widthMm, units, language),
      formatLength(row.lengthMm, units, language),
      ...amounts(row),
    ]),
  );
  const titles = [terms.width, terms.length, terms.pieces, volumeTitle(language), terms.boardFeet];
  return { title: terms.tallyByWidth, titles, rows, totals: [terms.total, "", ...amounts(measurement)] };
}

function boardTable(measurement, language) {
  const { terms, sources } = TEXTS[language];
  const { boards, units, volumeM3 } = measurement;
  const typed = new Set(boards.filter((board) => board.widthTyped).map((board) => board.index));
  const volume = (m3) => formatNumber(m3, language, VOLUME_DECIMALS);
  const rows = boardRows(measurement).map((row) => [
    String(row.index),
    `${typed.has(row.index) ? "* " : ""}${formatWidth(row.widthMm, units, language)}`,
    formatLength(row.lengthMm, units, language),
    formatThickness(row.thicknessMm, units, language),
    volume(row.volumeM3),
    sources[row.source],
  ]);
  const titles = [terms.number, terms.width, terms.length, terms.thickness, volumeTitle(language), terms.source];
  return { title: terms.boards, titles, rows, totals: [terms.total, "", "", "", volume(volumeM3), ""] };
}
