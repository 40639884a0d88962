// Search threads send finished JSON, so these describe answers as they are on the wire. They go
// into the API's description, and the tests hold the answers to them.
import { BUDGET_BANDS } from "@soraseki/domain/budget.js";
import { z } from "zod";
import { listOf } from "../../http/paging.js";
import { placeResponse } from "../places/responses.js";
import { pictureResponse } from "../restaurants/responses.js";

const point = { lat: z.number(), lng: z.number() };

const total = { total: z.int(), totalIsCapped: z.boolean() };

const names = { name: z.string(), nameLatin: z.string().nullable() };

const pin = z.object({ id: z.string(), ...names, genres: z.array(z.string()), ...point });

const card = pin.extend({
    budgetBand: z.enum(BUDGET_BANDS),
    onlineBooking: z.boolean(),
    instantBooking: z.boolean(),
    cover: pictureResponse.nullable(),
    nearestStation: z.object(names).nullable(),
    distanceMeters: z.int().nullable(),
    hasCoupon: z.boolean(),
    openNow: z.boolean(),
    nextSlots: z.array(z.object({ id: z.string(), start: z.iso.datetime() })),
});

const cluster = z.object({
    id: z.string(),
    count: z.int(),
    ...point,
    bounds: z.object({ north: z.number(), south: z.number(), east: z.number(), west: z.number() }),
    sameSpot: z.boolean(),
});

const genre = z.object({ slug: z.string(), en: z.string(), ja: z.string() });

export const genresResponse = listOf(genre);

export const resultsResponse = listOf(card).extend(total);

export const homeResponse = z.object({ trending: z.array(card), newest: z.array(card) });

export const mapResponse = z.object({ pins: z.array(pin), clusters: z.array(cluster) });

export const suggestionsResponse = z.object({
    places: z.array(placeResponse),
    genres: z.array(genre),
    restaurants: z.array(card),
});

export const alternativesResponse = listOf(
    z.object({
        kind: z.enum(["widerRadius", "anywhere", "nextDay", "clearFilter", "clearAll"]),
        filter: z.string().optional(),
        change: z.record(z.string(), z.union([z.string(), z.number(), z.null()])),
        ...total,
    }),
);
