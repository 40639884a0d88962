import { writeFileSync } from "node:fs";
import { soundOf, spellingOf } from "../../server/features/places/keys.js";
import { addBustle, DISTRICT_BUSTLE } from "./bustle.js";
import { placesNamed, readAddedPlaces, readList } from "./lists.js";
import { municipalitiesOf } from "./municipalities.js";
import { addReadings, addSpokenNames } from "./readings.js";
import { readStations } from "./stations.js";

const OUTPUT = new URL("../../server/features/places/places.generated.json", import.meta.url);

const keyOf = (name) => soundOf(name) || spellingOf(name);

// Only aliases that find something which the two names do not.
const usefulAliases = ({ name, nameLatin, aliases }) => {
    const byKey = new Map(aliases.map((text) => [keyOf(text), text]));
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

const stations = [...readStations(), ...readAddedPlaces("added", "station")];
addReadings(stations);
addBustle(stations);

const districts = readAddedPlaces("districts", "district");
for (const district of districts) district.bustle = DISTRICT_BUSTLE;

addSpokenNames([...stations, ...districts]);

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
