import { all, one, run } from "../../db/statements.js";

export const photosOf = all(`SELECT * FROM photos WHERE restaurantId = ? ORDER BY "order", id`);

export const findPhoto = one("SELECT * FROM photos WHERE id = ?");

export const insertPhoto = one(`
    INSERT INTO photos (restaurantId, uploadId, kind, "order")
    VALUES (:restaurantId, :uploadId, :kind, :order) RETURNING *`);

export const setKind = run("UPDATE photos SET kind = :kind WHERE id = :id");

export const setOrder = run(`UPDATE photos SET "order" = :order WHERE id = :id`);

export const deletePhoto = run("DELETE FROM photos WHERE id = ?");
