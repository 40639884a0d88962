import assert from "node:assert/strict";
import { test } from "node:test";
import { startApi } from "../../support/api.js";
import { isoAt } from "../../support/time.js";
import { bookThroughKills, several, startProcess, wrongSlots } from "./crowd.js";

test("two server processes on one database", async (t) => {
    const api = startApi(t);
    const { db, given } = api;
    const servers = await Promise.all([startProcess(api), startProcess(api)]);
    for (const server of servers) t.after(server.kill);

    await t.test("200 racing clients oversell nothing and see no 5xx", async () => {
        const slots = several(api, 3, () => given.slot(given.restaurant(), "2027-02-01 19:00", 50));
        const replies = await Promise.all(
            several(api, 200, given.user).flatMap((as, client) =>
                slots.map(({ id: slotId }) =>
                    servers[client % 2].post("/bookings", {
                        as,
                        body: { slotId, partySize: 1 + (client % 3) },
                    }),
                ),
            ),
        );

        assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([201, 409]));
        for (const { id } of slots) {
            const sold = replies
                .filter(({ body }) => body.slotId === id)
                .reduce((seats, { body }) => seats + body.partySize, 0);
            assert.ok(sold >= 48 && sold <= 50, `${sold} of 50 seats were sold`);
        }
        assert.deepEqual(wrongSlots(api), []);
    });

    await t.test("each reminder and automatic decline happens once", async () => {
        const slot = given.slot(given.restaurant(), "2027-01-09 19:00", 500);
        for (const status of ["confirmed", "requested"]) {
            several(api, 250, () => given.booking(given.user(), slot, { status }));
        }

        const body = { now: isoAt("2027-01-09 16:00") };
        await Promise.all(servers.map((server) => server.post("/dev/clock", { body })));

        const told = db.prepare(`
            SELECT count(*) AS times, count(DISTINCT bookingId) AS bookings FROM notifications
            WHERE audience = 'diner' AND kind = ?`);
        assert.deepEqual(told.get("reminder"), { times: 250, bookings: 250 });
        assert.deepEqual(told.get("declined"), { times: 250, bookings: 250 });
    });
});

test("a server killed under load loses no booking, and retries make no duplicate", async (t) => {
    const { acknowledged, faults } = await bookThroughKills(startApi(t), [25, 50]);
    assert.equal(acknowledged, 120);
    assert.deepEqual(faults, { refused: 0, lost: 0, duplicates: 0, wrongSlots: 0 });
});
