// Expo's own bridge runs on the app's side. The web view is a stand-in, in which the page's half is run by hand.
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { randomBytes } from "node:crypto";
import { analyseQueue, cancelAnalysis, useAnalyserStore } from "../src/analysis/analyseQueue";
import { fetchAnalyser, storedAnalyser } from "../src/analysis/analyserFiles";
import { analyseInWorker } from "../src/analysis/inWorker";
import { analyseOverBridge } from "../src/analysis/overBridge";
import { AnalyserHost } from "../src/device/analyser";
import { documents } from "../src/device/files";
import { currentBundle } from "../src/state/currentBundle";
import { discardUpload } from "../src/sync/outbox";
import { freshPhone, queue, queueBundles } from "./support/phone";
import { loginPage } from "./support/standInServer";

const mockPage = { receive: null };
jest.mock("../src/analysis/inWorker");
jest.mock("react-native/Libraries/Core/Devtools/getDevServer", () => ({
  default: () => ({ url: "http://localhost" }),
}));
jest.mock("@expo/dom-webview", () => ({
  WebView({ ref, ...props }) {
    const { createElement, useImperativeHandle } = require("react");
    useImperativeHandle(ref, () => ({ injectJavaScript: (script) => mockPage.receive?.(script) }));
    return createElement("WebView", { testID: "web-view", ...props });
  },
}));

const plane = [1, 0, 0, 0, 1, 0, 0, 0, 1];
const ANALYSIS = {
  modelVersion: "2",
  boards: [
    {
      polygon: [0, 150, 150, 0].map((x, i) => [x, i < 2 ? 0 : 38]),
      confidence: 1,
      doubtful: false,
      doubt: null,
      stack: 0,
    },
  ],
  survey: {
    ...{ photoWidth: 400, photoHeight: 300, warnings: [], choiceUnsure: false, gaps: [] },
    markerFit: { plane, scalePxPerMm: 1, warnings: [] },
    boardFit: { plane, thicknessPx: 38 },
    stacks: [{ id: 0, chosen: true, thickness: 1 }],
  },
};

/** Has the server offer a release of these files, by role. `spoiled` names one that a login page replaces. */
function serve(files, spoiled) {
  const named = Object.entries(files).map(([role, bytes]) => [role, { name: `${role}${bytes.length}.bin`, bytes }]);
  const manifest = Object.fromEntries(named.map(([role, { name, bytes }]) => [role, { name, size: bytes.length }]));
  global.fetch = jest.fn(async (url) => {
    const [role, file] = named.find(([, { name }]) => url.endsWith(name)) ?? ["manifest"];
    return role === spoiled ? loginPage() : new Response(file?.bytes ?? JSON.stringify(manifest));
  });
}

/** The props that Expo gives the page. Each call crosses as JSON, and its result comes back as a script. */
function propsInPage({ injectedJavaScriptObject: { initialProps }, onMessage }) {
  const pending = [];
  const dispatchEvent = ({ detail: { data } }) =>
    pending[data.uid]?.(data.error ? Promise.reject(data.error) : data.result);
  function CustomEvent(_, init) {
    return init;
  }
  mockPage.receive = (script) => new Function("window", "CustomEvent", script)({ dispatchEvent }, CustomEvent);
  const call = (actionId, args) =>
    new Promise((resolve) => {
      const data = { uid: pending.push(resolve) - 1, actionId, args };
      onMessage({ nativeEvent: { data: JSON.stringify({ type: "$$native_action", data }) } });
    });
  const actions = initialProps.names.map((name) => [name, (...args) => call(name, args)]);
  return { ...JSON.parse(JSON.stringify(initialProps.props)), ...Object.fromEntries(actions) };
}

beforeEach(async () => {
  await freshPhone();
  jest.spyOn(console, "warn").mockImplementation(() => {});
});
afterEach(() => jest.useRealTimers());

test("the phone follows the server's release, and keeps the earlier one until the new one is whole", async () => {
  const network = async () => documents.readText((await storedAnalyser()).boards);
  serve({ script: "script", boards: "old" });
  await fetchAnalyser();
  serve({ script: "script", boards: "newer" }, "boards");
  await expect(fetchAnalyser()).rejects.toThrow("Something else came");
  expect(await network()).toBe("old");

  serve({ script: "script", boards: "newer" });
  await fetchAnalyser();
  expect([await network(), global.fetch.mock.calls.length]).toEqual(["newer", 2]);
  expect((await documents.list("analyser")).sort()).toEqual(["boards5.bin", "manifest.json", "script6.bin"]);
});

describe("the web view", () => {
  const runtime = randomBytes(2_000_000);
  const webView = async () => (await screen.findByTestId("web-view")).props;
  const bundle = () => currentBundle(queue()[0].measurementId);
  const start = () => act(async () => void analyseQueue());

  async function expectLeftToServer() {
    await act(analyseQueue);
    expect(screen.queryByTestId("web-view")).toBeNull();
    expect(bundle()).toMatchObject({ status: "queued", boardCount: 0 });
    expect(await documents.readText(queue()[0].photoPath)).toBe("photo of 1");
  }

  beforeEach(async () => {
    serve({ script: "script", runtime });
    await fetchAnalyser();
    await queueBundles("1");
    render(<AnalyserHost />);
  });

  test("gets every file whole, reports its steps, gives the bundle its tally and is then closed", async () => {
    let seen;
    analyseInWorker.mockImplementation(async (blobs, { onStep }) => {
      await onStep("joints");
      const isWhole = runtime.equals(Buffer.from(await blobs.runtime.arrayBuffer()));
      seen = [isWhole, await blobs.photo.text(), useAnalyserStore.getState().running.step];
      return ANALYSIS;
    });
    await start();
    const page = propsInPage(await webView());
    await act(() => analyseOverBridge(page));
    await waitFor(() => expect(bundle()).toMatchObject({ status: "queued", boardCount: 1, volumeM3: 0.0228 }));
    expect(seen).toEqual([true, "photo of 1", "joints"]);
    expect(screen.queryByTestId("web-view")).toBeNull();

    await discardUpload(queue()[0]);
    expect(await documents.list("analyses")).toEqual([]);
  });

  const givingBack = (outcome) => (props) => {
    analyseInWorker.mockImplementation(outcome);
    return analyseOverBridge(propsInPage(props));
  };
  test.each([
    ["fails", givingBack(() => Promise.reject(new Error("No WebAssembly")))],
    ["gives nonsense", givingBack(async () => ({ boards: 3 }))],
    ["is ended by iOS", (props) => props.onContentProcessDidTerminate()],
    ["is ended by Android", (props) => props.onRenderProcessGone()],
    ["never answers", () => jest.advanceTimersByTimeAsync(180_000)],
  ])("that %s is tried once more, and then the photo waits for the server", async (_, befall) => {
    jest.useFakeTimers();
    await start();
    for (const attempt of [1, 2]) {
      await waitFor(() => expect(queue()[0].analysisStarts).toBe(attempt));
      const props = await webView();
      await act(async () => befall(props));
    }
    await expectLeftToServer();
  });

  test("is closed by Cancel, and does not start again by itself", async () => {
    await start();
    await webView();
    await act(() => cancelAnalysis(queue()[0]));
    await expectLeftToServer();
  });
});
