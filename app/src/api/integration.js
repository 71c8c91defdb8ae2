import { api } from "./client";

/** -> {hasKey, keyCreatedAt, keyKnownTo, webhook: null | {url, pending, lastResult}} */
export const fetchIntegration = () => api.get("/integration");

/** Replaces any old key, and resolves to the new one. The server keeps only its hash. */
export const generateKey = async () => (await api.post("/integration/key")).key;

export const revokeKey = () => api.delete("/integration/key");

/** Resolves to the secret that signs the calls to this address. */
export const setWebhook = async (url) => (await api.put("/integration/webhook", { url })).secret;

export const removeWebhook = () => api.delete("/integration/webhook");
