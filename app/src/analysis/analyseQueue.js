// The phone analyses a waiting photo when the server does not answer, or when its user asks. If that fails, for
// whatever reason, the photo goes on waiting for the server.
import { create } from "zustand";
import { analysisSchema } from "../../../core/analysis.js";
import { runAnalyser } from "../device/analyser";
import { isOnline, useConnectionStore } from "../state/connectionStore";
import { currentBundle } from "../state/currentBundle";
import { useMeasurementsStore } from "../state/measurementsStore";
import { changeQueueItem, useQueueStore } from "../state/queueStore";
import { keepAnalysis } from "../sync/outbox";
import { singleFlight } from "../utils/concurrency";
import { newId } from "../utils/newId";
import { fetchAnalyser, storedAnalyser } from "./analyserFiles";

/** What analyser/worker.js reports, in order. */
export const STEPS = ["photo", "markers", "bundle", "boards", "joints"];

const TIMEOUT_MS = 180_000;
// Starts are counted on the disk, so that a photo which ends the app for lack of memory cannot do so for ever.
const MAX_STARTS = 2;
const RELEASE_CHECK_MS = 600_000;

/** `isReady` once the phone has the analyser. `running` is {localId, step, stop()}; `asked` are the localIds to come. */
export const useAnalyserStore = create(() => ({ isReady: false, running: null, asked: [] }));

const { getState, setState } = useAnalyserStore;
const warn = (error) => console.warn("The phone cannot analyse", error);

function lacksTally({ measurementId, localId }) {
  const upload = currentBundle(measurementId)?.upload;
  return upload?.localId === localId && !upload.analysed && !upload.refusal;
}

const isDue = ({ localId, lastError, analysisStarts = 0 }) =>
  getState().asked.includes(localId) || ((!isOnline() || lastError) && analysisStarts < MAX_STARTS);

const askedBut = (localId) => getState().asked.filter((other) => other !== localId);

async function analyse(item, paths) {
  const { localId, photoPath, analysisStarts = 0 } = item;
  await changeQueueItem(localId, { analysisStarts: analysisStarts + 1 });
  const stopper = new AbortController();
  const stop = () => stopper.abort();
  const onStep = (step) => setState({ running: { localId, step, stop }, asked: askedBut(localId) });
  const timer = setTimeout(stop, TIMEOUT_MS);
  const stopWatching = useQueueStore.subscribe(() => lacksTally(item) || stop());
  try {
    onStep(STEPS[0]);
    const found = await runAnalyser({ ...paths, photo: photoPath }, { onStep, signal: stopper.signal });
    const analysis = analysisSchema.parse(found);
    const boards = analysis.boards.map((board) => ({ id: newId(), ...board }));
    if (lacksTally(item)) await keepAnalysis(item, { ...analysis, boards });
  } catch (error) {
    if (!stopper.signal.aborted) warn(error);
    stop();
  } finally {
    clearTimeout(timer);
    stopWatching();
    setState({ running: null });
  }
}

/** Analyses what is due, the newest first, since its user still stands at that bundle. It never throws. */
export const analyseQueue = singleFlight(async () => {
  try {
    for (;;) {
      const item = useQueueStore.getState().items.findLast((waiting) => isDue(waiting) && lacksTally(waiting));
      const paths = item && (await storedAnalyser());
      if (!paths) return;
      await analyse(item, paths);
    }
  } catch (error) {
    warn(error);
    setState({ asked: [] });
  }
});

/** Analyses a queue item at its user's word. Its upload goes on meanwhile. */
export function analyseHere({ localId }) {
  setState({ asked: [...askedBut(localId), localId] });
  return analyseQueue();
}

/** Leaves a queue item to the server. */
export async function cancelAnalysis({ localId }) {
  setState({ asked: askedBut(localId) });
  await changeQueueItem(localId, { analysisStarts: MAX_STARTS }).catch(warn);
  if (getState().running?.localId === localId) getState().running.stop();
}

const noteReadiness = async () => setState({ isReady: (await storedAnalyser()) !== null });

const followRelease = singleFlight(async () => {
  // On a new phone the list comes first.
  if (!isOnline() || useMeasurementsStore.getState().cursor === null) return;
  await fetchAnalyser().then(noteReadiness).catch(warn);
  analyseQueue();
});

/** Keeps the analyser at the server's release, and analyses what falls due, until the returned function is called. */
export function keepAnalysing() {
  const timer = setInterval(followRelease, RELEASE_CHECK_MS);
  const stops = [
    () => clearInterval(timer),
    () => getState().running?.stop(),
    useQueueStore.subscribe(analyseQueue),
    useConnectionStore.subscribe(({ online }) => (online ? followRelease() : analyseQueue())),
    useMeasurementsStore.subscribe(
      ({ cursor }, before) => cursor !== null && before.cursor === null && followRelease(),
    ),
  ];
  noteReadiness().catch(warn);
  followRelease();
  analyseQueue();
  return () => stops.forEach((stop) => stop());
}
