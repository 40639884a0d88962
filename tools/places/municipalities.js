import { placesNamed, readList } from "./lists.js";
import { municipalityStem } from "./readings.js";
import { middleOf } from "./stations.js";

// 大阪市北区 is a ward and part of a city; 新宿区 is only a ward, and 柏市 only a city.
const areasOf = ({ code, name, kana, pref }) => {
    const [, cityName, wardName] = name.match(/^(.+市)?(.+区)?$/) ?? [];
    // The city's reading ends at its first シ, but for the two cities with a シ inside.
    const [, cityKana, wardKana] =
        cityName && wardName
            ? kana.match(/^(ヒロシマシ|キタキュウシュウシ|.{2,}?シ)(.+)$/)
            : [kana, kana, kana];
    const city = cityName && municipalityStem({ name: cityName, kana: cityKana });
    const ward = wardName && municipalityStem({ name: wardName, kana: wardKana });
    return [
        city && {
            // The source has no code for a city that has wards.
            id: `city-${pref.code}-${city.nameLatin.toLowerCase()}`,
            kind: "city",
            name: cityName,
            nameLatin: `${city.nameLatin} City`,
            aliases: [city.name, city.nameLatin, `${city.nameLatin}-shi`],
        },
        ward && {
            id: `ward-${code}`,
            kind: "ward",
            isInCity: Boolean(city),
            name,
            nameLatin: `${ward.nameLatin}-ku${city ? `, ${city.nameLatin}` : ""}`,
            aliases: [
                ward.name,
                ward.nameLatin,
                wardName,
                wardKana,
                ...(city ? [kana, `${city.nameLatin} ${ward.nameLatin}-ku`] : []),
            ],
        },
    ].filter(Boolean);
};

// Diners mean an area's main station, not its geometric centre.
const mainStation = ({ name, stations }) => {
    const mostLines = Math.max(...stations.map(({ lineCount }) => lineCount));
    return (
        stations.find((station) => station.name === name.slice(0, -1)) ??
        stations.find((station) => station.name === name) ??
        middleOf(stations.filter(({ lineCount }) => lineCount === mostLines))
    );
};

// Every city and ward that has a station.
export const municipalitiesOf = (stations) => {
    const areas = new Map();
    for (const station of stations.filter(({ municipality }) => municipality)) {
        for (const area of areasOf(station.municipality)) {
            const prefecture = station.municipality.pref.name;
            if (!areas.has(area.id)) areas.set(area.id, { ...area, prefecture, stations: [] });
            areas.get(area.id).stations.push(station);
        }
    }
    for (const { station, ...row } of readList("centres")) {
        const [area] = placesNamed([...areas.values()], row);
        area.stations = placesNamed(stations, { ...row, name: station });
    }
    return [...areas.values()].map((area) => {
        const { lat, lng, bustle } = mainStation(area);
        // An area follows its station; "Kanazawa" alone seldom means Yokohama's Kanazawa-ku.
        return { ...area, lat, lng, bustle: area.isInCity ? bustle / 2 : bustle - 1 };
    });
};
