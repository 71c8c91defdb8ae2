import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

const BLOCK_SIZE = 8;
const PASSES = 3;
const KEY_BYTES = 32;

function deriveKey(password, salt, cost, blockSize, passes) {
  const N = 2 ** cost;
  // Keyboards differ in how they encode an accented letter, so the text is normalised first.
  const typed = password.normalize("NFKC");
  return promisify(scrypt)(typed, salt, KEY_BYTES, { N, r: blockSize, p: passes, maxmem: 256 * N * blockSize });
}

/** Resolves to `scrypt$cost$r$p$salt$key`. The parameters travel with the hash, so they can be raised later. */
export async function hashPassword(password, cost) {
  const salt = randomBytes(16).toString("base64url");
  const key = await deriveKey(password, salt, cost, BLOCK_SIZE, PASSES);
  return ["scrypt", cost, BLOCK_SIZE, PASSES, salt, key.toString("base64url")].join("$");
}

/** Resolves to whether `hash` was made from `password`. */
export async function verifyPassword(password, hash) {
  const [, cost, blockSize, passes, salt, expected] = hash.split("$");
  const key = await deriveKey(password, salt, Number(cost), Number(blockSize), Number(passes));
  return timingSafeEqual(key, Buffer.from(expected, "base64url"));
}
