import { z } from "zod";
import { bookmarkResponse } from "../bookmarks/responses.js";
import { syncOfflineCopy } from "./actions.js";
import { RECORD_KINDS } from "./records.js";

export default async (app) => {
    app.endpoint("POST /offline/sync", {
        summary: "What the caller's phone must add and drop to have an up-to-date offline copy",
        access: "signedIn",
        body: z.object({ have: z.array(z.string()).default([]) }),
        returns: z.object({
            bookmarks: z.array(bookmarkResponse),
            records: z.record(
                z.string(),
                z.object({ kind: z.enum(RECORD_KINDS), data: z.unknown() }),
            ),
            drop: z.array(z.string()),
        }),
        handle: ({ user, body }) => syncOfflineCopy(app.context, user, body),
    });
};
