import { EARTH_RADIUS_METERS, haversineMeters, radians } from "@soraseki/domain/geo.js";
import { catalogue, lazily } from "./catalogue.js";

const southToNorth = lazily(() =>
    catalogue()
        .places.filter(({ kind }) => kind === "station")
        .sort((a, b) => a.lat - b.lat),
);

const firstNorthOf = (stations, lat) => {
    let [low, high] = [0, stations.length];
    while (low < high) {
        const middle = (low + high) >> 1;
        if (stations[middle].lat < lat) low = middle + 1;
        else high = middle;
    }
    return low;
};

// Works outwards from the point's latitude, until latitude alone puts a station too far away.
export const stationsAround = (point, count) => {
    const stations = southToNorth();
    const gapTo = (index) =>
        index >= 0 && index < stations.length
            ? radians(Math.abs(stations[index].lat - point.lat)) * EARTH_RADIUS_METERS
            : Infinity;

    const nearest = [];
    let reach = Infinity;
    let north = firstNorthOf(stations, point.lat);
    let south = north - 1;
    while (Math.min(gapTo(north), gapTo(south)) < reach) {
        const station = stations[gapTo(north) < gapTo(south) ? north++ : south--];
        const meters = haversineMeters(point, station);
        if (meters >= reach) continue;
        nearest.push({ station, meters });
        nearest.sort((a, b) => a.meters - b.meters).splice(count);
        reach = nearest[count - 1]?.meters ?? Infinity;
    }
    return nearest;
};
