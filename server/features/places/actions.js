import { walkMinutesFor } from "@soraseki/domain/geo.js";
import { stationsAround } from "./byDistance.js";
import { placesMatching } from "./byName.js";
import { catalogue } from "./catalogue.js";

// With nothing typed, the best-known dining areas.
export const searchPlaces = (query, limit) =>
    (query?.trim() ? placesMatching(query) : catalogue().featured).slice(0, limit);

const walkOf = (meters) => {
    const walkMeters = Math.round(meters);
    return { walkMeters, walkMinutes: walkMinutesFor(walkMeters) };
};

export const nearestStations = (point, limit) =>
    stationsAround(point, limit).map(({ station, meters }) => ({ ...station, ...walkOf(meters) }));

// In the form that a restaurant stores.
export const nearestStation = (point) => {
    const [{ station, meters }] = stationsAround(point, 1);
    const { name, nameLatin, lat, lng } = station;
    return { name, nameLatin, lat, lng, ...walkOf(meters) };
};
