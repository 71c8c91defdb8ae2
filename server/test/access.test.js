// These tests walk the API's own description, so a new route is covered as soon as it exists.
import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted, assertRefused, bundleForm, multipart, newSupervisor } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { testPhoto } from "./support/photos.js";

const server = useServer();

async function listRoutes() {
  const { paths } = accepted(await server.client().get("/openapi.json"));
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ ...operation, path, method: method.toUpperCase() })),
  );
}

const isPublic = (route) => route.security?.length === 0;

/** Calls a route with valid input that refers to the given things. */
function call(client, { method, path, requestBody }, { measurement, member, invite }) {
  const id = path.startsWith("/team") ? member.id : measurement.id;
  const values = {
    id,
    photoId: measurement.photoId,
    size: "thumbnail",
    code: invite.code,
    format: "csv",
    language: "en",
  };
  const { version, photoId } = measurement;
  const json = { version, photoId, analysis: {}, toStatus: "archived", format: "csv", userId: member.id };
  const body = requestBody && (requestBody.content["multipart/form-data"] ? multipart({}, testPhoto()) : json);
  return client.send(
    method,
    path.replace(/\{(\w+)\}/g, (_, name) => values[name]),
    body,
  );
}

async function newAccount() {
  const { supervisor, measurer } = await server.newTeam();
  const invite = accepted(await supervisor.post("/team/invites"));
  return { supervisor, measurer, things: { measurement: await measurer.measure(), member: measurer.user, invite } };
}

test("every route is described, with the shape of its reply", async () => {
  for (const { method, path, summary, responses } of await listRoutes()) {
    assert.ok(summary, `${method} ${path} has a summary`);
    assert.ok(
      Object.keys(responses).some((status) => status.startsWith("2")),
      `${method} ${path} describes its reply`,
    );
  }
});

test("only the ways in, the health check and the help pages are public", async () => {
  const paths = (await listRoutes()).filter(isPublic).map((route) => route.path);
  const others = paths.filter((path) => !path.startsWith("/help/"));
  assert.deepEqual(others.sort(), ["/auth/join", "/auth/login", "/auth/reset", "/auth/signup", "/health"]);
});

test("every other route refuses a missing, unknown or deactivated token", async () => {
  const { supervisor, measurer, things } = await newAccount();
  accepted(await supervisor.post(`/team/users/${measurer.user.id}/deactivate`));
  for (const route of (await listRoutes()).filter((candidate) => !isPublic(candidate))) {
    for (const client of [server.client(), server.client("unknown"), measurer]) {
      assert.equal((await call(client, route, things)).status, 401, `${route.method} ${route.path}`);
    }
  }
});

test("a measurer is refused everything about the team and the integration", async () => {
  const { measurer, things } = await newAccount();
  const routes = (await listRoutes()).filter(({ path }) => /^\/(team|integration)/.test(path));
  assert.ok(routes.length >= 6);
  for (const route of routes) assertRefused(await call(measurer, route, things), 403, "supervisor_only");
});

test("to another account's supervisor, no measurement, user or invite exists", async () => {
  const { supervisor, things } = await newAccount();
  const stranger = await newSupervisor(server);
  const teamBefore = accepted(await supervisor.get("/team"));

  const routes = (await listRoutes()).filter(
    (route) => !isPublic(route) && /\{id\}|\{code\}|transfer/.test(route.path),
  );
  assert.ok(routes.length >= 12);
  for (const route of routes) {
    const { status, body } = await call(stranger, route, things);
    assert.deepEqual([status, body.code], [404, "not_found"], `${route.method} ${route.path}`);
  }

  assert.deepEqual(await supervisor.reload(things.measurement), things.measurement);
  assert.deepEqual(accepted(await supervisor.get("/team")), teamBefore);
});

test("lists hold nothing of another account, not even its deletions", async () => {
  const { supervisor, measurer } = await newAccount();
  await supervisor.delete(`/measurements/${(await measurer.measure()).id}`);
  const stranger = await newSupervisor(server);

  const { measurements, deletedIds } = await stranger.sync();
  assert.deepEqual([measurements, deletedIds], [[], []]);
  assert.deepEqual(accepted(await stranger.get("/team")), { users: [stranger.user], invites: [] });
});

test("an upload can neither take over another account's id nor be credited to its user", async () => {
  const { measurer, things } = await newAccount();
  const { id, bundleCode, photoUrl } = things.measurement;
  const stranger = await newSupervisor(server);

  assertRefused(
    await stranger.post("/measurements", multipart(bundleForm({ id }), testPhoto())),
    409,
    "id_taken",
    "id",
  );
  assertRefused(await stranger.upload({ createdBy: measurer.user.id }), 422, "unknown_user", "createdBy");
  accepted(await stranger.upload({ bundleCode }));
  accepted(await measurer.get(photoUrl));
});
