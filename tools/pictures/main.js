import { writeFile } from "node:fs/promises";
import path from "node:path";
import { PICTURES } from "./catalogue.js";
import { render } from "./render.js";

const FOLDER = path.join(import.meta.dirname, "../../dev/demo/pictures");

const drawable = new Map(
    PICTURES.filter(({ draw }) => draw).map((picture) => [picture.name, picture]),
);
const asked = process.argv.slice(2);
const unknown = asked.find((name) => !drawable.has(name));
if (unknown) {
    console.error(
        `No picture is drawn as "${unknown}". Choose from: ${[...drawable.keys()].join(" ")}`,
    );
    process.exit(1);
}

for (const name of asked.length ? asked : drawable.keys()) {
    const picture = drawable.get(name);
    const { size } = await render(picture).toFile(path.join(FOLDER, picture.file));
    console.log(`${picture.file} ${Math.round(size / 1000)} kB`);
}

const entries = PICTURES.map(({ file, kind, genres, side }) =>
    JSON.stringify({ file, kind, genres, side }),
);
await writeFile(path.join(FOLDER, "index.generated.json"), `[\n${entries.join(",\n")}\n]\n`);
