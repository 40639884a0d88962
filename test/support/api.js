import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createManualClock } from "@soraseki/dev/manualClock.js";
import { buildServer } from "@soraseki/server/app.js";
import { openDataFolder } from "@soraseki/server/dataFolder.js";
import { createGivens } from "./givens.js";
import { at } from "./time.js";

const collectingSender = () => {
    const sent = [];
    return { sent, send: async (message) => void sent.push(message) };
};

// The real server on a database of its own, with a clock that stands at noon on a Friday.
// It starts empty, or as a `copyOf` another data folder.
export const createTestApi = ({ now = "2027-01-08 12:00", copyOf, ...options } = {}) => {
    const folder = mkdtempSync(join(tmpdir(), "soraseki-test-"));
    if (copyOf) cpSync(copyOf, folder, { recursive: true });
    const clock = createManualClock(at(now));
    const app = buildServer({
        ...openDataFolder(folder),
        clock,
        mail: collectingSender(),
        sms: collectingSender(),
        rateLimits: false,
        ...options,
    });
    const { context } = app;

    // call("POST /bookings", { as: diner, body }) gives { status, body, headers }.
    const call = async (line, { as, headers, ...request } = {}) => {
        const [method, url] = line.split(" ");
        const authorization = as && { authorization: `Bearer ${as.token}` };
        const reply = await app.inject({
            method,
            url,
            headers: { ...authorization, ...headers },
            ...request,
        });
        const isJson = reply.headers["content-type"]?.includes("json");
        return {
            status: reply.statusCode,
            headers: reply.headers,
            body: isJson ? reply.json() : reply.rawPayload,
        };
    };

    return {
        ...context,
        app,
        folder,
        given: createGivens(context),
        call,
        // The body of a call that must succeed.
        ok: async (line, request) => {
            const { status, body } = await call(line, request);
            if (status >= 300) throw new Error(`${line} gave ${status}: ${body.message}`);
            return body;
        },
        // Moves the clock to a time in Japan, and runs the jobs that are due.
        travelTo: async (japanTime) => {
            await app.ready();
            clock.set(at(japanTime));
            await app.jobs.runDue();
        },
        close: async () => {
            await app.close();
            context.db.close();
            rmSync(folder, { recursive: true });
        },
    };
};

// For node:test: closes when the test ends.
export const startApi = (test, options) => {
    const api = createTestApi({ logger: { level: "error" }, ...options });
    test.after(api.close);
    return api;
};
