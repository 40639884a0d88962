// The opening hours as slots see them: in Japan time, and by dining day.
import { periodSpan } from "./hours.js";
import { MODEL_SUNDAY, sinceInWeek } from "./slotPattern.js";
import { DAY, diningDaySpan, japanInstant, MINUTE } from "./time.js";

// Each period's place in the model week.
export const openingsOf = (hours) =>
    hours.map((period) => {
        const { from, until } = periodSpan(period);
        return {
            opens: japanInstant(MODEL_SUNDAY) + period.weekday * DAY + from * MINUTE,
            length: (until - from) * MINUTE,
        };
    });

// A quick test of whether the weekly hours cover an instant. Closed dates play no part.
export const coverageOf = (hours) => {
    const openings = openingsOf(hours);
    return (instant) => openings.some(({ opens, length }) => sinceInWeek(opens, instant) < length);
};

export const isOpenOnDiningDay = ({ hours, closedDates = [] }, date) => {
    if (closedDates.includes(date)) return false;
    const { from } = diningDaySpan(date);
    return openingsOf(hours).some(
        ({ opens, length }) => sinceInWeek(from, opens) < DAY || sinceInWeek(opens, from) < length,
    );
};
