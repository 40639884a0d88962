import assert from "node:assert/strict";
import { test } from "node:test";
import { startApi } from "../../support/api.js";
import { givenReports } from "../../support/pageContent.js";

test("a page has its hours and courses, and only coupons that can still be used", async (t) => {
    const { given, ok } = startApi(t);
    const restaurant = given.restaurant();
    const course = given.course(restaurant);
    const coupon = given.coupon(restaurant);
    for (const unusable of [{ validTo: "2027-01-07" }, { active: false }, { hidden: true }]) {
        given.coupon(restaurant, unusable);
    }

    const page = await ok(`GET /restaurants/${restaurant.id}`);
    assert.deepEqual([page.genres, page.instantBooking, page.hours.length], [["izakaya"], true, 7]);
    assert.deepEqual(
        page.courses.map(({ id }) => id),
        [course.id],
    );
    assert.deepEqual(
        page.coupons.map(({ id }) => id),
        [coupon.id],
    );
});

test("only live restaurants have a page", async (t) => {
    const { call, given } = startApi(t);
    for (const status of ["draft", "pending", "hidden"]) {
        assert.equal(
            (await call(`GET /restaurants/${given.restaurant({ status }).id}`)).status,
            404,
        );
    }
});

test("a hidden restaurant is seen only by diners who still hold a table there", async (t) => {
    const { call, given, travelTo } = startApi(t);
    const restaurant = given.restaurant({ status: "hidden" });
    const [holder, stranger] = [given.user(), given.user()];
    given.booking(holder, given.slot(restaurant, "2027-01-08 19:00"));
    given.booking(stranger, given.slot(given.restaurant(), "2027-01-08 19:00"));
    const statusFor = async (as) =>
        (await call(`GET /restaurants/${restaurant.id}`, { as })).status;

    assert.deepEqual([await statusFor(holder), await statusFor(stranger)], [200, 404]);
    await travelTo("2027-01-09 12:00");
    assert.equal(await statusFor(holder), 404);
});

test("older reports page latest first, without the hidden ones", async (t) => {
    const api = startApi(t);
    const restaurant = api.given.restaurant();
    const published = givenReports(api, restaurant, 25).map(({ id }) => String(id));
    givenReports(api, restaurant, 1, { status: "hidden" });
    const path = `GET /restaurants/${restaurant.id}`;

    const first = await api.ok(`${path}/reports`);
    const last = await api.ok(`${path}/reports?cursor=${first.nextCursor}`);
    assert.deepEqual(
        [...first.items, ...last.items].map(({ id }) => id),
        published.reverse(),
    );
    assert.equal(last.nextCursor, null);
    assert.deepEqual((await api.ok(path)).reports, first.items.slice(0, 10));

    api.db.exec("UPDATE restaurants SET status = 'hidden'");
    assert.equal((await api.call(`${path}/reports`)).status, 404);
});
