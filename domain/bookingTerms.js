// Times may be given as epoch milliseconds or, as the API sends them, in ISO 8601.
import { isCouponValidOn } from "./coupons.js";
import { HOUR, japanDate } from "./time.js";

const ANSWER_HOURS = 24;
export const CANCEL_HOURS = 2;
export const CLASH_HOURS = 2;
export const REMINDER_HOURS = 3;

// A booking stays upcoming while its party is at the table and still needs the coupon.
export const VISIT_HOURS = 3;

const instantOf = (time) => new Date(time).getTime();

export const hasCome = (time, now) => instantOf(time) <= now;

export const answerDeadline = (start, askedAt) =>
    Math.min(instantOf(askedAt) + ANSWER_HOURS * HOUR, instantOf(start));

// Inclusive: at this very instant the diner may still cancel.
export const cancelDeadline = (start) => instantOf(start) - CANCEL_HOURS * HOUR;

// Null when it is already too late for a reminder.
export const reminderTime = (start, now) => {
    const time = instantOf(start) - REMINDER_HOURS * HOUR;
    return time >= now ? time : null;
};

// What falls due for a booking that takes this status now.
export const timersFor = ({ status, start }, now) => ({
    answerBy: status === "requested" ? answerDeadline(start, now) : null,
    remindAt: status === "confirmed" ? reminderTime(start, now) : null,
});

export const startsClash = (one, other) =>
    Math.abs(instantOf(one) - instantOf(other)) < CLASH_HOURS * HOUR;

export const courseFits = ({ minParty, maxParty }, partySize) =>
    minParty <= partySize && partySize <= maxParty;

// Judged by the calendar date of the visit, not that of the booking.
export const couponFits = (coupon, start) => isCouponValidOn(coupon, japanDate(instantOf(start)));
