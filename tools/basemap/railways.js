import { lines } from "japan-train-data";
import { distance, project } from "./plane.js";

// These skip stations on other lines' tracks, and would cut across the map.
const THROUGH_SERVICES = /成田エクスプレス|湘南新宿ライン|上野東京ライン/;

// The source lists a line's branches one after another. A hop this many times the line's usual
// one is taken for the jump between them.
const JUMP = 4;

const runsOf = (stops) => {
    const hops = stops.slice(1).map((stop, index) => distance(stops[index], stop));
    const usual = hops.toSorted((a, b) => a - b)[hops.length >> 1];
    const runs = [[stops[0]]];
    hops.forEach((hop, index) => {
        if (hop > JUMP * usual) runs.push([]);
        runs.at(-1).push(stops[index + 1]);
    });
    return runs.filter((run) => run.length > 1);
};

// The source repeats a line for each of its prefectures.
export const railways = () =>
    [...new Map(lines.map((line) => [line.id, line])).values()]
        .filter(({ name }) => !THROUGH_SERVICES.test(name.ja))
        .flatMap(({ id, name, stations }) =>
            runsOf(stations.map(({ location }) => project(location))).map((points) => ({
                // JR's lines share one colour.
                hue: name.ja.startsWith("JR") ? 0 : id,
                points,
            })),
        );
