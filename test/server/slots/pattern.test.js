import assert from "node:assert/strict";
import { test } from "node:test";
import { everyDay } from "@soraseki/dev/demo/records.js";
import { dinnerPattern, sitting } from "../../support/patterns.js";
import { startRestaurant } from "./stocking.js";

const [SATURDAY, SUNDAY] = ["2027-01-09", "2027-01-10"];
const TWO_SEATINGS = "18:00×20 20:00×20";

test("a saved pattern is on sale at once, from now to the horizon, on its own days", async (t) => {
    const { ok, as, base, savePattern, stocked } = startRestaurant(t, { now: "2027-01-08 19:00" });
    const typed = { weekdays: [6, 5, 5], firstSeating: "１８：００", lastSeating: "2000" };
    await savePattern(dinnerPattern(typed, "２０席"));
    assert.equal(await stocked("2027-01-08"), "20:00×20");

    const { pattern, days } = await ok(`GET ${base}/slot-calendar`, { as });
    assert.deepEqual(pattern, dinnerPattern({ weekdays: [5, 6] }));
    assert.deepEqual(
        days.slice(0, 3).map(({ seatsOnSale }) => seatsOnSale),
        [20, 40, 0],
    );
    assert.equal(days.findLast(({ slots }) => slots > 0).date, "2027-04-03");
});

test("sittings whose times overlap are refused at the field", async (t) => {
    const { call, as, base } = startRestaurant(t);
    const refusedAt = async (...sittings) =>
        Object.keys(
            (await call(`PUT ${base}/slot-pattern`, { as, body: { roomSeats: 20, sittings } })).body
                .fields,
        );
    const [night, morning] = [
        sitting("22:00", "07:00", { weekdays: [6] }),
        sitting("06:00", "09:00", { weekdays: [0] }),
    ];
    assert.deepEqual(await refusedAt(night, morning), ["sittings.1.firstSeating"]);
    assert.deepEqual(await refusedAt(night, sitting("soon", "09:00", { weekdays: [] })), [
        "sittings.1.weekdays",
        "sittings.1.firstSeating",
    ]);
});

test("the pattern sells nothing outside the hours, nor on a closed date until it reopens", async (t) => {
    const { savePattern, changeDay, onSale } = startRestaurant(t, {
        hours: everyDay("17:00", "20:00"),
        closedDates: [SUNDAY],
    });
    await savePattern(dinnerPattern());
    assert.deepEqual([await onSale(SATURDAY), await onSale(SUNDAY)], ["18:00×20", ""]);
    await changeDay(SUNDAY, { closed: false });
    assert.equal(await onSale(SUNDAY), "18:00×20");
});

test("a changed pattern keeps a booked slot and sells only the seats that it leaves", async (t) => {
    const { savePattern, slotsOnSale, book, stocked } = startRestaurant(t);
    await savePattern(dinnerPattern());
    const [six, eight] = await slotsOnSale(SATURDAY);
    await book(six, 12);

    await savePattern(dinnerPattern({ intervalMinutes: 60 }));
    assert.equal(await stocked(SATURDAY), "18:00×20 20:00×10");
    assert.equal(await stocked(SUNDAY), "18:00×10 19:00×10 20:00×10");
    assert.equal((await book(eight)).status, 201, "a diner who had already chosen 20:00");
});

test("a smaller room takes only unsold seats from a booked slot", async (t) => {
    const { savePattern, slotsOnSale, book, stocked } = startRestaurant(t);
    await savePattern(dinnerPattern());
    const [six, eight] = await slotsOnSale(SATURDAY);
    await book(six, 12);
    await book(eight, 2);
    await savePattern(dinnerPattern({}, 8));
    assert.equal(await stocked(SATURDAY), "18:00×12 20:00×8");
});

test("guests already at their tables count against a pattern saved during service", async (t) => {
    const { given, restaurant, savePattern, onSale } = startRestaurant(t, {
        now: "2027-01-08 17:15",
    });
    given.booking(given.user(), given.slot(restaurant, "2027-01-08 17:00", 20), { partySize: 14 });
    await savePattern(dinnerPattern());
    assert.equal(await onSale("today"), "18:00×6 20:00×20");
});

