import { MINUTE } from "@soraseki/domain/time.js";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSession } from "../../stores/session";
import { forgetOfflineCopy, updateOfflineCopy } from "./copy";

let latest = Promise.resolve();
// When the latest sync began; Infinity while it waits for its turn.
let startedAt = 0;
let retry;

const run = async () => {
    startedAt = Date.now();
    clearTimeout(retry);
    if (!useSession.getState().token) return;
    await updateOfflineCopy().catch((error) => {
        if (error.isOffline) retry = setTimeout(() => syncOfflineCopy(), MINUTE);
    });
};

// Has the copy take in all that happened up to a time. Syncs run one after another, and all who
// ask during one share the next.
export const syncOfflineCopy = (upTo = Date.now()) => {
    if (startedAt > upTo) return;
    startedAt = Infinity;
    latest = latest.then(run);
};

export const keepOfflineCopyFresh = () => {
    useSession.subscribe(({ account, token }, before) => {
        if (account?.id !== before.account?.id) forgetOfflineCopy();
        if (token !== before.token) syncOfflineCopy();
    });
    focusManager.subscribe((isFocused) => isFocused && syncOfflineCopy());
    onlineManager.subscribe((isOnline) => isOnline && syncOfflineCopy());
};
