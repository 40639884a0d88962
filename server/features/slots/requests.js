import { LIMITS } from "@soraseki/domain/limits.js";
import { calendarDate, dateOrToday, integer } from "@soraseki/domain/schemas/fields.js";
import { saying } from "@soraseki/domain/schemas/issues.js";
import { slotSeats } from "@soraseki/domain/schemas/slots.js";
import { japanDate } from "@soraseki/domain/time.js";
import { z } from "zod";
import { idParams, instant } from "../../http/wire.js";

const someOf = (shape) => {
    const names = Object.keys(shape);
    return z
        .object(shape)
        .partial()
        .refine(
            (given) => Object.keys(given).length > 0,
            saying(`Give ${names.join(" or ")}`, `${names.join("か")}を指定してください`),
        );
};

const start = instant.refine(
    (milliseconds) => japanDate(milliseconds).startsWith("20"),
    saying("The year must be from 2000 to 2099", "2000年から2099年の日時を指定してください"),
);

export const dateQuery = z.object({ date: dateOrToday.default("today") });

export const dayParams = idParams.extend({ date: calendarDate });

export const newSlotsBody = z.object({
    slots: z
        .array(z.object({ start, seatsTotal: slotSeats }))
        .min(1)
        .max(LIMITS.slotsPerCall),
});

export const slotChangeBody = someOf({ seatsTotal: slotSeats, stopped: z.boolean() });

export const seatChangeBody = z.object({ change: integer(-LIMITS.slotSeats, LIMITS.slotSeats) });

export const dayChangeBody = someOf({ closed: z.boolean(), stopped: z.boolean() });
