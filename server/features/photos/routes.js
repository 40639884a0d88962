import fastifyStatic from "@fastify/static";
import { z } from "zod";
import { PHOTO_PREFIX } from "../../services/photoUrls.js";
import galleryRoutes from "./galleryRoutes.js";
import uploadRoutes from "./uploadRoutes.js";
import { checkMayView } from "./viewActions.js";

// A proxy or CDN that kept a photo would go on serving it after it was hidden.
const ON_THE_PHONE_ONLY = "private, max-age=86400";

export default async (app) => {
    const { context } = app;
    app.register(uploadRoutes);
    app.register(galleryRoutes);

    await app.register(fastifyStatic, {
        root: context.photoFolder,
        serve: false,
        cacheControl: false,
    });

    app.get(
        `${PHOTO_PREFIX}:file`,
        {
            config: { access: "public" },
            schema: {
                summary: "A stored photo; a hidden one needs its key",
                params: z.object({ file: z.string().regex(/^[\w-]+\.jpg$/) }),
                querystring: z.object({ key: z.string().optional() }),
            },
        },
        ({ params: { file }, query: { key } }, reply) => {
            checkMayView(context, file, key);
            if (!key) reply.header("cache-control", ON_THE_PHONE_ONLY);
            return reply.sendFile(file);
        },
    );
};
