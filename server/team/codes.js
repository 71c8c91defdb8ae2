import { randomInt } from "node:crypto";

// No 0, O, Q, 1, I, L, 2, Z, 5, S, 8, B, U or V: a code is read aloud and copied from paper.
const ALPHABET = "34679ACDEFGHJKMNPRTWXY";
const LENGTH = 8;

/** A code for an invite or a reset. */
export const newCode = () => Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
