import { bookingSchema } from "@soraseki/domain/schemas/bookings.js";
import { z } from "zod";
import { listOf, pageQuery } from "../../http/paging.js";
import { idParams } from "../../http/wire.js";
import { attemptOf, idempotencyHeaders } from "../idempotency/actions.js";
import { book } from "./bookActions.js";
import { cancelOwnBooking, listBookings, showBooking } from "./dinerActions.js";
import managerRoutes from "./managerRoutes.js";
import { bookingResponse } from "./responses.js";

export default async (app) => {
    const { context } = app;

    app.register(managerRoutes);

    app.endpoint("POST /bookings", {
        summary: "Book a table, or request one",
        access: "signedIn",
        headers: idempotencyHeaders,
        body: bookingSchema,
        creates: bookingResponse,
        handle: (request) => book(context, request.user, request.body, attemptOf(request)),
    });

    app.endpoint("GET /bookings", {
        summary: "The caller's bookings: upcoming ones soonest first, otherwise latest first",
        access: "signedIn",
        querystring: pageQuery({ keyLength: 2 }).extend({
            when: z.enum(["all", "upcoming", "past"]).default("all"),
        }),
        returns: listOf(bookingResponse),
        handle: ({ user, query }) => listBookings(context, user, query),
    });

    app.endpoint("GET /bookings/:id", {
        summary: "One of the caller's bookings",
        access: "signedIn",
        params: idParams,
        returns: bookingResponse,
        handle: ({ user, params }) => showBooking(context, user, params.id),
    });

    app.endpoint("POST /bookings/:id/cancel", {
        summary: "Cancel a booking, or withdraw a request",
        access: "signedIn",
        params: idParams,
        returns: bookingResponse,
        handle: ({ user, params }) => cancelOwnBooking(context, user, params.id),
    });
};
