import { upcomingAfter } from "@soraseki/domain/bookingStatus.js";
import { addDays, japanDate } from "@soraseki/domain/time.js";
import { newestFirst } from "../../http/paging.js";
import { found, refusal } from "../../http/refusal.js";
import { photoUrls } from "../../services/photoUrls.js";
import { userForToken } from "../accounts/sessionActions.js";
import { openVisitsOfUser } from "../bookings/sql.js";
import * as sql from "./sql.js";

const REPORTS_ON_PAGE = 10;

const notYours = refusal(403, "notYourRestaurant", {
    en: "This restaurant belongs to another manager.",
    ja: "この店舗は別の担当者が管理しています。",
});

export const ownedRestaurant = (db, manager, id) => {
    const restaurant = found(sql.findRestaurant(db, id));
    if (restaurant.managerId !== manager.id) throw notYours();
    return restaurant;
};

export const liveRestaurant = (db, id) => {
    const restaurant = sql.findRestaurant(db, id);
    return found(restaurant?.status === "live" && restaurant);
};

// Recent closed dates still matter: to last night's late hours, and to phones west of Japan.
export const earliestClosedDate = (now) => addDays(japanDate(now), -2);

export const scheduleOf = (db, id, now) => ({
    hours: sql.hoursOf(db, id),
    closedDates: sql.closedDatesOf(db, { id, since: earliestClosedDate(now) }),
});

export const couponsOf = (db, id, now) => sql.unexpiredCouponsOf(db, { id, today: japanDate(now) });

export const withPhotos = (report, urlsOf) => {
    const photos = JSON.parse(report.uploadIds).map(urlsOf);
    return { ...report, photos, photoUrls: photos.map(({ url }) => url) };
};

export const reportsOf = (db, id, paging = { limit: REPORTS_ON_PAGE }) =>
    newestFirst(paging, (window) =>
        sql
            .publishedReportsOf(db, { id, ...window })
            .map((report) => withPhotos(report, photoUrls)),
    );

export const detailsOf = (db, id, now) => ({
    ...scheduleOf(db, id, now),
    photos: sql
        .visiblePhotosOf(db, id)
        .map((photo) => ({ ...photo, ...photoUrls(photo.uploadId) })),
    courses: sql.coursesOf(db, id),
});

// All that diners see of a restaurant.
export const restaurantPage = ({ db, clock }, restaurant) => ({
    ...restaurant,
    ...detailsOf(db, restaurant.id, clock.now()),
    coupons: couponsOf(db, restaurant.id, clock.now()),
    reports: reportsOf(db, restaurant.id).items,
});

const holdsBookingAt = (context, token, restaurant) => {
    const user = token && userForToken(context, token);
    if (!user) return false;
    const now = context.clock.now();
    return openVisitsOfUser(context.db, { id: user.id, now, after: upcomingAfter(now) }).some(
        ({ restaurantId }) => restaurantId === restaurant.id,
    );
};

// A hidden restaurant stays in view of the diners who still have a table there.
export const showRestaurant = (context, token, id) => {
    const restaurant = found(sql.findRestaurant(context.db, id));
    found(restaurant.status === "live" || holdsBookingAt(context, token, restaurant));
    return restaurantPage(context, restaurant);
};
