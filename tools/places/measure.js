// Measures place search against two public station lists; docs/data.md says which.
import { readFileSync } from "node:fs";
import { toRomaji } from "wanakana";
import { haversineMeters } from "../../domain/geo.js";
import { searchPlaces } from "../../server/features/places/actions.js";

const SHOWN = 10;
const SAME_STATION_METERS = 1000;

// By prefecture code.
const REGIONS = { Kanto: [8, 9, 10, 11, 12, 13, 14, 19, 22], Kansai: [25, 26, 27, 28, 29, 30] };

const [nationalList, tokyoList] = process.argv
    .slice(2)
    .map((path) => JSON.parse(readFileSync(path)));

const nationwide = nationalList
    .filter(({ closed }) => !closed)
    .map((station) => ({
        ...station,
        kanji: station.original_name,
        romaji: toRomaji(station.name_kana),
        region: Object.keys(REGIONS).find((name) => REGIONS[name].includes(station.prefecture)),
    }));

// This list has a row for each line at a station.
const signs = new Map(
    tokyoList
        .filter(({ coord }) => coord)
        .map(({ title, coord: [lng, lat] }) => [
            `${title.ja} ${title.en}`,
            { kanji: title.ja, romaji: title.en, lat, lng },
        ]),
);

// How far off each station is that its name in this script finds.
const errorsOf = (stations, script) =>
    stations
        .map((station) => {
            const found = searchPlaces(station[script], SHOWN).filter(
                ({ kind }) => kind === "station",
            );
            return Math.min(...found.map((place) => haversineMeters(place, station)));
        })
        .filter((meters) => meters < SAME_STATION_METERS)
        .sort((a, b) => a - b);

const figuresFor = (stations) => {
    const [kanji, romaji] = [errorsOf(stations, "kanji"), errorsOf(stations, "romaji")];
    const share = (found) => `${((100 * found.length) / stations.length).toFixed(1)}%`;
    return {
        stations: stations.length,
        kanji: share(kanji),
        romaji: share(romaji),
        medianMeters: Math.round(kanji[Math.floor(kanji.length / 2)]),
    };
};

const inRegion = (name) => nationwide.filter(({ region }) => region === name);
console.table({
    "Greater Tokyo, English names": figuresFor([...signs.values()]),
    Kanto: figuresFor(inRegion("Kanto")),
    Kansai: figuresFor(inRegion("Kansai")),
    Elsewhere: figuresFor(inRegion(undefined)),
    "Opened since 2018": figuresFor(nationwide.filter((station) => station.open_date >= "2018")),
});
