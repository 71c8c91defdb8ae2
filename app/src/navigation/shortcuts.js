import { can } from "../../../core/rights.js";
import { asUploaded } from "../utils/queuedBundle";

const STATUSES_WITHOUT_RESULTS = ["queued", "analysing", "failed"];

/** Whether the bundle's photo has been analysed, so that it has boards to show. */
export const hasResults = (measurement) => !STATUSES_WITHOUT_RESULTS.includes(asUploaded(measurement).status);

/** Opens a bundle where its work goes on: Results until it is submitted, and Detail from then on. */
export function openBundle(navigation, user, measurement) {
  const isUnfinished =
    measurement.upload ||
    !hasResults(measurement) ||
    (measurement.status === "draft" && can("edit", user, measurement));
  navigation.navigate(isUnfinished ? "Results" : "Detail", { id: measurement.id });
}

/** Shows a screen straight above Home, so that Back does not lead through a finished bundle's steps. */
export function continueAt(navigation, name, params) {
  const [home] = navigation.getState().routes;
  navigation.reset({ index: 1, routes: [home, { name, params }] });
}
