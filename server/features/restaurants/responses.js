import { BUDGET_BANDS } from "@soraseki/domain/budget.js";
import { PHOTO_KINDS } from "@soraseki/domain/schemas/photos.js";
import { z } from "zod";
import { flag, id, instant, json } from "../../http/wire.js";
import { photoUrls, uploadIdIn } from "../../services/photoUrls.js";

export const pictureResponse = z.object({ url: z.string(), cardUrl: z.string() });

const cover = z.codec(pictureResponse, z.string(), {
    decode: ({ url }) => uploadIdIn(url),
    encode: photoUrls,
});

const stationResponse = z.object({
    name: z.string(),
    nameLatin: z.string().nullish(),
    lat: z.number(),
    lng: z.number(),
    walkMeters: z.number(),
    walkMinutes: z.number(),
});

// Takes a row of `findRestaurant`.
export const restaurantResponse = z.object({
    id,
    managerId: id,
    name: z.string(),
    nameKana: z.string().nullable(),
    nameLatin: z.string().nullable(),
    genres: json(z.array(z.string())),
    budgetBand: z.enum(BUDGET_BANDS),
    phone: z.string(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    nearestStation: json(stationResponse).nullable(),
    onlineBooking: flag,
    instantBooking: flag,
    status: z.enum(["draft", "pending", "live", "hidden"]),
    trending: flag,
    publishedAt: instant.nullable(),
    cover: cover.nullable(),
});

export const scheduleResponse = z.object({
    hours: z.array(z.object({ weekday: z.number(), opens: z.string(), closes: z.string() })),
    closedDates: z.array(z.string()),
});

export const photoResponse = pictureResponse.extend({
    id,
    restaurantId: id,
    kind: z.enum(PHOTO_KINDS),
    order: z.number(),
});

export const courseResponse = z.object({
    id,
    restaurantId: id,
    name: z.string(),
    priceYen: z.number(),
    minParty: z.number(),
    maxParty: z.number(),
    description: z.string(),
});

export const couponResponse = z.object({
    id,
    restaurantId: id,
    title: z.string(),
    conditions: z.string(),
    mustMentionAtBooking: flag,
    validFrom: z.string(),
    validTo: z.string(),
    active: flag,
});

export const reportResponse = z.object({
    id,
    reporterId: id,
    reporterName: z.string(),
    restaurantId: id,
    title: z.string(),
    body: z.string(),
    photoUrls: z.array(z.string()),
    photos: z.array(pictureResponse),
    visitDate: z.string(),
    status: z.enum(["published", "hidden"]),
});

export const detailsResponse = scheduleResponse.extend({
    photos: z.array(photoResponse),
    courses: z.array(courseResponse),
});

export const restaurantWithCouponsResponse = restaurantResponse.extend({
    coupons: z.array(couponResponse),
});

export const restaurantPageResponse = restaurantWithCouponsResponse.extend({
    ...detailsResponse.shape,
    reports: z.array(reportResponse),
});
