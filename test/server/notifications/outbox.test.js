import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { readConfig } from "@soraseki/server/config.js";
import { sendDueMail } from "@soraseki/server/features/notifications/outboxActions.js";
import { createSmtpMail } from "@soraseki/server/services/mail.js";
import { SMTPServer } from "smtp-server";
import { each, startTable } from "../bookings/table.js";

const fail = async () => {
    throw new Error("The gateway is down");
};

test("mail and SMS follow the commit, in each reader's language, and only once", async (t) => {
    const table = startTable(t);
    const { book, diner, mail, manager, ok, sms, travelTo } = table;
    await ok("PATCH /me", { as: manager, body: { language: "ja", phone: "080-1234-5678" } });
    const { reference } = await book();
    assert.deepEqual(mail.sent, []);

    await Promise.all([sendDueMail(table), sendDueMail(table)]);
    await travelTo("2027-01-08 13:00");
    assert.deepEqual(mail.sent.map(({ to, subject }) => `${to} ${subject}`).sort(), [
        `${manager.email} [Soraseki] 新しい予約が入りました (${reference})`,
        `${diner.email} [Soraseki] Booking confirmed (${reference})`,
    ]);
    assert.deepEqual(each(sms.sent, "to"), ["+818012345678"]);
});

test("a failed send is tried again after 1, 2 and 4 minutes, until it goes", async (t) => {
    const { book, manage, sms, travelTo } = startTable(t);
    const failing = t.mock.method(sms, "send", fail, { times: 3 });
    await manage("cancel", await book(), { reason: "Power cut" });

    const tries = [];
    for (let minute = 0; minute < 8; minute += 1) {
        await travelTo(`2027-01-08 12:0${minute}`);
        tries.push(failing.mock.callCount() + sms.sent.length);
    }
    await travelTo("2027-01-08 13:00");
    assert.deepEqual([tries, sms.sent.length], [[1, 2, 2, 3, 3, 3, 3, 4], 1]);
});

test("a message that always fails is given up after 11 tries", async (t) => {
    const { book, manage, sms, travelTo } = startTable(t);
    const failing = t.mock.method(sms, "send", fail);
    await manage("cancel", await book(), { reason: "Power cut" });
    for (let day = 10; day < 24; day += 1) await travelTo(`2027-01-${day} 12:00`);
    assert.equal(failing.mock.callCount(), 11);
});

test("a held-up confirmation or reminder is dropped once the booking is cancelled", async (t) => {
    const { book, cancel, mail, travelTo } = startTable(t);
    const failing = t.mock.method(mail, "send", fail);
    const booking = await book();
    await travelTo("2027-01-08 16:00");
    await cancel(booking);

    failing.mock.restore();
    await travelTo("2027-01-08 16:30");
    const titles = mail.sent.map((message) => message.text.split("\n")[0]);
    assert.deepEqual(titles.sort(), ["Booking cancelled", "Cancelled by the guest"]);
});

test("over real SMTP, what users typed stays out of the headers", async (t) => {
    const received = [];
    const smtp = new SMTPServer({
        disabledCommands: ["AUTH", "STARTTLS"],
        disableReverseLookup: true,
        onData: async (stream, { envelope }, done) => {
            received.push({ to: each(envelope.rcptTo, "address"), raw: await text(stream) });
            done();
        },
    });
    const listener = smtp.listen(0, "127.0.0.1");
    await once(listener, "listening");
    t.after(() => new Promise((resolve) => smtp.close(resolve)));

    const url = `smtp://127.0.0.1:${listener.address().port}`;
    const { book, diner, manager, travelTo } = startTable(t, {
        mail: createSmtpMail({ url, from: "Soraseki <tables@example.com>" }),
        restaurant: { name: "Grill\r\nBcc: other@example.com" },
    });
    await book();
    await travelTo("2027-01-08 12:01");

    assert.deepEqual(each(received, "to").sort(), [[manager.email], [diner.email]]);
    for (const { raw } of received) {
        const [headers] = raw.split("\r\n\r\n");
        assert.match(headers, /^From: Soraseki <tables@example.com>/m);
        assert.doesNotMatch(headers, /Grill|Bcc|Aoi/);
        assert.match(raw, /Grill/);
    }
});

test("half of the mail settings is refused at start-up", () => {
    assert.throws(() => readConfig({ MAIL_FROM: "tables@example.com" }), /both SMTP_URL and/);
});
