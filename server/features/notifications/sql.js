import { all, one, run, value } from "../../db/statements.js";

export const managerOf = value("SELECT managerId FROM restaurants WHERE id = ?");

export const insertNotification = run(`
    INSERT INTO notifications (userId, bookingId, kind, audience, read, createdAt)
    VALUES (:userId, :bookingId, :kind, :audience, :read, :now)`);

// A notification with all that its wording needs.
const WITH_BOOKING = `
    SELECT n.*, b.restaurantId, b.reference, b.start, b.partySize, b.status, b.answerBy, b.endedBy,
        b.reason, r.name, r.nameLatin, r.phone, r.address,
        iif(guest.deletedAt IS NULL, guest.displayName, NULL) AS guestName,
        (SELECT delta FROM pointEntries WHERE bookingId = b.id) AS points
    FROM notifications n
    JOIN bookings b ON b.id = n.bookingId
    JOIN restaurants r ON r.id = b.restaurantId
    JOIN users guest ON guest.id = b.userId`;

export const findNotification = one(`${WITH_BOOKING} WHERE n.id = ?`);

export const pageOfNotifications = all(`
    ${WITH_BOOKING} WHERE n.userId = :userId AND n.id > :after AND n.id < :before
    ORDER BY n.id DESC LIMIT :limit`);

export const countUnread = value(
    "SELECT count(*) FROM (SELECT 1 FROM notifications WHERE userId = ? AND read = 0 LIMIT ?)",
);

export const markOneRead = run("UPDATE notifications SET read = 1 WHERE id = ? AND userId = ?");

export const markReadUpTo = run(
    "UPDATE notifications SET read = 1 WHERE id <= ? AND userId = ? AND read = 0",
);
