import { newPhotoSchema, photoChangesSchema } from "@soraseki/domain/schemas/photos.js";
import { idParams } from "../../http/wire.js";
import { attachPhoto, changePhoto, removePhoto } from "./galleryActions.js";
import { managedPhotoResponse } from "./responses.js";

export default async (app) => {
    const { context } = app;
    const ownRecord = { access: "anyManager", params: idParams };

    app.endpoint("POST /manager/restaurants/:id/photos", {
        ...ownRecord,
        summary: "Add one of your uploads to the end of the gallery",
        body: newPhotoSchema,
        creates: managedPhotoResponse,
        handle: ({ user, params, body }) => attachPhoto(context, user, params.id, body),
    });

    app.endpoint("PATCH /manager/photos/:id", {
        ...ownRecord,
        summary: "Set a photo's kind, or move it in the gallery",
        body: photoChangesSchema,
        returns: managedPhotoResponse,
        handle: ({ user, params, body }) => changePhoto(context, user, params.id, body),
    });

    app.endpoint("DELETE /manager/photos/:id", {
        ...ownRecord,
        summary: "Take a photo out of the gallery",
        handle: ({ user, params }) => removePhoto(context, user, params.id),
    });
};
