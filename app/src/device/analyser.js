// Hermes has no WebAssembly, so a phone analyses in a hidden web view. It stays for the next photo, which is then
// quicker. Any failure, time-out or Cancel closes it.
import { StyleSheet } from "react-native";
import { create } from "zustand";
import { serverAddress } from "../api/client";
import AnalyserPage from "./AnalyserPage";
import { documents } from "./files";

// The bridge carries only text, as a script for the web view to run. A multiple of 4 keeps each piece whole base64.
const PIECE_CHARACTERS = 1 << 20;

const useJobStore = create(() => ({ job: null, closings: 0 }));
let jobCount = 0;

/** The server from which the analyser is fetched. */
export const analyserSource = serverAddress;

function pieceReader() {
  let text;
  return async (path, position) => {
    if (position === 0) text = await (await documents.formPart(path)).base64();
    return text.slice(position * PIECE_CHARACTERS, (position + 1) * PIECE_CHARACTERS);
  };
}

/** (the paths of the photo and the analyser's files by their role, {onStep(name), signal}) -> Promise of the analysis. */
export function runAnalyser(paths, { onStep, signal }) {
  return new Promise((resolve, reject) => {
    function onFailure(reason) {
      useJobStore.setState(({ closings }) => ({ job: null, closings: closings + 1 }));
      reject(new Error(reason));
    }
    signal.addEventListener("abort", () => onFailure("The analysis was stopped"));
    const job = { number: ++jobCount, paths, readPiece: pieceReader(), onStep, onAnalysis: resolve, onFailure };
    useJobStore.setState({ job });
  });
}

/** Holds the web view. It stands once at the root of the app. */
export function AnalyserHost() {
  const { job, closings } = useJobStore();
  if (!job) return null;
  // Expo would reload a web view that the system has ended, and so run out of memory again.
  const onEnded = () => job.onFailure("The system ended the web view");
  const dom = { containerStyle: styles.unseen, onContentProcessDidTerminate: onEnded, onRenderProcessGone: onEnded };
  return <AnalyserPage key={closings} {...job} dom={dom} />;
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
