import { weekdaysThatDiffer } from "@soraseki/domain/slotPattern.js";
import { weekdayOf } from "@soraseki/domain/time.js";
import { editedDays } from "./daySql.js";
import { daysToFill, fillDays } from "./fillActions.js";
import * as patternSql from "./patternSql.js";
import { allToCome, eachDay, runsOf, spanOf, withNeighbours } from "./spans.js";
import * as sql from "./sql.js";
import { inSlotBatch } from "./summarySql.js";

// A day that the former pattern filled has just that pattern's slots, unless it or a day beside it
// was ever booked or is edited. It then needs nothing if the new pattern gives its weekday the same.
const runsToRefill = (db, former, pattern, days) => {
    const { restaurantId, filledThrough } = former;
    const weekdays = weekdaysThatDiffer(JSON.parse(former.pattern), pattern);
    const around = withNeighbours(days);
    const irregular = new Set([
        ...editedDays(db, { restaurantId, ...around }),
        ...sql.daysEverBooked(db, { restaurantId, ...spanOf(around) }),
    ]);
    const dates = eachDay(around);
    return runsOf(
        dates.slice(1, -1),
        (day, index) =>
            day > filledThrough ||
            weekdays.includes(weekdayOf(day)) ||
            dates.slice(index, index + 3).some((near) => irregular.has(near)),
    );
};

// Saves a pattern that `patternSchema` accepted, and fills every day to the horizon at once.
export const savePattern = (context, { id: restaurantId }, pattern) =>
    inSlotBatch(context.db, () => {
        const { db, clock } = context;
        const days = daysToFill(clock.now());
        const former = patternSql.findPattern(db, restaurantId);
        const runs = former ? runsToRefill(db, former, pattern, days) : [days];
        const stored = patternSql.putPattern(db, {
            restaurantId,
            pattern: JSON.stringify(pattern),
            ...days,
        });
        fillDays(context, stored, ...runs);
        return pattern;
    });

// Takes the pattern's slots away with it, except booked ones and those of edited days.
export const dropPattern = ({ db, clock }, { id: restaurantId }) =>
    inSlotBatch(db, () => {
        if (!patternSql.deletePattern(db, restaurantId)) return;
        const now = clock.now();
        sql.removeUneditedIn(db, { restaurantId, now, ...allToCome(now) });
    });
