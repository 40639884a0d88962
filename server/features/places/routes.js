import { LIMITS } from "@soraseki/domain/limits.js";
import { integer, line, position } from "@soraseki/domain/schemas/fields.js";
import { z } from "zod";
import { listOf, wholeList } from "../../http/paging.js";
import { nearestStations, searchPlaces } from "./actions.js";
import { nearbyStationResponse, placeResponse } from "./responses.js";

const limit = integer(1, LIMITS.page);

export default async (app) => {
    app.endpoint("GET /places", {
        summary: "Stations and areas by name, or the best-known dining areas",
        access: "public",
        querystring: z.object({
            q: line({ min: 0, max: LIMITS.keywords }).optional(),
            limit: limit.default(30),
        }),
        returns: listOf(placeResponse),
        handle: ({ query }) => wholeList(searchPlaces(query.q, query.limit)),
    });

    app.endpoint("GET /places/nearest", {
        summary: "The stations nearest to a position",
        access: "public",
        querystring: z.object({ ...position, limit: limit.default(5) }),
        returns: listOf(nearbyStationResponse),
        handle: ({ query }) => wholeList(nearestStations(query, query.limit)),
    });
};
