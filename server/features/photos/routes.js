import fastifyStatic from "@fastify/static";
import { z } from "zod";
import { PHOTO_PREFIX } from "../../services/photoUrls.js";
import galleryRoutes from "./galleryRoutes.js";
import uploadRoutes from "./uploadRoutes.js";

export default async (app) => {
    const { context } = app;
    app.register(uploadRoutes);
    app.register(galleryRoutes);

    await app.register(fastifyStatic, {
        root: context.photoFolder,
        serve: false,
        immutable: true,
        maxAge: "1y",
    });

    app.get(
        `${PHOTO_PREFIX}:file`,
        {
            config: { access: "public" },
            schema: {
                summary: "A stored photo",
                params: z.object({ file: z.string().regex(/^[\w-]+\.jpg$/) }),
            },
        },
        (request, reply) => reply.sendFile(request.params.file),
    );
};
