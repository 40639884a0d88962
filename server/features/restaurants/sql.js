import { all, one, values } from "../../db/statements.js";

// The first visible photo of the restaurant that the surrounding query calls `r`.
export const COVER = `(
    SELECT uploadId FROM photos WHERE restaurantId = r.id AND hidden = 0 ORDER BY "order" LIMIT 1
)`;

export const findRestaurant = one(`SELECT r.*, ${COVER} AS cover FROM restaurants r WHERE id = ?`);

export const hoursOf = all(`
    SELECT weekday, opens, closes FROM openingHours WHERE restaurantId = ? ORDER BY weekday, opens`);

export const closedDatesOf = values(`
    SELECT date FROM closedDates WHERE restaurantId = :id AND date >= :since ORDER BY date`);

export const visiblePhotosOf = all(`
    SELECT * FROM photos WHERE restaurantId = ? AND hidden = 0 ORDER BY "order"`);

export const coursesOf = all("SELECT * FROM courses WHERE restaurantId = ? ORDER BY priceYen, id");

// Those that start later are included: they can be attached to a booking for then.
export const unexpiredCouponsOf = all(`
    SELECT * FROM coupons
    WHERE restaurantId = :id AND validTo >= :today AND active AND NOT hidden
    ORDER BY validFrom, id`);

export const SELECT_REPORTS = `
    SELECT reports.*, users.displayName AS reporterName,
        (SELECT json_group_array(uploadId ORDER BY "order") FROM reportPhotos
         WHERE reportId = reports.id) AS uploadIds
    FROM reports JOIN users ON users.id = reporterId`;

export const publishedReportsOf = all(`${SELECT_REPORTS}
    WHERE restaurantId = :id AND status = 'published' AND reports.id < :before
    ORDER BY reports.id DESC LIMIT :limit`);
