import assert from "node:assert/strict";
import { test } from "node:test";
import { commitInGroup } from "@soraseki/server/db/groupCommit.js";
import { inTransaction } from "@soraseki/server/db/statements.js";
import Database from "better-sqlite3";

// Three transactions at once each write their number; the second then also runs `failingSql`.
const commitThree = async (failingSql) => {
    const db = new Database(":memory:");
    db.exec("CREATE TABLE t (n PRIMARY KEY, parent REFERENCES t DEFERRABLE INITIALLY DEFERRED)");
    const write = (n) => db.exec(`INSERT INTO t (n) VALUES (${n}); ${n === 2 ? failingSql : ""}`);
    const results = await Promise.allSettled(
        [1, 2, 3].map((n) => commitInGroup(db, () => inTransaction(db, () => write(n) && n))),
    );
    return {
        acknowledged: results.flatMap(({ value }) => value ?? []),
        stored: db.prepare("SELECT n FROM t").pluck().all(),
    };
};

test("a transaction that fails takes back only its own writes", async () => {
    const outcome = await commitThree("INSERT INTO t (n) VALUES (1)");
    assert.deepEqual(outcome, { acknowledged: [1, 3], stored: [1, 3] });
});

test("when SQLite undoes the whole group, nothing is acknowledged or stored", async () => {
    const outcome = await commitThree("INSERT OR ROLLBACK INTO t (n) VALUES (1)");
    assert.deepEqual(outcome, { acknowledged: [], stored: [] });
});

test("when the commit itself fails, nothing is acknowledged or stored", async () => {
    const outcome = await commitThree("INSERT INTO t VALUES (4, 99)");
    assert.deepEqual(outcome, { acknowledged: [], stored: [] });
});
