import { z } from "zod";
import { id, instant } from "../../http/wire.js";
import { couponResponse, restaurantResponse } from "../restaurants/responses.js";

export const bookmarkResponse = restaurantResponse.extend({
    restaurantId: id,
    createdAt: instant,
    coupons: z.array(couponResponse),
});
