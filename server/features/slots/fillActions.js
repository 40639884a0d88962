import { STAY_MINUTES } from "@soraseki/domain/schemas/slots.js";
import { planFill } from "@soraseki/domain/slotFill.js";
import { coverageOf } from "@soraseki/domain/slotHours.js";
import { addDays, diningDayOf, MINUTE } from "@soraseki/domain/time.js";
import { inTransaction } from "../../db/statements.js";
import { hoursOf } from "../restaurants/sql.js";
import * as daySql from "./daySql.js";
import * as patternSql from "./patternSql.js";
import { daysToHorizon, oneDay, spanOf, stillToCome } from "./spans.js";
import * as sql from "./sql.js";

const LONGEST_STAY = STAY_MINUTES.max * MINUTE;

// A step holds the write lock, so bookings wait for as long as this many rows take.
const ROWS_PER_STEP = 250;
const DAYS_PER_TURN = 7;

const DAYS_EMPTY_SLOTS_KEPT = 7;

// One day past the horizon, so that each day is ready before it comes on sale.
export const daysToFill = (now) => {
    const { firstDay, lastDay } = daysToHorizon(now);
    return { firstDay, lastDay: addDays(lastDay, 1) };
};

// Brings some days in line with a stored pattern, and returns how many slots it opened.
export const fillDays = ({ db, clock }, { restaurantId, pattern }, days) => {
    const now = clock.now();
    const span = stillToCome(spanOf(days), now);
    const nearby = { from: span.from - LONGEST_STAY, until: span.until + LONGEST_STAY };
    const { open, remove, shrink } = planFill({
        pattern: JSON.parse(pattern),
        span,
        stored: sql.slotsIn(db, { restaurantId, now, ...nearby }),
        editedDays: daySql.editedDays(db, { restaurantId, ...days }),
        now,
    });

    sql.removeSlots(db, remove);
    for (const slot of shrink) sql.setSeats(db, slot);

    const isCovered = coverageOf(hoursOf(db, restaurantId));
    const rows = open.map(({ start, seats, stayMinutes }) => [
        start,
        diningDayOf(start),
        seats,
        stayMinutes,
        !isCovered(start),
    ]);
    sql.putPatternSlots(db, { restaurantId, slots: JSON.stringify(rows) });
    return open.length;
};

// Call before changing a day by hand. A day that the pattern has not reached gets its slots first,
// since it never will afterwards.
export const takeOverDay = (context, restaurantId, day) => {
    const stored = patternSql.findPattern(context.db, restaurantId);
    if (stored && day > stored.filledThrough) fillDays(context, stored, oneDay(day));
    daySql.markEdited(context.db, { restaurantId, day });
};

export const fillDaysAhead = (context) =>
    inTransaction(context.db, () => {
        const due = daysToFill(context.clock.now());
        for (let rows = 0; rows < ROWS_PER_STEP;) {
            const stored = patternSql.furthestBehind(context.db, due.lastDay);
            if (!stored) return false;
            const [, firstDay] = [addDays(stored.filledThrough, 1), due.firstDay].sort();
            const [lastDay] = [addDays(firstDay, DAYS_PER_TURN - 1), due.lastDay].sort();
            // Planning a week costs about as much as ten rows, even when it opens none.
            rows += 10 + fillDays(context, stored, { firstDay, lastDay });
            patternSql.setFilledThrough(context.db, { ...stored, lastDay });
        }
        return true;
    });

export const removeOldEmptySlots = ({ db, clock }) =>
    inTransaction(db, () => {
        const day = addDays(diningDayOf(clock.now()), -DAYS_EMPTY_SLOTS_KEPT);
        const batch = { day, limit: ROWS_PER_STEP };
        const slots = sql.emptySlotsBefore(db, batch);
        sql.removeSlots(db, slots);
        return slots.length + daySql.forgetEditsBefore(db, batch).changes >= ROWS_PER_STEP;
    });
