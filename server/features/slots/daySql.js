import { run, value, values } from "../../db/statements.js";

export const isClosed = value(`
    SELECT count(*) FROM closedDates WHERE restaurantId = :restaurantId AND date = :day`);

export const close = run(`
    INSERT INTO closedDates (restaurantId, date) VALUES (:restaurantId, :day)
    ON CONFLICT DO NOTHING`);

export const reopen = run(`
    DELETE FROM closedDates WHERE restaurantId = :restaurantId AND date = :day`);

export const editedDays = values(`
    SELECT day FROM editedDays
    WHERE restaurantId = :restaurantId AND day BETWEEN :firstDay AND :lastDay`);

export const markEdited = run(`
    INSERT INTO editedDays (restaurantId, day) VALUES (:restaurantId, :day) ON CONFLICT DO NOTHING`);

export const unmarkEdited = run(`
    DELETE FROM editedDays WHERE restaurantId = :restaurantId AND day = :day`);

export const forgetEditsBefore = run("DELETE FROM editedDays WHERE day < :day LIMIT :limit");
