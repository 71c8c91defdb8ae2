import { z } from "zod";
import { bundleSchema } from "../../core/validation.js";
import { optional } from "../http/validation.js";

// A date alone means the end of that day. The "+" of an offset becomes a space in an address that was not encoded.
const asFullTime = (text) =>
  /^[\d-]{10}$/.test(text) ? `${text}T23:59:59.999Z` : text.replace(/ (?=\d\d:\d\d$)/, "+");

/** A moment, as an ISO time in UTC. One that is still to come is the same as none. */
export const asOf = optional(
  z
    .string()
    .trim()
    .overwrite(asFullTime)
    .pipe(z.iso.datetime({ offset: true, error: "Give a date or a time with its zone, such as 2027-01-31T18:00:00Z." }))
    .transform((time) => (Date.parse(time) > Date.now() ? undefined : new Date(time).toISOString())),
);

export const productQuery = bundleSchema.pick({ species: true, grade: true, thicknessMm: true }).extend({ asOf });
