// Both ends are inclusive calendar dates in Japan.
export const isCouponValidOn = ({ active, validFrom, validTo }, date) =>
    Boolean(active) && validFrom <= date && date <= validTo;

export const hasExpired = ({ validTo }, date) => validTo < date;

// Those that start later stay: they can be attached to a booking for then.
export const unexpired = (coupons, date) => coupons.filter((coupon) => !hasExpired(coupon, date));
