import { listOf, wholeList } from "../../http/paging.js";
import { idParams } from "../../http/wire.js";
import { daysOnSale, slotsOnSale } from "./dinerActions.js";
import managerRoutes from "./managerRoutes.js";
import { dateQuery } from "./requests.js";
import { dayOnSaleResponse, slotOnSaleResponse } from "./responses.js";

export default async (app) => {
    const { context } = app;

    app.endpoint("GET /restaurants/:id/slots", {
        summary: "A day's slots that are on sale, full ones included",
        access: "public",
        params: idParams,
        querystring: dateQuery,
        returns: listOf(slotOnSaleResponse),
        handle: ({ params, query }) => wholeList(slotsOnSale(context, params.id, query.date)),
    });

    app.endpoint("GET /restaurants/:id/days", {
        summary: "Each dining day that can be booked, with the largest party that still fits",
        access: "public",
        params: idParams,
        returns: listOf(dayOnSaleResponse),
        handle: ({ params }) => wholeList(daysOnSale(context, params.id)),
    });

    app.register(managerRoutes);
};
