// A source gives the FROM and WHERE of some matches, as `e`. The sources of a search yield each
// match once between them, so choosing them is only a matter of speed.
import { value } from "../../db/statements.js";
import { allOf } from "./composeSql.js";
import { filterSql } from "./filterSql.js";
import { cellsOverBox, cellsOverCircle } from "./grid.js";
import { tokenQuery } from "./tokens.js";
import { dayHasSlotSql, firstPlaceOn, hasSlotSql } from "./visitSql.js";

const CELLS_ACROSS = 8;

const EVERYWHERE = { cells: [0], shift: 48 };

// Up to this many entries are quicker to fetch one by one than an area is to read.
const RARE_WORD_ENTRIES = 1500;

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

export const inCircle = (criteria) =>
    inCells(cellsOverCircle(criteria.origin, criteria.meters, CELLS_ACROSS), criteria);

export const withTokens = (criteria) => [
    (bind) => `searchTokens(${bind(tokenQuery(criteria.words))}) token
        CROSS JOIN searchEntries e ON e.id = token.rowid WHERE ${filterSql(bind, criteria)}`,
];

export const byAge = (criteria) => entries("INDEXED BY searchByAge", criteria);

const countWithTokens = value(`
    SELECT count(*) FROM (SELECT 1 FROM searchTokens(?) LIMIT ${RARE_WORD_ENTRIES})`);

// Sources that are short wherever the search looks, if the filters give any.
export const shortlistFor = (db, criteria) => {
    const { ids, trending, words } = criteria;
    if (ids) return entries("NOT INDEXED", criteria);
    if (trending) return entries("INDEXED BY searchTrending", criteria);
    const isRare = words.length > 0 && countWithTokens(db, tokenQuery(words)) < RARE_WORD_ENTRIES;
    return isRare ? withTokens(criteria) : undefined;
};

export const sourcesFor = (db, criteria) => {
    const { meters, bounds, words } = criteria;
    const shortlist = shortlistFor(db, criteria);
    if (shortlist) return shortlist;
    if (meters !== undefined) return inCircle(criteria);
    if (bounds) return inCells(cellsOverBox(bounds, CELLS_ACROSS), criteria);
    return words.length > 0 ? withTokens(criteria) : inCells(EVERYWHERE, criteria);
};
