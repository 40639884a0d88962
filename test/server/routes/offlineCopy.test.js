import assert from "node:assert/strict";
import { after, test } from "node:test";
import { at } from "../../support/time.js";
import { createStage } from "./stage.js";

const { api, world, examples, exampleOf, send, thenUndo } = await createStage();
after(api.close);

const synced = async (copy = {}) => {
    const body = { have: Object.keys(copy) };
    const { records, drop } = await api.ok("POST /offline/sync", { as: world.diner, body });
    const kept = Object.entries(copy).filter(([name]) => !drop.includes(name));
    return { ...Object.fromEntries(kept), ...records };
};

test("after any route's write, a synced offline copy equals a fresh one", async () => {
    const copy = await synced();
    const byReporter = ["PATCH /me", "DELETE /me"].map((line) => ({
        ...exampleOf(line),
        as: world.reporter,
    }));
    // Those on accounts would sign the diner out.
    const writes = examples.filter(({ line }) => !/^GET|\/(auth|me|suspend)\b/.test(line));
    for (const write of [...writes, ...byReporter]) {
        await thenUndo(async () => {
            assert.ok((await send(write)).status < 300, write.line);
            assert.deepEqual(await synced(copy), await synced(), write.line);
        });
    }
});

test("so it does as requests lapse, coupons expire and closed dates pass", async () => {
    const { restaurant, hiddenRestaurant, diner } = world;
    api.given.coupon(restaurant, { validTo: "2027-01-10" });
    api.given.coupon(hiddenRestaurant);
    api.given.booking(diner, api.given.slot(hiddenRestaurant, "2027-01-12 19:00"));
    await send(exampleOf("PATCH /manager/restaurants/:id/days/:date"));

    let copy = await synced();
    for (const day of ["09", "11", "12", "13"]) {
        api.clock.set(at(`2027-01-${day} 13:00`));
        const fresh = await synced();
        assert.notDeepEqual(Object.values(fresh), Object.values(copy), day);
        assert.deepEqual(await synced(copy), fresh, day);
        copy = fresh;
    }
});
