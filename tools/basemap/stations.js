import { Delaunay } from "d3-delaunay";
import { readFileSync } from "node:fs";
import { distance, project, UNIT_ZOOM } from "./plane.js";

const PLACES = new URL("../../server/features/places/places.generated.json", import.meta.url);

// A map of the whole country names these first. The rest are listed busiest first.
const LANDMARKS = ["東京", "大阪", "札幌", "博多", "仙台", "名古屋", "広島", "京都", "新宿"];

// The pixels that a name keeps to itself.
const LABEL = { width: 80, height: 44 };

// How far the illustrative streets reach from a station, about 2 km.
const TOWN_REACH = 500;

const rankOf = ({ name }) => LANDMARKS.indexOf(name) + 1 || LANDMARKS.length + 1;

// The zoom from which a name is clear of those of all busier stations.
const firstZoomOf = (station, busier) => {
    const gap = busier.reduce(
        (least, { x, y }) =>
            Math.min(
                least,
                Math.max(
                    Math.abs(x - station.x) / LABEL.width,
                    Math.abs(y - station.y) / LABEL.height,
                ),
            ),
        2 ** UNIT_ZOOM,
    );
    return Math.min(19, Math.ceil(10 * (UNIT_ZOOM - Math.log2(gap))) / 10);
};

export const readStations = () =>
    JSON.parse(readFileSync(PLACES, "utf8"))
        .places.filter(([id]) => id.startsWith("station-"))
        .map(([, name, nameLatin, , lat, lng]) => ({ name, nameLatin, ...project({ lat, lng }) }))
        .sort((a, b) => rankOf(a) - rankOf(b))
        .map((station, rank, all) => ({
            ...station,
            firstZoom: firstZoomOf(station, all.slice(0, rank)),
        }));

// The ground that is nearer to one station than to any other, as far as a town would reach.
export const quartersOf = (stations) => {
    const everywhere = [0, 0, 256 * 2 ** UNIT_ZOOM, 256 * 2 ** UNIT_ZOOM];
    const cells = Delaunay.from(stations.map(({ x, y }) => [x, y])).voronoi(everywhere);
    return [...cells.cellPolygons()].map((cell) => {
        const station = stations[cell.index];
        return cell.slice(1).map(([x, y]) => {
            const share = Math.min(1, TOWN_REACH / distance(station, { x, y }));
            return {
                x: Math.round(station.x + (x - station.x) * share),
                y: Math.round(station.y + (y - station.y) * share),
            };
        });
    });
};
