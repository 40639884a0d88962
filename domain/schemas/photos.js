import { z } from "zod";
import { LIMITS } from "../limits.js";
import { integer, recordId } from "./fields.js";

export const PHOTO_KINDS = ["food", "interior", "exterior"];

const kind = z.enum(PHOTO_KINDS);

export const newPhotoSchema = z.object({ uploadId: recordId, kind: kind.default("food") });

export const photoChangesSchema = z
    .object({ kind, order: integer(0, LIMITS.restaurantPhotos - 1) })
    .partial();
