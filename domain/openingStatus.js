import { periodSpan, periodsOpeningOn } from "./hours.js";
import { addDays, MINUTES_IN_DAY, minutesOf, timeOf, wallClock } from "./time.js";

const DAYS_SEARCHED = 31;

// From last night on, in minutes from the midnight that began `date`.
const spansFrom = (schedule, date) =>
    Array.from({ length: DAYS_SEARCHED + 2 }, (_, index) => index - 1)
        .flatMap((day) =>
            periodsOpeningOn(schedule, addDays(date, day)).map((period) => {
                const { from, until } = periodSpan(period);
                return [from, until].map((minutes) => day * MINUTES_IN_DAY + minutes);
            }),
        )
        .sort(([one], [other]) => one - other);

// Whether a restaurant is open, and the {date, time} at which that changes. `change` is null when
// it stays open for more than a day, or closed for a month.
export const openingStatus = (schedule, instant, zone) => {
    const { date, time } = wallClock(instant, zone);
    const now = minutesOf(time);
    const spans = spansFrom(schedule, date);
    const moment = (minutes) => ({
        date: addDays(date, Math.floor(minutes / MINUTES_IN_DAY)),
        time: timeOf(minutes),
    });

    // Periods that meet or overlap count as one.
    const closing = spans.reduce(
        (end, [from, until]) => (from <= end ? Math.max(end, until) : end),
        now,
    );
    if (closing > now) {
        return { isOpen: true, change: closing - now > MINUTES_IN_DAY ? null : moment(closing) };
    }
    const next = spans.find(([from]) => from > now);
    return { isOpen: false, change: next ? moment(next[0]) : null };
};
