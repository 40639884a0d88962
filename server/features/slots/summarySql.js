// slotDays, the summary of each dining day's slots that triggers keep (012-slot-days.sql).
import { all, inTransaction, one, run, values } from "../../db/statements.js";
import { IN_SPAN } from "./sql.js";

const beginBatch = run("INSERT INTO slotBatches DEFAULT VALUES");

const endBatch = run("DELETE FROM slotBatches WHERE id = ?");

// A transaction for changing many slots. Each day is summed up once at its end, and not after every
// slot, so the summaries that `work` reads do not show its own changes.
export const inSlotBatch = (db, work) =>
    inTransaction(db, () => {
        const { lastInsertRowid } = beginBatch(db);
        const result = work();
        endBatch(db, lastInsertRowid);
        return result;
    });

export const daysWithSlots = values(`
    SELECT day FROM slotDays WHERE restaurantId = :restaurantId AND day >= :firstDay`);

export const totalsBetween = all(`
    SELECT day, slots, slotsOnSale, seatsTaken, seatsOnSale, mostSeats FROM slotDays
    WHERE restaurantId = :restaurantId AND day > :firstDay AND day < :lastDay`);

// The same totals, for part of one day.
export const totalsIn = all(`
    SELECT day, count(*) AS slots, sum(onSale) AS slotsOnSale, sum(seatsTaken) AS seatsTaken,
        sum(onSale * seatsLeft) AS seatsOnSale, max(onSale * seatsLeft) AS mostSeats
    FROM slots WHERE ${IN_SPAN} AND NOT removed HAVING count(*)`);

export const oldestBefore = one(`
    SELECT restaurantId, day, slots FROM slotDays WHERE day < ? ORDER BY day LIMIT 1`);

export const forgetDay = run(`
    DELETE FROM slotDays WHERE restaurantId = :restaurantId AND day = :day`);
