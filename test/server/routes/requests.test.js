import assert from "node:assert/strict";
import { test } from "node:test";
import { startApi } from "../../support/api.js";
import { COURSE } from "./examples.js";

test("a URL that is unreadable or very long is refused in the caller's language", async (t) => {
    const address = await startApi(t).app.listen({ host: "127.0.0.1", port: 0 });
    const answerTo = async (path) =>
        (await fetch(address + path, { headers: { "accept-language": "ja" } })).json();

    assert.match((await answerTo("/restaurants/%E0%A4")).message, /読み取れません/);
    assert.match((await answerTo(`/restaurants/${"9".repeat(200)}`)).message, /見つかりません/);
    assert.match((await answerTo(`/restaurants?q=${"鮨".repeat(5000)}`)).message, /100文字以内/);
});

test("an Idempotency-Key used on one restaurant does not answer for another", async (t) => {
    const { given, call } = startApi(t);
    const manager = given.user({ role: "manager" });
    const addCourse = () =>
        call(`POST /manager/restaurants/${given.restaurant({ manager }).id}/courses`, {
            as: manager,
            headers: { "idempotency-key": "once" },
            body: COURSE,
        });

    assert.equal((await addCourse()).status, 201);
    assert.equal((await addCourse()).body.code, "idempotencyKeyReused");
});
