import assert from "node:assert/strict";
import { test } from "node:test";
import { addUser } from "@soraseki/dev/demo/records.js";
import { each, refusalOf } from "../bookings/table.js";
import { managerOf } from "../listings/managing.js";
import { startOffice } from "./office.js";

const applicant = ({ given }, role) => given.user({ role, roleStatus: "pending" });

test("a manager waits with their first restaurant, and approving them makes it live", async (t) => {
    const office = startOffice(t);
    const manager = managerOf(office, applicant(office, "manager"));
    await manager.create({ name: "An idea" });
    const first = await manager.createAndPublish();

    const { items, counts } = await office.read("queue");
    assert.deepEqual(counts, { restaurant: 0, manager: 1, reporter: 0 });
    assert.equal(items[0].user.authSubject, manager.email);
    assert.equal(items[0].restaurant.id, first.id);
    assert.equal((await office.read(`restaurants/${first.id}/preview`)).hours.length, 7);

    assert.equal((await office.decide("users", manager, "approve")).roleStatus, "approved");
    await office.decide("users", manager, "approve");
    assert.deepEqual(each((await office.ok("GET /home")).newest, "id"), [first.id]);
    assert.deepEqual(await office.find("queue"), []);
});

test("each further restaurant waits, and its manager is told why it was sent back", async (t) => {
    const office = startOffice(t);
    const manager = managerOf(office);
    await manager.createAndPublish();
    const second = await manager.createAndPublish();
    assert.deepEqual(each(await office.find("queue", { kind: "restaurant" }), "id"), [second.id]);

    const silent = await office.attempt("restaurants", second, "reject", "  ");
    assert.deepEqual(silent.body.fields, { reason: "Required" });
    await office.decide("restaurants", second, "reject", "The address is incomplete.");
    const { status, moderationReason } = await manager.view(second);
    assert.deepEqual([status, moderationReason], ["draft", "The address is incomplete."]);
    assert.deepEqual(await office.find("queue"), []);

    await manager.publish(second);
    assert.equal((await office.decide("restaurants", second, "approve")).status, "live");
});

test("a rejected applicant becomes a diner, reads the reason, and may apply again", async (t) => {
    const office = startOffice(t);
    const manager = managerOf(office, applicant(office, "manager"));
    await manager.createAndPublish();
    await manager.createAndPublish();

    await office.decide("users", manager, "reject", "We could not reach you.");
    await office.decide("users", manager, "reject", "We could not reach you.");
    const { role, roleStatus, rejectionReason } = await manager.ok("GET /me");
    assert.deepEqual(
        [role, roleStatus, rejectionReason],
        ["diner", "approved", "We could not reach you."],
    );
    assert.deepEqual(await office.find("queue"), []);
    assert.equal(refusalOf(await office.attempt("users", manager, "approve")), "422 notWaiting");

    await manager.ok("POST /me/application", { role: "reporter" });
    assert.equal((await office.decide("users", manager, "approve")).role, "reporter");
    const late = await office.attempt("users", manager, "reject", "Too late.");
    assert.equal(refusalOf(late), "422 notWaiting");
});

test("a queue of 5,000 pages oldest first, with no entry repeated or skipped", async (t) => {
    const office = startOffice(t);
    const { db, given, clock } = office;
    const manager = given.user({ role: "manager" });
    db.transaction(() => {
        for (let number = 0; number < 5000; number++) {
            const createdAt = clock.now() - (number % 7);
            if (number % 50 === 0) given.restaurant({ manager, status: "pending", createdAt });
            else {
                addUser(office, {
                    authSubject: `applicant${number}@example.com`,
                    displayName: "Applicant",
                    role: number % 2 ? "manager" : "reporter",
                    roleStatus: "pending",
                    createdAt,
                });
            }
        }
    })();

    const { counts } = await office.read("queue");
    assert.deepEqual(counts, { restaurant: 100, manager: 1000, reporter: 1000 });
    const entries = await office.readAll("queue");
    assert.equal(entries.length, 5000);
    assert.equal(new Set(entries.map(({ kind, id }) => kind + id)).size, 5000);
    assert.deepEqual(each(entries, "since"), each(entries, "since").sort());
});

test("only a live restaurant can be marked as trending, and Home follows the flag", async (t) => {
    const { given, decide, attempt, find, ok } = startOffice(t);
    const [live, draft] = [given.restaurant(), given.restaurant({ status: "draft" })];
    assert.equal(refusalOf(await attempt("restaurants", draft, "trend")), "422 wrongStatus");

    await decide("restaurants", live, "trend");
    assert.deepEqual(each((await ok("GET /home")).trending, "id"), [live.id]);
    assert.deepEqual(each(await find("restaurants", { trending: "true" }), "id"), [live.id]);

    await decide("restaurants", live, "untrend");
    assert.deepEqual((await ok("GET /home")).trending, []);
});
