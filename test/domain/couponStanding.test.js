import assert from "node:assert/strict";
import { test } from "node:test";
import { couponStanding } from "@soraseki/domain/couponStanding.js";
import { at, isoAt } from "../support/time.js";

const plain = { active: true, validFrom: "2027-11-01", validTo: "2027-11-30" };
const mustMention = { ...plain, mustMentionAtBooking: true };

const attached = (status, now) =>
    couponStanding(
        mustMention,
        { status, start: isoAt("2027-11-10 19:00"), answerBy: isoAt("2027-11-10 19:00") },
        at(now),
    );

test("a coupon is usable from its first midnight in Japan through 23:59 of its last day", () => {
    const times = ["2027-10-31 23:59", "2027-11-01 00:00", "2027-11-30 23:59", "2027-12-01 00:00"];
    assert.deepEqual(
        times.map((time) => couponStanding(plain, undefined, at(time))),
        ["notYet", "usable", "usable", "expired"],
    );
});

test("a must-mention coupon passes only with a booking that stands", () => {
    const now = "2027-11-10 18:00";
    assert.equal(couponStanding(mustMention, undefined, at(now)), "mustAttach");
    assert.deepEqual(
        ["confirmed", "requested", "cancelled", "declined"].map((status) => attached(status, now)),
        ["usable", "awaitingAnswer", "cancelled", "declined"],
    );
});

test("an overdue request counts as declined before the phone hears of it", () => {
    assert.equal(attached("requested", "2027-11-10 19:00"), "declined");
});

test("an attached coupon lasts the night of the visit, and no longer", () => {
    assert.equal(attached("completed", "2027-11-11 01:00"), "usable");
    assert.equal(attached("noShow", "2027-11-10 20:00"), "visitOver");
    assert.equal(attached("confirmed", "2027-11-11 11:00"), "visitOver");
});
