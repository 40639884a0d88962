import { newestFirst } from "../../http/paging.js";
import { couponsOf, liveRestaurant } from "../restaurants/actions.js";
import * as sql from "./sql.js";

export const listBookmarks = ({ db, clock }, user, paging) =>
    newestFirst(
        paging,
        (window) =>
            sql
                .savedRestaurants(db, { userId: user.id, ...window })
                .map((row) => ({ ...row, coupons: couponsOf(db, row.id, clock.now()) })),
        ({ bookmarkId }) => [bookmarkId],
    );

export const bookmarkedIds = ({ db }, user) =>
    sql.bookmarksOf(db, { userId: user.id }).map(({ restaurantId }) => restaurantId);

export const addBookmark = ({ db, clock }, user, restaurantId) =>
    sql.insertBookmark(db, user.id, liveRestaurant(db, restaurantId).id, clock.now());

export const removeBookmark = ({ db }, user, restaurantId) =>
    sql.deleteBookmark(db, user.id, restaurantId);
