// A weekly pattern is {roomSeats, sittings}, and a sitting is {weekdays, firstSeating, lastSeating,
// stayMinutes, intervalMinutes}. Its weekdays are dining days: Friday's 01:00 is on Friday night.
import { LIMITS } from "./limits.js";
import { shareRoom } from "./room.js";
import { addDays, DAY, diningDaySpan, diningInstant, MINUTE, minutesOf } from "./time.js";

const WEEK = 7 * DAY;

// The pattern is laid out on one real week, from this Sunday, and repeated from there.
export const MODEL_SUNDAY = "2023-01-01";
const MODEL_WEEK_OPENS = diningDaySpan(MODEL_SUNDAY).from;

const modulo = (number, divisor) => number - Math.floor(number / divisor) * divisor;

// How long before `instant` a weekly `moment` last came round.
export const sinceInWeek = (moment, instant) => modulo(instant - moment, WEEK);

const inModelWeek = (instant) => MODEL_WEEK_OPENS + sinceInWeek(MODEL_WEEK_OPENS, instant);

// From first to last seating. A last seating that reads earlier than the first is on the next day.
export const seatingSpread = ({ firstSeating, lastSeating }) =>
    modulo((minutesOf(lastSeating) - minutesOf(firstSeating)) * MINUTE, DAY);

const runsOf = (sitting) => {
    const onSunday = diningInstant(MODEL_SUNDAY, sitting.firstSeating);
    const length = seatingSpread(sitting);
    return sitting.weekdays.map((weekday) => ({
        weekday,
        first: onSunday + weekday * DAY,
        length,
    }));
};

const beginsDuring = (run, other) => sinceInWeek(other.first, run.first) <= other.length;

export const sittingsClash = (a, b) =>
    runsOf(a).some((run) =>
        runsOf(b).some((other) => beginsDuring(run, other) || beginsDuring(other, run)),
    );

const seatingsOf = (sitting, sittingIndex) => {
    const interval = sitting.intervalMinutes * MINUTE;
    return runsOf(sitting).flatMap(({ weekday, first, length }) =>
        Array.from({ length: Math.floor(length / interval) + 1 }, (_, turn) => ({
            start: inModelWeek(first + turn * interval),
            stayMinutes: sitting.stayMinutes,
            sittingIndex,
            weekday,
        })),
    );
};

// The model week's slots, each {start, stayMinutes, seats, sittingIndex, weekday}.
export const planWeek = ({ roomSeats, sittings }) =>
    shareRoom(roomSeats, sittings.flatMap(seatingsOf), WEEK).filter(({ seats }) => seats > 0);

// A planned week's slots that start in a span of real time.
export const repeatWeek = (week, { from, until }) => {
    const slots = [];
    for (let shift = from - inModelWeek(from); MODEL_WEEK_OPENS + shift < until; shift += WEEK) {
        for (const { start: modelStart, stayMinutes, seats } of week) {
            const start = modelStart + shift;
            if (start >= from && start < until) slots.push({ start, stayMinutes, seats });
        }
    }
    return slots.sort((a, b) => a.start - b.start);
};

// The weekdays whose dining days get other slots from one pattern than from the other.
export const weekdaysThatDiffer = (...patterns) => {
    const weeks = patterns.map(planWeek);
    return [0, 1, 2, 3, 4, 5, 6].filter((weekday) => {
        const day = diningDaySpan(addDays(MODEL_SUNDAY, weekday));
        const [one, other] = weeks.map((week) => JSON.stringify(repeatWeek(week, day)));
        return one !== other;
    });
};

// How long guests who arrive at any instant stay: as long as those of the nearest seating.
export const usualStayAt = (week, instant) => {
    const arrival = inModelWeek(instant);
    const gapTo = ({ start }) =>
        Math.min(Math.abs(start - arrival), WEEK - Math.abs(start - arrival));
    return week.reduce((nearest, slot) => (gapTo(slot) < gapTo(nearest) ? slot : nearest))
        .stayMinutes;
};

export const largestParty = (seats) => Math.min(seats, LIMITS.party);
