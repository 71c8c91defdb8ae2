import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import fc from "fast-check";
import { deriveMeasurement } from "../../core/measurement.js";
import { startingPointOf } from "../../core/analysis.js";
import { checkAnalysis } from "../analysis/sent.js";
import { accepted, assertRefused } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { heldPhoto, testPhoto } from "./support/photos.js";
import { gridAnalysis } from "./support/stand-in-analyser.js";

const server = useServer();

// The server's own analyser sees 20 boards in a test photo.
function phoneAnalysis(scene = {}) {
  const analysis = gridAnalysis({ width: 1000, height: 750, boards: 5, ...scene });
  return { ...analysis, modelVersion: "phone", boards: analysis.boards.map((one) => ({ ...one, id: randomUUID() })) };
}

const asFile = (analysis) => new Blob([JSON.stringify(analysis)]);
const idsOf = ({ boards, leftOut = [] }) => [...boards, ...leftOut].map(({ id }) => id);

describe("an upload with an analysis", () => {
  for (const [way, encode] of Object.entries({ file: asFile, field: JSON.stringify })) {
    test(`as a ${way} is a draft at once, with the phone's boards and the server's totals`, async () => {
      const { measurer } = await server.newTeam();
      const analysis = phoneAnalysis({ boards: 8, leftOut: 3 });
      Object.assign(analysis.boards[0], { widthMm: 900, widthTyped: true });
      const draft = accepted(await measurer.upload({ analysis: encode({ ...analysis, volumeM3: 99 }) }));

      assert.deepEqual([draft.status, draft.modelVersion, draft.analysisRefusal], ["draft", "phone", undefined]);
      assert.deepEqual(idsOf(draft), idsOf(analysis));
      assert.deepEqual([draft.boardCount, draft.volumeM3.toFixed(4)], [5, "0.1064"]);
      assert.equal(draft.statusEvents.at(-1).byUser, measurer.user.id);
      await measurer.measure();
      assert.deepEqual(await measurer.reload(draft), draft);
    });
  }

  test("of 500 boards is taken, and sending it again changes nothing", async () => {
    const { measurer } = await server.newTeam();
    const fields = { id: randomUUID(), photoId: randomUUID(), analysis: asFile(phoneAnalysis({ boards: 500 })) };
    const draft = accepted(await measurer.upload(fields));
    assert.deepEqual([draft.boardCount, draft.photoId], [500, fields.photoId]);
    assert.deepEqual(accepted(await measurer.upload(fields)), draft);
    accepted(await measurer.get(draft.photoUrl));
  });

  test("may be a retake", async () => {
    const { measurer } = await server.newTeam();
    const analysis = phoneAnalysis();
    const retaken = accepted(await measurer.retake(await measurer.measure(), { analysis: asFile(analysis) }));
    assert.deepEqual([retaken.status, idsOf(retaken)], ["draft", idsOf(analysis)]);
  });
});

describe("the server analyses the photo itself, and says why, given", () => {
  function spoiled(spoil) {
    const analysis = phoneAnalysis();
    spoil(analysis);
    return asFile(analysis);
  }
  const many = (board) => Array.from({ length: 5001 }, () => ({ ...board, id: randomUUID() }));
  const FAULTS = [
    ["text that is not JSON", "", "{boards"],
    ["over 4 MB", "", asFile({ ...phoneAnalysis(), filler: "x".repeat(5e6) })],
    ["another photo's size", ".survey.photoWidth", spoiled(({ survey }) => (survey.photoHeight = 1000))],
    ["a number that is not finite", ".survey.markerFit.plane.0", spoiled((a) => (a.survey.markerFit.plane[0] = NaN))],
    ["a plane of zeros", ".boards.0.polygon", spoiled(({ survey }) => survey.boardFit.plane.fill(0))],
    ["an absurd scale", ".boards.0.polygon", spoiled(({ survey }) => (survey.markerFit.plane[8] = 1e-200))],
    ["boards without a plane", ".boards.0.polygon", spoiled(({ survey }) => (survey.boardFit = null))],
    ["a stack with no thickness", ".survey.stacks.0.thickness", spoiled((a) => (a.survey.stacks[0].thickness = 1e-9))],
    ["an outline off the photo", ".boards.1.polygon", spoiled(({ boards }) => (boards[1].polygon[1][0] = 1001))],
    ["one id twice", ".boards", spoiled(({ boards }) => (boards[1].id = boards[0].id))],
    ["too many boards", ".boards", spoiled((a) => (a.boards = many(a.boards[0])))],
    ["an unknown stack", ".survey.stacks", spoiled(({ boards }) => (boards[0].stack = 7))],
    ["an unprintable version", ".modelVersion", spoiled((a) => (a.modelVersion = "2\0"))],
  ];
  for (const [name, path, analysis] of FAULTS) {
    test(name, async () => {
      const { measurer } = await server.newTeam();
      const uploaded = accepted(await measurer.upload({ analysis }));
      assert.deepEqual([uploaded.status, uploaded.analysisRefusal.field], ["analysing", `analysis${path}`]);
      assert.equal((await measurer.analysed(uploaded)).boardCount, 20);
    });
  }
});

