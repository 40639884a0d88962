import {
    addBooking,
    addRestaurant,
    addSlot,
    addUser,
    everyDay,
    insert,
} from "@soraseki/dev/demo/records.js";
import { DAY } from "@soraseki/domain/time.js";
import { startSession } from "@soraseki/server/features/accounts/sessionActions.js";
import { at } from "./time.js";

export const TOKYO_STATION = { lat: 35.681236, lng: 139.767125 };

export const PASSWORD = "correct horse battery";

// PASSWORD at scrypt's lowest cost, which keeps sign-in quick in tests.
const PASSWORD_HASH = "scrypt$2$1$1$salt$EnYqzT/MH/L99/tN12Xx7hvpHT2qStDeFiuQsL51kHk=";

// Ids are strings, as in the API's answers.
const asSent = (row) => ({ ...row, id: String(row.id) });

// What a test takes as given. Each returns the stored row.
export const createGivens = (context) => {
    let accounts = 0;

    const user = (fields) => {
        accounts += 1;
        const row = addUser(context, {
            authSubject: `user${accounts}@example.com`,
            displayName: `User ${accounts}`,
            passwordHash: PASSWORD_HASH,
            ...fields,
        });
        return { ...asSent(row), email: row.authSubject, token: startSession(context, row).token };
    };

    const belonging = (table, defaults) => (restaurant, fields) =>
        asSent(insert(context.db, table, { restaurantId: restaurant.id, ...defaults, ...fields }));

    const givens = {
        user,
        // Live, instant and always open, at Tokyo Station. Comes with its signed-in `manager`.
        restaurant: ({ manager = user({ role: "manager" }), ...fields } = {}) => {
            const row = addRestaurant(context, {
                managerId: manager.id,
                name: "Test Kitchen",
                genres: ["izakaya"],
                budgetBand: "upTo3000",
                phone: "+81312345678",
                address: "東京都千代田区丸の内1丁目",
                ...TOKYO_STATION,
                onlineBooking: true,
                instantBooking: fields.onlineBooking ?? true,
                hours: everyDay("05:00", "05:00"),
                ...fields,
            });
            return { ...asSent(row), manager };
        },
        slot: (restaurant, japanTime, seatsTotal = 8) =>
            asSent(addSlot(context, restaurant, { start: at(japanTime), seatsTotal })),
        booking: (diner, slot, fields) => asSent(addBooking(context, diner, slot, fields)),
        // As if earned by one visit.
        points: (diner, delta) => {
            const now = context.clock.now();
            const slot = addSlot(context, givens.restaurant({ status: "hidden" }), {
                start: now - DAY,
                seatsTotal: 8,
            });
            const bookingId = addBooking(context, diner, slot, { status: "completed" }).id;
            insert(context.db, "pointEntries", {
                userId: diner.id,
                delta,
                reason: "booking",
                bookingId,
                createdAt: now,
            });
        },
        course: belonging("courses", {
            name: "Chef's course",
            priceYen: 3800,
            minParty: 2,
            maxParty: 8,
        }),
        coupon: belonging("coupons", {
            title: "First drink free",
            conditions: "One drink for each guest.",
            validFrom: "2026-01-01",
            validTo: "2027-12-31",
        }),
    };
    return givens;
};
