import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import { everyDay } from "@soraseki/dev/demo/records.js";
import { largestParty } from "@soraseki/domain/slotPattern.js";
import { addDays, diningDayOf, diningInstant } from "@soraseki/domain/time.js";
import { hoursOf } from "@soraseki/server/features/restaurants/sql.js";
import { findPattern } from "@soraseki/server/features/slots/patternSql.js";
import { slotsIn } from "@soraseki/server/features/slots/sql.js";
import * as fc from "fast-check";
import { startApi } from "../../support/api.js";
import { anyPattern, anyTime, sitting } from "../../support/patterns.js";
import * as fromScratch from "./fromScratch.js";
import { startRestaurant } from "./stocking.js";

const seed = Number(process.env.SEED ?? 1);

// Most of its days stay the same from one save to the next, and its stays run past 05:00.
const roundTheClock = fc
    .tuple(fc.constantFrom(10, 20, 20, 24), fc.constantFrom(120, 240))
    .map(([roomSeats, stayMinutes]) => ({
        roomSeats,
        sittings: [
            sitting("06:50", "04:50", { weekdays: [0, 1, 2, 3, 4, 5], stayMinutes: 240 }),
            sitting("06:50", "04:50", { weekdays: [6], stayMinutes }),
        ],
    }));

// Every change draws what it needs from one of these.
const anyDetails = fc.record({
    pattern: fc.oneof(anyPattern, { arbitrary: roundTheClock, weight: 4 }),
    hours: fc
        .tuple(anyTime, anyTime)
        .chain((times) => fc.subarray(everyDay(...times), { minLength: 5 })),
    daysAhead: fc.nat(6),
    time: fc.oneof(anyTime, fc.constantFrom("04:40", "04:40", "04:55", "05:00")),
    seats: fc.integer({ min: 1, max: 9 }),
    flag: fc.boolean(),
});

const readState = ({ db, clock }, restaurantId) => ({
    slots: slotsIn(db, { restaurantId, now: clock.now(), from: 0, until: Infinity }),
    editedDays: db.prepare("SELECT day FROM editedDays").pluck().all(),
    hours: hoursOf(db, restaurantId),
    pattern: JSON.parse(findPattern(db, restaurantId)?.pattern ?? "null"),
});

// Each may be refused. Those that take short cuts give the slots that they must leave.
const changesTo = ({ app, db, clock, call, ok, as, base, ...api }) => {
    const setStatus = db.prepare("UPDATE restaurants SET status = iif(?, 'hidden', 'live')");
    const cancelFrom = db.prepare(`
        UPDATE bookings SET status = 'cancelled', answerBy = NULL, remindAt = NULL WHERE start > ?`);
    const savePattern = async ({ pattern, state }) => {
        await api.savePattern(pattern);
        return { leaves: fromScratch.afterPattern(pattern, state, clock.now()) };
    };
    const saveAgain = ({ pattern, state }) =>
        savePattern({ pattern: state.pattern ?? pattern, state });
    const book = ({ slot, seats }) => api.book(slot, Math.min(seats, slot.seatsLeft));
    return [
        ...Array(3).fill([savePattern, saveAgain, book]).flat(),
        async ({ state, seats }) => {
            if (seats > 3) return undefined;
            await ok(`DELETE ${base}/slot-pattern`, { as });
            return { leaves: fromScratch.withoutPattern(state, clock.now()) };
        },
        async ({ hours, date, state }) => {
            await ok(`PUT ${base}/hours`, { as, body: { hours, closedDates: [date] } });
            return { leaves: fromScratch.afterHours(hours, state, clock.now()) };
        },
        ({ start, seats: seatsTotal }) =>
            call(`POST ${base}/slots`, {
                as,
                body: { slots: [{ start: new Date(start), seatsTotal }] },
            }),
        ({ slot, seats, flag }) =>
            flag ? api.removeSlot(slot) : api.changeSlot(slot, { seatsTotal: seats }),
        ({ date, flag, seats }) =>
            api.changeDay(date, { [seats > 3 ? "closed" : "stopped"]: flag }),
        ...Array(2).fill(({ state, date }) =>
            call(`POST ${base}/days/${state.editedDays.at(-1) ?? date}/reset`, { as }),
        ),
        ({ seats, flag }) => {
            const body = { lat: 35 + seats / 10, onlineBooking: seats > 1, instantBooking: flag };
            return call(`PATCH ${base}`, { as, body });
        },
        ({ seats }) => setStatus.run(Number(seats < 3)),
        ({ start }) => cancelFrom.run(start),
        ({ start, flag }) => {
            clock.set(Math.max(clock.now(), start));
            return flag && app.jobs.runDue();
        },
    ];
};

