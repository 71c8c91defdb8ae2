// The real server, in a process of its own. It answers each message with a new team that has two drafts.
import { startStack } from "../../../e2e/support/stack.js";
import { newSupervisor } from "../../../server/test/support/client.js";
import { testPhoto } from "../../../server/test/support/photos.js";
import { gridAnalysis } from "../../../server/test/support/stand-in-analyser.js";

const stack = await startStack({ standIn: true });
const scene = { boards: 8, leftOut: 2 };
const photo = testPhoto(scene);
const analysis = gridAnalysis({ width: 1000, height: 750, ...scene });

process.on("message", async () => {
  const supervisor = await newSupervisor(stack);
  const measurer = await supervisor.addMeasurer();
  const bundles = [await measurer.measure({}, photo), await measurer.measure({}, photo)];
  const sessions = [measurer, supervisor].map(({ token, user }) => ({ token, user }));
  process.send({ url: stack.url, sessions, bundles, analysis, photo: photo.toString("base64") });
});
process.once("disconnect", () => stack.close().then(() => process.exit()));
process.send("ready");
