// Each kind of record as an admin sees it, by its id.
import { found } from "../../http/refusal.js";
import { findUser } from "../accounts/sql.js";
import { couponSql } from "../listings/offerSql.js";
import { approvalNeeded } from "../listings/statusActions.js";
import { managedPhoto } from "../photos/galleryActions.js";
import { fullReport } from "../reports/actions.js";
import { findRestaurant } from "../restaurants/sql.js";

const withRestaurant = (db, item) => ({
    ...item,
    restaurant: findRestaurant(db, item.restaurantId),
});

export const RECORDS = {
    users: (db, id) => {
        const user = findUser(db, id);
        return found(!user?.deletedAt && user);
    },
    restaurants: (db, id) => {
        const restaurant = found(findRestaurant(db, id));
        const manager = findUser(db, restaurant.managerId);
        return {
            ...restaurant,
            approvalNeeded: approvalNeeded(db, restaurant),
            manager: manager.deletedAt ? null : manager,
        };
    },
    reports: fullReport,
    photos: (db, id) => withRestaurant(db, managedPhoto(db, id)),
    coupons: (db, id) => withRestaurant(db, found(couponSql.find(db, id))),
};
