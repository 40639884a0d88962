// The model restates the rules on its own, with nothing taken from domain/.
import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { startApi } from "../../support/api.js";
import { at } from "../../support/time.js";
import { several } from "./crowd.js";

const HOUR = 3_600_000;
const isOpen = ({ status }) => ["requested", "confirmed"].includes(status);
const sum = (records, of) => records.reduce((total, record) => total + of(record), 0);

const seatsTaken = ({ bookings }, slot) =>
    sum(bookings, (booking) => {
        const holdsSeats = ["confirmed", "completed", "noShow"].includes(booking.status);
        return booking.slot === slot && holdsSeats ? booking.partySize : 0;
    });

const fits = (model, { slot, partySize }) => seatsTaken(model, slot) + partySize <= slot.seatsTotal;

const checkInvariants = (model, { db }) => {
    const read = (sql, id) => db.prepare(sql).pluck().get(id);
    for (const { id, status } of model.bookings) {
        assert.equal(read("SELECT status FROM bookings WHERE id = ?", id), status);
    }
    for (const slot of model.slots) {
        const taken = read("SELECT seatsTaken FROM slots WHERE id = ?", slot.id);
        assert.equal(taken, seatsTaken(model, slot));
        assert.ok(taken <= slot.seatsTotal);
    }
    for (const { id } of model.diners) {
        const points = sum(model.bookings, ({ diner, status, partySize }) =>
            diner.id === id && status === "completed" ? 50 * partySize : 0,
        );
        assert.equal(read("SELECT pointsBalance FROM users WHERE id = ?", id), points);
        assert.equal(read("SELECT total(delta) FROM pointEntries WHERE userId = ?", id), points);
    }
};

// `act` gives a word for what happened, so that the test can tell which paths it has been down.
const command = (name, choices, act, check = () => true) =>
    fc.tuple(...choices).map((chosen) => ({
        check,
        toString: () => `${name}(${chosen})`,
        run: async (model, api) => {
            model.seen.add(`${name} ${await act(model, api, ...chosen)}`);
            checkInvariants(model, api);
        },
    }));

const bookingOutcome = (model, booking) => {
    const { start, restaurant } = booking.slot;
    if (start < model.now + HOUR / 2) return 422;
    if (!fits(model, booking)) return 409;
    const clashes = ({ diner, slot }) =>
        diner === booking.diner &&
        slot.restaurant === restaurant &&
        Math.abs(slot.start - start) < 2 * HOUR;
    return model.bookings.filter(isOpen).some(clashes) ? 422 : 201;
};

const book = command(
    "book",
    [fc.nat(3), fc.nat(5), fc.integer({ min: 1, max: 4 })],
    async (model, api, who, where, partySize) => {
        const [diner, slot] = [model.diners[who], model.slots[where]];
        const request = { as: diner, body: { slotId: slot.id, partySize } };
        const reply = await api.call("POST /bookings", request);
        assert.equal(reply.status, bookingOutcome(model, { diner, slot, partySize }));
        if (reply.status === 201) {
            const status = slot.restaurant.instantBooking ? "confirmed" : "requested";
            model.bookings.push({ id: reply.body.id, diner, slot, partySize, status });
        }
        return reply.status;
    },
);

const change = (route, to, outcomeOf) =>
    command(
        route,
        [fc.nat(99)],
        async (model, api, which) => {
            const booking = model.bookings[which % model.bookings.length];
            const as = route.startsWith("/manager")
                ? booking.slot.restaurant.manager
                : booking.diner;
            const line = `POST ${route.replace(":id", booking.id)}`;
            const { status } = await api.call(line, { as, body: { reason: "Sorry" } });
            if (booking.status === to) return assert.equal(status, 200);
            assert.equal(status, outcomeOf(booking, model));
            if (status === 200) booking.status = to;
            return status;
        },
        (model) => model.bookings.length > 0,
    );

const allowedIf = (isAllowed) => (isAllowed ? 200 : 422);

const onceStarted = ({ status, slot }, { now }) =>
    allowedIf(status === "confirmed" && now >= slot.start);

const confirm = change("/manager/bookings/:id/confirm", "confirmed", (booking, model) => {
    if (booking.status !== "requested") return 422;
    return fits(model, booking) ? 200 : 409;
});

const otherChanges = [
    change("/bookings/:id/cancel", "cancelled", ({ status, slot }, { now }) =>
        allowedIf(
            status === "requested" || (status === "confirmed" && now <= slot.start - 2 * HOUR),
        ),
    ),
    change("/manager/bookings/:id/cancel", "cancelled", (booking) => allowedIf(isOpen(booking))),
    change("/manager/bookings/:id/decline", "declined", ({ status }) =>
        allowedIf(status === "requested"),
    ),
    change("/manager/bookings/:id/complete", "completed", onceStarted),
    change("/manager/bookings/:id/no-show", "noShow", onceStarted),
];

const editSeats = command(
    "seats",
    [fc.nat(5), fc.integer({ min: 1, max: 6 })],
    async (model, api, where, seatsTotal) => {
        const slot = model.slots[where];
        const request = { as: slot.restaurant.manager, body: { seatsTotal } };
        const { status } = await api.call(`PATCH /manager/slots/${slot.id}`, request);
        const isEnough = seatsTotal >= seatsTaken(model, slot);
        assert.equal(Math.floor(status / 100), isEnough ? 2 : 4);
        if (isEnough) slot.seatsTotal = seatsTotal;
        return isEnough ? "set" : "refused";
    },
);

const wait = command("wait", [fc.constantFrom(0.5, 1, 2, 3, 24)], async (model, api, hours) => {
    model.now += hours * HOUR;
    api.clock.set(model.now);
    await api.app.jobs.runDue();
    const overdue = model.bookings.filter((booking) => {
        booking.age = (booking.age ?? 0) + hours;
        return (
            booking.status === "requested" && (booking.age >= 24 || model.now >= booking.slot.start)
        );
    });
    for (const booking of overdue) booking.status = "declined";
    return overdue.length > 0 ? "declined" : "quietly";
});

test("seats and points stay right through any order of events", async (t) => {
    const api = startApi(t);
    const { app, clock, given } = api;
    const seen = new Set();
    await app.ready();

    const setUp = () => {
        clock.set(at("2027-01-08 12:00"));
        const slots = [true, false].flatMap((instantBooking) => {
            const restaurant = given.restaurant({ instantBooking });
            const times = ["2027-01-08 14:00", "2027-01-08 15:00", "2027-01-09 15:00"];
            return times.map((time) => ({ ...given.slot(restaurant, time, 4), restaurant }));
        });
        const diners = several(api, 4, given.user);
        return { real: api, model: { now: clock.now(), slots, diners, bookings: [], seen } };
    };

    const commands = [book, book, confirm, confirm, ...otherChanges, editSeats, editSeats, wait];
    await fc.assert(
        fc.asyncProperty(
            fc.array(book, { minLength: 4, maxLength: 10 }),
            fc.commands(commands, { maxCommands: 60, size: "max" }),
            (opening, events) => fc.asyncModelRun(setUp, [...opening, ...events]),
        ),
        { seed: 2027, numRuns: 30 },
    );

    for (const path of [
        "book 409",
        "confirm 409",
        "complete 200",
        "seats refused",
        "wait declined",
    ]) {
        assert.ok(
            [...seen].some((outcome) => outcome.endsWith(path)),
            `never reached: ${path}`,
        );
    }
});
