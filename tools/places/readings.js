import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import kuromoji from "kuromoji";
import { toRomaji } from "wanakana";
import { foldText } from "../../domain/fold.js";
import { haversineMeters } from "../../domain/geo.js";
import { spellingOf } from "../../server/features/places/keys.js";
import { placesNamed, readList } from "./lists.js";
import { nearestTo } from "./stations.js";

// The same kanji are read differently from town to town, so only nearby names are trusted.
const LOCAL_METERS = 8000;

const builder = kuromoji.builder({
    dicPath: join(dirname(createRequire(import.meta.url).resolve("kuromoji/package.json")), "dict"),
});
const tokenizer = await promisify(builder.build.bind(builder))();

const affixes = readList("affixes").sort((a, b) => b.name.length - a.name.length);
const prefixes = affixes.filter(({ side }) => side === "prefix");
const suffixes = affixes.filter(({ side }) => side === "suffix");

// How these are read at the end of a place's name, where the tokenizer takes them for words.
const ENDINGS = {
    ヶ: "ガ",
    ケ: "ガ",
    台: "ダイ",
    橋: "バシ",
    園: "エン",
    寺: "ジ",
    港: "コウ",
    城: "ジョウ",
    通: "ドオリ",
    通り: "ドオリ",
    "・": " ",
};

const kanaOf = ({ surface_form: written, reading }, index) =>
    (index > 0 && ENDINGS[written]) || reading || written;

const capitalise = (word) => word.replace(/^./, (letter) => letter.toUpperCase());

// Hepburn as signs write it, less the macrons.
const romanise = (kana) =>
    capitalise(
        toRomaji(kana.replaceAll("ー", ""))
            .replace(/o[ou]/g, "o")
            .replaceAll("uu", "u")
            .replaceAll("'", "")
            .replace(/n(?=[bmp])/g, "m"),
    );

// Kana do not tell a long vowel from two vowels that meet.
const CITY_SPELLINGS = {
    勝浦市: "Katsuura",
    松浦市: "Matsuura",
    豊岡市: "Toyooka",
    瀬戸内市: "Setouchi",
    箕面市: "Minoh",
};

export const municipalityStem = ({ name, kana }) => ({
    name: name.replace(/^.+?郡(?=.+[町村]$)/, "").slice(0, -1),
    nameLatin:
        CITY_SPELLINGS[name] ??
        romanise(
            kana.replace(
                /^.+?グン(?=.+(マチ|チョウ|ムラ|ソン)$)|(シ|ク|マチ|チョウ|ムラ|ソン)$/g,
                "",
            ),
        ),
});

// What a station tells of how names are read around it, the surest first.
const namesAround = (station) => {
    const { municipality, neighbourhood } = station;
    const names = station.nameLatin ? [station] : [];
    if (municipality) names.push(municipalityStem(municipality));
    const latin = foldText(neighbourhood?.en ?? "");
    if (neighbourhood?.ja && /^[a-z]+$/.test(latin)) {
        names.push({ name: neighbourhood.ja, nameLatin: capitalise(latin) });
        const [, stem] = latin.match(/(.+)(cho|machi)$/) ?? [];
        if (stem) names.push({ name: neighbourhood.ja.slice(0, -1), nameLatin: capitalise(stem) });
    }
    return names.map(({ name, nameLatin }) => ({ ...station, name, nameLatin }));
};

const createReader = (stations) => {
    const known = new Map();
    for (const entry of stations.flatMap(namesAround)) {
        const spelling = spellingOf(entry.name);
        known.set(spelling, [...(known.get(spelling) ?? []), entry]);
    }

    const read = (name, station) => {
        const namesakes = known.get(spellingOf(name));
        const local = namesakes && nearestTo(station, namesakes);
        const leavesAWord = (affix) => name.length - affix.name.length >= 2;

        const prefix = prefixes.find((affix) => name.startsWith(affix.name) && leavesAWord(affix));
        const suffix = suffixes.find((affix) => name.endsWith(affix.name) && leavesAWord(affix));
        if (suffix) return read(name.slice(0, -suffix.name.length), station) + suffix.nameLatin;
        if (prefix && !/^[ノのヶケが之]/.test(name.slice(prefix.name.length))) {
            return `${prefix.nameLatin}-${read(name.slice(prefix.name.length), station)}`;
        }
        if (local && haversineMeters(local, station) < LOCAL_METERS) return local.nameLatin;
        // Before 駅, the tokenizer takes a word for a place rather than a person.
        const tokens = tokenizer.tokenize(`${name}駅`);
        const kana = tokens.map(kanaOf).join("");
        return romanise(kana.replace(/(エキ|駅)$/, ""));
    };
    return read;
};

// Gives each station a Latin name: the corrected one, or else a machine reading.
export const addReadings = (stations) => {
    for (const row of readList("readings")) {
        for (const station of placesNamed(stations, row)) {
            station.nameLatin = row.nameLatin;
            station.aliases.push(...row.aliases);
        }
    }
    const read = createReader(stations);
    for (const station of stations) {
        station.nameLatin ??= read(station.name, station);
        if (station.formerName) station.aliases.push(read(station.formerName, station));
    }
};

const loanwords = new Map(readList("loanwords").map(({ word, kana }) => [word, kana]));

// Signs spell loanwords in English, which is not how someone typing kana spells them.
export const addSpokenNames = (places) => {
    const spoken = (word) => loanwords.get(word.toLowerCase()) ?? word;
    for (const { nameLatin, aliases } of places)
        aliases.push(nameLatin.replace(/[a-z]+/gi, spoken));
};
