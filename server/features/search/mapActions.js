import { criteriaOf } from "./criteria.js";
import { filtersNothing } from "./filterSql.js";
import * as sql from "./mapSql.js";
import { gridOver, markersOf } from "./markers.js";
import { shortlistFor } from "./sourceSql.js";

const groupByCell = (db, grid, criteria) => {
    const { cells, shift } = grid;
    const summedShift = filtersNothing(criteria) && sql.largestSummedShift(db, shift);
    return summedShift
        ? sql.groupSummedCells(db, { cells: JSON.stringify(cells), shift, summedShift })
        : sql.groupMatches(db, grid, criteria, shortlistFor(db, grid, criteria));
};

// Cells at the edge of the view count whole, so that a cluster keeps its count as the map moves.
export const showMap = (db, query, now) => {
    const { bounds, ...criteria } = criteriaOf(query, now);
    const grid = gridOver(bounds);
    return markersOf(db, groupByCell(db, grid, criteria), grid, bounds);
};
