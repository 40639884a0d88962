import { resolve } from "node:path";
import { backUp } from "../backup.js";
import { runOnFolder } from "./runCommand.js";

await runOnFolder("npm run backup -- FOLDER", async (dataFolder, folder) => {
    const files = await backUp(dataFolder, folder);
    return `Copied the database and ${files} photo files to ${resolve(folder)}`;
});
