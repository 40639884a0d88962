// A source gives the FROM and WHERE of some matches, as `e`. The sources of a search yield each
// match once between them, so choosing them is only a matter of speed.
import { value } from "../../db/statements.js";
import { allOf } from "./composeSql.js";
import { filterSql } from "./filterSql.js";
import { cellsOverBox, cellsOverCircle } from "./grid.js";
import { tokenQuery } from "./tokens.js";
import { dayHasSlotSql, firstPlaceOn, hasSlotSql } from "./visitSql.js";

const CELLS_ACROSS = 8;
const CELLS_ACROSS_RING = 24;

const EVERYWHERE = { cells: [0], shift: 48 };

// Fetching an entry by its id costs about as much as reading this many in the order of place.
const FETCH_COST = 3;

// A word found in more entries fills a page, and reaches the cap, early in any large area.
const COMMON_WORD_ENTRIES = 6000;

const entries = (index, criteria) => [
    (bind) => `searchEntries e ${index} WHERE ${filterSql(bind, criteria)}`,
];

const cellByCellSql = (bind, { cells, shift }, table, key, offset = 0n) => {
    const [bits, first] = [bind(shift), bind(offset)];
    return `json_each(${bind(JSON.stringify(cells))}) cell CROSS JOIN ${table}
        ON ${key} >= ${first} + (cell.value << ${bits})
        AND ${key} < ${first} + ((cell.value + 1) << ${bits})`;
};

const entriesInCells = (grid, criteria, condition) => (bind) => {
    const index = criteria.words.length > 0 ? "searchTextByPlace" : "searchByPlace";
    return `${cellByCellSql(bind, grid, `searchEntries e INDEXED BY ${index}`, "e.place")}
        WHERE ${allOf([condition, filterSql(bind, criteria)])}`;
};

// Before 05:00 today is two dining days, and a restaurant counts under the first that suits.
const daysInCells = (grid, { visit, onlineBooking, ...criteria }) =>
    visit.slotWindows.map((window, index) => (bind) => {
        const needsEntry = criteria.words.length > 0 || criteria.openNow;
        const earlier = visit.slotWindows.slice(0, index);
        return `${cellByCellSql(bind, grid, "searchDays e", "e.dayPlace", firstPlaceOn(window.day))}
            ${needsEntry ? "CROSS JOIN searchEntries entry ON entry.id = e.id" : ""}
            WHERE ${allOf([
                dayHasSlotSql(bind, window, visit.party),
                filterSql(bind, criteria),
                ...earlier.map((other) => `NOT ${hasSlotSql(bind, other, visit.party)}`),
            ])}`;
    });

export const inCells = (grid, criteria) => {
    const { visit } = criteria;
    if (!visit) return [entriesInCells(grid, criteria)];
    const phoneOnly = visit.phoneWindows.length > 0 ? "NOT e.onlineBooking" : "false";
    return [...daysInCells(grid, criteria), entriesInCells(grid, criteria, phoneOnly)];
};

const areaOf = (criteria) => {
    const { meters, hole, bounds } = criteria;
    const across = hole ? CELLS_ACROSS_RING : CELLS_ACROSS;
    if (meters !== undefined) return cellsOverCircle(criteria, across);
    return bounds ? cellsOverBox(bounds, across) : EVERYWHERE;
};

export const inArea = (criteria) => inCells(areaOf(criteria), criteria);

export const withTokens = (criteria) => [
    (bind) => `searchTokens(${bind(tokenQuery(criteria.words))}) token
        CROSS JOIN searchEntries e ON e.id = token.rowid WHERE ${filterSql(bind, criteria)}`,
];

export const byAge = (criteria) => entries("INDEXED BY searchByAge", criteria);

// Cells finer than any that is summed up count as their share of the one around them.
const estimateEntries = value(`
    SELECT total(count) / (1 << max(size.shift - :shift, 0))
    FROM (
        SELECT coalesce(max(shift) FILTER (WHERE shift <= :shift), min(shift)) AS shift
        FROM searchCellSizes
    ) size
        CROSS JOIN json_each(:cells) CROSS JOIN searchCells USING (shift)
    WHERE cell BETWEEN value << :shift >> shift AND (((value + 1) << :shift) - 1) >> shift`);

const hasMoreWithTokens = value("SELECT 1 FROM searchTokens(?) LIMIT 1 OFFSET ? + 0");

const areRare = (db, words, { cells, shift }) => {
    const present = estimateEntries(db, { cells: JSON.stringify(cells), shift });
    const worthFetching = Math.min(Math.floor(present / FETCH_COST), COMMON_WORD_ENTRIES);
    return !hasMoreWithTokens(db, tokenQuery(words), worthFetching);
};

// Sources that are quicker than reading the area, if the filters give any.
export const shortlistFor = (db, area, criteria) => {
    const { ids, trending, words } = criteria;
    if (ids) return entries("NOT INDEXED", criteria);
    if (trending) return entries("INDEXED BY searchTrending", criteria);
    if (words.length === 0) return undefined;
    const hasNoOtherWayIn = area === EVERYWHERE && !criteria.visit;
    return hasNoOtherWayIn || areRare(db, words, area) ? withTokens(criteria) : undefined;
};

export const sourcesFor = (db, criteria) => {
    const area = areaOf(criteria);
    return shortlistFor(db, area, criteria) ?? inCells(area, criteria);
};
