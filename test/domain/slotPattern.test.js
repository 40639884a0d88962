import assert from "node:assert/strict";
import { test } from "node:test";
import { everyDay } from "@soraseki/dev/demo/records.js";
import { isOpenAt } from "@soraseki/domain/hours.js";
import { patternSchema } from "@soraseki/domain/schemas/slots.js";
import { planFill } from "@soraseki/domain/slotFill.js";
import { coverageOf } from "@soraseki/domain/slotHours.js";
import { intervalChoices, largestPartyAt } from "@soraseki/domain/slotPace.js";
import { planWeek, repeatWeek } from "@soraseki/domain/slotPattern.js";
import { suggestPattern, suggestSitting } from "@soraseki/domain/slotSuggestion.js";
import { DAY, diningDaySpan, japanTime, MINUTE } from "@soraseki/domain/time.js";
import * as fc from "fast-check";
import {
    anyPattern,
    anyTime,
    dinnerPattern,
    EVERY_DAY,
    fullestRoom,
    sitting,
} from "../support/patterns.js";
import { at } from "../support/time.js";

const FRIDAY = "2027-01-08";
const NINE_DAYS = { from: at("2027-01-08 12:00"), until: at("2027-01-17 12:00") };

const always = (...property) => fc.assert(fc.property(...property), { seed: 1, numRuns: 300 });

const slotsOn = (date, pattern) =>
    repeatWeek(planWeek(pattern), diningDaySpan(date))
        .map(({ start, seats }) => `${japanTime(start)}×${seats}`)
        .join(" ");

const anyHours = fc.array(fc.record({ weekday: fc.nat(6), opens: anyTime, closes: anyTime }), {
    minLength: 1,
    maxLength: 14,
});

test("20 seats and two hours give 20 at 18:00 and at 20:00, or 5 each half hour", () => {
    assert.equal(slotsOn(FRIDAY, dinnerPattern()), "18:00×20 20:00×20");
    assert.equal(
        slotsOn(FRIDAY, dinnerPattern({ intervalMinutes: 30 })),
        "18:00×5 18:30×5 19:00×5 19:30×5 20:00×5",
    );
});

test("each interval comes with the largest party that it allows", () => {
    const largest = (roomSeats) =>
        intervalChoices(120).map((minutes) =>
            largestPartyAt(minutes, dinnerPattern({}, roomSeats), 0),
        );
    assert.deepEqual(intervalChoices(120), [15, 30, 60, 120]);
    assert.deepEqual(largest(20), [3, 5, 10, 20]);
    assert.deepEqual(largest(160), [20, 40, 50, 50]);
});

test("seats that do not divide are still sold, and a seating left with none is dropped", () => {
    const halfHourly = (roomSeats) =>
        slotsOn(FRIDAY, dinnerPattern({ intervalMinutes: 30 }, roomSeats));
    assert.equal(halfHourly(10), "18:00×3 18:30×3 19:00×2 19:30×2 20:00×3");
    assert.equal(halfHourly(2), "18:00×1 18:30×1 20:00×1");
});

test("a lunch that lingers into dinner shares the room with it", () => {
    const sittings = [sitting("12:00", "16:00"), sitting("17:00", "19:00")];
    assert.equal(
        slotsOn(FRIDAY, { roomSeats: 20, sittings }),
        "12:00×20 14:00×20 16:00×10 17:00×10 19:00×20",
    );
});

test("seatings after midnight belong to the night before", () => {
    const sittings = [
        sitting("22:00", "02:00", { weekdays: [5] }),
        sitting("01:00", "01:00", { weekdays: [6] }),
    ];
    assert.equal(slotsOn(FRIDAY, { roomSeats: 8, sittings }), "22:00×8 00:00×8 02:00×8");
    assert.equal(slotsOn("2027-01-09", { roomSeats: 8, sittings }), "01:00×8");
    assert.equal(slotsOn("2027-01-10", { roomSeats: 8, sittings }), "");
});

test("Saturday night's last guests share the room with Sunday's first", () => {
    const sittings = [
        sitting("04:00", "04:00", { weekdays: [6] }),
        sitting("05:00", "07:00", { weekdays: [0] }),
    ];
    assert.equal(slotsOn("2027-01-09", { roomSeats: 20, sittings }), "04:00×10");
    assert.equal(slotsOn("2027-01-10", { roomSeats: 20, sittings }), "05:00×10 07:00×20");
});

