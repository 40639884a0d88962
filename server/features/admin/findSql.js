import { values } from "../../db/statements.js";

const SHELF_SIZE = 2 ** 40;

const ofRestaurant = "restaurantId = :restaurantId";

// For each table: its shelf in adminSearch, and the condition that each filter adds.
const TABLES = {
    users: {
        shelf: 0,
        always: "deletedAt IS NULL",
        filters: { suspended: "suspendedAt IS NOT NULL" },
    },
    restaurants: {
        shelf: 1,
        filters: {
            hidden: "status = 'hidden'",
            trending: "trending = 1",
            userId: "managerId = :userId",
        },
    },
    reports: {
        shelf: 2,
        filters: {
            hidden: "status = 'hidden'",
            restaurantId: ofRestaurant,
            userId: "reporterId = :userId",
        },
    },
    coupons: { shelf: 3, filters: { hidden: "hidden = 1", restaurantId: ofRestaurant } },
    photos: { filters: { hidden: "hidden = 1", restaurantId: ofRestaurant } },
};

const listing = (table, conditions) =>
    `SELECT id FROM ${table} WHERE id < :before AND ${conditions} ORDER BY id DESC LIMIT :limit`;

// Tokens narrow the candidates down, and the text decides.
const searching = (table, conditions) => {
    const first = TABLES[table].shelf * SHELF_SIZE;
    return `
        SELECT id FROM adminSearch(:tokens) hit CROSS JOIN ${table} ON id = hit.rowid - ${first}
        WHERE hit.rowid > ${first}
            AND hit.rowid < ${first} + CAST(min(:before, ${SHELF_SIZE}) AS INTEGER)
            AND NOT EXISTS (SELECT 1 FROM json_each(:words) WHERE instr(hit.text, value) = 0)
            AND ${conditions}
        ORDER BY hit.rowid DESC LIMIT :limit`;
};

const statements = new Map();

export const findIds = (db, table, criteria) => {
    const { always = "TRUE", filters } = TABLES[table];
    const asked = Object.keys(filters).filter((name) => criteria[name]);
    const conditions = [always, ...asked.map((name) => filters[name])].join(" AND ");
    const sql = (criteria.tokens ? searching : listing)(table, conditions);
    if (!statements.has(sql)) statements.set(sql, values(sql));
    return statements.get(sql)(db, criteria);
};
