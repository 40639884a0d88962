import assert from "node:assert/strict";
import { test } from "node:test";
import { addBooking, everyDay } from "@soraseki/dev/demo/records.js";
import { openDataFolder } from "@soraseki/server/dataFolder.js";
import { BOOK_NOW, startSearching } from "./searching.js";

const LUNCH_AND_DINNER = [...everyDay("11:30", "14:00"), ...everyDay("17:00", "23:00")];

const withSlots = ({ given }, starts, fields) => {
    const restaurant = given.restaurant(fields);
    return starts.map((start) => given.slot(restaurant, start));
};

test("today runs on past midnight, and after midnight takes in both nights", async (t) => {
    const api = startSearching(t, { now: "2027-01-08 23:40" });
    withSlots(
        api,
        ["00:30", "01:00", "12:00", "18:00"].map((time) => `2027-01-09 ${time}`),
    );
    assert.deepEqual(await api.times(BOOK_NOW), ["00:30", "01:00"]);

    api.setClock("2027-01-09 00:20");
    assert.deepEqual(await api.times(BOOK_NOW), ["01:00", "12:00", "18:00"]);
    assert.deepEqual(await api.times({ date: "2027-01-09" }), ["01:00", "12:00", "18:00"]);
});

test("a time is offered from 30 minutes to 90 days ahead", async (t) => {
    const api = startSearching(t, { now: "2027-01-08 19:10" });
    withSlots(api, [
        "2027-01-08 19:30",
        "2027-01-08 19:40",
        "2027-04-08 19:10",
        "2027-04-08 19:11",
    ]);
    assert.deepEqual(await api.times(BOOK_NOW), ["19:40"]);
    assert.deepEqual(await api.times({ date: "2027-04-08" }), ["19:10"]);
    assert.deepEqual(await api.names({ date: "2027-01-07" }), []);
});

test("Book now needs instant booking, today, and seats for the party", async (t) => {
    const api = startSearching(t);
    withSlots(api, ["2027-01-08 19:00"], { name: "Instant" });
    withSlots(api, ["2027-01-08 19:00"], { name: "On request", instantBooking: false });
    withSlots(api, ["2027-01-09 19:00"], { name: "Tomorrow" });
    withSlots(api, ["2027-01-08 19:00"], { name: "Phone only", onlineBooking: false });

    assert.deepEqual(await api.names({ ...BOOK_NOW, party: 8 }), ["Instant"]);
    assert.deepEqual(await api.names({ ...BOOK_NOW, party: 9 }), []);
    assert.equal((await api.search({ party: 9 })).total, 4);
});

test("a time narrows to an hour either side, and a card offers the nearest three", async (t) => {
    const api = startSearching(t);
    const starts = [
        "12:59",
        "13:00",
        "15:00",
        "15:01",
        "18:00",
        "18:30",
        "19:00",
        "19:30",
        "20:00",
    ];
    withSlots(
        api,
        starts.map((time) => `2027-01-08 ${time}`),
    );

    assert.deepEqual(await api.times({ date: "today" }), ["12:59", "13:00", "15:00"]);
    assert.deepEqual(await api.times({ date: "today", time: "14:00" }), ["13:00", "15:00"]);
    assert.deepEqual(await api.times({ time: "19:00" }), ["18:30", "19:00", "19:30"]);
    assert.deepEqual(await api.names({ time: "21:01" }), []);
});

test("a phone-only restaurant matches a date by its hours, unless a booking toggle is on", async (t) => {
    const { given, search, setClock } = startSearching(t);
    given.restaurant({
        onlineBooking: false,
        hours: LUNCH_AND_DINNER,
        closedDates: ["2027-01-09"],
    });
    const matches = async (query) => (await search({ date: "today", ...query })).total === 1;

    assert.equal(await matches({}), true);
    assert.equal(await matches({ time: "19:00" }), true);
    assert.equal(await matches({ time: "15:00" }), false);
    assert.equal(await matches({ date: "2027-01-09" }), false);
    assert.equal(await matches({ onlineBooking: true }), false);
    assert.equal(await matches({ instant: true }), false);
    setClock("2027-01-08 23:00");
    assert.equal(await matches({}), false);
});

test("Open now follows periods past midnight and between sittings, in the phone's zone", async (t) => {
    const { given, names, setClock } = startSearching(t);
    given.restaurant({ name: "Split", hours: LUNCH_AND_DINNER });
    given.restaurant({
        name: "Saturday",
        hours: [{ weekday: 6, opens: "18:00", closes: "02:00" }],
    });
    given.restaurant({ name: "Monday", hours: [{ weekday: 1, opens: "09:00", closes: "09:00" }] });
    const openAt = (time, tz = "") => {
        setClock(time);
        return names({ openNow: true, tz });
    };

    assert.deepEqual(await openAt("2027-01-10 01:00"), ["Saturday"]);
    assert.deepEqual(await openAt("2027-01-09 01:00"), []);
    assert.deepEqual(await openAt("2027-01-10 02:00"), []);
    assert.deepEqual(await openAt("2027-01-08 15:00"), []);
    assert.deepEqual(await openAt("2027-01-08 17:00"), ["Split"]);
    assert.deepEqual(await openAt("2027-01-12 08:59"), ["Monday"]);
    assert.deepEqual(await openAt("2027-01-12 09:00"), []);
    assert.deepEqual(await openAt("2027-01-10 15:00", "America/New_York"), ["Saturday"]);
});

test("a closed date closes that night, but not the tail of the night before", async (t) => {
    const api = startSearching(t, { now: "2026-12-31 00:00" });
    withSlots(api, ["2026-12-31 00:30", "2027-01-01 00:30"], {
        hours: everyDay("18:00", "02:00"),
        closedDates: ["2026-12-31"],
    });
    assert.deepEqual(await api.times({ ...BOOK_NOW, openNow: true }), ["00:30"]);

    api.setClock("2027-01-01 00:00");
    assert.deepEqual(await api.names(BOOK_NOW), []);
    api.setClock("2027-01-01 00:30");
    assert.deepEqual(await api.names({ openNow: true }), []);
});

test("seats that another connection takes or adds show in the very next search", async (t) => {
    const api = startSearching(t);
    const [slot] = withSlots(api, ["2027-01-08 19:00"]);
    assert.deepEqual(await api.times(BOOK_NOW), ["19:00"]);

    const { db } = openDataFolder(api.folder);
    addBooking({ db, clock: api.clock }, api.given.user(), slot, { partySize: 7 });
    assert.deepEqual(await api.names(BOOK_NOW), []);
    db.exec("UPDATE slots SET seatsTotal = 9");
    assert.deepEqual(await api.times(BOOK_NOW), ["19:00"]);
    db.close();
});
