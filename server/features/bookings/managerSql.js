import { all, one, value } from "../../db/statements.js";

export const findGuest = one(`
    SELECT iif(deletedAt IS NULL, displayName, NULL) AS name, phone FROM users WHERE id = ?`);

const pageBy = (time, rows) =>
    all(`SELECT * ${rows} AND (${time}, id) > (:time, :id) ORDER BY ${time}, id LIMIT :limit`);

const OF_RESTAURANT = "FROM bookings WHERE restaurantId = :restaurantId";

// A list's own lower bound comes in as the first page's key, so that the index starts from there.
export const pageOfRequests = pageBy("answerBy", `${OF_RESTAURANT} AND answerBy IS NOT NULL`);

export const countRequests = value(`SELECT count(*) ${OF_RESTAURANT} AND answerBy >= :from`);

const UNMARKED = `${OF_RESTAURANT} AND status = 'confirmed' AND start < :until`;

export const pageOfUnmarked = pageBy("start", UNMARKED);

export const countUnmarked = value(`SELECT count(*) ${UNMARKED}`);

export const pageOfSheet = pageBy(
    "start",
    `${OF_RESTAURANT} AND start < :until AND status NOT IN ('requested', 'declined')`,
);

export const totalsOfSheet = one(`
    SELECT count(*) AS bookings, coalesce(sum(partySize), 0) AS guests
    ${OF_RESTAURANT} AND start >= :from AND start < :until
        AND status IN ('confirmed', 'completed')`);
