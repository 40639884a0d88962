import assert from "node:assert/strict";
import { test } from "node:test";
import { everyDay } from "@soraseki/dev/demo/records.js";
import { isOpenAt } from "@soraseki/domain/hours.js";
import { at } from "../support/time.js";

const openAt = (schedule, ...times) => times.map((time) => isOpenAt(schedule, at(time)));

test("Saturday's late hours run into Sunday, and closing is exclusive", () => {
    const hours = [{ weekday: 6, opens: "18:00", closes: "02:00" }];
    assert.deepEqual(
        openAt(
            { hours },
            "2027-01-09 01:00",
            "2027-01-09 18:00",
            "2027-01-10 01:00",
            "2027-01-10 02:00",
        ),
        [false, true, true, false],
    );
});

test("a day may have several periods, and equal times mean 24 hours", () => {
    const hours = [...everyDay("11:30", "14:00"), ...everyDay("17:00", "23:00")];
    assert.deepEqual(openAt({ hours }, "2027-01-08 15:00", "2027-01-08 17:00"), [false, true]);
    assert.deepEqual(openAt({ hours: everyDay("09:00", "09:00") }, "2027-01-08 08:59"), [true]);
});

test("a closed date closes its own night, not the tail of the night before", () => {
    const schedule = { hours: everyDay("18:00", "02:00"), closedDates: ["2026-12-31"] };
    assert.deepEqual(openAt(schedule, "2026-12-31 00:30", "2027-01-01 00:30"), [true, false]);
});

test("hours are read on the wall clock of the given zone", () => {
    const schedule = { hours: everyDay("18:00", "23:00") };
    assert.equal(isOpenAt(schedule, at("2027-01-08 12:00"), "America/New_York"), true);
    assert.equal(isOpenAt(schedule, at("2027-01-08 12:00"), "Asia/Tokyo"), false);
});
