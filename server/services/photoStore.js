import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { photoFiles } from "./photoUrls.js";

const FULL_SIZE = { width: 2048, height: 2048 };
const CARD_SIZE = { width: 800, height: 1200 };

const FULL_QUALITY = 82;
// Cards are most of what a phone downloads.
const CARD_QUALITY = 70;

// sharp writes no metadata unless asked to, so the place where a photo was taken is dropped.
const scaled = (input, size, quality) =>
    // Some phones write JPEGs that decode well but with a warning.
    sharp(input, { failOn: "error", autoOrient: true })
        .resize({ ...size, fit: "inside", withoutEnlargement: true })
        .flatten({ background: "white" })
        .jpeg({ quality });

export const cardOf = (input) => scaled(input, CARD_SIZE, CARD_QUALITY);

// Reads only the header.
export const countPixels = async (bytes) => {
    const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
    return width * height;
};

let lastRendering = Promise.resolve();

// One photo at a time: sharp shares Node's few worker threads with sign-in and file reads.
export const renderSizes = (bytes) => {
    const rendering = lastRendering.then(async () => {
        const full = await scaled(bytes, FULL_SIZE, FULL_QUALITY).toBuffer();
        return { full, card: await cardOf(full).toBuffer() };
    });
    lastRendering = Promise.allSettled([rendering]);
    return rendering;
};

export const writePhoto = async (folder, uploadId, sizes) => {
    for (const [size, file] of Object.entries(photoFiles(uploadId))) {
        await writeFile(join(folder, file), sizes[size], { flush: true });
    }
};

export const erasePhoto = async (folder, uploadId) => {
    for (const file of Object.values(photoFiles(uploadId))) {
        await rm(join(folder, file), { force: true });
    }
};
