import { all, one, run, value } from "../../db/statements.js";

const restaurantNamed = (id) =>
    `(SELECT json_object('name', name, 'nameLatin', nameLatin) FROM restaurants WHERE id = ${id})`;

export const entriesOf = all(`
    SELECT e.*, ${restaurantNamed("b.restaurantId")} AS restaurant
    FROM pointEntries e LEFT JOIN bookings b ON b.id = e.bookingId
    WHERE e.userId = :userId AND e.id < :before ORDER BY e.id DESC LIMIT :limit`);

export const spendPoints = run(`
    INSERT INTO pointEntries (userId, delta, reason, createdAt) VALUES (:userId, -:points, 'voucher', :now)`);

const VOUCHERS = `SELECT v.*, ${restaurantNamed("v.restaurantId")} AS restaurant FROM vouchers v`;

export const vouchersOf = all(
    `${VOUCHERS} WHERE userId = :userId AND v.id < :before ORDER BY v.id DESC LIMIT :limit`,
);

export const findVoucher = one(`${VOUCHERS} WHERE code = ?`);

export const countActiveVouchers = value(`
    SELECT count(*) FROM vouchers WHERE userId = :id AND usedAt IS NULL AND expiresAt >= :today`);

export const insertVoucher = run(`
    INSERT INTO vouchers (userId, code, valueYen, expiresAt, createdAt)
    VALUES (:userId, :code, :valueYen, :expiresAt, :now)`);

export const markVoucherUsed = run(
    "UPDATE vouchers SET usedAt = :now, restaurantId = :restaurantId WHERE code = :code",
);
