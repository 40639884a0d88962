import assert from "node:assert/strict";
import { test } from "node:test";
import { uploadPhoto } from "../../support/pictures.js";
import { startOffice } from "../admin/office.js";
import { each, refusalOf } from "../bookings/table.js";

const startReporting = (test) => {
    const office = startOffice(test);
    const { given, call, ok } = office;
    const [reporter, restaurant] = [given.user({ role: "reporter" }), given.restaurant()];
    const report = {
        restaurantId: restaurant.id,
        title: "Worth the queue",
        body: "美".repeat(100),
        visitDate: "2027-01-08",
    };
    return {
        ...office,
        reporter,
        restaurant,
        publish: ({ as = reporter, headers, ...fields } = {}) =>
            call("POST /reports", { as, headers, body: { ...report, ...fields } }),
        ownReports: async () => (await ok("GET /reports", { as: reporter })).items,
    };
};

test("a report appears on its restaurant's page, with its photos in order", async (t) => {
    const api = startReporting(t);
    const uploads = [await uploadPhoto(api, api.reporter), await uploadPhoto(api, api.reporter)];
    const photoUrls = each(uploads, "url").reverse();

    const { status, body } = await api.publish({ photoUrls, status: "hidden", reporterId: "1" });
    assert.deepEqual([status, body.status, body.reporterId], [201, "published", api.reporter.id]);
    const { reports } = await api.ok(`GET /restaurants/${api.restaurant.id}`);
    assert.deepEqual(each(reports, "photoUrls"), [photoUrls]);
});

test("a body has 100 to 3,000 code points, not counting the spaces around it", async (t) => {
    const { publish } = startReporting(t);
    const problemWith = async (body) => (await publish({ body })).body.fields?.body;
    assert.equal(await problemWith(` ${"𠮷".repeat(99)}\n`), "Use at least 100 characters");
    assert.equal(await problemWith("𠮷".repeat(100)), undefined);
    assert.equal(await problemWith("𠮷".repeat(3000)), undefined);
    assert.equal(await problemWith("𠮷".repeat(3001)), "Use at most 3,000 characters");
});

test("a visit date is in the future until that day begins in Japan", async (t) => {
    const { publish, travelTo } = startReporting(t);
    const visitDate = "２０２７/1/9";
    await travelTo("2027-01-08 23:59");
    const early = await publish({ visitDate });
    assert.deepEqual(early.body.fields, { visitDate: "Choose today or an earlier date" });
    await travelTo("2027-01-09 00:00");
    assert.equal((await publish({ visitDate })).body.visitDate, "2027-01-09");
});

test("an eleventh photo, or one that is not the reporter's upload, stores nothing", async (t) => {
    const api = startReporting(t);
    const own = await uploadPhoto(api, api.reporter);
    const other = await uploadPhoto(api, api.restaurant.manager);

    const eleven = await api.publish({ photoUrls: Array(11).fill(own.url) });
    assert.deepEqual(eleven.body.fields, { photoUrls: "At most 10 are allowed" });
    for (const url of [other.url, "not a photo"]) {
        const answer = await api.publish({ photoUrls: [own.url, url] });
        assert.equal(refusalOf(answer), "422 notYourUpload");
    }
    assert.deepEqual(await api.ownReports(), []);
});

test("only an approved reporter publishes, and only on a live restaurant", async (t) => {
    const { publish, given } = startReporting(t);
    const pending = given.user({ role: "reporter", roleStatus: "pending" });
    assert.equal(refusalOf(await publish({ as: pending })), "403 notAllowed");
    for (const restaurantId of [given.restaurant({ status: "draft" }).id, "nothing"]) {
        assert.equal(refusalOf(await publish({ restaurantId })), "404 restaurantGone");
    }
});

test("retrying after a lost reply publishes one report", async (t) => {
    const { publish, ownReports } = startReporting(t);
    const headers = { "idempotency-key": "once" };
    const first = await publish({ headers });
    assert.deepEqual((await publish({ headers })).body, first.body);
    assert.equal((await ownReports()).length, 1);
});

test("a reporter's list holds only their own, and says why one is hidden", async (t) => {
    const { publish, ownReports, decide, given } = startReporting(t);
    await decide("reports", (await publish()).body, "hide", "Names a member of staff.");
    await publish({ as: given.user({ role: "reporter" }) });
    await publish();

    const reports = await ownReports();
    assert.deepEqual(each(reports, "status"), ["published", "hidden"]);
    assert.deepEqual(each(reports, "moderationReason"), [null, "Names a member of staff."]);
});

test("a hidden report's or photo's files open only for its owner and the admins", async (t) => {
    const api = startReporting(t);
    const { call, ok, decide, restaurant } = api;
    const as = restaurant.manager;
    const fetched = async (url) => {
        const { status, headers } = await call(`GET ${url}`);
        return `${status} ${headers["cache-control"]}`;
    };
    const body = { uploadId: (await uploadPhoto(api, as)).id };
    await api.publish({ photoUrls: [(await uploadPhoto(api, api.reporter)).url] });
    const ownersView = {
        reports: async () => (await api.ownReports())[0].photos[0],
        photos: () => ok(`POST /manager/restaurants/${restaurant.id}/photos`, { as, body }),
    };

    for (const [kind, view] of Object.entries(ownersView)) {
        const { url, cardUrl } = await view();
        const hidden = await decide(kind, { id: 1 }, "hide");
        for (const old of [url, cardUrl, `${url}?key=wrong`]) {
            assert.equal(await fetched(old), "404 no-store");
        }
        assert.equal(await fetched(hidden.url ?? hidden.photoUrls[0]), "200 no-store");
        assert.equal(await fetched((await view()).cardUrl), "200 no-store");
        await decide(kind, { id: 1 }, "unhide");
        assert.equal(await fetched(url), "200 private, max-age=86400");
    }
});
