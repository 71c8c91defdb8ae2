import { totalOfBundles } from "../../core/stock.js";
import { assert, constantFrom, integer, property } from "fast-check";
import { bundleCodeKey, bundleEntrySchema } from "../../core/validation.js";
import { nextForm, nextRule } from "../src/components/bundle/nextBundle";
import { entryOf, sizesInUnits, suggestSpecies } from "../src/utils/bundleForm";
import { examplesOf, filterBundles, listBundles, NO_FILTER } from "../src/components/home/listing";
import { singleFlight } from "../src/utils/concurrency";
import { detailActions } from "../src/components/detail/detailActions";
import { isClean } from "../src/utils/review";
import { isExposed, parseServerAddress } from "../src/utils/serverAddress";
import { tiltOf } from "../src/components/camera/tilt";
import { FORM, measurementOf, MEASURER, SUPERVISOR } from "./support/phone";

describe("the inventory list", () => {
  const now = new Date(2027, 0, 20, 12);
  const bundleAt = (bundleCode, day, hour, fields) =>
    measurementOf({ bundleCode, createdAt: new Date(2027, 0, day, hour).toISOString(), ...fields });
  const stored = [
    bundleAt("A-10", 13, 23, { species: "Oak", status: "submitted" }),
    bundleAt("A-11", 14, 0, { species: "oak", createdBy: SUPERVISOR.id }),
    bundleAt("B-10", 19, 23, { status: "archived" }),
    bundleAt("B-11", 20, 0),
  ];
  const summaries = new Map(stored.map((bundle) => [bundle.id, bundle]));
  const bundles = listBundles(summaries, []);

  test.each([
    ["nothing, which leaves out the archived", {}, ["B-11", "A-11", "A-10"]],
    ["a code in any case, which finds the archived too", { search: " b-1 " }, ["B-11", "B-10"]],
    ["status", { status: "archived" }, ["B-10"]],
    ["species in any case", { species: { species: "Oak" } }, ["A-11", "A-10"]],
    ["mine only", { mineOnly: true }, ["B-11", "A-10"]],
    ["today", { period: { days: 1 } }, ["B-11"]],
    ["the last 7 days", { period: { days: 7 } }, ["B-11", "A-11"]],
    ["a range of whole days", { period: { from: new Date(2027, 0, 13, 15), to: new Date(2027, 0, 13) } }, ["A-10"]],
  ])("filters by %s", (_, filter, codes) => {
    const listed = filterBundles(bundles, { ...NO_FILTER, ...filter }, MEASURER, now);
    expect(listed.map(({ bundleCode }) => bundleCode)).toEqual(codes);
  });

  test("offers each species once", () => {
    expect(examplesOf("species", bundles).map(({ species }) => species)).toEqual(["Spruce", "Oak"]);
  });

  const codesListed = (fields, filter, user = SUPERVISOR) =>
    filterBundles(fields.map(measurementOf), { ...NO_FILTER, ...filter }, user, now).map((one) => one.bundleCode);

  test("puts the code that is searched for before those that only hold it", () => {
    const fields = ["21", "12", "1", "2"].map((bundleCode) => ({ bundleCode }));
    expect(codesListed(fields, { search: "1" })).toEqual(["1", "12", "21"]);
  });

  test.each([
    ["7", ["7", "170", "loaded"]],
    [" LOAD  7", ["loaded"]],
    ["#7", ["loaded"]],
    ["möbel", ["loaded", "other"]],
    ["shed WET", ["noted"]],
    ["wet yard", []],
  ])("searches codes, then loads, customers and notes, for %s", (search, expected) => {
    const fields = [
      { bundleCode: "loaded", load: { number: 7, customer: "MÖBEL Nord" }, createdAt: now.toISOString() },
      { bundleCode: "other", load: { number: 17, customer: "Möbel Süd" }, createdAt: new Date(0).toISOString() },
      { bundleCode: "noted", notes: "Wet ends.\nIn the north shed." },
      { bundleCode: "170" },
      { bundleCode: "7" },
    ];
    expect(codesListed(fields, { search })).toEqual(expected);
  });

  test("gives the supervisor the submitted bundles to review, the riskiest first", () => {
    const fields = [
      { bundleCode: "clean" },
      { bundleCode: "edited", handEditCount: 3 },
      { bundleCode: "doubted", doubtCount: 46 },
      { bundleCode: "asked", questions: ["thickness"] },
      { bundleCode: "locked", questions: ["scale"], status: "locked" },
    ].map((bundle) => ({ status: "submitted", ...bundle }));
    expect(codesListed(fields, { task: "review" })).toEqual(["asked", "doubted", "edited", "clean"]);
    expect(codesListed(fields, { task: "review" }, MEASURER)).toEqual([]);
  });

  test("calls no bundle clean that has unsent edits, or whose row has no counts", () => {
    const clean = measurementOf({ questions: [], doubtCount: 0, handEditCount: 0 });
    const { doubtCount, ...stored } = clean;
    expect([clean, { ...clean, isUnsent: true }, stored].map(isClean)).toEqual([true, false, false]);
  });

  test("lists a queued bundle once, also when the server has it already, and counts no volume for it", () => {
    const item = (id) => ({ kind: "new", localId: id, measurementId: id, payload: FORM, createdAt: now.toISOString() });
    const listed = listBundles(summaries, [item("waiting"), item(stored[3].id)]);
    expect(listed.map(({ status }) => status)).toEqual(["queued", "draft", "archived", "draft", "submitted"]);
    expect(totalOfBundles(listed)).toMatchObject({ bundles: 5, pieces: 8 });
  });
});

