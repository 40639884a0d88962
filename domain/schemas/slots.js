import { z } from "zod";
import { LIMITS } from "../limits.js";
import { sittingsClash } from "../slotPattern.js";
import { diningInstant, japanTime } from "../time.js";
import { integer, timeOfDay } from "./fields.js";
import { saying } from "./issues.js";

export const STAY_MINUTES = { min: 15, max: 360 };

export const slotSeats = integer(0, LIMITS.slotSeats);

export const slotSeatsSchema = z.object({ seatsTotal: slotSeats });

// The API sets the seats of a start that exists, which someone adding a slot would not expect. The
// exception is one that the hours took off sale: adding it by hand is how to sell it anyway.
export const newSlotSchema = ({ date, slots }, now) =>
    slotSeatsSchema.extend({
        time: timeOfDay
            .refine(
                (time) => diningInstant(date, time) > now,
                saying("That time has already passed", "この時刻はすでに過ぎています"),
            )
            .refine(
                (time) =>
                    slots.every(
                        (slot) => slot.outsideHours || japanTime(Date.parse(slot.start)) !== time,
                    ),
                saying("There is already a slot at that time", "この時刻の枠はすでにあります"),
            ),
    });

const minutes = integer(STAY_MINUTES.min, STAY_MINUTES.max);

export const sittingSchema = z.object({
    weekdays: z
        .array(integer(0, 6))
        .refine(
            (days) => days.length > 0,
            saying("Choose at least one day", "曜日を選んでください"),
        )
        .overwrite((days) => [...new Set(days)].sort()),
    firstSeating: timeOfDay,
    lastSeating: timeOfDay,
    stayMinutes: minutes,
    intervalMinutes: minutes,
});

const clash = saying(
    "These times overlap another sitting on the same day",
    "同じ曜日のほかの時間帯と重なっています",
);

const refuseClashes = (sittings, context) =>
    sittings.forEach((sitting, index) => {
        if (sittings.slice(0, index).some((earlier) => sittingsClash(earlier, sitting))) {
            context.addIssue({ code: "custom", path: [index, "firstSeating"], ...clash });
        }
    });

export const patternSchema = z.object({
    roomSeats: integer(1, LIMITS.roomSeats),
    // Piped, so that only a short list of valid sittings is compared.
    sittings: z
        .array(sittingSchema)
        .min(1)
        .max(LIMITS.sittings)
        .pipe(z.any().superRefine(refuseClashes)),
});
