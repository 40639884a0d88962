import multipart from "@fastify/multipart";
import { LIMITS } from "@soraseki/domain/limits.js";
import { recordId } from "@soraseki/domain/schemas/fields.js";
import { HOUR } from "@soraseki/domain/time.js";
import { z } from "zod";
import { checkRoomForPhoto } from "./galleryActions.js";
import { noFile, photoDamaged, photoTooLarge } from "./refusals.js";
import { uploadResponse } from "./responses.js";
import { storeUpload } from "./uploadActions.js";

const receiveFile = async (request) => {
    const part = await request.file().catch(() => undefined);
    if (!part) throw noFile();
    const bytes = await part.toBuffer().catch(() => undefined);
    if (part.file.truncated) throw photoTooLarge();
    if (!bytes) throw photoDamaged();
    return bytes;
};

export default async (app) => {
    const { context } = app;
    await app.register(multipart, {
        limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024 },
    });

    app.endpoint("POST /photos", {
        summary: 'Upload a photo, as the multipart field "file"',
        access: "uploader",
        config: {
            rateLimit: {
                max: 4 * LIMITS.restaurantPhotos,
                timeWindow: HOUR,
                keyGenerator: ({ user }) => user.id,
            },
        },
        // Naming the restaurant has a photo that would not fit refused before it is stored.
        querystring: z.object({ restaurantId: recordId.optional() }),
        creates: uploadResponse,
        handle: async (request) => {
            const { user, query } = request;
            const bytes = await receiveFile(request);
            if (query.restaurantId) checkRoomForPhoto(context, user, query.restaurantId);
            return storeUpload(context, user, bytes);
        },
    });
};
