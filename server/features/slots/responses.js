import { z } from "zod";
import { flag, id, instant, json } from "../../http/wire.js";
import { guestBookingResponse } from "../bookings/responses.js";
import { restaurantPageResponse } from "../restaurants/responses.js";

export const slotOnSaleResponse = z.object({ id, start: instant, seatsLeft: z.int() });

export const dayOnSaleResponse = z.object({
    date: z.string(),
    status: z.enum(["open", "full", "noSlots", "closed"]),
    largestParty: z.int(),
});

export const slotResponse = slotOnSaleResponse.extend({
    restaurantId: id,
    day: z.string(),
    seatsTotal: z.int(),
    seatsTaken: z.int(),
    booked: flag,
    onSale: flag,
    stopped: flag,
    outsideHours: flag,
    dayClosed: flag,
});

export const patternResponse = z.object({
    roomSeats: z.int(),
    sittings: z.array(
        z.object({
            weekdays: z.array(z.int()),
            firstSeating: z.string(),
            lastSeating: z.string(),
            stayMinutes: z.int(),
            intervalMinutes: z.int(),
        }),
    ),
});

const day = z.object({ date: z.string(), closed: flag, edited: flag });

export const slotDayResponse = day.extend({
    hasPattern: flag,
    slots: z.array(slotResponse),
    affectedBookings: z.array(guestBookingResponse),
});

export const slotCalendarResponse = z.object({
    restaurant: restaurantPageResponse.pick({
        name: true,
        nameLatin: true,
        status: true,
        onlineBooking: true,
        hours: true,
    }),
    pattern: json(patternResponse).nullable(),
    days: z.array(
        day.extend({
            slots: z.int(),
            slotsOnSale: z.int(),
            seatsTaken: z.int(),
            seatsOnSale: z.int(),
        }),
    ),
});
