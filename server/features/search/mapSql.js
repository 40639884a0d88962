import { all, value } from "../../db/statements.js";
import { composed } from "./composeSql.js";
import { inCells } from "./sourceSql.js";

export const GROUP_COLUMNS = `
    count(*) AS count, e.id AS anyId,
    sum(e.lat) AS latSum, sum(e.lng) AS lngSum,
    max(e.lat) AS north, min(e.lat) AS south, max(e.lng) AS east, min(e.lng) AS west`;

const JOINED_GROUPS = `
    sum(count) AS count, anyId, sum(latSum) AS latSum, sum(lngSum) AS lngSum,
    max(north) AS north, min(south) AS south, max(east) AS east, min(west) AS west`;

// Read cell by cell, matches arrive in groups already and need no sorting. Each source gives
// its own group for a cell.
export const groupMatches = composed((bind, grid, criteria, shortlist) => {
    const groups = (shortlist ?? inCells(grid, criteria)).map(
        (source) => `
            SELECT ${shortlist ? `e.place >> ${bind(grid.shift)}` : "cell.value"} AS number,
                ${GROUP_COLUMNS}
            FROM ${source(bind)} GROUP BY ${shortlist ? "number" : "cell.rowid"}`,
    );
    return `SELECT number, ${JOINED_GROUPS} FROM (${groups.join(" UNION ALL ")}) GROUP BY number`;
});

export const largestSummedShift = value("SELECT max(shift) FROM searchCellSizes WHERE shift <= ?");

export const groupSummedCells = all(`
    SELECT wanted.value AS number, ${JOINED_GROUPS}
    FROM json_each(:cells) wanted CROSS JOIN searchCells
    WHERE shift = :summedShift
        AND cell >= wanted.value << (:shift - :summedShift)
        AND cell < (wanted.value + 1) << (:shift - :summedShift)
    GROUP BY wanted.rowid`);

export const pinRows = all(`
    SELECT id, name, nameLatin, genres, lat, lng FROM restaurants
    WHERE id IN (SELECT value FROM json_each(?))`);
