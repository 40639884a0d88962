import { setTimeout as pause } from "node:timers/promises";
import { HOUR, MINUTE } from "@soraseki/domain/time.js";
import { fillDaysAhead, sweepOldDays } from "./jobActions.js";

// SQLite keeps no queue for its write lock: another server's booking only gets in if the lock is
// free when it next looks. So each step is followed by a rest several times as long.
const REST_PER_WORK = 3;

const runThenRest = async (work, context) => {
    const began = performance.now();
    const hasMore = work(context);
    if (hasMore) await pause((performance.now() - began) * REST_PER_WORK);
    return hasMore;
};

const fillSlots = (context) => runThenRest(fillDaysAhead, context);
const sweepSlots = (context) => runThenRest(sweepOldDays, context);

export default async (app) => {
    app.jobs.add({ every: 10 * MINUTE, step: fillSlots });
    app.jobs.add({ every: HOUR, step: sweepSlots });
};
