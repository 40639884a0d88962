import { all, value } from "../../db/statements.js";
import { composed } from "./composeSql.js";
import { filterSql } from "./filterSql.js";
import { inCells } from "./sourceSql.js";

// Read cell by cell, the entries arrive in groups already and need no sorting.
export const groupMatches = composed(
    (bind, grid, criteria, shortlist) => `
        SELECT e.place >> ${bind(grid.shift)} AS number, count(*) AS count, e.id AS anyId,
            sum(e.lat) AS latSum, sum(e.lng) AS lngSum,
            max(e.lat) AS north, min(e.lat) AS south, max(e.lng) AS east, min(e.lng) AS west
        FROM ${(shortlist ?? inCells(grid, criteria))(bind)}
        WHERE ${filterSql(bind, criteria)}
        GROUP BY ${shortlist ? "number" : "cell.rowid"}`,
);

export const largestSummedShift = value("SELECT max(shift) FROM searchCellSizes WHERE shift <= ?");

export const groupSummedCells = all(`
    SELECT wanted.value AS number, sum(count) AS count, anyId,
        sum(latSum) AS latSum, sum(lngSum) AS lngSum,
        max(north) AS north, min(south) AS south, max(east) AS east, min(west) AS west
    FROM json_each(:cells) wanted CROSS JOIN searchCells
    WHERE shift = :summedShift
        AND cell >= wanted.value << (:shift - :summedShift)
        AND cell < (wanted.value + 1) << (:shift - :summedShift)
    GROUP BY wanted.rowid`);

export const pinRows = all(`
    SELECT id, name, nameLatin, genres, lat, lng FROM restaurants
    WHERE id IN (SELECT value FROM json_each(?))`);
