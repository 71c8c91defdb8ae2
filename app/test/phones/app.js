// Starts the app's own stores, sync and hooks afresh, on a phone's disk. Only the device is a stand-in.
import { getRandomValues } from "node:crypto";
import { createElement } from "react";
import { create } from "react-test-renderer";

// These hold no state of the app's, and are slow to load.
const SHARED = ["react", "zod", "uuid"].map((name) => [name, require(name)]);

/** An app that has been stopped writes nothing more. */
function whileAlive(life, methods) {
  const guarded = (method) => (life.hasEnded ? () => new Promise(() => {}) : method);
  const entries = Object.entries(methods).map(([name, method]) => [name, async (...args) => guarded(method)(...args)]);
  return Object.fromEntries(entries);
}

const keyValueStore = (map) => ({
  getItem: (key) => map.get(key) ?? null,
  setItem: (key, value) => void map.set(key, value),
  removeItem: (key) => void map.delete(key),
  getAllKeys: () => [...map.keys()],
  multiGet: (keys) => keys.map((key) => [key, map.get(key)]),
});

const fileArea = (map) => ({
  write: (path, content) => void map.set(path, content),
  writeTexts: (entries) => entries.forEach(([path, text]) => map.set(path, text)),
  readText: (path) => map.get(path) ?? null,
  adopt: (photo, path) => void map.set(path, photo),
  formPart: (path) => (map.has(path) ? new Blob([map.get(path)]) : null),
  remove: (path) => void map.delete(path),
  list: (folder) => [...map.keys()].flatMap((path) => path.split(`${folder}/`).slice(1)),
});

function plugIn(disk, life) {
  jest.resetModules();
  const modules = [
    ...SHARED,
    ["@react-native-async-storage/async-storage", whileAlive(life, keyValueStore(disk.values))],
    ["../../src/device/files", { documents: whileAlive(life, fileArea(disk.files)), downloads: fileArea(new Map()) }],
    ["../../src/device/defaultServer", {}],
    ["../../src/device/analyser", { runAnalyser: async () => life.analysis }],
    ["expo-crypto", { getRandomValues }],
    ["expo-localization", { getLocales: () => [{ languageTag: "en-GB" }] }],
    ["expo-network", {}],
    ["react-native", {}],
  ];
  for (const [name, module] of modules) jest.doMock(name, () => module);
}

/** Resolves to the app's modules as one object, with `show(id)`, and what is then on `screen`. */
export async function startApp(disk, life, session, serverAddress) {
  plugIn(disk, life);
  const app = {
    ...require("../../src/analysis/analyseQueue"),
    ...require("../../src/api/measurements"),
    ...require("../../src/components/bundle/subjects"),
    ...require("../../src/components/results/useEditor"),
    ...require("../../src/hooks/useMeasurement"),
    ...require("../../src/state/measurementsStore"),
    ...require("../../src/state/queueStore"),
    ...require("../../src/state/sessionStore"),
    ...require("../../src/state/workStore"),
    ...require("../../src/sync/outbox"),
    ...require("../../src/sync/submissions"),
    ...require("../../src/sync/sync"),
    ...require("./unsentWork"),
    screen: {},
  };
  await Promise.all([app.useWorkStore.persist.rehydrate(), app.loadQueue()]);
  app.useSessionStore.setState({ ...session, serverAddress });
  await app.openCache(session.user.id);

  const { useEditor, useMeasurement, useListedWork } = app;
  const show = (parts) => Object.assign(app.screen, parts) && null;
  const Editor = ({ measurement }) => show({ editor: useEditor(measurement) });
  const Home = () => show({ listed: useListedWork() });
  function Results({ id }) {
    const { measurement } = useMeasurement(id);
    show({ measurement, editor: null });
    return (
      measurement?.survey && measurement.boards && createElement(Editor, { key: measurement.photoId, measurement })
    );
  }

  const renderer = create(null);
  app.show = (id) => {
    app.screen = { id };
    renderer.update(id ? createElement(Results, { key: id, id }) : createElement(Home));
  };
  app.stop = () => renderer.unmount();
  return app;
}
