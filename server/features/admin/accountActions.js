// Decisions on an account. Each runs inside the transaction of `decide`.
import { accountSuspended } from "../accounts/refusals.js";
import { restaurantsOf } from "../accounts/deletionSql.js";
import { deleteSessionsOf, updateRole } from "../accounts/sql.js";
import { cancelBookingsOfUser, creditWithheldPoints } from "../bookings/accountActions.js";
import { isAccountOpen, openBookingsOfRestaurant } from "../bookings/sql.js";
import { recordChange } from "../bookings/statusActions.js";
import * as listings from "../listings/statusActions.js";
import { notWaiting, ownAccount } from "./refusals.js";
import * as sql from "./sql.js";

export const approve = (context, user) => {
    if (user.rejectionReason) throw notWaiting();
    updateRole(context.db, { ...user, roleStatus: "approved" });
    listings.releaseFirstRestaurant(context, user);
};

export const reject = (context, user, { reason: rejectionReason }) => {
    if (user.rejectionReason) return;
    if (user.roleStatus !== "pending") throw notWaiting();
    updateRole(context.db, { id: user.id, role: "diner", roleStatus: "approved", rejectionReason });
    listings.withdrawRestaurants(context, user);
};

// Nobody is left to answer, so it takes no more bookings, and those who are waiting are told now
// rather than tomorrow. A confirmed table was promised by the restaurant, and stands.
const pauseRestaurant = (context, { id, status }) => {
    const { db, clock } = context;
    const now = clock.now();
    for (const booking of openBookingsOfRestaurant(db, { id, now, after: now })) {
        if (booking.status === "requested") recordChange(context, booking, "decline");
    }
    if (status !== "live") return;
    listings.hideRestaurant(context, id, null);
    sql.setHiddenWithManager(db, { id, isSo: 1, reason: null });
};

export const suspend = (context, user, { reason, admin }) => {
    const { db, clock } = context;
    if (user.id === admin.id) throw ownAccount();
    // Of two admins who suspend each other at once, one must remain.
    if (!isAccountOpen(db, admin.id)) throw accountSuspended();
    if (user.suspendedAt) return;
    sql.setSuspension(db, { id: user.id, since: clock.now(), reason });
    deleteSessionsOf(db, user.id);
    cancelBookingsOfUser(context, user);
    for (const restaurant of restaurantsOf(db, user.id)) pauseRestaurant(context, restaurant);
};

export const restore = (context, user) => {
    const { db } = context;
    sql.setSuspension(db, { id: user.id, since: null, reason: null });
    creditWithheldPoints(context, user);
    if (user.role !== "manager") return;
    for (const id of sql.takeHiddenWithManager(db, user.id)) listings.unhideRestaurant(context, id);
    listings.releaseFirstRestaurant(context, user);
};
