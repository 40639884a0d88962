import { redeemSchema } from "@soraseki/domain/schemas/vouchers.js";
import { listOf, pageQuery } from "../../http/paging.js";
import { attemptOf, idempotencyHeaders } from "../idempotency/actions.js";
import { convertPoints, listPoints, listVouchers, redeemVoucher } from "./actions.js";
import { pointsResponse, voucherResponse } from "./responses.js";

export default async (app) => {
    const { context } = app;

    app.endpoint("GET /points", {
        summary: "The balance and its history, newest first",
        access: "signedIn",
        querystring: pageQuery(),
        returns: pointsResponse,
        handle: ({ user, query }) => listPoints(context, user, query),
    });

    app.endpoint("GET /vouchers", {
        summary: "The caller's meal vouchers, newest first",
        access: "signedIn",
        querystring: pageQuery(),
        returns: listOf(voucherResponse),
        handle: ({ user, query }) => listVouchers(context, user, query),
    });

    app.endpoint("POST /vouchers/convert", {
        summary: "Turn points into one meal voucher",
        access: "signedIn",
        headers: idempotencyHeaders,
        creates: voucherResponse,
        handle: (request) => convertPoints(context, request.user, attemptOf(request)),
    });

    app.endpoint("POST /manager/vouchers/redeem", {
        summary: "Accept a diner's voucher",
        access: "manager",
        headers: idempotencyHeaders,
        body: redeemSchema,
        returns: voucherResponse,
        handle: (request) => redeemVoucher(context, request.user, request.body, attemptOf(request)),
    });
};
