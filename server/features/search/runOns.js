// People split a name in Latin letters where they please: "sumibitorikaze" is Sumibi Torikaze. A
// keyword may run over a name's gaps only from the start of one of its words, or "sushi" would find
// Tonkatsu Shibuya. So a name is also stored run together from each word on, each time after a space.
import { searchableText } from "@soraseki/domain/searchText.js";

const GAPS = /[ '.-]/g;

const WORD_STARTS = /^.|(?<![a-z\d])[a-z\d]/g;

const runTogether = (text) => text.replace(GAPS, "");

const runOnsIn = (fields) =>
    searchableText(fields)
        .split("\n")
        .flatMap((name) => [...name.matchAll(WORD_STARTS)].map(({ index }) => name.slice(index)))
        .map((rest) => (runTogether(rest) === rest ? "" : ` ${runTogether(rest)}`))
        .join("");

// A line for the restaurant's names, and one for its station's.
export const runOnsOf = (names, station) => `${runOnsIn(names)}\n${runOnsIn([station])}`;

// What a keyword is looked for as, if it has Latin letters.
export const asRunOn = (keyword) => (/[a-z]/.test(keyword) ? runTogether(keyword) : undefined);
