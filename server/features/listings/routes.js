import { profileSchemas, scheduleSchema } from "@soraseki/domain/schemas/restaurants.js";
import { listOf, pageQuery } from "../../http/paging.js";
import { idParams } from "../../http/wire.js";
import { attemptOf, idempotencyHeaders } from "../idempotency/actions.js";
import { ownedRestaurant, restaurantPage } from "../restaurants/actions.js";
import { restaurantPageResponse, restaurantResponse } from "../restaurants/responses.js";
import * as actions from "./actions.js";
import { saveSchedule } from "./hoursActions.js";
import offerRoutes from "./offerRoutes.js";
import { listingResponse, savedScheduleResponse } from "./responses.js";
import { publishRestaurant } from "./statusActions.js";

export default async (app) => {
    const { context } = app;
    const ownRecord = { access: "anyManager", params: idParams };
    const listing = (manager, id) => actions.listingOf(context, manager, id);
    app.register(offerRoutes);

    app.endpoint("GET /manager/restaurants", {
        summary: "Your restaurants, oldest first",
        access: "anyManager",
        querystring: pageQuery(),
        returns: listOf(restaurantResponse),
        handle: ({ user, query }) => actions.ownRestaurants(context, user, query),
    });

    app.endpoint("POST /manager/restaurants", {
        summary: "Start a restaurant as a draft",
        access: "anyManager",
        headers: idempotencyHeaders,
        body: profileSchemas.whole,
        creates: listingResponse,
        handle: (request) => {
            const { user, body } = request;
            return listing(user, actions.createRestaurant(context, user, body, attemptOf(request)));
        },
    });

    app.endpoint("GET /manager/restaurants/:id", {
        ...ownRecord,
        summary: "One of your restaurants, with its hidden and expired items",
        returns: listingResponse,
        handle: ({ user, params }) => listing(user, params.id),
    });

    app.endpoint("GET /manager/restaurants/:id/preview", {
        ...ownRecord,
        summary: "Its page as diners will see it",
        returns: restaurantPageResponse,
        handle: ({ user, params }) =>
            restaurantPage(context, ownedRestaurant(context.db, user, params.id)),
    });

    app.endpoint("PATCH /manager/restaurants/:id", {
        ...ownRecord,
        summary: "Change its profile",
        body: profileSchemas.changes,
        returns: listingResponse,
        handle: ({ user, params, body }) => {
            actions.changeProfile(context, user, params.id, body);
            return listing(user, params.id);
        },
    });

    app.endpoint("DELETE /manager/restaurants/:id", {
        ...ownRecord,
        summary: "Delete a draft that was never published",
        handle: ({ user, params }) => actions.deleteDraft(context, user, params.id),
    });

    app.endpoint("PUT /manager/restaurants/:id/hours", {
        ...ownRecord,
        summary: "Set its hours and closed dates, and list the bookings that they cut off",
        body: scheduleSchema,
        returns: savedScheduleResponse,
        handle: ({ user, params, body }) => {
            const affectedBookings = saveSchedule(context, user, params.id, body);
            return { ...listing(user, params.id), affectedBookings };
        },
    });

    app.endpoint("POST /manager/restaurants/:id/publish", {
        ...ownRecord,
        summary: "Publish it, or send it to the admins' queue",
        returns: listingResponse,
        handle: ({ user, params }) => {
            publishRestaurant(context, user, params.id);
            return listing(user, params.id);
        },
    });
};
