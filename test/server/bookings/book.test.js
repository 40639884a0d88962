import assert from "node:assert/strict";
import { test } from "node:test";
import { at } from "../../support/time.js";
import { each, refusalOf, startTable } from "./table.js";

test("the last two seats are confirmed, and one more is full before it is a repeat", async (t) => {
    const { book, seatsTaken, tryBooking } = startTable(t, { seats: 2 });
    const booking = await book();
    assert.deepEqual([booking.status, booking.pointsToEarn, seatsTaken()], ["confirmed", 100, 2]);
    assert.match(booking.reference, /^[A-Z2-9]{3}-[A-Z2-9]{3}$/);

    const { status, body } = await tryBooking({ partySize: 1 });
    assert.deepEqual([status, body.message], [409, "That slot was just taken"]);
});

test("of ten parties of 2 for four seats two get in, and the database takes no more", async (t) => {
    const { diner, given, slot, tryBooking } = startTable(t, { seats: 4 });
    const tries = Array.from({ length: 10 }, () => tryBooking({ as: given.user() }));
    const statuses = each(await Promise.all(tries), "status").sort();
    assert.deepEqual(statuses, [201, 201, ...Array(8).fill(409)]);
    assert.throws(() => given.booking(diner, slot), { code: "SQLITE_CONSTRAINT_CHECK" });
});

test("a slot is bookable from 30 minutes to 90 days away", async (t) => {
    const { given, restaurant, tryBooking } = startTable(t, { now: "2027-01-08 19:10" });
    const tryAt = (time) => tryBooking({ slotId: given.slot(restaurant, time).id });
    assert.equal(refusalOf(await tryAt("2027-01-08 19:30")), "422 tooSoon");
    assert.equal((await tryAt("2027-01-08 19:40")).status, 201);
    assert.equal(refusalOf(await tryAt("2027-04-08 19:11")), "422 tooFarAhead");
    assert.equal((await tryAt("2027-04-08 19:10")).status, 201);
});

test("refusals other than seats have their own cause, never a 409", async (t) => {
    const { given, tryBooking } = startTable(t);
    const tryAt = (profile, time = "2027-02-01 00:30") =>
        tryBooking({ slotId: given.slot(given.restaurant(profile), time).id });
    const closed = { closedDates: ["2027-01-31"] };

    assert.equal(refusalOf(await tryAt({ status: "hidden" })), "422 notLive");
    assert.equal(refusalOf(await tryAt({ onlineBooking: false })), "422 phoneOnly");
    assert.equal(refusalOf(await tryAt(closed)), "422 notOnSale");
    assert.equal((await tryAt(closed, "2027-01-31 00:30")).status, 201);
    assert.equal(refusalOf(await tryBooking({ slotId: "999" })), "404 slotGone");
    assert.equal(refusalOf(await tryBooking({ as: null })), "401 signInNeeded");
    for (const partySize of [0, 1.5, 51, "many"]) {
        assert.equal(refusalOf(await tryBooking({ partySize })), "400 invalidInput");
    }
});

test("Retry after a lost reply gets the first answer, never 'just taken'", async (t) => {
    const { book, given, seatsTaken, tryBooking } = startTable(t, { seats: 2 });
    const headers = { "idempotency-key": "tap" };
    assert.equal((await tryBooking({ headers, partySize: 3 })).status, 409);

    const [first, doubleTap] = await Promise.all([book({ headers }), book({ headers })]);
    assert.deepEqual([doubleTap, await book({ headers }), seatsTaken()], [first, first, 2]);

    const otherBody = await tryBooking({ headers, partySize: 1 });
    assert.equal(refusalOf(otherBody), "422 idempotencyKeyReused");
    assert.equal(refusalOf(await tryBooking({ headers, as: given.user() })), "409 slotTaken");
});

