import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";

// A tab-separated file of lists/, as objects keyed by its first line.
export const readList = (name) => {
    const [columns, ...rows] = readFileSync(new URL(`lists/${name}.tsv`, import.meta.url), "utf8")
        .trimEnd()
        .split("\n")
        .map((line) => line.split("\t"));
    return rows.map((cells) => {
        const row = Object.fromEntries(columns.map((column, index) => [column, cells[index]]));
        return { ...row, aliases: row.aliases?.split(";") ?? [] };
    });
};

// The places that a row names. A row that names none is a slip, and stops the run.
export const placesNamed = (places, { prefecture, name }) => {
    const found = places.filter((place) => place.prefecture === prefecture && place.name === name);
    if (found.length === 0) throw new Error(`No place is named ${name} in ${prefecture}`);
    return found;
};

// Places that no source has. Their ids do not depend on their order or their position.
export const readAddedPlaces = (list, kind) =>
    readList(list).map((row) => {
        const hash = createHash("sha256").update(`${row.prefecture}${row.name}`).digest("hex");
        const id = `${kind}-${hash.slice(0, 8)}`;
        return { ...row, id, kind, lat: Number(row.lat), lng: Number(row.lng) };
    });
