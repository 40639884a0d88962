import { run, values } from "../../db/statements.js";

const visibility = (table, assignment) =>
    run(`UPDATE ${table} SET ${assignment}, moderationReason = :reason WHERE id = :id`);

export const setHidden = {
    reports: visibility("reports", "status = iif(:hidden, 'hidden', 'published')"),
    photos: visibility("photos", "hidden = :hidden"),
    coupons: visibility("coupons", "hidden = :hidden"),
};

export const setTrending = run("UPDATE restaurants SET trending = :trending WHERE id = :id");

export const setHiddenWithManager = run(`
    UPDATE restaurants SET hiddenWithManager = :isSo, moderationReason = :reason WHERE id = :id`);

export const takeHiddenWithManager = values(`
    UPDATE restaurants SET hiddenWithManager = 0 WHERE managerId = ? AND hiddenWithManager
    RETURNING id`);

export const setSuspension = run(`
    UPDATE users SET suspendedAt = :since, suspensionReason = :reason WHERE id = :id`);
