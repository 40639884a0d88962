// Both ends are inclusive calendar dates in Japan.
export const isCouponValidOn = ({ active, validFrom, validTo }, date) =>
    Boolean(active) && validFrom <= date && date <= validTo;
