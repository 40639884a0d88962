import assert from "node:assert/strict";
import { test } from "node:test";
import { insert } from "@soraseki/dev/demo/records.js";
import { TOKYO_STATION } from "../../support/givens.js";
import { givenPhotos, givenReports } from "../../support/pageContent.js";
import { each, refusalOf } from "../bookings/table.js";
import { managerOf } from "../listings/managing.js";
import { startOffice } from "./office.js";

const HERE = new URLSearchParams(TOKYO_STATION);

const DINER_READS = [
    "GET /home",
    `GET /home?${HERE}`,
    "GET /restaurants",
    "GET /restaurants?ids=1",
    "GET /restaurants?q=kitchen",
    "GET /restaurants?trending=true",
    `GET /restaurants?${HERE}&sort=budget`,
    `GET /restaurants?${HERE}&date=today&party=2&instant=true`,
    `GET /restaurants/alternatives?${HERE}&genres=ramen`,
    "GET /suggestions?q=kitchen",
    "GET /map?north=35.69&south=35.67&east=139.78&west=139.76",
    "GET /map?north=46&south=24&east=146&west=122",
    "GET /restaurants/1",
    "GET /restaurants/1/reports",
    "GET /restaurants/1/slots?date=today",
    "GET /restaurants/1/days",
    "GET /bookmarks",
    "POST /offline/sync",
];

// What is out of sight must leave every answer exactly as it was before the thing existed.
const startWatching = (test) => {
    const office = startOffice(test);
    const { given, db, clock, call } = office;
    const diner = given.user();
    const answer = async (line) => {
        // An offline record's name changes with each write, so only its content is compared.
        const { records = {}, ...body } = (await call(line, { as: diner })).body;
        return [line, { ...body, records: Object.values(records) }];
    };
    return {
        ...office,
        diner,
        dinersView: async () => Object.fromEntries(await Promise.all(DINER_READS.map(answer))),
        savedRestaurant: (status) => {
            const restaurant = given.restaurant({ status, trending: true });
            const bookmark = { userId: diner.id, restaurantId: restaurant.id };
            insert(db, "bookmarks", { ...bookmark, createdAt: clock.now() });
            return { ...restaurant, slot: given.slot(restaurant, "2027-01-08 19:00") };
        },
    };
};

const ADD = {
    reports: (office, restaurant) => givenReports(office, restaurant, 1),
    photos: (office, restaurant) => givenPhotos(office, restaurant, ["food"]),
    coupons: ({ given }, restaurant) => given.coupon(restaurant),
};

for (const status of ["draft", "pending"]) {
    test(`a ${status} restaurant leaves no trace in anything that a diner reads`, async (t) => {
        const office = startWatching(t);
        const without = await office.dinersView();
        const restaurant = office.savedRestaurant(status);
        for (const add of Object.values(ADD)) await add(office, restaurant);
        assert.deepEqual(await office.dinersView(), without);
    });
}

test("a hidden restaurant leaves no trace, and comes back no newer than it was", async (t) => {
    const { dinersView, savedRestaurant, decide, find, travelTo } = startWatching(t);
    const without = await dinersView();
    const restaurant = savedRestaurant("live");
    const shown = await dinersView();
    for (const line of DINER_READS) assert.notDeepEqual(shown[line], without[line], line);

    await decide("restaurants", restaurant, "hide");
    assert.deepEqual(await dinersView(), without);
    assert.deepEqual(each(await find("restaurants", { hidden: "true" }), "id"), [restaurant.id]);

    await travelTo("2027-01-08 13:00");
    await decide("restaurants", restaurant, "unhide");
    assert.deepEqual(await dinersView(), shown);
});

for (const [kind, add] of Object.entries(ADD)) {
    test(`hidden ${kind} leave no trace in pages, covers, badges or the offline copy`, async (t) => {
        const office = startWatching(t);
        const { dinersView, decide, find } = office;
        const restaurant = office.savedRestaurant("live");
        const without = await dinersView();
        await add(office, restaurant);
        const shown = await dinersView();
        assert.notDeepEqual(shown, without);

        const [item] = await find(kind);
        await decide(kind, item, "hide", "Misleading.");
        await decide(kind, item, "hide");
        assert.deepEqual(await dinersView(), without);
        const hidden = await find(kind, { hidden: "true" });
        assert.deepEqual(each(hidden, "moderationReason"), ["Misleading."]);

        assert.equal((await decide(kind, item, "unhide")).moderationReason, null);
        assert.deepEqual(await dinersView(), shown);
        assert.deepEqual(await find(kind, { hidden: "true" }), []);
    });
}

test("only an admin unhides: no route of its owner's brings hidden content back", async (t) => {
    const office = startWatching(t);
    const { given, diner, decide, find, call } = office;
    const restaurant = office.savedRestaurant("live");
    const manager = managerOf(office, restaurant.manager);
    for (const add of Object.values(ADD)) await add(office, restaurant);
    const kinds = [...Object.keys(ADD), "restaurants"];
    for (const kind of kinds) await decide(kind, { id: 1 }, "hide");

    const shown = { hidden: false, status: "live", active: true };
    for (const kind of ["photos", "coupons", "restaurants"]) {
        await manager.ok(`PATCH /manager/${kind}/1`, shown);
    }
    const published = await manager.call("POST /manager/restaurants/1/publish");
    assert.equal(refusalOf(published), "403 hiddenByAdmin");

    for (const kind of kinds) {
        for (const as of [manager, diner, given.user({ role: "reporter" })]) {
            assert.equal((await call(`POST /admin/${kind}/1/unhide`, { as })).status, 403);
        }
        assert.equal((await find(kind, { hidden: "true" })).length, 1, kind);
    }
});

test("a hidden coupon cannot be attached to a booking", async (t) => {
    const { savedRestaurant, given, diner, decide, call } = startWatching(t);
    const restaurant = savedRestaurant("live");
    const coupon = await decide("coupons", given.coupon(restaurant), "hide");
    const body = { slotId: restaurant.slot.id, partySize: 2, couponId: coupon.id };
    assert.equal(refusalOf(await call("POST /bookings", { as: diner, body })), "422 couponGone");
});
