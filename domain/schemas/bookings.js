import { z } from "zod";
import { LIMITS } from "../limits.js";
import { optional, paragraphs, partySize, reason, recordId } from "./fields.js";

export const bookingSchema = z.object({
    slotId: recordId,
    partySize,
    courseId: optional(recordId),
    couponId: optional(recordId),
    note: optional(paragraphs({ min: 0, max: LIMITS.note })),
});

export const restaurantCancelSchema = z.object({ reason });

export const declineSchema = z.object({ reason: optional(reason) });
