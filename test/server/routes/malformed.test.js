// For a longer search: SEED=2 RUNS=1000 node --test test/server/routes/malformed.test.js
import assert from "node:assert/strict";
import { join } from "node:path";
import { after, test } from "node:test";
import Database from "better-sqlite3";
import * as fc from "fast-check";
import { anyFlaws, withFlaws } from "./malformed.js";
import { createStage } from "./stage.js";

const SEED = Number(process.env.SEED ?? 1);
const RUNS = Number(process.env.RUNS ?? 25);

const { api, routes, examples, send, thenUndo } = await createStage();
const reads = examples.filter(({ line }) => /^GET|offline/.test(line));
const startedAt = api.clock.now();
await api.db.backup(join(api.folder, "fresh.db"));
const freshWorld = new Database(join(api.folder, "fresh.db"));
after(() => freshWorld.close());
after(api.close);

const statusOf = async (request) => {
    const { status, body } = await send(request);
    assert.ok(status < 500, `${request.line} gave ${status}`);
    if (status >= 400) {
        const { code, message, fields, ...others } = body;
        assert.match(code, /^[a-z][A-Za-z]+$/);
        assert.match(message, /\S/);
        assert.deepEqual(others, {});
    }
    return status;
};

// These writes are committed, since the search threads see nothing less.
const checkLifeAfter = async (writes) => {
    try {
        for (const request of [...writes, ...reads]) await statusOf(request);
        await api.travelTo("2027-01-09 12:00");
    } finally {
        api.clock.set(startedAt);
        await freshWorld.backup(api.db.name);
    }
};

for (const [place, example] of examples.entries()) {
    test(`${example.line} answers malformed input with no server error`, async () => {
        const accepted = [];
        await fc.assert(
            fc.asyncProperty(anyFlaws(example, routes.get(example.line)), async (flaws) => {
                const request = withFlaws(example, flaws);
                const status = await thenUndo(() => statusOf(request));
                if (status < 300 && request.body !== example.body) accepted.push(request);
            }),
            { seed: SEED * examples.length + place, numRuns: RUNS },
        );
        if (example.body && accepted.length > 0) await checkLifeAfter(accepted);
        assert.deepEqual(Object.keys(Object.prototype), []);
    });
}
