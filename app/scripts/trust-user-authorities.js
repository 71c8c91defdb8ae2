// An Expo config plugin. Android apps ignore the certificate authorities that a user installs, such as a mill's own,
// unless their network security configuration says otherwise.
const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RESOURCE = "network_security_config";
// This configuration overrides the manifests' usesCleartextTraffic, and debug builds load their code over plain HTTP.
const PLAIN_HTTP_BY_SOURCE_SET = { main: false, debug: true, debugOptimized: true };

const configuration = (allowsPlainHttp) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsPlainHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

async function writeResources(config) {
  for (const [sourceSet, allowsPlainHttp] of Object.entries(PLAIN_HTTP_BY_SOURCE_SET)) {
    const folder = path.join(config.modRequest.platformProjectRoot, "app/src", sourceSet, "res/xml");
    await mkdir(folder, { recursive: true });
    await writeFile(path.join(folder, `${RESOURCE}.xml`), configuration(allowsPlainHttp));
  }
  return config;
}

function nameResource(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:networkSecurityConfig"] = `@xml/${RESOURCE}`;
  return config;
}

module.exports = (config) => withAndroidManifest(withDangerousMod(config, ["android", writeResources]), nameResource);
