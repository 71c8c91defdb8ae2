import { ApiError } from "../errors.js";
import { isDiskFull } from "../files/reserve.js";

function asApiError(error) {
  if (error instanceof ApiError) return error;
  if (isDiskFull(error)) return new ApiError("disk_full");
  if (error.statusCode === 404) return new ApiError("not_found");
  if (error.statusCode === 413) return new ApiError("body_too_large");
  if (error.statusCode >= 400 && error.statusCode < 500) return new ApiError("bad_request", { message: error.message });
  return new ApiError("internal");
}

/** Answers any failure as `{code, message}`. The cause of a fault of ours goes to the log, never to the client. */
export function replyWithError(error, request, reply) {
  const { status, body } = asApiError(error);
  if (status >= 500) request.log.error({ err: error }, `${request.method} ${request.url} failed`);
  if (body.code === "body_too_large" || body.code === "disk_full") {
    // Fastify would hang up, and a client that is still sending would then see a broken connection, not the refusal.
    reply.removeHeader("connection");
    request.raw.resume();
  }
  if (body.retryAfterSeconds) reply.header("retry-after", body.retryAfterSeconds);
  return reply.code(status).type("application/json").header("cache-control", "no-store").send(body);
}
