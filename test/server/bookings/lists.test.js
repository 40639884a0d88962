import assert from "node:assert/strict";
import { test } from "node:test";
import { at } from "../../support/time.js";
import { several } from "./crowd.js";
import { each, startTable } from "./table.js";

const startLists = (t) => {
    const table = startTable(t);
    const { diner, given, manager, ok, restaurant } = table;
    const everyId = async (line, as, query) => {
        const { items, nextCursor: cursor } = await ok(line, { as, query });
        const rest = cursor ? await everyId(line, as, { ...query, cursor }) : [];
        return [...each(items, "id"), ...rest];
    };
    const lineOf = (list) => `GET /manager/restaurants/${restaurant.id}/${list}`;
    return {
        ...table,
        lineOf,
        booked: (time, status = "confirmed") =>
            given.booking(diner, given.slot(restaurant, `2027-01-${time}`), { status }).id,
        dinerIds: (query) => everyId("GET /bookings", diner, { limit: 1, ...query }),
        managerIds: (list, query) => everyId(lineOf(list), manager, { limit: 1, ...query }),
    };
};

test("upcoming runs from the meal in progress on, and past holds all the rest", async (t) => {
    const { booked, dinerIds } = startLists(t);
    const [asked, eating] = [booked("10 19:00", "requested"), booked("08 11:30")];
    const [eaten, dropped] = [booked("07 19:00"), booked("09 19:00", "cancelled")];

    assert.deepEqual(await dinerIds({ when: "upcoming" }), [eating, asked]);
    assert.deepEqual(await dinerIds({ when: "past" }), [dropped, eaten]);
    assert.deepEqual(await dinerIds(), [asked, dropped, eating, eaten]);
});

test("a manager sees urgent requests first, the dining day, and what is left to mark", async (t) => {
    const { booked, clock, lineOf, manager, managerIds, ok } = startLists(t);
    const [later, urgent] = [booked("20 19:00", "requested"), booked("08 20:00", "requested")];
    const [lastNight, lateTonight] = [booked("08 00:30"), booked("09 00:30")];
    const [lunch, dropped] = [booked("08 11:30", "completed"), booked("08 18:00", "cancelled")];
    booked("07 19:00", "completed");
    booked("09 05:00");

    assert.deepEqual(await managerIds("requests"), [urgent, later]);
    clock.set(at("2027-01-09 00:20"));
    assert.deepEqual(await managerIds("unmarked"), [lastNight]);
    assert.deepEqual(await managerIds("bookings"), [lunch, dropped, lateTonight]);

    const { date, totals, items } = await ok(lineOf("bookings"), { as: manager });
    assert.deepEqual([date, totals], ["2027-01-08", { bookings: 2, guests: 4 }]);
    assert.deepEqual(items[0].guest, { name: "Aoi", phone: "+819012345678" });
});

test("a night of 1,000 bookings at one time pages with no repeat or gap", async (t) => {
    const lists = startLists(t);
    const slot = lists.given.slot(lists.restaurant, "2027-01-09 18:00", 2000);
    const ids = several(lists, 1000, () => lists.given.booking(lists.diner, slot).id);
    assert.deepEqual(await lists.managerIds("bookings", { date: "2027-01-09", limit: 50 }), ids);
});

test("only its diner and its restaurant's manager reach a booking", async (t) => {
    const { booked, call, cancel, given, lineOf } = startLists(t);
    const id = booked("09 19:00", "requested");
    const as = given.restaurant().manager;

    assert.equal((await call(`GET /bookings/${id}`, { as })).status, 404);
    assert.equal((await cancel({ id }, as)).status, 404);
    const reads = [
        `GET /manager/bookings/${id}`,
        ...["requests", "bookings", "unmarked"].map(lineOf),
    ];
    for (const line of reads) assert.equal((await call(line, { as })).status, 403, line);
    for (const change of ["confirm", "decline", "complete", "no-show", "cancel"]) {
        const line = `POST /manager/bookings/${id}/${change}`;
        assert.equal((await call(line, { as, body: { reason: "No" } })).status, 403, line);
    }
});
