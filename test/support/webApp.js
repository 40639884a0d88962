import fastifyStatic from "@fastify/static";
import Fastify from "fastify";
import { exportFolder } from "./expoCli.js";

export const LOOPBACK = { host: "127.0.0.1", port: 0 };

// Serves the built app. Every unknown path is one of its links.
export const serveWebApp = async () => {
    const host = Fastify({ forceCloseConnections: true });
    await host.register(fastifyStatic, { root: exportFolder("dev") });
    host.setNotFoundHandler((request, reply) => reply.sendFile("index.html"));
    return { url: await host.listen(LOOPBACK), close: () => host.close() };
};

const storeEntry = (state) => JSON.stringify({ state, version: 1 });

// A browser context that is one stand-in phone. `as` signs it in, `stores` presets the app's
// persisted stores by name, and the rest are the stand-ins' settings (`place`, `zone`, ...).
export const createPhone = async (
    { browser, webApp, api },
    { as, language = "en", width = 390, height = 844, isMobile, stores, ...settings } = {},
) => {
    const session = as && { session: { account: await api.ok("GET /me", { as }) } };
    const stored = [
        ["soraseki-dev.phone", JSON.stringify({ apiUrl: api.url, ...settings })],
        ...(as ? [["soraseki-dev.token", as.token]] : []),
        ...Object.entries({ settings: { welcomed: true }, ...session, ...stores }).map(
            ([name, state]) => [`soraseki.${name}`, storeEntry(state)],
        ),
    ];
    return browser.newContext({
        baseURL: webApp.url,
        locale: language,
        viewport: { width, height },
        hasTouch: true,
        isMobile,
        reducedMotion: "reduce",
        storageState: {
            cookies: [],
            origins: [
                {
                    origin: webApp.url,
                    localStorage: stored.map(([name, value]) => ({ name, value })),
                },
            ],
        },
    });
};

// Adds to `faults` whatever the app throws, and each host that it contacts beyond `ourOrigins`.
export const watchForFaults = (phone, ourOrigins, faults) => {
    phone.on("weberror", (failure) => faults.push(failure.error().stack));
    phone.on("request", (request) => {
        const { origin, protocol } = new URL(request.url());
        if (protocol !== "data:" && !ourOrigins.includes(origin))
            faults.push(`Contacted ${origin}`);
    });
};
