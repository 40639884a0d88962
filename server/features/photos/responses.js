import { z } from "zod";
import { flag } from "../../http/wire.js";
import { photoResponse, pictureResponse } from "../restaurants/responses.js";

export const uploadResponse = pictureResponse.extend({ id: z.string() });

// What a manager is told of an item that an admin can hide.
export const moderation = { hidden: flag, moderationReason: z.string().nullable() };

export const managedPhotoResponse = photoResponse.extend(moderation);
