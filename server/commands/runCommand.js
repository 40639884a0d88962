import { existsSync } from "node:fs";
import { readConfig } from "../config.js";
import { dataPaths, openDataFolder } from "../dataFolder.js";
import { systemClock } from "../services/clock.js";

// An operator needs the reason for a failure, not a stack trace.
export const runCommand = async (command) => {
    // The database holds password hashes and phone numbers, whoever may look in its folder.
    process.umask(0o077);
    try {
        await command(readConfig(process.env));
    } catch (error) {
        console.error(error.message);
        process.exit(1);
    }
};

// A command with one argument, on the data folder of a server that may be running.
export const runOnFolder = (usage, command) =>
    runCommand(async ({ DATA_DIR }) => {
        const [argument, ...extra] = process.argv.slice(2);
        if (!argument || extra.length > 0) throw new Error(`Usage: ${usage}`);
        if (!existsSync(dataPaths(DATA_DIR).databaseFile)) {
            throw new Error(
                `There is no database in ${DATA_DIR}. Set DATA_DIR to the server's folder.`,
            );
        }
        console.log(await command(DATA_DIR, argument));
    });

export const runOnData = (usage, command) =>
    runOnFolder(usage, (folder, argument) => {
        const context = { ...openDataFolder(folder), clock: systemClock };
        const answer = command(context, argument);
        context.db.close();
        return answer;
    });
