import { join } from "node:path";
import autoload from "@fastify/autoload";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import { LIMITS } from "@soraseki/domain/limits.js";
import { MINUTE } from "@soraseki/domain/time.js";
import Fastify from "fastify";
import { createJobs } from "./jobs.js";
import access from "./plugins/access.js";
import endpoint from "./plugins/endpoint.js";
import errors, { sendError } from "./plugins/errors.js";
import language from "./plugins/language.js";
import limits from "./plugins/rateLimits.js";
import serverTime from "./plugins/serverTime.js";
import validation from "./plugins/validation.js";

const PLUGINS = [serverTime, language, errors, validation, limits, access, endpoint];

// Builds the API without listening or starting its jobs. `mail` and `sms` are optional senders,
// and `beforeRoutes(app)` may add what has to see every route.
export const buildServer = ({
    db,
    photoFolder,
    clock,
    mail,
    sms,
    supportEmail,
    rateLimits = true,
    trustProxy = false,
    logger = false,
    beforeRoutes,
}) => {
    const app = Fastify({
        logger,
        trustProxy,
        frameworkErrors: sendError,
        bodyLimit: LIMITS.jsonBytes,
        // Node's own 16 KB would cut off a long pasted search before its limit could be named.
        http: { maxHeaderSize: LIMITS.jsonBytes },
        // Long enough for the largest photo over a weak signal.
        requestTimeout: 5 * MINUTE,
    });

    app.decorate("context", {
        db,
        photoFolder,
        clock,
        mail,
        sms,
        supportEmail,
        rateLimits,
        log: app.log,
    });
    app.decorate("jobs", createJobs(app.context));
    app.addHook("onClose", () => app.jobs.stop());

    // Callers prove who they are with a bearer token, never a cookie, so any origin may ask.
    app.register(cors, {
        methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
        exposedHeaders: ["date"],
        maxAge: 7200,
    });
    app.register(helmet, { crossOriginResourcePolicy: { policy: "cross-origin" } });
    // Or iOS would write answers, tokens among them, to a cache that outlives signing out.
    app.addHook("onRequest", (request, reply, done) => {
        reply.header("cache-control", "no-store");
        done();
    });
    for (const plugin of PLUGINS) app.register(plugin);
    beforeRoutes?.(app);

    app.register(autoload, {
        dir: join(import.meta.dirname, "features"),
        dirNameRoutePrefix: false,
        matchFilter: /\/(routes|jobs)\.js$/,
    });
    return app;
};
