import rateLimit from "@fastify/rate-limit";
import { MINUTE } from "@soraseki/domain/time.js";
import fastifyPlugin from "fastify-plugin";
import { refusal } from "../http/refusal.js";

const tooManyRequests = refusal(429, "tooManyRequests", ({ max, ttl }) => {
    const minutes = Math.ceil(ttl / MINUTE);
    return {
        en: `The limit of ${max} requests was reached. Try again in ${minutes} min.`,
        ja: `リクエストが上限の${max}回に達しました。${minutes}分後にもう一度お試しください。`,
    };
});

// Loose, since a carrier puts many phones behind one address. A costly route adds a tighter
// `config.rateLimit`.
export default fastifyPlugin(async (app) => {
    if (!app.context.rateLimits) return;
    await app.register(rateLimit, {
        global: false,
        max: 3000,
        timeWindow: MINUTE,
        errorResponseBuilder: (request, limit) => tooManyRequests(limit),
    });

    // The plugin's own hook is a route's, and so misses unknown paths and refused callers.
    const count = app.createRateLimit();
    app.addHook("onRequest", async (request, reply) => {
        const limit = await count(request);
        if (!limit.isExceeded) return;
        reply.header("retry-after", limit.ttlInSeconds);
        throw tooManyRequests(limit);
    });
});
