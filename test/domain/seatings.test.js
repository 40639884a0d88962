import assert from "node:assert/strict";
import { test } from "node:test";
import { groupByMeal } from "@soraseki/domain/meals.js";
import { daysForParty, nearestThatFit } from "@soraseki/domain/seatings.js";
import { isoAt } from "../support/time.js";

const slotAt = (dayAndTime, seatsLeft = 4) => ({
    id: dayAndTime,
    start: isoAt(`2027-01-${dayAndTime}`),
    seatsLeft,
});

const ids = (slots) => slots.map(({ id }) => id);

test("the rest of last night is not mixed with tonight's late slots", () => {
    const slots = ["09 01:00", "09 07:00", "09 12:00", "09 18:00", "09 23:30", "10 00:30"].map(
        (time) => slotAt(time),
    );
    assert.deepEqual(
        groupByMeal(slots).map((group) => [group.meal, ...ids(group.slots)]),
        [
            ["lateNight", "09 01:00"],
            ["breakfast", "09 07:00"],
            ["lunch", "09 12:00"],
            ["dinner", "09 18:00", "09 23:30"],
            ["lateNight", "10 00:30"],
        ],
    );
});

test("the nearest times skip those too small, and come in order of time", () => {
    const slots = [
        slotAt("08 12:00"),
        slotAt("08 17:30"),
        slotAt("08 18:30", 3),
        slotAt("08 19:30"),
        slotAt("08 21:00"),
    ];
    const wanted = { start: isoAt("2027-01-08 19:00"), partySize: 4 };
    assert.deepEqual(ids(nearestThatFit(slots, wanted, 2)), ["08 17:30", "08 19:30"]);
});

test("a day is full for a party too large, and today stays open while last night has room", () => {
    const days = [
        { date: "2027-01-08", status: "open", largestParty: 4 },
        { date: "2027-01-09", status: "closed", largestParty: 0 },
        { date: "2027-01-10", status: "open", largestParty: 4 },
    ];
    const statuses = (partySize) =>
        daysForParty(days, "2027-01-09", partySize).map(({ status }) => status);
    assert.deepEqual(statuses(4), ["open", "open"]);
    assert.deepEqual(statuses(5), ["closed", "full"]);
});
