import { LIMITS } from "./limits.js";

export const EARTH_RADIUS_METERS = 6_371_000;

// The pace that Japanese listings use for "minutes from the station".
const WALK_METERS_PER_MINUTE = 80;

export const radians = (degrees) => (degrees * Math.PI) / 180;

export const haversineMeters = (from, to) => {
    const halfChordSquared =
        Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
        Math.cos(radians(from.lat)) *
            Math.cos(radians(to.lat)) *
            Math.sin(radians(to.lng - from.lng) / 2) ** 2;
    return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)));
};

export const walkMinutesFor = (meters) => Math.max(1, Math.ceil(meters / WALK_METERS_PER_MINUTE));

// An island may be hundreds of kilometres from its nearest railway.
export const isWalkable = ({ walkMeters }) => walkMeters <= LIMITS.walkMeters;
