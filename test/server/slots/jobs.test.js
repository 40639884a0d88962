import assert from "node:assert/strict";
import { test } from "node:test";
import { buildServer } from "@soraseki/server/app.js";
import { openDataFolder } from "@soraseki/server/dataFolder.js";
import { fillDaysAhead } from "@soraseki/server/features/slots/jobActions.js";
import { savePattern } from "@soraseki/server/features/slots/patternActions.js";
import * as fc from "fast-check";
import { startApi } from "../../support/api.js";
import { anyPattern, dinnerPattern, sitting } from "../../support/patterns.js";
import { at } from "../../support/time.js";
import { startRestaurant } from "./stocking.js";

const countOf = (db, table) => db.prepare(`SELECT count(*) FROM ${table}`).pluck().get();

const withPattern = (api, pattern) => {
    const restaurant = api.given.restaurant();
    savePattern(api, restaurant, pattern);
    return restaurant;
};

test("two servers filling day by day, and after an outage, make the slots that one save would", async (t) => {
    const api = startApi(t);
    const { db, clock, folder } = api;
    const other = await buildServer({ ...openDataFolder(folder), clock }).ready();
    const roundTheClock = {
        roomSeats: 10,
        sittings: [sitting("09:00", "08:00", { stayMinutes: 180, intervalMinutes: 60 })],
    };
    const patterns = [roundTheClock, ...fc.sample(anyPattern, { seed: 1, numRuns: 8 })];
    const restaurants = patterns.map((pattern) => withPattern(api, pattern));

    for (const time of ["01-09 12:00", "01-10 04:59", "01-10 05:00", "02-20 19:03"]) {
        clock.set(at(`2027-${time}`));
        await Promise.all([api.travelTo(`2027-${time}`), other.jobs.runDue()]);
    }
    await other.close();
    other.context.db.close();

    const upcoming = db.prepare(
        "SELECT start, day, seatsTotal FROM slots WHERE restaurantId = ? AND start > ? ORDER BY start",
    );
    patterns.forEach((pattern, index) => {
        const expected = upcoming.all(withPattern(api, pattern).id, clock.now());
        assert.ok(expected.length > 0);
        assert.deepEqual(upcoming.all(restaurants[index].id, clock.now()), expected);
    });
});

test("a long outage is made up in short steps, with no slots for the days that it missed", (t) => {
    const api = startApi(t);
    withPattern(api, dinnerPattern({ intervalMinutes: 15 }));
    const counts = [countOf(api.db, "slots")];
    api.clock.set(at("2028-01-08 12:00"));
    for (let hasMore = true; hasMore; counts.push(countOf(api.db, "slots")))
        hasMore = fillDaysAhead(api);

    assert.equal(counts.at(-1), 2 * counts[0]);
    assert.ok(counts.slice(1).every((count, step) => count - counts[step] < 320));
});

test("old empty slots are deleted, and those that a booking refers to are kept", async (t) => {
    const { db, given, restaurant, addSlot, travelTo } = startRestaurant(t);
    await addSlot("2027-01-08 17:00", 4);
    const kept = ["completed", "cancelled"].map((status, hour) => {
        const slot = given.slot(restaurant, `2027-01-08 2${hour}:00`);
        given.booking(given.user(), slot, { status });
        return slot.id;
    });
    const recent = given.slot(restaurant, "2027-01-15 18:00");

    await travelTo("2027-01-16 12:00");
    assert.deepEqual(db.prepare("SELECT id FROM slots ORDER BY id").pluck().all().map(String), [
        ...kept,
        recent.id,
    ]);
    assert.deepEqual(
        ["editedDays", "slotDays", "searchDays"].map((table) => countOf(db, table)),
        [0, 1, 1],
    );
});
