import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { MARKER_SIDE_MM } from "../../core/limits.js";
import { newSupervisor, PASSWORD } from "../../server/test/support/client.js";

const sample = (name) => fileURLToPath(new URL(`../../vision/sample/${name}`, import.meta.url));

/** Two markers and 20 boards, 38 mm thick. */
export const BUNDLE_PHOTO = sample("bundle.jpg");
export const PHOTO_WITHOUT_MARKERS = sample("no-markers.jpg");

// The client of the server's tests, which here measures a real photo unless given another, as a path or as bytes.
function withSamplePhoto(client) {
  const measure = client.measure.bind(client);
  return Object.assign(client, {
    email: client.user.email,
    password: PASSWORD,
    measure: (fields, photo = BUNDLE_PHOTO) => measure(fields, Buffer.isBuffer(photo) ? photo : readFileSync(photo)),
  });
}

/** Creates an account that has taped its markers, and resolves to the API clients `{supervisor, measurer}`. */
export async function newTeam(url) {
  const supervisor = await newSupervisor({ url });
  await supervisor.put("/account/marker-side", { markerSideMm: MARKER_SIDE_MM });
  const measurer = await supervisor.addMeasurer();
  return { supervisor: withSamplePhoto(supervisor), measurer: withSamplePhoto(measurer) };
}
