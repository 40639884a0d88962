import { z } from "zod";
import { id, instant } from "../../http/wire.js";
import { restaurantWithCouponsResponse } from "../restaurants/responses.js";

export const bookmarkResponse = z.object({ restaurantId: id, createdAt: instant });

export const savedRestaurantResponse = restaurantWithCouponsResponse.extend(bookmarkResponse.shape);
