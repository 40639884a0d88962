import { foldText } from "./fold.js";
import { GENRES } from "./genres.js";

// Phones type curly quotes, and addresses are written with every kind of dash.
const foldTyped = (text) =>
    foldText(text)
        .replace(/[‘’]/g, "'")
        .replace(/[“”]/g, '"')
        .replace(/[−‐-―]|(?<=\d)ー/g, "-")
        .replace(/[\u200b-\u200f\u202a-\u202e\ufe00-\ufe0f]/g, "")
        .replace(/[\s\0-\x1f]+/g, " ");

// One field a line, so that no word can match across two. Spaces and dots inside a Japanese name
// are a matter of taste, so they go: ムンバイ九段店 finds "ムンバイ 九段店".
export const searchableText = (fields) =>
    fields
        .filter(Boolean)
        .map((field) => foldTyped(field).replace(/・| (?=[^ -~])|(?<=[^ -~]) /g, ""))
        .join("\n");

// 銀座の寿司 is two words. With a single character on either side it is a name, like 丸の内.
const PARTICLE = /(?<=[\p{sc=Han}ァ-ー]{2})(?:の?(?:近く|周辺))?[ので](?=[\p{sc=Han}ァ-ー]{2})/gu;

// "Ramen near Shinjuku Station" asks for ramen and Shinjuku.
const FILLERS = ["station", "near", "around", "in", "at"];

export const keywordsOf = (typed) => {
    const words = foldTyped(typed.normalize("NFKC").replace(PARTICLE, " "))
        .split(/[ ・、]|,(?!\d)/)
        .filter(Boolean);
    return [...new Set(words.filter((word, index) => index === 0 || !FILLERS.includes(word)))];
};

const GENRE_TERMS = GENRES.map(({ slug, en, ja, aliases }) => ({
    slug,
    names: [slug, en, ja].map(foldText),
    aliases: aliases.map(foldText),
}));

// A word stands for the genres whose name holds it, and those with an alias that it begins,
// unless it is a genre's whole name: "bar" does not mean barbecue.
export const genresMeantBy = (word) => {
    const isGenre = GENRE_TERMS.some(({ names }) => names.includes(word));
    return GENRE_TERMS.filter(
        ({ names, aliases }) =>
            names.some((name) => name.includes(word)) ||
            (!isGenre && aliases.some((alias) => alias.startsWith(word))),
    ).map(({ slug }) => slug);
};

// For a search bar: the genres that every word stands for, those that the text begins first.
export const genresSuggestedBy = (typed) => {
    const words = keywordsOf(typed);
    if (words.length === 0) return [];
    const meanings = words.map(genresMeantBy);
    const begins = ({ names }) => Number(names.some((name) => name.startsWith(words[0])));
    return GENRE_TERMS.filter(({ slug }) => meanings.every((slugs) => slugs.includes(slug)))
        .sort((one, other) => begins(other) - begins(one))
        .map(({ slug }) => slug);
};
