import { patternSchema } from "@soraseki/domain/schemas/slots.js";
import { listOf, wholeList } from "../../http/paging.js";
import { idParams } from "../../http/wire.js";
import { ownedRestaurant } from "../restaurants/actions.js";
import { changeDay, resetDay, slotCalendar, slotDay } from "./dayActions.js";
import { dropPattern, savePattern } from "./patternActions.js";
import * as requests from "./requests.js";
import * as responses from "./responses.js";
import { addSlots, adjustSeats, changeSlot, removeSlot } from "./slotActions.js";

export default async (app) => {
    const { context } = app;
    const owned = ({ user, params }) => ownedRestaurant(context.db, user, params.id);
    const endpoint = (line, route) =>
        app.endpoint(line, { access: "anyManager", params: idParams, ...route });

    endpoint("GET /manager/restaurants/:id/slot-calendar", {
        summary: "The weekly pattern, and each day's totals to the horizon",
        returns: responses.slotCalendarResponse,
        handle: (request) => slotCalendar(context, owned(request)),
    });

    endpoint("PUT /manager/restaurants/:id/slot-pattern", {
        summary: "Save the weekly pattern and fill the days ahead from it",
        body: patternSchema,
        returns: responses.patternResponse,
        handle: (request) => savePattern(context, owned(request), request.body),
    });

    endpoint("DELETE /manager/restaurants/:id/slot-pattern", {
        summary: "Delete the weekly pattern and its unbooked slots",
        handle: (request) => dropPattern(context, owned(request)),
    });

    endpoint("GET /manager/restaurants/:id/days/:date", {
        summary: "A dining day's slots, and its bookings at times that are now closed",
        params: requests.dayParams,
        returns: responses.slotDayResponse,
        handle: (request) => slotDay(context, owned(request), request.params.date),
    });

    endpoint("PATCH /manager/restaurants/:id/days/:date", {
        summary: "Close or reopen a date, or stop or resume its sales",
        params: requests.dayParams,
        body: requests.dayChangeBody,
        returns: responses.slotDayResponse,
        handle: (request) => changeDay(context, owned(request), request.params.date, request.body),
    });

    endpoint("POST /manager/restaurants/:id/days/:date/reset", {
        summary: "Hand an edited day back to the weekly pattern",
        params: requests.dayParams,
        returns: responses.slotDayResponse,
        handle: (request) => resetDay(context, owned(request), request.params.date),
    });

    endpoint("POST /manager/restaurants/:id/slots", {
        summary: "Add slots, or set the seats of those that exist",
        body: requests.newSlotsBody,
        creates: listOf(responses.slotResponse),
        handle: (request) => wholeList(addSlots(context, owned(request), request.body.slots)),
    });

    endpoint("PATCH /manager/slots/:id", {
        summary: "Set a slot's seats, or stop or resume its sales",
        body: requests.slotChangeBody,
        returns: responses.slotResponse,
        handle: ({ user, params, body }) => changeSlot(context, user, params.id, body),
    });

    endpoint("POST /manager/slots/:id/seats", {
        summary: "Add seats to a slot, or take some away",
        body: requests.seatChangeBody,
        returns: responses.slotResponse,
        handle: ({ user, params, body }) => adjustSeats(context, user, params.id, body),
    });

    endpoint("DELETE /manager/slots/:id", {
        summary: "Remove a slot that has no booking or request",
        handle: ({ user, params }) => removeSlot(context, user, params.id),
    });
};
