import { walkMinutesFor } from "@soraseki/domain/geo.js";
import { stationsAround } from "./byDistance.js";
import { placesMatching } from "./byName.js";
import { catalogue } from "./catalogue.js";

// Signs and maps often add a landmark in brackets: 獨協大学前〈草加松原〉. But brackets may also hold
// a prefecture, so the whole text is tried first.
const placesNamed = (query) => {
    const places = placesMatching(query);
    const name = query.replace(/[(（〈<＜].*/, "");
    return places.length > 0 || name === query ? places : placesMatching(name);
};

// With nothing typed, the best-known dining areas.
export const searchPlaces = (query, limit) =>
    (query?.trim() ? placesNamed(query) : catalogue().featured).slice(0, limit);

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
