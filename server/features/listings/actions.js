import { haversineMeters, isWalkable, walkMinutesFor } from "@soraseki/domain/geo.js";
import { profileSchemas } from "@soraseki/domain/schemas/restaurants.js";
import { inTransaction } from "../../db/statements.js";
import { pageOf } from "../../http/paging.js";
import { inTransactionOnce } from "../idempotency/actions.js";
import { galleryOf } from "../photos/galleryActions.js";
import { nearestStation } from "../places/actions.js";
import { ownedRestaurant, scheduleOf } from "../restaurants/actions.js";
import { coursesOf } from "../restaurants/sql.js";
import { inSlotBatch } from "../slots/summarySql.js";
import { everyCouponOf } from "./offerSql.js";
import { alreadySubmitted, voucherTaken } from "./refusals.js";
import { asRow } from "./rows.js";
import * as sql from "./sql.js";
import { approvalNeeded } from "./statusActions.js";

// The refusal that stands in the way, if any.
const whyNotDeletable = (db, { id, status, submittedAt }) => {
    if (status !== "draft" || submittedAt !== null) return alreadySubmitted;
    return sql.hasTakenVoucher(db, id) ? voucherTaken : undefined;
};

// All that its manager sees of a restaurant, hidden and expired items included.
export const listingOf = ({ db, clock, supportEmail }, manager, restaurantId) => {
    const restaurant = ownedRestaurant(db, manager, restaurantId);
    const { id } = restaurant;
    return {
        ...restaurant,
        ...scheduleOf(db, id, clock.now()),
        approvalNeeded: approvalNeeded(db, restaurant),
        deletable: !whyNotDeletable(db, restaurant),
        supportEmail,
        photos: galleryOf(db, id),
        courses: coursesOf(db, id),
        coupons: everyCouponOf(db, id),
    };
};

export const ownRestaurants = ({ db }, manager, { limit, cursor: [after] = [0] }) =>
    pageOf(sql.restaurantsOf(db, { managerId: manager.id, after, limit: limit + 1 }), limit);

const stationFor = (pin, chosen) => {
    const station = chosen ?? nearestStation(pin);
    const walkMeters = station.walkMeters ?? Math.round(haversineMeters(pin, station));
    const walkMinutes = station.walkMinutes ?? walkMinutesFor(walkMeters);
    return isWalkable({ walkMeters }) ? { ...station, walkMeters, walkMinutes } : null;
};

// Gives the new draft's id.
export const createRestaurant = (context, manager, profile, attempt) => {
    const row = asRow({ ...profile, nearestStation: stationFor(profile, profile.nearestStation) });
    const now = context.clock.now();
    return inTransactionOnce(context, attempt, () =>
        sql.insertRestaurant(context.db, { ...row, managerId: manager.id, now }),
    );
};

export const changeProfile = ({ db }, manager, id, changes) =>
    inTransaction(db, () => {
        const before = ownedRestaurant(db, manager, id);
        const after = profileSchemas.rules.parse({
            ...before,
            ...(changes.onlineBooking === false && { instantBooking: false }),
            ...changes,
        });
        const hasMoved = after.lat !== before.lat || after.lng !== before.lng;
        if (hasMoved || changes.nearestStation !== undefined) {
            after.nearestStation = stationFor(after, changes.nearestStation);
        }
        sql.updateProfile(db, asRow(after));
    });

export const deleteDraft = ({ db }, manager, id) =>
    inTransaction(db, () => {
        const restaurant = ownedRestaurant(db, manager, id);
        const refusal = whyNotDeletable(db, restaurant);
        if (refusal) throw refusal();
        inSlotBatch(db, () => sql.deleteRestaurant(db, restaurant.id));
    });
