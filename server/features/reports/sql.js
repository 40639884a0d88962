import { all, one, run, value } from "../../db/statements.js";
import { SELECT_REPORTS } from "../restaurants/sql.js";

export const insertReport = value(`
    INSERT INTO reports (reporterId, restaurantId, title, body, visitDate, createdAt)
    VALUES (:reporterId, :restaurantId, :title, :body, :visitDate, :now) RETURNING id`);

export const insertReportPhoto = run(`
    INSERT INTO reportPhotos (reportId, "order", uploadId) VALUES (:reportId, :order, :uploadId)`);

export const findReport = one(`${SELECT_REPORTS} WHERE reports.id = ?`);

export const reportsBy = all(`${SELECT_REPORTS}
    WHERE reporterId = :reporterId AND reports.id < :before
    ORDER BY reports.id DESC LIMIT :limit`);
