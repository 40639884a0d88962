// Finds a page among more matches than are worth sorting, by reading outwards or backwards in
// time only until the page is full.
import { BUDGET_BANDS } from "@soraseki/domain/budget.js";
import { HALF_WAY_ROUND, metersOf } from "./filterSql.js";
import { reachesInto } from "./grid.js";
import * as sql from "./listSql.js";
import { bandOf } from "./traits.js";

const FIRST_RING_METERS = 100;
const RING_GROWTH = 2;

const isAmid = ({ lat, lng }, bounds) =>
    reachesInto(bounds, { north: lat, south: lat, east: lng, west: lng });

const nearest = (db, criteria, page) => {
    const { origin, bounds, meters = HALF_WAY_ROUND } = criteria;
    // Rings from afar would read all that lies on the way.
    if (bounds && !isAmid(origin, bounds)) return sql.nearest(db, criteria, page);

    const hole = page.after ? metersOf(page.after.rank) : 0;
    for (let width = FIRST_RING_METERS; hole + width < meters; width *= RING_GROWTH) {
        const found = sql.nearest(db, { ...criteria, hole, meters: hole + width }, page);
        if (found.length === page.rows) return found;
    }
    return sql.nearest(db, { ...criteria, hole }, page);
};

export const rankedPage = (db, criteria, { byBand, byDistance, after, rows }) => {
    const read = byDistance ? nearest : sql.newest;
    const bands = byBand ? (criteria.bands ?? BUDGET_BANDS.map(bandOf)) : [0];
    const found = [];
    for (const band of bands.filter((each) => !after || each >= after.band)) {
        const keys = read(db, byBand ? { ...criteria, bands: [band] } : criteria, {
            after: band === after?.band ? after : undefined,
            rows: rows - found.length,
        });
        found.push(...keys.map((key) => ({ band, ...key })));
        if (found.length === rows) break;
    }
    return found;
};
