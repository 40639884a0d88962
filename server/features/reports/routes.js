import { reportSchema } from "@soraseki/domain/schemas/reports.js";
import { listOf, pageQuery } from "../../http/paging.js";
import { attemptOf, idempotencyHeaders } from "../idempotency/actions.js";
import { ownReports, publishReport } from "./actions.js";
import { fullReportResponse } from "./responses.js";

export default async (app) => {
    const { context } = app;

    app.endpoint("POST /reports", {
        summary: "Publish a report on a live restaurant",
        access: "reporter",
        headers: idempotencyHeaders,
        body: reportSchema(() => context.clock.now()),
        creates: fullReportResponse,
        handle: (request) => publishReport(context, request.user, request.body, attemptOf(request)),
    });

    app.endpoint("GET /reports", {
        summary: "Your reports, hidden ones included, newest first",
        access: "reporter",
        querystring: pageQuery({ limit: 20 }),
        returns: listOf(fullReportResponse),
        handle: ({ user, query }) => ownReports(context, user, query),
    });
};
