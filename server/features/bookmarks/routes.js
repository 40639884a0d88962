import { z } from "zod";
import { listOf, pageQuery, wholeList } from "../../http/paging.js";
import { id } from "../../http/wire.js";
import { addBookmark, bookmarkedIds, listBookmarks, removeBookmark } from "./actions.js";
import { savedRestaurantResponse } from "./responses.js";

const restaurantParams = z.object({ restaurantId: z.string() });

export default async (app) => {
    const { context } = app;

    app.endpoint("GET /bookmarks", {
        summary: "The caller's saved restaurants with their coupons, latest first",
        access: "signedIn",
        querystring: pageQuery(),
        returns: listOf(savedRestaurantResponse),
        handle: ({ user, query }) => listBookmarks(context, user, query),
    });

    app.endpoint("GET /bookmarks/ids", {
        summary: "The ids of all the caller's saved restaurants",
        access: "signedIn",
        returns: listOf(id),
        handle: ({ user }) => wholeList(bookmarkedIds(context, user)),
    });

    app.endpoint("PUT /bookmarks/:restaurantId", {
        summary: "Save a restaurant",
        access: "signedIn",
        params: restaurantParams,
        handle: ({ user, params }) => addBookmark(context, user, params.restaurantId),
    });

    app.endpoint("DELETE /bookmarks/:restaurantId", {
        summary: "Take a restaurant off the saved list",
        access: "signedIn",
        params: restaurantParams,
        handle: ({ user, params }) => removeBookmark(context, user, params.restaurantId),
    });
};
