import { LIMITS } from "./limits.js";
import { DAY, MINUTE } from "./time.js";

export const LEAD_MINUTES = 30;

// Both ends are inclusive.
export const bookableWindow = (now) => ({
    earliest: now + LEAD_MINUTES * MINUTE,
    latest: now + LIMITS.daysAhead * DAY,
});

// The one meaning of "bookable" for search and booking: null, or what stands in the way.
export const whyNotBookable = ({ restaurant, slot, partySize, now }) => {
    const { earliest, latest } = bookableWindow(now);
    if (restaurant.status !== "live") return "notLive";
    if (!restaurant.onlineBooking) return "phoneOnly";
    if (!slot.onSale) return "notOnSale";
    if (slot.start < earliest) return "tooSoon";
    if (slot.start > latest) return "tooFarAhead";
    if (slot.seatsLeft < partySize) return "slotTaken";
    return null;
};
