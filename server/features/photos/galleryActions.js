import { LIMITS } from "@soraseki/domain/limits.js";
import { inTransaction } from "../../db/statements.js";
import { found } from "../../http/refusal.js";
import { ownedRestaurant } from "../restaurants/actions.js";
import * as sql from "./gallerySql.js";
import { galleryFull } from "./refusals.js";
import { checkOwnUpload } from "./uploadActions.js";
import { markUsed } from "./uploadSql.js";
import { privateUrls } from "./viewActions.js";

const withUrls = (db, photo) => ({ ...photo, ...privateUrls(db, photo.uploadId) });

export const managedPhoto = (db, id) => withUrls(db, found(sql.findPhoto(db, id)));

export const galleryOf = (db, restaurantId) =>
    sql.photosOf(db, restaurantId).map((photo) => withUrls(db, photo));

const ownedGallery = (db, manager, restaurantId) =>
    galleryOf(db, ownedRestaurant(db, manager, restaurantId).id);

const checkRoom = (gallery) => {
    if (gallery.length >= LIMITS.restaurantPhotos) throw galleryFull();
};

export const checkRoomForPhoto = ({ db }, manager, restaurantId) =>
    checkRoom(ownedGallery(db, manager, restaurantId));

// Attaching an upload again gives the photo that it already is, so a retry adds nothing.
export const attachPhoto = ({ db }, manager, restaurantId, { uploadId, kind }) =>
    inTransaction(db, () => {
        const gallery = ownedGallery(db, manager, restaurantId);
        checkOwnUpload(db, manager, uploadId);
        const attached = gallery.find((photo) => photo.uploadId === uploadId);
        if (attached) return attached;
        checkRoom(gallery);
        const order = gallery.length;
        return withUrls(db, sql.insertPhoto(db, { restaurantId, uploadId, kind, order }));
    });

const ownedPhoto = (db, manager, id) => {
    const photo = found(sql.findPhoto(db, id));
    const gallery = ownedGallery(db, manager, photo.restaurantId);
    return { photo, others: gallery.filter((other) => other.id !== photo.id) };
};

const arrange = (db, photos) => photos.forEach(({ id }, order) => sql.setOrder(db, { id, order }));

export const changePhoto = ({ db }, manager, id, { kind, order }) =>
    inTransaction(db, () => {
        const { photo, others } = ownedPhoto(db, manager, id);
        if (kind) sql.setKind(db, { id: photo.id, kind });
        if (order !== undefined) arrange(db, others.toSpliced(order, 0, photo));
        return managedPhoto(db, photo.id);
    });

export const removePhoto = ({ db, clock }, manager, id) =>
    inTransaction(db, () => {
        const { photo, others } = ownedPhoto(db, manager, id);
        sql.deletePhoto(db, photo.id);
        arrange(db, others);
        markUsed(db, { id: photo.uploadId, now: clock.now() });
    });
