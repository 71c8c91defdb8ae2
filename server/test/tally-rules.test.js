// The stand-in sees four each of 100, 120 and 180 mm, and eight of 150 mm. They are 38 mm by 4 m.
import assert from "node:assert/strict";
import { test } from "node:test";
import { read, utils } from "@e965/xlsx";
import { readPdf } from "../../vision/test/read-pdf.js";
import { accepted, assertRefused, Client } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { testPhoto } from "./support/photos.js";

const server = useServer();

async function download(client, { id }, request) {
  const { url } = accepted(await client.post(`/measurements/${id}/exports`, request));
  return accepted(await client.get(url));
}

test("a change of rule changes the tally at once, and neither the widths nor the measured totals", async () => {
  const { measurer } = await server.newTeam();
  const draft = await measurer.measure();
  assert.deepEqual([draft.tally.rule, draft.tally.pieces, draft.tally.volumeM3], ["measured", 20, draft.volumeM3]);

  const edited = await measurer.edit(draft, { tallyRule: "nhla" });
  // At 13 ft the surface measures are 4, 5, 6, 6 and 8, and 38 mm is 6/4.
  assert.deepEqual([edited.tally.rule, edited.tally.boardFeet, edited.status], ["nhla", 174, "draft"]);
  assert.deepEqual([edited.boards, edited.volumeM3, edited.boardFeet], [draft.boards, draft.volumeM3, draft.boardFeet]);
  assert.deepEqual(
    edited.tally.grid.columns.map(({ column }) => column),
    [4, 5, 6, 8],
  );
});

test("list rows carry the tally's figures, and the inventory API its grid too", async () => {
  const { supervisor, measurer } = await server.newTeam();
  const { tally } = await measurer.move(await measurer.measure({ tallyRule: "whole_inch" }), "submitted");
  const { grid, ...headline } = tally;
  assert.deepEqual(accepted(await measurer.get("/measurements/list")).measurements[0].tally, headline);
  const { key } = accepted(await supervisor.post("/integration/key"));
  const [item] = accepted(await new Client(server, { token: key }).get("/api/v1/measurements")).measurements;
  assert.deepEqual([item.tallyRule, item.tally], ["whole_inch", { ...headline, grid }]);
});

test("an upload takes the account's rule of that moment, and keeps it", async () => {
  const { supervisor, measurer } = await server.newTeam();
  const rule = { tallyRule: "nominal", nominalWidthsMm: [150, 100] };
  assertRefused(await measurer.put("/account", rule), 403, "supervisor_only");
  accepted(await supervisor.put("/account", rule));
  const locked = await supervisor.move(await measurer.move(await measurer.measure(), "submitted"), "locked");
  assert.deepEqual([locked.nominalWidthsMm, locked.tally.volumeM3], [[100, 150], 0.3952]);
  assert.equal((await measurer.measure({ tallyRule: "cm_down" })).tally.rule, "cm_down");

  accepted(await supervisor.put("/account", { tallyRule: "nhla", nominalWidthsMm: [75], unedgedWidth: "narrow" }));
  assert.deepEqual(await supervisor.reload(locked), locked);
  assertRefused(
    await supervisor.put(`/measurements/${locked.id}`, { version: locked.version, tallyRule: "nhla" }),
    403,
    "locked",
  );
});

test("an unknown rule, or nominal with no widths, is refused by its field wherever it is sent", async () => {
  const { supervisor } = await server.newTeam();
  const draft = await supervisor.measure();
  const senders = [
    (fields) => supervisor.upload(fields),
    (fields) => supervisor.retake(draft, fields),
    (fields) => supervisor.put(`/measurements/${draft.id}`, { version: draft.version, ...fields }),
    (fields) => supervisor.put("/account", fields),
  ];
  for (const send of senders) {
    assertRefused(await send({ tallyRule: "scribner" }), 422, "tally_rule_invalid", "tallyRule");
    assertRefused(await send({ unedgedWidth: "wide" }), 422, "unedged_width_invalid", "unedgedWidth");
    for (const widths of [{}, { nominalWidthsMm: "[]" }, { nominalWidthsMm: "wide" }]) {
      assertRefused(await send({ tallyRule: "nominal", ...widths }), 422, "nominal_widths_count", "nominalWidthsMm");
    }
    assertRefused(await send({ nominalWidthsMm: "[100,0]" }), 422, "width_range", "nominalWidthsMm.1");
  }
  assert.deepEqual(await supervisor.reload(draft), draft);

  const nominal = await supervisor.edit(draft, { tallyRule: "nominal", nominalWidthsMm: [100] });
  const emptied = await supervisor.put(`/measurements/${draft.id}`, { version: nominal.version, nominalWidthsMm: [] });
  assertRefused(emptied, 422, "nominal_widths_count", "nominalWidthsMm");
});

