import { all, run, value } from "../../db/statements.js";

export const insertUpload = run(`
    INSERT INTO uploads (id, userId, createdAt) VALUES (:id, :userId, :now)`);

export const uploaderOf = value("SELECT userId FROM uploads WHERE id = ?");

export const uploadsLastUsedBefore = all(`
    SELECT id,
        EXISTS (SELECT 1 FROM photos WHERE uploadId = uploads.id)
        OR EXISTS (SELECT 1 FROM reportPhotos WHERE uploadId = uploads.id) AS attached
    FROM uploads WHERE coalesce(usedAt, createdAt) < :before LIMIT :limit`);

// An upload that was hidden needs its key for as long as no visible photo or report shows it.
export const keyNeededFor = value(`
    SELECT viewKey FROM uploads WHERE id = ? AND viewKey NOT NULL
        AND NOT EXISTS (SELECT 1 FROM photos WHERE uploadId = uploads.id AND NOT hidden)
        AND NOT EXISTS (
            SELECT 1 FROM reportPhotos JOIN reports ON reports.id = reportId
            WHERE uploadId = uploads.id AND status = 'published'
        )`);

export const markUsed = run("UPDATE uploads SET usedAt = :now WHERE id = :id");

export const deleteUpload = run("DELETE FROM uploads WHERE id = ?");
