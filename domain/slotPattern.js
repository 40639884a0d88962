// A weekly pattern is {roomSeats, sittings}, and a sitting is {weekdays, firstSeating, lastSeating,
// stayMinutes, intervalMinutes}. Its weekdays are dining days: Friday's 01:00 is on Friday night.
import { LIMITS } from "./limits.js";
import { shareRoom } from "./room.js";
import { DAY, diningDaySpan, diningInstant, MINUTE } from "./time.js";

export const WEEK = 7 * DAY;

// The pattern is laid out on one real week, from this Sunday, and repeated from there.
export const MODEL_SUNDAY = "2023-01-01";
const MODEL_WEEK_OPENS = diningDaySpan(MODEL_SUNDAY).from;

const modulo = (number, divisor) => ((number % divisor) + divisor) % divisor;

// How long before `instant` a weekly `moment` last came round.
export const sinceInWeek = (moment, instant) => modulo(instant - moment, WEEK);

const inModelWeek = (instant) => MODEL_WEEK_OPENS + sinceInWeek(MODEL_WEEK_OPENS, instant);

// From first to last seating on each of its days. A last seating that reads earlier than the
// first is on the next day.
const runsOf = ({ weekdays, firstSeating, lastSeating }) => {
    const first = diningInstant(MODEL_SUNDAY, firstSeating);
    const length = modulo(diningInstant(MODEL_SUNDAY, lastSeating) - first, DAY);
    return weekdays.map((weekday) => ({ first: first + weekday * DAY, length }));
};

const beginsDuring = (run, other) => sinceInWeek(other.first, run.first) <= other.length;

export const sittingsClash = (a, b) =>
    runsOf(a).some((run) =>
        runsOf(b).some((other) => beginsDuring(run, other) || beginsDuring(other, run)),
    );

const seatingsOf = (sitting, sittingIndex) => {
    const interval = sitting.intervalMinutes * MINUTE;
    return runsOf(sitting).flatMap(({ first, length }) =>
        Array.from({ length: Math.floor(length / interval) + 1 }, (_, turn) => ({
            start: inModelWeek(first + turn * interval),
            stayMinutes: sitting.stayMinutes,
            sittingIndex,
        })),
    );
};

// The model week's slots in order, each {start, stayMinutes, seats, sittingIndex}.
export const planWeek = ({ roomSeats, sittings }) => {
    const seatings = sittings.flatMap(seatingsOf).sort((a, b) => a.start - b.start);
    return shareRoom(roomSeats, seatings, WEEK).filter(({ seats }) => seats > 0);
};

// A planned week's slots that start in a span of real time.
export const repeatWeek = (week, { from, until }) => {
    const slots = [];
    for (let shift = from - inModelWeek(from); MODEL_WEEK_OPENS + shift < until; shift += WEEK) {
        for (const { start: modelStart, stayMinutes, seats } of week) {
            const start = modelStart + shift;
            if (start >= from && start < until) slots.push({ start, stayMinutes, seats });
        }
    }
    return slots;
};

// How long guests who arrive at any instant stay: as long as those of the nearest seating.
export const usualStayAt = (week, instant) => {
    const gapTo = ({ start }) => Math.min(sinceInWeek(start, instant), sinceInWeek(instant, start));
    return week.reduce((nearest, slot) => (gapTo(slot) < gapTo(nearest) ? slot : nearest))
        .stayMinutes;
};

export const largestParty = (seats) => Math.min(seats, LIMITS.party);
