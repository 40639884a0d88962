import { hash } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { LIMITS } from "@soraseki/domain/limits.js";
import { bookmarksOf } from "../bookmarks/sql.js";
import { recordsInOrder } from "./records.js";

const RECORDS_PER_TURN = 25;

// A record's name is a hash of its version, then its size. So one that the phone already has counts
// towards the limit without being built.
const HASH_LENGTH = 10;
const hashIn = (name) => name.slice(0, HASH_LENGTH);
const sizeIn = (name) => parseInt(name.slice(HASH_LENGTH), 36) + `"${name}":,`.length;
const nameOf = (key, record) => key + Buffer.byteLength(JSON.stringify(record)).toString(36);

export const syncOfflineCopy = async (context, user, { have }) => {
    const held = new Map(
        have.filter((name) => sizeIn(name) > 0).map((name) => [hashIn(name), name]),
    );
    const unwanted = new Set(have);
    const bookmarks = bookmarksOf(context.db, { userId: user.id });
    const records = {};
    let [bytes, count] = [0, 0];

    for (const { version, build } of recordsInOrder(context, user, bookmarks)) {
        const key = hashIn(hash("sha1", version));
        const record = !held.has(key) && build();
        const name = record ? nameOf(key, record) : held.get(key);
        bytes += sizeIn(name);
        if (bytes > LIMITS.offlineBytes) break;
        if (record) records[name] = record;
        unwanted.delete(name);
        // A long history must not keep other diners' bookings waiting.
        if (++count % RECORDS_PER_TURN === 0) await setImmediate();
    }
    return { bookmarks, records, drop: [...unwanted] };
};
