import { bounds, point } from "leaflet";
import basemap from "./basemap.generated.json";

// The reverse of `pack` in tools/basemap/plane.js.
const unpack = (text) => {
    const steps = text.split(" ").map((step) => parseInt(step, 36));
    const points = [];
    for (let index = 0; index < steps.length; index += 2)
        points.push(point(steps[index], steps[index + 1]).add(points.at(-1) ?? [0, 0]));
    return points;
};

const shapeOf = ([packed, ...facts]) => {
    const points = unpack(packed);
    return { points, box: bounds(points), facts };
};

export const UNIT_ZOOM = basemap.unitZoom;
export const WATER = basemap.water.map(shapeOf);
export const QUARTERS = basemap.quarters.map(shapeOf);
export const RAILWAYS = basemap.railways.map(shapeOf);
export const STATIONS = basemap.stations.map(shapeOf);
