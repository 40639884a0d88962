import { isDeepStrictEqual } from "node:util";
import { inTransaction } from "../../db/statements.js";
import { wrongStatus } from "../listings/refusals.js";
import * as listings from "../listings/statusActions.js";
import { mailDecision } from "../notifications/actions.js";
import { listVouchers } from "../points/actions.js";
import * as users from "./accountActions.js";
import { RECORDS } from "./records.js";
import * as sql from "./sql.js";

const restaurants = {
    approve: (context, { id }) => listings.approveRestaurant(context, id),
    reject: (context, { id }, { reason }) => listings.rejectRestaurant(context, id, reason),
    hide: (context, { id, hiddenWithManager }, { reason }) => {
        listings.hideRestaurant(context, id, reason);
        // Now hidden for its own sake, it no longer returns with its manager.
        if (hiddenWithManager) sql.setHiddenWithManager(context.db, { id, isSo: 0, reason });
    },
    unhide: (context, { id }) => listings.unhideRestaurant(context, id),
    trend: ({ db }, { id, status }) => {
        if (status !== "live") throw wrongStatus(status);
        sql.setTrending(db, { id, trending: 1 });
    },
    untrend: ({ db }, { id }) => sql.setTrending(db, { id, trending: 0 }),
};

const hidable = (setHidden) => ({
    hide: ({ db }, { id, moderationReason }, { reason }) =>
        setHidden(db, { id, hidden: 1, reason: reason ?? moderationReason }),
    unhide: ({ db }, { id }) => setHidden(db, { id, hidden: 0, reason: null }),
});

const DECISIONS = {
    users,
    restaurants,
    reports: hidable(sql.setHidden.reports),
    photos: hidable(sql.setHidden.photos),
    coupons: hidable(sql.setHidden.coupons),
};

const toApplicant = ({ id }) => ({ userId: id, topic: "application" });

// The reason for a suspension is a note for other admins.
const toSuspended = ({ id }) => ({ userId: id, topic: "suspension", reason: null });

const toManager = ({ id, managerId, name, nameLatin }) => ({
    userId: managerId,
    topic: `restaurant ${id}`,
    restaurant: { name, nameLatin },
});

const MAILED = {
    "users.approve": toApplicant,
    "users.reject": toApplicant,
    "users.suspend": toSuspended,
    "users.restore": toSuspended,
    "restaurants.approve": toManager,
    "restaurants.reject": toManager,
    "restaurants.hide": toManager,
    "restaurants.unhide": toManager,
};

// Gives the record as it then is. A repeat changes nothing and mails nobody, so a retry is safe.
export const decide = (context, admin, { kind, id, decision, reason }) =>
    inTransaction(context.db, () => {
        const before = RECORDS[kind](context.db, id);
        DECISIONS[kind][decision](context, before, { reason, admin });
        const after = RECORDS[kind](context.db, id);
        const event = `${kind}.${decision}`;
        if (event in MAILED && !isDeepStrictEqual(before, after)) {
            mailDecision(context, { event, reason, ...MAILED[event](after) });
        }
        return after;
    });

// Whoever knows a code can spend it. Its end is enough to tell which one a diner means.
const masked = (voucher) => ({ ...voucher, code: voucher.code.replace(/.(?=.{4})/g, "•") });

export const listMaskedVouchers = (context, user, paging) => {
    const { items, nextCursor } = listVouchers(context, user, paging);
    return { items: items.map(masked), nextCursor };
};
