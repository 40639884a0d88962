// The demo's bookings are made by the server's own actions, on a clock set back where needed,
// so their seats, points and notifications are all real.
import { addDays, DAY, diningDayOf, diningInstant, HOUR } from "@soraseki/domain/time.js";
import { all, value } from "@soraseki/server/db/statements.js";
import { book } from "@soraseki/server/features/bookings/bookActions.js";
import { recordChange } from "@soraseki/server/features/bookings/statusActions.js";
import { createManualClock } from "../manualClock.js";
import { inTurn } from "./catalogue.js";
import { addSlot, addUser, insert } from "./records.js";

const slotsFrom = all(
    "SELECT * FROM slots WHERE restaurantId = ? AND start >= ? AND onSale ORDER BY start LIMIT 12",
);
const firstCourseOf = value("SELECT min(id) FROM courses WHERE restaurantId = ?");
const firstCouponOf = value("SELECT min(id) FROM coupons WHERE restaurantId = ?");

const GUESTS = [
    "見本 花子",
    "Sam Sample",
    "架空 太郎",
    "Erin Example",
    "仮名 さくら",
    "Pat Placeholder",
];
const NOTES = ["", "Birthday, one child", "", "えびアレルギーが1名います"];

const withExtras = (db, { id }) => ({
    courseId: firstCourseOf(db, id),
    couponId: firstCouponOf(db, id),
});

const eveningIn = ({ clock }, days) =>
    diningInstant(addDays(diningDayOf(clock.now()), days), "18:00");

const comingSlots = (context, restaurant, days) =>
    slotsFrom(
        context.db,
        restaurant.id,
        Math.max(eveningIn(context, days), context.clock.now() + HOUR),
    );

const pastVisit = async (context, guest, restaurant, { daysAgo, partySize, change, reason }) => {
    const start = eveningIn(context, -daysAgo);
    const then = (instant) => ({ ...context, clock: createManualClock(instant) });
    const slot = addSlot(context, restaurant, { start, seatsTotal: 12 });
    const booking = await book(then(start - DAY), guest, { slotId: slot.id, partySize });
    const isCancelled = change?.endsWith("Cancel") || change === "decline";
    if (change) recordChange(then(start + (isCancelled ? -6 : 2) * HOUR), booking, change, reason);
};

const fillEvenings = async (context, guests, restaurant, days) => {
    const slots = comingSlots(context, restaurant, days);
    for (const [turn, guest] of guests.entries()) {
        await book(context, guest, {
            slotId: slots[turn].id,
            partySize: inTurn([2, 6, 4, 3, 10, 8], turn),
            note: inTurn(NOTES, turn),
            ...(turn % 3 === 0 && withExtras(context.db, restaurant)),
        });
    }
};

// `instant` and `onRequest` are the demo manager's restaurants.
export const addHistory = async (context, { diner, instant, onRequest, others }) => {
    const { db, clock } = context;
    const guests = GUESTS.map((displayName, turn) =>
        addUser(context, {
            authSubject: `guest${turn + 1}@example.com`,
            displayName,
            phone: `+8131234900${turn}`,
        }),
    );

    await pastVisit(context, diner, others[0], { daysAgo: 40, partySize: 6, change: "complete" });
    await pastVisit(context, diner, others[1], { daysAgo: 31, partySize: 2, change: "noShow" });
    await pastVisit(context, diner, others[2], { daysAgo: 22, partySize: 3, change: "complete" });
    await pastVisit(context, diner, onRequest, {
        daysAgo: 15,
        partySize: 8,
        change: "decline",
        reason: "A private party has the room that night.",
    });
    await pastVisit(context, diner, others[3], { daysAgo: 9, partySize: 2, change: "dinerCancel" });
    await pastVisit(context, diner, instant, { daysAgo: 4, partySize: 4, change: "complete" });
    await pastVisit(context, guests[0], instant, { daysAgo: 1, partySize: 3 });

    await fillEvenings(context, guests, instant, 0);
    await fillEvenings(context, guests.slice(0, 2), onRequest, 1);
    for (const [restaurant, days] of [
        [instant, 3],
        [onRequest, 6],
    ]) {
        const slotId = comingSlots(context, restaurant, days)[2].id;
        await book(context, diner, { slotId, partySize: 4, ...withExtras(db, restaurant) });
    }

    for (const { id } of [instant, others[1], others[2]]) {
        insert(db, "bookmarks", { userId: diner.id, restaurantId: id, createdAt: clock.now() });
    }
};
