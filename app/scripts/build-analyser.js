const { createHash } = require("node:crypto");
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { buildSync } = require("esbuild");

const modelDir = path.dirname(require.resolve("../../vision/model/version.js"));

// Not by Metro: the Worker must be one file that starts from a Blob, in a page or in a phone's web view.
function bundleWorker() {
  const { outputFiles } = buildSync({
    entryPoints: [require.resolve("../analyser/worker.js")],
    bundle: true,
    minify: true,
    target: ["safari16.4", "chrome100"],
    define: { "import.meta.url": "self.location.href" },
    write: false,
  });
  return outputFiles[0].contents;
}

/** Writes all that a phone needs to analyse into `folder`, each file named by its content, and a manifest of them. */
exports.buildAnalyser = function buildAnalyser(folder) {
  mkdirSync(folder, { recursive: true });
  function add(bytes, extension) {
    const name = createHash("sha256").update(bytes).digest("hex").slice(0, 20) + extension;
    writeFileSync(path.join(folder, name), bytes);
    return { name, size: bytes.length };
  }
  const networks = readdirSync(modelDir)
    .filter((file) => file.endsWith(".onnx"))
    .map((file) => [path.basename(file, ".onnx"), add(readFileSync(path.join(modelDir, file)), ".onnx")]);
  const manifest = {
    script: add(bundleWorker(), ".js"),
    runtime: add(readFileSync(require.resolve("onnxruntime-web/ort-wasm-simd-threaded.wasm")), ".wasm"),
    ...Object.fromEntries(networks),
  };
  writeFileSync(path.join(folder, "manifest.json"), JSON.stringify(manifest));
};
