import assert from "node:assert/strict";
import { test } from "node:test";
import { everyDay } from "@soraseki/dev/demo/records.js";
import { startRestaurant } from "./stocking.js";

test("at 23:40 a 00:30 slot is today's and the next noon is not; at 00:20, 01:00 and 18:00 both are", async (t) => {
    const { given, restaurant, onSale, travelTo } = startRestaurant(t, { now: "2027-01-08 23:40" });
    for (const time of ["00:30", "01:00", "12:00", "18:00"])
        given.slot(restaurant, `2027-01-09 ${time}`);
    assert.equal(await onSale("today"), "00:30×8 01:00×8");
    await travelTo("2027-01-09 00:20");
    assert.equal(await onSale("today"), "01:00×8 12:00×8 18:00×8");
    assert.equal(await onSale("2027-01-08"), "01:00×8");
});

test("slots are listed from 30 minutes to 90 days away, full ones included", async (t) => {
    const { given, restaurant, onSale } = startRestaurant(t, { now: "2027-01-08 19:10" });
    for (const time of ["01-08 19:30", "01-08 19:40", "04-08 19:10", "04-08 19:11"])
        given.slot(restaurant, `2027-${time}`);
    given.booking(given.user(), given.slot(restaurant, "2027-01-08 21:00", 2));
    assert.equal(await onSale("today"), "19:40×8 21:00×0");
    assert.equal(await onSale("2027-04-08"), "19:10×8");
});

test("with 31 December closed, that night's 00:30 is off sale and the tail of the 30th is not", async (t) => {
    const { addSlot, onSale, book } = startRestaurant(t, {
        now: "2026-12-30 12:00",
        closedDates: ["2026-12-31"],
    });
    await addSlot("2026-12-31 00:30", 4);
    const newYear = await addSlot("2027-01-01 00:30", 4);
    assert.deepEqual([await onSale("2026-12-30"), await onSale("2026-12-31")], ["00:30×4", ""]);
    assert.equal((await book(newYear)).body.code, "notOnSale");
});

test("a phone-only restaurant offers no slots, and one that is not live is not found", async (t) => {
    const { call, given, addSlot, onSale } = startRestaurant(t, { onlineBooking: false });
    await addSlot("2027-01-08 19:00", 4);
    assert.equal(await onSale("today"), "");
    const hidden = given.restaurant({ status: "hidden" });
    for (const list of ["slots", "days"])
        assert.equal((await call(`GET /restaurants/${hidden.id}/${list}`)).status, 404);
});

test("each day to the horizon is closed, without slots, full, or open to its largest party", async (t) => {
    const exceptMonday = everyDay("17:00", "02:00").filter(({ weekday }) => weekday !== 1);
    const { ok, given, restaurant } = startRestaurant(t, {
        hours: exceptMonday,
        closedDates: ["2027-01-12"],
    });
    given.booking(given.user(), given.slot(restaurant, "2027-01-08 18:00", 8));
    given.slot(restaurant, "2027-01-09 01:00", 4);
    given.booking(given.user(), given.slot(restaurant, "2027-01-09 18:00", 2));
    given.slot(restaurant, "2027-01-12 18:00");
    given.slot(restaurant, "2027-01-13 18:00", 200);

    const { items } = await ok(`GET /restaurants/${restaurant.id}/days`);
    assert.deepEqual(
        items.slice(0, 6).map(({ status, largestParty }) => `${status} ${largestParty}`),
        ["open 6", "full 0", "noSlots 0", "closed 0", "closed 0", "open 50"],
    );
    assert.deepEqual([items[0].date, items.at(-1).date], ["2027-01-08", "2027-04-08"]);
});

test("at 04:50 the next dining day already leaves out its 05:10 slot", async (t) => {
    const { ok, given, restaurant } = startRestaurant(t, { now: "2027-01-09 04:50" });
    given.slot(restaurant, "2027-01-09 05:10", 8);
    given.slot(restaurant, "2027-01-09 05:20", 2);
    const { items } = await ok(`GET /restaurants/${restaurant.id}/days`);
    assert.deepEqual(items[1], { date: "2027-01-09", status: "open", largestParty: 2 });
});
