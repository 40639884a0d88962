import { catalogue, lazily } from "./catalogue.js";
import { outlineOf, soundOf, spellingOf } from "./keys.js";
import { meaningsOf } from "./query.js";

const entries = lazily(() =>
    catalogue().places.map((place) => {
        const names = [place.name, place.nameLatin, ...place.aliases];
        const spellings = names.filter((name) => /[^ -~]/.test(name)).map(spellingOf);
        const keys = [...spellings, ...names.map(soundOf).filter(Boolean)];
        return { place, keys, outlines: spellings.map(outlineOf) };
    }),
);

const [EXACT, OUTLINE, PREFIX, PART, IN_PREFECTURE, NONE] = [0, 1, 2, 3, 4, 5];

// A few letters or kana occur inside too many names: sushi is no way to ask for Katsushika.
const TOO_SHORT_FOR_A_PART = /^([a-z]{1,5}|[ぁ-ゖ]{1,2})$/;

const rankOfKey = (key, typed) => {
    const position = key.indexOf(typed);
    if (position === 0) return key === typed ? EXACT : PREFIX;
    return position > 0 && !TOO_SHORT_FOR_A_PART.test(typed) ? PART : NONE;
};

const rankOf = ({ place, keys, outlines }, meaning) => {
    if (meaning.prefecture && meaning.prefecture !== place.prefecture) return NONE;
    if (meaning.kinds && !meaning.kinds.includes(place.kind)) return NONE;
    if (meaning.keys.length === 0) return IN_PREFECTURE;

    let rank = outlines.includes(meaning.outline) ? OUTLINE : NONE;
    for (const typed of meaning.keys) {
        for (const key of keys) rank = Math.min(rank, rankOfKey(key, typed));
    }
    // The "eki" of Ichinoseki is no word of its own, so what is left must be a whole name.
    return (meaning.kinds || meaning.prefecture) && rank > OUTLINE ? NONE : rank;
};

// Whole names first, then beginnings, then parts; within each, the busiest first.
export const placesMatching = (query) => {
    const meanings = meaningsOf(query);
    const byRank = Array.from({ length: NONE }, () => []);
    for (const entry of entries()) {
        const rank = meanings.reduce((best, each) => Math.min(best, rankOf(entry, each)), NONE);
        if (rank !== NONE) byRank[rank].push(entry.place);
    }
    return byRank.flat();
};
