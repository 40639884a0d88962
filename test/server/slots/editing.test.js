import assert from "node:assert/strict";
import { test } from "node:test";
import { everyDay } from "@soraseki/dev/demo/records.js";
import { HOUR } from "@soraseki/domain/time.js";
import { applyHoursToSlots } from "@soraseki/server/features/slots/hoursActions.js";
import { dinnerPattern } from "../../support/patterns.js";
import { at, isoAt } from "../../support/time.js";
import { startRestaurant } from "./stocking.js";

const SATURDAY = "2027-01-09";

const idsOf = (records) => records.map(({ id }) => id);

test("slots come back in the order sent, and a start that exists gets its new seats", async (t) => {
    const { ok, as, base, addSlot, stocked } = startRestaurant(t);
    const first = await addSlot("2027-01-09 18:00", 4);
    const slots = [
        { start: "2027-01-09T20:00:00+09:00", seatsTotal: "６席" },
        { start: "2027-01-09T09:00:00Z", seatsTotal: 10 },
    ];
    const { items } = await ok(`POST ${base}/slots`, { as, body: { slots } });
    assert.deepEqual([items[0].start, items[1].id], [isoAt("2027-01-09 20:00"), first.id]);
    assert.equal(await stocked(SATURDAY), "18:00×10 20:00×6");
});

test("with eight taken, 6 seats are refused by every route and 8 are accepted", async (t) => {
    const { call, as, base, addSlot, changeSlot, book, stocked } = startRestaurant(t);
    const slot = await addSlot("2027-01-09 18:00", 10);
    await book(slot, 8);
    const slots = [isoAt("2027-01-09 20:00"), slot.start].map((start) => ({
        start,
        seatsTotal: 6,
    }));
    for (const { status, body } of [
        await changeSlot(slot, { seatsTotal: 6 }),
        await call(`POST ${base}/slots`, { as, body: { slots } }),
        await call(`POST /manager/slots/${slot.id}/seats`, { as, body: { change: -4 } }),
    ]) {
        assert.equal(status, 409);
        assert.match(body.message, /18:00 .* 8 already booked/);
    }
    assert.equal(await stocked(SATURDAY), "18:00×10");
    assert.equal((await changeSlot(slot, { seatsTotal: 8 })).body.seatsLeft, 0);
});

test("seat taps that arrive together all count, down to the seats taken", async (t) => {
    const { call, as, addSlot, book, stocked } = startRestaurant(t);
    const slot = await addSlot("2027-01-09 18:00", 10);
    await book(slot, 4);
    const tap = () => call(`POST /manager/slots/${slot.id}/seats`, { as, body: { change: -1 } });
    const replies = await Promise.all(Array.from({ length: 8 }, tap));
    assert.equal(replies.filter(({ status }) => status === 200).length, 6);
    assert.equal(await stocked(SATURDAY), "18:00×4");
});

test("a tap on + cannot sell a seat that an overlapping slot holds", async (t) => {
    const { call, as, day, savePattern, changeSlot, stocked } = startRestaurant(t);
    await savePattern(dinnerPattern({ intervalMinutes: 60 }));
    const [six, seven, eight] = (await day(SATURDAY)).slots;
    const tap = async ({ id }, change) =>
        (await call(`POST /manager/slots/${id}/seats`, { as, body: { change } })).body.code;
    assert.equal(await tap(six, 1), "roomIsFull");
    await tap(six, -1);
    assert.equal(await tap(seven, 1), "roomIsFull");
    await tap(eight, -1);
    await tap(seven, 1);
    await changeSlot(six, { seatsTotal: 14 });
    assert.equal(await stocked(SATURDAY), "18:00×14 19:00×11 20:00×9");
});

test("500 slots go in one call, and bad input is refused by name", async (t) => {
    const { call, as, base } = startRestaurant(t);
    const post = async (slots) => (await call(`POST ${base}/slots`, { as, body: { slots } })).body;
    const hourly = Array.from({ length: 501 }, (_, hours) => ({
        start: new Date(at("2027-01-09 12:00") + hours * HOUR).toISOString(),
        seatsTotal: 4,
    }));
    assert.equal((await post(hourly.slice(1))).items.length, 500);
    assert.match((await post(hourly)).message, /At most 500/);
    assert.match((await post([{ start: "2027-01-09T18:00:00", seatsTotal: 4 }])).message, /offset/);
    assert.match((await post([{ start: "9999-12-31T23:00:00Z", seatsTotal: 4 }])).message, /year/);
    assert.match(
        (await post([{ ...hourly[0], seatsTotal: -1 }])).message,
        /seatsTotal: Must be at least 0/,
    );
});

