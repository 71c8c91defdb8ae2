import { z } from "zod";
import { LIMITS, UNIT_SYSTEMS } from "../../core/limits.js";
import { emailSchema, inviteCodeSchema, nameSchema, passwordSchema } from "../../core/validation.js";
import { noContent, object, text } from "../http/schema.js";
import { optional } from "../http/validation.js";
import { languageSettingSchema, userReply } from "../users/schemas.js";
import { changePassword, guessTarget, resetWithCode, signIn } from "./credentials.js";
import { join, signUp } from "./enrolment.js";
import { bearerToken } from "./guard.js";
import { createGuessLimiter } from "./guessing.js";
import { endSession } from "./sessions.js";
import { createSignupLimiter } from "./signup-policy.js";

const tags = ["users"];
const config = { access: "public" };
const worksWhenFull = true;
const session = { 200: object({ token: text, user: userReply }) };

const newPerson = {
  email: emailSchema,
  password: passwordSchema,
  displayName: optional(nameSchema),
  language: languageSettingSchema.default("device"),
};

// A password that is being checked is only ever right or wrong. Its limit is in UTF-16 units, two to some characters.
const typedPassword = z.string().max(2 * LIMITS.password.max);

export async function authRoutes(app) {
  // Separate, so that mistyped passwords do not stand in the way of joining, nor the other way round.
  const [passwordLimiter, codeLimiter] = [createGuessLimiter(), createGuessLimiter()];
  const limitPasswordGuess = async (email, address, check) =>
    passwordLimiter({ person: await guessTarget(app.db, email), address }, check);
  const countGuest = createSignupLimiter(app.settings);

  app.post(
    "/auth/signup",
    {
      config,
      schema: {
        summary: "Create an account, with the caller as its supervisor",
        tags,
        body: z.object({ name: nameSchema, ...newPerson, defaultUnits: z.enum(UNIT_SYSTEMS).default("metric") }),
        response: session,
      },
    },
    (request) => signUp(app, request, countGuest),
  );

  app.post(
    "/auth/login",
    {
      config: { ...config, worksWhenFull },
      schema: {
        summary: "Sign in",
        tags,
        body: z.object({ email: emailSchema, password: typedPassword }),
        response: session,
      },
    },
    ({ body, ip }) => limitPasswordGuess(body.email, ip, () => signIn(app, body)),
  );

  app.post(
    "/auth/join",
    {
      config,
      schema: {
        summary: "Join an account with an invite code",
        tags,
        body: z.object({ code: inviteCodeSchema, ...newPerson }),
        response: session,
      },
    },
    ({ body, ip }) => codeLimiter({ person: body.email, address: ip }, () => join(app, body)),
  );

  app.post(
    "/auth/reset",
    {
      config: { ...config, worksWhenFull },
      schema: {
        summary: "Set a new password with a one-time code from the supervisor, and sign in",
        tags,
        body: z.object({ email: emailSchema, code: inviteCodeSchema, password: passwordSchema }),
        response: session,
      },
    },
    ({ body, ip }) => codeLimiter({ person: body.email, address: ip }, () => resetWithCode(app, body)),
  );

  app.post(
    "/auth/logout",
    { config: { worksWhenFull }, schema: { summary: "End this session", tags, response: { 204: noContent } } },
    async (request, reply) => {
      await endSession(app.db, bearerToken(request));
      return reply.code(204).send();
    },
  );

  app.post(
    "/auth/password",
    {
      config: { worksWhenFull },
      schema: {
        summary: "Change the caller's password, and end their other sessions",
        tags,
        body: z.object({ currentPassword: typedPassword, newPassword: passwordSchema }),
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      const { user, body, ip } = request;
      const change = () => changePassword(app, user, { ...body, token: bearerToken(request) });
      await limitPasswordGuess(user.email, ip, change);
      return reply.code(204).send();
    },
  );
}
