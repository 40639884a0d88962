import { setMaxListeners } from "node:events";
import { setImmediate as nextTurn, setTimeout as pause } from "node:timers/promises";

// A job is a `step(context)` that does one short batch of due work and returns true while more
// may remain. Steps find their work in the database, so they survive restarts and two servers
// can run them together. Requests are served between steps.
export const createJobs = (context) => {
    const jobs = [];
    const stopping = new AbortController();
    let loops = [];

    const finish = async ({ step }) => {
        while (!stopping.signal.aborted && (await step(context))) await nextTurn();
    };

    const repeat = async (job) => {
        while (!stopping.signal.aborted) {
            await finish(job).catch((err) => context.log.error({ err, job: job.step.name }));
            // Rejects only when the server stops.
            await pause(job.every, null, { signal: stopping.signal }).catch(() => {});
        }
    };

    return {
        add: (job) => jobs.push(job),
        runDue: async () => {
            for (const job of jobs) await finish(job);
        },
        start: () => {
            setMaxListeners(jobs.length, stopping.signal);
            loops = jobs.map(repeat);
        },
        stop: async () => {
            stopping.abort();
            await Promise.all(loops);
        },
    };
};
