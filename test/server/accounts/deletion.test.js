import assert from "node:assert/strict";
import { test } from "node:test";
import { startApi } from "../../support/api.js";
import { PASSWORD } from "../../support/givens.js";

const startWithBooking = async (t) => {
    const api = startApi(t);
    const { given, ok, call } = api;
    const diner = given.user({ displayName: "Aoi Placeholder", phone: "+819012345678" });
    const restaurant = given.restaurant();
    const body = {
        slotId: given.slot(restaurant, "2027-01-08 13:00").id,
        partySize: 2,
        note: "Peanut allergy",
    };
    const booking = await ok("POST /bookings", {
        as: diner,
        body,
        headers: { "idempotency-key": "k" },
    });
    const remove = async (as, password = PASSWORD) =>
        (await call("DELETE /me", { as, body: { password } })).status;
    return { ...api, diner, restaurant, booking, remove };
};

test("deleting a diner frees their seats, voids their vouchers and erases their details", async (t) => {
    const { diner, restaurant, remove, given, call, ok, db } = await startWithBooking(t);
    given.points(diner, 500);
    const { code } = await ok("POST /vouchers/convert", { as: diner });
    assert.deepEqual(
        [await remove(diner, "wrong"), await remove(diner), await remove(diner)],
        [403, 204, 401],
    );

    assert.equal(
        (await ok(`GET /restaurants/${restaurant.id}/slots?date=today`)).items[0].seatsLeft,
        8,
    );
    const redeemed = await call("POST /manager/vouchers/redeem", {
        as: restaurant.manager,
        body: { code, restaurantId: restaurant.id },
    });
    assert.equal(redeemed.body.code, "voucherFrozen");
    for (const detail of [diner.email, diner.displayName, diner.phone, "Peanut allergy"]) {
        assert.equal(db.serialize().includes(detail), false, detail);
    }
    const again = await ok("POST /auth/signup", { body: { ...diner, password: PASSWORD } });
    assert.notEqual(again.user.id, diner.id);
});

test("a manager is told first, then their restaurant is hidden and its diners are told", async (t) => {
    const { diner, restaurant, booking, remove, call, ok } = await startWithBooking(t);
    const { restaurants } = await ok("GET /me/deletion", { as: restaurant.manager });
    assert.deepEqual(
        restaurants.map(({ name, upcomingBookings }) => [name, upcomingBookings]),
        [["Test Kitchen", 1]],
    );

    await remove(restaurant.manager);
    assert.equal((await call(`GET /restaurants/${restaurant.id}`)).status, 404);
    const [{ kind, bookingId }] = (await ok("GET /notifications", { as: diner })).items;
    assert.deepEqual([kind, bookingId], ["cancelled", booking.id]);
});