describe("the bundle form", () => {
  const settings = { units: "metric", referenceType: "marker_pair" };

  test("starts as the last bundle, with the next free number and no notes", () => {
    const work = { lastForm: { ...FORM, grade: "A", notes: "Wet" }, numbers: [7, 8] };
    expect(nextForm(work, settings, new Set([bundleCodeKey("7")]))).toEqual({ ...FORM, grade: "A", bundleCode: "8" });
  });

  test.each([
    ["RO-1001", "RO-1002"],
    ["5001", "5002"],
    ["A-0099/b", "A-0100/b"],
    ["T-1", "T-3"],
    ["OAK", "7"],
    ["9".repeat(15).padStart(32, "X"), "7"],
  ])("follows the typed code %s with %s", (bundleCode, next) => {
    const work = { lastForm: { ...FORM, bundleCode }, isOwnCode: true, numbers: [7] };
    expect(nextForm(work, settings, new Set(["t-2"])).bundleCode).toBe(next);
  });

  test("takes up what was corrected on Results, but not its odd lengths", () => {
    const corrected = { ...FORM, bundleCode: "RO-1", thicknessMm: 38, extraLengthsMm: [3000, 2750] };
    const work = { lastForm: { ...FORM, thicknessMm: 83 }, numbers: [2] };
    expect(nextForm(work, settings, new Set(), corrected)).toEqual({ ...FORM, bundleCode: "RO-2" });
  });

  test("keeps the last bundle's rule, until the supervisor changes the team's", () => {
    const accountRule = { tallyRule: "cm_down", nominalWidthsMm: [], unedgedWidth: "mean" };
    const next = (last, account) => nextRule({ accountRule }, last, account).tallyRule;
    expect(next({}, accountRule)).toBe("cm_down");
    expect(next({ tallyRule: "nhla" }, accountRule)).toBe("nhla");
    expect(next({ tallyRule: "nhla" }, null)).toBe("nhla");
    expect(next({ tallyRule: "nhla" }, { ...accountRule, tallyRule: "cm_nearest" })).toBe("cm_nearest");
  });

  test("leaves sizes that were typed for the other units as they are", () => {
    const entry = { units: "metric", thickness: "4/4", defaultLength: "8", extraLengths: ["10", ""] };
    expect(entry).toMatchObject(sizesInUnits(entry, "imperial", "en"));
  });

  test("starts blank for the first bundle, and without a code when the reserve is used up", () => {
    const entry = entryOf(nextForm({ lastForm: null, numbers: [] }, settings, new Set()), "en");
    expect(entry).toMatchObject({ bundleCode: "", species: "", thickness: "", defaultLength: "", extraLengths: [] });
  });

  test("keeps its sizes when the units are switched", () => {
    const sizes = [integer({ min: 50, max: 3000 }), integer({ min: 300, max: 12000 }), constantFrom("en", "de", "fr")];
    const keepsSizes = (tenths, defaultLengthMm, language) => {
      const form = { ...FORM, thicknessMm: tenths / 10, defaultLengthMm };
      const metric = entryOf(form, language);
      const imperial = { ...metric, ...sizesInUnits(metric, "imperial", language), units: "imperial" };
      const parsed = bundleEntrySchema.parse(imperial);
      expect(parsed).toMatchObject({ defaultLengthMm, extraLengthsMm: FORM.extraLengthsMm });
      expect(parsed.thicknessMm).toBeCloseTo(form.thicknessMm, 1);
    };
    assert(property(...sizes, keepsSizes), { seed: 1 });
  });

  test("suggests species that hold what is typed, and all of them once one is chosen", () => {
    const species = ["Oak", "Red oak", "Spruce", "oak"];
    expect(suggestSpecies(species, "oa")).toEqual(["Oak", "Red oak"]);
    expect(suggestSpecies(species, "Oak")).toEqual(["Oak", "Red oak", "Spruce"]);
  });
});

