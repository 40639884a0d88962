import { inTransaction } from "../../db/statements.js";
import * as daySql from "./daySql.js";
import { daysToFill, fillDays } from "./fillActions.js";
import * as patternSql from "./patternSql.js";
import { everyDayToCome, spanOf, stillToCome } from "./spans.js";
import * as sql from "./sql.js";

// Saves a pattern that `patternSchema` accepted, and fills every day to the horizon at once.
export const savePattern = (context, restaurant, pattern) =>
    inTransaction(context.db, () => {
        const days = daysToFill(context.clock.now());
        const stored = patternSql.putPattern(context.db, {
            restaurantId: restaurant.id,
            pattern: JSON.stringify(pattern),
            ...days,
        });
        fillDays(context, stored, days);
        return pattern;
    });

// Takes the pattern's slots away with it, except booked ones and those of edited days.
export const dropPattern = ({ db, clock }, { id: restaurantId }) =>
    inTransaction(db, () => {
        if (!patternSql.deletePattern(db, restaurantId)) return;
        const now = clock.now();
        const days = everyDayToCome(now);
        const edited = daySql.editedDays(db, { restaurantId, ...days });
        const slots = sql.slotsIn(db, { restaurantId, now, ...stillToCome(spanOf(days), now) });
        const unwanted = slots.filter(({ day, booked }) => !booked && !edited.includes(day));
        sql.removeSlots(db, unwanted);
    });
