import { declineOverdueRequests, giveDueReminders } from "./dueActions.js";

export default async (app) => {
    for (const step of [declineOverdueRequests, giveDueReminders]) {
        app.jobs.add({ every: 10_000, step });
    }
};
