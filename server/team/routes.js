import { z } from "zod";
import { ROLES } from "../../core/rights.js";
import { inviteCodeSchema } from "../../core/validation.js";
import { actAsSupervisor } from "../account/lock.js";
import { listOf, object, oneOf, text, timestamp } from "../http/schema.js";
import { idParams, uuidSchema } from "../http/validation.js";
import { userReply } from "../users/schemas.js";
import { createInvite, revokeInvite } from "./invites.js";
import { deactivate, loadTeam, reactivate, transferSupervision } from "./members.js";

const inviteReply = object({ code: text, role: oneOf(ROLES), expiresAt: timestamp, createdAt: timestamp });
const teamReply = object({ users: listOf(userReply), invites: listOf(inviteReply) });

const options = (summary, schema) => ({
  config: { access: "supervisor" },
  schema: { summary, tags: ["team"], response: { 200: teamReply }, ...schema },
});

export async function teamRoutes(app) {
  /** Runs `change(trx, accountId, subject)`, and resolves to the team as that leaves it. */
  function changeTeam(user, change, subject) {
    return actAsSupervisor(app.db, user, async (trx) => {
      await change(trx, user.accountId, subject);
      return loadTeam(trx, user.accountId);
    });
  }

  app.get("/team", options("The account's users and open invites"), ({ user }) => loadTeam(app.db, user.accountId));

  app.post(
    "/team/invites",
    options("Create a code that lets one measurer join within 7 days", { response: { 200: inviteReply } }),
    ({ user }) => actAsSupervisor(app.db, user, (trx) => createInvite(trx, user.accountId)),
  );

  app.delete(
    "/team/invites/:code",
    options("Revoke an invite", { params: z.object({ code: inviteCodeSchema }) }),
    ({ user, params }) => changeTeam(user, revokeInvite, params.code),
  );

  app.post("/team/users/:id/deactivate", options("Deactivate a user", { params: idParams }), ({ user, params }) =>
    changeTeam(user, deactivate, params.id),
  );

  app.post("/team/users/:id/reactivate", options("Reactivate a user", { params: idParams }), ({ user, params }) =>
    changeTeam(user, reactivate, params.id),
  );

  app.post(
    "/team/transfer",
    options("Hand the supervisor role to another user", { body: z.object({ userId: uuidSchema }) }),
    ({ user, body }) => changeTeam(user, transferSupervision, body.userId),
  );
}
