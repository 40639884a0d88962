import { existsSync } from "node:fs";
import { copyFile, mkdir, readdir, rename } from "node:fs/promises";
import { join } from "node:path";
import Database from "better-sqlite3";
import { dataPaths } from "./dataFolder.js";
import { values } from "./db/statements.js";
import { photoFiles } from "./services/photoUrls.js";

// Copied in steps, a backup would start again at every booking and might never end.
const ALL_PAGES_AT_ONCE = { progress: () => 2 ** 31 - 1 };

const uploadIds = values("SELECT id FROM uploads");

const photosIn = (db) => uploadIds(db).flatMap((id) => Object.values(photoFiles(id)));

// Photos are copied before the snapshot and after it, so that those it names are all there even
// if the server adds or deletes some meanwhile. Returns how many photo files it names.
const copyData = async (db, photoFolder, target) => {
    await mkdir(target.photoFolder, { recursive: true });
    const copied = new Set();
    const copy = async (file) => {
        await copyFile(join(photoFolder, file), join(target.photoFolder, file));
        copied.add(file);
    };

    // A failure here is tried again below, if the snapshot still needs that photo.
    for (const file of photosIn(db)) await copy(file).catch(() => {});

    const unfinished = `${target.databaseFile}.unfinished`;
    await db.backup(unfinished, ALL_PAGES_AT_ONCE);
    const snapshot = new Database(unfinished);
    const needed = photosIn(snapshot);
    snapshot.close();
    for (const file of needed) if (!copied.has(file)) await copy(file);

    await rename(unfinished, target.databaseFile);
    return needed.length;
};

export const backUp = async (dataFolder, folder) => {
    if (existsSync(folder) && (await readdir(folder)).length > 0) {
        throw new Error(
            `${folder} is not empty. Give a new folder, so that nothing is overwritten.`,
        );
    }
    const { databaseFile, photoFolder } = dataPaths(dataFolder);
    // Opened without migrating, so that the release that wrote it can still open the copy.
    const db = new Database(databaseFile);
    return copyData(db, photoFolder, dataPaths(folder)).finally(() => db.close());
};
