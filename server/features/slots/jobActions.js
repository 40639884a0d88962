import { addDays, diningDayOf, diningDaySpan } from "@soraseki/domain/time.js";
import { inTransaction } from "../../db/statements.js";
import { forgetEditsBefore } from "./daySql.js";
import { daysToFill, fillDays } from "./fillActions.js";
import * as patternSql from "./patternSql.js";
import { removeUnbookedIn } from "./sql.js";
import { forgetDay, inSlotBatch, oldestBefore } from "./summarySql.js";

// A step holds the write lock, so bookings wait for as long as this many rows take.
const ROWS_PER_STEP = 250;
const DAYS_PER_TURN = 7;

const DAYS_KEPT = 7;

export const fillDaysAhead = (context) =>
    inSlotBatch(context.db, () => {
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

// An old day loses its unbooked slots and then its summary, which takes it out of the search index
// too. A later change to one of its slots brings the summary back, and so the sweep.
export const sweepOldDays = ({ db, clock }) =>
    inTransaction(db, () => {
        const now = clock.now();
        const day = addDays(diningDayOf(now), -DAYS_KEPT);
        let rows = forgetEditsBefore(db, { day, limit: ROWS_PER_STEP }).changes;
        while (rows < ROWS_PER_STEP) {
            const old = oldestBefore(db, day);
            if (!old) return false;
            inSlotBatch(db, () => removeUnbookedIn(db, { ...old, now, ...diningDaySpan(old.day) }));
            forgetDay(db, old);
            rows += 1 + old.slots;
        }
        return true;
    });
