import { one, run } from "../../db/statements.js";

export const findPattern = one("SELECT * FROM slotPatterns WHERE restaurantId = ?");

export const furthestBehind = one(`
    SELECT * FROM slotPatterns WHERE filledThrough < ? ORDER BY filledThrough LIMIT 1`);

export const putPattern = one(`
    INSERT INTO slotPatterns (restaurantId, pattern, filledThrough)
    VALUES (:restaurantId, :pattern, :lastDay)
    ON CONFLICT DO UPDATE SET pattern = excluded.pattern, filledThrough = excluded.filledThrough
    RETURNING *`);

export const setFilledThrough = run(`
    UPDATE slotPatterns SET filledThrough = :lastDay WHERE restaurantId = :restaurantId`);

export const deletePattern = one("DELETE FROM slotPatterns WHERE restaurantId = ? RETURNING *");
