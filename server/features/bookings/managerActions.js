import { bookingAt } from "@soraseki/domain/bookingStatus.js";
import { diningDayOf, diningDaySpan } from "@soraseki/domain/time.js";
import { inTransaction } from "../../db/statements.js";
import { pageOf } from "../../http/paging.js";
import { found } from "../../http/refusal.js";
import { ownedRestaurant } from "../restaurants/actions.js";
import * as sql from "./managerSql.js";
import { findBooking } from "./sql.js";
import { attemptChange } from "./statusActions.js";

const forManager = ({ db, clock }, booking) => ({
    ...bookingAt(booking, clock.now()),
    guest: sql.findGuest(db, booking.userId),
});

const managedBooking = ({ db }, manager, id) => {
    const booking = found(findBooking(db, id));
    ownedRestaurant(db, manager, booking.restaurantId);
    return booking;
};

export const showGuestBooking = (context, manager, id) =>
    forManager(context, managedBooking(context, manager, id));

export const changeGuestBooking = (context, manager, { id, change, reason }) =>
    inTransaction(context.db, () => {
        const booking = managedBooking(context, manager, id);
        return forManager(context, attemptChange(context, booking, change, reason));
    });

// A page in the order of the column `by`, from `scope.from` on. A cursor can lie before that,
// as when the requests of the page before have since run out of time.
const pageFrom = (context, select, by, scope, { limit, cursor }) => {
    const [time, id] = cursor?.[0] >= scope.from ? cursor : [scope.from, 0];
    const rows = select(context.db, { ...scope, time, id, limit: limit + 1 });
    const page = pageOf(rows, limit, (row) => [row[by], row.id]);
    return { ...page, items: page.items.map((row) => forManager(context, row)) };
};

export const waitingRequests = (context, manager, { id, ...paging }) => {
    const { db, clock } = context;
    const scope = { restaurantId: ownedRestaurant(db, manager, id).id, from: clock.now() + 1 };
    return {
        ...pageFrom(context, sql.pageOfRequests, "answerBy", scope, paging),
        total: sql.countRequests(db, scope),
    };
};

// To the staff, "today" is the service that they are working, also after midnight.
export const daySheet = (context, manager, { id, date: asked, ...paging }) => {
    const { db, clock } = context;
    const date = asked === "today" ? diningDayOf(clock.now()) : asked;
    const scope = { restaurantId: ownedRestaurant(db, manager, id).id, ...diningDaySpan(date) };
    return {
        ...pageFrom(context, sql.pageOfSheet, "start", scope, paging),
        date,
        totals: sql.totalsOfSheet(db, scope),
    };
};

// Today's are left out: they are on today's sheet.
export const unmarkedVisits = (context, manager, { id, ...paging }) => {
    const { db, clock } = context;
    const until = diningDaySpan(diningDayOf(clock.now())).from;
    const scope = { restaurantId: ownedRestaurant(db, manager, id).id, from: 0, until };
    return {
        ...pageFrom(context, sql.pageOfUnmarked, "start", scope, paging),
        total: sql.countUnmarked(db, scope),
    };
};
