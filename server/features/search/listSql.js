// Every list is in the order of (band, rank, tie), which is also its cursor. The band is 0
// unless the sort is by budget, and the rank is the distance or else the age.
import { TOTAL_CAP } from "@soraseki/domain/search.js";
import { composed, limitSql } from "./composeSql.js";
import { chordSql } from "./filterSql.js";
import { byAge, inArea, withTokens } from "./sourceSql.js";

const UP_TO_CAP = `LIMIT ${TOTAL_CAP + 1}`;

const BY_AGE = "-e.publishedAt AS rank, -e.id AS tie";

const byDistanceSql = (bind, origin) => `${chordSql(bind, origin)} AS rank, e.id AS tie`;

const selectSql = (bind, columns, sources) =>
    sources.map((source) => `SELECT ${columns} FROM ${source(bind)}`).join(" UNION ALL ");

export const countUpToCap = composed(
    (bind, sources) =>
        `SELECT count(*) AS count FROM (${selectSql(bind, "1", sources)} ${UP_TO_CAP})`,
);

// One pass gives the count and, unless that is past the cap, the page. Each row has the count,
// and a page of nothing is one row of nulls.
export const countAndPage = composed((bind, sources, origin, page) => {
    const { byBand, byDistance, after, rows } = page;
    const key = `${byBand ? "e.band" : "0"} AS band,
        ${byDistance ? byDistanceSql(bind, origin) : BY_AGE}`;
    const cursor = after && [after.band, after.rank, after.tie].map(bind);
    return `
        WITH matches AS MATERIALIZED (${selectSql(bind, key, sources)} ${UP_TO_CAP}),
            total AS (SELECT count(*) AS count FROM matches)
        SELECT * FROM total LEFT JOIN (
            SELECT * FROM matches ${after ? `WHERE (band, rank, tie) > (${cursor})` : ""}
            ORDER BY band, rank, tie
            LIMIT (SELECT iif(count > ${TOTAL_CAP}, 0, ${bind(rows)}) FROM total)
        )
        ORDER BY band, rank, tie`;
});

export const nearest = composed(
    (bind, criteria, { after, rows }) => `
        SELECT * FROM (${selectSql(bind, byDistanceSql(bind, criteria.origin), inArea(criteria))})
        ${after ? `WHERE (rank, tie) > (${bind(after.rank)}, ${bind(after.tie)})` : ""}
        ORDER BY rank, tie ${limitSql(bind, rows)}`,
);

export const newest = composed(
    (bind, criteria, { after, rows }) => `
        ${selectSql(bind, BY_AGE, byAge(criteria))}
        ${after ? `AND (e.publishedAt, e.id) < (${bind(-after.rank)}, ${bind(-after.tie)})` : ""}
        ORDER BY e.publishedAt DESC, e.id DESC ${limitSql(bind, rows)}`,
);

// Of the matches up to the cap: a whole name first, then names that begin with the text.
// Spaces play no part.
export const bestNamed = composed((bind, criteria, { text, rows }) => {
    const start = `\n${text.replaceAll(" ", "")}`;
    const columns = "e.id, char(10) || replace(names, ' ', '') || char(10) AS lines";
    return `
        SELECT id FROM (${selectSql(bind, columns, withTokens(criteria))} ${UP_TO_CAP})
        ORDER BY NOT instr(lines, ${bind(`${start}\n`)}), NOT instr(lines, ${bind(start)}), id
        ${limitSql(bind, rows)}`;
});
