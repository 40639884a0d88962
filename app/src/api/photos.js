import { MINUTE } from "@soraseki/domain/time.js";
import { client } from "./client";

export const uploadPhoto = ({ file, restaurantId, signal, onProgress }) => {
    const form = new FormData();
    form.append("file", file);
    return client.post("/photos", form, {
        params: { restaurantId },
        // Long enough for the largest photo over a weak signal.
        timeout: 5 * MINUTE,
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
};
