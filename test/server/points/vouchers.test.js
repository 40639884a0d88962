import assert from "node:assert/strict";
import { test } from "node:test";
import { inFours } from "@soraseki/domain/text.js";
import { startApi } from "../../support/api.js";

const startWith = (t, points) => {
    const api = startApi(t);
    const diner = api.given.user();
    api.given.points(diner, points);
    return {
        ...api,
        diner,
        convert: (headers) => api.call("POST /vouchers/convert", { as: diner, headers }),
        redeem: (code, { id, manager } = api.given.restaurant(), headers) =>
            api.call("POST /manager/vouchers/redeem", {
                as: manager,
                headers,
                body: { code, restaurantId: id },
            }),
    };
};

test("four conversions at once from 650 points make one voucher", async (t) => {
    const { convert, ok, diner } = startWith(t, 650);
    const replies = await Promise.all([convert(), convert(), convert(), convert()]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 422, 422, 422]);
    const { balance, items } = await ok("GET /points", { as: diner });
    assert.deepEqual([balance, items.map(({ delta }) => delta)], [150, [-500, 650]]);
    assert.equal((await ok("GET /vouchers", { as: diner })).items.length, 1);
});

test("a retried conversion gives the first voucher again", async (t) => {
    const { convert, ok, diner } = startWith(t, 1000);
    const key = { "idempotency-key": "one" };
    const first = await convert(key);
    assert.deepEqual((await convert(key)).body, first.body);
    const second = await convert({ "idempotency-key": "two" });

    const page = await ok("GET /vouchers?limit=1", { as: diner });
    const next = await ok(`GET /vouchers?cursor=${page.nextCursor}`, { as: diner });
    assert.deepEqual([...page.items, ...next.items], [second.body, first.body]);
});

test("a code has no look-alikes, and is redeemed once however it is typed", async (t) => {
    const { convert, redeem, given } = startWith(t, 500);
    const { code } = (await convert()).body;
    assert.match(code, /^[^0O1IL]{12}$/);

    const restaurant = given.restaurant();
    const { body } = await redeem(` ${inFours(code).toLowerCase()}`, restaurant);
    assert.deepEqual([body.status, body.valueYen, body.restaurantId], ["used", 500, restaurant.id]);
    assert.deepEqual((await redeem(code)).body, {
        code: "voucherUsed",
        message: "This voucher was already used on 8 January 2027 at 12:00.",
    });
    const inJapanese = await redeem(code, restaurant, { "accept-language": "ja" });
    assert.match(inJapanese.body.message, /2027年1月8日 12:00/);
    assert.equal((await redeem("AAAA-AAAA-AAAA")).body.code, "unknownVoucher");
});

test("a voucher is good through the 180th day after its issue", async (t) => {
    const { convert, redeem, travelTo } = startWith(t, 1000);
    const [first, second] = [(await convert()).body, (await convert()).body];
    assert.equal(first.expiresAt, "2027-07-07");
    await travelTo("2027-07-07 23:59");
    assert.equal((await redeem(first.code)).status, 200);
    await travelTo("2027-07-08 00:00");
    assert.deepEqual((await redeem(second.code)).body, {
        code: "voucherExpired",
        message: "This voucher has expired. It was good through 7 July 2027.",
    });
});
