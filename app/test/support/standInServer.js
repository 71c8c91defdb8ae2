import { convertFormDataAsync } from "expo/src/winter/fetch/convertFormData";

const json = (body, status = 200) => new Response(JSON.stringify(body), { status });

export const refusal = (status, code) => json({ code, message: code }, status);

export const loginPage = () => new Response("<html>Welcome to the yard's Wi-Fi</html>", { status: 200 });

const PAGE_SIZE = 100;

// The form goes through the encoder of Expo's own fetch, which is what decides whether a file can be sent.
async function overTheWire(formData) {
  const { body, boundary } = await convertFormDataAsync(formData);
  const headers = { "content-type": `multipart/form-data; boundary=${boundary}` };
  return Object.fromEntries(await new Response(Buffer.from(body), { headers }).formData());
}

/**
 * Takes the place of `fetch` with the few routes that the phone's own logic needs, on data in memory. `interceptors` are
 * used one per request before the routes: each gets the request and the route's `answer()`, and gives the Response.
 */
export function standInServer(user) {
  const server = { user, measurements: new Map(), uploads: [], changes: [], interceptors: [], nextNumber: 1 };

  server.timeline = "";

  server.store = (measurement) => {
    server.measurements.set(measurement.id, measurement);
    server.changes.push(measurement.id);
    return measurement;
  };

  server.delete = (id) => {
    server.measurements.delete(id);
    server.changes.push(id);
  };

  async function upload(form) {
    const { photo, ...fields } = await overTheWire(form);
    const sameCode = [...server.measurements.values()].find(({ bundleCode }) => bundleCode === fields.bundleCode);
    if (server.measurements.has(fields.id)) return json(server.measurements.get(fields.id));
    if (sameCode) return refusal(409, "bundle_code_taken");
    server.uploads.push({ ...fields, photo: await photo.text() });
    return json(server.store({ ...fields, status: "analysing", version: 1 }));
  }

  async function retake(id, form) {
    if (!server.measurements.has(id)) return refusal(404, "not_found");
    const { photo, photoId } = await overTheWire(form);
    server.uploads.push({ id, photoId, photo: await photo.text() });
    const before = server.measurements.get(id);
    return json(server.store({ ...before, photoId, status: "analysing", version: before.version + 1 }));
  }

  const cursorAt = (position) => server.timeline + position;

  function list(query) {
    const [cursor = cursorAt(server.changes.length), start = 0] = query.get("page")?.split("_") ?? [];
    const end = Number(start) + Number(query.get("limit"));
    const rows = [...server.measurements.values()].reverse().map(({ boards, statusEvents, survey, ...row }) => row);
    return json({
      measurements: rows.slice(start, end),
      cursor,
      nextPage: end < rows.length ? `${cursor}_${end}` : null,
    });
  }

  function details(ids) {
    return json({ measurements: ids.flatMap((id) => server.measurements.get(id) ?? []), remainingIds: [] });
  }

  function changesSince(cursor) {
    if (!cursor.startsWith(server.timeline)) return refusal(422, "invalid_cursor");
    const start = Number(cursor.slice(server.timeline.length));
    const ids = server.changes.slice(start, start + PAGE_SIZE);
    return json({
      measurements: ids.flatMap((id) => server.measurements.get(id) ?? []),
      deletedIds: ids.filter((id) => !server.measurements.has(id)),
      cursor: cursorAt(start + ids.length),
      hasMore: start + ids.length < server.changes.length,
    });
  }

  function answer({ method, path, query, body }) {
    if (path.endsWith("/retake")) return retake(path.split("/")[2], body);
    if (path === "/integration") return json({ hasKey: false, keyKnownTo: [], webhook: null });
    if (path === "/team/log") return json({ events: [{ number: 1, kind: "founded", at: new Date().toISOString() }] });
    if (path === "/me") return json(server.user);
    if (path === "/account")
      return json({ id: user.accountId, name: "Test mill", defaultUnits: "metric", species: [] });
    if (path === "/account/bundle-numbers") {
      return json({ numbers: Array.from({ length: JSON.parse(body).count }, () => server.nextNumber++) });
    }
    if (path === "/measurements") return method === "POST" ? upload(body) : changesSince(query.get("since"));
    if (path === "/measurements/list") return list(query);
    if (path === "/measurements/details") return details(query.get("ids").split(","));
    const measurement = server.measurements.get(path.split("/")[2]);
    return measurement ? json(measurement) : refusal(404, "not_found");
  }

  global.fetch = async (address, { method, body, headers, signal }) => {
    const url = new URL(address);
    const request = { method, path: url.pathname, query: url.searchParams, body, headers, signal };
    const intercept = server.interceptors.shift();
    return intercept ? intercept(request, () => answer(request)) : answer(request);
  };

  return server;
}
