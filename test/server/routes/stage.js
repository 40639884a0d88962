import { createTestApi } from "../../support/api.js";
import { examplesIn } from "./examples.js";
import { httpRequest } from "./httpRequest.js";
import { seedWorld } from "./world.js";

// The real server over the seeded world, with every route that it declares.
export const createStage = async () => {
    const routes = new Map();
    const api = createTestApi({
        logger: { level: "error" },
        beforeRoutes: (app) =>
            app.addHook("onRoute", (route) => {
                // Fastify derives HEAD from each GET, and the CORS plugin answers OPTIONS.
                if (["HEAD", "OPTIONS"].includes(route.method)) return;
                routes.set(`${route.method} ${route.url}`, route);
            }),
    });
    await api.app.ready();
    const world = await seedWorld(api);
    const examples = examplesIn(world);

    return {
        api,
        routes,
        world,
        examples,
        exampleOf: (line) => examples.find((example) => example.line === line),
        send: (example) => {
            const { method, path, ...request } = httpRequest(example);
            return api.call(`${method} ${path}`, request);
        },
        // The server's own transactions nest in this one.
        thenUndo: async (work) => {
            api.db.exec("BEGIN");
            try {
                return await work();
            } finally {
                api.db.exec("ROLLBACK");
            }
        },
    };
};
