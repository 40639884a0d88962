import assert from "node:assert/strict";
import { test } from "node:test";
import { everyDay } from "@soraseki/dev/demo/records.js";
import { startApi } from "../../support/api.js";

const setUp = (t) => {
    const api = startApi(t);
    const restaurant = api.given.restaurant({ hours: everyDay("17:00", "02:00") });
    const route = `PUT /manager/restaurants/${restaurant.id}/hours`;
    const save = async (body) => (await api.call(route, { as: restaurant.manager, body })).body;
    return { api, restaurant, save };
};

const period = (weekday, opens, closes) => ({ weekday, opens, closes });

test("closing times are read as Japanese signs write them", async (t) => {
    const { save } = setUp(t);
    const typed = ["26:00", "翌2:00", "２：００"].map((closes, day) => period(day, "18時", closes));
    assert.deepEqual(
        (await save({ hours: typed })).hours,
        [0, 1, 2].map((day) => period(day, "18:00", "02:00")),
    );
    assert.match((await save({ hours: [period(5, "25:00", "28:00")] })).message, /the next day/);
});

test("periods that overlap are refused by name, and those that touch are not", async (t) => {
    const { save } = setUp(t);
    for (const hours of [
        [period(1, "11:30", "14:00"), period(1, "13:00", "23:00")],
        [period(1, "11:30", "14:00"), period(1, "11:30", "14:00")],
        [period(6, "18:00", "02:00"), period(0, "01:00", "04:00")],
        [period(2, "09:00", "09:00"), period(3, "08:59", "12:00")],
    ]) {
        const [{ opens, closes }] = hours;
        assert.equal(
            (await save({ hours })).fields["hours.1.opens"],
            `Overlaps ${opens}–${closes}`,
        );
    }
    for (const hours of [
        [period(1, "11:30", "14:00"), period(1, "14:00", "23:00")],
        everyDay("00:00", "00:00"),
    ]) {
        assert.deepEqual((await save({ hours })).hours, hours);
    }
});

test("a live restaurant keeps hours, and closed dates stay unless they are sent", async (t) => {
    const { save } = setUp(t);
    const hours = everyDay("17:00", "23:00");
    await save({ hours, closedDates: ["2027/1/20", "2027-01-20"] });
    assert.equal((await save({ hours: [], closedDates: [] })).code, "hoursNeeded");
    assert.deepEqual((await save({ hours })).closedDates, ["2027-01-20"]);
    assert.deepEqual((await save({ hours, closedDates: [] })).closedDates, []);
});

test("shorter hours and a closed date stop sales, list bookings and cancel none", async (t) => {
    const { api, restaurant, save } = setUp(t);
    const [kept, ...cutOff] = ["2027-01-09 19:00", "2027-01-10 00:30", "2027-01-11 19:00"].map(
        (time) => api.given.booking(api.given.user(), api.given.slot(restaurant, time)),
    );
    const { affectedBookings } = await save({
        hours: everyDay("17:00", "23:00"),
        closedDates: ["2027-01-11"],
    });
    assert.deepEqual(
        affectedBookings.map(({ id, status }) => [id, status]),
        cutOff.map(({ id }) => [id, "confirmed"]),
    );
    const onSale = async (date) => {
        const { items } = await api.ok(`GET /restaurants/${restaurant.id}/slots?date=${date}`);
        return items.map(({ id }) => Number(id));
    };
    assert.deepEqual(await onSale("2027-01-09"), [kept.slotId]);
    assert.deepEqual(await onSale("2027-01-11"), []);
});
