import { z } from "zod";
import { LIMITS } from "../limits.js";
import { optional, paragraphs } from "./fields.js";

const reason = paragraphs({ max: LIMITS.reason });

const optionalReason = z.object({ reason: optional(reason) });

// What an admin writes with each decision. An applicant is always told why.
export const DECISION_SCHEMAS = {
    reject: z.object({ reason }),
    hide: optionalReason,
    suspend: optionalReason,
};
