import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "@soraseki/domain/limits.js";
import { inTransaction } from "@soraseki/server/db/statements.js";
import { startApi } from "../../support/api.js";
import { managerOf } from "./managing.js";

const setUp = (t) => {
    const api = startApi(t);
    const restaurant = api.given.restaurant();
    const manager = managerOf(api, restaurant.manager);
    return { api, restaurant, manager, root: `/manager/restaurants/${restaurant.id}` };
};

test("a course takes a price as typed, and a change keeps the rest", async (t) => {
    const { manager, root } = setUp(t);
    const course = await manager.ok(`POST ${root}/courses`, {
        name: "おまかせ",
        priceYen: "３，８００円",
        minParty: 4,
    });
    assert.deepEqual([course.priceYen, course.maxParty, course.description], [3800, 50, ""]);

    const route = `PATCH /manager/courses/${course.id}`;
    assert.deepEqual(await manager.ok(route, { priceYen: 4200 }), { ...course, priceYen: 4200 });
    assert.match((await manager.call(route, { maxParty: 3 })).body.message, /maxParty: .*smallest/);
});

test("a coupon cannot end before it starts, and its manager cannot unhide it", async (t) => {
    const { api, restaurant, manager, root } = setUp(t);
    const oneDay = { title: "Free dessert", validFrom: "2027-01-08", validTo: "2027-01-08" };
    const coupon = await manager.ok(`POST ${root}/coupons`, oneDay);
    assert.deepEqual([coupon.active, coupon.mustMentionAtBooking], [true, false]);
    const { body } = await manager.call(`PATCH /manager/coupons/${coupon.id}`, {
        validFrom: "2027-01-09",
    });
    assert.match(body.message, /validTo: .*before the first day/);

    const { id } = api.given.coupon(restaurant, { hidden: true, moderationReason: "Misleading" });
    const after = await manager.ok(`PATCH /manager/coupons/${id}`, { hidden: false, active: true });
    assert.deepEqual([after.hidden, after.moderationReason], [true, "Misleading"]);
    assert.equal((await manager.view(restaurant)).coupons.length, 2);
    assert.equal((await api.ok(`GET /restaurants/${restaurant.id}`)).coupons.length, 1);
});

test("only its manager deletes an offer, and a booking keeps its copy", async (t) => {
    const { api, restaurant, manager } = setUp(t);
    const [course, coupon] = [api.given.course(restaurant), api.given.coupon(restaurant)];
    const diner = api.given.user();
    const slot = api.given.slot(restaurant, "2027-01-09 19:00");
    const booking = await api.ok("POST /bookings", {
        as: diner,
        body: { slotId: slot.id, partySize: 2, courseId: course.id, couponId: coupon.id },
    });

    for (const path of [`/manager/courses/${course.id}`, `/manager/coupons/${coupon.id}`]) {
        assert.equal((await managerOf(api).call(`PATCH ${path}`, {})).status, 403);
        assert.equal((await managerOf(api).call(`DELETE ${path}`)).status, 403);
        await manager.ok(`DELETE ${path}`);
    }
    const { courses, coupons } = await manager.view(restaurant);
    assert.deepEqual([courses, coupons], [[], []]);
    assert.deepEqual(await api.ok(`GET /bookings/${booking.id}`, { as: diner }), booking);
});

test("a course past the limit is refused with that limit", async (t) => {
    const { api, restaurant, manager, root } = setUp(t);
    inTransaction(api.db, () => {
        for (let count = 0; count < LIMITS.courses; count += 1) api.given.course(restaurant);
    });
    const { body } = await manager.call(`POST ${root}/courses`, { name: "Extra", priceYen: 1 });
    assert.match(body.message, /at most 50 courses/);
});
