import assert from "node:assert/strict";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { readPdf } from "../../vision/test/read-pdf.js";
import { runLumber } from "./support/cli.js";
import { accepted, assertRefused } from "./support/client.js";
import { useServer } from "./support/harness.js";

const tutorialsDir = mkdtempSync(join(tmpdir(), "lumber-tutorials-"));
after(() => rmSync(tutorialsDir, { recursive: true }));
const server = useServer({ tutorialsDir });

test("the marker sheets download without signing in", async () => {
  const { headers, body } = await server.client().get("/help/markers.pdf?paper=letter");
  assert.equal(headers.get("content-type"), "application/pdf");
  assert.deepEqual(
    (await readPdf(body)).map((page) => Math.round(page.widthMm)),
    [216, 216, 216],
  );
  const german = await server.client().get("/help/markers.pdf?paper=letter&language=de");
  assert.match((await readPdf(german.body))[0].text, /Referenzmarker 1 von 2/);
  assertRefused(await server.client().get("/help/markers.pdf?paper=a3"), 422, "value_invalid", "paper");
});

test("tutorials are listed with their captions, and a player can seek in them", async () => {
  const files = { "tour.mp4": "0123456789", "tour.de.vtt": "WEBVTT", "notes.txt": "" };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(tutorialsDir, name), content);
  const visitor = server.client();

  const { tutorials } = accepted(await visitor.get("/help/tutorials"));
  const [videoUrl, captionUrl] = ["/help/tutorials/tour.mp4", "/help/tutorials/tour.de.vtt"];
  assert.deepEqual(tutorials, [{ id: "tour", videoUrl, captionUrls: { de: captionUrl } }]);
  const part = await visitor.send("GET", videoUrl, undefined, { range: "bytes=2-4" });
  assert.deepEqual([part.status, part.body.toString()], [206, "234"]);
  assert.match((await visitor.get(captionUrl)).headers.get("content-type"), /^text\/vtt/);
  assert.equal((await visitor.get("/help/tutorials/notes.txt")).status, 404);
});

test("the operator reads contact messages with their language and sender", async () => {
  const { measurer } = await server.newTeam();
  assert.equal((await runLumber(server, "support")).stdout, "No messages.\n");
  assertRefused(
    await measurer.post("/help/messages", { message: " ", language: "ro" }),
    422,
    "message_length",
    "message",
  );
  accepted(await measurer.post("/help/messages", { message: "Bună\u001b[2J\nziua", language: "ro" }));
  accepted(await measurer.post("/help/messages", { message: "Guten Tag", language: "de" }));

  const { stdout } = await runLumber(server, "support", "--language", "ro");
  const sender = `[ro]  Measurer <${measurer.user.email}>, Test mill`;
  assert.equal(stdout.slice(stdout.indexOf("[")), `${sender}\n    Bună[2J\n    ziua\n\n`);
});
