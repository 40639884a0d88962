import Database from "better-sqlite3";
import { workerData } from "piscina";

// Gives a search thread its connection and its task. Each action takes (db, query, now).
export const createReader = (actions) => {
    const db = new Database(workerData.databaseFile, { readonly: true });
    // Mapped pages are shared by all the threads, and read with no system call.
    db.pragma(`mmap_size = ${2 ** 31}`);
    db.pragma("cache_size = -4000");
    db.pragma("temp_store = MEMORY");

    // One read transaction, so that a count, its page and their cards tell of the same moment.
    // The answer leaves as JSON, which spares the main thread from copying and serializing it.
    return db.transaction(({ action, query, now }) =>
        JSON.stringify(actions[action](db, query, now)),
    );
};
