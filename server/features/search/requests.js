import { required, saying } from "@soraseki/domain/schemas/issues.js";
import {
    boundsSchema,
    searchFiltersSchema,
    searchSort,
    viewpointSchema,
} from "@soraseki/domain/schemas/search.js";
import { isByDistance, SORTS, withDefaults } from "@soraseki/domain/search.js";
import { z } from "zod";
import { pageQuery } from "../../http/paging.js";

const GIVEN_TOGETHER = [["lat", "lng"], Object.keys(boundsSchema.shape)];

const southOfNorth = saying("Must be at most north", "north以下にしてください");

const sameSearch = saying(
    "This cursor belongs to another search",
    "別の検索のカーソルは使えません",
);

// The last part of a cursor is an id, which is negative in a list by age.
const suitsCursor = ({ cursor: [sortNumber, , , tie], sort, lat }) =>
    SORTS[sortNumber] === sort && tie > 0 === isByDistance({ sort, lat });

// Blank parameters count as left out, and a repeated one as a list.
const tidy = (query) =>
    Object.fromEntries(
        Object.entries(query)
            .map(([name, given]) => [name, String(given)])
            .filter(([, given]) => given.trim() !== ""),
    );

const checkTogether = (query, context) => {
    const refuse = (name, complaint) =>
        context.addIssue({ code: "custom", path: [name], ...complaint });
    for (const names of GIVEN_TOGETHER) {
        const missing = names.filter((name) => !(name in query));
        if (missing.length < names.length) missing.forEach((name) => refuse(name, required));
    }
    if (query.south > query.north) refuse("south", southOfNorth);
    if (query.cursor && !suitsCursor(query)) refuse("cursor", sameSearch);
};

const queryOf = (schema) => z.preprocess(tidy, schema.superRefine(checkTogether));

export const listQuery = queryOf(
    searchFiltersSchema.extend({
        sort: searchSort.default("distance"),
        ...pageQuery({ keyLength: 4, limit: 20 }).shape,
    }),
).transform(withDefaults);

export const mapQuery = queryOf(searchFiltersSchema.extend(boundsSchema.shape)).transform(
    withDefaults,
);

export const homeQuery = queryOf(viewpointSchema);

export const suggestionsQuery = queryOf(
    viewpointSchema.extend({ q: searchFiltersSchema.shape.q.default("") }),
);
