import assert from "node:assert/strict";
import { test } from "node:test";
import { startApi } from "../../support/api.js";
import { PASSWORD } from "../../support/givens.js";

const aoi = { email: " Aoi@Example.com ", password: PASSWORD, displayName: "Aoi" };

test("an account signs in however its email address is typed", async (t) => {
    const { call, ok } = startApi(t);
    const created = await call("POST /auth/signup", { body: aoi });
    assert.equal(created.status, 201);
    assert.equal(created.body.user.authSubject, "aoi@example.com");

    const { token } = await ok("POST /auth/signin", {
        body: { ...aoi, email: "ＡＯＩ＠example.com" },
    });
    assert.deepEqual(await ok("GET /me", { as: { token } }), created.body.user);
    assert.equal((await call("POST /auth/signup", { body: aoi })).body.code, "emailTaken");
});

test("neither the password nor the token is stored or sent back", async (t) => {
    const { db, ok } = startApi(t);
    const { token, user } = await ok("POST /auth/signup", { body: aoi });
    assert.equal("passwordHash" in user, false);
    assert.equal(db.serialize().includes(token), false);
    assert.equal(db.serialize().includes(PASSWORD), false);
});

test("a manager starts pending, and admin cannot be chosen", async (t) => {
    const { call, ok } = startApi(t);
    const refused = await call("POST /auth/signup", { body: { ...aoi, role: "admin" } });
    assert.match(refused.body.message, /^role: /);
    const body = { ...aoi, role: "manager", roleStatus: "approved" };
    assert.equal((await ok("POST /auth/signup", { body })).user.roleStatus, "pending");
});

test("a token lasts 30 days from its last use", async (t) => {
    const { call, given, travelTo } = startApi(t);
    const diner = given.user();
    const statusOn = async (date) => {
        await travelTo(date);
        return (await call("GET /me", { as: diner })).status;
    };
    for (const use of ["01-08 12:09", "02-07 12:08", "02-07 12:17", "03-09 12:16"]) {
        assert.equal(await statusOn(`2027-${use}`), 200, use);
    }
    assert.equal(await statusOn("2027-04-08 12:26"), 401);
});

test("signing out revokes the token", async (t) => {
    const { call, given } = startApi(t);
    const as = given.user();
    const headers = { "content-type": "application/json" };
    assert.equal((await call("POST /auth/signout", { as, headers })).status, 204);
    assert.equal((await call("GET /me", { as })).status, 401);
});

test("errors are worded in the language that the caller prefers", async (t) => {
    const { call } = startApi(t);
    const refusalIn = async (language) => {
        const headers = { "accept-language": language };
        return (await call("POST /auth/signup", { headers, body: { ...aoi, password: "short" } }))
            .body;
    };
    assert.equal(
        (await refusalIn("en;q=0.5, ja-JP")).fields.password,
        "8文字以上で入力してください",
    );
    assert.equal((await refusalIn("fr")).message, "password: Use at least 8 characters");
});

test("a profile's name and phone can change, but not its role or points", async (t) => {
    const { given, ok } = startApi(t);
    const as = given.user();
    const before = await ok("GET /me", { as });
    const body = {
        phone: "０９０ー１２３４ー５６７８",
        role: "admin",
        pointsBalance: 9000,
        id: "2",
    };
    assert.deepEqual(await ok("PATCH /me", { as, body }), { ...before, phone: "+819012345678" });
});

test("a diner who asks for another role waits for approval", async (t) => {
    const { given, call } = startApi(t);
    const as = given.user();
    const apply = async (role) => (await call("POST /me/application", { as, body: { role } })).body;
    assert.equal((await apply("admin")).code, "invalidInput");
    assert.equal((await apply("manager")).roleStatus, "pending");
    assert.equal((await apply("reporter")).code, "notADiner");
});
