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

// Gives a function from a span of up to a week to its stretches {from, until, isCovered} that only
// one of the two weekly hours covers. `isCovered` is the answer of the hours `after`.
export const coverageChanges = (before, after) => {
    const [wasCovered, isCovered] = [before, after].map(coverageOf);
    const edges = openingsOf([...before, ...after]).flatMap(({ opens, length }) => [
        opens,
        opens + length,
    ]);
    return (span) => {
        const nextEdges = edges.map((edge) => span.from + sinceInWeek(span.from, edge));
        return [...new Set([span.from, ...nextEdges].filter((edge) => edge < span.until))]
            .sort((a, b) => a - b)
            .map((from, index, cuts) => ({
                from,
                until: cuts[index + 1] ?? span.until,
                isCovered: isCovered(from),
            }))
            .filter((stretch) => stretch.isCovered !== wasCovered(stretch.from));
    };
};

export const isOpenOnDiningDay = ({ hours, closedDates = [] }, date) => {
    if (closedDates.includes(date)) return false;
    const { from } = diningDaySpan(date);
    return openingsOf(hours).some(
        ({ opens, length }) => sinceInWeek(from, opens) < DAY || sinceInWeek(opens, from) < length,
    );
};
