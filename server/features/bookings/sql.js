import { all, one, run, value } from "../../db/statements.js";

const ACCOUNT_OPEN = "suspendedAt IS NULL AND deletedAt IS NULL";

export const isAccountOpen = value(`SELECT ${ACCOUNT_OPEN} FROM users WHERE id = ?`);

export const findSlot = one("SELECT * FROM slots WHERE id = ?");

export const findCourse = one("SELECT * FROM courses WHERE id = ? AND restaurantId = ?");

export const findCoupon = one(
    "SELECT * FROM coupons WHERE id = ? AND restaurantId = ? AND active AND NOT hidden",
);

export const findBooking = one("SELECT * FROM bookings WHERE id = ?");

export const findOwnBooking = one("SELECT * FROM bookings WHERE id = ? AND userId = ?");

export const insertBooking = one(`
    INSERT INTO bookings (
        reference, userId, restaurantId, slotId, start, partySize, course, coupon, note, status,
        pointsToEarn, createdAt, answerBy, remindAt
    ) VALUES (
        :reference, :userId, :restaurantId, :slotId, :start, :partySize, :course, :coupon, :note,
        :status, :pointsToEarn, :createdAt, :answerBy, :remindAt
    )
    ON CONFLICT (reference) DO NOTHING
    RETURNING *`);

export const updateStatus = one(`
    UPDATE bookings
    SET status = :status, endedBy = :endedBy, reason = :reason, answerBy = :answerBy,
        remindAt = :remindAt
    WHERE id = :id RETURNING *`);

// Confirmed or still waiting for an answer, and starting after a given time.
const OPEN_AFTER = `(
    status IN ('requested', 'confirmed') AND (answerBy IS NULL OR answerBy > :now)
    AND start > :after
)`;

export const openBookingsOfUser = all(
    `SELECT * FROM bookings WHERE userId = :id AND ${OPEN_AFTER}`,
);

export const openVisitsOfUser = all(
    `SELECT restaurantId, start FROM bookings WHERE userId = :id AND ${OPEN_AFTER}`,
);

export const openBookingsOfRestaurant = all(
    `SELECT * FROM bookings WHERE restaurantId = :id AND ${OPEN_AFTER}`,
);

const latestFirst = (condition) =>
    all(`
        SELECT * FROM bookings WHERE userId = :userId AND (start, id) < (:start, :id) AND ${condition}
        ORDER BY start DESC, id DESC LIMIT :limit`);

export const pageOfBookings = {
    all: latestFirst("TRUE"),
    past: latestFirst(`NOT ${OPEN_AFTER}`),
    upcoming: all(`
        SELECT * FROM bookings WHERE userId = :userId AND (start, id) > (:start, :id) AND ${OPEN_AFTER}
        ORDER BY start, id LIMIT :limit`),
};

export const overdueRequests = all(
    "SELECT * FROM bookings WHERE answerBy <= ? ORDER BY answerBy LIMIT 100",
);

export const takeDueReminders = all(
    "UPDATE bookings SET remindAt = NULL WHERE remindAt <= ? RETURNING * LIMIT 100",
);

// A suspended account's balance is frozen, and a deleted one has nobody to spend it.
const credit = (condition) =>
    run(`
        INSERT INTO pointEntries (userId, delta, reason, bookingId, createdAt)
        SELECT b.userId, b.pointsToEarn, 'booking', b.id, :now
        FROM bookings b JOIN users u ON u.id = b.userId
        WHERE ${condition} AND b.status = 'completed' AND b.pointsToEarn > 0 AND ${ACCOUNT_OPEN}
        ON CONFLICT (bookingId) DO NOTHING`);

export const creditVisit = credit("b.id = :id");

export const creditVisitsOfUser = credit("b.userId = :id");

export const eraseWordsOfUser = run(`
    UPDATE bookings SET note = '', reason = NULL
    WHERE userId = ? AND (note <> '' OR reason NOT NULL)`);
