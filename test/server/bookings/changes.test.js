import assert from "node:assert/strict";
import { test } from "node:test";
import * as accounts from "@soraseki/server/features/bookings/accountActions.js";
import { at, isoAt } from "../../support/time.js";
import { BY_REQUEST, each, refusalOf, startTable } from "./table.js";

test("requests hold no seats, and one that no longer fits stays open", async (t) => {
    const { book, given, manage, reread, seatsTaken } = startTable(t, { ...BY_REQUEST, seats: 4 });
    const first = await book({ as: given.user(), partySize: 3 });
    const second = await book({ partySize: 3 });
    assert.equal(seatsTaken(), 0);

    assert.equal((await manage("confirm", first)).body.status, "confirmed");
    assert.equal(refusalOf(await manage("confirm", second)), "409 notEnoughSeats");
    assert.deepEqual([(await reread(second)).status, seatsTaken()], ["requested", 3]);
});

test("a request made at 17:00 for 19:00 is declined at 19:00, before any job runs", async (t) => {
    const table = startTable(t, { ...BY_REQUEST, now: "2027-01-08 17:00" });
    const { book, clock, diner, manage, manager, ok, reread, restaurant } = table;
    const request = await book();
    assert.equal(request.answerBy, isoAt("2027-01-08 19:00"));

    clock.set(request.answerBy);
    const { status, endedBy } = await reread(request);
    assert.deepEqual([status, endedBy], ["declined", "noAnswer"]);
    assert.match((await manage("confirm", request)).body.message, /not answered in time/);
    assert.deepEqual((await ok("GET /bookings?when=upcoming", { as: diner })).items, []);
    const waiting = await ok(`GET /manager/restaurants/${restaurant.id}/requests`, { as: manager });
    assert.deepEqual([waiting.items, waiting.total], [[], 0]);
});

test("a request unanswered for 24 hours is declined, and both sides hear once", async (t) => {
    const table = startTable(t, { ...BY_REQUEST, start: "2027-01-20 19:00" });
    const { book, diner, inbox, manager, travelTo } = table;
    await book();
    await travelTo("2027-01-09 11:59");
    assert.deepEqual(each(await inbox(), "kind"), ["requested"]);

    await travelTo("2027-01-09 12:00");
    await travelTo("2027-01-10 12:00");
    for (const side of [diner, manager]) {
        assert.deepEqual(each(await inbox(side), "kind"), ["declined", "requested"]);
    }
});

test("a request cannot be confirmed for a date that has since been closed", async (t) => {
    const { book, db, manage, restaurant } = startTable(t, BY_REQUEST);
    const request = await book();
    db.prepare("INSERT INTO closedDates VALUES (?, '2027-01-08')").run(restaurant.id);
    assert.equal(refusalOf(await manage("confirm", request)), "422 closedThen");
    assert.equal((await manage("decline", request)).body.status, "declined");
});

test("cancelling twice exactly two hours before frees the seats once", async (t) => {
    const { book, cancel, clock, given, seatsTaken } = startTable(t);
    const other = given.user();
    const [four, two] = [await book({ partySize: 4 }), await book({ as: other })];

    clock.set(at("2027-01-08 17:00"));
    assert.deepEqual(each(await Promise.all([cancel(four), cancel(four)]), "status"), [200, 200]);
    clock.set(at("2027-01-08 17:00") + 1);
    assert.equal(refusalOf(await cancel(two, other)), "422 tooLateToCancel");
    assert.equal(seatsTaken(), 2);
});

test("a request can be withdrawn until it is answered", async (t) => {
    const { book, cancel, manage } = startTable(t, { ...BY_REQUEST, now: "2027-01-08 18:20" });
    const request = await book();
    assert.equal((await cancel(request)).body.endedBy, "diner");
    assert.equal(refusalOf(await manage("confirm", request)), "422 wrongStatus");
});

