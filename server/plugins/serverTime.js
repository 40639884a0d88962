import fastifyPlugin from "fastify-plugin";

// The server's clock decides deadlines, so the app sets its own by this header.
export default fastifyPlugin(async (app) => {
    app.addHook("onRequest", (request, reply, done) => {
        reply.header("date", new Date(app.context.clock.now()).toUTCString());
        done();
    });
});
