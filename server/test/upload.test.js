import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { describe, test } from "node:test";
import { MAX_PHOTO_BYTES } from "../../vision/node/photo.js";
import { accepted, assertRefused, bundleForm, multipart, newSupervisor } from "./support/client.js";
import { filesOf, filesUnder } from "./support/files.js";
import { useServer } from "./support/harness.js";
import { blankPicture, testPhoto } from "./support/photos.js";
import { raceAtTheLock } from "./support/race.js";
import { until } from "./support/until.js";

const server = useServer();
const incoming = () => readdir(join(server.dataDir, "incoming"));

describe("an upload", () => {
  test("is answered at once as analysing, and then becomes a draft", async () => {
    const { measurer } = await server.newTeam();
    const form = bundleForm({ grade: "C24", notes: "North yard", extraLengthsMm: [2400, 3600] });
    const uploaded = accepted(await measurer.upload(form));
    assert.deepEqual({ ...uploaded, ...form }, uploaded);
    assert.deepEqual([uploaded.status, uploaded.boards, uploaded.createdByName], ["analysing", [], "Measurer"]);

    const draft = await measurer.analysed(uploaded);
    assert.deepEqual([draft.status, draft.boardCount, draft.scalePxPerMm, draft.warnings], ["draft", 20, 1, []]);
    assert.deepEqual(
      draft.boards.slice(0, 5).map((board) => board.widthMm),
      [100, 120, 150, 150, 180],
    );
    assert.equal(draft.volumeM3.toFixed(6), "0.425600");
    assert.deepEqual(
      draft.statusEvents.map(({ fromStatus, toStatus, byUser }) => [fromStatus, toStatus, byUser]),
      [
        ["queued", "analysing", measurer.user.id],
        ["analysing", "draft", null],
      ],
    );
  });

  test("takes its fields as people type them", async () => {
    const client = await newSupervisor(server);
    const typed = {
      bundleCode: "  A  7 ",
      thicknessMm: "25,4",
      defaultLengthMm: "3,000",
      species: "橡木\u0000",
      grade: "",
    };
    const { bundleCode, thicknessMm, defaultLengthMm, species, grade } = accepted(await client.upload(typed));
    assert.deepEqual([bundleCode, thicknessMm, defaultLengthMm, species, grade], ["A 7", 25.4, 3000, "橡木", null]);
  });

  test("cannot set what the server decides", async () => {
    const client = await newSupervisor(server);
    const uploaded = accepted(await client.upload({ status: "locked", volumeM3: 9, accountId: randomUUID() }));
    assert.deepEqual([uploaded.status, uploaded.volumeM3, uploaded.accountId], ["analysing", 0, client.user.accountId]);
  });

  const HOUR_MS = 60 * 60 * 1000;
  const iso = (ms) => new Date(ms).toISOString();
  const hoursAgo = ({ createdAt }) => Math.round((Date.now() - Date.parse(createdAt)) / HOUR_MS);

  async function supervisorSince(createdAt) {
    const client = await newSupervisor(server);
    await server.db.updateTable("accounts").set({ createdAt }).where("id", "=", client.user.accountId).execute();
    return client;
  }

  test("is dated when its photo was taken, but neither in the future nor before its account", async () => {
    const client = await supervisorSince("2024-01-01T00:00:00.000Z");
    const late = accepted(await client.upload({ createdAt: "2024-03-01T08:00:00+02:00", sentAt: iso(Date.now()) }));
    assert.equal(late.createdAt, "2024-03-01T06:00:00.000Z");
    for (const createdAt of ["2999-01-01T00:00:00Z", "1970-01-01T00:00:00Z", "2016-05-05T00:00:00Z"]) {
      assert.equal(hoursAgo(accepted(await client.upload({ createdAt }))), 0);
    }
  });

  test("is dated by the server's clock, whatever the phone's says", async () => {
    const client = await supervisorSince("2024-01-01T00:00:00.000Z");
    for (const phoneMs of [0, Date.UTC(2016, 4, 5), Date.UTC(2099, 0, 1)]) {
      const times = { createdAt: iso(phoneMs), sentAt: iso(phoneMs + 5 * HOUR_MS) };
      assert.equal(hoursAgo(accepted(await client.upload(times))), 5);
    }
  });

  test("sent by a colleague stays its maker's, and the history names the sender", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const colleague = await supervisor.addMeasurer("Colleague");
    const draft = await colleague.measure({ createdBy: measurer.user.id });
    assert.deepEqual([draft.createdBy, draft.statusEvents[0].byUserName], [measurer.user.id, "Colleague"]);
    await measurer.move(draft, "submitted");
  });
});

describe("repeating an upload", () => {
  test("returns the measurement as it is now, and changes nothing", async () => {
    const client = await newSupervisor(server);
    const form = bundleForm();
    const edited = await client.edit(await client.measure(form), { species: "Larch" });
    assert.deepEqual(accepted(await client.upload(form)), edited);
    assert.equal((await client.sync()).measurements.length, 1);
  });

  test("while the first is still under way makes one measurement", async () => {
    const client = await newSupervisor(server);
    const form = bundleForm();
    const replies = await raceAtTheLock(server, client, [() => client.upload(form), () => client.upload(form)]);
    assert.deepEqual(
      replies.map((reply) => accepted(reply).id),
      [form.id, form.id],
    );
    assert.equal((await client.analysed(form)).statusEvents.length, 2);
    assert.equal((await filesOf(server, replies[0].body)).length, 2, "the original and its thumbnail");
  });

  test("does not bring a deleted measurement back", async () => {
    const client = await newSupervisor(server);
    const form = bundleForm();
    await client.measure(form);
    accepted(await client.delete(`/measurements/${form.id}`));
    assertRefused(await client.upload(form), 409, "measurement_deleted");
  });
});

