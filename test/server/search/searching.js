import assert from "node:assert/strict";
import { EARTH_RADIUS_METERS, radians } from "@soraseki/domain/geo.js";
import { japanTime } from "@soraseki/domain/time.js";
import * as responses from "@soraseki/server/features/search/responses.js";
import { startApi } from "../../support/api.js";
import { TOKYO_STATION } from "../../support/givens.js";
import { at } from "../../support/time.js";

// The server sends these answers unchecked, so every one that a test sees is checked here.
const RESPONSES = {
    "/genres": responses.genresResponse,
    "/home": responses.homeResponse,
    "/map": responses.mapResponse,
    "/restaurants": responses.resultsResponse,
    "/restaurants/alternatives": responses.alternativesResponse,
    "/suggestions": responses.suggestionsResponse,
};

export const BOOK_NOW = { ...TOKYO_STATION, radius: 1, instant: true, date: "today", party: 2 };

export const metersNorth = (meters) => ({
    lat: TOKYO_STATION.lat + meters / EARTH_RADIUS_METERS / radians(1),
    lng: TOKYO_STATION.lng,
});

export const boundsAround = ({ lat, lng }, degrees) => ({
    north: lat + degrees,
    south: lat - degrees,
    east: lng + degrees,
    west: lng - degrees,
});

export const namesOf = (cards) => cards.map(({ name }) => name);

export const startSearching = (test, options) => {
    const api = startApi(test, options);
    const get = async (path, query = {}) => {
        const answer = await api.ok(`GET ${path}?${new URLSearchParams(query)}`);
        assert.deepEqual(RESPONSES[path].parse(answer), answer);
        return answer;
    };
    const search = (query) => get("/restaurants", query);

    const everyPage = async (query) => {
        const { items, nextCursor } = await search(query);
        return nextCursor
            ? [...items, ...(await everyPage({ ...query, cursor: nextCursor }))]
            : items;
    };

    return {
        ...api,
        get,
        search,
        everyPage,
        setClock: (time) => api.clock.set(at(time)),
        names: async (query) => namesOf((await search(query)).items),
        // The times that the cards offer, as a clock in Japan shows them.
        times: async (query) =>
            (await search(query)).items.flatMap(({ nextSlots }) =>
                nextSlots.map(({ start }) => japanTime(Date.parse(start))),
            ),
    };
};
