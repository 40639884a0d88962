import { all, run, value } from "../../db/statements.js";
import { COVER } from "../restaurants/sql.js";

const PROFILE = `name, nameKana, nameLatin, genres, budgetBand, phone, address, lat, lng,
    nearestStation, onlineBooking, instantBooking`;

export const parametersFor = (columns) => columns.replace(/\w+/g, ":$&");

export const insertRestaurant = value(`
    INSERT INTO restaurants (managerId, createdAt, ${PROFILE})
    VALUES (:managerId, :now, ${parametersFor(PROFILE)}) RETURNING id`);

export const updateProfile = run(`
    UPDATE restaurants SET (${PROFILE}) = (${parametersFor(PROFILE)}) WHERE id = :id`);

export const restaurantsOf = all(`
    SELECT r.*, ${COVER} AS cover FROM restaurants r
    WHERE managerId = :managerId AND id > :after ORDER BY id LIMIT :limit`);

export const hasTakenVoucher = value("SELECT 1 FROM vouchers WHERE restaurantId = ?");

const deleteBelongings = [
    "slots",
    "slotPatterns",
    "editedDays",
    "openingHours",
    "closedDates",
    "photos",
    "courses",
    "coupons",
].map((table) => run(`DELETE FROM ${table} WHERE restaurantId = ?`));

const deleteRow = run("DELETE FROM restaurants WHERE id = ?");

export const deleteRestaurant = (db, id) => {
    for (const statement of [...deleteBelongings, deleteRow]) statement(db, id);
};

export const deleteHoursExcept = run(`
    DELETE FROM openingHours
    WHERE restaurantId = :restaurantId AND (weekday, opens, closes) NOT IN (
        SELECT value ->> 'weekday', value ->> 'opens', value ->> 'closes' FROM json_each(:hours)
    )`);

export const insertPeriod = run(`
    INSERT INTO openingHours (restaurantId, weekday, opens, closes)
    VALUES (:restaurantId, :weekday, :opens, :closes) ON CONFLICT DO NOTHING`);

export const reopenDatesExcept = run(`
    DELETE FROM closedDates
    WHERE restaurantId = :restaurantId AND date NOT IN (SELECT value FROM json_each(:dates))`);
