import { BOOKING_STATUSES } from "@soraseki/domain/bookingStatus.js";
import { z } from "zod";
import { listOf } from "../../http/paging.js";
import { flag, id, instant } from "../../http/wire.js";

const notificationResponse = z.object({
    id,
    kind: z.enum(["reminder", ...BOOKING_STATUSES]),
    audience: z.enum(["diner", "manager"]),
    bookingId: id,
    restaurantId: id,
    day: z.string(),
    title: z.string(),
    body: z.string(),
    read: flag,
    createdAt: instant,
});

export const unreadResponse = z.object({ unreadCount: z.number() });

export const inboxResponse = listOf(notificationResponse).extend(unreadResponse.shape);
