import { listOf, pageQuery } from "../../http/paging.js";
import { idParams } from "../../http/wire.js";
import { liveRestaurant, reportsOf, showRestaurant } from "./actions.js";
import { reportResponse, restaurantPageResponse } from "./responses.js";

export default async (app) => {
    const { context } = app;

    app.endpoint("GET /restaurants/:id", {
        summary: "A restaurant's page",
        access: "public",
        params: idParams,
        returns: restaurantPageResponse,
        handle: ({ token, params }) => showRestaurant(context, token, params.id),
    });

    app.endpoint("GET /restaurants/:id/reports", {
        summary: "All the published reports on a restaurant, latest first",
        access: "public",
        params: idParams,
        querystring: pageQuery({ limit: 20 }),
        returns: listOf(reportResponse),
        handle: ({ params, query }) =>
            reportsOf(context.db, liveRestaurant(context.db, params.id).id, query),
    });
};