test("whatever numbers its planes hold, an analysis is refused or has finite totals", () => {
  const change = fc.tuple(fc.constantFrom("markerFit", "boardFit"), fc.nat(8), fc.double());
  const property = fc.property(fc.array(change, { maxLength: 4 }), (changes) => {
    const sent = phoneAnalysis();
    for (const [fit, position, value] of changes) sent.survey[fit].plane[position] = value;
    const { analysis } = checkAnalysis(sent, { photoWidth: 1000, photoHeight: 750 });
    if (!analysis) return true;
    return ["marker_pair", "none"].every((referenceType) => {
      const form = { referenceType, lumberType: "unedged", thicknessMm: 300, defaultLengthMm: 12_000 };
      return Number.isFinite(deriveMeasurement({ ...startingPointOf(analysis), form }).volumeM3);
    });
  });
  fc.assert(property, { seed: 16, numRuns: 500 });
});

describe("an analysis that follows its photo", () => {
  const offer = (client, { id, photoId }, analysis) =>
    client.put(`/measurements/${id}/analysis`, { photoId, analysis });

  for (const [status, instructions] of Object.entries({ draft: {}, failed: { fault: "throw" } })) {
    test(`replaces an untouched ${status} of the server's, once`, async () => {
      const { measurer } = await server.newTeam();
      const [own, analysis] = [await measurer.measure({}, testPhoto(instructions)), phoneAnalysis()];
      const taken = accepted(await offer(measurer, own, analysis));
      assert.deepEqual([own.status, taken.status, taken.failureCode], [status, "draft", null]);
      assert.deepEqual(idsOf(taken), idsOf(analysis));
      const edited = await measurer.edit(taken, { grade: "B" });
      assert.deepEqual(accepted(await offer(measurer, own, analysis)), edited);
    });
  }

  test("stands when the server's own ends later", async () => {
    const { measurer } = await server.newTeam();
    const { photo, release } = heldPhoto(server.dataDir);
    const taken = accepted(await offer(measurer, accepted(await measurer.upload({}, photo)), phoneAnalysis()));
    await release();
    await measurer.measure();
    assert.deepEqual(await measurer.reload(taken), taken);
  });

  test("is refused for an edited, moved, retaken or foreign bundle, and when it is unusable", async () => {
    const { measurer, supervisor } = await server.newTeam();
    const analysis = phoneAnalysis();
    const fresh = () => measurer.measure();
    const changed = [
      await supervisor.edit(await fresh(), { grade: "B" }),
      await supervisor.move(await supervisor.move(await fresh(), "submitted"), "redo_requested", "Again"),
      { ...(await fresh()), photoId: randomUUID() },
    ];
    for (const bundle of changed) assertRefused(await offer(measurer, bundle, analysis), 409, "version_conflict");
    assertRefused(await offer(measurer, await supervisor.measure(), analysis), 403, "forbidden");
    assertRefused(await offer((await server.newTeam()).supervisor, await fresh(), analysis), 404, "not_found");
    const misfit = phoneAnalysis({ width: 900 });
    assertRefused(await offer(measurer, await fresh(), misfit), 422, "value_invalid", "analysis.survey.photoWidth");
  });
});
