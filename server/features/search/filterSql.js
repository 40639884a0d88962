// The one WHERE clause behind lists, counts, suggestions and the map. It calls the entry `e`.
import { EARTH_RADIUS_METERS, radians } from "@soraseki/domain/geo.js";
import { allOf, anyOf } from "./composeSql.js";
import { isOpenSql } from "./hoursSql.js";
import { genreBitsOf } from "./traits.js";
import { suitsVisitSql } from "./visitSql.js";

export const HALF_WAY_ROUND = Math.PI * EARTH_RADIUS_METERS;

// Distances are compared as the square of the chord through a unit sphere.
const chordOf = (meters) => (2 * Math.sin(meters / EARTH_RADIUS_METERS / 2)) ** 2;

export const metersOf = (chord) => 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(chord) / 2);

export const chordSql = (bind, origin) => {
    const [lat, lng] = [radians(origin.lat), radians(origin.lng)];
    const gaps = [
        `(e.x - ${bind(Math.cos(lat) * Math.cos(lng))})`,
        `(e.y - ${bind(Math.cos(lat) * Math.sin(lng))})`,
        `(e.z - ${bind(Math.sin(lat))})`,
    ];
    return gaps.map((gap) => `${gap} * ${gap}`).join(" + ");
};

const inBoundsSql = (bind, { north, south, east, west }) => `
    e.lat BETWEEN ${bind(south)} AND ${bind(north)}
    AND (e.lng >= ${bind(west)} ${west <= east ? "AND" : "OR"} e.lng <= ${bind(east)})`;

const hasGenreSql = (bind, genres) =>
    genres.length > 0 && `e.genreBits & ${bind(genreBitsOf(genres))}`;

const RUN_ONS = { text: "runOns", names: "substr(runOns, 1, instr(runOns, char(10)))" };

export const holdsWordSql = (bind, { text, runOn, column }) =>
    anyOf([
        `instr(${column}, ${bind(text)})`,
        runOn && runOn !== text && `instr(${column}, ${bind(runOn)})`,
        runOn && `instr(${RUN_ONS[column]}, ${bind(` ${runOn}`)})`,
    ]);

const hasWordSql = (bind, word) =>
    anyOf([hasGenreSql(bind, word.genres), holdsWordSql(bind, word)]);

// SQLite tests these in order, so the cheap ones come first.
export const filterSql = (bind, criteria) => {
    const { origin, meters, bounds, ids, bands, visit } = criteria;
    return allOf([
        hasGenreSql(bind, criteria.genres),
        bands && `e.band BETWEEN ${bind(BigInt(bands[0]))} AND ${bind(BigInt(bands.at(-1)))}`,
        criteria.onlineBooking && "e.onlineBooking",
        criteria.instant && "e.instantBooking",
        criteria.trending && "e.trending",
        meters < HALF_WAY_ROUND && `${chordSql(bind, origin)} <= ${bind(chordOf(meters))}`,
        bounds && inBoundsSql(bind, bounds),
        ids && `e.id IN (SELECT value FROM json_each(${bind(JSON.stringify(ids))}))`,
        ...criteria.words.map((word) => hasWordSql(bind, word)),
        criteria.openNow && isOpenSql(bind, criteria.localTime),
        visit && suitsVisitSql(bind, visit),
    ]);
};

export const filtersNothing = (criteria) => filterSql(String, criteria) === allOf([]);
