import { LIMITS } from "@soraseki/domain/limits.js";
import { integer, readWith } from "@soraseki/domain/schemas/fields.js";
import { saying } from "@soraseki/domain/schemas/issues.js";
import { z } from "zod";

// A cursor is the sort key of a page's last row: one or more numbers.
const cursorOf = (length) =>
    readWith(
        (text) => {
            const key = text.split("_").map(Number);
            const isWhole = key.length === length && key.join("_") === text;
            return isWhole && key.every(Number.isFinite) ? key : undefined;
        },
        saying("Use the nextCursor of the page before", "前のページのnextCursorを指定してください"),
    );

export const pageQuery = ({ keyLength = 1, limit = LIMITS.page } = {}) =>
    z.object({
        limit: integer(1, LIMITS.page).default(limit),
        cursor: cursorOf(keyLength).optional(),
    });

// Give it `limit + 1` rows: the extra one only tells that another page follows.
export const pageOf = (rows, limit, keyOf = (row) => [row.id]) => ({
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? keyOf(rows[limit - 1]).join("_") : null,
});

// A page by falling id. `select({ before, limit })` gives the rows whose id is below `before`.
export const newestFirst = ({ limit, cursor: [before] = [Infinity] }, select, keyOf) =>
    pageOf(select({ before, limit: limit + 1 }), limit, keyOf);

export const wholeList = (items) => ({ items, nextCursor: null });

export const listOf = (item) =>
    z.object({ items: z.array(item), nextCursor: z.string().nullable() });
