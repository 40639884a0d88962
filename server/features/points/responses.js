import { z } from "zod";
import { listOf } from "../../http/paging.js";
import { id, instant, json } from "../../http/wire.js";

const restaurant = json(
    z.object({ name: z.string(), nameLatin: z.string().nullable() }),
).nullable();

const entryResponse = z.object({
    id,
    userId: id,
    delta: z.number(),
    reason: z.enum(["booking", "voucher"]),
    bookingId: id.nullable(),
    restaurant,
    createdAt: instant,
});

export const pointsResponse = listOf(entryResponse).extend({ balance: z.number() });

export const voucherResponse = z.object({
    id,
    userId: id,
    code: z.string(),
    valueYen: z.number(),
    status: z.enum(["active", "used", "expired"]),
    expiresAt: z.string(),
    usedAt: instant.nullable(),
    restaurantId: id.nullable(),
    restaurant,
});
