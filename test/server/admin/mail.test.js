import assert from "node:assert/strict";
import { test } from "node:test";
import { each } from "../bookings/table.js";
import { startOffice } from "./office.js";

const delivered = async ({ travelTo, mail }) => {
    await travelTo("2027-01-08 12:00");
    return mail.sent.splice(0);
};

test("each decision is mailed once, in its reader's language, with its reason as text", async (t) => {
    const office = startOffice(t);
    const { given, decide } = office;
    const manager = given.user({ role: "manager", roleStatus: "pending", language: "ja" });
    const reporter = given.user({ role: "reporter", roleStatus: "pending" });
    const [good, bad] = [1, 2].map(() => given.restaurant({ manager, status: "pending" }));
    const typed = "No.\nBcc: other@example.com";
    for (const [kind, record, decision, title, reason] of [
        ["users", reporter, "reject", "Your application was not approved", typed],
        ["users", reporter, "suspend", "Your account was suspended"],
        ["users", reporter, "restore", "Your account was restored"],
        ["users", manager, "approve", "申請が承認されました"],
        ["restaurants", bad, "reject", "店舗は承認されませんでした", typed],
        ["restaurants", good, "approve", "店舗が承認されました"],
        ["restaurants", good, "hide", "運営が店舗を非表示にしました", typed],
        ["restaurants", good, "unhide", "店舗を再表示しました"],
    ]) {
        await decide(kind, record, decision, reason);
        const [{ to, subject, text }] = await delivered(office);
        assert.deepEqual([to, subject], [(record.manager ?? record).email, `[Soraseki] ${title}`]);
        assert.equal(text.includes(typed), Boolean(reason));
        await decide(kind, record, decision, reason);
        assert.deepEqual(await delivered(office), []);
    }
});

test("a suspension's note is not mailed, and undone news is not sent", async (t) => {
    const office = startOffice(t);
    const { given, decide } = office;
    const diner = given.user();
    await decide("users", diner, "suspend", "A private note.");
    assert.doesNotMatch((await delivered(office))[0].text, /private note/);

    await decide("users", diner, "restore");
    await decide("users", diner, "suspend");
    const sent = await delivered(office);
    assert.deepEqual(each(sent, "subject"), ["[Soraseki] Your account was suspended"]);
});
