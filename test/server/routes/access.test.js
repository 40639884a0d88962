import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { after, test } from "node:test";
import { startApi } from "../../support/api.js";
import { createStage } from "./stage.js";

const { api, routes, world, examples, send, thenUndo } = await createStage();
after(api.close);

const asAdmin = (line, body) => api.ok(line, { as: world.admin, body });

const whilePending = (account) => {
    api.db.prepare("UPDATE users SET roleStatus = 'pending' WHERE id = ?").run(account.id);
    return account;
};

// The examples name the diner's bookings and the manager's restaurants.
const CALLERS = {
    guest: () => undefined,
    diner: () => world.diner,
    otherDiner: () => world.otherDiner,
    manager: () => world.manager,
    pendingManager: () => whilePending(world.manager),
    rejectedManager: async () => {
        await asAdmin(`POST /admin/users/${whilePending(world.manager).id}/reject`, {
            reason: "No licence",
        });
        return world.manager;
    },
    otherManager: () => world.otherManager,
    otherPendingManager: () => world.pendingManager,
    reporter: () => world.reporter,
    pendingReporter: () => whilePending(world.reporter),
    admin: () => world.admin,
    // The very account that could otherwise make the call.
    suspended: async ({ as = world.diner }) => {
        await api.ok(`POST /admin/users/${as.id}/suspend`, {
            as: world.otherAdmin,
        });
        return as;
    },
};

const EVERYONE = Object.keys(CALLERS);
const SIGNED_IN = EVERYONE.filter((caller) => !["guest", "suspended"].includes(caller));
const OWNERS = ["manager", "pendingManager"];
const MANAGERS = [...OWNERS, "otherManager", "otherPendingManager"];

// Written out, never read from the routes, so that a slip in a route's `access` shows.
const WHO_MAY_CALL = [
    [
        EVERYONE,
        `GET /health, GET /genres, GET /home, GET /places, GET /places/nearest, GET /suggestions,
        GET /map, GET /restaurants, GET /restaurants/alternatives, GET /restaurants/:id,
        GET /restaurants/:id/reports, GET /restaurants/:id/days, GET /restaurants/:id/slots,
        GET /photos/:file, POST /auth/signup, POST /auth/signin, POST /auth/reset-code,
        POST /auth/reset`,
    ],
    [
        SIGNED_IN,
        `POST /auth/signout, GET /me, PATCH /me, POST /me/password, GET /me/deletion, DELETE /me,
        POST /bookings, GET /bookings, GET /bookmarks, GET /bookmarks/ids,
        PUT /bookmarks/:restaurantId, DELETE /bookmarks/:restaurantId, POST /offline/sync,
        GET /notifications, POST /notifications/read, GET /points, GET /vouchers,
        POST /vouchers/convert`,
    ],
    [["diner", "otherDiner", "rejectedManager"], "POST /me/application"],
    [["diner"], "GET /bookings/:id, POST /bookings/:id/cancel, POST /notifications/:id/read"],
    [MANAGERS, "GET /manager/restaurants, POST /manager/restaurants"],
    [[...MANAGERS, "reporter"], "POST /photos"],
    [
        OWNERS,
        `GET /manager/restaurants/:id, GET /manager/restaurants/:id/preview,
        PATCH /manager/restaurants/:id, DELETE /manager/restaurants/:id,
        POST /manager/restaurants/:id/publish, PUT /manager/restaurants/:id/hours,
        POST /manager/restaurants/:id/courses, PATCH /manager/courses/:id, DELETE /manager/courses/:id,
        POST /manager/restaurants/:id/coupons, PATCH /manager/coupons/:id, DELETE /manager/coupons/:id,
        POST /manager/restaurants/:id/photos, PATCH /manager/photos/:id, DELETE /manager/photos/:id,
        GET /manager/restaurants/:id/slot-calendar, PUT /manager/restaurants/:id/slot-pattern,
        DELETE /manager/restaurants/:id/slot-pattern, GET /manager/restaurants/:id/days/:date,
        PATCH /manager/restaurants/:id/days/:date, POST /manager/restaurants/:id/days/:date/reset,
        POST /manager/restaurants/:id/slots, PATCH /manager/slots/:id,
        POST /manager/slots/:id/seats, DELETE /manager/slots/:id`,
    ],
    [
        ["manager"],
        `GET /manager/restaurants/:id/requests, GET /manager/restaurants/:id/bookings,
        GET /manager/restaurants/:id/unmarked, GET /manager/bookings/:id,
        POST /manager/bookings/:id/confirm, POST /manager/bookings/:id/decline,
        POST /manager/bookings/:id/complete, POST /manager/bookings/:id/no-show,
        POST /manager/bookings/:id/cancel, POST /manager/vouchers/redeem`,
    ],
    [["reporter"], "GET /reports, POST /reports"],
    [
        ["admin"],
        `GET /admin/queue, GET /admin/users, GET /admin/users/:id, GET /admin/users/:id/bookings,
        GET /admin/users/:id/points, GET /admin/users/:id/vouchers, POST /admin/users/:id/approve,
        POST /admin/users/:id/reject, POST /admin/users/:id/suspend, POST /admin/users/:id/restore,
        GET /admin/restaurants, GET /admin/restaurants/:id, GET /admin/restaurants/:id/preview,
        POST /admin/restaurants/:id/approve, POST /admin/restaurants/:id/reject,
        POST /admin/restaurants/:id/hide, POST /admin/restaurants/:id/unhide,
        POST /admin/restaurants/:id/trend, POST /admin/restaurants/:id/untrend,
        GET /admin/reports, POST /admin/reports/:id/hide, POST /admin/reports/:id/unhide,
        GET /admin/photos, POST /admin/photos/:id/hide, POST /admin/photos/:id/unhide,
        GET /admin/coupons, POST /admin/coupons/:id/hide, POST /admin/coupons/:id/unhide`,
    ],
].flatMap(([callers, lines]) => lines.split(/,\s+/).map((line) => [line, callers]));

