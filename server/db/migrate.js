import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const folder = join(import.meta.dirname, "migrations");
const migrations = readdirSync(folder)
    .filter((file) => file.endsWith(".sql"))
    .sort()
    .map((file) => ({ version: parseInt(file, 10), path: join(folder, file) }));

// One immediate transaction: of two servers starting together one migrates and the other
// waits, and a failure changes nothing.
export const migrate = (db) =>
    db
        .transaction(() => {
            const stored = db.pragma("user_version", { simple: true });
            const newest = migrations.at(-1).version;
            if (stored > newest) {
                throw new Error(
                    `The database is from a newer release (format ${stored}; this one reads up to ${newest}). Upgrade Soraseki.`,
                );
            }
            for (const { version, path } of migrations.filter(({ version }) => version > stored)) {
                db.exec(readFileSync(path, "utf8"));
                db.pragma(`user_version = ${version}`);
            }
        })
        .immediate();
