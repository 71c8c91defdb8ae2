/** The side of a reference marker's black square, when it is printed at full size. */
export const MARKER_SIDE_MM = 100;

export const LUMBER_TYPES = ["edged", "unedged"];
export const UNIT_SYSTEMS = ["metric", "imperial"];
export const REFERENCE_TYPES = ["marker_pair", "none"];
export const BOARD_SOURCES = ["ai", "manual"];
export const PAPER_SIZES = ["a4", "letter"];

/** What inputs may hold. Texts are counted in characters and lists in items. */
export const LIMITS = {
  thicknessMm: { min: 5, max: 300 },
  lengthMm: { min: 300, max: 12000 },
  widthMm: { min: 5, max: 3000 },
  markerSideMm: { min: 50, max: 300 },
  bundleCode: { max: 32 },
  species: { max: 60 },
  grade: { max: 40 },
  notes: { max: 2000 },
  extraLengths: { max: 20 },
  nominalWidths: { max: 20 },
  address: { max: 200 },
  boards: { max: 500 },
  // A list also carries deleted boards, and those over the limit that are still to be deleted.
  boardList: { max: 5000 },
  outlinePoints: { min: 3, max: 200 },
  analysisAttempts: { max: 3 },
  loadText: { max: 120 },
  loadBundles: { max: 500 },
  comment: { max: 1000 },
  name: { max: 80 },
  email: { max: 254 },
  password: { min: 8, max: 200 },
  inviteCode: { length: 8 },
  webhookUrl: { max: 2000 },
  supportMessage: { max: 4000 },
};
