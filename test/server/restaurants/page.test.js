import assert from "node:assert/strict";
import { test } from "node:test";
import { startApi } from "../../support/api.js";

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
