import { all, one } from "../../db/statements.js";

export const bookingStates = all(`
    SELECT id, reference, restaurantId, start, status, answerBy FROM bookings
    WHERE userId = ? ORDER BY start DESC, id DESC LIMIT ?`);

const revisionOf = (part) =>
    `(SELECT revision FROM pageRevisions WHERE restaurantId = :id AND part = '${part}')`;

// Coupons and closed dates also leave a page with no write, as days pass, and so are counted.
export const pageVersions = one(`
    SELECT id, status,
        concat(${revisionOf("restaurant")}, (
            SELECT count(*) FROM coupons WHERE restaurantId = :id AND validTo >= :today
        )) AS restaurant,
        concat(${revisionOf("details")}, (
            SELECT count(*) FROM closedDates WHERE restaurantId = :id AND date >= :since
        )) AS details,
        ${revisionOf("reports")} AS reports,
        EXISTS (SELECT 1 FROM reports WHERE restaurantId = :id AND status = 'published') AS hasReports
    FROM restaurants WHERE id = :id`);
