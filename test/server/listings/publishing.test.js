import assert from "node:assert/strict";
import { test } from "node:test";
import * as admin from "@soraseki/server/features/listings/statusActions.js";
import { startApi } from "../../support/api.js";
import { isoAt } from "../../support/time.js";
import { managerOf } from "./managing.js";

const applicantOf = (api) =>
    managerOf(api, api.given.user({ role: "manager", roleStatus: "pending" }));

const approveManager = (api, manager) => {
    api.db.prepare("UPDATE users SET roleStatus = 'approved' WHERE id = ?").run(manager.id);
    admin.releaseFirstRestaurant(api, manager);
};

const newest = async (api) => (await api.ok("GET /home")).newest.map(({ id }) => id);

test("publishing needs hours", async (t) => {
    const manager = managerOf(startApi(t));
    const draft = await manager.create();
    const { body } = await manager.call(`POST /manager/restaurants/${draft.id}/publish`);
    assert.equal(body.code, "hoursNeeded");
});

test("an approved manager's first restaurant goes live, and the next waits", async (t) => {
    const api = startApi(t);
    const manager = managerOf(api);
    const first = await manager.createAndPublish();
    const second = await manager.createAndPublish();
    assert.deepEqual([first.status, second.status], ["live", "pending"]);
    assert.equal(second.approvalNeeded, "restaurant");
    assert.deepEqual(await manager.publish(first), first);
    assert.deepEqual(await manager.publish(second), second);
    assert.equal(admin.approveRestaurant(api, second.id).status, "live");
});

test("approving a manager puts only their first waiting restaurant live", async (t) => {
    const api = startApi(t);
    const manager = applicantOf(api);
    const first = await manager.createAndPublish();
    const second = await manager.createAndPublish();
    assert.deepEqual([first.status, first.approvalNeeded], ["pending", "manager"]);
    assert.throws(() => admin.approveRestaurant(api, first.id), { code: "managerNotApproved" });

    await api.travelTo("2027-01-09 10:00");
    approveManager(api, manager);
    const { status, publishedAt } = await manager.view(first);
    assert.deepEqual([status, publishedAt], ["live", isoAt("2027-01-09 10:00")]);
    assert.equal((await manager.view(second)).status, "pending");
});

test("after a rejection, that restaurant and every other needs a review", async (t) => {
    const api = startApi(t);
    const manager = applicantOf(api);
    const first = await manager.createAndPublish();
    admin.rejectRestaurant(api, first.id, "The address is incomplete");
    approveManager(api, manager);

    const { status, moderationReason, deletable } = await manager.view(first);
    assert.deepEqual(
        [status, moderationReason, deletable],
        ["draft", "The address is incomplete", false],
    );
    assert.equal((await manager.createAndPublish()).status, "pending");
    assert.equal((await manager.publish(first)).status, "pending");
    assert.equal(admin.approveRestaurant(api, first.id).moderationReason, null);
});

test("a rejected manager's restaurants leave the queue", async (t) => {
    const api = startApi(t);
    const manager = applicantOf(api);
    const waiting = await manager.createAndPublish();
    admin.withdrawRestaurants(api, manager);
    assert.equal((await manager.view(waiting)).status, "draft");
    assert.throws(() => admin.approveRestaurant(api, waiting.id), { code: "wrongStatus" });
});

test("only an admin unhides, and unhiding does not renew a place under New", async (t) => {
    const api = startApi(t);
    const manager = managerOf(api);
    const older = await manager.createAndPublish();
    admin.hideRestaurant(api, older.id, "Reported as closed");
    const { body } = await manager.call(`POST /manager/restaurants/${older.id}/publish`);
    assert.equal(body.code, "hiddenByAdmin");
    assert.equal((await manager.createAndPublish()).status, "pending");

    await api.travelTo("2027-01-09 12:00");
    const newer = await managerOf(api).createAndPublish();
    assert.deepEqual(await newest(api), [newer.id]);
    await api.travelTo("2027-01-10 12:00");
    admin.unhideRestaurant(api, older.id);
    assert.deepEqual(await newest(api), [newer.id, older.id]);
});

test("the manager of a hidden restaurant is told whom to ask", async (t) => {
    const api = startApi(t, { supportEmail: "help@example.com" });
    const hidden = api.given.restaurant({ status: "hidden" });
    const { supportEmail } = await managerOf(api, hidden.manager).view(hidden);
    assert.equal(supportEmail, "help@example.com");
});
