// Generates the iOS and Android projects in a folder of its own, and reads what they declare. It needs neither SDK.
const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require("node:fs");
const { tmpdir } = require("node:os");
const { join } = require("node:path");
const { after, before, test } = require("node:test");
const { AndroidConfig, XML } = require("expo/config-plugins");

const APP = join(__dirname, "../..");
const project = mkdtempSync(join(tmpdir(), "lumber-prebuild-"));
const read = (path) => readFileSync(join(project, path), "utf8");
const readXml = (path) => XML.readXMLAsync({ path: join(project, "android/app/src", path) });

before(() => {
  for (const name of ["package.json", "app.config.js", "assets", "scripts"]) {
    cpSync(join(APP, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(APP, "../node_modules"), join(project, "node_modules"));
  const settings = {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    LUMBER_APP_ID: "com.example.mill",
    LUMBER_BUILD_NUMBER: "42",
  };
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: project,
    env: { ...process.env, ...settings },
  });
});
after(() => rmSync(project, { recursive: true, force: true }));

/** The text or flag under `key` in Info.plist; of a list, the first. */
const plistValue = (key) =>
  new RegExp(`<key>${key}</key>\\s*(?:<array>\\s*)?(?:<string>(.*?)</string>|<(true|false)/>)`)
    .exec(read("ios/LumberMeasurement/Info.plist"))
    ?.slice(1)
    .find(Boolean);

test("iOS: the app starts through a scene", () => {
  assert.equal(plistValue("UISceneDelegateClassName"), "EXExpoAppSceneDelegate");
  assert.match(read("ios/LumberMeasurement/AppDelegate.swift"), /ExpoReactNativeFactoryProvider/);
});

test("iOS: it gives a reason for all that it asks for, and never asks for the microphone", () => {
  for (const use of ["Camera", "PhotoLibrary", "Motion", "LocalNetwork"]) {
    assert.match(plistValue(`NS${use}UsageDescription`), /bundle|level/i, use);
  }
  assert.equal(plistValue("NSMicrophoneUsageDescription"), undefined);
  assert.equal(plistValue("NSAllowsArbitraryLoads"), "false");
});

test("Android: it asks for the camera, not for sound or overlays, and is not backed up", async () => {
  const { manifest } = await readXml("main/AndroidManifest.xml");
  const asked = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  assert.deepEqual(asked.sort(), ["CAMERA", "INTERNET", "READ_EXTERNAL_STORAGE", "VIBRATE", "WRITE_EXTERNAL_STORAGE"]);
  assert.equal(manifest.application[0].$["android:allowBackup"], "false");
  assert.equal(manifest.application[0].activity[0].$["android:windowSoftInputMode"], "adjustResize");
});

test("Android: it trusts a mill's own authority, and only debug builds use plain HTTP", async () => {
  const { manifest } = await readXml("main/AndroidManifest.xml");
  const resource = manifest.application[0].$["android:networkSecurityConfig"].replace("@", "");
  for (const [sourceSet, plainHttp] of Object.entries({ main: "false", debug: "true" })) {
    const [base] = (await readXml(`${sourceSet}/res/${resource}.xml`))["network-security-config"]["base-config"];
    assert.equal(base.$.cleartextTrafficPermitted, plainHttp);
    assert.deepEqual(
      base["trust-anchors"][0].certificates.map(({ $ }) => $.src),
      ["system", "user"],
    );
  }
});

test("both open invite links", async () => {
  assert.equal(plistValue("CFBundleURLSchemes"), "lumber-measurement");
  const schemes = AndroidConfig.Scheme.getSchemesFromManifest(await readXml("main/AndroidManifest.xml"));
  assert.deepEqual(schemes, ["lumber-measurement"]);
});

test("both carry the build number, which rises by itself unless it is given", () => {
  assert.equal(plistValue("CFBundleVersion"), "42");
  assert.match(read("android/app/build.gradle"), /applicationId 'com.example.mill'[^}]*versionCode 42\b/);

  const numberAt = (ms) => {
    const script = `Date.now = () => ${ms}; require("./app.config.js").android.versionCode`;
    return Number(execFileSync(process.execPath, ["--print", script], { cwd: project, env: {} }));
  };
  assert.equal(numberAt(Date.UTC(2027, 0, 1, 0, 5)) - numberAt(Date.UTC(2027, 0, 1)), 5);
});
