import { addDays, japanDate } from "@soraseki/domain/time.js";
import { found, refusal } from "../../http/refusal.js";
import { photoUrls } from "../../services/photoUrls.js";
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
export const scheduleOf = (db, id, now) => ({
    hours: sql.hoursOf(db, id),
    closedDates: sql.closedDatesOf(db, { id, since: addDays(japanDate(now), -2) }),
});

export const couponsOf = (db, id, now) => sql.unexpiredCouponsOf(db, { id, today: japanDate(now) });

const withPhotos = (report) => {
    const photos = JSON.parse(report.uploadIds).map(photoUrls);
    return { ...report, photos, photoUrls: photos.map(({ url }) => url) };
};

// All that diners see of a restaurant.
export const restaurantPage = ({ db, clock }, restaurant) => {
    const { id } = restaurant;
    const now = clock.now();
    return {
        ...restaurant,
        ...scheduleOf(db, id, now),
        photos: sql
            .visiblePhotosOf(db, id)
            .map((photo) => ({ ...photo, ...photoUrls(photo.uploadId) })),
        courses: sql.coursesOf(db, id),
        coupons: couponsOf(db, id, now),
        reports: sql.publishedReportsOf(db, { id, limit: REPORTS_ON_PAGE }).map(withPhotos),
    };
};
