import { z } from "zod";
import { firstProblem } from "../../core/validation.js";
import { ApiError } from "../errors.js";

/** A uuid in a request. */
export const uuidSchema = z.guid().toLowerCase();

/** The params of a route whose path holds one `:id`. */
export const idParams = z.object({ id: uuidSchema });

/** `schema`, or nothing. Forms send a field that was left blank as null or as empty text. */
export const optional = (schema) =>
  z
    .preprocess(
      (value) => (value === null || (typeof value === "string" && !value.trim()) ? undefined : value),
      schema.optional(),
    )
    .optional();

/** The first thing that zod found wrong, as an error's {field, code, message}. */
export function describeProblem(zodError) {
  const { field, code, message } = firstProblem(zodError);
  // Core's sentences name their field. Its catch-all cannot, so it gets the field's path and zod's own reason.
  if (code !== "value_invalid") return { field, code, message };
  const reason = zodError.issues[0].message;
  return { field, code, message: `${field || "body"}: ${reason === code ? message : reason}` };
}

function compileValidator({ schema, httpPart }) {
  return (input) => {
    const { success, data, error } = schema.safeParse(input ?? {});
    if (success) return { value: data };
    // A malformed id in a path names nothing.
    return {
      error: httpPart === "params" ? new ApiError("not_found") : new ApiError("value_invalid", describeProblem(error)),
    };
  };
}

/** Has routes declare their `body`, `params` and `querystring` as zod schemas, which also clean what they accept. */
export function validateRequests(app) {
  app.setValidatorCompiler(compileValidator);

  // Many clients name JSON as the content type of every call, also of one that has no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, text, done) =>
    text === "" ? done(null, undefined) : parseJson(request, text, done),
  );
}
