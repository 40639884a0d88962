import { EARTH_RADIUS_METERS, radians } from "@soraseki/domain/geo.js";

const METERS_PER_DEGREE = radians(EARTH_RADIUS_METERS);

// As a share of the points' spread, so that no marker is cut by the map's edge.
const BREATHING_ROOM = 0.35;

const widened = (degrees, margin) => {
    const [low, high] = [Math.min(...degrees), Math.max(...degrees)];
    const room = Math.max(margin, (high - low) * BREATHING_ROOM);
    return [low - room, high + room];
};

// Holds all the points, with at least `meters` to spare on every side.
export const boundsAround = (points, meters) => {
    const margin = meters / METERS_PER_DEGREE;
    const along = (axis) => points.map((point) => point[axis]);
    const [south, north] = widened(along("lat"), margin);
    const [west, east] = widened(along("lng"), margin / Math.cos(radians(points[0].lat)));
    return { north, south, east, west };
};
