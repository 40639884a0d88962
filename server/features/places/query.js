import { lettersOf, outlineOf, soundOf, spellingOf } from "./keys.js";
import { PREFECTURES } from "./prefectures.js";

// Words around a name that only narrow what kind of place it is.
const KIND_WORDS = [
    {
        pattern: /^jr|(駅前?|えき|eki|stn?|stat?|statio?n?)([東西南北]口|周辺)?$/g,
        kinds: ["station"],
    },
    { pattern: /ward$/, kinds: ["ward"] },
    // Tokyo's wards call themselves cities in English.
    { pattern: /city$/, kinds: ["city", "ward"] },
];

const PREFECTURE_WORDS = [...PREFECTURES].map(([prefecture, latin]) => {
    const word = `${prefecture}?|${latin.toLowerCase()}(prefecture|ken)?`;
    return { prefecture, pattern: new RegExp(`^(${word})|(${word})$`) };
});

const alsoWithout = (words) => (meaning) => [
    meaning,
    ...words
        .map(({ pattern, ...narrowing }) => ({
            ...meaning,
            ...narrowing,
            text: meaning.text.replace(pattern, ""),
        }))
        .filter(({ text }) => text !== meaning.text),
];

// The "oh" of Ohimachi is a long o, and "Shim" may be on its way to Shimbashi.
const keysOf = (text) => {
    const sounds = [text, text.replaceAll("oh", "o"), text.replace(/(?<=.)m$/, "mb")].map(soundOf);
    return [...new Set([spellingOf(text), ...sounds])].filter(Boolean);
};

// What a query may mean: a name as it stands, or a name with its prefecture or kind of place.
export const meaningsOf = (query) =>
    [{ text: lettersOf(query) }]
        .flatMap(alsoWithout(PREFECTURE_WORDS))
        .flatMap(alsoWithout(KIND_WORDS))
        .filter(({ text, prefecture, kinds }) => text || (prefecture && !kinds))
        .map(({ text, prefecture, kinds }) => ({
            prefecture,
            kinds,
            keys: keysOf(text),
            outline: outlineOf(spellingOf(text)),
        }));
