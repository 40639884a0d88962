import { patternSchema } from "@soraseki/domain/schemas/slots.js";
import { MINUTE, timeOf } from "@soraseki/domain/time.js";
import * as fc from "fast-check";

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const sitting = (firstSeating, lastSeating, fields) => ({
    weekdays: EVERY_DAY,
    firstSeating,
    lastSeating,
    stayMinutes: 120,
    intervalMinutes: 120,
    ...fields,
});

// Twenty seats, at 18:00 and at 20:00.
export const dinnerPattern = (fields, roomSeats = 20) => ({
    roomSeats,
    sittings: [sitting("18:00", "20:00", fields)],
});

const fiveMinutes = (min, max) =>
    fc.integer({ min: min / 5, max: max / 5 }).map((steps) => steps * 5);

export const anyTime = fiveMinutes(0, 1435).map(timeOf);

const anySitting = fc
    .record({
        weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
        first: fiveMinutes(0, 1435),
        spread: fc.oneof(fiveMinutes(0, 360), fiveMinutes(0, 1435)),
        stayMinutes: fiveMinutes(15, 360),
        intervalMinutes: fiveMinutes(15, 180),
    })
    .map(({ first, spread, ...fields }) => sitting(timeOf(first), timeOf(first + spread), fields));

export const anyPattern = fc
    .record({
        roomSeats: fc.integer({ min: 1, max: 60 }),
        sittings: fc.array(anySitting, { minLength: 1, maxLength: 4 }),
    })
    .filter((pattern) => patternSchema.safeParse(pattern).success);

// The most guests in the room at once if every seat sells, counted the slow and obvious way.
export const fullestRoom = (slots, moments = slots.map(({ start }) => start)) =>
    Math.max(
        0,
        ...moments.map((moment) =>
            slots
                .filter(
                    ({ start, stayMinutes }) =>
                        start <= moment && moment < start + stayMinutes * MINUTE,
                )
                .reduce((guests, { seats }) => guests + seats, 0),
        ),
    );