describe("a bundle code", () => {
  test("is unique whatever its case, until its bundle is deleted", async () => {
    const client = await newSupervisor(server);
    const first = await client.measure({ bundleCode: "Дуб-1" });
    assertRefused(await client.upload({ bundleCode: " дУБ-1" }), 409, "bundle_code_taken", "bundleCode");
    accepted(await client.delete(`/measurements/${first.id}`));
    accepted(await client.upload({ bundleCode: "дУБ-1" }));
  });

  test("goes to one of two who send it at once", async () => {
    const client = await newSupervisor(server);
    const upload = () => client.upload({ bundleCode: "7" });
    const replies = await raceAtTheLock(server, client, [upload, upload]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  });
});

describe("a refused upload names the cause and leaves nothing behind", () => {
  async function assertLeavesNothing(send, ...refusal) {
    const client = await newSupervisor(server);
    const reply = await send(client);
    assertRefused(reply, ...refusal);
    assert.deepEqual((await client.sync()).measurements, []);
    assert.deepEqual(await filesUnder(server, "files", client.user.accountId), []);
    assert.deepEqual(await incoming(), []);
    return reply.body.message;
  }

  const BAD_FIELDS = [
    ["thicknessMm", 4.9, "thickness_range"],
    ["thicknessMm", "thick", "thickness_range"],
    ["defaultLengthMm", 12001, "length_range"],
    ["defaultLengthMm", undefined, "length_range"],
    ["bundleCode", "x".repeat(33), "bundle_code_length"],
    ["lumberType", "round", "lumber_type_invalid"],
    ["notes", "x".repeat(100_000), "notes_length"],
    ["id", "../../elsewhere", "value_invalid"],
    ["createdAt", "yesterday", "value_invalid"],
  ];
  for (const [field, value, code] of BAD_FIELDS) {
    test(`${field} of ${String(value).slice(0, 20)}`, () =>
      assertLeavesNothing((client) => client.upload({ [field]: value }), 422, code, field));
  }

  const BAD_PHOTOS = {
    "no photo": [async () => null, "photo_missing"],
    "an empty file": [async () => Buffer.alloc(0), "photo_empty"],
    "a web page": [async () => Buffer.from("<html>Sign in to the Wi-Fi</html>"), "photo_unreadable"],
    "a GIF": [() => blankPicture(40, 30).gif().toBuffer(), "photo_unreadable"],
    "half of a JPEG": [async () => testPhoto().subarray(0, testPhoto().length / 2), "photo_unreadable"],
    "a JPEG that claims 400 megapixels": [async () => withSize(testPhoto(), 20_000), "photo_too_many_pixels"],
  };
  for (const [name, [makePhoto, code]] of Object.entries(BAD_PHOTOS)) {
    test(name, () => assertLeavesNothing(async (client) => client.upload({}, await makePhoto()), 422, code, "photo"));
  }

  function withSize(jpeg, side) {
    const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(side, frameHeader + 5);
    jpeg.writeUInt16BE(side, frameHeader + 7);
    return jpeg;
  }

  for (const [name, excess] of [
    ["one byte", 1],
    ["far", 5_000_000],
  ]) {
    test(`a photo ${name} over the limit`, async () => {
      const send = (client) => client.upload({}, Buffer.alloc(MAX_PHOTO_BYTES + excess));
      assert.match(await assertLeavesNothing(send, 413, "photo_too_large", "photo"), /50 MB/);
    });
  }

  test("two photos", () => {
    const form = multipart(bundleForm(), testPhoto());
    form.append("photo", new Blob([testPhoto()]), "second.jpg");
    return assertLeavesNothing((client) => client.post("/measurements", form), 400, "bad_request");
  });

  test("JSON in place of a form", () =>
    assertLeavesNothing((client) => client.post("/measurements", bundleForm()), 400, "bad_request"));

  const FORM_TYPE = { "content-type": "multipart/form-data; boundary=edge" };
  const UNFINISHED_FORM = '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nJFIF';

  test("a form that ends halfway", () => {
    const send = (client) => client.send("POST", "/measurements", Buffer.from(UNFINISHED_FORM), FORM_TYPE);
    return assertLeavesNothing(send, 400, "bad_request");
  });

  test("a phone that loses its signal halfway", async () => {
    const { token } = await newSupervisor(server);
    const signal = new AbortController();
    const sending = fetch(`${server.url}/measurements`, {
      method: "POST",
      headers: { ...FORM_TYPE, authorization: `Bearer ${token}` },
      body: new ReadableStream({ start: (stream) => stream.enqueue(Buffer.from(UNFINISHED_FORM)) }),
      duplex: "half",
      signal: signal.signal,
    });
    await until("the upload has begun", async () => (await filesUnder(server, "incoming")).length > 0);
    signal.abort();
    await assert.rejects(sending);
    await until("the partial photo is gone", async () => (await incoming()).length === 0);
  });
});
