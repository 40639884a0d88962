import { z } from "zod";
import { instant } from "../../http/wire.js";
import { reportResponse, restaurantResponse } from "../restaurants/responses.js";

export const namedRestaurantResponse = restaurantResponse.pick({
    id: true,
    name: true,
    nameLatin: true,
    status: true,
});

// A report as its reporter and the admins see it.
export const fullReportResponse = reportResponse.extend({
    moderationReason: z.string().nullable(),
    createdAt: instant,
    restaurant: namedRestaurantResponse,
});
