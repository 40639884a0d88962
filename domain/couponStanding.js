import { bookingAt, upcomingAfter } from "./bookingStatus.js";
import { hasExpired, isCouponValidOn } from "./coupons.js";
import { diningDayOf, japanDate } from "./time.js";

// A restaurant may mark a visit completed on arrival, and the party shows its coupon when it pays.
const whyNotAttached = (booking, now) => {
    const { status, start } = bookingAt(booking, now);
    if (status === "requested") return "awaitingAnswer";
    if (status === "cancelled" || status === "declined") return status;
    const isOver = diningDayOf(Date.parse(start)) < diningDayOf(upcomingAfter(now));
    return status === "noShow" || isOver ? "visitOver" : null;
};

// "usable" when a coupon may be shown to the staff now, otherwise what stands in the way.
// `booking` is the one that it was attached to, if any.
export const couponStanding = (coupon, booking, now) => {
    const today = japanDate(now);
    if (hasExpired(coupon, today)) return "expired";
    const obstacle = booking
        ? whyNotAttached(booking, now)
        : coupon.mustMentionAtBooking && "mustAttach";
    return obstacle || (isCouponValidOn(coupon, today) ? "usable" : "notYet");
};
