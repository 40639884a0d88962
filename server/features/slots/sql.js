import { all, one, run, value, values } from "../../db/statements.js";

export const IN_SPAN = "restaurantId = :restaurantId AND start >= :from AND start < :until";

const LISTED = "id IN (SELECT value FROM json_each(:ids))";

const AS_PLANNED = "seatsTotal = :seats, stayMinutes = :stayMinutes, outsideHours = :outsideHours";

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

// Thousands of rows come out of SQLite several times faster as one JSON text.
const planningRows = value(`
    SELECT json_group_array(
        json_array(id, start, seatsTotal, seatsTaken, stayMinutes, outsideHours, ${BOOKED})
    )
    FROM slots WHERE ${IN_SPAN} AND NOT removed`);

export const slotsToPlanAround = (db, span) =>
    JSON.parse(planningRows(db, span)).map((row) => {
        const [id, start, seatsTotal, seatsTaken, stayMinutes, outsideHours, booked] = row;
        return { id, start, seatsTotal, seatsTaken, stayMinutes, outsideHours, booked };
    });

export const seatsTakenAt = value(`
    SELECT seatsTaken FROM slots WHERE restaurantId = :restaurantId AND start = :start`);

// A stopped slot stays stopped, unless it had been removed and so is new to the manager.
export const putSlotByHand = value(`
    INSERT INTO slots (restaurantId, start, day, seatsTotal)
    VALUES (:restaurantId, :start, :day, :seatsTotal)
    ON CONFLICT DO UPDATE SET seatsTotal = excluded.seatsTotal, outsideHours = 0,
        stopped = stopped AND NOT removed, removed = 0
    RETURNING id`);

// The dining day is the date in UTC four hours on. A start that conflicts is a removed slot's.
export const addPatternSlots = run(`
    INSERT INTO slots (restaurantId, start, day, seatsTotal, stayMinutes, outsideHours)
    SELECT :restaurantId, value, date(value / 1000 + 4 * 3600, 'unixepoch'),
        :seats, :stayMinutes, :outsideHours
    FROM json_each(:starts) WHERE true
    ON CONFLICT DO UPDATE SET ${AS_PLANNED}, stopped = 0, removed = 0`);

export const changePatternSlots = run(`UPDATE slots SET ${AS_PLANNED} WHERE ${LISTED}`);

export const setSeats = run("UPDATE slots SET seatsTotal = :seats WHERE id = :id");

export const setStopped = run("UPDATE slots SET stopped = :stopped WHERE id = :id");

export const setStoppedIn = run(`
    UPDATE slots SET stopped = :stopped WHERE ${IN_SPAN} AND stopped <> :stopped`);

// `stretches` is a JSON list of {from, until, isCovered}.
export const followCoverage = run(`
    UPDATE slots SET outsideHours = NOT outsideHours WHERE id IN (
        SELECT slots.id FROM jsonb_each(:stretches) CROSS JOIN slots
        WHERE restaurantId = :restaurantId AND outsideHours = value ->> '$.isCovered'
            AND start >= value ->> '$.from' AND start < value ->> '$.until'
    )`);

// Makes a function that removes the unbooked slots that meet a condition. One that an ended booking
// refers to is only marked.
const removing = (condition) => {
    const statements = [
        run(`
            DELETE FROM slots
            WHERE ${condition} AND NOT EXISTS (SELECT 1 FROM bookings WHERE slotId = slots.id)`),
        run(`UPDATE slots SET removed = 1 WHERE ${condition} AND NOT removed AND NOT ${BOOKED}`),
    ];
    return (db, parameters) => statements.forEach((statement) => statement(db, parameters));
};

export const removeListed = removing(LISTED);

export const removeUnbookedIn = removing(IN_SPAN);

export const removeUneditedIn = removing(`
    ${IN_SPAN} AND day NOT IN (SELECT day FROM editedDays WHERE restaurantId = :restaurantId)`);

// Found from an index alone, however many bookings each has.
const SLOTS_EVER_BOOKED = `
    (SELECT DISTINCT start FROM bookings WHERE ${IN_SPAN}) booked
    CROSS JOIN slots ON slots.restaurantId = :restaurantId AND slots.start = booked.start`;

export const daysEverBooked = values(`SELECT DISTINCT day FROM ${SLOTS_EVER_BOOKED}`);

export const openBookingsCutOff = all(`
    SELECT bookings.* FROM ${SLOTS_EVER_BOOKED} CROSS JOIN bookings ON slotId = slots.id
    WHERE slots.start >= :now AND (outsideHours OR dayClosed)
        AND (status = 'confirmed' OR answerBy > :now)
    ORDER BY bookings.start, bookings.id`);
