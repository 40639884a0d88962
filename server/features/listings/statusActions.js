// Every change of a restaurant's status:
//   draft → pending → live ⇄ hidden, and pending → draft when it or its manager is rejected.
import { inTransaction } from "../../db/statements.js";
import { found } from "../../http/refusal.js";
import { ownedRestaurant } from "../restaurants/actions.js";
import { findRestaurant, hoursOf } from "../restaurants/sql.js";
import { hiddenByAdmin, hoursNeeded, managerNotApproved, wrongStatus } from "./refusals.js";
import * as sql from "./statusSql.js";

// What an admin must still approve before it can go live: the "restaurant", its "manager", or
// nothing. Approving a manager clears the first restaurant that they submit.
export const approvalNeeded = (db, { status, managerId, clearedWithManager }) => {
    if (status === "live" || status === "hidden") return null;
    if (!clearedWithManager && sql.hasSubmittedAny(db, managerId)) return "restaurant";
    return sql.isActiveManager(db, managerId) ? null : "manager";
};

export const publishRestaurant = ({ db, clock }, manager, restaurantId) =>
    inTransaction(db, () => {
        const restaurant = ownedRestaurant(db, manager, restaurantId);
        const { id, status } = restaurant;
        if (status === "hidden") throw hiddenByAdmin();
        if (status !== "draft") return;
        if (hoursOf(db, id).length === 0) throw hoursNeeded();

        const needed = approvalNeeded(db, restaurant);
        const now = clock.now();
        sql.submit(db, { id, now, cleared: Number(needed !== "restaurant") });
        if (!needed) sql.makeLive(db, { id, now });
    });

// An admin's decision, as `(context, id, reason)`. It gives the restaurant as it then is, and
// making it again changes nothing.
const decision =
    ({ from, to, write }) =>
    ({ db, clock }, restaurantId, reason) =>
        inTransaction(db, () => {
            const restaurant = found(findRestaurant(db, restaurantId));
            const { id, status, managerId } = restaurant;
            if (status === to) return restaurant;
            if (!from.includes(status)) throw wrongStatus(status);
            if (to === "live" && !sql.isActiveManager(db, managerId)) throw managerNotApproved();
            write(db, { id, reason, now: clock.now() });
            return findRestaurant(db, id);
        });

export const approveRestaurant = decision({
    from: ["pending", "hidden"],
    to: "live",
    write: sql.makeLive,
});
export const rejectRestaurant = decision({ from: ["pending"], to: "draft", write: sql.reject });
export const hideRestaurant = decision({ from: ["live"], to: "hidden", write: sql.hide });
export const unhideRestaurant = decision({ from: ["hidden"], to: "live", write: sql.makeLive });

// Call these two in the transaction that approved or rejected the manager, after that change.
export const releaseFirstRestaurant = (context, manager) => {
    for (const restaurant of sql.pendingRestaurantsOf(context.db, manager.id)) {
        if (!approvalNeeded(context.db, restaurant)) approveRestaurant(context, restaurant.id);
    }
};

export const withdrawRestaurants = ({ db }, manager) => {
    for (const { id } of sql.pendingRestaurantsOf(db, manager.id)) sql.withdraw(db, id);
};
