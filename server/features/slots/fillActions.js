import { STAY_MINUTES } from "@soraseki/domain/schemas/slots.js";
import { hasRoomFor, planFill } from "@soraseki/domain/slotFill.js";
import { coverageOf } from "@soraseki/domain/slotHours.js";
import { planWeek } from "@soraseki/domain/slotPattern.js";
import { addDays, MINUTE } from "@soraseki/domain/time.js";
import { hoursOf } from "../restaurants/sql.js";
import * as daySql from "./daySql.js";
import { findPattern } from "./patternSql.js";
import { daysToHorizon, oneDay, spanOf, stillToCome } from "./spans.js";
import * as sql from "./sql.js";

const LONGEST_STAY = STAY_MINUTES.max * MINUTE;

const withinAStayOf = ({ from, until }) => ({
    from: from - LONGEST_STAY,
    until: until + LONGEST_STAY,
});

// One day past the horizon, so that each day is ready before it comes on sale.
export const daysToFill = (now) => {
    const { firstDay, lastDay } = daysToHorizon(now);
    return { firstDay, lastDay: addDays(lastDay, 1) };
};

// Writes the slots that are new or differ from the stored one. A pattern has few kinds of slot, so
// each kind takes one statement for all that it adds and one for all that it changes.
const putSlots = (db, restaurantId, { open, stored }) => {
    const isCovered = coverageOf(hoursOf(db, restaurantId));
    const storedAt = new Map(stored.map((slot) => [slot.start, slot]));
    const kinds = new Map();
    for (const { start, seats, stayMinutes } of open) {
        const outsideHours = Number(!isCovered(start));
        const old = storedAt.get(start);
        const isSameSize = old?.seatsTotal === seats && old.stayMinutes === stayMinutes;
        if (isSameSize && old.outsideHours === outsideHours) continue;

        const key = `${seats} ${stayMinutes} ${outsideHours}`;
        if (!kinds.has(key)) {
            kinds.set(key, { seats, stayMinutes, outsideHours, ids: [], starts: [] });
        }
        if (old) kinds.get(key).ids.push(old.id);
        else kinds.get(key).starts.push(start);
    }
    for (const { ids, starts, ...kind } of kinds.values()) {
        sql.changePatternSlots(db, { ...kind, ids: JSON.stringify(ids) });
        sql.addPatternSlots(db, { ...kind, restaurantId, starts: JSON.stringify(starts) });
    }
};

// Brings runs of days in line with a stored pattern, and returns how many slots it has on them.
export const fillDays = ({ db, clock }, { restaurantId, pattern: json }, ...runs) => {
    const now = clock.now();
    const pattern = JSON.parse(json);
    const week = planWeek(pattern);
    const plans = runs.map((days) => {
        const span = stillToCome(spanOf(days), now);
        const stored = sql.slotsToPlanAround(db, { restaurantId, now, ...withinAStayOf(span) });
        const editedDays = daySql.editedDays(db, { restaurantId, ...days });
        const { roomSeats } = pattern;
        return { stored, ...planFill({ roomSeats, week, span, stored, editedDays, now }) };
    });
    const [stored, open, remove, shrink] = ["stored", "open", "remove", "shrink"].map((list) =>
        [].concat(...plans.map((plan) => plan[list])),
    );

    sql.removeListed(db, { now, ids: JSON.stringify(remove.map(({ id }) => id)) });
    for (const slot of shrink) sql.setSeats(db, slot);
    putSlots(db, restaurantId, { open, stored });
    return open.length;
};

// Without a pattern the room's size is unknown.
export const fitsRoom = ({ db, clock }, { id, restaurantId, start }, more) => {
    const saved = findPattern(db, restaurantId);
    if (!saved) return true;
    const now = clock.now();
    const pattern = JSON.parse(saved.pattern);
    const nearby = withinAStayOf({ from: start, until: start });
    const stored = sql.slotsToPlanAround(db, { restaurantId, now, ...nearby });
    return hasRoomFor({ ...pattern, week: planWeek(pattern), stored, now }, { id, more });
};

// Call before changing a day by hand. A day that the pattern has not reached gets its slots first,
// since it never will afterwards.
export const takeOverDay = (context, restaurantId, day) => {
    const stored = findPattern(context.db, restaurantId);
    if (stored && day > stored.filledThrough) fillDays(context, stored, oneDay(day));
    daySql.markEdited(context.db, { restaurantId, day });
};
