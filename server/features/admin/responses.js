import { z } from "zod";
import { listOf } from "../../http/paging.js";
import { flag, id, instant } from "../../http/wire.js";
import { userResponse } from "../accounts/responses.js";
import { listingResponse, managedCouponResponse } from "../listings/responses.js";
import { managedPhotoResponse } from "../photos/responses.js";
import { fullReportResponse, namedRestaurantResponse } from "../reports/responses.js";
import { restaurantResponse } from "../restaurants/responses.js";
import { QUEUE_KINDS } from "./queueSql.js";

const users = userResponse.extend({
    suspendedAt: instant.nullable(),
    suspensionReason: z.string().nullable(),
});

const { moderationReason, approvalNeeded } = listingResponse.shape;

const restaurants = restaurantResponse.extend({
    moderationReason,
    approvalNeeded,
    hiddenWithManager: flag,
    manager: users.nullable(),
});

export const RECORD_RESPONSES = {
    users,
    restaurants,
    reports: fullReportResponse,
    photos: managedPhotoResponse.extend({ restaurant: namedRestaurantResponse }),
    coupons: managedCouponResponse.extend({ restaurant: namedRestaurantResponse }),
};

export const queueKind = z.enum(QUEUE_KINDS);

export const queueResponse = listOf(
    z.object({
        kind: queueKind,
        // The restaurant's or the account's, by `kind`.
        id,
        since: instant,
        user: users,
        restaurant: restaurants.nullable(),
    }),
).extend({ counts: z.record(queueKind, z.number()) });
