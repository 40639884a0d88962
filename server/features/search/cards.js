import { haversineMeters } from "@soraseki/domain/geo.js";
import { TIMES_ON_A_CARD } from "@soraseki/domain/search.js";
import { photoUrls } from "../../services/photoUrls.js";
import { COVER } from "../restaurants/sql.js";
import { composed } from "./composeSql.js";
import { isOpenSql } from "./hoursSql.js";
import { bookableSlotsSql } from "./visitSql.js";

// The card of the restaurant `r`. `tests` is the SQL that reads its hours and slots.
export const cardColumnsSql = (bind, { localTime, visitDate, visit }, tests) => {
    const bestSlotsIn = (window) => `json((
        SELECT json_group_array(json_array(id, start)) FROM (
            SELECT id, start
            FROM ${tests.bookableSlotsSql(bind, window, visit.party)} AND r.onlineBooking
            ORDER BY abs(start - ${bind(window.wanted)}), start LIMIT ${TIMES_ON_A_CARD}
        )
    ))`;
    return `r.id, r.name, r.nameLatin, r.genres, r.budgetBand, r.lat, r.lng,
        r.onlineBooking, r.instantBooking, r.nearestStation, ${COVER} AS cover,
        EXISTS (
            SELECT 1 FROM coupons
            WHERE restaurantId = r.id AND ${bind(visitDate)} BETWEEN validFrom AND validTo
                AND active AND NOT hidden
        ) AS hasCoupon,
        ${tests.isOpenSql(bind, localTime)} AS openNow,
        json_array(${visit?.slotWindows.map(bestSlotsIn) ?? ""}) AS slots`;
};

const cardRows = composed(
    (bind, ids, criteria) => `
        SELECT ${cardColumnsSql(bind, criteria, { bookableSlotsSql, isOpenSql })}
        FROM json_each(${bind(JSON.stringify(ids))}) wanted
            CROSS JOIN searchEntries e ON e.id = wanted.value
            CROSS JOIN restaurants r ON r.id = e.id
        ORDER BY wanted.rowid`,
);

const stationOf = ({ name, nameLatin = null }) => ({ name, nameLatin });

// A card as it is sent.
export const cardOf = (row, origin) => ({
    id: String(row.id),
    name: row.name,
    nameLatin: row.nameLatin,
    genres: JSON.parse(row.genres),
    budgetBand: row.budgetBand,
    lat: row.lat,
    lng: row.lng,
    onlineBooking: Boolean(row.onlineBooking),
    instantBooking: Boolean(row.instantBooking),
    cover: row.cover && photoUrls(row.cover),
    nearestStation: row.nearestStation && stationOf(JSON.parse(row.nearestStation)),
    distanceMeters: origin ? Math.round(haversineMeters(origin, row)) : null,
    hasCoupon: Boolean(row.hasCoupon),
    openNow: Boolean(row.openNow),
    nextSlots: JSON.parse(row.slots)
        .flat()
        .slice(0, TIMES_ON_A_CARD)
        .sort(([, start], [, other]) => start - other)
        .map(([id, start]) => ({ id: String(id), start: new Date(start).toISOString() })),
});

export const cardsOf = (db, ids, criteria) =>
    cardRows(db, ids, criteria).map((row) => cardOf(row, criteria.origin));
