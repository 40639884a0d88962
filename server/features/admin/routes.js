import { listOf, pageQuery } from "../../http/paging.js";
import { idParams } from "../../http/wire.js";
import { listBookings } from "../bookings/dinerActions.js";
import { bookingResponse } from "../bookings/responses.js";
import { listPoints } from "../points/actions.js";
import { pointsResponse, voucherResponse } from "../points/responses.js";
import { restaurantPage } from "../restaurants/actions.js";
import { restaurantPageResponse } from "../restaurants/responses.js";
import { listMaskedVouchers } from "./actions.js";
import decisionRoutes from "./decisionRoutes.js";
import { findRecords } from "./findActions.js";
import { listQueue } from "./queueActions.js";
import { RECORDS } from "./records.js";
import { FIND_QUERIES, queueQuery } from "./requests.js";
import { queueResponse, RECORD_RESPONSES } from "./responses.js";

export default async (app) => {
    const { context } = app;
    const oneRecord = { access: "admin", params: idParams };
    const account = ({ id }) => RECORDS.users(context.db, id);
    const restaurant = ({ id }) => RECORDS.restaurants(context.db, id);
    app.register(decisionRoutes);

    app.endpoint("GET /admin/queue", {
        summary: "The restaurants, managers and reporters that wait for approval, oldest first",
        access: "admin",
        querystring: queueQuery,
        returns: queueResponse,
        handle: ({ query }) => listQueue(context, query),
    });

    for (const [kind, querystring] of Object.entries(FIND_QUERIES)) {
        app.endpoint(`GET /admin/${kind}`, {
            summary: `Find ${kind} of any status, newest first`,
            access: "admin",
            querystring,
            returns: listOf(RECORD_RESPONSES[kind]),
            handle: ({ query }) => findRecords(context, kind, query),
        });
    }

    app.endpoint("GET /admin/restaurants/:id", {
        ...oneRecord,
        summary: "A restaurant of any status, with its manager",
        returns: RECORD_RESPONSES.restaurants,
        handle: ({ params }) => restaurant(params),
    });

    app.endpoint("GET /admin/restaurants/:id/preview", {
        ...oneRecord,
        summary: "A restaurant's page as diners would see it",
        returns: restaurantPageResponse,
        handle: ({ params }) => restaurantPage(context, restaurant(params)),
    });

    app.endpoint("GET /admin/users/:id", {
        ...oneRecord,
        summary: "An account",
        returns: RECORD_RESPONSES.users,
        handle: ({ params }) => account(params),
    });

    app.endpoint("GET /admin/users/:id/bookings", {
        ...oneRecord,
        summary: "An account's bookings, latest first",
        querystring: pageQuery({ keyLength: 2 }),
        returns: listOf(bookingResponse),
        handle: ({ params, query }) =>
            listBookings(context, account(params), { ...query, when: "all" }),
    });

    app.endpoint("GET /admin/users/:id/points", {
        ...oneRecord,
        summary: "An account's balance and its history",
        querystring: pageQuery(),
        returns: pointsResponse,
        handle: ({ params, query }) => listPoints(context, account(params), query),
    });

    app.endpoint("GET /admin/users/:id/vouchers", {
        ...oneRecord,
        summary: "An account's vouchers, with only the end of each code",
        querystring: pageQuery(),
        returns: listOf(voucherResponse),
        handle: ({ params, query }) => listMaskedVouchers(context, account(params), query),
    });
};