test("a restaurant cancels with a reason, which the diner is told", async (t) => {
    const { book, inbox, manage, reread, seatsTaken } = startTable(t, { now: "2027-01-08 18:20" });
    const booking = await book();
    const { body } = await manage("cancel", booking, { reason: " " });
    assert.deepEqual(body.fields, { reason: "Required" });

    await manage("cancel", booking, { reason: "A pipe burst" });
    const { endedBy, reason } = await reread(booking);
    assert.deepEqual([endedBy, reason, seatsTaken()], ["restaurant", "A pipe burst", 0]);
    assert.match((await inbox())[0].body, /Reason: A pipe burst/);
});

test("a visit is marked only once it has started, and a no-show earns nothing", async (t) => {
    const { book, clock, diner, manage, ok, seatsTaken } = startTable(t);
    const booking = await book();
    for (const mark of ["complete", "no-show"]) {
        assert.equal(refusalOf(await manage(mark, booking)), "422 notStarted");
    }
    clock.set(booking.start);
    assert.equal((await manage("no-show", booking)).body.status, "noShow");
    assert.equal(refusalOf(await manage("complete", booking)), "422 wrongStatus");
    assert.deepEqual([(await ok("GET /me", { as: diner })).pointsBalance, seatsTaken()], [0, 2]);
});

test("visits completed twice at once are credited once, and a manager's own never", async (t) => {
    const { book, clock, db, diner, given, manage, manager, ok, restaurant } = startTable(t);
    const slotId = given.slot(restaurant, "2027-01-08 13:00").id;
    const visits = [
        await book({ partySize: 4 }),
        await book({ slotId }),
        await book({ as: manager }),
    ];

    clock.set(at("2027-01-08 21:00"));
    await Promise.all([...visits, ...visits].map((visit) => manage("complete", visit)));
    assert.equal((await ok("GET /me", { as: diner })).pointsBalance, 300);
    const entries = db.prepare("SELECT delta FROM pointEntries ORDER BY delta").pluck().all();
    assert.deepEqual(entries, [100, 200]);
});

test("a booking at a hidden restaurant can still be seen, called and cancelled", async (t) => {
    const { book, cancel, db, reread } = startTable(t);
    const booking = await book();
    db.exec("UPDATE restaurants SET status = 'hidden'");
    assert.equal((await reread(booking)).restaurant.phone, "+81312345678");
    assert.equal((await cancel(booking)).body.status, "cancelled");
});

test("a suspended account's seats are freed, and its points wait for its return", async (t) => {
    const table = startTable(t);
    const { book, db, diner, given, inbox, manage, manager, ok, restaurant, seatsTaken } = table;
    const begun = given.booking(diner, given.slot(restaurant, "2027-01-08 11:30"));
    const balance = async () => (await ok("GET /me", { as: diner })).pointsBalance;
    const setSuspension = db.prepare("UPDATE users SET suspendedAt = ? WHERE id = ?");
    await book();

    setSuspension.run(1, diner.id);
    assert.deepEqual([accounts.cancelBookingsOfUser(table, diner), seatsTaken()], [1, 0]);
    assert.match((await inbox(manager))[0].body, /account is no longer active/);
    await manage("complete", begun);

    setSuspension.run(null, diner.id);
    assert.equal(await balance(), 0);
    accounts.creditWithheldPoints(table, diner);
    accounts.creditWithheldPoints(table, diner);
    assert.equal(await balance(), 100);
});

test("diners are told when their restaurant leaves", async (t) => {
    const table = startTable(t, BY_REQUEST);
    const request = await table.book();
    accounts.cancelBookingsOfRestaurant(table, table.restaurant);
    assert.equal((await table.reread(request)).endedBy, "restaurantClosed");
    assert.match((await table.inbox())[0].body, /has left Soraseki/);
});

test("erasing a diner's traces removes their notes and queued messages", async (t) => {
    const table = startTable(t);
    const booking = await table.book({ note: "Peanut allergy" });
    accounts.eraseBookingTraces(table, table.diner);
    await table.travelTo("2027-01-08 12:01");
    assert.equal((await table.reread(booking)).note, "");
    assert.deepEqual(each(table.mail.sent, "to"), [table.manager.email]);
});
