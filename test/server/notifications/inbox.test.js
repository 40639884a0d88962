import assert from "node:assert/strict";
import { test } from "node:test";
import { BY_REQUEST, each, startTable } from "../bookings/table.js";

const reminders = async ({ inbox }) => (await inbox()).filter(({ kind }) => kind === "reminder");

test("a request reaches the manager and its answer the diner, in their language", async (t) => {
    const table = startTable(t, { ...BY_REQUEST, start: "2027-01-09 01:00" });
    const { book, diner, inbox, manage, manager, ok } = table;
    const request = await book();
    const [asked] = await inbox(manager);
    assert.deepEqual(
        [asked.kind, asked.audience, asked.day],
        ["requested", "manager", "2027-01-08"],
    );
    assert.match(asked.body, /^Sat,? 9 Jan 01:00 \(Fri night\) · 2 people · Aoi/m);

    await manage("confirm", request);
    const headers = { "accept-language": "ja" };
    const { items, unreadCount } = await ok("GET /notifications", { as: diner, headers });
    const [{ kind, bookingId, title }, receipt] = items;
    assert.deepEqual([kind, bookingId, title], ["confirmed", request.id, "予約が確定しました"]);
    assert.deepEqual([receipt.read, unreadCount], [true, 1]);
});

test("polling gives only newer ones, and marking spares those not yet seen", async (t) => {
    const { book, call, cancel, diner, inbox, manager: as, ok } = startTable(t);
    const booking = await book();
    const [seen] = await inbox(as);
    await cancel(booking);

    const { items } = await ok(`GET /notifications?after=${seen.id}`, { as });
    assert.deepEqual(each(items, "title"), ["Cancelled by the guest"]);
    const older = await ok(`GET /notifications?cursor=${items[0].id}`, { as });
    assert.deepEqual(each(older.items, "id"), [seen.id]);

    const body = { upTo: seen.id };
    assert.deepEqual(await ok("POST /notifications/read", { as, body }), { unreadCount: 1 });
    const markNewest = `POST /notifications/${items[0].id}/read`;
    assert.equal((await call(markNewest, { as: diner })).status, 404);
    assert.deepEqual(await ok(markNewest, { as }), { unreadCount: 0 });
});

test("one reminder comes, three hours before", async (t) => {
    const table = startTable(t);
    await table.book();
    for (const [time, count] of Object.entries({ "15:59": 0, "16:00": 1, "18:00": 1 })) {
        await table.travelTo(`2027-01-08 ${time}`);
        assert.equal((await reminders(table)).length, count, time);
    }
});

test("no reminder comes for a booking cancelled, still waiting, or confirmed late", async (t) => {
    const table = startTable(t, { ...BY_REQUEST, now: "2027-01-08 15:00" });
    const { book, cancel, manage, travelTo } = table;
    await cancel((await manage("confirm", await book())).body);
    const waiting = await book();
    await travelTo("2027-01-08 16:01");
    assert.equal((await manage("confirm", waiting)).status, 200);
    await travelTo("2027-01-08 18:00");
    assert.deepEqual(await reminders(table), []);
});

test("after an outage a reminder comes late, but not once the meal has begun", async (t) => {
    const table = startTable(t);
    await table.book({ slotId: table.given.slot(table.restaurant, "2027-01-08 17:00").id });
    const dinner = await table.book();
    await table.travelTo("2027-01-08 18:00");
    assert.deepEqual(each(await reminders(table), "bookingId"), [dinner.id]);
});
