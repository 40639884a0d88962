import { bookableWindow } from "@soraseki/domain/bookable.js";
import { addDays, diningDayOf, diningDaySpan } from "@soraseki/domain/time.js";

// From the dining day in progress to the last one that can be booked.
export const daysToHorizon = (now) => ({
    firstDay: diningDayOf(now),
    lastDay: diningDayOf(bookableWindow(now).latest),
});

export const everyDayToCome = (now) => ({ firstDay: diningDayOf(now), lastDay: "9999-12-31" });

export const oneDay = (day) => ({ firstDay: day, lastDay: day });

export const eachDay = ({ firstDay, lastDay }) => {
    const days = [];
    for (let day = firstDay; day <= lastDay; day = addDays(day, 1)) days.push(day);
    return days;
};

export const spanOf = ({ firstDay, lastDay }) => ({
    from: diningDaySpan(firstDay).from,
    until: diningDaySpan(lastDay).until,
});

export const stillToCome = ({ from, until }, now) => ({ from: Math.max(from, now + 1), until });

export const stillBookable = ({ from, until }, now) => {
    const { earliest, latest } = bookableWindow(now);
    return { from: Math.max(from, earliest), until: Math.min(until, latest + 1) };
};

export const byDay = (rows) => new Map(rows.map((row) => [row.day, row]));
