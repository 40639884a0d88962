import { hash } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { LIMITS } from "@soraseki/domain/limits.js";
import { bookmarksOf } from "../bookmarks/sql.js";
import { recordsInOrder } from "./records.js";

const RECORDS_PER_TURN = 25;

// A record is named by a hash of its content, so the phone is sent only what it does not have.
export const syncOfflineCopy = async (context, user, { have }) => {
    const held = new Set(have);
    const bookmarks = bookmarksOf(context.db, { userId: user.id });
    const records = {};
    let [bytes, count] = [0, 0];

    for (const record of recordsInOrder(context, user, bookmarks)) {
        const text = JSON.stringify(record);
        const name = hash("sha1", text).slice(0, 12);
        bytes += Buffer.byteLength(`"${name}":${text},`);
        if (bytes > LIMITS.offlineBytes) break;
        if (!held.delete(name)) records[name] = record;
        // A long history must not keep other diners' bookings waiting.
        if (++count % RECORDS_PER_TURN === 0) await setImmediate();
    }
    return { bookmarks, records, drop: [...held] };
};
