import { client } from "./client";

const asking =
    (path) =>
    ({ signal, ...params }) =>
        client.get(path, { params, signal });

export const fetchHome = asking("/home");
export const fetchResults = asking("/restaurants");
export const fetchAlternatives = asking("/restaurants/alternatives");
export const fetchSuggestions = asking("/suggestions");
export const fetchPlaces = asking("/places");
export const fetchMap = asking("/map");
