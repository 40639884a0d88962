import { z } from "zod";

export const placeResponse = z.object({
    id: z.string(),
    kind: z.enum(["station", "ward", "district", "city"]),
    name: z.string(),
    nameLatin: z.string(),
    prefecture: z.string(),
    prefectureLatin: z.string(),
    lat: z.number(),
    lng: z.number(),
    // Only where one prefecture has two stations of this name.
    line: z.string().optional(),
});

export const nearbyStationResponse = placeResponse.extend({
    walkMeters: z.number(),
    walkMinutes: z.number(),
});
