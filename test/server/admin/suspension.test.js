import assert from "node:assert/strict";
import { test } from "node:test";
import { PASSWORD } from "../../support/givens.js";
import { each, refusalOf } from "../bookings/table.js";
import { startOffice } from "./office.js";

const signIn = ({ call }, { email }) =>
    call("POST /auth/signin", { body: { email, password: PASSWORD } });

test("suspending frees the account's seats and ends its sessions for good", async (t) => {
    const office = startOffice(t);
    const { given, decide, find, call, ok } = office;
    const [diner, restaurant] = [given.user(), given.restaurant()];
    given.booking(diner, given.slot(restaurant, "2027-01-08 13:00", 8), { partySize: 6 });

    const suspended = await decide("users", diner, "suspend", "Books and never comes.");
    assert.equal(suspended.suspensionReason, "Books and never comes.");
    assert.deepEqual(await decide("users", diner, "suspend"), suspended);
    const { items } = await ok(`GET /restaurants/${restaurant.id}/slots?date=today`);
    assert.deepEqual(each(items, "seatsLeft"), [8]);
    assert.deepEqual(each(await find(`users/${diner.id}/bookings`), "status"), ["cancelled"]);
    assert.deepEqual(each(await find("users", { suspended: "true" }), "id"), [diner.id]);
    assert.equal(refusalOf(await signIn(office, diner)), "403 accountSuspended");

    await decide("users", diner, "restore");
    assert.equal((await call("GET /me", { as: diner })).status, 401);
    assert.equal((await signIn(office, diner)).status, 200);
});

test("points and vouchers are frozen, and lifting the suspension thaws them", async (t) => {
    const { given, decide, read, find, call, ok } = startOffice(t);
    const [diner, restaurant] = [given.user(), given.restaurant()];
    const as = restaurant.manager;
    given.points(diner, 520);
    const { code } = await ok("POST /vouchers/convert", { as: diner });
    const visit = given.booking(diner, given.slot(restaurant, "2027-01-08 11:00"));
    const redeem = () =>
        call("POST /manager/vouchers/redeem", { as, body: { code, restaurantId: restaurant.id } });

    await decide("users", diner, "suspend");
    await ok(`POST /manager/bookings/${visit.id}/complete`, { as });
    assert.equal((await read(`users/${diner.id}/points`)).balance, 20);
    assert.equal((await redeem()).body.code, "voucherFrozen");
    const shown = each(await find(`users/${diner.id}/vouchers`), "code");
    assert.deepEqual(shown, [`••••••••${code.slice(-4)}`]);

    assert.equal((await decide("users", diner, "restore")).pointsBalance, 120);
    assert.equal((await decide("users", diner, "restore")).pointsBalance, 120);
    assert.equal((await redeem()).body.status, "used");
});

test("a suspended manager's restaurant stops selling, but its confirmed tables stand", async (t) => {
    const { given, decide, attempt, call, ok } = startOffice(t);
    const [diner, restaurant] = [given.user(), given.restaurant({ instantBooking: false })];
    const slot = given.slot(restaurant, "2027-01-08 19:00");
    given.booking(diner, slot);
    given.booking(diner, given.slot(restaurant, "2027-01-09 19:00"), { status: "requested" });

    await decide("users", restaurant.manager, "suspend");
    const bookings = (await ok("GET /bookings", { as: diner })).items;
    assert.deepEqual(each(bookings, "status"), ["declined", "confirmed"]);
    const news = (await ok("GET /notifications", { as: diner })).items;
    assert.deepEqual(each(news, "kind"), ["declined"]);
    const body = { slotId: slot.id, partySize: 2 };
    assert.equal(
        refusalOf(await call("POST /bookings", { as: given.user(), body })),
        "422 notLive",
    );
    const early = await attempt("restaurants", restaurant, "unhide");
    assert.equal(refusalOf(early), "422 managerNotApproved");
});

test("restoring a manager brings back only what the suspension hid", async (t) => {
    const { given, decide, ok } = startOffice(t);
    const manager = given.user({ role: "manager" });
    const [fine, before, during] = [1, 2, 3].map(() => given.restaurant({ manager }));

    await decide("restaurants", before, "hide");
    await decide("users", manager, "suspend");
    await decide("restaurants", during, "hide", "Closed down.");
    assert.deepEqual((await ok("GET /restaurants")).items, []);

    await decide("users", manager, "restore");
    assert.deepEqual(each((await ok("GET /restaurants")).items, "id"), [fine.id]);
});

test("a suspended applicant leaves the queue until restored", async (t) => {
    const { given, decide, find } = startOffice(t);
    const reporter = given.user({ role: "reporter", roleStatus: "pending" });
    await decide("users", reporter, "suspend");
    assert.deepEqual(await find("queue"), []);
    await decide("users", reporter, "restore");
    assert.deepEqual(each(await find("queue"), "id"), [reporter.id]);
});

test("one admin always remains: none suspends themselves, nor two each other", async (t) => {
    const { given, admin, attempt, call } = startOffice(t);
    assert.equal(refusalOf(await attempt("users", admin, "suspend")), "422 ownAccount");

    const other = given.user({ role: "admin" });
    const answers = await Promise.all([
        attempt("users", other, "suspend", "First."),
        call(`POST /admin/users/${admin.id}/suspend`, { as: other, body: { reason: "Second." } }),
    ]);
    assert.equal(answers.filter(({ status }) => status === 200).length, 1);
});
