import { AwaitingResults, isAwaitingResults } from "../components/progress/AwaitingResults";
import { ResultsEditor } from "../components/results/ResultsEditor";
import { useMeasurement } from "../hooks/useMeasurement";

/** A bundle from its upload to its submission: first the wait for the analysis, then the boards to correct. */
export function ResultsScreen({ route }) {
  const loaded = useMeasurement(route.params.id);
  const { measurement, reload } = loaded;
  if (isAwaitingResults(measurement)) return <AwaitingResults {...loaded} />;
  return <ResultsEditor key={measurement.photoId} measurement={measurement} reload={reload} />;
}
