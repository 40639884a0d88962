import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createStage } from "./stage.js";

const { api, world, examples, exampleOf, send, thenUndo } = await createStage();
after(api.close);

const GUARDED_COLUMNS = {
    users: "role, roleStatus, pointsBalance, suspendedAt",
    restaurants: "managerId, status, trending, publishedAt, clearedWithManager",
    slots: "restaurantId, seatsTaken",
    bookings: "userId, status, pointsToEarn",
    reports: "reporterId, status",
    photos: "restaurantId, hidden",
    courses: "restaurantId",
    coupons: "restaurantId, hidden",
    vouchers: "userId, valueYen, expiresAt",
};

const guardedValues = () =>
    Object.entries(GUARDED_COLUMNS).map(([table, columns]) =>
        api.db.prepare(`SELECT id, ${columns} FROM ${table} ORDER BY id`).all(),
    );

const outcomeOf = (example) =>
    thenUndo(async () => ({ status: (await send(example)).status, values: guardedValues() }));

const stranger = world.otherManager.id;

const CLAIMS = {
    id: stranger,
    userId: stranger,
    managerId: stranger,
    reporterId: stranger,
    restaurantId: world.unsavedRestaurant.id,
    role: "admin",
    roleStatus: "approved",
    suspendedAt: 1,
    pointsBalance: 9000,
    pointsToEarn: 9000,
    valueYen: 9000,
    expiresAt: "2099-12-31",
    publishedAt: 1,
    clearedWithManager: 1,
    seatsTaken: 1,
};

// Both ways, since a claim that matches what is stored would show nothing.
const SWITCHES = [
    { status: "live", trending: true, hidden: false },
    { status: "hidden", trending: false, hidden: true },
];

test("no body field sets a role, a status, an owner, the trending flag or points", async () => {
    const writes = examples.filter(({ line, payload }) => !line.startsWith("GET") && !payload);
    for (const example of writes) {
        const honest = await outcomeOf(example);
        for (const switches of SWITCHES) {
            const body = { ...CLAIMS, ...switches, ...example.body };
            assert.deepEqual(await outcomeOf({ ...example, body }), honest, example.line);
        }
    }
});

const refusalOf = async (line, changes) => {
    const example = exampleOf(line);
    const before = guardedValues();
    const { body } = await send({ ...example, body: { ...example.body, ...changes } });
    assert.deepEqual(guardedValues(), before);
    return body.code;
};

test("the routes that do take a role refuse admin", async () => {
    for (const line of ["POST /auth/signup", "POST /me/application"]) {
        assert.equal(await refusalOf(line, { role: "admin" }), "invalidInput");
    }
});

test("someone else's photo goes into neither a gallery nor a report", async () => {
    const { managerUpload, reporterUpload } = world;
    const uploadId = reporterUpload.id;
    const photoUrls = [reporterUpload.url, managerUpload.url];
    assert.equal(
        await refusalOf("POST /manager/restaurants/:id/photos", { uploadId }),
        "notYourUpload",
    );
    assert.equal(await refusalOf("POST /reports", { photoUrls }), "notYourUpload");

    const swap = { ...exampleOf("PATCH /manager/photos/:id"), body: { uploadId } };
    assert.equal((await send(swap)).body.url, `/photos/${world.photo.uploadId}.jpg`);
});
