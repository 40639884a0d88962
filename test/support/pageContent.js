import { addSlot, insert } from "@soraseki/dev/demo/records.js";
import { DAY } from "@soraseki/domain/time.js";
import { uploadPhoto } from "./pictures.js";

export const givenPhotos = async (api, restaurant, kinds) => {
    for (const [order, kind] of kinds.entries()) {
        const { id: uploadId } = await uploadPhoto(api, restaurant.manager);
        insert(api.db, "photos", { restaurantId: restaurant.id, uploadId, kind, order });
    }
};

// Titled "Visit 1" and on, oldest first.
export const givenReports = (api, restaurant, count, fields) => {
    const reporter = api.given.user({ role: "reporter" });
    return Array.from({ length: count }, (_, index) =>
        insert(api.db, "reports", {
            reporterId: reporter.id,
            restaurantId: restaurant.id,
            title: `Visit ${index + 1}`,
            body: "The skewers came one at a time, each better than the last. ".repeat(5),
            visitDate: "2026-12-20",
            createdAt: api.clock.now(),
            ...fields,
        }),
    );
};

// A booking made as the app makes it, so that it keeps its own copy of the coupon.
export const bookWithCoupon = (api, diner, coupon, japanTime) =>
    api.ok("POST /bookings", {
        as: diner,
        body: {
            slotId: api.given.slot({ id: coupon.restaurantId }, japanTime).id,
            partySize: 2,
            couponId: coupon.id,
        },
    });

// A diner with years of use: restaurants "Kitchen 1" and on, each saved and with a coupon, and one
// visit a day to them in turn, going back from yesterday.
export const givenRegular = (api, { bookmarks, bookings }) =>
    api.db.transaction(() => {
        const { db, given, clock } = api;
        const [diner, manager] = [given.user(), given.user({ role: "manager" })];
        const restaurants = Array.from({ length: bookmarks }, (_, index) => {
            const restaurant = given.restaurant({ manager, name: `Kitchen ${index + 1}` });
            given.coupon(restaurant, { title: `Offer ${index + 1}` });
            insert(db, "bookmarks", {
                userId: diner.id,
                restaurantId: restaurant.id,
                createdAt: clock.now(),
            });
            return restaurant;
        });
        const visits = Array.from({ length: bookings }, (_, index) => {
            const slot = addSlot(api, restaurants[index % bookmarks], {
                start: clock.now() - (index + 1) * DAY,
                seatsTotal: 8,
            });
            return given.booking(diner, slot, { status: "completed" });
        });
        return { diner, restaurants, visits };
    })();
