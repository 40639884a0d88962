import { resolve } from "node:path";
import { backUp } from "../backup.js";
import { runOnData } from "./runCommand.js";

await runOnData("npm run backup -- FOLDER", async (context, folder) => {
    const files = await backUp(context, folder);
    return `Copied the database and ${files} photo files to ${resolve(folder)}`;
});