test("overlapping slots never add up to more than the room, across sittings, days and weeks", () => {
    always(anyPattern, (pattern) => {
        const fullest = fullestRoom(repeatWeek(planWeek(pattern), NINE_DAYS));
        return fullest <= pattern.roomSeats && fullest > pattern.roomSeats / 2;
    });
});

test("a changed pattern keeps every booked seat, and sells none where the room is full", () => {
    const shares = fc.array(fc.constantFrom(0, 0, 0, 0.3, 1), { minLength: 1, maxLength: 11 });
    always(anyPattern, anyPattern, shares, (old, pattern, bookedShares) => {
        const stored = repeatWeek(planWeek(old), NINE_DAYS).map(({ seats, ...slot }, id) => {
            const seatsTaken = Math.ceil(seats * bookedShares[id % bookedShares.length]);
            return { ...slot, id, seatsTotal: seats, seatsTaken, booked: seatsTaken > 0 };
        });
        const { open, remove, shrink } = planFill({
            roomSeats: pattern.roomSeats,
            week: planWeek(pattern),
            stored,
            span: NINE_DAYS,
            editedDays: [],
            now: NINE_DAYS.from - 1,
        });
        const kept = stored
            .filter(({ booked }) => booked)
            .map((slot) => ({
                ...slot,
                seats: shrink.find(({ id }) => id === slot.id)?.seats ?? slot.seatsTotal,
            }));

        assert.ok(remove.every(({ booked }) => !booked));
        assert.ok(kept.every(({ seats, seatsTaken }) => seats >= seatsTaken));

        // Bookings made for a larger room may overfill a smaller one, but nothing more is sold then.
        const slots = [...kept, ...open];
        const selling = slots.filter(({ seats, seatsTaken = 0 }) => seats > seatsTaken);
        const moments = slots
            .map(({ start }) => start)
            .filter((moment) => fullestRoom(selling, [moment]) > 0);
        assert.ok(fullestRoom(slots, moments) <= pattern.roomSeats);
    });
});

const suggested = (hours) =>
    suggestPattern(hours, { roomSeats: 20 }).sittings.map(
        ({ weekdays, firstSeating, lastSeating, stayMinutes }) =>
            `${weekdays.join("")} ${firstSeating}-${lastSeating} ${stayMinutes}`,
    );

test("the suggestion has lunch and dinner apart, and lets the last guests finish", () => {
    const lunch = everyDay("11:30", "14:00").slice(1, 6);
    assert.deepEqual(suggested([...lunch, ...everyDay("18:00", "02:00")]), [
        "12345 11:30-13:00 60",
        "0123456 18:00-00:00 120",
    ]);
    assert.deepEqual(suggested(everyDay("11:00", "23:00")), [
        "0123456 11:00-16:00 60",
        "0123456 17:00-21:00 120",
    ]);
    assert.deepEqual(suggested(everyDay("09:00", "09:00")), ["0123456 09:00-08:30 120"]);
    assert.deepEqual(suggested([{ weekday: 0, opens: "01:00", closes: "04:00" }]), [
        "6 01:00-02:00 120",
    ]);
});

test("a sitting that is added fits beside those already there", () => {
    const { weekdays, firstSeating } = suggestSitting(
        everyDay("17:00", "23:00"),
        dinnerPattern().sittings,
    );
    assert.deepEqual([weekdays, firstSeating], [EVERY_DAY, "11:30"]);
});

test("any opening hours suggest a valid pattern that seats guests only while open", () => {
    always(anyHours, (hours) => {
        const pattern = patternSchema.parse(suggestPattern(hours, { roomSeats: 20 }));
        return planWeek(pattern).every(({ start }) => coverageOf(hours)(start));
    });
});

test("the hours cover a slot exactly when the restaurant is open", () => {
    always(anyHours, fc.nat((7 * DAY) / (5 * MINUTE)), (hours, steps) => {
        const instant = NINE_DAYS.from + steps * 5 * MINUTE;
        return coverageOf(hours)(instant) === isOpenAt({ hours }, instant);
    });
});
