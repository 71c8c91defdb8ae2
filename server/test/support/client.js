import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { testPhoto } from "./photos.js";
import { until } from "./until.js";

export const PASSWORD = "quarter sawn oak";

export const newEmail = (role = "user") => `${role}-${randomUUID().slice(0, 8)}@example.com`;

/** The fields of an upload, with a fresh id and bundle code. */
export function bundleForm(fields = {}) {
  const id = randomUUID();
  return {
    id,
    bundleCode: `B-${id.slice(0, 8)}`,
    lumberType: "edged",
    species: "Spruce",
    thicknessMm: 38,
    defaultLengthMm: 4000,
    units: "metric",
    referenceType: "marker_pair",
    ...fields,
  };
}

/** Fields that are undefined, and a null photo, are left out. */
export function multipart(fields, photo) {
  const form = new FormData();
  if (photo) form.append("photo", new Blob([photo], { type: "image/jpeg" }), "photo.jpg");
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, Array.isArray(value) ? JSON.stringify(value) : value);
  }
  return form;
}

/** Asserts that the call succeeded, and returns the reply's body. */
export function accepted({ status, body }) {
  assert.ok(status >= 200 && status < 300, `Refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Asserts the status and the code of a refusal, and its field if one is given. */
export function assertRefused({ status, body }, expectedStatus, code, field) {
  assert.deepEqual({ status, code: body.code }, { status: expectedStatus, code });
  assert.ok(body.message.length > 0);
  if (field) assert.equal(body.field, field);
}

/** Calls the API over HTTP as one person. `server` is anything with a `url`, which may change between calls. */
export class Client {
  constructor(server, { token, user } = {}) {
    this.server = server;
    this.token = token;
    this.user = user;
  }

  /** Resolves to `{status, headers, body}`. The body is parsed if it is JSON, and a Buffer if not. */
  async send(method, path, body, extraHeaders = {}) {
    const isJson = body !== undefined && !(body instanceof FormData) && !Buffer.isBuffer(body);
    const response = await fetch(this.server.url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...extraHeaders,
      },
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status, headers, body: headers.get("content-type")?.includes("json") ? JSON.parse(bytes) : bytes };
  }

  get = (path) => this.send("GET", path);
  post = (path, body) => this.send("POST", path, body);
  put = (path, body) => this.send("PUT", path, body);
  delete = (path) => this.send("DELETE", path);

  /** Resolves to the reply to an upload. */
  upload(fields, photo = testPhoto()) {
    return this.post("/measurements", multipart(bundleForm(fields), photo));
  }

  /** Resolves to the reply to a retake. */
  retake({ id }, fields = {}, photo = testPhoto()) {
    return this.post(`/measurements/${id}/retake`, multipart(fields, photo));
  }

  /** Resolves to the measurement as it is now. */
  async reload({ id }) {
    return accepted(await this.get(`/measurements/${id}`));
  }

  /** Resolves to the measurement once its analysis has ended. */
  analysed(measurement) {
    return until("the photo is analysed", async () => {
      const current = await this.reload(measurement);
      return current.status !== "analysing" && current;
    });
  }

  /** Uploads a photo, and resolves to the analysed measurement. */
  async measure(fields, photo) {
    return this.analysed(accepted(await this.upload(fields, photo)));
  }

  /** Resolves to the measurement after the move. */
  async move({ id }, toStatus, comment) {
    return accepted(await this.post(`/measurements/${id}/status`, { toStatus, comment }));
  }

  /** Resolves to the measurement after the edit. */
  async edit({ id, version }, changes) {
    return accepted(await this.put(`/measurements/${id}`, { version, ...changes }));
  }

  /** Reads the feed to its end. Resolves to `{measurements, deletedIds, cursor}`. */
  async sync(since = "", limit = 100) {
    const page = accepted(await this.get(`/measurements?since=${since}&limit=${limit}`));
    if (!page.hasMore) return page;
    const rest = await this.sync(page.cursor, limit);
    return {
      ...rest,
      measurements: [...page.measurements, ...rest.measurements],
      deletedIds: [...page.deletedIds, ...rest.deletedIds],
    };
  }

  /** As the supervisor, invites a measurer. Resolves to their Client. */
  async addMeasurer(displayName = "Measurer") {
    const { code } = accepted(await this.post("/team/invites"));
    const person = { code, email: newEmail("measurer"), password: PASSWORD, displayName };
    return new Client(this.server, accepted(await new Client(this.server).post("/auth/join", person)));
  }
}

/** Creates an account, and resolves to its supervisor's Client. */
export async function newSupervisor(server) {
  const person = { name: "Test mill", email: newEmail("supervisor"), password: PASSWORD, displayName: "Supervisor" };
  return new Client(server, accepted(await new Client(server).post("/auth/signup", person)));
}

/** Resolves to the Client of a new session. */
export async function signIn(server, email, password = PASSWORD) {
  return new Client(server, accepted(await new Client(server).post("/auth/login", { email, password })));
}
