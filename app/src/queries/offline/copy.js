import { create } from "zustand";
import { fetchOfflineChanges } from "../../api/offline";
import { useSession } from "../../stores/session";
import { contentsOf } from "./contents";
import { eraseCopy, readCopy, writeCopy } from "./storage";

// `askedAt` is when the server was asked for it, by the clock of react-query's `dataUpdatedAt`.
const NO_COPY = { records: {}, contents: undefined, askedAt: 0 };

export const useCopy = create(() => NO_COPY);

const accountId = () => useSession.getState().account?.id;

const show = (copy, askedAt = 0) =>
    useCopy.setState({ records: copy.records, contents: contentsOf(copy), askedAt });

export const forgetOfflineCopy = () => {
    useCopy.setState(NO_COPY);
    eraseCopy();
};

// One that cannot be read is thrown away, and the next sync fetches it whole.
export const restoreOfflineCopy = () =>
    readCopy(accountId())
        .then((copy) => (copy ? show(copy) : forgetOfflineCopy()))
        .catch(forgetOfflineCopy);

export const updateOfflineCopy = async () => {
    const [owner, askedAt] = [accountId(), Date.now()];
    const { records } = useCopy.getState();
    // Signing out while the server answers must leave nothing behind.
    const isForgotten = () => accountId() !== owner || useCopy.getState().records !== records;

    const { bookmarks, records: added, drop } = await fetchOfflineChanges(Object.keys(records));
    if (isForgotten()) return;
    const copy = { bookmarks, records: { ...records, ...added } };
    for (const name of drop) delete copy.records[name];
    await writeCopy(owner, copy, [...Object.keys(added), ...drop]);
    if (!isForgotten()) show(copy, askedAt);
};