test("a booking keeps its course, price and coupon as they were", async (t) => {
    const { book, db, given, reread, restaurant } = startTable(t);
    const ids = { courseId: given.course(restaurant).id, couponId: given.coupon(restaurant).id };
    const booking = await book(ids);
    db.exec("UPDATE courses SET priceYen = 9000; DELETE FROM coupons");

    const { course, coupon, courseId, couponId } = await reread(booking);
    assert.deepEqual([course.priceYen, coupon.title], [3800, "First drink free"]);
    assert.deepEqual({ courseId, couponId }, ids);
});

test("a course must be the restaurant's own, and fit the party", async (t) => {
    const { given, restaurant, tryBooking } = startTable(t);
    const foreign = given.course(given.restaurant());
    assert.equal(refusalOf(await tryBooking({ courseId: foreign.id })), "422 courseGone");

    const courseId = given.course(restaurant, { minParty: 2, maxParty: 4 }).id;
    for (const partySize of [1, 5]) {
        const { body } = await tryBooking({ courseId, partySize });
        assert.equal(body.message, "That course is for parties of 2 to 4.");
    }
    assert.equal((await tryBooking({ courseId, partySize: "４名" })).status, 201);
});

test("a coupon must be on offer there, and valid on the date of the visit", async (t) => {
    const { given, restaurant, tryBooking } = startTable(t, { start: "2027-01-31 23:59" });
    for (const { id } of [
        given.coupon(given.restaurant()),
        given.coupon(restaurant, { active: false }),
        given.coupon(restaurant, { hidden: true }),
    ]) {
        assert.equal(refusalOf(await tryBooking({ couponId: id })), "422 couponGone");
    }

    const { id } = given.coupon(restaurant, { validFrom: "2027-01-31", validTo: "2027-01-31" });
    const slotId = given.slot(restaurant, "2027-02-01 00:00").id;
    const tooLate = await tryBooking({ couponId: id, slotId });
    assert.equal(refusalOf(tooLate), "422 couponUnfit");
    assert.match(tooLate.body.message, /to 31 January 2027/);
    assert.equal((await tryBooking({ couponId: id })).status, 201);
});

test("a note is counted in code points", async (t) => {
    const { book, tryBooking } = startTable(t);
    const { body } = await tryBooking({ note: "𠮷".repeat(201) });
    assert.deepEqual(body.fields, { note: "Use at most 200 characters" });
    assert.equal((await book({ note: ` ${"𠮷".repeat(200)}\n` })).note, "𠮷".repeat(200));
});

test("a second booking within two hours is refused only at the same restaurant", async (t) => {
    const { book, cancel, given, restaurant, tryBooking } = startTable(t);
    const slotAt = (place, time) => ({ slotId: given.slot(place, `2027-01-08 ${time}`).id });
    const [first, near] = [await book(), slotAt(restaurant, "17:01")];

    assert.equal(refusalOf(await tryBooking(near)), "422 alreadyBookedHere");
    assert.equal((await tryBooking(slotAt(restaurant, "21:00"))).status, 201);
    assert.equal((await tryBooking(slotAt(given.restaurant(), "19:00"))).status, 201);
    await cancel(first);
    assert.equal((await tryBooking(near)).status, 201);
});

test("a diner holds at most 20 upcoming bookings", async (t) => {
    const { clock, diner, given, tryBooking } = startTable(t);
    const lunch = given.slot(given.restaurant(), "2027-01-08 13:00", 40);
    for (let held = 0; held < 20; held += 1) given.booking(diner, lunch);

    assert.match((await tryBooking()).body.message, /up to 20 upcoming bookings/);
    clock.set(at("2027-01-08 13:00"));
    assert.equal((await tryBooking()).status, 201);
});

test("an account suspended while its booking is on the way takes no seats", async (t) => {
    const { app, db, seatsTaken, tryBooking } = startTable(t);
    app.addHook("preHandler", async () => void db.exec("UPDATE users SET suspendedAt = 1"));
    assert.deepEqual([refusalOf(await tryBooking()), seatsTaken()], ["401 accountClosed", 0]);
});
