import { newestFirst } from "../../http/paging.js";
import { found } from "../../http/refusal.js";
import { uploadIdIn } from "../../services/photoUrls.js";
import { inTransactionOnce } from "../idempotency/actions.js";
import { checkOwnUpload } from "../photos/uploadActions.js";
import { privateUrls } from "../photos/viewActions.js";
import { withPhotos } from "../restaurants/actions.js";
import { findRestaurant } from "../restaurants/sql.js";
import { restaurantGone } from "./refusals.js";
import * as sql from "./sql.js";

const inFull = (db, report) => ({
    ...withPhotos(report, (uploadId) => privateUrls(db, uploadId)),
    restaurant: findRestaurant(db, report.restaurantId),
});

export const fullReport = (db, id) => inFull(db, found(sql.findReport(db, id)));

export const publishReport = (context, reporter, { photoUrls, ...report }, attempt) => {
    const { db, clock } = context;
    const id = inTransactionOnce(context, attempt, () => {
        const restaurant = findRestaurant(db, report.restaurantId);
        if (restaurant?.status !== "live") throw restaurantGone();
        const reportId = sql.insertReport(db, {
            ...report,
            restaurantId: restaurant.id,
            reporterId: reporter.id,
            now: clock.now(),
        });
        [...new Set(photoUrls.map(uploadIdIn))].forEach((uploadId, order) => {
            checkOwnUpload(db, reporter, uploadId);
            sql.insertReportPhoto(db, { reportId, order, uploadId });
        });
        return reportId;
    });
    return fullReport(db, id);
};

export const ownReports = ({ db }, { id: reporterId }, paging) =>
    newestFirst(paging, (window) =>
        sql.reportsBy(db, { reporterId, ...window }).map((report) => inFull(db, report)),
    );
