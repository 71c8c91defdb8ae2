import { randomUUID } from "node:crypto";
import { startingPointOf } from "../../core/analysis.js";
import { NO_CHOICES } from "../../core/measurement.js";
import { recallAnswers } from "../account/answers.js";
import { saveChange } from "../measurements/records.js";
import { deriveTally, saveDetections, saveTally } from "../measurements/tallies.js";

/** Makes a draft of a measurement that waits for this analysis. `byUser` is the id of the user whose phone made it. */
export async function saveDraft(trx, measurement, analysis, byUser = null) {
  const { survey, boards } = startingPointOf(analysis);
  const found = { survey, form: measurement, boards: boards.map((board) => ({ id: randomUUID(), ...board })) };
  const answers = await recallAnswers(trx, measurement.accountId, deriveTally(found));
  const tally = deriveTally({ ...found, choices: { ...NO_CHOICES, answers } });
  await saveDetections(trx, measurement.id, [...tally.boards, ...tally.leftOut]);
  await saveTally(trx, measurement.id, tally);
  const fields = { ...tally.figures, modelVersion: analysis.modelVersion, status: "draft" };
  await saveChange(trx, measurement, fields, { kind: "status", byUser });
}
