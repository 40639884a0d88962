import { all, run, value } from "../../db/statements.js";

export const isActiveManager = value(`
    SELECT role = 'manager' AND roleStatus = 'approved'
        AND suspendedAt IS NULL AND deletedAt IS NULL
    FROM users WHERE id = ?`);

export const hasSubmittedAny = value(`
    SELECT EXISTS (
        SELECT 1 FROM restaurants
        WHERE managerId = ? AND (status <> 'draft' OR submittedAt IS NOT NULL)
    )`);

export const pendingRestaurantsOf = all(`
    SELECT * FROM restaurants INDEXED BY restaurantsByManager
    WHERE managerId = ? AND status = 'pending'`);

export const submit = run(`
    UPDATE restaurants SET status = 'pending', submittedAt = :now, clearedWithManager = :cleared
    WHERE id = :id`);

export const makeLive = run(`
    UPDATE restaurants
    SET status = 'live', moderationReason = NULL, publishedAt = coalesce(publishedAt, :now)
    WHERE id = :id`);

export const reject = run(`
    UPDATE restaurants SET status = 'draft', moderationReason = :reason, clearedWithManager = 0
    WHERE id = :id`);

export const withdraw = run("UPDATE restaurants SET status = 'draft' WHERE id = ?");

export const hide = run(`
    UPDATE restaurants SET status = 'hidden', moderationReason = :reason WHERE id = :id`);
