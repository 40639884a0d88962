import { RADIUS_CHOICES, WIDEST_RADIUS, withDefaults } from "@soraseki/domain/search.js";
import { addDays, japanDate } from "@soraseki/domain/time.js";
import { criteriaOf } from "./criteria.js";
import { totalOf } from "./listActions.js";
import { countUpToCap } from "./listSql.js";
import { sourcesFor } from "./sourceSql.js";

const RADII = [...RADIUS_CHOICES, 10, 25, WIDEST_RADIUS];

const PLACE = ["lat", "lng", "radius", "north", "south", "east", "west"];

const FILTERS = "q genres budget time date instant onlineBooking openNow trending".split(" ");

const clearing = (query, names) =>
    Object.fromEntries(names.filter((name) => name in query).map((name) => [name, null]));

const changed = (query, change) =>
    Object.fromEntries(Object.entries({ ...query, ...change }).filter(([, set]) => set !== null));

// Each group runs from the smallest change to the largest, and offers the first that helps.
const singleChanges = (query, { meters, visitDate }, today) => [
    [
        ...RADII.filter((radius) => radius * 1000 > meters).map((radius) => ({
            kind: "widerRadius",
            change: { radius },
        })),
        { kind: "anywhere", change: clearing(query, PLACE) },
    ],
    query.date
        ? [{ kind: "nextDay", change: { date: addDays(visitDate < today ? today : visitDate, 1) } }]
        : [],
    ...FILTERS.filter((filter) => query[filter]).map((filter) => [
        {
            kind: "clearFilter",
            filter,
            // A time that stayed behind would mean today.
            change: clearing(query, filter === "date" ? ["date", "time"] : [filter]),
        },
    ]),
];

const lastResorts = (query) =>
    [FILTERS, [...FILTERS, ...PLACE]].map((names) => ({
        kind: "clearAll",
        change: clearing(query, names),
    }));

export const listAlternatives = (db, query, now) => {
    const countWith = (change) => {
        const criteria = criteriaOf(withDefaults(changed(query, change)), now);
        return countUpToCap(db, sourcesFor(db, criteria))[0].count;
    };
    const countNow = countWith({});

    const firstThatHelps = (group) => {
        // If the largest change finds no more, none of the smaller ones will.
        if (group.length > 1 && countWith(group.at(-1).change) <= countNow) return [];
        for (const alternative of group) {
            const count = countWith(alternative.change);
            if (count > countNow) return [{ ...alternative, ...totalOf(count) }];
        }
        return [];
    };

    const groups = singleChanges(query, criteriaOf(query, now), japanDate(now));
    const items = groups.flatMap(firstThatHelps);
    return {
        items: items.length > 0 ? items : firstThatHelps(lastResorts(query)),
        nextCursor: null,
    };
};
