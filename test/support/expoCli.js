import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";
import { EXPO_CLI, OFFLINE_EXPO } from "@soraseki/dev/expo.js";

const root = join(import.meta.dirname, "../..");

export const exportFolder = (project) => join(root, project, "dist");

export const runExpo = (project, command, settings) =>
    promisify(execFile)(process.execPath, [EXPO_CLI, ...command.split(" ")], {
        cwd: join(root, project),
        env: { ...process.env, ...OFFLINE_EXPO, ...settings },
    });
