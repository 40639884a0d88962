import { all, run } from "../../db/statements.js";
import { COVER } from "../restaurants/sql.js";

// A hidden restaurant keeps its bookmarks, and returns to the list when it is live again.
const LIVE_BOOKMARKS = `
    bookmarks b JOIN restaurants r ON r.id = b.restaurantId
    WHERE b.userId = :userId AND +r.status = 'live'`;

export const savedRestaurants = all(`
    SELECT r.*, ${COVER} AS cover, b.id AS bookmarkId, b.restaurantId, b.createdAt
    FROM ${LIVE_BOOKMARKS} AND b.id < :before
    ORDER BY b.id DESC LIMIT :limit`);

export const bookmarksOf = all(`
    SELECT b.restaurantId, b.createdAt FROM ${LIVE_BOOKMARKS} ORDER BY b.id DESC`);

export const insertBookmark = run(`
    INSERT INTO bookmarks (userId, restaurantId, createdAt) VALUES (?, ?, ?)
    ON CONFLICT DO NOTHING`);

export const deleteBookmark = run("DELETE FROM bookmarks WHERE userId = ? AND restaurantId = ?");
