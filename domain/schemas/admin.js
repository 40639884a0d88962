import { z } from "zod";
import { optional, reason } from "./fields.js";

const optionalReason = z.object({ reason: optional(reason) });

// What an admin writes with each decision. An applicant is always told why.
export const DECISION_SCHEMAS = {
    reject: z.object({ reason }),
    hide: optionalReason,
    suspend: optionalReason,
};