test("an edited night's last guests count against the next morning, until it is reset", async (t) => {
    const { ok, as, base, addSlot, savePattern, stocked } = startRestaurant(t);
    await addSlot("2027-01-10 04:30", 15);
    await savePattern({ roomSeats: 20, sittings: [sitting("05:00", "07:00")] });
    assert.equal(await stocked(SUNDAY), "05:00×5 07:00×20");
    await ok(`POST ${base}/days/${SATURDAY}/reset`, { as });
    assert.equal(await stocked(SUNDAY), "05:00×20 07:00×20");
});

test("saving the same pattern or the same hours writes no slot", async (t) => {
    const hours = everyDay("17:00", "20:00");
    const { db, ok, as, base, savePattern, slotsOnSale, book } = startRestaurant(t, { hours });
    await savePattern(dinnerPattern());
    await book((await slotsOnSale(SATURDAY))[0]);
    db.exec(`
        CREATE TEMP TABLE written (id);
        CREATE TEMP TRIGGER watch AFTER UPDATE ON slots BEGIN INSERT INTO written VALUES (new.id); END`);

    await savePattern(dinnerPattern());
    await ok(`PUT ${base}/hours`, { as, body: { hours } });
    assert.deepEqual(db.prepare("SELECT id FROM written").all(), []);
});

test("every kind of edit keeps the pattern off a day until the day is reset", async (t) => {
    const api = startRestaurant(t);
    const { ok, as, base, savePattern, stocked } = api;
    const firstOf = async (date) => (await api.slotsOnSale(date))[0];
    await savePattern(dinnerPattern());
    await api.addSlot("2027-01-11 22:00", 4);
    await api.removeSlot(await firstOf("2027-01-12"));
    await api.changeSlot(await firstOf("2027-01-13"), { seatsTotal: 17 });
    await api.changeDay("2027-01-14", { stopped: true });

    await savePattern(dinnerPattern({}, 30));
    assert.deepEqual(
        await Promise.all([11, 12, 13, 14, 15].map((day) => api.onSale(`2027-01-${day}`))),
        [`${TWO_SEATINGS} 22:00×4`, "20:00×20", "18:00×17 20:00×20", "", "18:00×30 20:00×30"],
    );

    assert.equal((await ok(`POST ${base}/days/2027-01-11/reset`, { as })).edited, false);
    assert.equal(await stocked("2027-01-11"), "18:00×30 20:00×30");
});

test("a slot added beyond the horizon joins the pattern's own on that day", async (t) => {
    const { savePattern, addSlot, travelTo, onSale } = startRestaurant(t);
    await savePattern(dinnerPattern());
    await addSlot("2027-05-01 12:00", 4);
    await travelTo("2027-03-01 12:00");
    assert.equal(await onSale("2027-05-01"), `12:00×4 ${TWO_SEATINGS}`);
});

test("deleting the pattern leaves only booked slots and edited days", async (t) => {
    const { ok, call, as, base, savePattern, slotsOnSale, addSlot, book, stocked, travelTo } =
        startRestaurant(t);
    await savePattern(dinnerPattern());
    await book((await slotsOnSale(SUNDAY))[0]);
    await addSlot("2027-01-11 22:00", 4);
    await ok(`DELETE ${base}/slot-pattern`, { as });
    await travelTo("2027-01-10 12:00");

    assert.equal(await stocked(SUNDAY), "18:00×20");
    const { pattern, days } = await ok(`GET ${base}/slot-calendar`, { as });
    assert.deepEqual([pattern, days.map(({ slots }) => slots).filter(Boolean)], [null, [1, 3]]);
    assert.equal((await call(`POST ${base}/days/2027-01-11/reset`, { as })).body.code, "noPattern");
});

test("search offers what the pattern and each edit leave on sale", async (t) => {
    const { ok, savePattern, slotsOnSale, changeSlot, removeSlot } = startRestaurant(t);
    const offeredTo = async (party) =>
        (await ok(`GET /restaurants?date=${SATURDAY}&party=${party}`)).items.flatMap(
            ({ nextSlots }) => nextSlots.map(({ id }) => id),
        );

    await savePattern(dinnerPattern({}, 4));
    const [six, eight] = await slotsOnSale(SATURDAY);
    assert.deepEqual(await offeredTo(6), []);
    for (const seats of [10, 20]) {
        await savePattern(dinnerPattern({}, seats));
        assert.deepEqual(await offeredTo(seats), [six.id, eight.id]);
    }
    await changeSlot(six, { stopped: true });
    assert.deepEqual(await offeredTo(6), [eight.id]);
    await removeSlot(eight);
    assert.deepEqual(await offeredTo(1), []);
});
