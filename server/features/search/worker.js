import { workerData } from "piscina";
import Database from "better-sqlite3";
import { listAlternatives } from "./alternativeActions.js";
import { listRestaurants, showHome, suggestRestaurants } from "./listActions.js";
import { showMap } from "./mapActions.js";

const ACTIONS = { listAlternatives, listRestaurants, showHome, showMap, suggestRestaurants };

const db = new Database(workerData.databaseFile, { readonly: true });
// Mapped pages are shared by all the threads, and read with no system call.
db.pragma(`mmap_size = ${2 ** 31}`);

// One read transaction, so that a count, its page and their cards tell of the same moment. The
// answer leaves as JSON, which spares the main thread from copying and serializing it.
export default db.transaction(({ action, query, now }) =>
    JSON.stringify(ACTIONS[action](db, query, now)),
);