test("a slot can be removed only once its bookings and requests have ended", async (t) => {
    const { ok, as, addSlot, removeSlot, book, stocked, onSale } = startRestaurant(t, {
        instantBooking: false,
    });
    const slot = await addSlot("2027-01-09 18:00", 4);
    const booking = `/manager/bookings/${(await book(slot)).body.id}`;
    assert.equal((await removeSlot(slot)).body.code, "slotIsBooked");
    await ok(`POST ${booking}/confirm`, { as });
    assert.equal((await removeSlot(slot)).body.code, "slotIsBooked");
    await ok(`POST ${booking}/cancel`, { as, body: { reason: "Burst pipe" } });

    assert.equal((await removeSlot(slot)).status, 204);
    assert.equal(await stocked(SATURDAY), "");
    assert.equal((await book(slot)).body.code, "notOnSale");
    assert.equal((await ok(`GET ${booking}`, { as })).status, "cancelled");

    await addSlot("2027-01-09 18:00", 6);
    assert.equal(await onSale(SATURDAY), "18:00×6");
});

test("closing a date lists its bookings and cancels none, and reopening leaves a stopped slot stopped", async (t) => {
    const { addSlot, changeSlot, changeDay, book, onSale } = startRestaurant(t);
    const { body: booking } = await book(await addSlot("2027-01-10 00:30", 4));
    await changeSlot(await addSlot("2027-01-09 20:00", 4), { stopped: true });

    const { closed, affectedBookings } = await changeDay(SATURDAY, { closed: true });
    assert.deepEqual(
        [closed, idsOf(affectedBookings), affectedBookings[0].status],
        [true, [booking.id], "confirmed"],
    );
    assert.equal(await onSale(SATURDAY), "");

    assert.deepEqual((await changeDay(SATURDAY, { closed: false })).affectedBookings, []);
    assert.equal(await onSale(SATURDAY), "00:30×2");
    await changeDay(SATURDAY, { stopped: true });
    assert.equal(await onSale(SATURDAY), "");
    await changeDay(SATURDAY, { stopped: false });
    assert.equal(await onSale(SATURDAY), "20:00×4 00:30×2");
});

test("shorter hours stop the slots that they cut off, but not one added outside them", async (t) => {
    const [long, short] = [everyDay("17:00", "02:00"), everyDay("17:00", "22:00")];
    const api = startRestaurant(t, { hours: long });
    const { restaurant, addSlot, book, onSale } = api;
    await addSlot("2027-01-09 12:00", 4);
    await book(await addSlot("2027-01-09 21:30", 4));
    await addSlot("2027-01-09 22:00", 4);
    const { body: late } = await book(await addSlot("2027-01-10 01:00", 4));

    const cutOff = applyHoursToSlots(api, restaurant, { before: long, after: short });
    assert.deepEqual(
        cutOff.map(({ reference, status }) => [reference, status]),
        [[late.reference, "confirmed"]],
    );
    applyHoursToSlots(api, restaurant, { before: short, after: short });
    assert.equal(await onSale(SATURDAY), "12:00×4 21:30×2");

    assert.deepEqual(applyHoursToSlots(api, restaurant, { before: short, after: long }), []);
    assert.equal(await onSale(SATURDAY), "12:00×4 21:30×2 22:00×4 01:00×2");
});

test("a pending manager can stock a draft, and nobody can touch another's slots", async (t) => {
    const { call, given, base, addSlot, stocked } = startRestaurant(t);
    const { id, start } = await addSlot("2027-01-09 18:00", 4);
    const pending = given.user({ role: "manager", roleStatus: "pending" });
    const draft = given.restaurant({ manager: pending, status: "draft" });
    const body = {
        ...dinnerPattern(),
        slots: [{ start, seatsTotal: 9 }],
        stopped: true,
        change: 1,
    };
    assert.equal(
        (await call(`POST /manager/restaurants/${draft.id}/slots`, { as: pending, body })).status,
        201,
    );

    for (const line of [
        `GET ${base}/slot-calendar`,
        `PUT ${base}/slot-pattern`,
        `DELETE ${base}/slot-pattern`,
        `GET ${base}/days/${SATURDAY}`,
        `PATCH ${base}/days/${SATURDAY}`,
        `POST ${base}/days/${SATURDAY}/reset`,
        `POST ${base}/slots`,
        `PATCH /manager/slots/${id}`,
        `POST /manager/slots/${id}/seats`,
        `DELETE /manager/slots/${id}`,
    ]) {
        assert.equal((await call(line, { as: pending, body })).status, 403, line);
    }
    assert.equal(await stocked(SATURDAY), "18:00×4");
});
