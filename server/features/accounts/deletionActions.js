import { japanDate } from "@soraseki/domain/time.js";
import { inTransaction } from "../../db/statements.js";
import {
    cancelBookingsOfRestaurant,
    cancelBookingsOfUser,
    eraseBookingTraces,
} from "../bookings/accountActions.js";
import { openBookingsOfRestaurant, openBookingsOfUser } from "../bookings/sql.js";
import { hideRestaurant, withdrawRestaurants } from "../listings/statusActions.js";
import { countActiveVouchers } from "../points/sql.js";
import { ERASURES, restaurantsOf } from "./deletionSql.js";
import { confirmPassword } from "./guessActions.js";

export const whatDeletionEnds = ({ db, clock }, user) => {
    const now = clock.now();
    const count = (select, { id }) => select(db, { id, now, after: now }).length;
    return {
        upcomingBookings: count(openBookingsOfUser, user),
        pointsBalance: user.pointsBalance,
        activeVouchers: countActiveVouchers(db, { id: user.id, today: japanDate(now) }),
        restaurants: restaurantsOf(db, user.id).map((restaurant) => ({
            ...restaurant,
            upcomingBookings: count(openBookingsOfRestaurant, restaurant),
        })),
    };
};

export const deleteAccount = async (context, user, { password }, ip) => {
    const { db, clock } = context;
    await confirmPassword(context, user, password, ip);
    inTransaction(db, () => {
        cancelBookingsOfUser(context, user);
        withdrawRestaurants(context, user);
        for (const restaurant of restaurantsOf(db, user.id)) {
            cancelBookingsOfRestaurant(context, restaurant);
            if (restaurant.status === "live") hideRestaurant(context, restaurant.id, null);
        }
        eraseBookingTraces(context, user);
        for (const erase of ERASURES) erase(db, { id: user.id, now: clock.now() });
    });
};
