import { ZxcvbnFactory } from "@zxcvbn-ts/core";
import { adjacencyGraphs, dictionary } from "@zxcvbn-ts/language-common";
import { ApiError } from "../errors.js";

// Ten days of guessing at the fastest rate that guessing.js allows.
const FEWEST_GUESSES = 100_000;

// The estimate's time grows steeply with the length, and it holds up every other request.
const estimator = new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, maxLength: 40, l33tMaxSubstitutions: 10 });

/** Throws unless a new password is hard enough to guess for someone who knows the user's `email` and `names`. */
export function requireStrongPassword(password, { field, email, names }) {
  const known = [email, email.split("@")[0], ...names].filter(Boolean);
  const { guesses } = estimator.check(password.normalize("NFKC").trim(), known);
  if (guesses < FEWEST_GUESSES) throw new ApiError("password_weak", { field });
}
