import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import { seedDemo } from "@soraseki/dev/demo/seed.js";
import { dataPaths } from "@soraseki/server/dataFolder.js";
import Database from "better-sqlite3";
import { startApi } from "../../support/api.js";
import { runProgram, temporaryFolder } from "../../support/programs.js";

test("a backup taken under booking load restores whole", async (t) => {
    const api = startApi(t);
    await seedDemo(api, { size: 8 });
    const slot = api.given.slot(api.given.restaurant(), "2027-01-08 19:00", 1_000_000);
    const book = async () => {
        const as = api.given.user();
        return {
            as,
            booking: await api.ok("POST /bookings", {
                as,
                body: { slotId: slot.id, partySize: 2 },
            }),
        };
    };
    const first = await book();

    const folder = temporaryFolder(t);
    const backUp = () =>
        runProgram(["server/commands/backup.js", folder], { DATA_DIR: api.folder });
    let outcome;
    backUp().then((ended) => (outcome = ended));
    while (!outcome) await book();
    assert.equal(outcome.code, 0, outcome.output);
    assert.match((await backUp()).output, /is not empty/);

    const restored = startApi(t, { copyOf: folder });
    assert.equal(restored.db.pragma("integrity_check", { simple: true }), "ok");
    assert.deepEqual(
        await restored.ok(`GET /bookings/${first.booking.id}`, { as: first.as }),
        first.booking,
    );
    const unaccounted = "SELECT (SELECT sum(seatsTaken) FROM slots) - sum(seatsHeld) FROM bookings";
    assert.equal(restored.db.prepare(unaccounted).pluck().get(), 0);
    assert.deepEqual(readdirSync(restored.photoFolder), readdirSync(api.photoFolder));
    assert.deepEqual(await restored.ok("GET /home"), await api.ok("GET /home"));
});

test("a backup leaves an earlier release's database in its format", async (t) => {
    const [DATA_DIR, folder] = [temporaryFolder(t), temporaryFolder(t)];
    const earlier = new Database(dataPaths(DATA_DIR).databaseFile);
    earlier.exec("CREATE TABLE uploads (id); PRAGMA user_version = 2");

    const { code, output } = await runProgram(["server/commands/backup.js", folder], { DATA_DIR });
    assert.equal(code, 0, output);
    for (const db of [earlier, new Database(dataPaths(folder).databaseFile)]) {
        assert.equal(db.pragma("user_version", { simple: true }), 2);
        db.close();
    }
});
