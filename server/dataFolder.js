import { mkdirSync } from "node:fs";
import { resolve } from "node:path";
import { openDatabase } from "./db/open.js";

export const dataPaths = (folder) => ({
    databaseFile: resolve(folder, "soraseki.db"),
    photoFolder: resolve(folder, "photos"),
});

export const openDataFolder = (folder) => {
    const { databaseFile, photoFolder } = dataPaths(folder);
    mkdirSync(photoFolder, { recursive: true });
    return { db: openDatabase(databaseFile), photoFolder };
};
