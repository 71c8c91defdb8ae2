import { createHash, randomBytes } from "node:crypto";

/** A new secret of 256 bits, as URL-safe text. */
export const newToken = () => randomBytes(32).toString("base64url");

/** What is stored in a token's place. A token is random, so unlike a password it needs no slow hash. */
export const hashToken = (token) => createHash("sha256").update(token).digest("hex");
