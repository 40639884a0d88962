import assert from "node:assert/strict";
import { test } from "node:test";
import { PASSWORD } from "../../support/givens.js";
import { givenPhotos, givenReports } from "../../support/pageContent.js";
import { each } from "../bookings/table.js";
import { startOffice } from "./office.js";

test("search forgives width, case and kana, and takes %, _, quotes and * as text", async (t) => {
    const { given, find, call, admin } = startOffice(t);
    const names = ["100% Soba", "1000 Soba", "a_b", "axb", 'The "Star*"', "ラーメン 鮨丸"];
    for (const name of names) given.restaurant({ name, status: "hidden" });

    for (const [q, expected] of [
        ["%", ["100% Soba"]],
        ["１００％", ["100% Soba"]],
        ["A_B", ["a_b"]],
        ['"', ['The "Star*"']],
        ["*", ['The "Star*"']],
        ["ＳＯＢＡ　1000", ["1000 Soba"]],
        ["ﾗｰﾒﾝ", ["ラーメン 鮨丸"]],
        ["らーめん", ["ラーメン 鮨丸"]],
        ["鮨", ["ラーメン 鮨丸"]],
        ["soba OR axb", []],
        ["  ", names.toReversed()],
    ]) {
        assert.deepEqual(each(await find("restaurants", { q }), "name"), expected, q);
    }
    const long = await call("GET /admin/users", { as: admin, query: { q: "a".repeat(101) } });
    assert.deepEqual(long.body.fields, { q: "Use at most 100 characters" });
});

test("an account is found by name, email or phone, until it is deleted", async (t) => {
    const { given, find, ok, call, admin, db } = startOffice(t);
    const aoi = given.user({ authSubject: "aoi@example.com", phone: "+819012345678" });
    await ok("PATCH /me", { as: aoi, body: { displayName: "山田 葵" } });
    for (const q of ["山田葵", " AOI@Example.com ", "０９０ー１２３４ー５６７８", "5678"]) {
        assert.deepEqual(each(await find("users", { q }), "id"), [aoi.id], q);
    }
    assert.deepEqual(await find("users", { q: aoi.displayName }), []);
    assert.doesNotMatch(JSON.stringify(await find("users")), /scrypt/);

    const blocks = db.prepare("SELECT block FROM adminSearch_data").pluck();
    const isIndexed = () => Buffer.concat(blocks.all()).includes("田葵");
    assert.equal(isIndexed(), true);
    await ok("DELETE /me", { as: aoi, body: { password: PASSWORD } });
    assert.equal(isIndexed(), false);
    assert.deepEqual(each(await find("users"), "id"), [admin.id]);
    assert.equal((await call(`GET /admin/users/${aoi.id}`, { as: admin })).status, 404);
    assert.doesNotMatch(JSON.stringify(db.prepare("SELECT * FROM adminSearch").all()), /aoi|山田/);
});

test("reports, photos and coupons are found by words, restaurant or author", async (t) => {
    const office = startOffice(t);
    const { given, find, readAll, ok } = office;
    const [here, there] = [given.restaurant(), given.restaurant()];
    const reports = givenReports(office, here, 5);
    givenReports(office, there, 1, { title: "Elsewhere" });
    await givenPhotos(office, here, ["food"]);
    await givenPhotos(office, there, ["interior"]);
    const coupon = given.coupon(here);
    given.coupon(there);

    const titles = each(reports, "title").reverse();
    for (const query of [
        { q: "skewers visit" },
        { restaurantId: here.id },
        { q: "skewers", userId: reports[0].reporterId },
    ]) {
        assert.deepEqual(each(await readAll("reports", { ...query, limit: 2 }), "title"), titles);
    }
    assert.deepEqual(each(await find("photos", { restaurantId: there.id }), "kind"), ["interior"]);
    assert.deepEqual(each(await find("restaurants", { userId: here.manager.id }), "id"), [here.id]);

    const path = `/manager/coupons/${coupon.id}`;
    await ok(`PATCH ${path}`, { as: here.manager, body: { title: "50% off" } });
    assert.deepEqual(each(await find("coupons", { q: "50%" }), "id"), [coupon.id]);
    await ok(`DELETE ${path}`, { as: here.manager });
    assert.deepEqual(await find("coupons", { q: "50%" }), []);
});
