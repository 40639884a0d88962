import { LIMITS } from "@soraseki/domain/limits.js";
import { pageOf } from "../../http/paging.js";
import { firstRestaurantOf, LINES, QUEUE_KINDS } from "./queueSql.js";
import { RECORDS } from "./records.js";

const subjectOf = (db, { kind, id }) => {
    if (kind === "restaurant") {
        const restaurant = RECORDS.restaurants(db, id);
        return { restaurant, user: restaurant.manager };
    }
    const draftId = kind === "manager" && firstRestaurantOf(db, id);
    return {
        user: RECORDS.users(db, id),
        restaurant: draftId ? RECORDS.restaurants(db, draftId) : null,
    };
};

// The kinds are merged by time, then by their place in QUEUE_KINDS, then by id.
const entriesAfter = (db, kind, [since, lastPlace, lastId], limit) => {
    const place = QUEUE_KINDS.indexOf(kind);
    const id = place === lastPlace ? lastId : (lastPlace - place) * Infinity;
    return LINES[kind].page(db, { since, id, limit }).map((row) => ({ ...row, kind, place }));
};

export const listQueue = ({ db }, { kind, limit, cursor = [0, 0, 0] }) => {
    const entries = (kind ? [kind] : QUEUE_KINDS)
        .flatMap((each) => entriesAfter(db, each, cursor, limit + 1))
        .sort((one, other) => one.since - other.since);
    const { items, nextCursor } = pageOf(entries, limit, (row) => [row.since, row.place, row.id]);
    return {
        items: items.map((entry) => ({ ...entry, ...subjectOf(db, entry) })),
        nextCursor,
        counts: Object.fromEntries(
            QUEUE_KINDS.map((each) => [each, LINES[each].count(db, LIMITS.queueCounted)]),
        ),
    };
};
