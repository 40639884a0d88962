import * as topics from "../../app/src/locales/topics.js";

const escaped = (words) => words.replace(/[^\p{L}\p{N} ]/gu, "\\$&");

// Matches what a translation key says, whatever fills its blanks.
export const wordsOf = (language, key) => {
    const [topic, ...path] = key.split(".");
    const wording = [topic, language, ...path].reduce((words, name) => words[name], topics);
    return new RegExp(
        `^${wording
            .split(/{{\w+}}/)
            .map(escaped)
            .join(".+")}$`,
    );
};

// A key shown in place of its wording, or a blank left unfilled.
export const UNTRANSLATED = new RegExp(
    `\\b(${Object.keys(topics).join("|")})(\\.\\w+)+|{{\\w+}}|\\b(undefined|NaN)\\b`,
    "gi",
);
