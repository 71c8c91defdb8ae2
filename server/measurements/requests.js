// The shapes of requests about measurements. The rules for the form and the boards are core's.
import { z } from "zod";
import { STATUSES } from "../../core/rights.js";
import {
  boardsSchema,
  bundleChangesSchema,
  bundleSchema,
  choicesSchema,
  commentSchema,
} from "../../core/validation.js";
import { optional, uuidSchema } from "../http/validation.js";

const version = z.int().min(1);
const fromText = (schema) => z.coerce.number().pipe(schema);

// Only for the API's description: the photo itself is taken out of the form before the rest is checked.
const photo = z.never().optional().meta({ type: "string", format: "binary", not: undefined });

// It is checked against the photo, and a fault in it does not refuse an upload.
const analysis = z.unknown().meta({ description: "The phone's own analysis of the photo, as JSON" });

export const uploadForm = bundleSchema.extend({
  photo,
  analysis: optional(analysis),
  photoId: optional(uuidSchema),
  id: optional(uuidSchema),
  createdBy: optional(uuidSchema),
  createdAt: optional(z.iso.datetime({ offset: true })),
  sentAt: optional(z.iso.datetime({ offset: true })),
});

export const retakeForm = bundleChangesSchema.extend({
  photo,
  analysis: optional(analysis),
  photoId: optional(uuidSchema),
  version: optional(fromText(version)),
});

export const lateAnalysisBody = z.object({ photoId: uuidSchema, analysis });

export const editBody = bundleChangesSchema.extend({
  version,
  boards: boardsSchema.optional(),
  leftOut: boardsSchema.optional(),
  ...choicesSchema.shape,
});

export const actionBody = z.object({ version: optional(version) });

export const statusBody = actionBody.extend({ toStatus: z.enum(STATUSES), comment: optional(commentSchema) });

export const feedQuery = z.object({
  since: z.string().optional(),
  limit: fromText(z.int().min(1).max(500)).default(100),
});
