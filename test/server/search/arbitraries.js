// Small worlds, in which filters often match and edges often meet.
import { BUDGET_BANDS } from "@soraseki/domain/budget.js";
import { SORTS } from "@soraseki/domain/search.js";
import { addDays, DAY, MINUTE, timeOf } from "@soraseki/domain/time.js";
import * as fc from "fast-check";
import { TOKYO_STATION } from "../../support/givens.js";
import { at } from "../../support/time.js";

const FIRST_DAY = "2027-01-08";
const START = at(`${FIRST_DAY} 00:00`);

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const sometimes = (fields, weight = 1) =>
    fc.oneof({ arbitrary: fc.constant({}), weight: 5 }, { arbitrary: fields, weight });
const merged = (...parts) => fc.tuple(...parts).map((each) => Object.assign({}, ...each));

// Mostly on the half hour, and otherwise just beside it or anywhere.
const minutesUpTo = (days) =>
    fc
        .tuple(between(0, days * 48 - 1), fc.constantFrom(0, 0, 0, 1, 15, 29))
        .map(([halfHours, minutes]) => halfHours * 30 + minutes);

const moment = minutesUpTo(2).map((minutes) => START + minutes * MINUTE);
const time = minutesUpTo(1).map(timeOf);
const date = between(-1, 2).map((days) => addDays(FIRST_DAY, days));

export const clockTime = fc
    .tuple(moment, fc.constantFrom(0, 0, 0, 1, 59_999, -DAY, -90 * DAY))
    .map(([instant, shift]) => instant + shift);

// Some in one building, most within a walk, and a few in other cities.
const point = fc
    .tuple(
        between(-9999, 9999),
        between(-9999, 9999),
        fc.constantFrom(0, 0.1, 0.3, 1, 1, 1, 1, 1, 4, 4, 20, 200),
    )
    .map(([north, east, scale]) => ({
        lat: TOKYO_STATION.lat + north * scale * 1.01e-6,
        lng: TOKYO_STATION.lng + east * scale * 1.27e-6,
    }));

export const view = fc
    .tuple(point, fc.constantFrom(0.0005, 0.004, 0.01, 0.05, 0.4, 3, 40))
    .map(([{ lat, lng }, tall]) => ({
        north: lat + tall,
        south: lat - tall,
        east: lng + tall / 2,
        west: lng - tall / 2,
    }));

const WORDS = [
    "焼肉",
    "鮨",
    "まる",
    "マルヤマ",
    "ﾗｰﾒﾝ",
    "Bar",
    "a",
    "100%",
    '"*',
    "𠮷田",
    "市ヶ谷",
    "Tori Kaze",
    "tori-kaze",
    "torikaze",
    "rikaze",
];
const word = fc.constantFrom(...WORDS);
const text = (separator) =>
    fc.array(word, { minLength: 1, maxLength: 2 }).map((words) => words.join(separator));

const genres = fc.subarray(["izakaya", "sushi", "ramen", "yakiniku", "bar"], {
    minLength: 1,
    maxLength: 3,
});
const budget = fc.constantFrom(...BUDGET_BANDS);
const status = fc.constantFrom(...Array(9).fill("live"), "draft", "pending", "hidden");

const bookingMode = between(0, 3).map((mode) => ({
    onlineBooking: Number(mode > 0),
    instantBooking: Number(mode > 1),
}));

const period = fc.record({ weekday: fc.constantFrom(4, 5, 5, 6, 6, 0), opens: time, closes: time });

const slot = fc.record({
    start: moment,
    seatsTotal: between(1, 12),
    stopped: fc.constantFrom(0, 0, 0, 0, 1),
});

export const profile = merged(
    point,
    bookingMode,
    fc.record({
        name: text(""),
        nameLatin: fc.option(word),
        address: word,
        genres,
        budgetBand: budget,
        status,
        trending: fc.boolean(),
        publishedAt: between(1, 20),
    }),
);

export const restaurant = merged(
    profile,
    fc.record({
        hours: fc.uniqueArray(period, { selector: ({ weekday, opens }) => weekday + opens }),
        closedDates: fc.uniqueArray(date, { maxLength: 1 }),
        courses: fc.array(fc.record({ name: word }), { maxLength: 1 }),
        coupons: fc.array(
            fc.record({ validTo: date, active: fc.boolean(), hidden: fc.boolean() }),
            {
                maxLength: 2,
            },
        ),
        slots: fc.uniqueArray(slot, { selector: ({ start }) => start, maxLength: 24, size: "max" }),
    }),
);

const statement = (sql, values = fc.constant({})) => fc.record({ sql: fc.constant(sql), values });
const profileChange = (columns, values) =>
    statement(`UPDATE restaurants SET ${columns} WHERE id = :id`, values);
const ITS = "WHERE restaurantId = :id";

// Something that a writer does to the restaurant `:id`.
export const edit = fc.oneof(
    profileChange("status = :status", fc.record({ status })),
    profileChange("status = 'hidden'"),
    profileChange("lat = :lat, lng = :lng", point),
    profileChange("name = :name, trending = NOT trending", fc.record({ name: text("") })),
    profileChange("genres = :genres", fc.record({ genres: genres.map(JSON.stringify) })),
    profileChange("budgetBand = :budget", fc.record({ budget })),
    profileChange("onlineBooking = :onlineBooking, instantBooking = :instantBooking", bookingMode),
    statement(
        "INSERT OR REPLACE INTO openingHours VALUES (:id, :weekday, :opens, :closes)",
        period,
    ),
    statement(`UPDATE openingHours SET closes = :time ${ITS}`, fc.record({ time })),
    statement(`DELETE FROM openingHours ${ITS} AND weekday = 5`),
    statement("INSERT OR IGNORE INTO closedDates VALUES (:id, :date)", fc.record({ date })),
    statement(`DELETE FROM closedDates ${ITS}`),
    statement(`UPDATE courses SET name = :word ${ITS}`, fc.record({ word })),
    statement(`DELETE FROM courses ${ITS}`),
    statement(`UPDATE slots SET seatsTotal = max(seatsTotal / 2, seatsTaken) ${ITS}`),
    statement(`UPDATE slots SET seatsTotal = seatsTotal + 3 ${ITS}`),
    statement(`UPDATE slots SET stopped = NOT stopped ${ITS} AND id % 2`),
    statement(`DELETE FROM slots ${ITS} AND id % 3 AND id NOT IN (SELECT slotId FROM bookings)`),
);

const toggles = ["onlineBooking", "instant", "openNow", "trending"].map((name) =>
    sometimes(fc.constant({ [name]: true })),
);

export const visit = merged(
    fc.record({ date: fc.oneof(fc.constant("today"), date) }),
    sometimes(fc.record({ time }), 4),
    sometimes(fc.record({ party: between(1, 10) }), 15),
);

export const filters = merged(
    ...toggles,
    sometimes(fc.record({ q: text(" ") }), 2),
    sometimes(fc.record({ genres })),
    sometimes(fc.record({ budget })),
    sometimes(fc.record({ tz: fc.constantFrom("America/New_York", "Asia/Kathmandu", "UTC") }), 2),
    sometimes(visit, 6),
);

export const search = merged(
    filters,
    sometimes(merged(point, fc.record({ radius: fc.constantFrom(0.5, 1, 3, 5, 50) })), 8),
    sometimes(view),
    fc.record({ sort: fc.constantFrom(...SORTS) }),
);
