import { inTransaction } from "./statements.js";

// Keeps the write lock short for other servers, and the event loop free for other requests.
const LARGEST_GROUP = 100;

const queues = new WeakMap();

const commitNextGroup = (db) => {
    const queue = queues.get(db);
    const group = queue.splice(0, LARGEST_GROUP);
    if (queue.length > 0) setImmediate(commitNextGroup, db);

    const perform = ({ transaction, resolve, reject }) => {
        try {
            const answer = transaction();
            return () => resolve(answer);
        } catch (error) {
            // Some failures, such as a full disk, make SQLite undo the whole group.
            if (!db.inTransaction) throw error;
            return () => reject(error);
        }
    };

    try {
        for (const settle of inTransaction(db, () => group.map(perform))) settle();
    } catch (error) {
        for (const { reject } of group) reject(error);
    }
};

// Transactions that arrive in one turn of the event loop share a commit, and so one flush to
// disk. Each runs as a savepoint and fails alone, and none is answered before that commit.
export const commitInGroup = (db, transaction) =>
    new Promise((resolve, reject) => {
        if (!queues.has(db)) queues.set(db, []);
        const waiting = queues.get(db).push({ transaction, resolve, reject });
        if (waiting === 1) setImmediate(commitNextGroup, db);
    });
