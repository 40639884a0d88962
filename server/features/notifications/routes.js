import { integer } from "@soraseki/domain/schemas/fields.js";
import { z } from "zod";
import { pageQuery } from "../../http/paging.js";
import { idParams } from "../../http/wire.js";
import { listNotifications, markAllRead, markRead } from "./actions.js";
import { inboxResponse, unreadResponse } from "./responses.js";

// Ids rise with time, so one marks a place in the inbox.
const place = integer(0, Number.MAX_SAFE_INTEGER);

export default async (app) => {
    const { context } = app;

    app.endpoint("GET /notifications", {
        summary: "The caller's notifications, newest first; with `after`, only those after that id",
        access: "signedIn",
        querystring: pageQuery().extend({ after: place.default(0) }),
        returns: inboxResponse,
        handle: ({ user, query, language }) =>
            listNotifications(context, user, { ...query, language }),
    });

    app.endpoint("POST /notifications/read", {
        summary: "Mark all notifications as read, or those up to an id",
        access: "signedIn",
        body: z.object({ upTo: place.optional() }),
        returns: unreadResponse,
        handle: ({ user, body }) => markAllRead(context, user, body),
    });

    app.endpoint("POST /notifications/:id/read", {
        summary: "Mark one notification as read",
        access: "signedIn",
        params: idParams,
        returns: unreadResponse,
        handle: ({ user, params }) => markRead(context, user, params.id),
    });
};
