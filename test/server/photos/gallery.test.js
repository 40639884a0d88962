import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import { insert } from "@soraseki/dev/demo/records.js";
import { inTransaction } from "@soraseki/server/db/statements.js";
import { startApi } from "../../support/api.js";
import { jpeg, photoForm, uploadPhoto } from "../../support/pictures.js";

const setUp = (t) => {
    const api = startApi(t);
    const restaurant = api.given.restaurant();
    const as = restaurant.manager;
    const attach = async ({ id: uploadId }, { id } = restaurant) =>
        (await api.call(`POST /manager/restaurants/${id}/photos`, { as, body: { uploadId } })).body;
    return { api, restaurant, as, attach, add: async () => attach(await uploadPhoto(api, as)) };
};

test("photos are moved, given a kind and deleted, and the first is the cover", async (t) => {
    const { api, restaurant, as, add } = setUp(t);
    const [first, second, third] = [await add(), await add(), await add()];
    await api.ok(`PATCH /manager/photos/${third.id}`, { as, body: { order: 0, kind: "interior" } });
    await api.ok(`DELETE /manager/photos/${first.id}`, { as });

    const { photos, cover } = await api.ok(`GET /restaurants/${restaurant.id}`);
    assert.deepEqual(
        photos.map(({ id, kind, order }) => [id, kind, order]),
        [
            [third.id, "interior", 0],
            [second.id, "food", 1],
        ],
    );
    assert.equal(cover.url, third.url);
});

test("nobody attaches another's upload, or changes another's photo", async (t) => {
    const { api, attach, add } = setUp(t);
    const rival = api.given.user({ role: "manager" });
    assert.equal((await attach(await uploadPhoto(api, rival))).code, "notYourUpload");
    const { id } = await add();
    for (const method of ["PATCH", "DELETE"]) {
        assert.equal(
            (await api.call(`${method} /manager/photos/${id}`, { as: rival })).status,
            403,
        );
    }
});

test("the 51st photo is refused and leaves no file, while a retry of the 50th succeeds", async (t) => {
    const { api, restaurant, as, attach } = setUp(t);
    const upload = () => uploadPhoto(api, as);
    const [shared, fiftieth, spare] = [await upload(), await upload(), await upload()];
    const photo = { restaurantId: restaurant.id, uploadId: shared.id, kind: "food" };
    inTransaction(api.db, () => {
        for (let order = 0; order < 49; order += 1) insert(api.db, "photos", { ...photo, order });
    });
    const attached = await attach(fiftieth);
    assert.equal(attached.order, 49);
    assert.deepEqual(await attach(fiftieth), attached);
    assert.match((await attach(spare)).message, /at most 50 photos/);

    const files = readdirSync(api.photoFolder);
    const { body } = await api.call(`POST /photos?restaurantId=${restaurant.id}`, {
        as,
        body: photoForm(await jpeg()),
    });
    assert.match(body.message, /at most 50 photos/);
    assert.deepEqual(readdirSync(api.photoFolder), files);
});

test("an upload is erased once nothing has used it for 30 days", async (t) => {
    const { api, restaurant, as, attach, add } = setUp(t);
    const upload = () => uploadPhoto(api, as);
    const [unused, shared, reported] = [await upload(), await upload(), await upload()];
    await attach(shared, api.given.restaurant({ manager: as }));
    const report = insert(api.db, "reports", {
        reporterId: as.id,
        restaurantId: restaurant.id,
        title: "A visit",
        body: "Good.",
        visitDate: "2027-01-07",
        createdAt: api.clock.now(),
    });
    insert(api.db, "reportPhotos", { reportId: report.id, order: 0, uploadId: reported.id });
    const [sharing, deleted] = [await attach(shared), await add()];
    await api.travelTo("2027-01-28 12:00");
    for (const { id } of [sharing, deleted]) await api.ok(`DELETE /manager/photos/${id}`, { as });

    const statuses = () =>
        Promise.all(
            [unused, deleted, shared, reported].map(
                async ({ url }) => (await api.call(`GET ${url}`)).status,
            ),
        );
    assert.deepEqual(await statuses(), [200, 200, 200, 200]);
    await api.travelTo("2027-02-08 12:00");
    assert.deepEqual(await statuses(), [404, 200, 200, 200]);
    await api.travelTo("2027-04-01 12:00");
    assert.deepEqual(await statuses(), [404, 404, 200, 200]);
    assert.equal(readdirSync(api.photoFolder).length, 4);
});
