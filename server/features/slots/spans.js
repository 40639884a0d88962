import { bookableWindow } from "@soraseki/domain/bookable.js";
import { addDays, diningDayOf, diningDaySpan } from "@soraseki/domain/time.js";

// From the dining day in progress to the last one that can be booked.
export const daysToHorizon = (now) => ({
    firstDay: diningDayOf(now),
    lastDay: diningDayOf(bookableWindow(now).latest),
});

export const oneDay = (day) => ({ firstDay: day, lastDay: day });

export const eachDay = ({ firstDay, lastDay }) => {
    const days = [];
    for (let day = firstDay; day <= lastDay; day = addDays(day, 1)) days.push(day);
    return days;
};

export const withNeighbours = ({ firstDay, lastDay }) => ({
    firstDay: addDays(firstDay, -1),
    lastDay: addDays(lastDay, 1),
});

// Of consecutive dates, the unbroken runs that pass a test.
export const runsOf = (dates, passes) => {
    const passed = dates.map(passes);
    const firstDays = dates.filter((_, index) => passed[index] && !passed[index - 1]);
    const lastDays = dates.filter((_, index) => passed[index] && !passed[index + 1]);
    return firstDays.map((firstDay, index) => ({ firstDay, lastDay: lastDays[index] }));
};

export const spanOf = ({ firstDay, lastDay }) => ({
    from: diningDaySpan(firstDay).from,
    until: diningDaySpan(lastDay).until,
});

export const stillToCome = ({ from, until }, now) => ({ from: Math.max(from, now + 1), until });

export const allToCome = (now) => stillToCome({ from: now, until: Infinity }, now);

export const stillBookable = ({ from, until }, now) => {
    const { earliest, latest } = bookableWindow(now);
    return { from: Math.max(from, earliest), until: Math.min(until, latest + 1) };
};
