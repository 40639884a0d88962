import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";

const root = join(import.meta.dirname, "../..");

export const exportFolder = (project) => join(root, project, "dist");

export const expoExport = (project, options, environment) =>
    promisify(execFile)("npx", ["expo", "export", ...options], {
        cwd: join(root, project),
        env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
    });
