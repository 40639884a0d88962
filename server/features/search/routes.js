import { GENRES } from "@soraseki/domain/genres.js";
import { wholeList } from "../../http/paging.js";
import { createSearchPool } from "./pool.js";
import { homeQuery, listQuery, mapQuery, suggestionsQuery } from "./requests.js";
import * as responses from "./responses.js";

export default async (app) => {
    const pool = createSearchPool(app.context);
    app.addHook("onClose", pool.close);

    const answerWith = (action) => (request, reply) => {
        reply.type("application/json");
        return pool.answer(action, request.query);
    };

    app.endpoint("GET /genres", {
        summary: "Every genre, with its names",
        access: "public",
        returns: responses.genresResponse,
        handle: () => wholeList(GENRES),
    });

    app.endpoint("GET /home", {
        summary: "Trending restaurants, nearest first, and the newest ones",
        access: "public",
        querystring: homeQuery,
        returns: responses.homeResponse,
        handle: answerWith("showHome"),
    });

    app.endpoint("GET /restaurants", {
        summary: "Search for restaurants",
        access: "public",
        querystring: listQuery,
        returns: responses.resultsResponse,
        handle: answerWith("listRestaurants"),
    });

    app.endpoint("GET /restaurants/alternatives", {
        summary: "Changes to a search that would find more",
        access: "public",
        querystring: listQuery,
        returns: responses.alternativesResponse,
        handle: answerWith("listAlternatives"),
    });

    app.endpoint("GET /map", {
        summary: "Pins and clusters for the visible part of a map",
        access: "public",
        querystring: mapQuery,
        returns: responses.mapResponse,
        handle: answerWith("showMap"),
    });

    app.endpoint("GET /suggestions", {
        summary: "Places, genres and restaurants for what has been typed so far",
        access: "public",
        querystring: suggestionsQuery,
        returns: responses.suggestionsResponse,
        handle: answerWith("suggest"),
    });
};
