// Writes records straight into the tables, for demo data, tests and benchmarks. Unlike the API,
// it can make the past: visits already completed, coupons already expired.
import { timersFor } from "@soraseki/domain/bookingTerms.js";
import { pointsFor } from "@soraseki/domain/points.js";
import { diningDayOf } from "@soraseki/domain/time.js";
import { one } from "@soraseki/server/db/statements.js";
import { newReference } from "@soraseki/server/features/bookings/bookActions.js";

const stored = (value) => {
    if (typeof value === "boolean") return Number(value);
    return value && typeof value === "object" ? JSON.stringify(value) : (value ?? null);
};

const inserts = new Map();

export const insert = (db, table, record) => {
    const columns = Object.keys(record);
    const sql = `INSERT INTO ${table} ("${columns.join('", "')}")
        VALUES (${columns.map(() => "?")}) RETURNING *`;
    if (!inserts.has(sql)) inserts.set(sql, one(sql));
    return inserts.get(sql)(db, Object.values(record).map(stored));
};

export const everyDay = (opens, closes) =>
    Array.from({ length: 7 }, (_, weekday) => ({ weekday, opens, closes }));

export const addUser = ({ db, clock }, user) =>
    insert(db, "users", { role: "diner", roleStatus: "approved", createdAt: clock.now(), ...user });

export const addRestaurant = ({ db, clock }, { hours, closedDates = [], ...profile }) => {
    const status = profile.status ?? "live";
    const restaurant = insert(db, "restaurants", {
        status,
        createdAt: clock.now(),
        publishedAt: ["live", "hidden"].includes(status) ? clock.now() : null,
        ...profile,
    });
    const restaurantId = restaurant.id;
    for (const period of hours) insert(db, "openingHours", { restaurantId, ...period });
    for (const date of closedDates) insert(db, "closedDates", { restaurantId, date });
    return restaurant;
};

export const addSlot = ({ db }, restaurant, slot) =>
    insert(db, "slots", { restaurantId: restaurant.id, day: diningDayOf(slot.start), ...slot });

const bookingWith = one("SELECT id FROM bookings WHERE reference = ?");

const unusedReference = (db) => {
    const reference = newReference();
    return bookingWith(db, reference) ? unusedReference(db) : reference;
};

export const addBooking = ({ db, clock }, user, slot, { partySize = 2, ...booking } = {}) =>
    insert(db, "bookings", {
        reference: unusedReference(db),
        userId: user.id,
        restaurantId: slot.restaurantId,
        slotId: slot.id,
        start: slot.start,
        partySize,
        status: "confirmed",
        pointsToEarn: pointsFor(partySize),
        createdAt: clock.now(),
        ...timersFor({ status: "confirmed", start: slot.start, ...booking }, clock.now()),
        ...booking,
    });