const planOf = ({ start, day, seatsTotal, stayMinutes, outsideHours }) =>
    [start, day, seatsTotal, stayMinutes, outsideHours].join();

const checkSummaries = ({ db }, id, slots, firstDay) => {
    const read = (sql) => db.prepare(sql).all({ id, firstDay });
    const expected = fromScratch.summariesOf(slots).filter(({ day }) => day >= firstDay);
    assert.deepEqual(
        read("SELECT * FROM slotDays WHERE restaurantId = :id AND day >= :firstDay ORDER BY day"),
        expected.map((summary) => ({ restaurantId: id, ...summary })),
    );

    const [entry] = read(`
        SELECT place, lat, instantBooking FROM searchEntries WHERE id = :id AND onlineBooking`);
    const indexed = read(`
        SELECT *, date((dayPlace >> 48) * 86400, 'unixepoch') AS day, dayPlace % (1 << 48) AS place
        FROM searchDays WHERE id = :id AND day >= :firstDay ORDER BY day`);
    const offered = expected.filter(({ mostSeats }) => entry && mostSeats > 0);
    assert.deepEqual(
        indexed,
        offered.map(({ slots, slotsOnSale, seatsTaken, seatsOnSale, ...summary }, index) => ({
            ...indexed[index],
            ...entry,
            ...summary,
            mostSeats: Math.max(summary.mostSeats, indexed[index]?.mostSeats),
        })),
    );
    assert.deepEqual(read("SELECT 1 FROM slotBatches UNION SELECT 1 FROM staleSlotDays"), []);
};

const checkCalendars = async ({ ok, call, as, base, clock }, id, slots) => {
    const totalsOn = (date) => fromScratch.bookableTotalsOn(date, slots, clock.now());
    const { restaurant, days } = await ok(`GET ${base}/slot-calendar`, { as });
    for (const day of days) {
        const { mostSeats, ...totals } = totalsOn(day.date);
        assert.deepEqual(day, { ...day, ...totals });
    }
    for (const day of (await call(`GET /restaurants/${id}/days`)).body.items ?? []) {
        const { mostSeats } = totalsOn(day.date);
        assert.equal(day.largestParty, restaurant.onlineBooking ? largestParty(mostSeats) : 0);
    }
};

test("slots, summaries and calendars equal those worked out from scratch, change after change", async (t) => {
    const api = startRestaurant(t, { now: "2027-01-08 04:40" });
    const id = Number(api.restaurant.id);
    const anyStep = fc.tuple(fc.constantFrom(...changesTo(api)), anyDetails);
    await api.savePattern(fc.sample(roundTheClock, { seed })[0]);

    let state = readState(api, id);
    for (const [change, details] of fc.sample(fc.noBias(anyStep), { seed, numRuns: 250 })) {
        const today = diningDayOf(api.clock.now());
        const date = addDays(today, details.daysAhead);
        const start = diningInstant(date, details.time);
        const slot = state.slots.findLast((each) => each.start <= start) ?? { id: 0 };
        const done = await change({
            ...details,
            state,
            date,
            start,
            slot: { ...slot, id: String(slot.id) },
        });

        state = readState(api, id);
        if (done?.leaves) assert.deepEqual(state.slots.map(planOf), done.leaves.map(planOf));
        checkSummaries(api, id, state.slots, today);
        await checkCalendars(api, id, state.slots);
    }
    assert.ok(api.db.prepare("SELECT count(*) FROM bookings").pluck().get() > 0);
});

test("a database from before the summaries gets them for every day", (t) => {
    const api = startApi(t, { copyOf: join(import.meta.dirname, "../../fixtures/data-1.0.0") });
    const ids = api.db.prepare("SELECT DISTINCT restaurantId FROM slots").pluck().all();
    assert.ok(ids.length > 0);
    for (const id of ids) checkSummaries(api, id, readState(api, id).slots, "");
});
