import { api } from "./client";

/** ({search, before}) -> {loads, hasMore} */
export const fetchLoads = (query) => api.get(`/loads?${new URLSearchParams(query)}`);

export const deleteLoad = ({ id }) => api.delete(`/loads/${id}`);

// The rest resolve to the load.
export const fetchLoad = (id) => api.get(`/loads/${id}`);

/** A load without a version is new. */
export async function saveLoad({ id, version }, content) {
  if (version) return api.put(`/loads/${id}`, { ...content, version });
  // If the reply to an earlier try was lost, the server has what was sent then.
  const stored = await api.post("/loads", { ...content, id });
  const isAsSent = Object.keys(content).every((name) => String(content[name]) === String(stored[name]));
  return isAsSent ? stored : saveLoad(stored, content);
}

export const shipLoad = ({ id, version }) => api.post(`/loads/${id}/ship`, { version });

export const unshipLoad = ({ id, version }) => api.post(`/loads/${id}/unship`, { version });
