import { BOOKING_ENDERS, BOOKING_STATUSES } from "@soraseki/domain/bookingStatus.js";
import { z } from "zod";
import { listOf } from "../../http/paging.js";
import { id, instant, json } from "../../http/wire.js";
import { couponResponse, courseResponse, restaurantResponse } from "../restaurants/responses.js";

const booking = z.object({
    id,
    reference: z.string(),
    userId: id,
    restaurantId: id,
    slotId: id,
    start: instant,
    partySize: z.number(),
    courseId: id.nullable(),
    course: json(courseResponse).nullable(),
    couponId: id.nullable(),
    coupon: json(couponResponse).nullable(),
    note: z.string(),
    status: z.enum(BOOKING_STATUSES),
    pointsToEarn: z.number(),
    createdAt: instant,
    answerBy: instant.nullable(),
    endedBy: z.enum(BOOKING_ENDERS).nullable(),
    reason: z.string().nullable(),
});

export const bookingResponse = booking.extend({ restaurant: restaurantResponse });

export const guestBookingResponse = booking.extend({
    guest: z.object({ name: z.string().nullable(), phone: z.string().nullable() }),
});

export const countedBookingsResponse = listOf(guestBookingResponse).extend({ total: z.number() });

export const sheetResponse = listOf(guestBookingResponse).extend({
    date: z.string(),
    totals: z.object({ bookings: z.number(), guests: z.number() }),
});
