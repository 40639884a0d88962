import assert from "node:assert/strict";
import { test } from "node:test";
import { startApi } from "../../support/api.js";

const idsOf = (records) => records.map(({ id }) => id);

const withSaved = async (t, count) => {
    const api = startApi(t);
    const as = api.given.user();
    const saved = Array.from({ length: count }, () => api.given.restaurant());
    for (const { id } of saved) await api.ok(`PUT /bookmarks/${id}`, { as });
    // The list and the hearts must always agree.
    const listed = async (user = as) => {
        const { items } = await api.ok("GET /bookmarks", { as: user });
        assert.deepEqual((await api.ok("GET /bookmarks/ids", { as: user })).items, idsOf(items));
        return idsOf(items);
    };
    return { ...api, as, saved, listed };
};

test("saving or removing twice is the same as once, and touches no other account", async (t) => {
    const { ok, given, as, saved, listed } = await withSaved(t, 2);
    const [first, second] = idsOf(saved);
    const stranger = given.user();
    await ok(`PUT /bookmarks/${first}`, { as });
    await ok(`DELETE /bookmarks/${first}`, { as: stranger });
    assert.deepEqual([await listed(), await listed(stranger)], [[second, first], []]);

    await ok(`DELETE /bookmarks/${second}`, { as });
    await ok(`DELETE /bookmarks/${second}`, { as });
    assert.deepEqual(await listed(), [first]);
});

test("the list pages latest first, with each restaurant's unexpired coupons", async (t) => {
    const { ok, given, as, saved } = await withSaved(t, 3);
    const coupon = given.coupon(saved[0]);
    given.coupon(saved[0], { validTo: "2027-01-07" });

    const first = await ok("GET /bookmarks?limit=2", { as });
    const last = await ok(`GET /bookmarks?limit=2&cursor=${first.nextCursor}`, { as });
    assert.deepEqual(idsOf([...first.items, ...last.items]), idsOf(saved).reverse());
    assert.deepEqual([idsOf(last.items[0].coupons), last.nextCursor], [[coupon.id], null]);
});

test("a hidden restaurant leaves the list, and returns when it is live again", async (t) => {
    const { db, saved, listed } = await withSaved(t, 1);
    db.exec("UPDATE restaurants SET status = 'hidden'");
    assert.deepEqual(await listed(), []);
    db.exec("UPDATE restaurants SET status = 'live'");
    assert.deepEqual(await listed(), idsOf(saved));
});

test("saving needs an account and a live restaurant", async (t) => {
    const { call, given, as, saved } = await withSaved(t, 1);
    assert.equal((await call(`PUT /bookmarks/${saved[0].id}`)).status, 401);
    for (const id of [given.restaurant({ status: "draft" }).id, "999", "nothing"]) {
        assert.equal((await call(`PUT /bookmarks/${id}`, { as })).status, 404);
    }
});
