import { writeFileSync } from "node:fs";
import { pack, UNIT_ZOOM } from "./plane.js";
import { railways } from "./railways.js";
import { quartersOf, readStations } from "./stations.js";
import { waterNear } from "./water.js";

const OUTPUT = new URL("../../dev/standIns/map/basemap.generated.json", import.meta.url);

const stations = readStations();
const layers = {
    water: waterNear(stations).map((ring) => [pack(ring)]),
    quarters: quartersOf(stations).map((ring) => [pack(ring)]),
    railways: railways().map(({ points, hue }) => [pack(points), hue]),
    stations: stations.map((each) => [pack([each]), each.name, each.nameLatin, each.firstZoom]),
};

writeFileSync(
    OUTPUT,
    `${JSON.stringify({ unitZoom: UNIT_ZOOM, ...layers }).replaceAll("],[", "],\n[")}\n`,
);
for (const [name, shapes] of Object.entries(layers))
    console.log(`${name}: ${shapes.length} shapes, ${JSON.stringify(shapes).length} characters`);
