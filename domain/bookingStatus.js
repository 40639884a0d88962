import { cancelDeadline, hasCome, VISIT_HOURS } from "./bookingTerms.js";
import { HOUR } from "./time.js";

const OPEN = ["requested", "confirmed"];

export const BOOKING_STATUSES = [...OPEN, "declined", "cancelled", "completed", "noShow"];

const untilDeadline = ({ status, start }, now) =>
    status === "confirmed" && now > cancelDeadline(start) ? "tooLateToCancel" : null;

const onceStarted = ({ start }, now) => (hasCome(start, now) ? null : "notStarted");

// Every change that a booking can go through. A status that no row starts from is final.
export const BOOKING_CHANGES = {
    confirm: { by: "restaurant", from: ["requested"], to: "confirmed" },
    decline: { by: "restaurant", from: ["requested"], to: "declined" },
    complete: { by: "restaurant", from: ["confirmed"], to: "completed", timing: onceStarted },
    noShow: { by: "restaurant", from: ["confirmed"], to: "noShow", timing: onceStarted },
    restaurantCancel: { by: "restaurant", from: OPEN, to: "cancelled" },
    dinerCancel: { by: "diner", from: OPEN, to: "cancelled", timing: untilDeadline },
    lapse: { by: "noAnswer", from: ["requested"], to: "declined" },
    closeAccount: { by: "accountClosed", from: OPEN, to: "cancelled" },
    closeRestaurant: { by: "restaurantClosed", from: OPEN, to: "cancelled" },
};

export const BOOKING_ENDERS = [...new Set(Object.values(BOOKING_CHANGES).map(({ by }) => by))];

export const outcomeOf = (change) => {
    const { by, to } = BOOKING_CHANGES[change];
    return { status: to, endedBy: OPEN.includes(to) ? null : by };
};

// An overdue request is declined, whether or not the database or the phone has heard yet.
export const bookingAt = (booking, now) =>
    booking.status === "requested" && hasCome(booking.answerBy, now)
        ? { ...booking, ...outcomeOf("lapse"), answerBy: null }
        : booking;

// Null, or what stands in the way of a change.
export const whyNotAllowed = (change, booking, now) => {
    const { from, timing } = BOOKING_CHANGES[change];
    if (!from.includes(bookingAt(booking, now).status)) return "wrongStatus";
    return timing?.(booking, now) ?? null;
};

export const upcomingAfter = (now) => now - VISIT_HOURS * HOUR;

export const isUpcoming = (booking, now) =>
    OPEN.includes(bookingAt(booking, now).status) && !hasCome(booking.start, upcomingAfter(now));
