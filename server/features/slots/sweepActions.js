import { addDays, diningDayOf, diningDaySpan } from "@soraseki/domain/time.js";
import { inTransaction } from "../../db/statements.js";
import { forgetEditsBefore } from "./daySql.js";
import { ROWS_PER_STEP } from "./fillActions.js";
import { removeUnbookedIn } from "./sql.js";
import { forgetDay, inSlotBatch, oldestBefore } from "./summarySql.js";

const DAYS_KEPT = 7;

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
