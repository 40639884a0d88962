// An image is fetched with no bearer token, so a hidden one is opened by a key in its URL.
import { found } from "../../http/refusal.js";
import { photoUrls } from "../../services/photoUrls.js";
import { keyNeededFor } from "./uploadSql.js";

// Only for the admins and the upload's owner.
export const privateUrls = (db, uploadId) => {
    const { url, cardUrl } = photoUrls(uploadId);
    const key = keyNeededFor(db, uploadId);
    const query = key ? `?key=${key}` : "";
    return { url: url + query, cardUrl: cardUrl + query };
};

export const checkMayView = ({ db }, file, key) => {
    // Some file systems ignore case.
    const needed = keyNeededFor(db, file.toLowerCase().replace(/(-card)?\.jpg$/, ""));
    found(!needed || needed === key);
};
