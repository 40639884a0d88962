import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "@soraseki/domain/limits.js";
import { startApi } from "../../support/api.js";
import { bookWithCoupon, givenRegular, givenReports } from "../../support/pageContent.js";

const sync = (api, as, records = {}) =>
    api.ok("POST /offline/sync", { as, body: { have: Object.keys(records) } });

const dataOf = (records, ...kinds) =>
    Object.values(records)
        .filter(({ kind }) => kinds.includes(kind))
        .map(({ data }) => data);

test("the copy holds a booking and its page just as their own routes give them", async (t) => {
    const api = startApi(t);
    const [diner, restaurant] = [api.given.user(), api.given.restaurant()];
    api.given.course(restaurant);
    givenReports(api, restaurant, 2);
    const coupon = api.given.coupon(restaurant);
    const { restaurant: booked, ...booking } = await bookWithCoupon(
        api,
        diner,
        coupon,
        "2027-01-08 19:00",
    );

    const { records } = await sync(api, diner);
    assert.deepEqual(dataOf(records, "booking"), [booking]);
    assert.deepEqual(
        Object.assign({}, ...dataOf(records, "restaurant", "details", "reports")),
        await api.ok(`GET /restaurants/${booked.id}`),
    );
    assert.deepEqual(await sync(api, api.given.user(), records), {
        bookmarks: [],
        records: {},
        drop: Object.keys(records),
    });
});

test("a later sync sends only what changed", async (t) => {
    const api = startApi(t);
    const { diner, restaurants } = givenRegular(api, { bookmarks: 3, bookings: 5 });
    const { records, bookmarks } = await sync(api, diner);
    assert.deepEqual(await sync(api, diner, records), { bookmarks, records: {}, drop: [] });

    api.given.coupon(restaurants[1]);
    const change = await sync(api, diner, records);
    assert.deepEqual(
        Object.values(change.records).map(({ data }) => data.coupons.length),
        [2],
    );
    assert.deepEqual(
        change.drop.map((name) => records[name].data.name),
        ["Kitchen 2"],
    );
});

test("of a hidden restaurant, a past visit keeps the name but no page or coupon", async (t) => {
    const api = startApi(t);
    const { diner } = givenRegular(api, { bookmarks: 2, bookings: 1 });
    api.db.exec("UPDATE restaurants SET status = 'hidden'");

    const { records, bookmarks } = await sync(api, diner);
    assert.deepEqual([bookmarks, dataOf(records, "details")], [[], []]);
    assert.deepEqual(
        dataOf(records, "restaurant").map(({ name, coupons }) => [name, coupons]),
        [["Kitchen 1", []]],
    );
});

test("at the size limit, reports give way and every booking and coupon stays", async (t) => {
    const api = startApi(t);
    const { diner, restaurants } = givenRegular(api, { bookmarks: 500, bookings: 2000 });
    for (const restaurant of restaurants.slice(0, 40)) {
        givenReports(api, restaurant, 10, { body: "旨".repeat(LIMITS.reportBodyMax) });
    }
    api.given.booking(diner, api.given.slot(restaurants[0], "2027-01-08 19:00"));

    const { records } = await sync(api, diner);
    assert.ok(Buffer.byteLength(JSON.stringify(records)) <= LIMITS.offlineBytes);
    assert.deepEqual(
        ["booking", "restaurant", "details"].map((kind) => dataOf(records, kind).length),
        [2001, 500, 500],
    );
    const withReports = dataOf(records, "reports").map(({ id }) => id);
    assert.ok(withReports.length < 40);
    // Tonight's restaurant comes first, though it was saved longest ago.
    assert.deepEqual(withReports.slice(0, 2), [restaurants[0].id, restaurants[39].id]);
});