describe("Detail's actions", () => {
  const colleague = { ...MEASURER, id: "measurer-2" };

  test.each([
    ["the creator", "draft", MEASURER, ["edit", "submit"], ["retake"]],
    ["a colleague", "draft", colleague, [], []],
    ["the creator", "redo_requested", MEASURER, ["retake", "edit"], []],
    ["the creator", "locked", MEASURER, [], []],
    ["the supervisor", "submitted", SUPERVISOR, ["requestRedo", "lock"], ["edit", "archive", "delete"]],
    ["the supervisor", "locked", SUPERVISOR, ["unlock"], ["archive", "delete"]],
    ["the supervisor", "analysing", SUPERVISOR, [], ["delete"]],
  ])("for %s in %s", (_, status, user, main, more) => {
    expect(detailActions(user, measurementOf({ status }), { hasUnsentEdits: false })).toMatchObject({ main, more });
  });

  test("leave out Submit while the phone holds corrections that the figures lack", () => {
    expect(detailActions(MEASURER, measurementOf(), { hasUnsentEdits: true }).main).toEqual(["edit"]);
  });

  test.each([MEASURER, SUPERVISOR])(
    "lead back to unsaved corrections of a $role's tally, and not to Lock",
    ({ id }) => {
      const submitted = measurementOf({ status: "submitted", createdBy: id });
      expect(detailActions(SUPERVISOR, submitted, { hasUnsentEdits: true })).toEqual({
        main: ["edit"],
        more: ["requestRedo", "archive", "delete"],
        nextBundle: false,
      });
    },
  );
});

test.each([
  [" Lumber.Example.com/ ", "https://lumber.example.com", false],
  ["lumber.example.com:8443", "https://lumber.example.com:8443", false],
  ["http://192.168.1.20:3000/?screen=Detail", "http://192.168.1.20:3000", true],
  ["http://localhost:3000", "http://localhost:3000", false],
])("the server address %s is understood", (typed, address, exposed) => {
  expect([parseServerAddress(typed), isExposed(address)]).toEqual([address, exposed]);
});

test.each(["", "ftp://example.com", "two words"])("'%s' is no server address", (typed) => {
  expect(parseServerAddress(typed)).toBeNull();
});

test.each([
  ["upright in portrait", { x: 0, y: 9.8, z: 0.5 }, true],
  ["upright in landscape", { x: -9.8, y: 0.3, z: 0 }, true],
  ["looking down", { x: 0, y: 9, z: 4 }, false],
  ["askew", { x: 3, y: 9.3, z: 0 }, false],
])("a phone held %s", (_, up, isUpright) => expect(tiltOf(up).isUpright).toBe(isUpright));

test("calls during a single flight share one further run, also when the first fails", async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error("first")).mockResolvedValue("second");
  const run = singleFlight(task);
  const outcomes = await Promise.allSettled([run(), run(), run()]);
  expect(outcomes.map(({ value, reason }) => value ?? reason.message)).toEqual(["first", "second", "second"]);
  expect(task).toHaveBeenCalledTimes(2);
});
