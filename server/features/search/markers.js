// Turns the matches of each cell of a map's grid into pins and clusters.
import { haversineMeters } from "@soraseki/domain/geo.js";
import { cellsOverBox, reachesInto } from "./grid.js";
import { pinRows } from "./mapSql.js";

// Along the map's longer side. On a phone a cell is then 70 to 155 points tall.
const CELLS_ACROSS = 10;

// As a share of a cell: markers any closer would cover each other.
const MARKER_GAP = 0.6;

// No zoom shows restaurants this close as pins that a thumb can tell apart.
const SAME_SPOT_METERS = 25;

// Cells are fixed to the globe, not to the view, so panning leaves the clusters as they are.
export const gridOver = (bounds) => cellsOverBox(bounds, CELLS_ACROSS);

const middleOf = ({ latSum, lngSum, count }) => ({ lat: latSum / count, lng: lngSum / count });

// Largest first, each group joins a marker that is too close to it or else becomes one. Markers
// stay where they began, and so stay apart.
const spacedApart = (groups, gap) => {
    const markers = [];
    for (const group of groups.sort((a, b) => b.count - a.count || a.number - b.number)) {
        const { lat, lng } = middleOf(group);
        const marker = markers.find(
            (placed) => Math.abs(placed.lat - lat) < gap && Math.abs(placed.lng - lng) < gap,
        );
        if (marker) {
            marker.count += group.count;
            marker.north = Math.max(marker.north, group.north);
            marker.south = Math.min(marker.south, group.south);
            marker.east = Math.max(marker.east, group.east);
            marker.west = Math.min(marker.west, group.west);
        } else {
            markers.push({ ...group, lat, lng });
        }
    }
    return markers;
};

const clusterOf = ({ number, count, lat, lng, north, south, east, west }, { shift }) => ({
    id: `${shift}-${number}`,
    count,
    lat,
    lng,
    bounds: { north, south, east, west },
    sameSpot:
        haversineMeters({ lat: north, lng: east }, { lat: south, lng: west }) <= SAME_SPOT_METERS,
});

const pinOf = (row) => ({ ...row, id: String(row.id), genres: JSON.parse(row.genres) });

export const markersOf = (db, groups, grid, view) => {
    const inView = groups.filter((group) => reachesInto(view, group));
    const markers = spacedApart(inView, MARKER_GAP * grid.degrees);
    const alone = markers.filter(({ count }) => count === 1).map(({ anyId }) => anyId);
    return {
        pins: pinRows(db, JSON.stringify(alone)).map(pinOf),
        clusters: markers.filter(({ count }) => count > 1).map((each) => clusterOf(each, grid)),
    };
};
