import assert from "node:assert/strict";
import { test } from "node:test";
import {
    BOOKING_CHANGES,
    BOOKING_STATUSES,
    isUpcoming,
    whyNotAllowed,
} from "@soraseki/domain/bookingStatus.js";
import { reminderTime } from "@soraseki/domain/bookingTerms.js";
import { at, isoAt } from "../support/time.js";

// In ISO 8601, as the app holds it.
const start = isoAt("2027-01-08 19:00");
const bookingIn = (status) => ({ status, start, answerBy: start });

const reachable = (status, time) => {
    const allowed = Object.entries(BOOKING_CHANGES).filter(
        ([change]) => !whyNotAllowed(change, bookingIn(status), at(`2027-01-08 ${time}`)),
    );
    return [...new Set(allowed.map(([, { to }]) => to))].sort();
};

test("a booking moves only forwards, and four statuses are final", () => {
    assert.deepEqual(reachable("requested", "18:59"), ["cancelled", "confirmed", "declined"]);
    assert.deepEqual(reachable("requested", "19:00"), []);
    assert.deepEqual(reachable("confirmed", "18:59"), ["cancelled"]);
    assert.deepEqual(reachable("confirmed", "19:00"), ["cancelled", "completed", "noShow"]);

    const isFinal = (status) => ["12:00", "20:00"].every((time) => !reachable(status, time).length);
    assert.deepEqual(BOOKING_STATUSES.filter(isFinal), [
        "declined",
        "cancelled",
        "completed",
        "noShow",
    ]);
});

test("a table stays upcoming through the meal, and a request until its deadline", () => {
    assert.equal(isUpcoming(bookingIn("confirmed"), at("2027-01-08 21:59")), true);
    assert.equal(isUpcoming(bookingIn("confirmed"), at("2027-01-08 22:00")), false);
    assert.equal(isUpcoming(bookingIn("requested"), at("2027-01-08 19:00")), false);
});

test("a reminder is set until exactly three hours before", () => {
    assert.equal(reminderTime(start, at("2027-01-08 16:00")), at("2027-01-08 16:00"));
    assert.equal(reminderTime(start, at("2027-01-08 16:01")), null);
});
