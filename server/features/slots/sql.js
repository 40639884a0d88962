import { all, one, run, value } from "../../db/statements.js";

const IN_SPAN = "restaurantId = :restaurantId AND start >= :from AND start < :until";

// A request holds no seats, but its slot must still be there when the manager answers.
const BOOKED = `(
    seatsTaken > 0 OR EXISTS (SELECT 1 FROM bookings WHERE slotId = slots.id AND answerBy > :now)
)`;

export const findSlot = one(`
    SELECT *, ${BOOKED} AS booked FROM slots WHERE id = :id AND NOT removed`);

export const slotsIn = all(`
    SELECT *, ${BOOKED} AS booked FROM slots WHERE ${IN_SPAN} AND NOT removed ORDER BY start`);

export const slotsOnSale = all(`
    SELECT id, start, seatsLeft FROM slots WHERE ${IN_SPAN} AND onSale ORDER BY start`);

export const mostSeatsLeftByDay = all(`
    SELECT day, max(seatsLeft) AS seats FROM slots WHERE ${IN_SPAN} AND onSale GROUP BY day`);

export const totalsByDay = all(`
    SELECT day, count(*) AS slots, sum(onSale) AS slotsOnSale, sum(seatsTaken) AS seatsTaken,
        sum(onSale * seatsLeft) AS seatsOnSale
    FROM slots WHERE ${IN_SPAN} AND NOT removed GROUP BY day`);

export const seatsTakenAt = value(`
    SELECT seatsTaken FROM slots WHERE restaurantId = :restaurantId AND start = :start`);

// A stopped slot stays stopped, unless it had been removed and so is new to the manager.
export const putSlotByHand = value(`
    INSERT INTO slots (restaurantId, start, day, seatsTotal)
    VALUES (:restaurantId, :start, :day, :seatsTotal)
    ON CONFLICT DO UPDATE SET seatsTotal = excluded.seatsTotal, outsideHours = 0,
        stopped = stopped AND NOT removed, removed = 0
    RETURNING id`);

// `slots` is a JSON list of [start, day, seats, stayMinutes, outsideHours]. One statement for all of
// them, because SQLite journals every statement that can fire a trigger.
export const putPatternSlots = run(`
    INSERT INTO slots (restaurantId, start, day, seatsTotal, stayMinutes, outsideHours)
    SELECT :restaurantId, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
    FROM jsonb_each(:slots) WHERE true
    ON CONFLICT DO UPDATE SET seatsTotal = excluded.seatsTotal, stayMinutes = excluded.stayMinutes,
        outsideHours = excluded.outsideHours, stopped = 0, removed = 0`);

export const setSeats = run("UPDATE slots SET seatsTotal = :seats WHERE id = :id");

export const setStopped = run("UPDATE slots SET stopped = :stopped WHERE id = :id");

export const setStoppedIn = run(`UPDATE slots SET stopped = :stopped WHERE ${IN_SPAN}`);

export const startsIn = all(`
    SELECT id, start, outsideHours FROM slots WHERE ${IN_SPAN} AND NOT removed`);

// Makes a function of (db, slots) that changes them all in one statement.
const forSlots = (change) => {
    const statement = run(`${change} id IN (SELECT value FROM json_each(?))`);
    return (db, slots) => statement(db, JSON.stringify(slots.map(({ id }) => id)));
};

export const flipOutsideHours = forSlots("UPDATE slots SET outsideHours = NOT outsideHours WHERE");

const deleteNeverBooked = forSlots(`
    DELETE FROM slots WHERE NOT EXISTS (SELECT 1 FROM bookings WHERE slotId = slots.id) AND`);

const markRemoved = forSlots("UPDATE slots SET removed = 1 WHERE");

export const removeSlots = (db, slots) => {
    if (deleteNeverBooked(db, slots).changes < slots.length) markRemoved(db, slots);
};

export const emptySlotsBefore = all(`
    SELECT id FROM slots WHERE day < :day AND seatsTaken = 0 AND NOT removed LIMIT :limit`);

export const openBookingsCutOff = all(`
    SELECT bookings.* FROM bookings JOIN slots ON slots.id = slotId
    WHERE bookings.restaurantId = :restaurantId
        AND bookings.start >= max(:from, :now) AND bookings.start < :until
        AND (status = 'confirmed' OR answerBy > :now) AND (outsideHours OR dayClosed)
    ORDER BY bookings.start, bookings.id`);