test("a board that is no nominal width is a doubt, until it is confirmed or the rule changes", async () => {
  const { measurer } = await server.newTeam();
  const draft = await measurer.measure({ tallyRule: "nominal", nominalWidthsMm: "[100,150,180]" });
  const doubted = draft.boards.filter((board) => board.doubtful);
  assert.deepEqual([draft.doubtCount, doubted[0].widthMm, doubted[0].doubt], [4, 120, "off_nominal"]);

  const boards = draft.boards.map((board) => (board === doubted[0] ? { ...board, doubtful: false } : board));
  const confirmed = await measurer.edit(draft, { boards });
  const resaved = await measurer.edit(confirmed, { boards: confirmed.boards });
  assert.deepEqual([confirmed.doubtCount, resaved.doubtCount], [3, 3]);
  const measured = await measurer.edit(resaved, { tallyRule: "measured", boards: resaved.boards });
  assert.deepEqual([measured.doubtCount, measured.boards.filter((board) => board.doubt)], [0, []]);
  assert.equal((await measurer.edit(measured, { tallyRule: "nominal", boards: measured.boards })).doubtCount, 4);
});

test("unedged boards are measured anew on their narrow face", async () => {
  const { measurer } = await server.newTeam();
  const draft = await measurer.measure({ lumberType: "unedged" }, testPhoto({ waneMm: 15 }));
  const narrow = await measurer.edit(draft, { unedgedWidth: "narrow", boards: draft.boards });
  assert.deepEqual([draft.boards[0].widthMm, narrow.boards[0].widthMm, narrow.handEditCount], [85, 70, 0]);
});

test("a typed 6 1/8 in keeps its value in the API, the CSV and the PDF", async () => {
  const { measurer } = await server.newTeam();
  const draft = await measurer.measure({ units: "imperial", thicknessMm: 31.75, thicknessInQuarters: true });
  const edited = await measurer.edit(draft, { boards: [{ ...draft.boards[0], widthMm: 6.125 * 25.4 }] });
  assert.equal(edited.boards[0].widthMm, 155.575);
  assert.match(String(await download(measurer, edited, { format: "csv", language: "de" })), /^1;155,575;4000;/m);
  const [first, list] = await readPdf(await download(measurer, edited, { format: "pdf" }));
  assert.match(first.text, /5\/4 in/);
  assert.match(list.text, /1 \* 6 1\/8 13.12 ft 8.37/);
});

test("the first page of 500 boards stands alone, in the reader's time zone, and the XLS has the grid", async () => {
  const { supervisor } = await server.newTeam();
  accepted(await supervisor.put("/account", { address: "1 Mill Road\nOakham" }));
  const draft = await supervisor.measure({ tallyRule: "nhla", units: "imperial" }, testPhoto({ boards: 500 }));
  const pages = await readPdf(await download(supervisor, draft, { format: "pdf", timeZone: "Asia/Kolkata" }));
  const wanted = ["Test mill", "1 Mill Road, Oakham", "GMT+5:30", "NHLA surface measure", "Average width", "13 ft"];
  for (const text of [...wanted, `${draft.tally.boardFeet.toLocaleString("en")} bf`])
    assert.ok(pages[0].text.includes(text), text);
  assert.ok(pages.length <= 5);
  const unknownZone = await supervisor.post(`/measurements/${draft.id}/exports`, { format: "pdf", timeZone: "Mars" });
  assertRefused(unknownZone, 422, "value_invalid", "timeZone");

  const { Sheets, SheetNames } = read(await download(supervisor, draft, { format: "xls" }));
  const total = utils.sheet_to_json(Sheets[SheetNames[1]], { header: 1 }).find(([label]) => label === "Total");
  const { volumeM3, boardFeet, grid } = draft.tally;
  assert.deepEqual(total, ["Total", 500, volumeM3, boardFeet, ...grid.columns.map(({ pieces }) => pieces)]);
});

test("a large grid stays on the first page, and the photo's numbers move to a page of their own", async () => {
  const { measurer } = await server.newTeam();
  const draft = await measurer.measure({ tallyRule: "cm_down" }, testPhoto({ boards: 500 }));
  const sized = (board, i) => ({ ...board, widthMm: 100 + (i % 37) * 10, lengthMm: 2000 + (i % 6) * 500 });
  const edited = await measurer.edit(draft, { boards: draft.boards.map(sized) });
  const pages = await readPdf(await download(measurer, edited, { format: "pdf" }));
  assert.match(pages[0].text, /450 460 Pieces m³/);
  assert.deepEqual(
    [pages[0], pages.at(-1)].map(({ text }) => /\b497\s498\b/.test(text)),
    [false, true],
  );
});
