import { searchableText } from "@soraseki/domain/searchText.js";
import { placeOf } from "./grid.js";
import { periodRange } from "./hoursSql.js";
import { runOnsOf } from "./runOns.js";
import { tokensOf } from "./tokens.js";
import { bandOf, genreBitsOf, genresIn } from "./traits.js";

const FUNCTIONS = {
    searchPlace: placeOf,
    searchGenreBits: (genres) => genreBitsOf(JSON.parse(genres)),
    searchBand: bandOf,
    searchPeriod: (weekday, opens, closes) => periodRange(Number(weekday), opens, closes),
    searchText: (fields) => searchableText(JSON.parse(fields).flat()),
    searchRunOns: (name, kana, latin, station) => runOnsOf([name, kana, latin], station),
    searchTokensOf: (text, genreBits) => tokensOf(text, genresIn(genreBits)),
};

// The triggers of the search index call these, so every connection that writes needs them. What
// they return is stored: a change to one needs a migration that rebuilds the index.
export const addIndexFunctions = (db) => {
    for (const [name, compute] of Object.entries(FUNCTIONS)) {
        db.function(name, { deterministic: true, safeIntegers: true }, compute);
    }
};
