import { couponSchemas, courseSchemas } from "@soraseki/domain/schemas/restaurants.js";
import { idParams } from "../../http/wire.js";
import { attemptOf, idempotencyHeaders } from "../idempotency/actions.js";
import { courseResponse } from "../restaurants/responses.js";
import { couponActions, courseActions } from "./offerActions.js";
import { managedCouponResponse } from "./responses.js";

const OFFERS = {
    course: { schemas: courseSchemas, actions: courseActions, response: courseResponse },
    coupon: { schemas: couponSchemas, actions: couponActions, response: managedCouponResponse },
};

export default async (app) => {
    const { context } = app;
    const ownRecord = { access: "anyManager", params: idParams };

    for (const [offer, { schemas, actions, response }] of Object.entries(OFFERS)) {
        app.endpoint(`POST /manager/restaurants/:id/${offer}s`, {
            ...ownRecord,
            summary: `Add a ${offer}`,
            headers: idempotencyHeaders,
            body: schemas.whole,
            creates: response,
            handle: (request) => {
                const { user, params, body } = request;
                return actions.add(context, user, params.id, body, attemptOf(request));
            },
        });

        app.endpoint(`PATCH /manager/${offer}s/:id`, {
            ...ownRecord,
            summary: `Change a ${offer}; bookings keep it as it was`,
            body: schemas.changes,
            returns: response,
            handle: ({ user, params, body }) => actions.change(context, user, params.id, body),
        });

        app.endpoint(`DELETE /manager/${offer}s/:id`, {
            ...ownRecord,
            summary: `Delete a ${offer}; bookings keep it as it was`,
            handle: ({ user, params }) => actions.remove(context, user, params.id),
        });
    }
};
