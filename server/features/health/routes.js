import { z } from "zod";

export default async (app) => {
    app.endpoint("GET /health", {
        summary: "Whether the server can read its database",
        access: "public",
        returns: z.object({ status: z.literal("ok") }),
        handle: () => {
            app.context.db.pragma("user_version");
            return { status: "ok" };
        },
    });
};
