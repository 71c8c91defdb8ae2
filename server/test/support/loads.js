import { accepted } from "./client.js";

export const idsOf = (bundles) => bundles.map(({ id }) => id);

/** Resolves to a new bundle that is in stock. */
export const newPack = async (client, fields, photo) => client.move(await client.measure(fields, photo), "submitted");

/** Resolves to the reply to a new load of these bundles. */
export const postLoad = (client, bundles, fields) =>
  client.post("/loads", { customer: "Example Joinery", measurementIds: idsOf(bundles), ...fields });

export const newLoad = async (...request) => accepted(await postLoad(...request));

// These resolve to the reply.
export const ship = (client, { id }, body) => client.post(`/loads/${id}/ship`, body);
export const unship = (client, { id }, body) => client.post(`/loads/${id}/unship`, body);

export const stockRows = async (client, asOf = "") => accepted(await client.get(`/stock?asOf=${asOf}`)).rows;
