import assert from "node:assert/strict";
import { cpSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { addIndexFunctions } from "@soraseki/server/features/search/indexFunctions.js";
import Database from "better-sqlite3";
import sharp from "sharp";
import { startApi } from "../../support/api.js";
import { temporaryFolder } from "../../support/programs.js";

const FIXTURES = join(import.meta.dirname, "../../fixtures");
const releases = readdirSync(FIXTURES).filter((name) => name.startsWith("data-"));
assert.ok(releases.includes("data-1.0.0"));

// A later release may add fields to an answer.
const trimmedTo = (old, fresh) => {
    if (Array.isArray(fresh)) return fresh.map((item, place) => trimmedTo(old?.[place], item));
    if (!old || !fresh || typeof old !== "object") return fresh;
    return Object.fromEntries(
        Object.keys(old).map((key) => [key, trimmedTo(old[key], fresh[key])]),
    );
};

const schemaOf = ({ db }) => db.prepare("SELECT name, sql FROM sqlite_schema ORDER BY name").all();

for (const release of releases) {
    const copyOf = join(FIXTURES, release);
    const { now, email, password, token, answers } = JSON.parse(
        readFileSync(join(copyOf, "answers.generated.json")),
    );
    const as = { token };

    test(`${release} gives the answers and the photos that it gave then`, async (t) => {
        const { ok } = startApi(t, { copyOf, now });
        const { user } = await ok("POST /auth/signin", { body: { email, password } });
        assert.equal(user.id, answers["/me"].id);
        for (const [path, answer] of Object.entries(answers)) {
            assert.deepEqual(trimmedTo(answer, await ok(`GET ${path}`, { as })), answer);
        }

        const urls = new Set(JSON.stringify(answers).match(/\/photos\/[\w-]+\.jpg/g));
        assert.equal(urls.size, readdirSync(join(copyOf, "photos")).length);
        for (const url of urls) {
            assert.equal((await sharp(await ok(`GET ${url}`)).metadata()).format, "jpeg");
        }
    });

    test(`${release} takes a booking, and gives the reminder that it owed`, async (t) => {
        const { ok, travelTo, db } = startApi(t, { copyOf, now });
        const [{ nextSlots }] = (await ok("GET /restaurants?date=2027-01-15")).items;
        const body = { slotId: nextSlots[0].id, partySize: 2 };
        assert.equal((await ok("POST /bookings", { as, body })).status, "confirmed");

        await travelTo("2027-01-12 15:00");
        const [{ kind, bookingId }] = (await ok("GET /notifications", { as })).items;
        assert.deepEqual([kind, bookingId], ["reminder", answers["/bookings"].items[0].id]);
        assert.equal(db.pragma("integrity_check", { simple: true }), "ok");
        assert.deepEqual(db.pragma("foreign_key_check"), []);
    });

    test(`no migration that ${release} had run was edited afterwards`, (t) => {
        assert.deepEqual(schemaOf(startApi(t, { copyOf })), schemaOf(startApi(t)));
    });
}

const changedCopyOf = (t, release, change) => {
    const folder = temporaryFolder(t);
    cpSync(join(FIXTURES, release), folder, { recursive: true });
    const db = new Database(join(folder, "soraseki.db"));
    change(db);
    db.close();
    return folder;
};

test("a name that 1.0.0 indexed with old kanji is found by the usual ones", async (t) => {
    const copyOf = changedCopyOf(t, "data-1.0.0", (db) => {
        addIndexFunctions(db);
        db.function("searchText", { deterministic: true }, (fields) => JSON.parse(fields)[0]);
        db.exec("UPDATE restaurants SET name = '髙﨑屋'; UPDATE users SET displayName = '渡邊'");
    });
    const { ok, given } = startApi(t, { copyOf });
    const as = given.user({ role: "admin" });
    const count = async (path) => (await ok(`GET ${path}`, { as })).items.length;
    const paths = ["/restaurants?q=高崎", "/admin/restaurants?q=髙﨑", "/admin/users?q=渡辺"];
    assert.deepEqual(await Promise.all(paths.map(count)), [1, 1, 4]);
});

test("mail that 1.0.0 had queued is sent, and photos that it had hidden stop being served", async (t) => {
    const copyOf = changedCopyOf(t, "data-1.0.0", (db) =>
        db.exec(`
        UPDATE photos SET hidden = 1;
        UPDATE reports SET status = 'hidden';
        DELETE FROM outbox;
        INSERT INTO outbox (notificationId, channel, dueAt)
        SELECT max(id), 'mail', 0 FROM notifications WHERE audience = 'diner'`),
    );

    const now = "2027-01-10 12:00";
    const { call, travelTo, mail, db } = startApi(t, { copyOf, now });
    await travelTo(now);
    assert.deepEqual(
        mail.sent.map(({ to }) => to),
        ["aoi@example.com"],
    );
    const uploadIds = db.prepare("SELECT id FROM uploads").pluck().all();
    const replies = await Promise.all(uploadIds.map((id) => call(`GET /photos/${id}.jpg`)));
    assert.deepEqual(
        replies.map(({ status }) => status),
        [404, 404],
    );
});
