import fastifyPlugin from "fastify-plugin";
import { z } from "zod";

const answerOf = ({ creates, returns }) => {
    if (creates) return [201, creates];
    return returns ? [200, returns] : [204, z.undefined()];
};

// Declares a route: who may call it, its request schemas (`params`, `querystring`, `headers`,
// `body`), and what it `returns` (200) or `creates` (201); with neither it answers 204.
export default fastifyPlugin(async (app) => {
    app.decorate(
        "endpoint",
        function (line, { access, config, creates, returns, handle, ...schema }) {
            const [method, url] = line.split(" ");
            const [status, answer] = answerOf({ creates, returns });
            this.route({
                method,
                url,
                config: { access, ...config },
                schema: { ...schema, response: { [status]: answer } },
                handler: async (request, reply) => {
                    const result = await handle(request, reply);
                    return reply.code(status).send(status === 204 ? undefined : result);
                },
            });
        },
    );
});
