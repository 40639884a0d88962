import { randomBytes } from "node:crypto";
import { LIMITS } from "@soraseki/domain/limits.js";
import { DAY } from "@soraseki/domain/time.js";
import { inTransaction } from "../../db/statements.js";
import { countPixels, erasePhoto, renderSizes, writePhoto } from "../../services/photoStore.js";
import { photoUrls } from "../../services/photoUrls.js";
import { checkFormat } from "./formats.js";
import { notYourUpload, photoDamaged, tooManyPixels } from "./refusals.js";
import * as sql from "./uploadSql.js";

// A reporter's draft, kept on the phone, may hold uploads for this long.
const UNUSED_LIFETIME = 30 * DAY;
const SWEEP_BATCH = 100;

const refuseAsDamaged = () => {
    throw photoDamaged();
};

export const storeUpload = async ({ db, clock, photoFolder }, user, bytes) => {
    checkFormat(bytes);
    const pixels = await countPixels(bytes).catch(refuseAsDamaged);
    if (pixels > LIMITS.photoPixels) throw tooManyPixels();
    const sizes = await renderSizes(bytes).catch(refuseAsDamaged);

    const id = randomBytes(16).toString("hex");
    try {
        await writePhoto(photoFolder, id, sizes);
        sql.insertUpload(db, { id, userId: user.id, now: clock.now() });
    } catch (error) {
        await erasePhoto(photoFolder, id);
        throw error;
    }
    return { id, ...photoUrls(id) };
};

export const checkOwnUpload = (db, user, uploadId) => {
    if (sql.uploaderOf(db, uploadId) !== user.id) throw notYourUpload();
};

// Several records may share an upload, so only this deletes one.
export const sweepUploads = async ({ db, clock, photoFolder }) => {
    const now = clock.now();
    const batch = { before: now - UNUSED_LIFETIME, limit: SWEEP_BATCH };
    const uploads = inTransaction(db, () => {
        const due = sql.uploadsLastUsedBefore(db, batch);
        for (const { id, attached } of due) {
            if (attached) sql.markUsed(db, { id, now });
            else sql.deleteUpload(db, id);
        }
        return due;
    });
    for (const { id, attached } of uploads) if (!attached) await erasePhoto(photoFolder, id);
    return uploads.length === SWEEP_BATCH;
};