test("every route has one example, and one list of who may call it", () => {
    const declared = [...routes.keys()].sort();
    assert.deepEqual(examples.map(({ line }) => line).sort(), declared);
    assert.deepEqual(WHO_MAY_CALL.map(([line]) => line).sort(), declared);
});

test("a route that declares no access, or an unknown one, stops the server", async (t) => {
    for (const config of [undefined, { access: "everyone" }, { access: "constructor" }]) {
        const { app } = startApi(t, {
            beforeRoutes: (server) =>
                server.register(async (scope) => scope.get("/forgotten", { config }, () => ({}))),
        });
        await assert.rejects(app.ready(), /GET \/forgotten declares no access/);
    }
});

const traces = () => ({
    rowsWritten: api.db.prepare("SELECT total_changes()").pluck().get(),
    photoFiles: readdirSync(api.photoFolder),
    messages: api.mail.sent.length + api.sms.sent.length,
});

for (const example of examples) {
    test(`${example.line} admits only those whom it is for`, async () => {
        const allowed = new Map(WHO_MAY_CALL).get(example.line);
        for (const [caller, become] of Object.entries(CALLERS)) {
            await thenUndo(async () => {
                const as = await become(example);
                const before = traces();
                const { status, body } = await send({ ...example, as });
                const outcome = `${caller} got ${status}: ${body.message}`;
                if (allowed.includes(caller)) return assert.ok(status < 300, outcome);

                const refusals = SIGNED_IN.includes(caller) ? [403, 404] : [401];
                assert.ok(refusals.includes(status), outcome);
                assert.deepEqual(Object.keys(body), ["code", "message"]);
                assert.deepEqual(traces(), before, `${caller} was refused, yet changed something`);
            });
        }
    });
}
