import { radians } from "../../domain/geo.js";

// Positions are Web Mercator pixels at this zoom, about 4 m each.
export const UNIT_ZOOM = 15;

const WORLD = 256 * 2 ** UNIT_ZOOM;

export const project = ({ lat, lng }) => ({
    x: Math.round(WORLD * (0.5 + lng / 360)),
    y: Math.round(WORLD * (0.5 - Math.asinh(Math.tan(radians(lat))) / (2 * Math.PI))),
});

export const distance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

// The steps from point to point, in base 36.
export const pack = (points) =>
    points
        .flatMap((point, index) => {
            const last = points[index - 1] ?? { x: 0, y: 0 };
            return [point.x - last.x, point.y - last.y];
        })
        .map((step) => step.toString(36))
        .join(" ");
