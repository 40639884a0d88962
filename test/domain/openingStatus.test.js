import assert from "node:assert/strict";
import { test } from "node:test";
import { everyDay } from "@soraseki/dev/demo/records.js";
import { isOpenAt } from "@soraseki/domain/hours.js";
import { openingStatus } from "@soraseki/domain/openingStatus.js";
import { HOUR, japanInstant, timeOf } from "@soraseki/domain/time.js";
import * as fc from "fast-check";
import { at } from "../support/time.js";

test("a closed date puts off the next opening, but not the tail of the night before", () => {
    const schedule = { hours: everyDay("18:00", "02:00"), closedDates: ["2027-12-31"] };
    assert.deepEqual(openingStatus(schedule, at("2027-12-31 00:30")), {
        isOpen: true,
        change: { date: "2027-12-31", time: "02:00" },
    });
    assert.deepEqual(openingStatus(schedule, at("2027-12-31 02:00")), {
        isOpen: false,
        change: { date: "2028-01-01", time: "18:00" },
    });
});

test("a restaurant that never closes has no closing time", () => {
    const status = openingStatus({ hours: everyDay("05:00", "05:00") }, at("2027-01-08 04:00"));
    assert.deepEqual(status, { isOpen: true, change: null });
});

test("the status agrees with Open now at every hour up to its change, and no further", () => {
    const time = fc.nat(23).map((hour) => timeOf(hour * 60));
    const periods = fc.array(fc.record({ weekday: fc.nat(6), opens: time, closes: time }));
    const agrees = (hours, hoursIn) => {
        const schedule = { hours, closedDates: ["2027-01-10"] };
        const now = at("2027-01-08 00:00") + hoursIn * HOUR;
        const { isOpen, change } = openingStatus(schedule, now);
        const until = change ? japanInstant(change.date, change.time) : now + 24 * HOUR;
        for (let instant = now; instant < until; instant += HOUR) {
            assert.equal(isOpenAt(schedule, instant), isOpen);
        }
        assert.equal(isOpenAt(schedule, until), change ? !isOpen : isOpen);
    };
    fc.assert(fc.property(periods, fc.nat(7 * 24), agrees), { seed: 1, numRuns: 300 });
});
