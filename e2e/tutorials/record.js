// Records the Help screen's tutorials from the real app, and writes their captions in every language.
// Needs the web build, Chromium and ffmpeg. Run: node e2e/tutorials/record.js
import { readFile, writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { LANGUAGES } from "../../core/languages.js";
import { launchBrowser, openPhone } from "../support/phone.js";
import { startStack } from "../support/stack.js";
import { newTeam } from "../support/team.js";
import { startFilming } from "./camcorder.js";
import { TUTORIALS } from "./scenes.js";

const CAPTIONS = JSON.parse(await readFile(new URL("captions.json", import.meta.url)));
// A scene lasts long enough for its caption to be read, and ends on a still picture.
const MIN_SCENE_SECONDS = 4.5;
const STILL_SECONDS = 1.2;

const outputPath = (name) => fileURLToPath(new URL(`../../server/help/tutorials/${name}`, import.meta.url));
const timestamp = (seconds) => new Date(seconds * 1000).toISOString().slice(14, 23);

function captionFile(cues, language) {
  const blocks = cues.map(({ start, end, texts }) => `${timestamp(start)} --> ${timestamp(end)}\n${texts[language]}\n`);
  return ["WEBVTT\n", ...blocks].join("\n");
}

async function record(id, { page, scenes }) {
  await page.waitForTimeout(1000 * STILL_SECONDS);
  const film = await startFilming(page);
  const cues = [];
  for (const [name, play] of Object.entries(scenes)) {
    const start = film.seconds();
    await play();
    await page.waitForTimeout(1000 * Math.max(STILL_SECONDS, start + MIN_SCENE_SECONDS - film.seconds()));
    cues.push({ start, end: film.seconds(), texts: CAPTIONS[id][name] });
  }
  await film.stop(outputPath(`${id}.mp4`));
  for (const language of LANGUAGES) await writeFile(outputPath(`${id}.${language}.vtt`), captionFile(cues, language));
  await page.context().close();
  console.log(`${id}: ${Math.round(cues.at(-1).end)} s`);
}

const stack = await startStack();
const browser = await launchBrowser();
try {
  const { measurer } = await newTeam(stack.url);
  const openApp = (options) => openPhone(browser, stack.url, measurer, { deviceScaleFactor: 1.5, ...options });
  for (const [id, prepare] of Object.entries(TUTORIALS)) await record(id, await prepare(openApp, measurer));
} finally {
  await browser.close();
  await stack.close();
}
