import { z } from "zod";
import { nameSchema } from "../../core/validation.js";
import { actAs } from "../account/lock.js";
import { resendBundlesOf } from "../measurements/feed.js";
import { updateUser } from "./queries.js";
import { languageSettingSchema, userReply } from "./schemas.js";

const common = { tags: ["users"], response: { 200: userReply } };

export async function userRoutes(app) {
  app.get("/me", { schema: { ...common, summary: "The caller, with their present role" } }, ({ user }) => user);

  app.put(
    "/me",
    {
      schema: {
        ...common,
        summary: "Change the caller's name or language",
        body: z.object({ displayName: nameSchema, language: languageSettingSchema }).partial(),
      },
    },
    ({ user, body }) =>
      actAs(app.db, user, async (trx, current) => {
        const changed = { ...current, ...body };
        await updateUser(trx, user.id, changed);
        if (changed.displayName !== current.displayName) await resendBundlesOf(trx, current);
        return changed;
      }),
  );
}
