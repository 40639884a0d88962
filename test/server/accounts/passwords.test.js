import assert from "node:assert/strict";
import { test } from "node:test";
import { systemClock } from "@soraseki/server/services/clock.js";
import { startApi } from "../../support/api.js";
import { PASSWORD } from "../../support/givens.js";
import { runProgram } from "../../support/programs.js";

const NEW_PASSWORD = "another long phrase";
const codeIn = (text) => text.match(/^\w{4} \w{4}\b/m)[0];

const startWithAccount = (t, options) => {
    const api = startApi(t, options);
    const diner = api.given.user();
    const { email } = diner;
    const statusOf = async (line, request) => (await api.call(line, request)).status;
    return {
        ...api,
        diner,
        statusOf,
        signIn: (password, remoteAddress) =>
            statusOf("POST /auth/signin", { body: { email, password }, remoteAddress }),
        reset: (code) =>
            statusOf("POST /auth/reset", { body: { email, code, password: NEW_PASSWORD } }),
        mailedCode: async () => {
            await api.ok("POST /auth/reset-code", { body: { email } });
            return codeIn(api.mail.sent.at(-1).text);
        },
    };
};

test("ten wrong passwords stop that account from that address for 15 minutes", async (t) => {
    const { signIn, statusOf, given, travelTo } = startWithAccount(t, { rateLimits: true });
    const guesses = await Promise.all(Array.from({ length: 12 }, () => signIn("wrong")));
    assert.deepEqual(guesses.sort(), [...Array(10).fill(401), 429, 429]);
    assert.equal(await signIn(PASSWORD), 429);

    assert.equal(await signIn(PASSWORD, "127.0.0.2"), 200);
    const neighbour = { email: given.user().email, password: PASSWORD };
    assert.equal(await statusOf("POST /auth/signin", { body: neighbour }), 200);
    await travelTo("2027-01-08 12:15");
    assert.equal(await signIn(PASSWORD), 200);
});

test("changing the password needs the old one, and signs other devices out", async (t) => {
    const { diner, ok, statusOf, signIn } = startWithAccount(t);
    const tablet = await ok("POST /auth/signin", { body: { ...diner, password: PASSWORD } });
    const change = (currentPassword) =>
        statusOf("POST /me/password", {
            as: diner,
            body: { currentPassword, password: NEW_PASSWORD },
        });
    assert.deepEqual([await change("wrong"), await change(PASSWORD)], [403, 204]);
    assert.equal(await statusOf("GET /me", { as: diner }), 200);
    assert.equal(await statusOf("GET /me", { as: tablet }), 401);
    assert.equal(await signIn(NEW_PASSWORD), 200);
});

test("a mailed reset code works once, and ends the old sessions", async (t) => {
    const { diner, mailedCode, reset, signIn, statusOf } = startWithAccount(t);
    const code = await mailedCode();
    assert.equal(await mailedCode(), code);
    assert.deepEqual([await reset(code.toLowerCase()), await reset(code)], [200, 400]);
    assert.equal(await statusOf("GET /me", { as: diner }), 401);
    assert.equal(await signIn(NEW_PASSWORD), 200);
});

test("a reset code dies after five wrong tries, or 30 minutes", async (t) => {
    const { mailedCode, reset, travelTo, clock } = startWithAccount(t);
    const guessedAt = await mailedCode();
    await Promise.all(Array.from({ length: 5 }, () => reset("AAAAAAAA")));
    assert.equal(await reset(guessedAt), 400);

    await travelTo("2027-01-08 12:01");
    const late = await mailedCode();
    clock.set("2027-01-08T12:31+09:00");
    assert.equal(await reset(late), 400);
});

test("asking for a code does not tell whether the account exists", async (t) => {
    const { ok, mail } = startWithAccount(t);
    const answer = await ok("POST /auth/reset-code", { body: { email: "nobody@example.com" } });
    assert.deepEqual([answer, mail.sent], [{ sendsMail: true }, []]);
});

test("with no mail, the operator prints a code", async (t) => {
    const { diner, folder, ok, reset } = startWithAccount(t, {
        mail: undefined,
        clock: systemClock,
    });
    const { output } = await runProgram(["server/commands/resetCode.js", diner.email], {
        DATA_DIR: folder,
    });
    assert.deepEqual(await ok("POST /auth/reset-code", { body: diner }), { sendsMail: false });
    assert.equal(await reset(codeIn(output)), 200);
});
