import { whyNotBookable } from "@soraseki/domain/bookable.js";
import { upcomingAfter } from "@soraseki/domain/bookingStatus.js";
import { couponFits, courseFits, startsClash, timersFor } from "@soraseki/domain/bookingTerms.js";
import { LIMITS } from "@soraseki/domain/limits.js";
import { pointsFor } from "@soraseki/domain/points.js";
import { commitInGroup } from "../../db/groupCommit.js";
import { readableCode } from "../../services/secrets.js";
import { inTransactionOnce } from "../idempotency/actions.js";
import { announce } from "../notifications/actions.js";
import { findRestaurant } from "../restaurants/sql.js";
import * as refuse from "./refusals.js";
import * as sql from "./sql.js";

const courseAsBooked = (db, slot, { courseId, partySize }) => {
    if (!courseId) return null;
    const course = sql.findCourse(db, courseId, slot.restaurantId);
    if (!course) throw refuse.courseGone();
    if (!courseFits(course, partySize)) throw refuse.courseUnfit(course);
    return JSON.stringify(course);
};

const couponAsBooked = (db, slot, { couponId }) => {
    if (!couponId) return null;
    const coupon = sql.findCoupon(db, couponId, slot.restaurantId);
    if (!coupon) throw refuse.couponGone();
    if (!couponFits(coupon, slot.start)) throw refuse.couponUnfit(coupon);
    return JSON.stringify(coupon);
};

const checkOtherBookings = (db, diner, slot, now) => {
    const visits = sql.openVisitsOfUser(db, { id: diner.id, now, after: upcomingAfter(now) });
    const here = visits.filter(({ restaurantId }) => restaurantId === slot.restaurantId);
    if (here.some(({ start }) => startsClash(start, slot.start))) throw refuse.alreadyBookedHere();
    const ahead = visits.filter(({ start }) => start > now);
    if (ahead.length >= LIMITS.upcomingBookings) throw refuse.tooManyBookings();
};

export const newReference = () => `${readableCode(3)}-${readableCode(3)}`;

// References are short enough to read out, so now and then one is already taken.
const insertWithReference = (db, booking) =>
    sql.insertBooking(db, { ...booking, reference: newReference() }) ??
    insertWithReference(db, booking);

const placeBooking = (context, diner, input) => {
    const { db, clock } = context;
    const { partySize } = input;
    const now = clock.now();

    // The token was checked before the body arrived, and the account may have closed since.
    if (!sql.isAccountOpen(db, diner.id)) throw refuse.accountClosed();
    const slot = sql.findSlot(db, input.slotId);
    if (!slot) throw refuse.slotGone();
    const restaurant = findRestaurant(db, slot.restaurantId);
    const obstacle = whyNotBookable({ restaurant, slot, partySize, now });
    if (obstacle) throw refuse.NOT_BOOKABLE[obstacle]();
    const course = courseAsBooked(db, slot, input);
    const coupon = couponAsBooked(db, slot, input);
    checkOtherBookings(db, diner, slot, now);

    const { start } = slot;
    const status = restaurant.instantBooking ? "confirmed" : "requested";
    const booking = insertWithReference(db, {
        userId: diner.id,
        restaurantId: restaurant.id,
        slotId: slot.id,
        start,
        partySize,
        course,
        coupon,
        note: input.note ?? "",
        status,
        pointsToEarn: restaurant.managerId === diner.id ? 0 : pointsFor(partySize),
        createdAt: now,
        ...timersFor({ status, start }, now),
    });
    announce(context, booking, "book");
    return { ...booking, restaurant };
};

export const book = (context, diner, input, attempt) =>
    commitInGroup(context.db, () =>
        inTransactionOnce(context, attempt, () => placeBooking(context, diner, input)),
    );
