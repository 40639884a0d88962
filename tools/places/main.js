import { writeFileSync } from "node:fs";
import { soundOf, spellingOf } from "../../server/features/places/keys.js";
import { placesNamed, readAddedPlaces, readList } from "./lists.js";
import { municipalitiesOf } from "./municipalities.js";
import { addReadings, spokenName } from "./readings.js";
import { readStations } from "./stations.js";

const OUTPUT = new URL("../../server/features/places/places.generated.json", import.meta.url);

// No source counts passengers, so lines and nearby stations stand for how busy a place is.
const BUSTLE = { line: 10, mostNeighbours: 25, neighbourDegrees: 0.035, district: 54 };

const bustleOf = ({ lat, lng, lineCount = 1 }, positions) => {
    const neighbours = positions.filter(
        (other) =>
            Math.abs(other.lat - lat) < BUSTLE.neighbourDegrees &&
            Math.abs(other.lng - lng) < BUSTLE.neighbourDegrees,
    );
    return lineCount * BUSTLE.line + Math.min(neighbours.length, BUSTLE.mostNeighbours);
};

const keyOf = (name) => soundOf(name) || spellingOf(name);

// Only aliases that find something which the two names do not.
const usefulAliases = ({ name, nameLatin, aliases }) => {
    const byKey = new Map([...aliases, spokenName(nameLatin)].map((text) => [keyOf(text), text]));
    for (const own of [name, nameLatin]) byKey.delete(keyOf(own));
    return [...byKey.values()];
};

const labelOf = ({ kind, prefecture, name }) => `${kind} ${prefecture} ${name}`;

const repeatedLabels = (places) => {
    const labels = places.map(labelOf).sort();
    return new Set(labels.filter((label, index) => label === labels[index - 1]));
};

const rowOf = (place, twins) => {
    const { id, name, nameLatin, prefecture, lat, lng, line } = place;
    const position = [lat, lng].map((degrees) => Number(degrees.toFixed(5)));
    const row = [id, name, nameLatin, prefecture, ...position, usefulAliases(place)];
    return line && twins.has(labelOf(place)) ? [...row, line] : row;
};

const stations = [...readStations(), ...readAddedPlaces("opened", "station")];
addReadings(stations);
const positions = stations.map(({ lat, lng }) => ({ lat, lng }));
for (const station of stations) station.bustle = bustleOf(station, positions);

const districts = readAddedPlaces("districts", "district");
for (const district of districts) district.bustle = BUSTLE.district;

const places = [...stations, ...districts, ...municipalitiesOf(stations)].sort(
    (a, b) => b.bustle - a.bustle,
);

const featured = readList("featured").map((row) => placesNamed(places, row)[0].id);
const twins = repeatedLabels(places);
const rows = places.map((place) => JSON.stringify(rowOf(place, twins)));
writeFileSync(
    OUTPUT,
    `{"featured":${JSON.stringify(featured)},"places":[\n${rows.join(",\n")}\n]}\n`,
);
console.log(`Wrote ${places.length} places, ${stations.length} of them stations.`);
