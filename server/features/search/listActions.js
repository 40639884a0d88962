import { isByDistance, SORTS, TOTAL_CAP } from "@soraseki/domain/search.js";
import { cardsOf } from "./cards.js";
import { criteriaOf } from "./criteria.js";
import * as sql from "./listSql.js";
import { rankedPage } from "./ranking.js";
import { sourcesFor } from "./sourceSql.js";

const CARDS_IN_CAROUSEL = 10;

const idsOf = (keys) => keys.map(({ tie }) => Math.abs(tie));

export const totalOf = (count) => ({
    total: Math.min(count, TOTAL_CAP),
    totalIsCapped: count > TOTAL_CAP,
});

export const listRestaurants = (db, query, now) => {
    const { sort, limit, cursor } = query;
    const criteria = criteriaOf(query, now);
    const page = {
        byBand: sort === "budget",
        byDistance: isByDistance(query),
        after: cursor && { band: cursor[1], rank: cursor[2], tie: cursor[3] },
        rows: limit + 1,
    };
    const sorted = sql.countAndPage(db, sourcesFor(db, criteria), criteria.origin, page);
    const [{ count }] = sorted;
    const keys =
        count > TOTAL_CAP ? rankedPage(db, criteria, page) : sorted.filter(({ tie }) => tie);
    const last = keys.length > limit && keys[limit - 1];
    return {
        items: cardsOf(db, idsOf(keys.slice(0, limit)), criteria),
        ...totalOf(count),
        nextCursor: last ? [SORTS.indexOf(sort), last.band, last.rank, last.tie].join("_") : null,
    };
};

export const showHome = (db, viewpoint, now) => {
    const criteria = criteriaOf(viewpoint, now);
    const trending = { ...viewpoint, trending: true, limit: CARDS_IN_CAROUSEL };
    return {
        trending: listRestaurants(db, trending, now).items,
        newest: cardsOf(db, idsOf(sql.newest(db, criteria, { rows: CARDS_IN_CAROUSEL })), criteria),
    };
};
