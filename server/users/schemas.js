import { z } from "zod";
import { LANGUAGES } from "../../core/languages.js";
import { ROLES } from "../../core/rights.js";
import { boolean, object, oneOf, text, timestamp, uuid } from "../http/schema.js";

export const languageSettingSchema = z.enum([...LANGUAGES, "device"]);

export const userReply = object({
  id: uuid,
  accountId: uuid,
  email: text,
  displayName: text,
  role: oneOf(ROLES),
  language: oneOf(languageSettingSchema.options),
  active: boolean,
  createdAt: timestamp,
});
