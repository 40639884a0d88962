// Whether the entry `e` suits a date, a time and a party.
import { DAY, MINUTE, wallClock } from "@soraseki/domain/time.js";
import { allOf, anyOf } from "./composeSql.js";
import { isOpenSql } from "./hoursSql.js";

const HALF_HOUR = 30 * MINUTE;

// The party sizes that searchDays has a column of half hours for.
const SIZES = [1, 2, 4, 6, 8];

// The slots that the party can book in one window, for a FROM clause.
export const bookableSlotsSql = (bind, { earliest, latest }, party) => `
    slots WHERE restaurantId = e.id AND start BETWEEN ${bind(earliest)} AND ${bind(latest)}
        AND onSale AND seatsLeft >= ${bind(party)}`;

export const hasSlotSql = (...wanted) => `EXISTS (SELECT 1 FROM ${bookableSlotsSql(...wanted)})`;

export const suitsVisitSql = (bind, { party, slotWindows, phoneWindows }) => {
    const hasSlot = slotWindows.map((window) => hasSlotSql(bind, window, party));
    const isOpen = phoneWindows.map(({ earliest, latest }) => {
        const minutes = Math.floor(latest / MINUTE) - Math.floor(earliest / MINUTE);
        return isOpenSql(bind, wallClock(earliest), minutes);
    });
    return `CASE WHEN e.onlineBooking THEN ${anyOf(hasSlot)} WHEN ${anyOf(isOpen)} THEN true END`;
};

export const firstPlaceOn = (day) => BigInt.asIntN(64, BigInt(Date.parse(day) / DAY) << 48n);

const halfHourBits = (from, until) => {
    let bits = 0;
    for (let each = from; each < until; each += 1) bits += 2 ** (each % (DAY / HALF_HOUR));
    return BigInt(bits);
};

// The same answer as `hasSlotSql`, for a row of searchDays. Its bits rule nearly every row in or
// out; the slots decide only for a half hour that the window cuts, or a party between two sizes.
export const dayHasSlotSql = (bind, window, party) => {
    const [from, until] = [window.earliest / HALF_HOUR, (window.latest + 1) / HALF_HOUR];
    const touched = halfHourBits(Math.floor(from), Math.ceil(until));
    const enclosed = halfHourBits(Math.ceil(from), Math.floor(until));
    const sizeBelow = SIZES.findLast((size) => size <= party);
    const sizeAbove = SIZES.find((size) => size >= party);
    return allOf([
        `e.mostSeats >= ${bind(BigInt(party))}`,
        `e.seats${sizeBelow} & ${bind(touched)}`,
        anyOf([
            sizeAbove && `e.seats${sizeAbove} & ${bind(enclosed)}`,
            hasSlotSql(bind, window, party),
        ]),
    ]);
};
