import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "@jest/globals";
import * as topics from "../../app/src/locales/topics";

const keysOf = (words, path) =>
    typeof words === "string"
        ? [path.replace(/_(zero|one|other)$/, "")]
        : Object.entries(words).flatMap(([key, inner]) => keysOf(inner, `${path}.${key}`));

const keysIn = (language) =>
    new Set(Object.entries(topics).flatMap(([topic, words]) => keysOf(words[language], topic)));

test("English and Japanese word the same things", () => {
    expect(keysIn("ja")).toEqual(keysIn("en"));
});

test("every key that the app spells out has its wording", () => {
    const keyPattern = new RegExp(`(?<=")(${Object.keys(topics).join("|")})(\\.\\w+)+(?=")`, "g");
    const used = readdirSync("app/src", { recursive: true })
        .filter((file) => /\.jsx?$/.test(file))
        .flatMap((file) => readFileSync(join("app/src", file), "utf8").match(keyPattern) ?? []);
    const known = keysIn("en");
    expect(used).toContain("common.noConnection");
    expect(used.filter((key) => !known.has(key))).toEqual([]);
});
