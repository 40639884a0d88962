import { VOUCHER, voucherExpiry, voucherStatus } from "@soraseki/domain/points.js";
import { newestFirst } from "../../http/paging.js";
import { readableCode } from "../../services/secrets.js";
import { findUser } from "../accounts/sql.js";
import { inTransactionOnce } from "../idempotency/actions.js";
import { ownedRestaurant } from "../restaurants/actions.js";
import * as refuse from "./refusals.js";
import * as sql from "./sql.js";

const withStatus = (voucher, now) => ({ ...voucher, status: voucherStatus(voucher, now) });

export const listPoints = ({ db }, { id: userId, pointsBalance }, paging) => ({
    balance: pointsBalance,
    ...newestFirst(paging, (window) => sql.entriesOf(db, { userId, ...window })),
});

export const listVouchers = ({ db, clock }, { id: userId }, paging) =>
    newestFirst(paging, (window) =>
        sql
            .vouchersOf(db, { userId, ...window })
            .map((voucher) => withStatus(voucher, clock.now())),
    );

export const convertPoints = (context, { id: userId }, attempt) =>
    inTransactionOnce(context, attempt, () => {
        const { db, clock } = context;
        const { pointsBalance } = findUser(db, userId);
        if (pointsBalance < VOUCHER.points) throw refuse.notEnoughPoints(pointsBalance);

        const now = clock.now();
        const code = readableCode(VOUCHER.codeLength);
        sql.spendPoints(db, { userId, points: VOUCHER.points, now });
        sql.insertVoucher(db, {
            userId,
            code,
            valueYen: VOUCHER.valueYen,
            expiresAt: voucherExpiry(now),
            now,
        });
        return withStatus(sql.findVoucher(db, code), now);
    });

export const redeemVoucher = (context, manager, { code, restaurantId }, attempt) =>
    inTransactionOnce(context, attempt, () => {
        const { db, clock } = context;
        const now = clock.now();
        const restaurant = ownedRestaurant(db, manager, restaurantId);
        const voucher = sql.findVoucher(db, code);
        if (!voucher) throw refuse.unknownVoucher();
        const status = voucherStatus(voucher, now);
        if (status === "used") throw refuse.voucherUsed(voucher);
        if (status === "expired") throw refuse.voucherExpired(voucher);
        const { suspendedAt, deletedAt } = findUser(db, voucher.userId);
        if (suspendedAt || deletedAt) throw refuse.voucherFrozen();

        sql.markVoucherUsed(db, { code, restaurantId: restaurant.id, now });
        return withStatus(sql.findVoucher(db, code), now);
    });
