import { LANGUAGES } from "@soraseki/domain/languages.js";
import { ROLES } from "@soraseki/domain/roles.js";
import { z } from "zod";
import { id, instant } from "../../http/wire.js";

export const userResponse = z.object({
    id,
    authSubject: z.string(),
    displayName: z.string(),
    role: z.enum(ROLES),
    roleStatus: z.enum(["pending", "approved"]),
    rejectionReason: z.string().nullable(),
    phone: z.string().nullable(),
    language: z.enum(LANGUAGES),
    pointsBalance: z.number(),
    createdAt: instant,
});

export const sessionResponse = z.object({ token: z.string(), user: userResponse });

export const deletionResponse = z.object({
    upcomingBookings: z.number(),
    pointsBalance: z.number(),
    activeVouchers: z.number(),
    restaurants: z.array(
        z.object({
            id,
            name: z.string(),
            nameLatin: z.string().nullable(),
            upcomingBookings: z.number(),
        }),
    ),
});
