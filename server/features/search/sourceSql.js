// A source is a FROM clause that yields the entries worth testing, as `e`. Any source that
// misses no match gives the same answer, so choosing one is only a matter of speed.
import { value } from "../../db/statements.js";
import { cellsOverBox, cellsOverCircle } from "./grid.js";
import { tokenQuery } from "./tokens.js";

const CELLS_ACROSS = 8;

// Up to this many entries are quicker to fetch one by one than an area is to read.
const RARE_WORD_ENTRIES = 1500;

export const inCells =
    ({ cells, shift }, { words }) =>
    (bind) => {
        const bits = bind(shift);
        return `json_each(${bind(JSON.stringify(cells))}) cell
            CROSS JOIN searchEntries e
                INDEXED BY ${words.length > 0 ? "searchTextByPlace" : "searchByPlace"}
                ON e.place >= cell.value << ${bits} AND e.place < (cell.value + 1) << ${bits}`;
    };

export const inCircle = (criteria) =>
    inCells(cellsOverCircle(criteria.origin, criteria.meters, CELLS_ACROSS), criteria);

export const withTokens = (words) => (bind) => `
    searchTokens(${bind(tokenQuery(words))}) token
    CROSS JOIN searchEntries e ON e.id = token.rowid`;

export const byAge = () => "searchEntries e INDEXED BY searchByAge";

const countWithTokens = value(`
    SELECT count(*) FROM (SELECT 1 FROM searchTokens(?) LIMIT ${RARE_WORD_ENTRIES})`);

// A source that is short wherever the search looks, if the filters give one.
export const shortlistFor = (db, { ids, trending, words }) => {
    if (ids) return () => "searchEntries e NOT INDEXED";
    if (trending) return () => "searchEntries e INDEXED BY searchTrending";
    const isRare = words.length > 0 && countWithTokens(db, tokenQuery(words)) < RARE_WORD_ENTRIES;
    return isRare ? withTokens(words) : undefined;
};

export const sourceFor = (db, criteria) => {
    const { meters, bounds, words } = criteria;
    const shortlist = shortlistFor(db, criteria);
    if (shortlist) return shortlist;
    if (meters !== undefined) return inCircle(criteria);
    if (bounds) return inCells(cellsOverBox(bounds, CELLS_ACROSS), criteria);
    return words.length > 0 ? withTokens(words) : () => "searchEntries e INDEXED BY searchByPlace";
};
