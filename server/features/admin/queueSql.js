import { all, value } from "../../db/statements.js";

const lineOf = (source, since) => ({
    count: value(`SELECT count(*) FROM (SELECT 1 FROM ${source} LIMIT ?)`),
    page: all(`
        SELECT id, ${since} AS since FROM ${source}
            AND ${since} >= :since AND (${since} > :since OR id > :id)
        ORDER BY ${since}, id LIMIT :limit`),
});

const applicants = (role) =>
    lineOf(
        `users WHERE role = '${role}' AND roleStatus = 'pending' AND suspendedAt IS NULL`,
        "createdAt",
    );

export const LINES = {
    // A manager's first restaurant is judged with the manager, so it has no entry of its own.
    restaurant: lineOf(
        "restaurants INDEXED BY restaurantsInQueue WHERE status = 'pending' AND NOT clearedWithManager",
        "coalesce(submittedAt, createdAt)",
    ),
    manager: applicants("manager"),
    reporter: applicants("reporter"),
};

export const QUEUE_KINDS = Object.keys(LINES);

// The one that approving the manager would clear, or else their oldest draft.
export const firstRestaurantOf = value(`
    SELECT id FROM restaurants WHERE managerId = ? ORDER BY clearedWithManager DESC, id LIMIT 1`);
