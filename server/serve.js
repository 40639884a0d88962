import closeWithGrace from "close-with-grace";

// Listens until a signal comes, then lets the requests in hand finish.
export const serve = async (app, { host, port }) => {
    const address = await app.listen({ host, port }).catch((error) => {
        if (error.code !== "EADDRINUSE") throw error;
        throw new Error(`Port ${port} is busy. Stop what is using it, or set PORT to a free one.`);
    });
    closeWithGrace({ logger: app.log }, async ({ err }) => {
        if (err) app.log.error({ err });
        await app.close();
        app.context.db.close();
    });
    return address;
};
