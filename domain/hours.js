import { addDays, MINUTES_IN_DAY, minutesOf, wallClock, weekdayOf } from "./time.js";

// Minutes from the midnight before a period opens. Equal times mean 24 hours.
export const periodSpan = ({ opens, closes }) => {
    const from = minutesOf(opens);
    const until = minutesOf(closes);
    return { from, until: until > from ? until : until + MINUTES_IN_DAY };
};

const MINUTES_IN_WEEK = 7 * MINUTES_IN_DAY;

// The week is a circle: Saturday night runs into Sunday morning.
const opensDuring = (period, other) => {
    const { from, until } = periodSpan(other);
    const gap = (period.weekday - other.weekday) * MINUTES_IN_DAY + minutesOf(period.opens) - from;
    return (gap + MINUTES_IN_WEEK) % MINUTES_IN_WEEK < until - from;
};

// The period that is still open when this one of `hours` opens, if any.
export const periodOverlappedBy = (period, hours) =>
    hours.find((other) => other !== period && opensDuring(period, other));

// A closed date closes the periods that open on it, with their tails past midnight.
export const periodsOpeningOn = ({ hours, closedDates = [] }, date) =>
    closedDates.includes(date) ? [] : hours.filter(({ weekday }) => weekday === weekdayOf(date));

// Opening is inclusive and closing exclusive.
export const isOpenAt = (schedule, instant, zone) => {
    const { date, time } = wallClock(instant, zone);
    const openedOn = (day, minute) =>
        periodsOpeningOn(schedule, day).some((period) => {
            const { from, until } = periodSpan(period);
            return from <= minute && minute < until;
        });
    const minute = minutesOf(time);
    return openedOn(date, minute) || openedOn(addDays(date, -1), minute + MINUTES_IN_DAY);
};
