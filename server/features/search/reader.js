import Database from "better-sqlite3";
import { workerData } from "piscina";
import { countComposed } from "./composeSql.js";

const MOST_STATEMENTS = 250;

const connect = (actions) => {
    const db = new Database(workerData.databaseFile, { readonly: true });
    // Mapped pages are shared by all the threads, so each needs only a small cache of its own.
    db.pragma(`mmap_size = ${2 ** 31}`);
    db.pragma("cache_size = -4000");
    db.pragma("temp_store = MEMORY");

    // One read transaction, so that a count, its page and their cards tell of the same moment.
    const answer = db.transaction(({ action, query, now }) => actions[action](db, query, now));
    return { db, answer };
};

// The task of a search thread. Each action takes (db, query, now). Its answer leaves as JSON,
// which spares the main thread from copying and serializing it.
export const createReader = (actions) => {
    let connection = connect(actions);
    return (task) => {
        // Filters combine into thousands of statements. One that is merely dropped holds its
        // memory until a full garbage collection, but closing frees them all at once.
        if (countComposed(connection.db) > MOST_STATEMENTS) {
            connection.db.close();
            connection = connect(actions);
        }
        return JSON.stringify(connection.answer(task));
    };
};
