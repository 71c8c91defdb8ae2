import { z } from "zod";
import { ROLES } from "../../core/rights.js";
import { inviteCodeSchema } from "../../core/validation.js";
import { actAsSupervisor } from "../account/lock.js";
import { boolean, integer, listOf, nullable, object, oneOf, text, timestamp, uuid } from "../http/schema.js";
import { idParams, uuidSchema } from "../http/validation.js";
import { userReply } from "../users/schemas.js";
import { createInvite, revokeInvite } from "./invites.js";
import { readTeamLog, TEAM_EVENT_KINDS } from "./log.js";
import { allowReset, deactivate, loadTeam, reactivate, transferSupervision } from "./members.js";

const inviteReply = object({ code: text, role: oneOf(ROLES), expiresAt: timestamp, createdAt: timestamp });
const teamReply = object({ users: listOf(userReply), invites: listOf(inviteReply) });
const eventReply = object({
  number: integer,
  kind: oneOf(TEAM_EVENT_KINDS),
  byUser: nullable(uuid),
  byUserName: nullable(text),
  toUser: nullable(uuid),
  toUserName: nullable(text),
  at: timestamp,
});

const count = (max) => z.coerce.number().pipe(z.int().min(1).max(max));
const logQuery = z.object({ before: count(2 ** 31 - 1).optional(), limit: count(500).default(50) });

const options = (summary, schema, config) => ({
  config: { access: "supervisor", ...config },
  schema: { summary, tags: ["team"], response: { 200: teamReply }, ...schema },
});

export async function teamRoutes(app) {
  /** Runs `change(trx, supervisor, subject)`, and resolves to the team as that leaves it. */
  function changeTeam(user, change, subject) {
    return actAsSupervisor(app.db, user, async (trx) => {
      await change(trx, user, subject);
      return loadTeam(trx, user.accountId);
    });
  }

  app.get("/team", options("The account's users and open invites"), ({ user }) => loadTeam(app.db, user.accountId));

  app.post(
    "/team/invites",
    options("Create a code that lets one measurer join within 7 days", { response: { 200: inviteReply } }),
    ({ user }) => actAsSupervisor(app.db, user, (trx) => createInvite(trx, user)),
  );

  app.delete(
    "/team/invites/:code",
    options("Revoke an invite", { params: z.object({ code: inviteCodeSchema }) }),
    ({ user, params }) => changeTeam(user, revokeInvite, params.code),
  );

  app.post(
    "/team/users/:id/deactivate",
    options("Deactivate a user", { params: idParams }, { worksWhenFull: true }),
    ({ user, params }) => changeTeam(user, deactivate, params.id),
  );

  app.post("/team/users/:id/reactivate", options("Reactivate a user", { params: idParams }), ({ user, params }) =>
    changeTeam(user, reactivate, params.id),
  );

  app.post(
    "/team/users/:id/reset-code",
    options("Create a code that lets a measurer set a new password within 24 hours", {
      params: idParams,
      response: { 200: object({ code: text, expiresAt: timestamp }) },
    }),
    ({ user, params }) => actAsSupervisor(app.db, user, (trx) => allowReset(trx, user, params.id)),
  );

  app.get(
    "/team/log",
    options("Joins, deactivations, resets, transfers and key changes, newest first", {
      querystring: logQuery,
      response: { 200: object({ events: listOf(eventReply), hasMore: boolean }) },
    }),
    ({ user, query }) => readTeamLog(app.db, user.accountId, query),
  );

  app.post(
    "/team/transfer",
    options("Hand the supervisor role to another user", { body: z.object({ userId: uuidSchema }) }),
    ({ user, body }) => changeTeam(user, transferSupervision, body.userId),
  );
}
