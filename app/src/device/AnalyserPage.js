"use dom";

import { useEffect, useEffectEvent } from "react";
import { analyseOverBridge } from "../analysis/overBridge";

/** An Expo DOM component: this file runs in the web view, and draws nothing. */
export default function AnalyserPage(job) {
  const start = useEffectEvent(() => analyseOverBridge(job));
  useEffect(() => void start(), [job.number]);
  return null;
}
