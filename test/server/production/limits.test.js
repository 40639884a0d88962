import assert from "node:assert/strict";
import { test } from "node:test";
import { openDataFolder } from "@soraseki/server/dataFolder.js";
import { startApi } from "../../support/api.js";

const bookingAttempt = ({ given, call }) => {
    const as = given.user();
    const body = {
        slotId: given.slot(given.restaurant(), "2027-01-08 19:00").id,
        partySize: 2,
        note: "𠮷".repeat(200),
    };
    return () => call("POST /bookings", { as, body });
};

const seatsTaken = (db) => db.prepare("SELECT sum(seatsTaken) FROM slots").pluck().get();

test("a locked database gives a clean error, and a retry succeeds", async (t) => {
    const api = startApi(t, { logger: false });
    const book = bookingAttempt(api);
    api.db.pragma("busy_timeout = 10");
    const { db: other } = openDataFolder(api.folder);
    other.exec("BEGIN IMMEDIATE");
    const { status, body } = await book();
    assert.deepEqual([status, body.code], [503, "storageBusy"]);
    other.close();
    assert.equal((await book()).status, 201);
    assert.equal(seatsTaken(api.db), 2);
});

test("a full disk gives a clean error, and keeps every booking that was acknowledged", async (t) => {
    const api = startApi(t, { logger: false });
    const attempts = Array.from({ length: 40 }, () => bookingAttempt(api));
    api.db.exec("VACUUM");
    api.db.pragma("max_page_count = 1");
    const refused = [];
    for (const book of attempts) {
        const { status, body } = await book();
        if (status === 201) continue;
        assert.deepEqual([status, body.code], [507, "storageFull"]);
        refused.push(book);
    }
    assert.equal(seatsTaken(api.db), 2 * (attempts.length - refused.length));
    api.db.pragma("max_page_count = 1000000");
    assert.equal((await refused[0]()).status, 201);
});

test("a body past 256 KB is refused with the limit", async (t) => {
    const { status, body } = await startApi(t).call("POST /auth/signin", {
        body: { email: "a".repeat(300_000) },
    });
    assert.equal(status, 413);
    assert.match(body.message, /256 KB/);
});

test("a forwarded address counts for rate limits only from a trusted proxy", async (t) => {
    const statusesWith = async (trustProxy) => {
        const { app, call } = startApi(t, { rateLimits: true, trustProxy });
        app.register(async (scope) =>
            scope.endpoint("GET /once", {
                access: "public",
                config: { rateLimit: { max: 1 } },
                handle: () => {},
            }),
        );
        const from = async (address) =>
            (await call("GET /once", { headers: { "x-forwarded-for": address } })).status;
        return [await from("192.0.2.1"), await from("192.0.2.2"), await from("192.0.2.1")];
    };
    assert.deepEqual(await statusesWith(["loopback"]), [204, 204, 429]);
    assert.deepEqual(await statusesWith(undefined), [204, 429, 429]);
});

test("refused calls and unknown paths count towards an address's 3,000 a minute", async (t) => {
    const { call } = startApi(t, { rateLimits: true });
    // The limiter reads the machine's clock.
    t.mock.method(Date, "now", () => 1);
    for (let sent = 0; sent < 3000; sent += 2) {
        assert.equal((await call("GET /me")).status, 401);
        assert.equal((await call("GET /nowhere")).status, 404);
    }
    const { status, headers } = await call("GET /health");
    assert.deepEqual([status, headers["retry-after"]], [429, "60"]);
});
