// An entry holds its week's hours as one GLOB character class, with a character for each minute
// and a range for each period. "Is it open?" is then one match on the row at hand, and no join.
import { periodSpan } from "@soraseki/domain/hours.js";
import { addDays, MINUTES_IN_DAY, minutesOf, weekdayOf } from "@soraseki/domain/time.js";

// Each weekday has two days' worth of minutes, so that a late night stays with the date that it
// opened on, which is the date that closes it.
const MINUTES_A_WEEKDAY = 2 * MINUTES_IN_DAY;

// Past every character that GLOB gives a meaning to.
const FIRST_CHARACTER = 0x100;

const characterOf = (weekday, minute) =>
    String.fromCharCode(FIRST_CHARACTER + weekday * MINUTES_A_WEEKDAY + minute);

export const periodRange = (weekday, opens, closes) => {
    const { from, until } = periodSpan({ opens, closes });
    return `${characterOf(weekday, from)}-${characterOf(weekday, until - 1)}`;
};

// Open at a wall-clock time, or at any moment of the `minutes` that follow it.
export const isOpenSql = (bind, { date, time }, minutes = 0) => {
    const byOpeningDate = [0, -1, 1].flatMap((days) => {
        const from = minutesOf(time) - days * MINUTES_IN_DAY;
        if (from + minutes < 0) return [];
        const openedOn = addDays(date, days);
        const weekday = weekdayOf(openedOn);
        const first = characterOf(weekday, Math.max(from, 0));
        const last = characterOf(weekday, Math.min(from + minutes, MINUTES_A_WEEKDAY - 1));

        // A period overlaps the span if it holds the span's first minute, or has an end in it.
        const overlaps = [`${bind(first)} GLOB hours`];
        if (minutes > 0) overlaps.push(`hours GLOB '*[' || ${bind(`${first}-${last}`)} || ']*'`);
        return `(${overlaps.join(" OR ")})
            AND (closedDates = '' OR NOT instr(closedDates, ${bind(openedOn)}))`;
    });
    return `(${byOpeningDate.join(" OR ")})`;
};
