import { readdirSync } from "node:fs";
import { GENRE_SLUGS } from "../../domain/genres.js";

// These three exist only as JPEGs.
const FINISHED = {
    ramen: { genres: "ramen" },
    sushi: { genres: "sushi seafood japanese" },
    yakitori: { genres: "yakitori izakaya" },
};

const modulesIn = (folder) =>
    readdirSync(new URL(folder, import.meta.url)).map((file) => import(`./${folder}/${file}`));

const describe = ([exportName, { kind = "food", genres, ...rest }]) => {
    const name = exportName.replace(/[A-Z]/g, "-$&").toLowerCase();
    const slugs = genres.split(" ");
    const unknown = slugs.find((slug) => !GENRE_SLUGS.includes(slug));
    if (unknown) throw new Error(`${name} names an unknown genre: ${unknown}`);
    return { name, file: `${name}.jpg`, kind, genres: slugs, ...rest };
};

const modules = await Promise.all(["dishes", "rooms"].flatMap(modulesIn));

/** Every export of dishes/ and rooms/ is one picture. */
export const PICTURES = [...modules, FINISHED].flatMap(Object.entries).map(describe);
