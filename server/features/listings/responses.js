import { z } from "zod";
import { guestBookingResponse } from "../bookings/responses.js";
import { managedPhotoResponse, moderation } from "../photos/responses.js";
import {
    couponResponse,
    courseResponse,
    restaurantResponse,
    scheduleResponse,
} from "../restaurants/responses.js";

export const managedCouponResponse = couponResponse.extend(moderation);

export const listingResponse = restaurantResponse.extend({
    ...scheduleResponse.shape,
    moderationReason: z.string().nullable(),
    approvalNeeded: z.enum(["manager", "restaurant"]).nullable(),
    deletable: z.boolean(),
    supportEmail: z.string().optional(),
    photos: z.array(managedPhotoResponse),
    courses: z.array(courseResponse),
    coupons: z.array(managedCouponResponse),
});

export const savedScheduleResponse = listingResponse.extend({
    affectedBookings: z.array(guestBookingResponse),
});
