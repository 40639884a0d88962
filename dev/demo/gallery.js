import { readFileSync } from "node:fs";
import { copyFile } from "node:fs/promises";
import { join } from "node:path";
import { cardOf } from "@soraseki/server/services/photoStore.js";
import { photoFiles } from "@soraseki/server/services/photoUrls.js";

const folder = join(import.meta.dirname, "pictures");

export const PICTURES = JSON.parse(readFileSync(join(folder, "index.generated.json"))).map(
    (picture) => ({
        ...picture,
        uploadId: picture.file.replace(/\.jpg$|\W/g, ""),
    }),
);

export const storePictures = (photoFolder) =>
    Promise.all(
        PICTURES.map(async ({ file, uploadId }) => {
            const { full, card } = photoFiles(uploadId);
            await copyFile(join(folder, file), join(photoFolder, full));
            await cardOf(join(folder, file)).toFile(join(photoFolder, card));
        }),
    );

const rotated = (list, turn) => list.map((_, index) => list[(index + turn) % list.length]);

// Each restaurant of a cuisine leads with the next of its pictures.
export const galleryFor = ({ cuisine, round }) => {
    const [genre] = cuisine.genres;
    const fitting = PICTURES.filter(({ genres }) => genres.includes(genre)).sort(
        (a, b) => a.genres.indexOf(genre) - b.genres.indexOf(genre),
    );
    const mains = fitting.filter(({ kind, side }) => kind === "food" && !side);
    const own = mains.filter(({ genres }) => genres[0] === genre);
    const covers = rotated(own.length > 1 ? own : mains.slice(0, 3), round);
    const food = [...new Set([...covers, ...fitting.filter(({ kind }) => kind === "food")])];
    return [...food.slice(0, 6), ...fitting.filter(({ kind }) => kind !== "food").slice(0, 4)];
};
