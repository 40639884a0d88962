import { availableParallelism } from "node:os";
import { Piscina } from "piscina";

// Each takes about 45 MB.
const MOST_THREADS = 3;

// Searches run on threads of their own, so that no booking waits behind one. A core is left for
// the main thread, and no thread starts before the first search.
export const createSearchPool = ({ db, clock }, worker = new URL("worker.js", import.meta.url)) => {
    const pool = new Piscina({
        filename: worker.href,
        workerData: { databaseFile: db.name },
        minThreads: 0,
        maxThreads: Math.min(Math.max(availableParallelism() - 1, 1), MOST_THREADS),
        idleTimeout: Infinity,
        // A thread keeps little, but with a roomy heap it lets garbage pile up.
        resourceLimits: { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 96 },
        recordTiming: false,
    });
    return {
        // Resolves to the answer of one of the worker's actions, as JSON.
        answer: (action, query) => pool.run({ action, query, now: clock.now() }),
        close: () => pool.close(),
    };
};
