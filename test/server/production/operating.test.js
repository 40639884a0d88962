import assert from "node:assert/strict";
import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { openDataFolder } from "@soraseki/server/dataFolder.js";
import { markAsDemo } from "@soraseki/server/db/marks.js";
import { PASSWORD } from "../../support/givens.js";
import { runProgram, startProgram, temporaryFolder } from "../../support/programs.js";

const START = ["server/main.js"];

test("the production server, on an empty folder", async (t) => {
    const DATA_DIR = temporaryFolder(t);
    const server = await startProgram(START, { DATA_DIR, SUPPORT_EMAIL: "help@example.com" });
    t.after(() => server.stop());
    const post = (path, body) =>
        fetch(server.url + path, {
            method: "POST",
            headers: { "content-type": "application/json" },
            body: JSON.stringify(body),
        });
    const account = { email: "aoi@example.com", password: PASSWORD, displayName: "Aoi" };
    const { token } = await (await post("/auth/signup", account)).json();
    const get = (path) =>
        fetch(server.url + path, { headers: { authorization: `Bearer ${token}` } });

    await t.test("has security headers, no demo data and no dev routes", async () => {
        const reply = await get("/restaurants?lat=35.123456&lng=139.654321");
        assert.equal(reply.headers.get("x-content-type-options"), "nosniff");
        assert.equal(reply.headers.get("cache-control"), "no-store");
        assert.equal((await (await get("/restaurants")).json()).total, 0);
        assert.equal((await post("/dev/clock", {})).status, 404);
    });

    await t.test("keeps its files from the machine's other users", () => {
        const files = readdirSync(DATA_DIR);
        assert.ok(files.includes("soraseki.db"));
        for (const file of files)
            assert.equal(statSync(join(DATA_DIR, file)).mode & 0o077, 0, file);
    });

    await t.test("sees an admin made while it runs", async () => {
        const makeAdmin = (email) =>
            runProgram(["server/commands/makeAdmin.js", email], { DATA_DIR });
        assert.match((await makeAdmin("nobody@example.com")).output, /No account has/);
        assert.equal((await makeAdmin(" AOI@example.com")).code, 0);
        assert.equal((await (await get("/me")).json()).role, "admin");
    });

    await t.test("gives its support address to those who cannot sign in", async () => {
        const { db } = openDataFolder(DATA_DIR);
        db.exec("UPDATE users SET suspendedAt = 1").close();
        const { message } = await (await post("/auth/signin", account)).json();
        assert.match(message, /suspended.* contact help@example\.com/);
        assert.deepEqual(await (await post("/auth/reset-code", account)).json(), {
            sendsMail: false,
            supportEmail: "help@example.com",
        });
    });

    await t.test("names its port to a second server that wants it", async () => {
        const PORT = new URL(server.url).port;
        const { code, output } = await runProgram(START, { DATA_DIR, PORT });
        assert.equal(code, 1);
        assert.match(output, new RegExp(`Port ${PORT} is busy`));
    });

    await t.test("stops cleanly, and has logged no secret or position", async () => {
        assert.equal(await server.stop(), 0);
        assert.match(server.output(), /"route":"\/restaurants"/);
        for (const secret of [PASSWORD, token, "35.123456", account.email]) {
            assert.equal(server.output().includes(secret), false, secret);
        }
    });
});

const refusals = {
    "a database with demo data": [markAsDemo, {}, /holds demo data/],
    "a database from a newer release": [
        (db) => db.pragma("user_version = 999"),
        {},
        /newer release/,
    ],
    "a setting that makes no sense": [() => {}, { TRUST_PROXY: "yes" }, /TRUST_PROXY/],
};

for (const [name, [prepare, settings, reason]] of Object.entries(refusals)) {
    test(`the production server refuses ${name}`, async (t) => {
        const DATA_DIR = temporaryFolder(t);
        const { db } = openDataFolder(DATA_DIR);
        prepare(db);
        db.close();
        const { code, output } = await runProgram(START, { DATA_DIR, ...settings });
        assert.equal(code, 1);
        assert.match(output, reason);
    });
}
