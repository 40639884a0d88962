import { all, one, run, value } from "../../db/statements.js";
import { parametersFor } from "./sql.js";

const statementsFor = (table, columns) => ({
    find: one(`SELECT * FROM ${table} WHERE id = ?`),
    count: value(`SELECT count(*) FROM ${table} WHERE restaurantId = ?`),
    insert: one(`
        INSERT INTO ${table} (restaurantId, ${columns})
        VALUES (:restaurantId, ${parametersFor(columns)}) RETURNING *`),
    update: one(`
        UPDATE ${table} SET (${columns}) = (${parametersFor(columns)}) WHERE id = :id RETURNING *`),
    remove: run(`DELETE FROM ${table} WHERE id = ?`),
});

export const courseSql = statementsFor(
    "courses",
    "name, priceYen, minParty, maxParty, description",
);

export const couponSql = statementsFor(
    "coupons",
    "title, conditions, mustMentionAtBooking, validFrom, validTo, active",
);

export const everyCouponOf = all(`
    SELECT * FROM coupons WHERE restaurantId = ? ORDER BY validTo DESC, id`);
