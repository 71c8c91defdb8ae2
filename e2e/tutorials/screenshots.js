// Takes the README's pictures from the real app, which measures rendered bundles for them.
// Needs the web build and Chromium. Run: node e2e/tutorials/screenshots.js
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { renderPhoto } from "../../training/scenes/photo.js";
import { FIRST_HELD_OUT_SEED, NEAT_BUNDLE } from "../../training/scenes/presets.js";
import { launchBrowser, openPhone } from "../support/phone.js";
import { resultsOn } from "../support/results.js";
import { startStack } from "../support/stack.js";
import { bundleRows, button } from "../support/steps.js";
import { newTeam } from "../support/team.js";

const PHONE = { viewport: { width: 390, height: 800 }, deviceScaleFactor: 1.5 };
const VIEW = { pitch: -0.2, yaw: 0.08, roll: 0 };
const EARLIER = [
  { bundleCode: "1039", species: "Larch", thicknessMm: 50 },
  { bundleCode: "1040", species: "Oak", thicknessMm: 27 },
  { bundleCode: "1041", species: "Ash", thicknessMm: 32 },
];
const LATEST = { bundleCode: "1042", species: "Spruce", grade: "A", thicknessMm: 38 };
const SHORT_BOARDS = { count: 5, lengthMm: 3000 };

async function measureRendered(client, form) {
  const bundle = { ...NEAT_BUNDLE, thicknessMm: form.thicknessMm, widthMm: 800, layers: 9, markers: 2 };
  const { jpeg } = await renderPhoto(FIRST_HELD_OUT_SEED + Number(form.bundleCode), { bundle, view: VIEW });
  return client.measure({ ...form, defaultLengthMm: 4000 }, jpeg);
}

async function checkAndSubmit(client, draft) {
  const boards = draft.boards.map((board) => ({ ...board, doubtful: false }));
  await client.move(await client.edit(draft, { boards }), "submitted");
}

async function savePicture(page, name) {
  await page.waitForLoadState("networkidle");
  const path = fileURLToPath(new URL(`../../docs/images/${name}.png`, import.meta.url));
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(path);
  await page.context().close();
}

const stack = await startStack();
const browser = await launchBrowser();
try {
  const { supervisor, measurer } = await newTeam(stack.url);
  const open = (screen, id) => openPhone(browser, stack.url, measurer, { screen, id, ...PHONE });
  await supervisor.put("/account", { name: "Sawmill yard" });
  for (const form of EARLIER) await checkAndSubmit(measurer, await measureRendered(measurer, form));
  const measured = await measureRendered(measurer, LATEST);
  const { count, lengthMm } = SHORT_BOARDS;
  const boards = measured.boards.map((board) => (board.index <= count ? { ...board, lengthMm } : board));
  const draft = await measurer.edit(measured, { boards, extraLengthsMm: [lengthMm] });

  const home = await open();
  await bundleRows(home).nth(EARLIER.length).locator("img").waitFor({ state: "attached" });
  await savePicture(home, "home");

  const results = await open("Results", draft.id);
  await (await resultsOn(results, draft)).restingBox();
  await savePicture(results, "results");

  await checkAndSubmit(measurer, draft);
  const detail = await open("Detail", draft.id);
  await button(detail, "Export").waitFor();
  await savePicture(detail, "detail");
} finally {
  await browser.close();
  await stack.close();
}
