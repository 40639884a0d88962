import { idParams } from "../../http/wire.js";
import { liveRestaurant, restaurantPage } from "./actions.js";
import { restaurantPageResponse } from "./responses.js";

export default async (app) => {
    const { context } = app;

    app.endpoint("GET /restaurants/:id", {
        summary: "A restaurant's page",
        access: "public",
        params: idParams,
        returns: restaurantPageResponse,
        handle: ({ params }) => restaurantPage(context, liveRestaurant(context.db, params.id)),
    });
};
