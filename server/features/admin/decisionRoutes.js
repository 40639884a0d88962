import { DECISION_SCHEMAS } from "@soraseki/domain/schemas/admin.js";
import { idParams } from "../../http/wire.js";
import { decide } from "./actions.js";
import { RECORD_RESPONSES } from "./responses.js";

const hiding = (thing) => ({
    hide: `Hide a ${thing} from diners`,
    unhide: `Show a hidden ${thing} again`,
});

const SUMMARIES = {
    users: {
        approve: "Approve a manager, with their first restaurant, or a reporter",
        reject: "Turn an applicant down, with a reason; the account becomes a diner's",
        suspend: "Suspend an account, which frees its seats and hides its restaurants",
        restore: "Lift a suspension",
    },
    restaurants: {
        approve: "Approve a restaurant, which goes live",
        reject: "Send a restaurant back to its manager, with a reason",
        ...hiding("restaurant"),
        trend: "Mark a live restaurant as trending",
        untrend: "Take a restaurant out of Trending",
    },
    reports: hiding("report"),
    photos: hiding("photo"),
    coupons: hiding("coupon"),
};

export default async (app) => {
    for (const [kind, summaries] of Object.entries(SUMMARIES)) {
        for (const [decision, summary] of Object.entries(summaries)) {
            app.endpoint(`POST /admin/${kind}/:id/${decision}`, {
                summary,
                access: "admin",
                params: idParams,
                ...(decision in DECISION_SCHEMAS && { body: DECISION_SCHEMAS[decision] }),
                returns: RECORD_RESPONSES[kind],
                handle: ({ user, params: { id }, body }) =>
                    decide(app.context, user, { kind, id, decision, reason: body?.reason }),
            });
        }
    }
};
