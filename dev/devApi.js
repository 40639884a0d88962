import { join } from "node:path";
import { parseArgs } from "node:util";
import { buildServer } from "@soraseki/server/app.js";
import { openDataFolder } from "@soraseki/server/dataFolder.js";
import { instant } from "@soraseki/server/http/wire.js";
import { serve } from "@soraseki/server/serve.js";
import { systemClock } from "@soraseki/server/services/clock.js";
import { z } from "zod";
import { ensureDemoData } from "./demo/seed.js";
import { createManualClock } from "./manualClock.js";

// Outside the workspaces, where the bundler would take each write for an edit.
const DEV_DATA = join(import.meta.dirname, "../.dev-data");

const OPTIONS = {
    empty: { type: "boolean" },
    // Loopback unless asked, since the test logins' password is no secret.
    host: { type: "string", default: "127.0.0.1" },
    now: { type: "string" },
    "no-rate-limit": { type: "boolean" },
};

const printingSender = (channel) => ({
    send: async ({ to, subject = "", text }) =>
        console.log(`[${channel} to ${to}] ${subject}\n${text}\n`),
});

const clockAt = (now) => {
    if (Number.isNaN(Date.parse(now))) {
        throw new Error("--now takes an ISO 8601 time, such as 2027-01-08T19:00:00+09:00.");
    }
    return createManualClock(now);
};

const clockRoute = async (app) => {
    const reading = z.object({ now: instant });
    app.endpoint("POST /dev/clock", {
        summary: "Move the clock, and run the jobs that are due",
        access: "public",
        body: reading,
        returns: reading,
        handle: async ({ body }) => {
            app.context.clock.set(body.now);
            await app.jobs.runDue();
            return body;
        },
    });
};

export const startDevApi = async ({ PORT }) => {
    const { values: flags } = parseArgs({ options: OPTIONS });
    const folder = process.env.DATA_DIR || join(DEV_DATA, flags.empty ? "empty" : "demo");
    const app = buildServer({
        clock: flags.now ? clockAt(flags.now) : systemClock,
        ...openDataFolder(folder),
        mail: printingSender("mail"),
        sms: printingSender("SMS"),
        supportEmail: "support@example.com",
        rateLimits: !flags["no-rate-limit"],
        logger: { level: "warn" },
    });
    if (flags.now) app.register(clockRoute);
    if (!flags.empty) await ensureDemoData(app.context);

    const address = await serve(app, { host: flags.host, port: PORT });
    app.jobs.start();
    console.log(`API: ${address}`);
    return address;
};
