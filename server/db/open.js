import { MINUTE } from "@soraseki/domain/time.js";
import Database from "better-sqlite3";
import { addIndexFunctions } from "../features/search/indexFunctions.js";
import { migrate } from "./migrate.js";

export const openDatabase = (file) => {
    // Another process may be migrating, which holds the lock far longer than a request would wait.
    const db = new Database(file, { timeout: 10 * MINUTE });
    db.pragma("journal_mode = WAL");
    // With WAL it opens as NORMAL, which can lose an acknowledged booking in a power cut.
    db.pragma("synchronous = FULL");
    db.pragma("foreign_keys = ON");
    // What an account erases is overwritten in the file, where that costs no extra writes.
    db.pragma("secure_delete = FAST");
    addIndexFunctions(db);
    migrate(db);
    db.pragma("busy_timeout = 5000");
    return db;
};
