import { declineSchema, restaurantCancelSchema } from "@soraseki/domain/schemas/bookings.js";
import { dateOrToday } from "@soraseki/domain/schemas/fields.js";
import { pageQuery } from "../../http/paging.js";
import { idParams } from "../../http/wire.js";
import * as actions from "./managerActions.js";
import { countedBookingsResponse, guestBookingResponse, sheetResponse } from "./responses.js";

const paging = pageQuery({ keyLength: 2 });

const LISTS = {
    requests: {
        summary: "Requests that wait for an answer, the most urgent first",
        list: actions.waitingRequests,
        querystring: paging,
        returns: countedBookingsResponse,
    },
    bookings: {
        summary: "A dining day's sheet, in order of arrival",
        list: actions.daySheet,
        querystring: paging.extend({ date: dateOrToday.default("today") }),
        returns: sheetResponse,
    },
    unmarked: {
        summary: "Visits of earlier days not yet marked as completed or no-show",
        list: actions.unmarkedVisits,
        querystring: paging,
        returns: countedBookingsResponse,
    },
};

const CHANGES = {
    confirm: { summary: "Confirm a request, which takes its seats", change: "confirm" },
    decline: { summary: "Decline a request", change: "decline", body: declineSchema },
    complete: {
        summary: "Mark a visit as completed, which credits its points",
        change: "complete",
    },
    "no-show": { summary: "Mark a booking as a no-show", change: "noShow" },
    cancel: {
        summary: "Cancel a guest's booking, with a reason",
        change: "restaurantCancel",
        body: restaurantCancelSchema,
    },
};

export default async (app) => {
    const { context } = app;
    const forManagers = { access: "manager", params: idParams };

    for (const [path, { list, ...route }] of Object.entries(LISTS)) {
        app.endpoint(`GET /manager/restaurants/:id/${path}`, {
            ...forManagers,
            ...route,
            handle: ({ user, params, query }) => list(context, user, { ...params, ...query }),
        });
    }

    app.endpoint("GET /manager/bookings/:id", {
        ...forManagers,
        summary: "One booking at the caller's restaurant",
        returns: guestBookingResponse,
        handle: ({ user, params }) => actions.showGuestBooking(context, user, params.id),
    });

    for (const [path, { change, ...route }] of Object.entries(CHANGES)) {
        app.endpoint(`POST /manager/bookings/:id/${path}`, {
            ...forManagers,
            ...route,
            returns: guestBookingResponse,
            handle: ({ user, params: { id }, body }) =>
                actions.changeGuestBooking(context, user, {
                    id,
                    change,
                    // A route with no schema for its body must not read one.
                    reason: route.body && body.reason,
                }),
        });
    }
};
