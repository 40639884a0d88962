import { all, run } from "../../db/statements.js";

export const restaurantsOf = all("SELECT * FROM restaurants WHERE managerId = ? ORDER BY id");

// The row stays, nameless, since restaurants' records of past visits refer to it.
export const ERASURES = [
    run(`
        UPDATE users SET authSubject = NULL, passwordHash = NULL, displayName = '', phone = NULL,
            role = 'diner', roleStatus = 'approved', rejectionReason = NULL, deletedAt = :now
        WHERE id = :id`),
    run("DELETE FROM sessions WHERE userId = :id"),
    run("DELETE FROM resetCodes WHERE userId = :id"),
    run("DELETE FROM bookmarks WHERE userId = :id"),
    run("DELETE FROM idempotencyKeys WHERE userId = :id"),
];
