import { client } from "./client";

// The first answer may be megabytes long.
export const fetchOfflineChanges = (have) =>
    client.post("/offline/sync", { have }, { timeout: 60_000 });
