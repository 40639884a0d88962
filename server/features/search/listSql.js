// Every list is in the order of (band, rank, tie), which is also its cursor. The band is 0
// unless the sort is by budget, and the rank is the distance or else the age.
import { TOTAL_CAP } from "@soraseki/domain/search.js";
import { allOf, composed, limitSql } from "./composeSql.js";
import { chordSql, filterSql } from "./filterSql.js";
import { byAge, inCircle, withTokens } from "./sourceSql.js";

const BY_AGE = "-e.publishedAt AS rank, -e.id AS tie";

const byDistanceSql = (bind, { origin }) => `${chordSql(bind, origin)} AS rank, e.id AS tie`;

const matchesUpToCap = (bind, source, criteria) =>
    `FROM ${source(bind)} WHERE ${filterSql(bind, criteria)} LIMIT ${TOTAL_CAP + 1}`;

export const countUpToCap = composed(
    (bind, source, criteria) =>
        `SELECT count(*) AS count FROM (SELECT 1 ${matchesUpToCap(bind, source, criteria)})`,
);

// One pass gives a first row with the count, then the page. Past the cap, the page is only that
// of the matches which the pass came across.
export const countAndPage = composed(
    (bind, source, criteria, { byBand, byDistance, after, rows }) => `
        WITH matches AS MATERIALIZED (
            SELECT ${byBand ? "e.band" : "0"} AS band,
                ${byDistance ? byDistanceSql(bind, criteria) : BY_AGE}
            ${matchesUpToCap(bind, source, criteria)}
        )
        SELECT count(*) AS count, NULL AS band, NULL AS rank, NULL AS tie FROM matches
        UNION ALL
        SELECT NULL, band, rank, tie FROM matches
        WHERE ${allOf([after && `(band, rank, tie) > (${[after.band, after.rank, after.tie].map(bind)})`])}
        ORDER BY band, rank, tie ${limitSql(bind, rows + 1)}`,
);

export const nearestInCircle = composed(
    (bind, criteria, { after, rows }) => `
        SELECT ${byDistanceSql(bind, criteria)} FROM ${inCircle(criteria)(bind)}
        WHERE ${allOf([
            after && `(rank, tie) > (${bind(after.rank)}, ${bind(after.tie)})`,
            filterSql(bind, criteria),
        ])}
        ORDER BY rank, tie ${limitSql(bind, rows)}`,
);

export const newest = composed(
    (bind, criteria, { after, rows }) => `
        SELECT ${BY_AGE} FROM ${byAge()}
        WHERE ${allOf([
            after && `(e.publishedAt, e.id) < (${bind(-after.rank)}, ${bind(-after.tie)})`,
            filterSql(bind, criteria),
        ])}
        ORDER BY e.publishedAt DESC, e.id DESC ${limitSql(bind, rows)}`,
);

// Of the matches up to the cap: a whole name first, then names that begin with the text.
export const bestNamed = composed((bind, criteria, { text, rows }) => {
    const [lines, start] = ["char(10) || names || char(10)", `char(10) || ${bind(text)}`];
    return `
        SELECT id
        FROM (SELECT e.id, e.names ${matchesUpToCap(bind, withTokens(criteria.words), criteria)})
        ORDER BY NOT instr(${lines}, ${start} || char(10)), NOT instr(${lines}, ${start}), id
        ${limitSql(bind, rows)}`;
});
