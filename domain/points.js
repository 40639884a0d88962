import { addDays, japanDate } from "./time.js";

const POINTS_PER_GUEST = 50;
const MOST_POINTS_PER_BOOKING = 500;

export const VOUCHER = { points: 500, valueYen: 500, validDays: 180, codeLength: 12 };

export const pointsFor = (partySize) =>
    Math.min(POINTS_PER_GUEST * partySize, MOST_POINTS_PER_BOOKING);

export const voucherExpiry = (issuedAt) => addDays(japanDate(issuedAt), VOUCHER.validDays);

// Good through the whole of its last day.
export const voucherStatus = ({ usedAt, expiresAt }, now) => {
    if (usedAt) return "used";
    return japanDate(now) > expiresAt ? "expired" : "active";
};
