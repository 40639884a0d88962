// Courses and coupons, a restaurant's offers, are edited by the same rules.
import { LIMITS } from "@soraseki/domain/limits.js";
import { couponSchemas, courseSchemas } from "@soraseki/domain/schemas/restaurants.js";
import { inTransaction } from "../../db/statements.js";
import { found } from "../../http/refusal.js";
import { inTransactionOnce } from "../idempotency/actions.js";
import { ownedRestaurant } from "../restaurants/actions.js";
import { couponSql, courseSql } from "./offerSql.js";
import { tooManyCoupons, tooManyCourses } from "./refusals.js";
import { asRow } from "./rows.js";

const actionsFor = ({ sql, schemas, limit, tooMany }) => {
    const ownedOffer = (db, manager, id) => {
        const offer = found(sql.find(db, id));
        ownedRestaurant(db, manager, offer.restaurantId);
        return offer;
    };

    return {
        add: (context, manager, restaurantId, offer, attempt) =>
            inTransactionOnce(context, attempt, () => {
                const { db } = context;
                const { id } = ownedRestaurant(db, manager, restaurantId);
                if (sql.count(db, id) >= limit) throw tooMany();
                return sql.insert(db, asRow({ ...offer, restaurantId: id }));
            }),
        change: ({ db }, manager, id, changes) =>
            inTransaction(db, () => {
                const offer = schemas.rules.parse({ ...ownedOffer(db, manager, id), ...changes });
                return sql.update(db, asRow(offer));
            }),
        remove: ({ db }, manager, id) => sql.remove(db, ownedOffer(db, manager, id).id),
    };
};

export const courseActions = actionsFor({
    sql: courseSql,
    schemas: courseSchemas,
    limit: LIMITS.courses,
    tooMany: tooManyCourses,
});

export const couponActions = actionsFor({
    sql: couponSql,
    schemas: couponSchemas,
    limit: LIMITS.coupons,
    tooMany: tooManyCoupons,
});
